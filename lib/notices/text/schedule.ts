// Stage 5: a clause's hours are placed on the calendar.
import type { Span } from '@/lib/strikes/model'
import { DAY, MINUTES_PER_DAY, dayFrom, partsOf, type Day } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import type { Hours, Moment, WrittenDate } from './hours'

export type RowDays = { first: Day; last: Day }

export type Setting = RowDays & {
  /** One mode of a general strike, which may start on the eve of the row's first day. */
  mayStartOnEve: boolean
}

/** Like a span, but in minutes on an Italian clock from 1970, where every day has 24 hours. */
type Stretch = Span
type Range = { from: Moment; to: Moment; known: boolean }

export type Schedule = { spans: Span[]; windows: Span[] }

const dayOf = (minutes: number) => Math.floor(minutes / MINUTES_PER_DAY)
const instantOf = (minutes: number) => romeInstant(0, minutes)
const toSpan = ({ start, end, days, known, fromServiceStart, toServiceEnd }: Stretch): Span => ({
  start: instantOf(start),
  end: instantOf(end),
  days,
  known,
  fromServiceStart,
  toServiceEnd,
})

function plain(start: number, end: number, known = true, days = 1): Stretch {
  return { start, end, days, known, fromServiceStart: false, toServiceEnd: false }
}

const wholeDays = ({ first, last }: RowDays, known: boolean) =>
  plain(first * MINUTES_PER_DAY, (last + 1) * MINUTES_PER_DAY, known)

export const allDays = (row: RowDays, known: boolean): Schedule => ({
  spans: [toSpan(wholeDays(row, known))],
  windows: [],
})

/** The day nearest to the row that a written date can mean. The year is not trusted: it is often a slip. */
function resolve(written: WrittenDate, row: RowDays, base: Day): Day {
  if ('daysAfter' in written) return base + written.daysAfter
  const { year, month } = partsOf(row.first)
  const candidates = [-1, 0, 1].map((step) =>
    written.month === null
      ? dayFrom(year, month + step, written.date)
      : dayFrom(year + step, written.month, written.date),
  )
  const distance = (day: Day) => Math.max(row.first - day, day - row.last, 0)
  return candidates.reduce((best, day) => (distance(day) < distance(best) ? day : best))
}

function stretchOf({ from, to, known }: Range, startDay: Day, endDay: Day, days = 1): Stretch {
  return {
    start: startDay * MINUTES_PER_DAY + from.minutes,
    end: endDay * MINUTES_PER_DAY + to.minutes,
    days,
    known,
    fromServiceStart: from.inWords,
    toServiceEnd: to.inWords,
  }
}

const isOvernight = ({ from, to }: Range) => to.minutes <= from.minutes

function placeUndated(range: Range, setting: Setting): Stretch {
  const { first, last } = setting
  if (!isOvernight(range)) return stretchOf(range, first, first, last - first + 1)
  const isEveToEvening = range.from.minutes >= 20 * 60 && range.to.minutes >= 12 * 60
  if (setting.mayStartOnEve && isEveToEvening && first === last) return stretchOf(range, first - 1, first)
  return stretchOf(range, first, first + 1, Math.max(last - first, 1))
}

function placeDated(range: Range, setting: Setting): Stretch {
  const { from, to } = range
  const { first, last } = setting
  const night = isOvernight(range) ? 1 : 0
  const writtenStart = from.date && resolve(from.date, setting, first)
  const endDay = to.date ? resolve(to.date, setting, writtenStart ?? first) : writtenStart! + night
  const startDay = writtenStart ?? endDay - night
  const stretch = stretchOf(range, startDay, endDay)

  const isNear = startDay >= first - 1 && startDay <= last && endDay >= first && endDay <= last + 1
  const wasMoved = !setting.mayStartOnEve && (startDay - first) * (endDay - last) > 0
  if (isNear && !wasMoved && stretch.end > stretch.start) return stretch
  // The text's dates contradict the row's, which win.
  return endDay !== startDay && last > first ? stretchOf(range, first, last) : placeUndated(range, setting)
}

const at = (minutes: number, date: WrittenDate | null = null): Moment => ({ minutes, inWords: false, date })

/** Completes half a range from the stated length, or else marks what it could cover as unknown. */
function completed(
  hours: Hours & { kind: 'range' },
  previous: Range | undefined,
  length: number | null,
  row: RowDays,
): Range | null {
  const { from, to } = hours
  if (from && to) {
    // Midnight opens a day as well as closing it, unless its date says which.
    const opensDay = from.minutes === MINUTES_PER_DAY && !(from.date && to.date)
    return { from: opensDay ? at(0, from.date) : from, to, known: true }
  }
  if (previous) return { from: at(previous.to.minutes), to: at(MINUTES_PER_DAY), known: false }
  if (from && length) {
    const daysAfter = Math.floor((from.minutes + length - 1) / MINUTES_PER_DAY)
    const end = from.minutes + length - daysAfter * MINUTES_PER_DAY
    if (daysAfter === 0) return { from, to: at(end), known: true }
    return { from: { ...from, date: from.date ?? { daysAfter: 0 } }, to: at(end, { daysAfter }), known: true }
  }
  if (from) return { from, to: at(MINUTES_PER_DAY, from.date && partsOf(row.last)), known: false }
  return to && { from: at(0, to.date && partsOf(row.first)), to, known: false }
}

function placeRanges(hours: Hours[], setting: Setting): Stretch[] {
  const length = hours.find((one) => one.kind === 'length')?.minutes ?? null
  const ranges: Range[] = []
  let heading: WrittenDate | null = null
  for (const one of hours) {
    if (one.kind === 'dates') heading = one.dates.length === 1 ? one.dates[0]! : null
    const previous = ranges.at(-1)
    const range = one.kind === 'range' ? completed(one, previous, length, setting) : null
    if (!range) continue
    // "dalle 22 alle 24 e dalle 0 alle 2" over two days is one night.
    const passesMidnight =
      previous?.to.minutes === MINUTES_PER_DAY && range.from.minutes <= 1 && setting.last > setting.first
    if (passesMidnight && !heading && !previous.from.date && range.to.minutes <= previous.from.minutes)
      previous.to = range.to
    else
      ranges.push(heading && !range.from.date ? { ...range, from: { ...range.from, date: heading } } : range)
  }
  // In "dalle 9 alle 13 e dalle 15 alle 18 del 5/3", the date at the end holds for both.
  let closingDate: WrittenDate | null = null
  return ranges.reverse().map((range) => {
    if (range.from.date || range.to.date) {
      closingDate = range.from.date || isOvernight(range) ? null : range.to.date
      return placeDated(range, setting)
    }
    if (closingDate) return placeDated({ ...range, to: { ...range.to, date: closingDate } }, setting)
    return placeUndated(range, setting)
  })
}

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

/** A window that recurs on every day that a strike may touch. */
export function dailyWindow(from: number, to: number, { first, last }: RowDays): Span {
  const eve = (first - 2) * MINUTES_PER_DAY
  return toSpan(plain(eve + from, eve + to + (to <= from ? MINUTES_PER_DAY : 0), true, last - first + 4))
}

export function readWindows(hours: Hours[], row: RowDays): Span[] {
  return hours.flatMap((one) => {
    if (one.kind !== 'range' || !one.from || !one.to) return []
    const range = { from: one.from, to: one.to, known: true }
    const window =
      one.from.date || one.to.date
        ? toSpan(placeDated(range, { ...row, mayStartOnEve: true }))
        : dailyWindow(one.from.minutes, one.to.minutes, row)
    return window.end > window.start && window.end - window.start < DAY ? window : []
  })
}

const FIRST_SERVICE = 5 * 60
const LONGEST_GUARANTEE = 9 * 60

/** The law guarantees about six hours. Ranges that fill the day to its end are the strike's own. */
export function couldBeWindows(hours: Hours[]): boolean {
  const ranges = hours.filter((one) => one.kind === 'range')
  const total = ranges.reduce((sum, { from, to }) => {
    if (!from || !to) return Infinity
    const end = to.minutes <= from.minutes ? MINUTES_PER_DAY : to.minutes
    return sum + Math.max(end - Math.max(from.minutes, FIRST_SERVICE), 0)
  }, 0)
  const lastsADay = ranges.some(
    ({ from, to }) => from && to && (from.minutes - to.minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY <= 1,
  )
  return ranges.length > 0 && total <= LONGEST_GUARANTEE && !lastsADay
}
