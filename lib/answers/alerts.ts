// What there is to say about the user's rides, the worst first. Today, notifications and the widget share this order.
import { operatorWithId, type Operator } from '@/constants/operators'
import { groupBy, sortedBy, unique, without } from '@/lib/lists'
import { modesIn } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { isStopped, urgencyOf } from '@/lib/strikes/outlook'
import { shapeOf, type Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import type { Travel } from '@/lib/travel/model'
import { isDownTheLine } from '@/lib/travel/reach'
import type { Ride } from '@/lib/travel/rides'
import { hasEnded, type Cause, type ServiceStatus } from '@/lib/travel/serviceStatus'
import { statusesAt, type RideStatus } from '@/lib/travel/status'
import { mayNotRun, type TripStatus } from '@/lib/travel/trips'

export type Alert = { status: RideStatus } & (
  | { kind: 'departure'; trip: TripStatus }
  /** `limited` is a strike at another part of a line's company. */
  | { kind: 'service' | 'limited' | 'ended'; cause: ServiceStatus }
  | { kind: 'eve' | 'delays' | 'lastNight'; cause: Cause }
)

export const noticeBehind = (alert: Alert) =>
  alert.kind === 'departure'
    ? (alert.trip.notices[0] ?? alert.status.services[0]?.notice)
    : alert.cause.notice

export const isSafe = (alert: Alert): boolean =>
  alert.kind === 'departure' && ['clear', 'guaranteed'].includes(alert.trip.verdict)

export const isFollowed = ({ status }: Alert): boolean => ['line', 'operator'].includes(status.ride.kind)

/** Its departures of the day, to mark on a bar. */
export const marksOf = ({ departures, day }: Pick<RideStatus, 'departures' | 'day'>): Instant[] =>
  departures.flatMap((one) => (one.day === day && one.departure) || [])

/** The day's hours behind an alert, if its ride has a strike left. */
export function barOf(alert: Alert): { day: Day; segments: Segment[]; marks: Instant[] } | null {
  const { day, isHit, services } = alert.status
  const own =
    alert.kind === 'service'
      ? alert.cause
      : alert.kind === 'departure' && alert.trip.day === day && alert.trip
  return isHit ? { day, segments: (own || services[0]!).segments, marks: marksOf(alert.status) } : null
}

/** The operators that a sector's strike may stop, though it does not name them: the answer's, and those followed. */
export const unnamedOperatorsOf = (alerts: Alert[]): Operator[] =>
  unique(
    alerts.flatMap((alert, index) => {
      const { ride, isHit, services } = alert.status
      const service = alert.kind === 'service' ? alert.cause : services[0]
      if (!isHit || !service?.notNamed || (index > 0 && !isFollowed(alert))) return []
      return ride.operator ?? operatorWithId(service.covers[0].companies[0]?.operatorId) ?? []
    }),
  )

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
  'delays',
  'limited',
  'lastNight',
  'ended',
  'departureUntouched',
] as const

function placeOf(alert: Alert): (typeof ORDER)[number] {
  const { ride, isHit, departures } = alert.status
  if (alert.kind === 'departure') {
    if (mayNotRun(alert.trip)) return 'departureAtRisk'
    if (isHit) return 'rideWithSafeDepartures'
    return isSafe(alert) && !alert.trip.arriveBy ? 'departureUntouched' : 'departureInDoubt'
  }
  if (alert.kind !== 'service') return alert.kind
  if (ride.kind === 'type') return alert.cause.isMain ? 'type' : 'partOfType'
  return !alert.cause.isMain ? 'partOfRide' : departures.length > 0 ? 'rideWithSafeDepartures' : 'ride'
}

/** Whether it makes the day at least amber. */
export const warns = (alert: Alert): boolean => ORDER.indexOf(placeOf(alert)) < ORDER.indexOf('lastNight')

const KINDS: Ride['kind'][] = ['trip', 'line', 'operator', 'type']

/** During a stay, its rides and the trips still to leave come before those at home, though not before a departure at risk. */
function tierOf(alert: Alert, isAway: boolean): number {
  const { isHit, isHere, ride } = alert.status
  if (placeOf(alert) === 'departureAtRisk') return 0
  if (!isHit || (alert.kind !== 'service' && alert.kind !== 'departure')) return 3
  return isHere || (isAway && ride.kind === 'trip' && alert.kind === 'departure') ? 1 : 2
}

const rankOf = (alert: Alert, isAway: boolean) => [
  tierOf(alert, isAway),
  ORDER.indexOf(placeOf(alert)),
  alert.kind === 'service' ? urgencyOf(alert.cause.outlook) : -1,
  alert.kind === 'departure' ? (alert.trip.departure ?? 0) : 0,
  alert.kind === 'ended' ? -alert.cause.outlook.until.at : 0,
  KINDS.indexOf(alert.status.ride.kind),
]

function alertsAbout(status: RideStatus): Alert[] {
  const { services, departures, isHit, companyOnly, eve, delays, lastNight } = status
  if (services.length + departures.length === 0 && !(eve ?? delays ?? lastNight)) return []
  // Departures speak for their ride, but safe ones must not hide that it is stopped now.
  const isWorthSaying = (service: ServiceStatus) =>
    departures.length === 0 ? !hasEnded(service) : isStopped(service.outlook) && !departures.some(mayNotRun)
  const isNoNews = ({ notice, covers }: Cause) =>
    isDownTheLine(notice, status.ride) ||
    (isHit &&
      without(modesIn(covers), modesIn(services.flatMap((one) => (hasEnded(one) ? [] : one.covers))))
        .length === 0)
  const cautions = { eve, lastNight, delays: delays && !isNoNews(delays) ? delays : null }
  const kind = isHit ? 'service' : companyOnly ? 'limited' : 'ended'
  return [
    ...departures.map((trip): Alert => ({ status, kind: 'departure', trip })),
    ...(isHit
      ? services.filter(isWorthSaying)
      : services.slice(0, companyOnly && status.mayBeStopped ? 0 : 1)
    ).map((cause): Alert => ({
      status,
      kind,
      cause,
    })),
    ...(['eve', 'delays', 'lastNight'] as const).flatMap((one) =>
      cautions[one] && !departures.some(({ basis, verdict }) => basis === one || verdict === one)
        ? { status, kind: one, cause: cautions[one] }
        : [],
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
  const isAway = statuses.some(({ isHere }) => isHere)
  const all = sortedBy(statuses.flatMap(alertsAbout), (alert) => rankOf(alert, isAway))
  // On a quiet day, a commute is no news.
  const isQuiet = all.every((alert) => ['departureUntouched', 'ended'].includes(placeOf(alert)))
  const said = isQuiet ? all.filter(({ kind }) => kind === 'ended') : all
  return groupBy(said, (alert) => likeness(alert) ?? alert).map(([first, ...alike]) => {
    if (first.kind === 'departure' || alike.length === 0) return first
    const covers = [first, ...alike].flatMap((alert) =>
      alert.kind === 'departure' ? [] : alert.cause.covers,
    )
    return { ...first, cause: { ...first.cause, covers } } as Alert
  })
}

/** What a later day's strikes do to the user's rides. None unless that day is red. */
export function alertsAhead(strikes: readonly Strike[], travel: Travel, day: Day): Alert[] {
  const hit = statusesAt(strikes, travel, romeInstant(day)).filter(({ isHit }) => isHit)
  return alertsOf(hit).filter(
    ({ kind, status }) => kind === (status.departures.length > 0 ? 'departure' : 'service'),
  )
}
