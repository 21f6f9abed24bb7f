import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Footnote, Note, Quote } from '@/components/ui/Note'
import { IconTile } from '@/components/ui/Row'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { strikeIcon } from '@/components/widgets/StrikeRow'
import { colours } from '@/constants/theme'
import type { StoppageAnswer } from '@/lib/answers/stoppage'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import { missText } from '@/lib/wording/cardText'
import { modesText, placeText, strikeGloss, strikeName } from '@/lib/wording/titles'
import { capitalised } from '@/lib/wording/wording'

export function StrikeHeading({ answer }: { answer: StoppageAnswer }) {
  const wording = useWording()
  const { t } = wording
  const { notice, status, miss, modes, limitedTo, keptOnBy, unread } = answer
  const isOff = status === 'revoked' || status === 'postponed'
  const gloss = notice.companyIsPhrase ? notice.companyName : strikeGloss(wording, notice)
  const reason = isOff ? null : missText(wording, { miss, limitedTo, modes: answer.own.modes })
  return (
    <>
      <View style={layout.wrap}>
        <Tag
          solid
          label={t(`strike.${status}`)}
          tone={status !== 'scheduled' ? 'grey' : miss ? 'amber' : 'red'}
          icon={isOff ? 'revoked' : status === 'ended' ? 'finish' : miss ? 'info' : 'warning'}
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
      {status === 'revoked' && <Note text={t('detail.revokedNote')} tone="grey" />}
      {keptOnBy && (
        <Note text={t('detail.stillOn')}>
          <Button label={t('detail.showOther')} onPress={() => openStrike(keptOnBy)} />
        </Note>
      )}
      {reason && <Note text={reason} tone="grey" />}
      {limitedTo && miss !== 'limited' && <Note text={t('miss.limited', { part: limitedTo })} tone="grey" />}
      {!isOff && unread.length > 0 && (
        <Note text={t('detail.unread')}>
          <Quote>{unread.join('\n')}</Quote>
        </Note>
      )}
    </>
  )
}
