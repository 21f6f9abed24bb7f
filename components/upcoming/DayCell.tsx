import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { DAY_LOOKS } from '@/components/widgets/dayLooks'
import { colours, radius, space, tones } from '@/constants/theme'
import type { DayState, Scope } from '@/lib/answers/upcoming'
import { useWording } from '@/lib/hooks/useWording'
import { common } from '@/lib/lists'
import { isoDate, partsOf, type Day } from '@/lib/time/days'
import { dayStateText } from '@/lib/wording/calendar'
import { dayText } from '@/lib/wording/dateText'
import { labelled } from '@/lib/wording/wording'

function Mark({ state }: { state: DayState }) {
  const { icon, tone } = DAY_LOOKS[state]
  return <Icon name={icon} size={14} colour={tones[tone].solid} />
}

/** Null for a day that is past, or beyond Upcoming. */
export type StateOf = (day: Day) => DayState | null

type Props = {
  day: Day | null
  stateOf: StateOf
  scope: Scope
  isToday: boolean
  isChosen: boolean
  onChoose(day: Day): void
}

export const DayCell = memo(function DayCell({ day, stateOf, scope, isToday, isChosen, onChoose }: Props) {
  const wording = useWording()
  if (day === null) return <View style={styles.cell} />
  const state = stateOf(day)
  const date = (
    <Text
      variant={state ? 'row' : 'body'}
      muted={!state}
      colour={isToday ? colours.accent : undefined}
      style={isToday && styles.today}
      maxFontSizeMultiplier={2}
    >
      {partsOf(day).date}
    </Text>
  )
  if (!state) {
    return (
      <View style={styles.cell} aria-hidden>
        {date}
      </View>
    )
  }
  const hasStrike = state === 'yours' || state === 'nearby' || state === 'eve'
  const label = [
    isToday && wording.t('date.today'),
    labelled(wording, dayText(wording, day, 'long'), dayStateText(wording, state, scope)),
    isChosen && wording.t('action.selected'),
  ]
  return (
    <Touchable
      onPress={() => onChoose(day)}
      aria-label={label.filter(Boolean).join(', ')}
      style={[
        styles.cell,
        hasStrike && { backgroundColor: tones[DAY_LOOKS[state].tone].tint },
        isChosen && styles.chosen,
      ]}
      testID={`day-${isoDate(day)}`}
    >
      {date}
      <Mark state={state} />
    </Touchable>
  )
})

const STATES = Object.keys(DAY_LOOKS) as DayState[]

type LegendProps = { weeks: (Day | null)[][]; stateOf: StateOf; scope: Scope }

/** Explains the marks that are on the page. */
export const DayLegend = memo(function DayLegend({ weeks, stateOf, scope }: LegendProps) {
  const wording = useWording()
  const states = weeks.flat().flatMap((day) => (day === null ? [] : (stateOf(day) ?? [])))
  return (
    <View style={styles.legend} testID="month-legend">
      {common(STATES, states).map((state) => (
        <View key={state} style={styles.entry}>
          <Mark state={state} />
          <View style={layout.shrink}>
            <Footnote>{dayStateText(wording, state, scope)}</Footnote>
          </View>
        </View>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: space.hair,
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: radius.tile,
  },
  chosen: { borderColor: colours.accent },
  today: { textDecorationLine: 'underline' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.tight, maxWidth: '100%' },
})
