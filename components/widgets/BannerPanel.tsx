import { StyleSheet, View } from 'react-native'
import { DayBar } from '@/components/timeline/DayBar'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { HAIRLINE, colours, radius, space, tones } from '@/constants/theme'
import { barOf, isSafe, unnamedOperatorOf, type Alert } from '@/lib/answers/alerts'
import { useWording } from '@/lib/hooks/useWording'
import { leaveForPage } from '@/lib/platform/links'
import type { BannerText } from '@/lib/wording/banner'

/** The frosted panel under the answer: its day's bar, and a line for each further departure or ride. */
export function BannerPanel({ lead, lines }: { lead: Alert; lines: BannerText['lines'] }) {
  const { t } = useWording()
  const bar = barOf(lead)
  const unnamed = unnamedOperatorOf(lead)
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
            {t('line.notNamed', { operator: unnamed.name })}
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
