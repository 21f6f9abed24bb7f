// When each strike's reminders fire.
import type { DeviceZone } from '@/lib/clock'
import { range } from '@/lib/lists'
import type { Preferences } from '@/lib/storage/preferences'
import { UPCOMING_DAYS } from '@/lib/answers/upcoming'
import { memoByObject } from '@/lib/memo'
import { nextDayOf } from '@/lib/strikes/laneDays'
import { concernOf } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { stoppageKey, stoppagesOf } from '@/lib/travel/stoppages'
import { lanesOf } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { extentOf } from '@/lib/strikes/spans'
import { isWindow, segmentsOn } from '@/lib/strikes/timeline'
import { MINUTE, parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { Reminder, SavedReminders } from './model'

export const alone = memoByObject((strike: Strike) => stoppagesOf([strike])[0]!)

export const siblingsOf = (strike: Strike, strikes: readonly Strike[]): Strike[] =>
  strikes.filter((other) => other.status === strike.status && stoppageKey(other) === stoppageKey(strike))

/** The user's own lanes, or all of them for a strike that the user picked although it misses them. */
function remindedLanes(strike: Strike, filters: Travel) {
  return concernOf(alone(strike), filters)?.lanes ?? lanesOf(strike)
}

/** The first day from `today` on which a strike disrupts the user. */
export function dayForUser(strike: Strike, filters: Travel, today: Day): Day {
  const day = nextDayOf(remindedLanes(strike, filters), today)
  return day === Infinity ? Math.min(Math.max(strike.firstDay, today), strike.lastDay) : day
}

/** Whether a strike still disrupts the user between an instant and that day's midnight. */
export const disruptsRestOfDay = (strike: Strike, filters: Travel, from: Instant): boolean =>
  segmentsOn(remindedLanes(strike, filters), romeDay(from)).some(
    (segment) => segment.end > from && !isWindow(segment),
  )

export function endForUser(strike: Strike, filters: Travel): Instant {
  const spans = remindedLanes(strike, filters).flatMap((lane) => lane.service.spans)
  return spans.length > 0 ? extentOf(spans).end : Date.parse(strike.endAt)
}

/** A choice made on one notice holds for the other notices of its stoppage, later ones too. */
export function hasDefaultReminders(
  strike: Strike,
  strikes: readonly Strike[],
  preferences: Preferences,
  choices: SavedReminders['choices'],
): boolean {
  const siblings = choices.length > 0 ? [strike, ...siblingsOf(strike, strikes)] : []
  const choice = siblings.flatMap(({ id }) => choices.find((one) => one.strikeId === id) ?? [])[0]
  return (
    choice?.on ??
    (preferences.onboarded &&
      preferences.defaultRemindersOn &&
      concernOf(alone(strike), preferences)?.miss === null)
  )
}

/** A general strike that gains or loses its trains' eve has not moved. */
const mainDay = (strike: Strike) => (strike.sector === 'general' ? strike.lastDay : strike.firstDay)

function reminderFor(
  strike: Strike,
  kind: Reminder['kind'],
  name: number,
  fireAt: Instant,
  strikeDay = mainDay(strike),
): Reminder {
  return {
    id: `${strike.id}:${kind}:${name}`,
    strikeId: strike.id,
    kind,
    fireAt: new Date(fireAt).toISOString(),
    offsetMinutes: kind === 'beforeStart' ? name : null,
    notificationId: null,
    enabled: false,
    strikeDay,
  }
}

export const customReminder = (strike: Strike, fireAt: Instant): Reminder =>
  reminderFor(strike, 'custom', fireAt, fireAt)

export const beforeStartReminder = (strike: Strike, minutes: number): Reminder =>
  reminderFor(strike, 'beforeStart', minutes, Date.parse(strike.startAt) - minutes * MINUTE)

/** The evening and morning reminders for each day that a strike disrupts, from today on. */
export function defaultReminders(
  strike: Strike,
  preferences: Preferences,
  zone: DeviceZone,
  today: Day,
): Reminder[] {
  const lanes = remindedLanes(strike, preferences)
  const end = endForUser(strike, preferences)
  return range(Math.max(strike.firstDay, today), Math.min(strike.lastDay, today + UPCOMING_DAYS))
    .filter((day) => lanes.length === 0 || segmentsOn(lanes, day).length > 0)
    .flatMap((day) => [
      reminderFor(
        strike,
        'evening',
        day,
        zone.instantAt(day - 1, parseMinutes(preferences.eveningTime)),
        day,
      ),
      reminderFor(strike, 'morning', day, zone.instantAt(day, parseMinutes(preferences.morningTime)), day),
    ])
    .filter((reminder) => Date.parse(reminder.fireAt) < end)
}

/** A reminder that the user set, after its strike may have moved. A custom one keeps its time of day. */
export function rescheduled(reminder: Reminder, strike: Strike, zone: DeviceZone, now: Instant): Reminder {
  if (reminder.offsetMinutes !== null) return beforeStartReminder(strike, reminder.offsetMinutes)
  const days = mainDay(strike) - reminder.strikeDay
  if (days === 0) return reminder
  const fireAt = Date.parse(reminder.fireAt)
  const moved = zone.instantAt(zone.dayAt(fireAt) + days, zone.minutesAt(fireAt))
  // Moving it into the past would silence it.
  return customReminder(strike, moved > now ? moved : fireAt)
}
