// What reminders are about: the user's part in a stoppage, and their dated trips.
import { range } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import type { Preferences } from '@/lib/storage/preferencesSchema'
import type { Strike } from '@/lib/strikes/model'
import { isWindow } from '@/lib/strikes/timeline'
import { parseDay, type Day, type Instant } from '@/lib/time/days'
import { romeInstant, romeMinutes } from '@/lib/time/rome'
import type { DeviceZone } from '@/lib/time/zone'
import { concernOf, isYours, lanesIn, type Concern } from '@/lib/travel/concern'
import { isMuted } from '@/lib/travel/impact'
import type { Travel, Trip } from '@/lib/travel/model'
import { serviceStatuses, type ServiceStatus } from '@/lib/travel/serviceStatus'
import { staysOf } from '@/lib/travel/stays'
import { isScheduled, type Stoppage } from '@/lib/travel/stoppages'
import { tripStatus, type TripStatus } from '@/lib/travel/trips'
import type { Outcome, SavedReminders, Setting } from './model'

export type Situation = {
  strikes: readonly Strike[]
  preferences: Preferences
  saved: SavedReminders
  now: Instant
  zone: DeviceZone
  /** Names the files and readers that gave these strikes. An upgrade changes it, and so does the first register. */
  sources?: string
}

/** A long strike is planned this many days at a time, which fills the limit on pending notifications. */
const DAYS_PLANNED = 31

const daysPlanned = ({ lastDay }: Stoppage, first: Day) =>
  range(first, Math.min(lastDay, first + DAYS_PLANNED))

/** Dated trips have their own reminders, by their verdict, so they make no strike "yours" here. */
export const everydayTravel = memoByObject((travel: Travel): Travel => {
  const trips = travel.trips.filter(({ date }) => date === null)
  return trips.length === travel.trips.length ? travel : { ...travel, trips, stays: staysOf(travel) }
})

/** The user's part in a stoppage on one day. It is all of it for one that their filters hide. */
function partIn(stoppage: Stoppage, travel: Travel, day: Day | null = null): Concern | null {
  const whole = concernOf(stoppage, travel)
  if (!whole) {
    const lanes = lanesIn(stoppage)
    return { stoppage, level: 'elsewhere', miss: 'notARide', lanes, exceptions: [], isFollowed: false }
  }
  const part = concernOf(stoppage, travel, day)
  return isYours(whole) && !isYours(part) ? null : part
}

export type StrikeDay = { day: Day; concern: Concern; services: ServiceStatus[]; end: Instant }

function strikeDay(stoppage: Stoppage, travel: Travel, day: Day): StrikeDay[] {
  const concern = partIn(stoppage, travel, day)
  if (!concern) return []
  if (concern.lanes.length === 0) return [{ day, concern, services: [], end: romeInstant(day + 1) }]
  const services = serviceStatuses(concern.lanes, day, romeInstant(day))
  const end = Math.max(...services.map(({ segments }) => segments.at(-1)!.end))
  return services.length > 0 ? [{ day, concern, services, end }] : []
}

/** The days from `today` on which a stoppage disrupts some travel. */
export const daysOf = (stoppage: Stoppage, travel: Travel, today: Day): StrikeDay[] =>
  daysPlanned(stoppage, Math.max(stoppage.firstDay, today)).flatMap((day) => strikeDay(stoppage, travel, day))

/** When the user's lead service is first stopped. Null where nobody published that. */
export function ownStart(stoppage: Stoppage, travel: Travel): Instant | null {
  const { lanes } = partIn(stoppage, travel)!
  const isLead = ({ covers }: ServiceStatus) => covers[0].modes.includes(lanes[0]!.covers.modes[0]!)
  for (const day of daysPlanned(stoppage, stoppage.firstDay)) {
    const segments = serviceStatuses(lanes, day, romeInstant(day)).find(isLead)?.segments
    if (!segments) continue
    const risk = segments.find((segment) => !isWindow(segment))
    if (risk?.kind !== 'risk' || risk.fromServiceStart) return null
    // A strike for the whole day begins, for a rider, when its first window closes.
    return romeMinutes(segments[0]!.start) === 0 ? risk.start : segments[0]!.start
  }
  return null
}

export type Watch = {
  stoppage: Stoppage
  settings: Setting[]
  isYours: boolean
  /** Whether the user has switched its default reminders on or off, or neither. */
  switched: boolean | undefined
  hasDefaults: boolean
  /** Whose services it is timed from. */
  travel: Travel
}

export const isMutedFor = (stoppage: Stoppage, travel: Travel): boolean =>
  stoppage.notices.every((notice) => isMuted(notice, travel.mutedCompanies)) &&
  !isYours(concernOf(stoppage, travel))

export function watchOf(stoppage: Stoppage, settings: Setting[], preferences: Preferences): Watch {
  const everyday = everydayTravel(preferences)
  const yours = preferences.onboarded && isScheduled(stoppage) && isYours(concernOf(stoppage, everyday))
  const set = settings.flatMap((setting) => (setting.kind === 'defaults' ? setting : [])).at(-1)
  const switched = set && set.on && !(set.afterMute === false && isMutedFor(stoppage, preferences))
  return {
    stoppage,
    settings,
    isYours: yours,
    switched,
    hasDefaults: switched ?? (yours && preferences.defaultRemindersOn),
    travel: yours ? everyday : preferences,
  }
}

/** A strike may stop it, before it leaves or on its way. */
export const needsReminding = ({ verdict, arriveBy }: Outcome): boolean =>
  verdict === 'atRisk' || verdict === 'mayStop' || arriveBy !== null

export type TripWatch = { trip: Trip; status: TripStatus; end: Instant }

export function tripWatch(trip: Trip, { strikes, preferences }: Situation): TripWatch {
  const status = tripStatus(strikes, trip, parseDay(trip.date!), preferences)
  return { trip, status, end: status.departure ?? romeInstant(status.day + 1) }
}

export const datedTrips = ({ trips }: Travel, first: Day, last = Infinity): Trip[] =>
  trips.filter(({ date }) => date !== null && first <= parseDay(date) && parseDay(date) <= last)
