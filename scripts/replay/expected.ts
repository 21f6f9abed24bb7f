// What a user should be told, worked out from what Today and Upcoming show them. Nothing here asks the planner.
import { linesWithIds } from '@/constants/metroLines'
import { cardOf } from '@/lib/answers/cards'
import { range } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import type { Preferences } from '@/lib/storage/preferencesSchema'
import { strikesOnDay } from '@/lib/strikes/laneDays'
import { isWindow, type Segment } from '@/lib/strikes/timeline'
import { HOUR, MINUTE, parseDay, parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import { concernOf, isYours } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { staysOf } from '@/lib/travel/stays'
import {
  allNotices,
  idsOf,
  isScheduled,
  mainDay,
  stoppagesOf,
  stoppageWithNotice,
  type Stoppage,
} from '@/lib/travel/stoppages'
import { tripsBetween } from '@/lib/travel/tripDays'
import { mayNotRun, tripStatus, type TripStatus } from '@/lib/travel/trips'
import { MINUTES_BEFORE, type Step } from './phone'
import type { User } from './users'

/** Whether an earlier stoppage lives on in a later one. A revoked one that only shares its key is another. */
export const isSame = (earlier: Stoppage, later: Stoppage): boolean =>
  (earlier.key === later.key && isScheduled(later)) ||
  earlier.notices.some(({ id }) => idsOf(allNotices(later)).includes(id))

/** The stoppage that an earlier one has become. */
export function successorOf(earlier: Stoppage, { strikes }: Step): Stoppage | undefined {
  if (stoppagesOf(strikes).includes(earlier)) return earlier
  const same = stoppagesOf(strikes).filter((stoppage) => isSame(earlier, stoppage))
  const standing = same.filter(isScheduled)
  return standing.find(({ key }) => key === earlier.key) ?? standing[0] ?? same[0]
}

export type RedDay = {
  stoppage: Stoppage
  day: Day
  end: Instant
  services: { names: string[]; segments: Segment[] }[]
}

/** The days on which a stoppage turns the banner red. */
export const redDays = (stoppage: Stoppage, travel: Travel): RedDay[] =>
  range(stoppage.firstDay, Math.min(stoppage.lastDay, stoppage.firstDay + 60)).flatMap((day) => {
    const concern = concernOf(stoppage, travel, day)
    const services = (isYours(concern) ? cardOf(concern!, day, 0).services : []).map(
      ({ covers, segments }) => ({
        names: covers.flatMap(({ lineIds, modes }) => (lineIds.length > 0 ? lineIds : modes)),
        segments,
      }),
    )
    const end = Math.max(...services.map(({ segments }) => segments.at(-1)!.end))
    return services.length > 0 ? { stoppage, day, end, services } : []
  })

/** The start of the first service on the stoppage's card, where that is a time that somebody published. */
function startOf(stoppage: Stoppage, travel: Travel): Instant | null {
  const concern = concernOf(stoppage, travel)
  const lane = concern?.lanes[0]
  const ownDay = range(stoppage.firstDay, stoppage.lastDay).find((day) => lane && strikesOnDay(lane, day))
  if (!concern || ownDay === undefined) return null
  const hoursOn = (day: Day) => cardOf(concern, day, 0).services[0]
  // Another union's notice can start the same service on the eve.
  const eve = ownDay > stoppage.firstDay ? hoursOn(ownDay - 1) : undefined
  const { segments } = eve?.covers[0].modes.includes(lane!.covers.modes[0]!) ? eve : hoursOn(ownDay)!
  const risk = segments.find((segment) => !isWindow(segment))
  if (risk?.kind !== 'risk' || risk.fromServiceStart) return null
  return romeMinutes(segments[0]!.start) === 0 ? risk.start : segments[0]!.start
}

const starts = memoByObject((travel: Travel) =>
  memoByObject((stoppage: Stoppage) => startOf(stoppage, travel)),
)

export type ExpectedReminder = {
  /** It rings once under this name. */
  name: string
  fireAt: Instant
  /** After this it is no longer worth showing. */
  stale: Instant
  /** The day whose departures at risk it must name. */
  day?: Day
  stoppage?: Stoppage
  tripId?: string
}

export const verdictsAt = ({ strikes, now }: Step, travel: Travel): TripStatus[] =>
  travel.trips
    .filter(({ date }) => date !== null && parseDay(date) >= romeDay(now))
    .map((trip) => tripStatus(strikes, trip, parseDay(trip.date!), travel))
    .filter(({ departure }) => departure === null || departure > now)

/** The trips and commutes of a day that a strike may stop. */
export const departuresAtRisk = ({ strikes }: Step, travel: Travel, day: Day): TripStatus[] =>
  tripsBetween(travel, day)
    .map((trip) => tripStatus(strikes, trip, day, travel))
    .filter(mayNotRun)

export const leavesHome = ({ trip, departure }: TripStatus): Instant | null =>
  departure && departure - (trip.mode === 'flight' || trip.mode === 'ferry' ? 3 : 1) * HOUR

/** A dated trip rings by its verdict, and not because its day is red. The stays between them count. */
export const withoutDatedTrips = (travel: Travel): Travel => ({
  ...travel,
  trips: travel.trips.filter(({ date }) => date === null),
  stays: staysOf(travel),
})

/** Where a reminder rings that the app has moved: at the evening time, if it would newly fall between 22:00 and 06:00. */
function outOfNight(fireAt: Instant, was: Instant, { zone }: Step, { eveningTime }: Preferences): Instant {
  const isNight = (at: Instant) => (zone.minutesAt(at) + 2 * 60) % (24 * 60) < 8 * 60
  const evening = zone.instantAt(zone.dayAt(fireAt - 12 * HOUR), parseMinutes(eveningTime))
  return isNight(fireAt) && !isNight(was) ? evening : fireAt
}

/** What the user set, once its stoppage has been edited or postponed. */
export function carried(set: Step['set'][number], step: Step, travel: Preferences): Step['set'] {
  const same = successorOf(set.stoppage, step)
  const stoppage = same?.newDate ? stoppageWithNotice(step.strikes, same.newDate.noticeId) : same
  if (!stoppage) return [{ ...set, isGone: true }]
  const [was, is] = [set.stoppage, stoppage].map(starts(travel))
  const kept = { stoppage, firstStart: set.firstStart ?? was ?? is }
  const isMoved = stoppage.firstDay > set.stoppage.lastDay || stoppage.lastDay < set.stoppage.firstDay
  const day = step.zone.dayAt(set.customAt) + mainDay(stoppage) - mainDay(set.stoppage)
  const onDay = isMoved ? step.zone.instantAt(day, step.zone.minutesAt(set.customAt)) : set.customAt
  const keepsDistance = was && is && (same?.newDate || (set.customAt < was && is <= onDay))
  const customAt = keepsDistance ? outOfNight(set.customAt + is - was, set.customAt, step, travel) : onDay
  return [{ ...kept, customAt }]
}

/** The reminders that hold after a sync, past ones included. `own` is all that the user has set so far. */
export function remindersAt(
  step: Step,
  { preferences }: User,
  red: RedDay[],
  own: Step['set'],
): ExpectedReminder[] {
  const { zone } = step
  const evening = (day: Day, end: Instant) => ({
    name: `evening before ${day}`,
    day,
    fireAt: zone.instantAt(day - 1, parseMinutes(preferences.eveningTime)),
    stale: Math.min(end, zone.instantAt(day, 0)),
  })
  const morning = (day: Day, end: Instant) => {
    const early = departuresAtRisk(step, preferences, day).filter(
      ({ trip, verdict }) =>
        verdict === 'atRisk' &&
        !trip.date &&
        trip.time &&
        trip.time >= '03:00' &&
        trip.time <= preferences.morningTime,
    )
    const usual = zone.instantAt(day, parseMinutes(preferences.morningTime))
    return {
      name: `morning of ${day}`,
      day,
      fireAt: Math.min(usual, ...early.map((one) => leavesHome(one)!)),
      stale: end,
    }
  }
  const defaults = (preferences.defaultRemindersOn ? red : []).flatMap(({ stoppage, day, end }) =>
    [evening, morning].map((slot) => ({ ...slot(day, end), stoppage })),
  )
  const ofTrips = verdictsAt(step, preferences)
    .filter((status) => mayNotRun(status) || status.arriveBy)
    .flatMap((status) => {
      const { trip, day, departure, segments } = status
      const end = departure ?? segments.at(-1)?.end ?? romeInstant(day + 1)
      const latest = leavesHome(status) ?? Infinity
      return [evening(day, end), morning(day, end)].map((slot) => ({
        ...(slot.fireAt > latest ? { name: `own at ${latest}`, day, fireAt: latest, stale: end } : slot),
        tripId: trip.id,
      }))
    })
  const chosen = own.flatMap((set) => {
    const { stoppage } = set
    if (set.isGone || !isScheduled(stoppage)) return []
    const days = red.filter((one) => one.stoppage === stoppage)
    const start = starts(preferences)(stoppage)
    const at = (fireAt: Instant, about: Instant) => ({
      name: `own at ${fireAt}`,
      fireAt,
      stale: days.find(({ end }) => end > about)?.end ?? romeInstant(stoppage.lastDay + 1),
      stoppage,
    })
    const ahead = MINUTES_BEFORE * MINUTE
    const beforeStart =
      start === null
        ? days.slice(0, 1).map(({ day, end }) => ({ ...morning(day, end), stoppage }))
        : [
            {
              ...at(start - ahead, start),
              ...((set.firstStart ?? start) !== start && { name: `moved from ${start}` }),
              fireAt: outOfNight(start - ahead, (set.firstStart ?? start) - ahead, step, preferences),
            },
          ]
    return [at(set.customAt, set.customAt), ...beforeStart]
  })
  return [...defaults, ...ofTrips, ...chosen].filter(({ fireAt, stale }) => fireAt < stale)
}

const risksIn = (days: RedDay[]) =>
  days.flatMap(({ services }) =>
    services.flatMap(({ names, segments }) =>
      segments
        .filter((segment) => !isWindow(segment))
        .flatMap(({ kind, start, end }) => names.map((name) => ({ name, kind, start, end }))),
    ),
  )

/** Each service's hours at risk from an instant on, less those in which `wider` strikes stop it anyway. */
export function hoursAhead(
  days: RedDay[],
  now: Instant,
  wider: RedDay[] = [],
): { text: string; begins: Instant } {
  const anyway = wider.flatMap((one) => {
    const isWhole = one.stoppage.notices.every(({ sectorWide, scope }) => sectorWide && scope === 'national')
    return risksIn([one]).filter(
      ({ kind, name }) => kind === 'risk' && (isWhole || linesWithIds([name]).length > 0),
    )
  })
  const risks = risksIn(days)
    .filter(
      ({ name, start, end }) =>
        !anyway.some((one) => one.name === name && one.start <= start && end <= one.end),
    )
    .flatMap((risk) => (risk.end > now ? { ...risk, start: Math.max(risk.start, now) } : []))
  return {
    text: [...new Set(risks.map((risk) => JSON.stringify(risk)))].sort().join(),
    begins: Math.min(...risks.map(({ start }) => start)),
  }
}
