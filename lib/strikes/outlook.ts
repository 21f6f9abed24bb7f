// How one service stands at a moment of a strike day, and what comes next.
import type { Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { lanesExtent } from './laneDays'
import type { Lane } from './lanes'
import type { ServiceDay } from './services'
import { dayInterval } from './spans'
import { isWindow, segmentsIn, type Segment } from './timeline'

/** A moment that is shown in words when the notice says "start" or "end of service". */
export type Edge = { at: Instant; inWords: boolean }

export type Outlook = {
  phase: 'notBegun' | 'atRisk' | 'hoursUnknown' | 'guaranteed' | 'usual' | 'ended'
  /** When the phase ends, or when the strike did. */
  until: Edge
  /** What follows the phase today, or adjoins it after midnight. */
  ahead: Segment[]
  /** Tomorrow's windows, where the strike runs on into them. */
  nextDay: Segment[]
  /** The end of the current or next unbroken stretch of strike, unless nobody published it. */
  end: Edge | null
}

const DAYS_FOLLOWED = 7
const PHASES = { risk: 'atRisk', unknown: 'hoursUnknown', guaranteed: 'guaranteed', usual: 'usual' } as const

const adjoins = (before: Segment, after: Segment) => before.end === after.start && !before.toServiceEnd
const endOf = ({ end, toServiceEnd }: Segment): Edge => ({ at: end, inWords: toServiceEnd })

/** Today's segments, and those of the days after that they run into. */
function around({ lanes, segments }: ServiceDay, now: Instant): Segment[] {
  const day = romeDay(now)
  const { end } = dayInterval(day)
  return [
    ...segments,
    ...(segments.at(-1)!.end === end ? segmentsIn(lanes, dayInterval(day + 1, day + DAYS_FOLLOWED)) : []),
  ]
}

function lastJoined(all: Segment[], from: number, alike: (next: Segment) => boolean = () => true): number {
  let last = from
  while (all[last + 1] && adjoins(all[last]!, all[last + 1]!) && alike(all[last + 1]!)) last++
  return last
}

/** A usual window is drawn over unknown hours too, where its edges are not the strike's. */
const isPublished = (lanes: Lane[], segment: Segment) =>
  segment.kind !== 'unknown' &&
  (segment.kind !== 'usual' || lanes.every(({ service }) => service.spans.every((span) => span.known)))

export function outlookOf(service: ServiceDay, now: Instant): Outlook {
  const { lanes, segments } = service
  const next = segments.find((segment) => segment.end > now)
  if (!next) {
    const until = endOf(segments.at(-1)!)
    return { phase: 'ended', until, ahead: [], nextDay: [], end: until }
  }
  const day = romeDay(now)
  const extent = lanesExtent(lanes)
  const all = around(service, now)
  const index = all.indexOf(next)
  const last = all[lastJoined(all, index)]!
  // A strike longer than the days followed goes on to its own end.
  const endEdge = (segment: Segment) =>
    segment.end >= romeInstant(day + DAYS_FOLLOWED + 1) ? { at: extent.end, inWords: false } : endOf(segment)

  const hasBegun = next.start <= now
  const phaseEnd = hasBegun ? lastJoined(all, index, (other) => other.kind === next.kind) : index - 1
  const shown = Math.max(all.indexOf(segments.at(-1)!), Math.min(lastJoined(all, index), phaseEnd + 1))
  return {
    phase: hasBegun ? PHASES[next.kind] : 'notBegun',
    until: hasBegun ? endEdge(all[phaseEnd]!) : { at: next.start, inWords: false },
    ahead: all.slice(phaseEnd + 1, shown + 1),
    nextDay: all.filter((one) => isWindow(one) && romeDay(one.start) === day + 1),
    end: isPublished(lanes, last) ? endEdge(last) : null,
  }
}

export const isStopped = ({ phase }: Outlook): boolean => phase === 'atRisk' || phase === 'hoursUnknown'

/** Lower is worse: stopped now, stopping later, or running until the strike is over. */
export const urgencyOf = (outlook: Outlook): number =>
  isStopped(outlook) ? 0 : outlook.ahead.every(isWindow) ? 2 : 1
