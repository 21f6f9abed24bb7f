// The day's answer, which Today and the widget show.
import { sortedBy } from '@/lib/lists'
import type { Tone } from '@/constants/theme'
import type { Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { concernsOn } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { statusesAt, type RideStatus } from '@/lib/travel/status'
import { stoppageKey } from '@/lib/travel/stoppages'
import { alertsOf, noticeBehind, warns, type Alert } from './alerts'
import { cardOf, type StrikeCard } from './cards'
import { unwatchedIn, type Unwatched } from './dayMarks'
import { doubtOn, type Doubt, type Trust } from './doubt'

export type BannerAnswer = {
  day: Day
  tone: Tone
  statuses: RideStatus[]
  /** The first is the answer. With none, no ride is touched. */
  alerts: Alert[]
  /** Today's visible strikes: the one behind the answer, the rest by level, then the ended and the called-off. */
  cards: StrikeCard[]
  doubt: Doubt | null
  unwatched: Unwatched[]
  /** When any of it next changes, the data's age aside. */
  changesAt: Instant
}

const STATUSES: StrikeCard['status'][] = ['scheduled', 'ended', 'postponed', 'revoked']

function toneOf({ statuses, alerts, cards, doubt, unwatched }: Omit<BannerAnswer, 'tone'>): Tone {
  if (statuses.some(({ isHit }) => isHit)) return 'red'
  if (alerts.some(warns) || cards.some(({ level, status }) => level === 'nearby' && status === 'scheduled'))
    return 'amber'
  return alerts.length > 0 || doubt || unwatched.length > 0 ? 'grey' : 'green'
}

export function answerBanner(
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust,
  now: Instant,
): BannerAnswer {
  const day = romeDay(now)
  const statuses = statusesAt(strikes, travel, now)
  const alerts = alertsOf(statuses)
  const keys = alerts.flatMap((alert) => noticeBehind(alert) ?? []).map(stoppageKey)
  const cards = sortedBy(
    concernsOn(strikes, travel, day, now).map((concern) => cardOf(concern, day, now)),
    ({ status, key }) => [STATUSES.indexOf(status), keys.includes(key) ? keys.indexOf(key) : keys.length],
  )
  const changes = cards.flatMap(({ services }) => services.map(({ segments }) => segments.at(-1)!.end))
  const answer = {
    day,
    statuses,
    alerts,
    cards,
    doubt: doubtOn(trust, day),
    unwatched: unwatchedIn(travel, day),
    changesAt: Math.min(
      romeInstant(day + 1),
      ...statuses.map(({ changesAt }) => changesAt),
      ...changes.filter((at) => at > now),
    ),
  }
  return { ...answer, tone: toneOf(answer) }
}
