// When each reminder rings.
import { groupBy } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import { HOUR, MINUTE, parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeMinutes } from '@/lib/time/rome'
import type { Travel } from '@/lib/travel/model'
import type { Stoppage } from '@/lib/travel/stoppages'
import { tripsBetween } from '@/lib/travel/tripDays'
import { mayNotRun, tripStatus } from '@/lib/travel/trips'
import { SLOTS, type Setting, type Slot } from './model'
import {
  daysOf,
  everydayTravel,
  ownStart,
  type Situation,
  type StrikeDay,
  type TripWatch,
  type Watch,
} from './watches'

export type Custom = Extract<Setting, { kind: 'custom' }>

/** A moment at which something rings. */
export type Bell = {
  /** The same in every zone. A name rings once. */
  name: string
  fireAt: Instant
  /** If it was missed, it is still worth showing before this. */
  usefulUntil: Instant
}

export type Due = Bell & {
  kind: Slot | 'custom' | 'beforeStart'
  /** The Italian day that it speaks of. */
  day: Day
  /** What the user set for it. A default reminder has nothing. */
  setting?: Setting
} & ({ watch: Watch; trip?: undefined } | { trip: TripWatch; watch?: undefined })

/** An evening time before this is in the night that follows the evening. */
const EVENING_ENDS = 5 * 60

export const isAfterMidnight = (eveningTime: string): boolean => parseMinutes(eveningTime) < EVENING_ENDS

/** A slot follows the phone's clock until it has rung. After that, no change of zone moves it. */
function slotBell(slot: Slot, day: Day, { preferences, saved, zone, now }: Situation): Bell {
  const time = preferences[`${slot}Time`]
  const name = `${slot}:${day}:${time}`
  const isDayBefore = slot === 'evening' && !isAfterMidnight(time)
  const planned = Date.parse(saved.reminders.find((reminder) => reminder.name === name)?.fireAt ?? '')
  const fireAt = planned <= now ? planned : zone.instantAt(isDayBefore ? day - 1 : day, parseMinutes(time))
  if (slot === 'morning') return { name, fireAt, usefulUntil: Infinity }
  // "Tomorrow" goes stale at midnight, and the morning one takes over from a later one.
  const stale = isDayBefore ? 0 : parseMinutes(preferences.morningTime)
  return { name, fireAt, usefulUntil: Math.max(zone.instantAt(day, stale), fireAt + MINUTE) }
}

const until = (bell: Bell, end: Instant): Bell => ({ ...bell, usefulUntil: Math.min(bell.usefulUntil, end) })

const fixedBell = (fireAt: Instant, usefulUntil: Instant): Bell => ({
  name: `at:${fireAt}`,
  fireAt,
  usefulUntil,
})

const CHECK_IN_MODES: Mode[] = ['flight', 'ferry']

/** About when the user leaves home for a trip, if it has a time. */
export const setsOff = ({ trip, status }: Pick<TripWatch, 'trip' | 'status'>): Instant | null =>
  status.departure && status.departure - (CHECK_IN_MODES.includes(trip.mode) ? 3 : 1) * HOUR

/** The morning reminder must not come after a commute at risk has left. Someone abroad is not making it. */
function beforeCommute(bell: Bell, day: Day, { strikes, preferences, zone }: Situation): Bell {
  const travel = everydayTravel(preferences)
  const times = tripsBetween(travel, day).flatMap((trip) => {
    const leavesFirst = trip.time !== null && trip.time <= preferences.morningTime
    if (!leavesFirst || zone.minutesAt(bell.fireAt) !== romeMinutes(bell.fireAt)) return []
    const status = tripStatus(strikes, trip, day, travel)
    return status.verdict === 'atRisk' ? setsOff({ trip, status })! : []
  })
  return { ...bell, fireAt: Math.min(bell.fireAt, ...times) }
}

/** The evening and morning of each day that a stoppage disrupts, be they on or off, and even after its end. */
export const slotsOf = (watch: Watch, situation: Situation): Due[] =>
  daysOf(watch.stoppage, watch.travel, romeDay(situation.now)).flatMap(({ day, end }) =>
    SLOTS.map((kind) => {
      const bell = until(slotBell(kind, day, situation), end)
      return { ...(kind === 'morning' ? beforeCommute(bell, day, situation) : bell), kind, day, watch }
    }),
  )

export const canRing = ({ fireAt, usefulUntil }: Bell): boolean => fireAt < usefulUntil

export const isRemoved = ({ settings }: Watch, { kind, day }: Due): boolean =>
  settings.some((setting) => setting.kind === 'removed' && setting.slot === kind && setting.day === day)

/** The date that a stoppage goes by. A general strike's first day may be only its trains' eve. */
export const mainDay = ({ notices, firstDay, lastDay }: Stoppage) =>
  notices[0].sector === 'general' ? lastDay : firstDay

export const customAt = (fireAt: Instant, stoppage: Stoppage, travel: Travel): Custom => ({
  kind: 'custom',
  fireAt,
  day: mainDay(stoppage),
  start: ownStart(stoppage, travel),
})

/** The user's own reminders follow all their travel, trips included, as Today does. */
const ownDays = (stoppage: Stoppage, { preferences, now }: Situation): StrikeDay[] =>
  daysOf(stoppage, preferences, romeDay(now))

export const ownEnd = (stoppage: Stoppage, situation: Situation): Instant =>
  ownDays(stoppage, situation).at(-1)?.end ?? -Infinity

/** Keeps its time of day when the strike changes day, and its distance from a start that has overtaken it. */
export function moved(custom: Custom, stoppage: Stoppage, situation: Situation): Custom {
  const { preferences, zone, now } = situation
  const { day, start } = customAt(custom.fireAt, stoppage, preferences)
  const end = ownEnd(stoppage, situation)
  // A strike that only gains or loses its eve has not changed day.
  const days = stoppage.firstDay <= custom.day && custom.day <= stoppage.lastDay ? 0 : day - custom.day
  const onDay =
    days === 0
      ? custom.fireAt
      : zone.instantAt(zone.dayAt(custom.fireAt) + days, zone.minutesAt(custom.fireAt))
  const ahead = (custom.start ?? -Infinity) - custom.fireAt
  const isOvertaken = start !== null && onDay >= (ahead > 0 ? start : end)
  const wanted = isOvertaken ? start - (ahead > 0 ? ahead : HOUR) : onDay
  // Moving it into the past would silence it.
  const fireAt = [wanted, custom.fireAt].find((time) => time > now && time < end) ?? custom.fireAt
  return { kind: 'custom', fireAt, day, start: start ?? (days === 0 ? custom.start : null) }
}

function ownDues(watch: Watch, situation: Situation): Due[] {
  const { stoppage, settings } = watch
  const dues = settings.flatMap((setting): Due[] => {
    if (setting.kind !== 'custom' && setting.kind !== 'beforeStart') return []
    const start = ownStart(stoppage, situation.preferences) ?? Infinity
    const fireAt = setting.kind === 'custom' ? setting.fireAt : start - setting.minutes * MINUTE
    const from = setting.kind === 'custom' ? fireAt : start
    const next = ownDays(stoppage, situation).find(({ end }) => end > from)
    return next ? [{ ...fixedBell(fireAt, next.end), kind: setting.kind, day: next.day, setting, watch }] : []
  })
  // Two stoppages that an edit has made one can each bring the same reminder.
  return groupBy(dues, ({ kind, fireAt }) => `${kind}${fireAt}`).map(([due]) => due)
}

/** Every reminder of a scheduled stoppage that has rung today or can still ring. */
export const stoppageDues = (watch: Watch, situation: Situation): Due[] => [
  ...(watch.hasDefaults ? slotsOf(watch, situation) : []).filter(
    (due) => canRing(due) && !isRemoved(watch, due),
  ),
  ...ownDues(watch, situation),
]

/** A trip at risk has its evening and morning reminders, brought forward where it leaves before them. */
export function tripDues(trip: TripWatch, situation: Situation): Due[] {
  const { day, departure, segments } = trip.status
  if (!mayNotRun(trip.status)) return []
  const end = departure ?? segments.at(-1)?.end ?? trip.end
  const latest = setsOff(trip)
  return SLOTS.map((kind): Due => {
    const bell = until(slotBell(kind, day, situation), end)
    return { ...(latest && bell.fireAt > latest ? fixedBell(latest, end) : bell), kind, day, trip }
  }).filter(canRing)
}

const NIGHT_BEGINS = 22 * 60
/** However late the morning reminder is set. */
const NIGHT_ENDS_BY = 10 * 60

/** The morning time that news found now should wait for. Null by day, or if what it is about begins first. */
export function morningAfter({ preferences, zone, now }: Situation, begins: Instant): Instant | null {
  const morning = parseMinutes(preferences.morningTime)
  const time = zone.minutesAt(now)
  if (time < NIGHT_BEGINS && time >= Math.min(morning, NIGHT_ENDS_BY)) return null
  const fireAt = zone.instantAt(zone.dayAt(now) + (time >= NIGHT_BEGINS ? 1 : 0), morning)
  return fireAt <= begins ? fireAt : null
}
