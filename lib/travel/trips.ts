// The verdict on one leg of a journey.
import { unique } from '@/lib/lists'
import { lanesOn } from '@/lib/strikes/laneDays'
import type { Lane } from '@/lib/strikes/lanes'
import type { Strike, Target } from '@/lib/strikes/model'
import { lingers } from '@/lib/strikes/outlook'
import { isWindow, segmentAt, segmentsOn, type Segment } from '@/lib/strikes/timeline'
import { parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { exceptionsOf, impactOn, type Impact } from './impact'
import { tripInterest } from './interests'
import type { Travel, Trip } from './model'
import { isScheduled, stoppagesOf } from './stoppages'

export type Verdict = 'atRisk' | 'guaranteed' | 'delays' | 'clear'

export type TripStatus = {
  verdict: Verdict
  day: Day
  departure: Instant | null
  /** The hours of the direct strikes that reach it. Any of them may stop it, so the worst shows. */
  segments: Segment[]
  /** The hours of the indirect ones. */
  delays: Segment[]
  /** It leaves before the end of a service day that was on strike. */
  lastNight: boolean
  /** A notice of each stoppage that reaches it on its day, those behind the verdict first. */
  noticeIds: string[]
  exceptions: Target[]
}

function verdictOf(segments: Segment[], delays: Segment[], departure: Instant | null): Verdict {
  const covering = (all: Segment[]) => (departure === null ? all : [segmentAt(all, departure) ?? []].flat())
  if (!covering(segments).every(isWindow)) return 'atRisk'
  if (covering(segments).length > 0) return 'guaranteed'
  if (!covering(delays).every(isWindow)) return 'delays'
  return covering(delays).length > 0 ? 'guaranteed' : 'clear'
}

/** `travel` places a commute, which names only its line or operator. */
export function tripStatus(strikes: readonly Strike[], trip: Trip, day: Day, travel: Travel): TripStatus {
  const interest = tripInterest(trip, travel)
  const departure = trip.time === null ? null : romeInstant(day, parseMinutes(trip.time))
  const byStoppage = stoppagesOf(strikes)
    .filter((stoppage) => isScheduled(stoppage) && stoppage.firstDay <= day && stoppage.lastDay >= day - 1)
    .map(({ notices }) => notices.map((notice) => impactOn(notice, interest)))
  const lanesWith = (effect: Impact['effect'], impacts: Impact[]): Lane[] =>
    impacts.flatMap((impact) => (impact.effect === effect ? impact.lanes : []))
  const judged = (impacts: Impact[]) => {
    const [direct, indirect] = [lanesWith('stops', impacts), lanesWith('delays', impacts)]
    const [segments, delays] = [segmentsOn(direct, day), segmentsOn(indirect, day)]
    const lastNight = departure !== null && lingers(direct, departure)
    const [lane] = lastNight ? direct : lanesOn([...direct, ...indirect], day)
    return {
      verdict: lastNight ? 'atRisk' : verdictOf(segments, delays, departure),
      segments,
      delays,
      lastNight,
      lane,
    }
  }
  const { lane: _lane, ...whole } = judged(byStoppage.flat())
  const each = byStoppage.map(judged).filter(({ lane }) => lane)
  const behind = each.filter(({ verdict }) => verdict === whole.verdict)
  return {
    ...whole,
    day,
    departure,
    noticeIds: unique([...behind, ...each]).map(({ lane }) => lane!.strike.id),
    exceptions: exceptionsOf(byStoppage.flat().filter(({ lanes }) => lanesOn(lanes, day).length > 0)),
  }
}
