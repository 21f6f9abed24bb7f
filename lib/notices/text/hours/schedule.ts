// A statement's hours are placed on the calendar.
import { without } from '@/lib/lists'
import type { Days } from '@/lib/strikes/hours'
import type { Span } from '@/lib/strikes/model'
import { MINUTES_PER_DAY } from '@/lib/time/days'
import type { Notice } from '../notice'
import { readRoles, type Surroundings } from './roles'
import { daysIn, sectionsOf, type Section } from './sections'
import {
  dayOf,
  lastEndOf,
  placeRanges,
  plain,
  toSpan,
  wholeDays,
  type Dating,
  type Stretch,
} from './stretches'
import { lengthOf, minutesOf, rangesOf, tokensOf, type Timing } from '../clauses/timings'
import { has } from '../tokens'
import { readWindows } from './statedWindows'

/** `isDoubtful` says that some of the hours were not understood, and so may cross the usual windows. */
export type HoursPlan = { stretches: Stretch[]; windows: Span[]; isDoubtful: boolean }

export const daysPlan = (days: Days, known: boolean, isDoubtful = false): HoursPlan => ({
  stretches: [wholeDays(days, known)],
  windows: [],
  isDoubtful,
})

/** The row's days, and whatever some stretches add to them on the eve or in the night, with unknown hours. */
export const asUnknown = (stretches: Stretch[], row: Days): Stretch[] => [
  wholeDays(row, false),
  ...stretches.filter(({ days }) => days === 1).map((one) => ({ ...one, known: false })),
]

/** Whether hours with no clock times cover some days whole. Windows alone mean that they do. */
function coverWhole(hours: Timing[], { first, last }: Days, hasWindows: boolean): boolean {
  const length = lengthOf(hours)
  if (length !== null) return length === (last - first + 1) * MINUTES_PER_DAY
  return has(tokensOf(hours), 'wholeDay') || (hasWindows && hours.length === 0)
}

/** "24 ore, 4 ore per turno": the day is only the frame of hours that go by shifts. */
const isPartOfShifts = (hours: Timing[]) =>
  has(tokensOf(hours), 'length') &&
  has(tokensOf(hours), 'dayLength', 'shift') &&
  rangesOf(hours).every((range) => minutesOf(range) >= MINUTES_PER_DAY - 2)

function sectionPlan(section: Section, row: Dating, surroundings: Surroundings, notice: Notice): HoursPlan {
  const { strike, windows } = readRoles(section.hours, surroundings, notice.steps)
  const named = daysIn(section, row)
  const days = named ?? [row]
  const ranges = rangesOf(strike ?? section.hours)
  const placed = placeRanges(ranges, strike && lengthOf(strike), row, days)
  if (!strike) {
    notice.unread.push(
      section.hours.flatMap(({ before, token }, at) => (at > 0 ? [...before, token] : token)),
    )
    return { stretches: asUnknown(placed, row), windows: [], isDoubtful: true }
  }
  const halves = strike.filter(
    ({ token: { meaning } }) => meaning.kind === 'range' && (!meaning.from || !meaning.to),
  )
  const isDoubtful = placed.some(({ known }) => !known)
  if (isDoubtful) notice.unread.push(tokensOf(halves))
  // Over several days, half a range may run into any of them.
  if (isDoubtful && row.last > row.first && (ranges.length > 1 || !ranges[0]!.from?.date))
    return { stretches: asUnknown(placed, row), windows: [], isDoubtful }
  const spans = readWindows(windows, row, named)
  if (windows.length > 0) notice.windows.push({ words: tokensOf(without(section.hours, strike)), spans })
  const stretches =
    ranges.length > 0
      ? placed
      : days.map((some) => wholeDays(some, coverWhole(strike, some, windows.length > 0)))
  return {
    stretches: isPartOfShifts(strike) ? stretches.map((one) => ({ ...one, known: false })) : stretches,
    windows: spans,
    isDoubtful,
  }
}

export function readPlan(
  hours: Timing[],
  row: Dating,
  surroundings: Surroundings,
  notice: Notice,
): HoursPlan {
  const plans = sectionsOf(hours).map((section) => sectionPlan(section, row, surroundings, notice))
  const plan =
    plans.length === 1 ? plans[0]! : { ...together(plans), windows: plans.flatMap(({ windows }) => windows) }
  // Dates that all fall before the row are those of a notice that was postponed.
  const reachesRow = plan.stretches.some(({ end, days }) => dayOf(end - 1) + days > row.first)
  return reachesRow ? plan : daysPlan(row, false, true)
}

/** Every hour of each plan. One's windows do not hold against another's strike. */
export const together = (plans: HoursPlan[]): HoursPlan => ({
  stretches: plans.flatMap(({ stretches }) => stretches),
  windows: [],
  isDoubtful: plans.some(({ isDoubtful, windows }) => isDoubtful || windows.length > 0),
})

/** Whether one plan strikes at every moment at which another does. */
export const covers = (outer: HoursPlan, inner: HoursPlan): boolean =>
  outer.windows.length === 0 &&
  inner.stretches.every((one) =>
    outer.stretches
      .map(roundedToWholeDays)
      .some(
        (other) =>
          other.start <= one.start &&
          (other.days === 1 ? other.end >= lastEndOf(one) : other.end >= one.end && other.days >= one.days),
      ),
  )

/** 00:01 to 23:59 is a whole day, and a whole day that recurs is one stretch. */
function roundedToWholeDays(stretch: Stretch): Stretch {
  const days = wholeDays({ first: dayOf(stretch.start), last: dayOf(stretch.end - 1) }, true)
  const { start, end } = stretch.start - days.start <= 1 && days.end - stretch.end <= 1 ? days : stretch
  if (end - start < MINUTES_PER_DAY) return stretch
  return { ...stretch, start, end: end + (stretch.days - 1) * MINUTES_PER_DAY, days: 1 }
}

/** Of two that start together, the unknown one goes first and takes the other in. */
const inOrder = (a: Stretch, b: Stretch) => a.start - b.start || Number(a.known) - Number(b.known)
const hasLength = ({ start, end }: Stretch) => end > start

const belongsTo = (last: Stretch, next: Stretch) =>
  last.known === next.known && (next.start <= last.end || dayOf(next.start) === dayOf(last.end - 1))

function extend(last: Stretch, next: Stretch, gaps: Stretch[]): void {
  last.days = Math.max(last.days, next.days)
  // "alle 12.59 e dalle 13.00" leaves no window.
  if (next.start - last.end > 1) gaps.push(plain(last.end, next.start, true, last.days))
  if (next.end > last.end) Object.assign(last, { end: next.end, toServiceEnd: next.toServiceEnd })
  if (last.days > 1) Object.assign(last, roundedToWholeDays(last))
}

/** Ranges on one day make one strike, and the gaps between them are its guaranteed windows. */
function joined(stretches: Stretch[]): { spans: Stretch[]; gaps: Stretch[] } {
  const spans: Stretch[] = []
  const gaps: Stretch[] = []
  for (const next of stretches.filter(hasLength).map(roundedToWholeDays).sort(inOrder)) {
    const last = spans.at(-1)
    const start = Math.max(next.start, last?.end ?? next.start)
    if (last && belongsTo(last, next)) extend(last, next, gaps)
    else if (next.end > start) spans.push({ ...next, start })
  }
  return { spans, gaps }
}

export function scheduleOf({ stretches, windows, isDoubtful }: HoursPlan, row: Days) {
  const { spans, gaps } = joined(stretches)
  const placed = spans.map(toSpan).filter(hasLength)
  // Hours that recur, and together last more than a day, would overlap themselves: the text cannot mean that.
  const overlaps = spans.some(({ days }) => days > 1) && spans.at(-1)!.end - spans[0]!.start > MINUTES_PER_DAY
  const losesDays = Math.max(...stretches.map(lastEndOf)) > Math.max(...spans.map(lastEndOf))
  if (placed.length === 0 || overlaps || losesDays)
    return { spans: [toSpan(wholeDays(row, false))], windows: [], isDoubtful: true }
  return { spans: placed, windows: [...gaps.map(toSpan), ...windows], isDoubtful }
}
