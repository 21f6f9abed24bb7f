// What the user must hear at once: strikes called off, and strikes that arrived after their reminders.
import type { Filters, Strike } from '@/lib/strikes/model'
import { stillOnAfter } from '@/lib/strikes/notices'
import { stoppageKey } from '@/lib/strikes/stoppages'
import type { Instant } from '@/lib/time/days'
import { isDefault, type Reminder } from './model'
import { endForUser } from './times'

/** A strike that moves to another day is as new as one never seen. */
export const seenKey = (strike: Strike): string => `${strike.id}@${strike.firstDay}`

export type Revocations = { revoked: Strike[]; stillOn: Strike[] }

export function revocations(
  strikes: readonly Strike[],
  reminders: Reminder[],
  filters: Filters,
  now: Instant,
): Revocations {
  const reminded = new Set(
    reminders.filter((reminder) => reminder.enabled).map((reminder) => reminder.strikeId),
  )
  const isUnfinished = (strike: Strike) => endForUser(strike, filters) > now
  const revoked = strikes.filter(
    (strike) => strike.status === 'revoked' && reminded.has(strike.id) && isUnfinished(strike),
  )
  return { revoked, stillOn: stillOnAfter(revoked, strikes, filters).filter(isUnfinished) }
}

/** New, unfinished strikes with default reminders of which none is still to come. */
export function lateStrikes(
  withDefaults: Strike[],
  reminders: Reminder[],
  seen: string[] | null,
  filters: Filters,
  now: Instant,
): Strike[] {
  if (!seen) return []
  const known = new Set(seen)
  // Another union's notice for a stoppage that the user has heard of is no news.
  const knownStoppages = new Set(withDefaults.filter((strike) => known.has(seenKey(strike))).map(stoppageKey))
  return withDefaults.filter(
    (strike) =>
      !knownStoppages.has(stoppageKey(strike)) &&
      endForUser(strike, filters) > now &&
      !reminders.some(
        (reminder) =>
          reminder.strikeId === strike.id && isDefault(reminder) && Date.parse(reminder.fireAt) > now,
      ),
  )
}
