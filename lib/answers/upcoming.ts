// Strikes by day, for Upcoming.
import { REGION_CODES, type RegionCode } from '@/constants/regions'
import { groupBy, range } from '@/lib/lists'
import { MODES, type Mode, type Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { concernOf, concernsOn, isYours, type Concern } from '@/lib/travel/concern'
import { travelSchema, type Travel } from '@/lib/travel/model'
import { browsedCard, byStanding, passesAnyType, ofTypes, saysNoStrike } from './browsing'
import type { StrikeCard } from './cards'
import { concernsMarking, isQuiet, markOf, type DayMark } from './dayMarks'
import { UPCOMING_DAYS, doubtOn, type Trust } from './doubt'

export const isUpcoming = (day: Day, today: Day): boolean => today <= day && day <= today + UPCOMING_DAYS

/** Whether an empty list may only mean that strikes are missing. */
export const mayLackStrikes = (trust: Trust, today: Day): boolean =>
  range(today, today + UPCOMING_DAYS).some((day) => doubtOn(trust, day))

export type ShownArea = 'mine' | 'all' | RegionCode

/** What Upcoming shows. With no type chosen, the user's own types hold. */
export type Showing = { area: ShownArea; modes: Mode[] }

export const OWN_TRAVEL: Showing = { area: 'mine', modes: [] }

export type Scope = Showing & {
  /** The user's real travel, which alone says what is theirs. */
  travel: Travel
  /** The places and types that are shown. */
  shown: Travel
  /** Those places, with every type. */
  unfiltered: Travel
}

/** The rule remembers its results by travel, so a scope is worth keeping. */
export function scopeOf(travel: Travel, { area, modes }: Showing): Scope {
  if (area === 'mine' && modes.length === 0) return { area, modes, travel, shown: travel, unfiltered: travel }
  const shown = travelSchema.parse({
    regionCodes: area === 'mine' ? travel.regionCodes : area === 'all' ? REGION_CODES : [area],
    towns: area === 'mine' ? travel.towns : [],
    sectors: modes.length > 0 ? modes : travel.sectors,
  })
  return { area, modes, travel, shown, unfiltered: { ...shown, sectors: [...MODES] } }
}

export function shownOn(strikes: readonly Strike[], scope: Scope, day: Day, now: Instant): Concern[] {
  const { area, modes, travel, shown } = scope
  // Trips and what is followed show too, with the user's own hours, unless one region is asked for.
  const travels = shown !== travel && (area === 'mine' || area === 'all') ? [travel, shown] : [shown]
  const concerns = travels.flatMap((one) => concernsOn(strikes, one, day, now))
  return groupBy(concerns, ({ stoppage }) => stoppage.key).flatMap((views) => {
    if (modes.length === 0) return views[0]
    return views.flatMap((view) => ofTypes(view, modes) ?? [])[0] ?? views.find(passesAnyType) ?? []
  })
}

export type DayState = DayMark['state']

export function stateOn(
  strikes: readonly Strike[],
  scope: Scope,
  trust: Trust,
  day: Day,
  now: Instant,
): DayState {
  const { area, travel, shown, unfiltered } = scope
  const own = markOf(strikes, travel, trust, day, now).state
  const warns = own === 'yours' || own === 'nearby' || own === 'eve'
  if (shown === travel || (warns && (area === 'mine' || area === 'all'))) return own
  // A strike that the chips hide still marks its day.
  const there = concernsMarking(strikes, unfiltered, day, now)
  if (there.some(({ stoppage }) => isYours(concernOf(stoppage, travel, day)))) return 'yours'
  // What the user asks to see is never green during a strike, though it is no ride of theirs.
  const { state } = markOf(strikes, area === 'mine' ? shown : unfiltered, trust, day, now)
  if (state === 'yours') return 'nearby'
  if (there.length === 0 || !isQuiet(state) || state === 'unsure') return state
  return saysNoStrike(state) ? 'elsewhere' : 'elsewhereSoFar'
}

type UpcomingPage = { cards: StrikeCard[]; hasMore: boolean }

/** Whole days of cards from `first` on, until there are `wanted` of them. A strike of several days is on each. */
export function upcomingPage(
  strikes: readonly Strike[],
  scope: Scope,
  first: Day,
  wanted: number,
  now: Instant,
): UpcomingPage {
  const last = romeDay(now) + UPCOMING_DAYS
  const cards: StrikeCard[] = []
  let day = first
  for (; day <= last && cards.length < wanted; day++) {
    const onDay = shownOn(strikes, scope, day, now).map((seen) => browsedCard(seen, scope.travel, day, now))
    cards.push(...onDay.sort(byStanding))
  }
  return { cards, hasMore: day <= last }
}
