// Everything that Today says, as plain data. Nothing on screen works any of it out again.
import { range } from '@/lib/lists'
import type { Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { romeMinutes } from '@/lib/time/rome'
import type { Travel } from '@/lib/travel/model'
import { followsOf } from '@/lib/travel/rides'
import { alertsAhead, type Alert } from './alerts'
import { answerBanner, type BannerAnswer } from './banner'
import { markOf, type DayMark } from './dayMarks'
import type { Trust } from './doubt'
import { followCard, type FollowCard } from './follows'
import { tilesOf, type Tile } from './tiles'

export type TodayAnswer = BannerAnswer & {
  /** From noon, what tomorrow's strikes do to the user's rides. */
  tomorrow: Alert[]
  tiles: Tile[]
  follows: FollowCard[]
  week: DayMark[]
}

const NOON = 12 * 60
const DAYS_IN_STRIP = 7

export function answerToday(
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust,
  now: Instant,
): TodayAnswer {
  const banner = answerBanner(strikes, travel, trust, now)
  const { day } = banner
  return {
    ...banner,
    tomorrow: romeMinutes(now) >= NOON ? alertsAhead(strikes, travel, day + 1) : [],
    tiles: tilesOf(strikes, travel, banner, now),
    follows: followsOf(travel).flatMap((follow) => followCard(follow, strikes, travel, trust, now) ?? []),
    week: range(day + 1, day + DAYS_IN_STRIP).map((later) => markOf(strikes, travel, trust, later, now)),
  }
}
