// What the card and the screen of a line or an operator say.
import { FLIGHT_WINDOWS, type UsualWindows } from '@/constants/operators'
import { memoByObject } from '@/lib/memo'
import { lanesExtent, nextDayOf } from '@/lib/strikes/laneDays'
import type { Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { concernOfRide } from '@/lib/travel/concern'
import { impactOn, noticesNear } from '@/lib/travel/impact'
import type { Travel } from '@/lib/travel/model'
import { followRide, type Follow, type Ride } from '@/lib/travel/rides'
import { statusOf, type RideStatus } from '@/lib/travel/status'
import { isScheduled, stoppagesBetween } from '@/lib/travel/stoppages'
import { cardOf, type StrikeCard } from './cards'
import { doubtOn, type Trust } from './doubt'

const FOLLOW_DAYS = 30

export type FollowCard = Omit<RideStatus, 'state'> & {
  follow: Follow
  /** Old data can still show a strike, but cannot vouch for its absence. */
  state: RideStatus['state'] | 'unsure'
  isDoubtful: boolean
  /** How its next strike day begins. */
  next: RideStatus | null
}

const scheduledInOrder = memoByObject((strikes: readonly Strike[]) =>
  strikes.filter(isScheduled).sort((a, b) => a.firstDay - b.firstDay),
)

/** The first day from `first` on which a ride is stopped, or Infinity. */
function nextStrikeDay(strikes: readonly Strike[], ride: Ride, first: Day): Day {
  let day = Infinity
  for (const notice of noticesNear(scheduledInOrder(strikes), ride)) {
    if (notice.firstDay >= day) break
    if (notice.lastDay < first) continue
    const { effect, lanes } = impactOn(notice, ride)
    if (effect === 'stops') day = Math.min(day, nextDayOf(lanes, first))
  }
  return day
}

/** Null for something that cannot be followed. */
export function followCard(
  follow: Follow,
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust | null,
  now: Instant,
): FollowCard | null {
  const ride = followRide(follow, travel)
  if (!ride) return null
  const status = statusOf(strikes, ride, travel, now)
  const isDoubtful = !trust || doubtOn(trust, status.day) !== null
  const nextDay = nextStrikeDay(strikes, ride, status.day + 1)
  const isUnsure = status.mayBeStopped ? !status.isHit : isDoubtful && status.state === 'runs'
  return {
    ...status,
    follow,
    state: isUnsure ? 'unsure' : status.state,
    isDoubtful,
    next: nextDay === Infinity ? null : statusOf(strikes, ride, travel, romeInstant(nextDay)),
  }
}

type ComingStrike = { card: StrikeCard; lastDay: Day }

/** Its stoppages of the coming days, each once, on the first day that it has left. */
export function comingStrikes(
  follow: Follow,
  strikes: readonly Strike[],
  travel: Travel,
  now: Instant,
): ComingStrike[] {
  const today = romeDay(now)
  return stoppagesBetween(strikes, today, today + FOLLOW_DAYS, now)
    .flatMap((stoppage) => {
      const concern = concernOfRide(stoppage, followRide(follow, travel)!, travel)
      const lanes = concern?.lanes ?? []
      const day = nextDayOf(lanes, today)
      if (!concern || day === Infinity) return []
      return { card: cardOf(concern, day, now), lastDay: romeDay(lanesExtent(lanes).end - 1) }
    })
    .sort((a, b) => a.card.day - b.card.day)
}

/** The table's windows for a line, or for each of an operator's services. */
export function usualWindowsOf({ operator, line, modes }: Ride): UsualWindows[] {
  if (modes[0] === 'flight') return [FLIGHT_WINDOWS]
  const all = operator?.usualWindows ?? []
  if (!line) return all
  return all
    .filter((usual) => usual.modes.includes(modes[0]!) && (usual.lineIds?.includes(line.id) ?? true))
    .slice(0, 1)
}
