// "18:10 is at risk; service is guaranteed until 18:00."
import { safeAround, type SafeEdge } from '@/lib/strikes/safeHours'
import { HOUR, type Instant } from '@/lib/time/days'
import { romeTime } from '@/lib/time/rome'
import type { TripStatus } from '@/lib/travel/trips'
import type { Wording } from './wording'

/** "service is guaranteed until 18:00", "the strike ends at 15:00". */
export const safeEdgeText = ({ t }: Wording, { at, kind }: SafeEdge, side: 'before' | 'after'): string =>
  t(`${side}Risk.${kind}`, { time: romeTime(at) })

const WORTH_WAITING = 4 * HOUR

/** The nearer way out of the risk, of those that are close and have not passed. */
function nearestSafe(
  wording: Wording,
  { segments }: TripStatus,
  departure: Instant,
  now: Instant,
): string | null {
  const { before, after } = safeAround(segments, departure)
  const earlier = before && before.at > now && departure - before.at <= WORTH_WAITING ? before : null
  const later = after && after.at - departure <= WORTH_WAITING ? after : null
  if (earlier && (!later || departure - earlier.at <= later.at - departure))
    return safeEdgeText(wording, earlier, 'before')
  return later && safeEdgeText(wording, later, 'after')
}

export function departureText(wording: Wording, status: TripStatus, now: Instant): string {
  const { t } = wording
  const { verdict, basis } = status
  const departure = status.departure!
  const time = romeTime(departure)
  if (verdict === 'mayStop') return `${t('departure.atRisk', { time })}.`
  if (verdict !== 'atRisk') return `${t(`departure.${basis === 'usual' ? basis : verdict}`, { time })}.`
  const risk = t(basis === 'unknown' ? 'departure.unknown' : 'departure.atRisk', { time })
  const safe = nearestSafe(wording, status, departure, now)
  return safe ? t('departure.withWayOut', { risk, safe }) : `${risk}.`
}
