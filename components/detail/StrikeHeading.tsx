import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Footnote, Note, Quote } from '@/components/ui/Note'
import { IconTile } from '@/components/ui/Row'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { LEVEL_TONES, strikeIcon } from '@/components/widgets/StrikeRow'
import { colours } from '@/constants/theme'
import type { StoppageAnswer } from '@/lib/answers/stoppage'
import { useWording } from '@/lib/hooks/useWording'
import { unique } from '@/lib/lists'
import { openStrike } from '@/lib/navigation'
import { openNotice } from '@/lib/platform/links'
import { isRecordId } from '@/lib/strikes/notices'
import { limitSentence, missText, newDateText, orderText } from '@/lib/wording/cardText'
import { exclusionName, modesText, placeText, strikeGloss, strikeName } from '@/lib/wording/titles'
import { capitalised, labelled } from '@/lib/wording/wording'

export function StrikeHeading({ answer }: { answer: StoppageAnswer }) {
  const wording = useWording()
  const { t } = wording
  const { notice, status, level, hasBegun, modes, limited, keptOnBy, newDate, unread } = answer
  const isOff = status === 'revoked' || status === 'postponed'
  const gloss =
    notice.companyIsPhrase && !isRecordId(notice.id) ? notice.companyName : strikeGloss(wording, notice)
  const reason = isOff ? null : missText(wording, answer)
  const limit = limitSentence(wording, limited)
  const { link, register, excluded, struckAnyway } = answer
  const order = isOff ? null : orderText(wording, register)
  const names = [
    modesText(wording, excluded.modes),
    ...excluded.targets.map((one) => exclusionName(wording, one)),
  ]
  const spared = isOff || modes.length === 0 ? null : unique(names.filter(Boolean)).join('; ') || null
  return (
    <>
      <View style={layout.wrap}>
        <Tag
          solid
          label={t(`strike.${status !== 'scheduled' ? status : hasBegun ? 'underWay' : 'announced'}`)}
          tone={status === 'scheduled' ? LEVEL_TONES[level] : 'grey'}
          icon={isOff ? 'revoked' : status === 'ended' ? 'finish' : level === 'yours' ? 'warning' : 'info'}
        />
        {answer.isShortNotice && <Tag label={t('strike.shortNotice')} tone="amber" icon="clock" />}
      </View>
      <View style={layout.wideRow}>
        <IconTile name={strikeIcon(notice, modes)} />
        <View style={[layout.fill, layout.lines]}>
          <Text variant="title" heading={2} selectable struck={isOff}>
            {strikeName(wording, notice)}
          </Text>
          <Text colour={colours.accent}>
            {capitalised([modesText(wording, modes), placeText(wording, notice)].filter(Boolean).join(' · '))}
          </Text>
        </View>
      </View>
      {gloss && <Footnote>{capitalised(gloss)}</Footnote>}
      {link && <Button label={t('detail.openNotice')} icon="notice" onPress={() => openNotice(link)} />}
      {register.isOnlySource && <Footnote>{t('register.onlySource')}</Footnote>}
      {order && (
        <Note text={order}>
          {register.orderQuotes.length > 0 && <Quote>{register.orderQuotes.join('\n')}</Quote>}
        </Note>
      )}
      {register.isDisputed && <Note text={t('register.disputed')} />}
      {spared && <Note text={labelled(wording, t('detail.spared'), spared)} tone="grey" />}
      {!isOff && struckAnyway.length > 0 && (
        <Note text={labelled(wording, t('detail.struckAnyway'), modesText(wording, struckAnyway))} />
      )}
      {status === 'revoked' && (
        <Note text={newDateText(wording, answer) ?? t('detail.revokedNote')} tone="grey">
          {newDate && <Button label={t('detail.showOther')} onPress={() => openStrike(newDate.noticeId)} />}
        </Note>
      )}
      {keptOnBy && (
        <Note text={t('detail.stillOn')}>
          <Button label={t('detail.showOther')} onPress={() => openStrike(keptOnBy)} />
        </Note>
      )}
      {reason && <Note text={reason} tone="grey" />}
      {limit && (
        <Note text={limit} tone="grey">
          {limited?.limit && <Quote>{limited.limitedTo!}</Quote>}
        </Note>
      )}
      {!isOff && unread.length > 0 && (
        <Note text={t('detail.unread')}>
          <Quote>{unread.join('\n')}</Quote>
        </Note>
      )}
    </>
  )
}
