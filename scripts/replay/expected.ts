// What a user should be told, worked out from what Today and Upcoming show them. Nothing here asks the planner.
import { cardOf } from '@/lib/answers/cards'
import { range } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { strikesOnDay } from '@/lib/strikes/laneDays'
import { isWindow, type Segment } from '@/lib/strikes/timeline'
import { MINUTE, parseDay, parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import { concernOf, isYours } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { allNotices, stoppagesOf, type Stoppage } from '@/lib/travel/stoppages'
import { tripStatus } from '@/lib/travel/trips'
import { MINUTES_BEFORE, type Step } from './phone'
import type { User } from './users'

export const isSame = (a: Stoppage, b: Stoppage): boolean =>
  a.key === b.key || a.notices.some(({ id }) => allNotices(b).some((notice) => notice.id === id))

/** The stoppage that an earlier one has become. */
export function successorOf(earlier: Stoppage, { strikes }: Step): Stoppage | undefined {
  const same = stoppagesOf(strikes).filter((stoppage) => isSame(earlier, stoppage))
  return same.find(({ status }) => status === 'scheduled') ?? same[0]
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

export type Reminder = {
  /** It rings once under this name. */
  name: string
  fireAt: Instant
  /** After this it is no longer worth showing. */
  stale: Instant
  stoppage?: Stoppage
  tripId?: string
}

export const verdictsAt = ({ strikes, now }: Step, travel: Travel) =>
  travel.trips
    .map((trip) => ({ trip, status: tripStatus(strikes, trip, parseDay(trip.date!), travel) }))
    .filter(({ status }) => status.day >= romeDay(now))

/** The reminders that hold after a sync, past ones included. `own` is all that the user has set so far. */
export function remindersAt(step: Step, { preferences }: User, red: RedDay[], own: Step['set']): Reminder[] {
  const { zone } = step
  const slots = (day: Day, end: Instant) => [
    {
      name: `evening before ${day}`,
      fireAt: zone.instantAt(day - 1, parseMinutes(preferences.eveningTime)),
      stale: Math.min(end, zone.instantAt(day, 0)),
    },
    {
      name: `morning of ${day}`,
      fireAt: zone.instantAt(day, parseMinutes(preferences.morningTime)),
      stale: end,
    },
  ]
  const defaults = (preferences.defaultRemindersOn ? red : []).flatMap(({ stoppage, day, end }) =>
    slots(day, end).map((slot) => ({ ...slot, stoppage })),
  )
  const ofTrips = verdictsAt(step, preferences).flatMap(({ trip, status }) =>
    status.verdict === 'atRisk'
      ? slots(status.day, status.segments.at(-1)!.end).map((slot) => ({ ...slot, tripId: trip.id }))
      : [],
  )
  const chosen = own.flatMap((set) => {
    const { stoppage } = set
    if (stoppage.status !== 'scheduled') return []
    const days = red.filter((one) => one.stoppage === stoppage)
    const start = starts(preferences)(stoppage)
    const at = (fireAt: Instant, about: Instant) => ({
      name: `own at ${fireAt}`,
      fireAt,
      stale: days.find(({ end }) => end > about)?.end ?? romeInstant(stoppage.lastDay + 1),
      stoppage,
    })
    return [
      at(set.customAt, set.customAt),
      ...(start === null ? [] : [at(start - MINUTES_BEFORE * MINUTE, start)]),
    ]
  })
  return [...defaults, ...ofTrips, ...chosen].filter(({ fireAt, stale }) => fireAt < stale)
}

/** Each service's hours at risk from an instant on. */
export function hoursAhead(days: RedDay[], now: Instant): { text: string; begins: Instant } {
  const risks = days.flatMap(({ services }) =>
    services.flatMap(({ names, segments }) =>
      segments
        .filter((segment) => !isWindow(segment) && segment.end > now)
        .flatMap(({ kind, start, end }) =>
          names.map((name) => ({ name, kind, start: Math.max(start, now), end })),
        ),
    ),
  )
  return {
    text: [...new Set(risks.map((risk) => JSON.stringify(risk)))].sort().join(),
    begins: Math.min(...risks.map(({ start }) => start)),
  }
}
