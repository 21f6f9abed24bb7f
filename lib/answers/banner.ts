// The day's answer, which Today and the widget show.
import { intersects, sortedBy } from '@/lib/lists'
import type { Tone } from '@/constants/theme'
import type { Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { concernsOn, hidesStrike } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { ridesOf } from '@/lib/travel/rides'
import { statusOf, statusesAt, type RideStatus } from '@/lib/travel/status'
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
  /** What an all-clear is confined to, where a plain one would say too much. */
  only: 'trips' | 'transport' | null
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
  const unwatched = unwatchedIn(travel, day)
  // With no place chosen, a national strike of a ticked type is the answer, ride or not.
  const isUnplaced = unwatched.includes('noRegion') && !statuses.some(({ isHit }) => isHit)
  const national = isUnplaced
    ? ridesOf(travel).around.map((ride) => statusOf(strikes, ride, travel, now))
    : []
  const isNational = (alert: Alert) =>
    (alert.kind === 'service' || alert.kind === 'delays') &&
    alert.cause.covers.some(({ modes }) => intersects(modes, travel.sectors))
  const alerts = alertsOf([...statuses, ...national]).filter(
    (alert) => !alert.status.ride.isAround || isNational(alert),
  )
  const hasTripsOnly =
    travel.regionCodes.length + unwatched.length === 0 && statuses.every(({ ride }) => ride.kind === 'trip')
  const keys = alerts.flatMap((alert) => noticeBehind(alert) ?? []).map(stoppageKey)
  const cards = sortedBy(
    concernsOn(strikes, travel, day, now).map((concern) => cardOf(concern, day, now)),
    ({ status, key }) => [STATUSES.indexOf(status), keys.includes(key) ? keys.indexOf(key) : keys.length],
  )
  const changes = cards.flatMap(({ services }) => services.map(({ segments }) => segments.at(-1)!.end))
  const answer: Omit<BannerAnswer, 'tone'> = {
    day,
    statuses,
    alerts,
    cards,
    doubt: doubtOn(trust, day),
    unwatched,
    only: hasTripsOnly ? 'trips' : hidesStrike(strikes, travel, day, now) ? 'transport' : null,
    changesAt: Math.min(
      romeInstant(day + 1),
      ...[...statuses, ...national].map(({ changesAt }) => changesAt),
      ...changes.filter((at) => at > now),
    ),
  }
  return { ...answer, tone: toneOf(answer) }
}
