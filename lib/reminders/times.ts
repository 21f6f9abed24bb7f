// When each reminder rings.
import { uniqueBy } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import { HOUR, MINUTE, parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeMinutes } from '@/lib/time/rome'
import type { Travel } from '@/lib/travel/model'
import { nightEnd } from '@/lib/travel/rideDay'
import { mainDay, type Stoppage } from '@/lib/travel/stoppages'
import { tripsBetween } from '@/lib/travel/tripDays'
import { tripStatus, type TripStatus } from '@/lib/travel/trips'
import { SLOTS, type Setting, type Slot } from './model'
import {
  daysOf,
  everydayTravel,
  needsReminding,
  ownStart,
  type Situation,
  type StrikeDay,
  type TripWatch,
  type Watch,
} from './watches'

export type Custom = Extract<Setting, { kind: 'custom' }>
type BeforeStart = Extract<Setting, { kind: 'beforeStart' }>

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

/** A time before this is still the night that follows an evening. */
export const DAY_BEGINS = 5 * 60

export const isAfterMidnight = (eveningTime: string): boolean => parseMinutes(eveningTime) < DAY_BEGINS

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
export const setsOff = ({ trip, departure }: TripStatus): Instant | null =>
  departure && departure - (CHECK_IN_MODES.includes(trip.mode) ? 3 : 1) * HOUR

/** The morning reminder must not come after a commute at risk has left. Someone abroad is not making it. */
function beforeCommute(bell: Bell, day: Day, { strikes, preferences, zone }: Situation): Bell {
  const travel = everydayTravel(preferences)
  const times = tripsBetween(travel, day).flatMap((trip) => {
    const leavesFirst = trip.time !== null && trip.time <= preferences.morningTime
    if (!leavesFirst || zone.minutesAt(bell.fireAt) !== romeMinutes(bell.fireAt)) return []
    const status = tripStatus(strikes, trip, day, travel)
    // A ride home after midnight is the evening reminder's to tell.
    return status.verdict === 'atRisk' && status.departure! >= nightEnd(day) ? setsOff(status)! : []
  })
  return { ...bell, fireAt: Math.min(bell.fireAt, ...times) }
}

function defaultBell(slot: Slot, { day, end }: StrikeDay, situation: Situation): Bell {
  const bell = until(slotBell(slot, day, situation), end)
  return slot === 'morning' ? beforeCommute(bell, day, situation) : bell
}

/** The evening and morning of each day that a stoppage disrupts, be they on or off, and even after its end. */
export const slotsOf = (watch: Watch, situation: Situation): Due[] =>
  daysOf(watch.stoppage, watch.travel, romeDay(situation.now)).flatMap((one) =>
    SLOTS.map((kind) => ({ ...defaultBell(kind, one, situation), kind, day: one.day, watch })),
  )

export const canRing = ({ fireAt, usefulUntil }: Bell): boolean => fireAt < usefulUntil

export const isRemoved = ({ settings }: Watch, { kind, day }: Due): boolean =>
  settings.some((setting) => setting.kind === 'removed' && setting.slot === kind && setting.day === day)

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

const NIGHT_BEGINS = 22 * 60
const isNight = (minutes: number) => minutes >= NIGHT_BEGINS || minutes < 6 * 60

/** A reminder that the app would move into the night goes back to the evening time. */
export function movedTo(fireAt: Instant, from: Instant, { preferences, zone }: Situation): Instant {
  const time = zone.minutesAt(fireAt)
  if (!isNight(time) || isNight(zone.minutesAt(from))) return fireAt
  const evening = parseMinutes(preferences.eveningTime)
  const day = zone.dayAt(fireAt) - (time < NIGHT_BEGINS ? 1 : 0)
  return zone.instantAt(day, isNight(evening) ? NIGHT_BEGINS - 60 : evening)
}

/** One whose start is no longer known rings at the morning time. */
function beforeStartBell(setting: BeforeStart, stoppage: Stoppage, situation: Situation) {
  const start = ownStart(stoppage, situation.preferences)
  const ahead = setting.minutes * MINUTE
  if (start !== null) {
    const bells = ownBell(start - ahead, start, stoppage, situation)
    const from = (setting.start ?? start) - ahead
    // Under a name of its own, since another strike's may stay at the time that it leaves.
    return bells.map((bell) =>
      bell.fireAt === from
        ? bell
        : { ...bell, name: `moved:${bell.fireAt}`, fireAt: movedTo(bell.fireAt, from, situation) },
    )
  }
  const [first] = daysOf(stoppage, situation.preferences, stoppage.firstDay)
  return first ? [{ ...defaultBell('morning', first, situation), day: first.day }].filter(canRing) : []
}

/** It speaks of the strike's first day that is not over at `about`. */
function ownBell(fireAt: Instant, about: Instant, stoppage: Stoppage, situation: Situation) {
  const next = ownDays(stoppage, situation).find(({ end }) => end > about)
  return next ? [{ ...fixedBell(fireAt, next.end), day: next.day }] : []
}

function ownDues(watch: Watch, situation: Situation): Due[] {
  const { stoppage, settings } = watch
  // Two stoppages that have become one can each bring the same reminder.
  const distinct = uniqueBy(settings, (setting) => JSON.stringify({ ...setting, start: null }))
  return distinct.flatMap((setting): Due[] => {
    if (setting.kind !== 'custom' && setting.kind !== 'beforeStart') return []
    const bells =
      setting.kind === 'custom'
        ? ownBell(setting.fireAt, setting.fireAt, stoppage, situation)
        : beforeStartBell(setting, stoppage, situation)
    return bells.map((bell) => ({ ...bell, kind: setting.kind, setting, watch }))
  })
}

/** Every reminder of a scheduled stoppage that has rung today or can still ring. */
export const stoppageDues = (watch: Watch, situation: Situation): Due[] => [
  ...(watch.hasDefaults ? slotsOf(watch, situation) : []).filter(
    (due) => canRing(due) && !isRemoved(watch, due),
  ),
  ...ownDues(watch, situation),
]

/** A trip that a strike may stop has its evening and morning reminders, brought forward where it leaves before them. */
export function tripDues(trip: TripWatch, situation: Situation): Due[] {
  const { day, departure, segments } = trip.status
  if (!needsReminding(trip.status)) return []
  const end = departure ?? segments.at(-1)?.end ?? trip.end
  const latest = setsOff(trip.status)
  return SLOTS.map((kind): Due => {
    const bell = until(slotBell(kind, day, situation), end)
    return { ...(latest && bell.fireAt > latest ? fixedBell(latest, end) : bell), kind, day, trip }
  }).filter(canRing)
}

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
