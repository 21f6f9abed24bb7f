// What there is to say about the user's rides, the worst first. Today, notifications and the widget share this order.
import { groupBy, sortedBy } from '@/lib/lists'
import { isStopped, urgencyOf } from '@/lib/strikes/outlook'
import { shapeOf } from '@/lib/strikes/timeline'
import type { Ride } from '@/lib/travel/rides'
import { hasEnded, type Cause, type RideStatus, type ServiceStatus } from '@/lib/travel/status'
import { mayNotRun, type TripStatus } from '@/lib/travel/trips'

export type Alert = { status: RideStatus } & (
  | { kind: 'departure'; trip: TripStatus }
  /** `limited` is a strike at another part of a line's company. */
  | { kind: 'service' | 'limited' | 'ended'; cause: ServiceStatus }
  | { kind: 'eve' | 'delays' | 'lastNight'; cause: Cause }
)

export const noticeBehind = (alert: Alert) =>
  alert.kind === 'departure' ? alert.trip.notices[0] : alert.cause.notice

const ORDER = [
  'departureAtRisk',
  'ride',
  'rideWithSafeDepartures',
  'partOfRide',
  'type',
  'partOfType',
  // The rest do not turn Today red.
  'departureInDoubt',
  'eve',
  'limited',
  'delays',
  'lastNight',
  'ended',
  'departureUntouched',
] as const

function placeOf(alert: Alert): (typeof ORDER)[number] {
  const { ride, isHit, departures } = alert.status
  if (alert.kind === 'departure') {
    if (mayNotRun(alert.trip)) return 'departureAtRisk'
    if (isHit) return 'rideWithSafeDepartures'
    return alert.trip.verdict === 'clear' && !alert.trip.arriveBy ? 'departureUntouched' : 'departureInDoubt'
  }
  if (alert.kind !== 'service') return alert.kind
  if (ride.kind === 'type') return alert.cause.isMain ? 'type' : 'partOfType'
  return !alert.cause.isMain ? 'partOfRide' : departures.length > 0 ? 'rideWithSafeDepartures' : 'ride'
}

const KINDS: Ride['kind'][] = ['trip', 'line', 'operator', 'type']

const rankOf = (alert: Alert) => [
  ORDER.indexOf(placeOf(alert)),
  alert.kind === 'service' ? urgencyOf(alert.cause.outlook) : -1,
  alert.kind === 'departure' ? (alert.trip.departure ?? 0) : 0,
  alert.kind === 'ended' ? -alert.cause.outlook.until.at : 0,
  KINDS.indexOf(alert.status.ride.kind),
]

function alertsAbout(status: RideStatus): Alert[] {
  const { services, departures, isHit, companyOnly } = status
  // Departures speak for their ride, but safe ones must not hide that it is stopped now.
  const isWorthSaying = (service: ServiceStatus) =>
    departures.length === 0 ? !hasEnded(service) : isStopped(service.outlook) && !departures.some(mayNotRun)
  const kind = isHit ? 'service' : companyOnly ? 'limited' : 'ended'
  return [
    ...departures.map((trip): Alert => ({ status, kind: 'departure', trip })),
    ...(isHit ? services.filter(isWorthSaying) : services.slice(0, 1)).map((cause): Alert => ({
      status,
      kind,
      cause,
    })),
    ...(['eve', 'delays', 'lastNight'] as const).flatMap((one) =>
      status[one] ? { status, kind: one, cause: status[one] } : [],
    ),
  ]
}

/** Equal for lines that one sentence can speak of. */
function likeness(alert: Alert): string | null {
  if (alert.kind === 'departure' || !alert.status.ride.line) return null
  const hours = 'segments' in alert.cause ? shapeOf(alert.cause.segments) : ''
  return [placeOf(alert), alert.status.ride.line.operatorId, alert.cause.notice.id, hours].join()
}

export function alertsOf(statuses: RideStatus[]): Alert[] {
  const all = sortedBy(statuses.flatMap(alertsAbout), rankOf)
  // On a quiet day, a commute is no news.
  const isQuiet = all.every((alert) => ['departureUntouched', 'ended'].includes(placeOf(alert)))
  const said = isQuiet ? all.filter(({ kind }) => kind === 'ended') : all
  return groupBy(said, (alert) => likeness(alert) ?? said.indexOf(alert)).map(([first, ...alike]) => {
    if (first.kind === 'departure') return first
    const covers = [first, ...alike].flatMap((alert) =>
      alert.kind === 'departure' ? [] : alert.cause.covers,
    )
    return { ...first, cause: { ...first.cause, covers } } as Alert
  })
}
