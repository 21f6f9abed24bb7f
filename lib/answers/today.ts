// Everything that Today says, as plain data. Nothing on screen works any of it out again.
import { range } from '@/lib/lists'
import { MODES, type Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import { concernsOn } from '@/lib/travel/concern'
import { followsOf } from '@/lib/travel/rides'
import type { Travel } from '@/lib/travel/model'
import { statusesAt } from '@/lib/travel/status'
import { isScheduled, stoppageKey } from '@/lib/travel/stoppages'
import { cardOf, type StrikeCard } from './cards'
import { markOf, unwatchedIn, type DayMark, type Unwatched } from './dayMarks'
import { doubtOn, type Doubt, type Trust } from './doubt'
import { followCard, type FollowCard } from './follows'
import { leadsAt, type Lead } from './lead'
import { tilesOf, type Tile } from './tiles'

export type Statement =
  | { tone: 'red'; headline: 'strike'; lead: Lead }
  /** All that is left of today's strikes is nearby. `ownEndedAt` is when the user's own did end, if they had any. */
  | { tone: 'amber'; headline: 'notYours' | 'delays'; card: StrikeCard; ownEndedAt: Instant | null }
  | { tone: 'grey'; headline: 'strike'; card: StrikeCard; endedAt: Instant }
  | { tone: 'grey' | 'green'; headline: 'none' }
  | { tone: 'grey'; headline: 'unknown' }

export type Caution = Unwatched | 'lastNight' | 'trainsOnEve'

export type TodayAnswer = {
  day: Day
  statement: Statement
  /** The strike that the banner opens. */
  noticeId: string | null
  /** Today's unfinished strikes besides that one. */
  others: number
  doubt: Doubt | null
  cautions: Caution[]
  /** Tomorrow's strike, from noon, when it is the user's own. */
  tomorrow: Lead | null
  tiles: Tile[]
  follows: FollowCard[]
  cards: StrikeCard[]
  week: DayMark[]
}

const NOON = 12 * 60
const DAYS_IN_STRIP = 7

const endOf = ({ services }: StrikeCard) => Math.max(...services.map(({ segments }) => segments.at(-1)!.end))

function lastEnded(cards: StrikeCard[]): StrikeCard | undefined {
  return cards.filter(({ status }) => status === 'ended').sort((a, b) => endOf(b) - endOf(a))[0]
}

function statementOf(
  lead: Lead | null,
  cards: StrikeCard[],
  doubt: Doubt | null,
  isSure: boolean,
): Statement {
  if (lead) return { tone: 'red', headline: 'strike', lead }
  const nearby = cards.find(({ status }) => status === 'scheduled')
  const own = lastEnded(cards.filter(({ miss }) => miss === null))
  if (nearby) {
    const headline = nearby.miss === 'delays' ? 'delays' : 'notYours'
    return { tone: 'amber', headline, card: nearby, ownEndedAt: own ? endOf(own) : null }
  }
  const ended = own ?? lastEnded(cards)
  if (ended) return { tone: 'grey', headline: 'strike', card: ended, endedAt: endOf(ended) }
  if (doubt === 'cannotCover') return { tone: 'grey', headline: 'unknown' }
  return { tone: isSure ? 'green' : 'grey', headline: 'none' }
}

export function answerToday(
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust,
  now: Instant,
): TodayAnswer {
  const day = romeDay(now)
  const concerns = concernsOn(strikes, travel, day, now)
  const hasEnded = (card: StrikeCard) => Number(card.status !== 'scheduled')
  const [lead = null] = leadsAt(strikes, travel, now)
  const isLead = (card: StrikeCard) => Number(lead !== null && card.key === stoppageKey(lead.notice))
  const cards = concerns
    .map((concern) => cardOf(concern, day, now))
    .sort((a, b) => hasEnded(a) - hasEnded(b) || isLead(b) - isLead(a))

  const doubt = doubtOn(trust, day)
  const unwatched = unwatchedIn(travel)
  const statuses = statusesAt(strikes, travel, now)
  const mayBeStopped = statuses.flatMap((one) => (one.mayBeStopped ? (one.lastNight ?? one.eve)!.covers : []))
  const unsure = doubt ? MODES : mayBeStopped.flatMap(({ modes }) => modes)

  const statement = statementOf(lead, cards, doubt, unsure.length === 0 && unwatched.length === 0)
  const notice = lead?.notice ?? ('card' in statement ? statement.card.notice : null)
  const tomorrow =
    romeMinutes(now) >= NOON ? (leadsAt(strikes, travel, romeInstant(day + 1))[0] ?? null) : null
  return {
    day,
    statement,
    noticeId: notice?.id ?? null,
    others: Math.max(cards.filter(({ status }) => status === 'scheduled').length - 1, 0),
    doubt,
    cautions: [
      ...(statuses.some(({ lastNight }) => lastNight) ? (['lastNight'] as const) : []),
      ...(statuses.some(({ eve }) => eve) ? (['trainsOnEve'] as const) : []),
      ...unwatched,
    ],
    tomorrow,
    tiles: tilesOf(
      concerns.filter(({ stoppage }) => isScheduled(stoppage)),
      travel,
      unsure,
      now,
    ),
    follows: followsOf(travel).flatMap((follow) => followCard(follow, strikes, travel, trust, now) ?? []),
    cards,
    week: range(day + 1, day + DAYS_IN_STRIP).map((later) => markOf(strikes, travel, trust, later, now)),
  }
}
