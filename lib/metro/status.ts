import type { MetroLine } from '@/constants/metroLines'
import { groupBy } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import type { Strike } from '@/lib/strikes/model'
import {
  followed,
  isWindow,
  nextDayOf,
  segmentAt,
  segmentsOn,
  strikesOnDay,
  type Edge,
  type Segment,
} from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeMinutes } from '@/lib/time/rome'
import { linesReached, type LineStrike } from './match'

/** A line's status, with its reason and the moment at which it next changes. */
export type LinePhase =
  | { status: 'runs'; reason: 'quiet' | 'lastNight' }
  | { status: 'runs'; reason: 'ended'; at: Instant }
  | { status: 'strike'; reason: 'notBegun' | 'atRisk' | 'hoursUnknown'; until: Edge; thenGuaranteed: boolean }
  | { status: 'guaranteed'; reason: 'stated' | 'usual'; until: Edge; thenAtRisk: boolean }
  | { status: 'revoked'; reason: 'calledOff' }

export type LineState = {
  line: MetroLine
  phase: LinePhase
  day: Day
  segments: Segment[]
  /** Today's scheduled strikes. */
  today: LineStrike[]
  /** Yesterday's strike ran to the end of service, which may not have come yet. */
  lastNight: boolean
  /** The next day with a strike, with its hours if that is tomorrow. */
  next: { day: Day; segments: Segment[] } | null
}

/** The last trains of a day run until about this time on the next. */
const NIGHT_ENDS = 3 * 60

const lanes = (matches: LineStrike[]) => matches.map((match) => match.lane)

const matchesByLine = memoByObject((strikes: readonly Strike[]) => {
  const groups = groupBy(strikes.flatMap(linesReached), ({ line }) => line.id)
  return new Map(groups.map((group) => [group[0].line.id, group]))
})

/** Every strike that reaches a line between two days, revoked ones included. */
export const strikesOnLine = (
  strikes: readonly Strike[],
  line: MetroLine,
  first: Day,
  last: Day,
): LineStrike[] =>
  matchesByLine(strikes)
    .get(line.id)
    ?.filter(({ strike }) => strike.lastDay >= first && strike.firstDay <= last) ?? []

const touching = (matches: LineStrike[], day: Day) =>
  matches.filter(({ strike, lane }) => strikesOnDay(strike, lane, day))

function strikePhase(runningOn: LineStrike[], segments: Segment[], now: Instant): LinePhase {
  const current = segmentAt(segments, now)
  if (!current) {
    const coming = segments.find((segment) => segment.start > now)
    if (!coming) return { status: 'runs', reason: 'ended', at: segments.at(-1)!.end }
    return {
      status: 'strike',
      reason: 'notBegun',
      until: { at: coming.start, inWords: false },
      thenGuaranteed: isWindow(coming),
    }
  }
  // Stated and usual windows can adjoin, and so can known and unknown hours.
  const { next, ...until } = followed(
    lanes(runningOn),
    segments,
    current,
    (other) => isWindow(other) === isWindow(current),
  )
  if (isWindow(current)) {
    return {
      status: 'guaranteed',
      reason: current.kind === 'usual' ? 'usual' : 'stated',
      until,
      thenAtRisk: next !== null,
    }
  }
  return {
    status: 'strike',
    reason: current.kind === 'unknown' ? 'hoursUnknown' : 'atRisk',
    until,
    thenGuaranteed: next !== null,
  }
}

function nextStrikeDay(scheduled: LineStrike[], today: Day): LineState['next'] {
  const day = nextDayOf(lanes(scheduled), today)
  if (day === Infinity) return null
  return { day, segments: day === today + 1 ? segmentsOn(lanes(touching(scheduled, day)), day) : [] }
}

export function lineState(strikes: readonly Strike[], line: MetroLine, now: Instant): LineState {
  const day = romeDay(now)
  const matches = strikesOnLine(strikes, line, day - 1, Infinity)
  const scheduled = matches.filter(({ strike }) => strike.status === 'scheduled')
  const today = touching(scheduled, day)
  const segments = segmentsOn(lanes(today), day)

  const runningOn = scheduled.filter(({ strike }) => strike.lastDay > day && strike.firstDay <= day + 1)
  const lastNight =
    romeMinutes(now) < NIGHT_ENDS && segmentsOn(lanes(scheduled), day - 1).at(-1)?.toServiceEnd === true
  const isCalledOff = () => touching(matches, day).some(({ strike }) => strike.status === 'revoked')

  let phase: LinePhase = { status: 'runs', reason: lastNight ? 'lastNight' : 'quiet' }
  if (today.length > 0) phase = strikePhase(runningOn, segments, now)
  else if (!lastNight && isCalledOff()) phase = { status: 'revoked', reason: 'calledOff' }
  return { line, phase, day, segments, today, lastNight, next: nextStrikeDay(scheduled, day) }
}
