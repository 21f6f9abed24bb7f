// Strikes seen in a place or a type that need not be the user's own, as Upcoming and Map show them.
import { intersects } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { LEVELS, concernOf, type Concern } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { cardOf, type StrikeCard } from './cards'
import type { Quiet } from './doubt'

export const saysNoStrike = (quiet: Quiet): boolean => quiet === 'clear' || quiet === 'clearSoFar'

/** General strikes pass every filter by type. */
export const passesAnyType = ({ stoppage }: Concern): boolean => stoppage.notices[0].sector === 'general'

/** Only the services of some types. Null when it has none. */
export function ofTypes(concern: Concern, modes: readonly Mode[]): Concern | null {
  const lanes = concern.lanes.filter(({ covers }) => intersects(covers.modes, modes))
  return lanes.length > 0 ? { ...concern, lanes } : null
}

/** The hours are those of the place that is shown. Whether it is theirs is asked of the user's real travel. */
export function browsedCard(seen: Concern, travel: Travel, day: Day, now: Instant): StrikeCard {
  const { level = 'elsewhere', miss = 'notARide' } = concernOf(seen.stoppage, travel, day) ?? {}
  return cardOf({ ...seen, level, miss: seen.miss === 'port' ? seen.miss : miss }, day, now)
}

const rank = ({ status, level }: StrikeCard) =>
  status === 'scheduled' ? LEVELS.indexOf(level) : status === 'ended' ? 3 : 4

/** By level, then the ended and the called-off. */
export const byStanding = (a: StrikeCard, b: StrikeCard): number => rank(a) - rank(b)
