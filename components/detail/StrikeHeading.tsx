import { View } from 'react-native'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { IconTile } from '@/components/ui/Row'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { sectorIcon } from '@/components/widgets/StrikeRow'
import { colours } from '@/constants/theme'
import { useStrikes } from '@/lib/hooks/useFeed'
import { useHasEnded } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { isKeptOn, isShortNotice } from '@/lib/strikes/notices'
import type { Strike } from '@/lib/strikes/model'
import { modesText, placeText, strikeName } from '@/lib/wording/names'
import { capitalised } from '@/lib/wording/wording'

export function StrikeHeading({ strike }: { strike: Strike }) {
  const wording = useWording()
  const { t } = wording
  const strikes = useStrikes()
  const preferences = usePreferences()
  const hasEnded = useHasEnded(strike)
  const isOff = strike.status !== 'scheduled'
  const sparesTransport = strike.modes.length === 0
  const isOver = isOff || hasEnded
  return (
    <>
      <View style={layout.wrap}>
        <Tag
          solid
          label={t(`strike.${!isOff && hasEnded ? 'ended' : strike.status}`)}
          tone={isOver ? 'grey' : strike.indirect || sparesTransport ? 'amber' : 'red'}
          icon={isOff ? 'revoked' : hasEnded ? 'finish' : 'warning'}
        />
        {isShortNotice(strike) && <Tag label={t('strike.shortNotice')} tone="amber" icon="clock" />}
      </View>
      <View style={layout.wideRow}>
        <IconTile name={sectorIcon(strike)} />
        <View style={[layout.fill, layout.lines]}>
          <Text variant="title" heading={2} selectable struck={isOff}>
            {strikeName(wording, strike)}
          </Text>
          <Text colour={colours.accent}>
            {capitalised(
              [modesText(wording, strike.modes), placeText(wording, strike)].filter(Boolean).join(' · '),
            )}
          </Text>
        </View>
      </View>
      {strike.companyIsPhrase && <Footnote>{strike.companyName}</Footnote>}
      {strike.status === 'revoked' && <Note text={t('detail.revokedNote')} tone="grey" />}
      {sparesTransport && <Note text={t('miss.noTransport')} tone="grey" />}
      {isKeptOn(strike, strikes, preferences) && <Note text={t('detail.stillOn')} />}
      {strike.indirect && <Note text={t('miss.indirect')} tone="grey" />}
      {strike.limitedTo && <Note text={t('miss.limited', { part: strike.limitedTo })} tone="grey" />}
    </>
  )
}
