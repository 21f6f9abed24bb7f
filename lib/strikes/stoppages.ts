// One stoppage is often many notices, one for each union. They share a card.
import type { MetroLine } from '@/constants/metroLines'
import { common, groupBy, unique, type Group } from '@/lib/lists'
import type { Day, Instant } from '@/lib/time/days'
import { concernOf, isVisible, travelLanes, type Concern } from './concern'
import { lanesOf, type Lane } from './lanes'
import { MODES, type Filters, type Mode, type Strike } from './model'
import { segmentsOn, strikesOnDay, type Segment } from './timeline'

/** Why a visible strike does not stop the user's own travel. */
export type Miss = 'indirect' | 'noTransport' | 'elsewhere' | 'limited' | 'otherModes'

export type Stoppage = {
  key: string
  day: Day
  /** Its notices, the one that matters most to the user first. */
  strikes: Group<Strike>
  miss: Miss | null
  /** The user's own modes and lanes, or all of the strike's where it misses them. */
  modes: Mode[]
  lanes: Lane[]
  segments: Segment[]
  /** Followed lines that it is aimed at on this day. */
  lines: { line: MetroLine; lanes: Lane[] }[]
}

export function stoppageKey(strike: Strike): string {
  const { sector, companyName, firstDay, lastDay, regionCodes, placeNames, status } = strike
  // General strikes word "everyone" in many ways, and only some of them stop trains on the eve.
  const who = sector === 'general' ? '' : `${companyName.toUpperCase()}|${firstDay}`
  return `${sector}|${who}|${lastDay}|${regionCodes}|${placeNames}|${status}`
}

export const siblingsOf = (strike: Strike, strikes: readonly Strike[]): Strike[] =>
  strikes.filter((other) => other.lastDay === strike.lastDay && stoppageKey(other) === stoppageKey(strike))

function missOf({ strike, modesNearby, lines }: Concern): Miss {
  if (strike.modes.length === 0) return 'noTransport'
  if (modesNearby.length === 0 && lines.length === 0) return 'elsewhere'
  if (strike.indirect) return 'indirect'
  return strike.limitedTo ? 'limited' : 'otherModes'
}

/** Direct notices on the user's own lanes lead a stoppage, then indirect ones. */
const weight = ({ concern, lanes }: { concern: Concern; lanes: Lane[] }) =>
  lanes.length === 0 ? 0 : concern.strike.indirect ? 1 : 2

/** The stoppage that some notices make on a day, for a user. */
function stoppageOf(strikes: Group<Strike>, filters: Filters, day: Day): Stoppage {
  const concerns = strikes.map((strike) => concernOf(strike, filters))
  const onThisDay = (strike: Strike, lanes: Lane[]) => lanes.filter((lane) => strikesOnDay(strike, lane, day))
  const own = concerns
    .map((concern) => ({ concern, lanes: onThisDay(concern.strike, travelLanes(concern)) }))

    .sort((a, b) => weight(b) - weight(a) || b.concern.strike.modes.length - a.concern.strike.modes.length)
  const lead = own[0]!
  const isOwn = lead.lanes.length > 0
  const lanes = isOwn
    ? own.flatMap((one) => one.lanes)
    : strikes.flatMap((strike) => onThisDay(strike, lanesOf(strike)))
  const matches = own.flatMap(({ concern, lanes: kept }) =>
    concern.lines.filter((match) => kept.includes(match.lane)),
  )
  const lines = groupBy(matches, (match) => match.line.id).map((group) => ({
    line: group[0].line,
    lanes: group.map((match) => match.lane),
  }))
  const laneModes = common(MODES, unique(lanes.flatMap((lane) => lane.modes)))
  const lineModes = matches.flatMap((match) => match.lane.modes)
  return {
    key: stoppageKey(strikes[0]),
    day,
    strikes: own.map(({ concern }) => concern.strike) as Group<Strike>,
    miss: isOwn && !lead.concern.strike.indirect ? null : missOf(lead.concern),
    modes: isOwn
      ? laneModes.filter((mode) => filters.sectors.includes(mode) || lineModes.includes(mode))
      : laneModes,
    lanes,
    segments: segmentsOn(lanes, day),
    lines,
  }
}

export const isScheduled = (stoppage: Stoppage): boolean => stoppage.strikes[0].status === 'scheduled'

const rank = (stoppage: Stoppage) =>
  !isScheduled(stoppage) ? 3 : stoppage.miss ? 2 : stoppage.lines.length > 0 ? 0 : 1

export const strikesOn = (strikes: readonly Strike[], day: Day): Strike[] =>
  strikes.filter((strike) => strike.firstDay <= day && day <= strike.lastDay)

/** The stoppages that some strikes of one day make: followed lines first, called-off ones last. */
export const stoppagesAmong = (strikes: readonly Strike[], filters: Filters, day: Day): Stoppage[] =>
  groupBy(strikes, stoppageKey)
    .map((group) => stoppageOf(group, filters, day))
    .sort((a, b) => rank(a) - rank(b))

export function stoppagesOn(
  strikes: readonly Strike[],
  filters: Filters,
  day: Day,
  now: Instant,
): Stoppage[] {
  const visible = strikesOn(strikes, day).filter((strike) => isVisible(strike, filters, now))
  return stoppagesAmong(visible, filters, day)
}

export type DatedStrike = { strike: Strike; day: Day }

/** The stoppages of strikes that are each taken on one day, earliest first. */
export const stoppagesByDay = (dated: readonly DatedStrike[], filters: Filters): Stoppage[] =>
  groupBy(dated, ({ day }) => day)
    .sort(([a], [b]) => a.day - b.day)
    .flatMap((group) => stoppagesAmong(unique(group.map(({ strike }) => strike)), filters, group[0].day))
