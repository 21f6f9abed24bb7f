import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { Toggle } from '@/components/ui/Toggle'
import { Touchable } from '@/components/ui/Touchable'
import { LineBadge } from '@/components/widgets/LineBadge'
import { LineStatusTag } from '@/components/widgets/LineStatus'
import { CITIES, METRO_LINES, type MetroLine } from '@/constants/metroLines'
import { space } from '@/constants/theme'
import { useLineState } from '@/lib/hooks/useLineState'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { groupBy } from '@/lib/lists'
import { openLine } from '@/lib/navigation'
import { toggleFilter } from '@/lib/storage/preferences'
import { operatorName } from '@/lib/wording/lines'

export function FollowToggle({ line, testID }: { line: MetroLine; testID?: string }) {
  const { t } = useWording()
  const isFollowed = usePreference('followedLineIds').includes(line.id)
  return (
    <Toggle
      label={t('line.follow', { line: `${t(`city.${line.city}`)} ${line.code}` })}
      value={isFollowed}
      onChange={() => toggleFilter('followedLineIds', line.id)}
      testID={testID}
    />
  )
}

function CurrentStatus({ line }: { line: MetroLine }) {
  return (
    <View style={layout.wrap}>
      <LineStatusTag {...useLineState(line)} />
    </View>
  )
}

const LineChoice = memo(function LineChoice({ line, withStatus }: { line: MetroLine; withStatus?: boolean }) {
  const summary = (
    <>
      <LineBadge line={line} />
      <View style={[layout.fill, styles.texts]}>
        <Text variant="row">{operatorName(line)}</Text>
        <Footnote>{line.termini.join(' – ')}</Footnote>
        {withStatus && <CurrentStatus line={line} />}
      </View>
    </>
  )
  return (
    <View style={[layout.wideRow, styles.row]}>
      {withStatus ? (
        <Touchable
          onPress={() => openLine(line.id)}
          style={[layout.wideRow, layout.fill]}
          testID={`line-${line.id}`}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      <FollowToggle line={line} testID={`line-toggle-${line.id}`} />
    </View>
  )
})

/** The cities with their lines, the user's regions first. With `withStatus`, a line also leads to its screen. */
export function LinePicker({ withStatus }: { withStatus?: boolean }) {
  const { t } = useWording()
  const regionCodes = usePreference('regionCodes')
  const isNear = ({ city }: MetroLine) => Number(regionCodes.includes(CITIES[city].regionCode))
  const cities = groupBy(METRO_LINES, (line) => line.city).sort(([a], [b]) => isNear(b) - isNear(a))
  return cities.map((lines) => (
    <Card key={lines[0].city} title={t(`city.${lines[0].city}`)} icon="metro">
      {lines.map((line) => (
        <LineChoice key={line.id} line={line} withStatus={withStatus} />
      ))}
    </Card>
  ))
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  texts: { gap: space.tight },
})
