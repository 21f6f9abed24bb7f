// What a notification speaks of: Today's alerts, in Today's order, for the days of its reminders and news.
import { alertsOf, type Alert } from '@/lib/answers/alerts'
import { cardOf } from '@/lib/answers/cards'
import { intersects, sortedBy, unique, uniqueBy } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'
import type { Strike, Target } from '@/lib/strikes/model'
import { isStopped } from '@/lib/strikes/outlook'
import { isWindow, shapeOf } from '@/lib/strikes/timeline'
import { fallsOn, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { concernOf, isYours } from '@/lib/travel/concern'
import { keptOnBy } from '@/lib/travel/overlaps'
import { tripRide, type Ride } from '@/lib/travel/rides'
import { hasEnded, type ServiceStatus } from '@/lib/travel/serviceStatus'
import { statusesAt } from '@/lib/travel/status'
import { mainDay, stoppageKey, stoppagesOf, type Stoppage } from '@/lib/travel/stoppages'
import { mayNotRun, type TripStatus } from '@/lib/travel/trips'
import type { News } from './news'
import { addsTo, risksOf } from './risks'
import { DAY_BEGINS, type Due } from './times'
import { daysOf, needsReminding, type Situation, type StrikeDay } from './watches'

export type Topic = {
  day: Day
  /** The stoppages behind it. */
  keys: string[]
} & (
  | { kind: 'departure'; trip: TripStatus; ride: Ride }
  /** With no ride, it is a strike that is not the user's own, but has their reminders. */
  | { kind: 'service' | 'delays'; service: ServiceStatus; exceptions: Target[]; ride?: Ride }
  | { kind: 'noTransport' }
  | { kind: 'calledOff' | 'spared' | 'unlisted'; stoppage: Stoppage; rides: Ride[] }
)

export const isAtRisk = (topic: Topic): boolean => topic.kind === 'departure' && mayNotRun(topic.trip)

/** Equal for two topics with the same strike hours. */
const hoursOf = (topic: Topic): string =>
  shapeOf('service' in topic ? topic.service.segments : 'trip' in topic ? topic.trip.segments : [])

/** Whether the title's hours say all of a service's. A line's are joined across all its strikes. */
export const isCoveredBy = (lead: Topic, topic: Extract<Topic, { service: unknown }>): boolean =>
  hoursOf(lead) === hoursOf(topic) ||
  ('ride' in lead &&
    lead.day === topic.day &&
    topic.ride?.kind === 'line' &&
    lead.ride?.key === topic.ride.key &&
    topic.keys.length < lead.keys.length)

/** A notice of each stoppage behind a topic. */
export const noticesBehind = ({ keys }: Topic, strikes: readonly Strike[]): Strike[] =>
  keys.flatMap((key) => stoppagesOf(strikes).find((one) => one.key === key)?.notices[0] ?? [])

const RUSH_HOUR = 7 * 60

/**
 * When a day's status is read. A day yet to begin is read at its rush hour, since at midnight a whole day's
 * strike is only "at risk until 06:00". `first` has what is over by then.
 */
function momentsOn(day: Day, at: Instant): { first: Instant; main: Instant } {
  const first = Math.max(at, romeInstant(day))
  return { first, main: first < romeInstant(day, DAY_BEGINS) ? romeInstant(day, RUSH_HOUR) : first }
}

const departureTopic = (trip: TripStatus, ride: Ride): Topic => ({
  kind: 'departure',
  day: trip.day,
  keys: trip.notices.map(stoppageKey),
  trip,
  ride,
})

function alertTopics(alert: Alert): Topic[] {
  const { ride, day, exceptions } = alert.status
  if (alert.kind === 'departure') return [departureTopic(alert.trip, ride)]
  if (alert.kind !== 'service') return []
  return [{ kind: 'service', day, keys: alert.cause.stoppageKeys, service: alert.cause, exceptions, ride }]
}

/** What strikes do to the user's rides in what is left of a day. */
function rideTopics(day: Day, at: Instant, { strikes, preferences }: Situation): Topic[] {
  const { first, main } = momentsOn(day, at)
  const early = statusesAt(strikes, preferences, first)
  const later = main === first ? early : statusesAt(strikes, preferences, main)
  const byDay = early.map((status) => ({
    ...(later.find(({ ride }) => ride.key === status.ride.key) ?? status),
    // Departures speak for their ride, so one that the day's strikes do not reach must not.
    departures: status.departures.filter(
      (one) => mayNotRun(one) || (one.day === day && one.notices.length > 0),
    ),
  }))
  const overByThen = early.filter((status, index) => status.isHit && !byDay[index]!.isHit)
  return [byDay, overByThen].flatMap(alertsOf).flatMap(alertTopics)
}

/** A stoppage by itself, for one that stops no ride. */
function stoppageTopics({ day, concern }: StrikeDay, at: Instant): Topic[] {
  const { miss, exceptions, stoppage } = concern
  const keys = [stoppage.key]
  const { first, main } = momentsOn(day, at)
  const { services } = cardOf(concern, day, first)
  if (services.length === 0) return [{ kind: 'noTransport', day, keys }]
  const left = cardOf(concern, day, main).services.filter((service) => !hasEnded(service))
  return (left.length > 0 ? left : services).map((service) => ({
    kind: miss === 'delays' || service.notice.indirect ? 'delays' : 'service',
    day,
    keys,
    service,
    exceptions,
  }))
}

const daysLeft = (stoppage: Stoppage, at: Instant, { preferences }: Situation) =>
  daysOf(stoppage, preferences, romeDay(at)).filter(({ end }) => end > at)

/** An overnight strike's first day alone would say nothing of the morning after. */
const DAYS_TOLD = 2

/** The strike days that some news is about. For a strike that is off, those of others that stop the same service. */
function daysTold(news: News, at: Instant, situation: Situation): StrikeDay[] {
  if (news.kind === 'trip') return []
  const { kind, stoppage, knew } = news
  const { strikes, preferences } = situation
  if (kind === 'calledOff' || kind === 'spared' || kind === 'unlisted')
    return keptOnBy(stoppage, strikes, preferences)
      .filter((other) => knew?.level === 'picked' || isYours(concernOf(other, preferences)))
      .flatMap((other) => daysLeft(other, at, situation))
      .filter(({ day }) => fallsOn(stoppage, day))
  const days = daysLeft(stoppage, at, situation)
  const changed = days.findIndex(({ services }) => addsTo(knew?.risks ?? [], services.flatMap(risksOf), at))
  return days.slice(Math.max(changed, 0)).slice(0, DAYS_TOLD)
}

function offTopics(news: News, { preferences }: Situation): Topic[] {
  if (news.kind !== 'calledOff' && news.kind !== 'spared' && news.kind !== 'unlisted') return []
  const { kind, stoppage } = news
  const rides = concernOf(stoppage, preferences)?.rides ?? []
  return [{ kind, day: mainDay(stoppage), keys: [stoppage.key], stoppage, rides }]
}

function isStillToCome(topic: Topic): boolean {
  if (topic.kind === 'departure') return needsReminding(topic.trip)
  return (
    'service' in topic && (isStopped(topic.service.outlook) || !topic.service.outlook.ahead.every(isWindow))
  )
}

function distinctTopics(topics: Topic[]): Topic[] {
  const identityOf = (topic: Topic) => {
    if (topic.kind === 'departure') return `${topic.trip.trip.id}/${topic.day}`
    return 'stoppage' in topic ? topic.stoppage.key : topic
  }
  return uniqueBy(topics, identityOf)
}

/** The first gives the title. The day's other rides that are hit always follow, so no good news stands alone. */
export function topicsOf(dues: Due[], news: News[], at: Instant, situation: Situation): Topic[] {
  const { preferences } = situation
  const today = romeDay(at)
  const onDay = memoByKey((day: Day) => rideTopics(day, at, situation))
  const trips = [...dues, ...news].flatMap((one) => ('trip' in one && one.trip?.status) || [])
  const told = [
    ...dues.flatMap(({ watch, day }) => (watch ? daysOf(watch.stoppage, preferences, day).slice(0, 1) : [])),
    ...news.flatMap((one) => daysTold(one, at, situation)),
  ]
  const strikeDays = uniqueBy(told, ({ concern, day }) => concern.stoppage.key + day)
  const keys = strikeDays.map(({ concern }) => concern.stoppage.key)
  const days = unique([...strikeDays, ...trips].map(({ day }) => day)).sort((a, b) => a - b)

  // At 20:00, "tomorrow until 21:00" alone would make tonight's trains look safe.
  const tonight = days[0] === today + 1 ? onDay(today).filter(isStillToCome) : []
  const ofRides = [...tonight, ...days.flatMap(onDay)].filter(
    (topic) => isAtRisk(topic) || intersects(topic.keys, keys),
  )
  const unsaid = strikeDays.flatMap((one) => {
    const said = ofRides.filter(({ day }) => day === one.day)
    if (said.some((topic) => topic.keys.includes(one.concern.stoppage.key))) return []
    // Two strikes with the same hours on a ride are one service, under the key of the first.
    const hours = isYours(one.concern) ? said.map(hoursOf) : []
    return stoppageTopics(one, at).filter((topic) => !hours.includes(hoursOf(topic)))
  })
  const topics = [
    ...sortedBy(ofRides, (topic) => [Number(!isAtRisk(topic))]),
    ...unsaid,
    ...trips.map((trip) => departureTopic(trip, tripRide(trip.trip, preferences))),
    ...news.flatMap((one) => offTopics(one, situation)),
  ]
  return distinctTopics([...topics, ...topics.flatMap(({ day }) => onDay(Math.max(day, today)))])
}

/** Whether tomorrow's strike may stop the user's trains tonight. */
export const isEveOf = (topics: Topic[], at: Instant, { strikes, preferences }: Situation): boolean =>
  topics.some(({ day }) => day === romeDay(at) + 1) &&
  statusesAt(strikes, preferences, at).some(({ eve }) => eve)
