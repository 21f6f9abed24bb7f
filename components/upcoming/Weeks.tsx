import { useDeferredValue, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { MIN_TARGET } from '@/constants/theme'
import { isUpcoming, stateOn, type Scope } from '@/lib/answers/upcoming'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { memoByKey } from '@/lib/memo'
import type { Day } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { DayCell, DayLegend, type StateOf } from './DayCell'

const allFacts = (facts: Facts) => facts

type Props = { weeks: (Day | null)[][]; scope: Scope; chosen: Day | null; onChoose(day: Day): void }

/** A busy month is too much for one task. Each day works out its own mark in a deferred render, which can pause between days. */
export function Weeks({ weeks, scope, chosen, onChoose }: Props) {
  const { strikes, trust, now } = useAnswer(allFacts)
  const today = romeDay(now)
  const latest = useMemo(() => {
    const stateOf: StateOf = memoByKey((day) =>
      trust && isUpcoming(day, today) ? stateOn(strikes, scope, trust, day, now) : null,
    )
    return { weeks, scope, stateOf }
  }, [weeks, scope, strikes, trust, today, now])
  const page = useDeferredValue<typeof latest | null>(latest, null)
  if (!page) return <View style={{ height: (weeks.length + 1) * MIN_TARGET }} />
  return (
    <>
      {page.weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <DayCell
              key={day ?? column}
              day={day}
              stateOf={page.stateOf}
              scope={page.scope}
              isToday={day === today}
              isChosen={day === chosen}
              onChoose={onChoose}
            />
          ))}
        </View>
      ))}
      <DayLegend {...page} />
    </>
  )
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' } })
