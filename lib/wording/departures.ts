// "18:10 is at risk; service is guaranteed until 18:00."
import { safeAround, type SafeEdge } from '@/lib/strikes/safeHours'
import { segmentAt } from '@/lib/strikes/timeline'
import type { Instant } from '@/lib/time/days'
import { romeTime } from '@/lib/time/rome'
import type { TripStatus } from '@/lib/travel/trips'
import type { Wording } from './wording'

/** "service is guaranteed until 18:00", "the strike ends at 15:00". */
export const safeEdgeText = ({ t }: Wording, { at, kind }: SafeEdge, side: 'before' | 'after'): string =>
  t(`${side}Risk.${kind}`, { time: romeTime(at) })

/** The nearer way out of the risk, of those that have not passed. */
function nearestSafe(
  wording: Wording,
  { segments }: TripStatus,
  departure: Instant,
  now: Instant,
): string | null {
  const { before, after } = safeAround(segments, departure)
  const earlier = before && before.at > now ? before : null
  if (earlier && (!after || departure - earlier.at <= after.at - departure))
    return safeEdgeText(wording, earlier, 'before')
  return after && safeEdgeText(wording, after, 'after')
}

export function departureText(
  wording: Wording,
  status: TripStatus & { departure: Instant },
  now: Instant,
): string {
  const { t } = wording
  const { verdict, departure, segments, delays } = status
  const time = romeTime(departure)
  const kind = (segmentAt(segments, departure) ?? segmentAt(delays, departure))?.kind
  if (verdict === 'guaranteed')
    return `${t(kind === 'usual' ? 'departure.usual' : 'departure.guaranteed', { time })}.`
  if (verdict !== 'atRisk') return `${t(`departure.${verdict}`, { time })}.`
  const risk = t(kind === 'unknown' ? 'departure.unknown' : 'departure.atRisk', { time })
  const safe = nearestSafe(wording, status, departure, now)
  return safe ? t('departure.withWayOut', { risk, safe }) : `${risk}.`
}
