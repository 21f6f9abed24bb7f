// Strikes seen in a place or a type that need not be the user's own, as Upcoming and Map show them.
import { intersects } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { modesOf } from '@/lib/strikes/lanes'
import { MODES, type Mode } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { concernOf, type Concern, type Miss } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { cardOf, type StrikeCard } from './cards'
import type { Quiet } from './doubt'

export const saysNoStrike = (quiet: Quiet): boolean => quiet === 'clear' || quiet === 'clearSoFar'

/** General strikes pass every filter by type. */
export const isGeneral = ({ stoppage }: Concern): boolean => stoppage.notices[0].sector === 'general'

/** Only the services of some types. Null when it has none. */
export function ofTypes(concern: Concern, modes: readonly Mode[]): Concern | null {
  const lanes = concern.lanes.filter(({ covers }) => intersects(covers.modes, modes))
  return lanes.length > 0 ? { ...concern, lanes } : null
}

const withEveryType = memoByObject((travel: Travel): Travel => ({ ...travel, sectors: [...MODES] }))

/** Why the user's own filters hide a strike. */
function hiddenBy({ stoppage, miss }: Concern, travel: Travel, day: Day): Miss {
  if (miss === 'delays') return 'indirect'
  return concernOf(stoppage, withEveryType(travel), day) ? 'otherType' : 'elsewhere'
}

/** The hours are those of the place that is shown. Whether it is theirs is asked of the user's real travel. */
export function browsedCard(seen: Concern, travel: Travel, day: Day, now: Instant): StrikeCard {
  const own = concernOf(seen.stoppage, travel, day)
  const card = cardOf({ ...seen, miss: own ? own.miss : hiddenBy(seen, travel, day) }, day, now)
  // This reason names the types that it is about.
  return own?.miss === 'onlyForTrips' ? { ...card, modes: modesOf(own.lanes) } : card
}

const rank = ({ status, miss }: StrikeCard) =>
  status === 'scheduled' ? (miss ? 1 : 0) : status === 'ended' ? 2 : 3

/** The user's own first, then the others, the ended and the called-off. */
export const byStanding = (a: StrikeCard, b: StrikeCard): number => rank(a) - rank(b)
