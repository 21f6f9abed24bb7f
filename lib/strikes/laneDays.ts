// The days on which lanes strike.
import { fallsOn, type Day } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import type { Lane } from './lanes'
import { dayInterval, extentOf, lastEnd, occurrences, type Interval } from './spans'

export const strikesOnDay = ({ strike, service }: Lane, day: Day): boolean =>
  fallsOn(strike, day) &&
  (strike.firstDay === strike.lastDay || occurrences(service.spans, dayInterval(day)).length > 0)

export const lanesOn = (lanes: readonly Lane[], day: Day): Lane[] =>
  lanes.filter((lane) => strikesOnDay(lane, day))

export const lanesExtent = (lanes: readonly Lane[]): Interval =>
  extentOf(lanes.flatMap((lane) => lane.service.spans))

/** The first day from `first` on which some lanes strike, or Infinity. */
export function nextDayOf(lanes: readonly Lane[], first: Day): Day {
  const start = romeInstant(first)
  let day = Infinity
  for (const lane of lanes) {
    for (const span of lane.service.spans) {
      if (lastEnd(span) > start) day = Math.min(day, Math.max(romeDay(span.start), first))
    }
  }
  return day
}
