import { StyleSheet, View } from 'react-native'
import { DayBar } from '@/components/timeline/DayBar'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { HAIRLINE, colours, radius, space, tones, type Tone } from '@/constants/theme'
import { leaveForPage } from '@/lib/platform/links'
import { unbroken } from '@/lib/platform/unbroken'
import type { TopText } from '@/lib/wording/today'
import { sentencesText } from '@/lib/wording/wording'

/** The frosted panel under the answer: its day's bar, and at most three lines. */
export function BannerPanel({ bar, lines, caveat, tone }: TopText & { tone: Tone }) {
  if (!bar && lines.length === 0) return null
  return (
    <View style={styles.panel} testID="today-rides">
      {bar && <DayBar {...bar} />}
      {lines.map(({ sentences, isSafe }) => (
        <View key={sentences[0]} style={layout.row}>
          <Icon name={isSafe ? 'clear' : 'warning'} size={16} colour={tones[isSafe ? 'green' : tone].text} />
          <Text style={layout.fill}>{unbroken(sentencesText(sentences))}</Text>
        </View>
      ))}
      {caveat && (
        <Touchable
          role="link"
          disabled={!caveat.url}
          onPress={() => leaveForPage(caveat.url!)}
          style={[layout.row, styles.link]}
        >
          <Icon name={caveat.url ? 'link' : 'info'} size={16} />
          <Text variant="caption" colour={colours.accent} style={layout.fill}>
            {caveat.text}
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
  link: { marginTop: -space.small, marginBottom: -space.gap },
})
