// Stage 5: a clause's hours are placed on the calendar.
import type { Span } from '@/lib/strikes/model'
import { MINUTES_PER_DAY } from '@/lib/time/days'
import type { Hours } from './hours'
import { dayOf, placeRanges, plain, toSpan, type RowDays, type Setting, type Stretch } from './stretches'

export type Schedule = { spans: Span[]; windows: Span[] }

const wholeDays = ({ first, last }: RowDays, known: boolean) =>
  plain(first * MINUTES_PER_DAY, (last + 1) * MINUTES_PER_DAY, known)

export const allDays = (row: RowDays, known: boolean): Schedule => ({
  spans: [toSpan(wholeDays(row, known))],
  windows: [],
})

/** 00:01 to 23:59 is a whole day, and a whole day that recurs is one stretch. */
function roundedToWholeDays(stretch: Stretch): Stretch {
  const startsAtMidnight = stretch.start - dayOf(stretch.start) * MINUTES_PER_DAY <= 1
  const endsAtMidnight = (dayOf(stretch.end - 1) + 1) * MINUTES_PER_DAY - stretch.end <= 1
  const start = startsAtMidnight && endsAtMidnight ? dayOf(stretch.start) * MINUTES_PER_DAY : stretch.start
  const end =
    startsAtMidnight && endsAtMidnight ? (dayOf(stretch.end - 1) + 1) * MINUTES_PER_DAY : stretch.end
  if (end - start < MINUTES_PER_DAY) return stretch
  return { ...stretch, start, end: end + (stretch.days - 1) * MINUTES_PER_DAY, days: 1 }
}

const byStart = (a: Stretch, b: Stretch) => a.start - b.start
const hasLength = ({ start, end }: Stretch) => end > start

/** Ranges on one day make one strike, and the gaps between them are its guaranteed windows. */
function joined(stretches: Stretch[]): Schedule {
  const spans: Stretch[] = []
  const windows: Stretch[] = []
  for (const next of stretches.filter(hasLength).map(roundedToWholeDays).sort(byStart)) {
    const last = spans.at(-1)
    const touches = last && (next.start <= last.end || dayOf(next.start) === dayOf(last.end - 1))
    if (!last || !touches || last.known !== next.known) {
      const start = Math.max(next.start, last?.end ?? next.start)
      if (next.end > start) spans.push({ ...next, start })
      continue
    }
    last.days = Math.max(last.days, next.days)
    // "alle 12.59 e dalle 13.00" leaves no window.
    if (next.start - last.end > 1) windows.push(plain(last.end, next.start, true, last.days))
    if (next.end > last.end) Object.assign(last, { end: next.end, toServiceEnd: next.toServiceEnd })
    if (last.days > 1) Object.assign(last, roundedToWholeDays(last))
  }
  // Hours that recur, and together last more than a day, would overlap themselves: the text cannot mean that.
  const overlaps = spans.some(({ days }) => days > 1) && spans.at(-1)!.end - spans[0]!.start > MINUTES_PER_DAY
  return { spans: overlaps ? [] : spans.map(toSpan).filter(hasLength), windows: windows.map(toSpan) }
}

export function readSchedule(hours: Hours[], setting: Setting): Schedule {
  const schedule = joined(placeRanges(hours, setting))
  if (schedule.spans.length > 0) return schedule
  const rowMinutes = (setting.last - setting.first + 1) * MINUTES_PER_DAY
  // The last length holds: "24 ore, ridotto a 4 ore".
  const length = hours.filter((one) => one.kind === 'length').at(-1)
  return allDays(
    setting,
    length ? length.minutes === rowMinutes : hours.some((one) => one.kind === 'wholeDay'),
  )
}

/** Whether some ranges add up to a length that was announced without any. */
export function spellsOut(announced: Hours[], hours: Hours[]): boolean {
  const length = announced.at(-1)
  const total = hours.reduce(
    (sum, one) =>
      sum +
      (one.kind === 'range' && one.from && one.to
        ? (one.to.minutes - one.from.minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY
        : 0),
    0,
  )
  return length?.kind === 'length' && Math.abs(total - length.minutes) <= 2
}
