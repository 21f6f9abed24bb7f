// How far the saved data can be trusted.
import { DAYS_OF_NOTICE } from '@/lib/strikes/notices'
import type { Day } from '@/lib/time/days'

export type Doubt = 'cannotCover' | 'notRefreshed' | 'sourceStalled'

export type Trust = {
  doubt: Doubt | null
  /** The last day for which the absence of a strike means something. */
  knownUntil: Day
}

/** Why a day cannot be called clear, if anything. */
export const doubtOn = (trust: Trust, _day: Day): Doubt | null => trust.doubt

/** What a day with no strike can be called. */
export type Quiet = 'clear' | 'clearSoFar' | 'unpublished' | 'unsure'

export function quietOn(trust: Trust, day: Day, today: Day): Quiet {
  if (day > Math.max(trust.knownUntil, today)) return 'unpublished'
  if (doubtOn(trust, day)) return 'unsure'
  return day <= today + DAYS_OF_NOTICE ? 'clear' : 'clearSoFar'
}
