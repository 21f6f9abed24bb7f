import { memo, useMemo, useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { MIN_TARGET, colours, space } from '@/constants/theme'
import { UPCOMING_DAYS } from '@/lib/answers/doubt'
import { gridPage, mondayOf } from '@/lib/answers/monthGrid'
import type { Scope } from '@/lib/answers/upcoming'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { range } from '@/lib/lists'
import type { Day } from '@/lib/time/days'
import { monthsText } from '@/lib/wording/calendar'
import { dayText } from '@/lib/wording/dateText'
import { Weeks } from './Weeks'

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
      <Weeks weeks={weeks} scope={scope} chosen={chosen} onChoose={onChoose} />
    </View>
  )
})

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  noStep: { width: MIN_TARGET },
})
