// Sentences that are false, whatever was due to ring.
import type { LocalNotification } from '@/lib/reminders/localScheduler'
import { isWindow } from '@/lib/strikes/timeline'
import { range } from '@/lib/lists'
import { parseMinutes, type Day } from '@/lib/time/days'
import { romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import type { Ride } from '@/lib/travel/rides'
import { ridesOf } from '@/lib/travel/rides'
import { statusOf } from '@/lib/travel/status'
import { stoppageWithNotice } from '@/lib/travel/stoppages'
import { rideName } from '@/lib/wording/rideNames'
import type { Step } from './phone'
import { wordingOf, type User } from './users'

/** "Hours changed" by itself says that the title's ride has other hours than at the sync before. */
function hasSameHours(
  { title, body, strikeId }: LocalNotification,
  before: Step,
  step: Step,
  user: User,
): boolean {
  const { preferences } = user
  const wording = wordingOf(preferences)
  if (!body.split('\n').includes(`${wording.t('notification.changed')}.`)) return false
  const stoppage = stoppageWithNotice(step.strikes, strikeId ?? '')
  const days = stoppage ? range(Math.max(stoppage.firstDay - 1, romeDay(step.now)), stoppage.lastDay + 1) : []
  const hoursOn = (ride: Ride, day: Day, { strikes }: Step) =>
    statusOf(strikes, ride, preferences, romeInstant(day))
      .services.map(({ covers, segments }) => [
        covers.map(({ modes }) => modes),
        segments.filter((one) => !isWindow(one)).map(({ kind, start, end }) => [kind, start, end]),
      ])
      .join()
  const named = ridesOf(preferences).followed.filter((ride) => title.includes(rideName(wording, ride)))
  return (
    named.length > 0 &&
    named.every((ride) => days.every((day) => hoursOn(ride, day, before) === hoursOn(ride, day, step)))
  )
}

/** "At risk from 03:00 today", read at 20:00. */
function givesPastHour({ title, fireAt }: LocalNotification, { zone }: Step): boolean {
  const time = /(?:from|at|until) (\d\d:\d\d) today/.exec(title)?.[1]
  return (
    time !== undefined &&
    zone.dayAt(fireAt) === romeDay(fireAt) &&
    parseMinutes(time) < romeMinutes(fireAt) - 1
  )
}

export function untruthsIn(notification: LocalNotification, before: Step, step: Step, user: User): string[] {
  const isNow = notification.fireAt === step.now
  return [
    ...(isNow && hasSameHours(notification, before, step, user) ? ['the same hours are called changed'] : []),
    ...(givesPastHour(notification, step) ? ['an hour that has passed'] : []),
  ]
}
