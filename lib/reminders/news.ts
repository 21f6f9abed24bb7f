// What the user must hear at once: strikes called off, and strikes that arrived after their reminders.
import type { Strike } from '@/lib/strikes/model'
import type { Travel } from '@/lib/travel/model'
import { keptOnBy } from '@/lib/travel/overlaps'
import type { Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { isDefault, type Reminder, type SavedReminders } from './model'
import { alone, dayForUser, disruptsRestOfDay, endForUser, siblingsOf } from './times'

type Seen = NonNullable<SavedReminders['seen']>

export const seenAs = ({ id, startAt, endAt, modes }: Strike): Seen[number] => ({
  id,
  start: Date.parse(startAt),
  end: Date.parse(endAt),
  modes: modes.length,
})

export type Revocations = { revoked: Strike[]; stillOn: Strike[] }

export function revocations(
  strikes: readonly Strike[],
  reminders: Reminder[],
  filters: Travel,
  now: Instant,
): Revocations {
  const reminded = new Set(
    reminders.filter((reminder) => reminder.enabled).map((reminder) => reminder.strikeId),
  )
  const isUnfinished = (strike: Strike) => endForUser(strike, filters) > now
  const revoked = strikes.filter(
    (strike) => strike.status === 'revoked' && reminded.has(strike.id) && isUnfinished(strike),
  )
  const others = revoked.flatMap((strike) => keptOnBy(alone(strike), strikes, filters))
  return { revoked, stillOn: [...new Set(others)].flatMap(({ notices }) => notices).filter(isUnfinished) }
}

/** Another union's notice, or an edit, is news only if it adds hours or transport. */
function isKnown(strike: Strike, strikes: Strike[], seen: Seen): boolean {
  const { start, end, modes } = seenAs(strike)
  const ids = siblingsOf(strike, strikes).map(({ id }) => id)
  return seen.some(
    (one) => ids.includes(one.id) && one.start <= start && one.end >= end && one.modes >= modes,
  )
}

/** New, unfinished strikes with no default reminder still to come for their next day. */
export function lateStrikes(
  withDefaults: Strike[],
  reminders: Reminder[],
  seen: Seen | null,
  filters: Travel,
  now: Instant,
): Strike[] {
  if (!seen) return []
  const today = romeDay(now)
  return withDefaults.filter((strike) => {
    if (strike.firstDay > today + 1 || endForUser(strike, filters) <= now) return false
    const day = dayForUser(strike, filters, disruptsRestOfDay(strike, filters, now) ? today : today + 1)
    const willRing = reminders.some(
      (reminder) =>
        reminder.strikeId === strike.id &&
        isDefault(reminder) &&
        reminder.strikeDay === day &&
        Date.parse(reminder.fireAt) > now,
    )
    return !willRing && !isKnown(strike, withDefaults, seen)
  })
}
