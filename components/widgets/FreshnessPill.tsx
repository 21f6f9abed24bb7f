import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { HAIRLINE, colours, radius, space, tones } from '@/constants/theme'
import { doubtOn } from '@/lib/answers/doubt'
import { deviceZone } from '@/lib/clock'
import { useFeed, useIsSyncing, useTrust } from '@/lib/hooks/useFeed'
import { useLive, useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { refresh } from '@/lib/refresh/refresh'
import { formatMinutes, type Instant } from '@/lib/time/days'
import { dayText } from '@/lib/wording/dateText'

/** When the app last checked the calendar. It says nothing of the file's own age, which the app cannot know. */
export function FreshnessPill() {
  const wording = useWording()
  const { t } = wording
  const { sync } = useFeed()
  const trust = useTrust()
  const italianDay = useToday()
  const doubt = trust && doubtOn(trust, italianDay)
  const isSyncing = useIsSyncing()
  const today = useLive(deviceZone.dayAt)
  if (!trust) return null

  function checkedText(at: Instant) {
    const day = deviceZone.dayAt(at)
    return day === today
      ? t('data.checkedAt', { time: formatMinutes(deviceZone.minutesAt(at)) })
      : t('data.checkedOn', { date: dayText(wording, day, 'short') })
  }
  // The register can have come without the calendar.
  const checked = sync.lastSuccessAt ? checkedText(Date.parse(sync.lastSuccessAt)) : t('action.retry')
  const warning = sync.lastError ? t('data.checkFailed') : doubt && t(`doubt.${doubt}`)
  return (
    <Touchable
      testID="freshness-pill"
      onPress={refresh}
      aria-label={[`${checked}.`, warning, t('action.refresh')].filter(Boolean).join(' ')}
      aria-busy={isSyncing}
      style={layout.shrink}
    >
      <View style={[layout.row, styles.pill]}>
        {warning ? <Icon name="warning" size={12} colour={tones.amber.text} /> : <View style={styles.dot} />}
        <Text variant="tick" colour={warning ? tones.amber.text : colours.text} style={layout.shrink}>
          {isSyncing ? t('data.checking') : checked}
        </Text>
        <Icon name="refresh" size={12} colour={isSyncing ? colours.accent : colours.text} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  pill: {
    gap: space.tight,
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    backgroundColor: colours.frost,
    borderWidth: HAIRLINE,
    borderColor: colours.frostEdge,
    borderRadius: radius.card,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: tones.green.solid },
})
