// Strikes by region, for the map.
import { REGION_CODES, type RegionCode } from '@/constants/regions'
import { memoByKey } from '@/lib/memo'
import { namesRegion } from '@/lib/strikes/area'
import type { Mode, Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { concernOf, type Concern } from '@/lib/travel/concern'
import { travelSchema, type Travel } from '@/lib/travel/model'
import { isScheduled, stoppagesBetween, type Stoppage } from '@/lib/travel/stoppages'
import { browsedCard, byStanding, passesAnyType, ofTypes, saysNoStrike } from './browsing'
import type { StrikeCard } from './cards'
import { eveOf } from './dayMarks'
import { doubtOn, quietOn, type Doubt, type Quiet, type Trust } from './doubt'

export const MAP_DAYS = 14

export type RegionDay = {
  code: RegionCode
  /** Its scheduled stoppages of the types that are shown. */
  count: number
  /** Those of the other types. */
  hidden: number
  /** Its trains may stop tonight, for tomorrow's general strike. */
  isEve: boolean
}

type MapAnswer = {
  regions: RegionDay[]
  /** The scheduled stoppages that showing every type would add to some region. */
  hidden: number
  /** What a region with no strike of any type can be called. */
  quiet: Quiet
  doubt: Doubt | null
}

const allTravelIn = memoByKey((code: RegionCode) => travelSchema.parse({ regionCodes: [code] }))

/** The stoppages that are called in a region, and stop or delay something there. */
const concernsIn = (code: RegionCode, stoppages: Stoppage[], day: Day): Concern[] =>
  stoppages
    .filter(({ notices }) => notices.some((notice) => namesRegion(notice, code)))
    .flatMap((stoppage) => concernOf(stoppage, allTravelIn(code), day) ?? [])
    .filter(({ miss }) => miss === null || miss === 'delays')

const shownAs = (concern: Concern, modes: readonly Mode[]) =>
  ofTypes(concern, modes) ?? (passesAnyType(concern) ? concern : null)

export function answerMap(
  strikes: readonly Strike[],
  modes: readonly Mode[],
  trust: Trust,
  day: Day,
  now: Instant,
): MapAnswer {
  const scheduled = stoppagesBetween(strikes, day, day, now).filter(isScheduled)
  const hiddenAnywhere = new Set<Stoppage>()
  const regions = REGION_CODES.map((code) => {
    const all = concernsIn(code, scheduled, day)
    const hidden = all.filter((concern) => !shownAs(concern, modes))
    for (const { stoppage } of hidden) hiddenAnywhere.add(stoppage)
    const isEve = eveOf(strikes, allTravelIn(code), day) !== undefined
    return { code, count: all.length - hidden.length, hidden: hidden.length, isEve }
  })
  return {
    regions,
    hidden: hiddenAnywhere.size,
    quiet: quietOn(trust, day, romeDay(now)),
    doubt: doubtOn(trust, day),
  }
}

/** A strike at a mainland port does not shade its islands, but their sheets list it. */
const atPortsOf = (code: RegionCode, stoppages: Stoppage[], day: Day): Concern[] =>
  stoppages
    .flatMap((stoppage) => concernOf(stoppage, allTravelIn(code), day) ?? [])
    .filter(({ miss }) => miss === 'port')

/** A region's stoppages of some types, the called-off ones last. */
export const regionCards = (
  strikes: readonly Strike[],
  travel: Travel,
  { code, modes, day }: { code: RegionCode; modes: readonly Mode[]; day: Day },
  now: Instant,
): StrikeCard[] =>
  [concernsIn, atPortsOf]
    .flatMap((among) => among(code, stoppagesBetween(strikes, day, day, now), day))
    .flatMap((concern) => shownAs(concern, modes) ?? [])
    .map((seen) => browsedCard(seen, travel, day, now))
    .sort(byStanding)

/** What to say of a region that is not shaded. It is not called clear while other types strike there, or on an eve. */
export const blankReason = ({ count, hidden, isEve }: RegionDay, quiet: Quiet): Quiet | null =>
  count > 0 || ((hidden > 0 || isEve) && saysNoStrike(quiet)) ? null : quiet
