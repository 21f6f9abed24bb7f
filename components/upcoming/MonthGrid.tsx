import { memo, useCallback, useMemo, useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import { Deferred } from '@/components/ui/Deferred'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { MIN_TARGET, colours, space } from '@/constants/theme'
import { gridPage, mondayOf } from '@/lib/answers/monthGrid'
import { UPCOMING_DAYS, isUpcoming, stateOn, type Scope } from '@/lib/answers/upcoming'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { range } from '@/lib/lists'
import type { Day } from '@/lib/time/days'
import { monthsText } from '@/lib/wording/calendar'
import { dayText } from '@/lib/wording/dates'
import { DayCell, DayLegend } from './DayCell'

/** On a shorter screen a month would hide the whole list, so the grid starts as one week. */
const ROOM_FOR_MONTH = 740

type Props = { scope: Scope; chosen: Day | null; onChoose(day: Day): void }

export const MonthGrid = memo(function MonthGrid({ scope, chosen, onChoose }: Props) {
  const wording = useWording()
  const { t } = wording
  const today = useToday()
  const { width, height, fontScale } = useWindowDimensions()
  const [isMonth, setMonth] = useState(height / fontScale >= ROOM_FOR_MONTH)
  const [paged, setPaged] = useState({ chosen, to: chosen })
  if (paged.chosen !== chosen) setPaged({ chosen, to: chosen })
  const around = Math.min(Math.max(paged.to ?? today, today), today + UPCOMING_DAYS)
  const { weeks, previous, next } = useMemo(
    () => gridPage(around, isMonth ? 'month' : 'week', today),
    [around, isMonth, today],
  )
  const title = monthsText(
    wording,
    weeks.flat().filter((day) => day !== null),
  )
  const step = (to: Day | null, icon: 'back' | 'forward', label: string) =>
    to === null ? (
      <View style={styles.noStep} />
    ) : (
      <IconButton icon={icon} label={label} onPress={() => setPaged({ chosen, to })} repeats />
    )
  // On a narrow phone the grid takes some of the gutter, so that each day stays as wide as a thumb.
  const marginHorizontal = Math.min((width - 7 * MIN_TARGET) / 2 - space.gutter, 0)

  return (
    <View style={[layout.card, { marginHorizontal }]} testID="month">
      <View style={layout.row}>
        {step(previous, 'back', t(isMonth ? 'grid.previousMonth' : 'grid.previousWeek'))}
        <Touchable
          onPress={() => setMonth(!isMonth)}
          aria-label={t(isMonth ? 'grid.showWeek' : 'grid.showMonth', { title })}
          aria-expanded={isMonth}
          style={[layout.fill, layout.row]}
          testID="month-fold"
        >
          <Text variant="cardTitle" style={[layout.shrink, layout.centred]}>
            {title}
          </Text>
          <Icon name={isMonth ? 'fold' : 'unfold'} colour={colours.muted} />
        </Touchable>
        {step(next, 'forward', t(isMonth ? 'grid.nextMonth' : 'grid.nextWeek'))}
      </View>
      <View style={styles.week} aria-hidden>
        {range(mondayOf(today), mondayOf(today) + 6).map((day) => (
          <Text
            key={day}
            variant="overline"
            muted
            maxFontSizeMultiplier={1.5}
            style={[layout.fill, layout.centred]}
          >
            {dayText(wording, day, 'weekday')}
          </Text>
        ))}
      </View>
      <View style={{ minHeight: weeks.length * MIN_TARGET }}>
        <Deferred>
          <Weeks weeks={weeks} scope={scope} chosen={chosen} onChoose={onChoose} />
        </Deferred>
      </View>
    </View>
  )
})

function Weeks({ weeks, scope, chosen, onChoose }: Props & { weeks: (Day | null)[][] }) {
  const today = useToday()
  const states = useAnswer(
    useCallback(
      ({ strikes, trust, now }: Facts) =>
        weeks.map((week) =>
          week.map((day) =>
            day !== null && trust && isUpcoming(day, today) ? stateOn(strikes, scope, trust, day, now) : null,
          ),
        ),
      [weeks, scope, today],
    ),
  )
  return (
    <>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <DayCell
              key={day ?? column}
              day={day}
              state={states[row]![column]!}
              scope={scope}
              isToday={day === today}
              isChosen={day === chosen}
              onChoose={onChoose}
            />
          ))}
        </View>
      ))}
      <DayLegend states={states.flat()} scope={scope} />
    </>
  )
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  noStep: { width: MIN_TARGET },
})
