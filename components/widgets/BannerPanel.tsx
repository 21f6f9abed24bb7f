import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { DayBar } from '@/components/timeline/DayBar'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { HAIRLINE, colours, radius, space, tones } from '@/constants/theme'
import { barOf, isSafe, unnamedOperatorsOf, type Alert } from '@/lib/answers/alerts'
import { useLive } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { leaveForPage } from '@/lib/platform/links'
import { furtherLines } from '@/lib/wording/banner'

/** The frosted panel under the answer: its day's bar, and a line for each further departure or ride. */
export function BannerPanel({ alerts }: { alerts: Alert[] }) {
  const wording = useWording()
  const lines = useLive(useCallback((now) => furtherLines(wording, alerts, now), [wording, alerts]))
  const bar = barOf(alerts[0]!)
  const unnamed = unnamedOperatorsOf(alerts)[0]
  if (!bar && lines.length === 0) return null
  return (
    <View style={styles.panel} testID="today-rides">
      {bar && <DayBar {...bar} />}
      {lines.map(({ text, alert }) => (
        <View key={text} style={layout.row}>
          <Icon
            name={isSafe(alert) ? 'clear' : 'warning'}
            size={16}
            colour={tones[isSafe(alert) ? 'green' : 'red'].text}
          />
          <Text style={layout.fill}>{text}</Text>
        </View>
      ))}
      {unnamed?.website && (
        <Touchable
          role="link"
          onPress={() => leaveForPage(unnamed.website!)}
          style={[layout.row, styles.link]}
        >
          <Icon name="link" size={16} />
          <Text variant="caption" colour={colours.accent} style={layout.fill}>
            {wording.t('line.notNamed', { operator: unnamed.name })}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    gap: space.small,
    marginHorizontal: space.gap,
    padding: space.gap,
    backgroundColor: colours.deepFrost,
    borderWidth: HAIRLINE,
    borderColor: colours.frostEdge,
    borderRadius: radius.card,
  },
  link: { marginVertical: -space.small },
})
