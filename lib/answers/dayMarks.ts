// A day in one word, for the week on Today and the month in Upcoming.
import type { Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { concernsOn, isYours } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { isScheduled } from '@/lib/travel/stoppages'
import { quietOn, type Quiet, type Trust } from './doubt'

/** What the user has left out, so that the absence of a strike says little. */
export type Unwatched = 'noRegion' | 'noType'

export const unwatchedIn = ({ regionCodes, sectors }: Travel): Unwatched[] => [
  ...(regionCodes.length === 0 ? (['noRegion'] as const) : []),
  ...(sectors.length === 0 ? (['noType'] as const) : []),
]

export type DayMark = {
  day: Day
  state: 'yours' | 'nearby' | Quiet
  /** A notice of each stoppage that gives the day its state. */
  noticeIds: string[]
}

export function markOf(
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust,
  day: Day,
  now: Instant,
): DayMark {
  const scheduled = concernsOn(strikes, travel, day, now).filter(({ stoppage }) => isScheduled(stoppage))
  const yours = scheduled.filter(isYours)
  const noticeIds = (yours.length > 0 ? yours : scheduled).map(({ stoppage }) => stoppage.notices[0].id)
  if (scheduled.length > 0) return { day, state: yours.length > 0 ? 'yours' : 'nearby', noticeIds }
  const quiet = quietOn(trust, day, romeDay(now))
  return {
    day,
    state: quiet !== 'unpublished' && unwatchedIn(travel).length > 0 ? 'unsure' : quiet,
    noticeIds,
  }
}
