// Today's answer over time. The widget has no rule of its own about strikes.
import { answerBanner } from '@/lib/answers/banner'
import { markOf } from '@/lib/answers/dayMarks'
import { DAYS_PUBLISHED_AHEAD, FRESH, trustChangesAt, trustOf, type FeedFacts } from '@/lib/answers/doubt'
import { strikesIn } from '@/lib/answers/joined'
import { range } from '@/lib/lists'
import { mapInSteps, type Steps } from '@/lib/steps'
import type { Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { Travel } from '@/lib/travel/model'
import { withoutTrips } from '@/lib/travel/rides'
import type { Wording } from '@/lib/wording/wording'
import type { WidgetFace } from './face'
import { answerFace, openAppFace, withWords, type Tripless } from './text'

/** `travel` is null before first run. */
export type WidgetFacts = { feed: FeedFacts | undefined; travel: Travel | null; wording: Wording }

type WidgetEntry = { at: Instant; face: WidgetFace }

/** iOS draws every entry in advance, in a process with little memory. */
const MAX_ENTRIES = 100

type Shown = { face: WidgetFace; until: Instant }

/** A function from an instant to what is shown then. It gives null where the saved data has no answer. */
function* facesFrom(
  { feed, travel, wording }: WidgetFacts,
  now: Instant,
  isWholeDay: boolean,
): Steps<(at: Instant) => Shown | null> {
  if (!feed || !travel) return () => null
  const today = romeDay(now)
  const lastDay = today + DAYS_PUBLISHED_AHEAD
  const rides = withoutTrips(travel)
  const marks = yield* mapInSteps(range(today + 1, lastDay), (day) =>
    markOf(strikesIn(feed, now), rides, FRESH, day, now),
  )
  // Most changes are a trip leaving, which leaves this as it was.
  let tripless: Tripless | undefined
  let triplessUntil = now

  return (at) => {
    const day = romeDay(at)
    const trust = trustOf(feed, travel, at)
    if (!trust || day > lastDay) return null
    const strikes = strikesIn(feed, at)
    const own = answerBanner(strikes, travel, trust, at)
    if (!tripless || at >= triplessUntil) {
      const answer = travel.trips.length > 0 ? answerBanner(strikes, rides, trust, at) : own
      tripless = withWords(wording, answer, at, isWholeDay)
      triplessUntil = Math.min(tripless.changesAt, trustChangesAt(feed, at))
    }
    const nextStrike = marks.find((mark) => mark.day > day && mark.state === 'yours')?.day
    // On a day with no strike in sight, a trip that leaves changes nothing.
    const changesAt = own.alerts.length + own.cards.length === 0 ? Infinity : own.changesAt
    return {
      face: answerFace(wording, { own, tripless, nextStrike, at }),
      until: Math.min(changesAt, triplessUntil),
    }
  }
}

/** One entry for each change from `now` on. The last says to open the app. */
export function* entriesInSteps(facts: WidgetFacts, now: Instant): Steps<WidgetEntry[]> {
  const shownAt = yield* facesFrom(facts, now, false)
  const entries: WidgetEntry[] = []
  for (let at = now; ;) {
    const shown = entries.length < MAX_ENTRIES - 1 ? shownAt(at) : null
    const face = shown?.face ?? openAppFace(facts.wording)
    if (JSON.stringify(face) !== JSON.stringify(entries.at(-1)?.face)) entries.push({ at, face })
    if (!shown) return entries
    at = shown.until
    yield
  }
}

/** For a system that cannot redraw on time: the day's hours, and no "now". */
export function* wholeDayFaceInSteps(facts: WidgetFacts, now: Instant): Steps<WidgetFace> {
  const shownAt = yield* facesFrom(facts, now, true)
  return shownAt(now)?.face ?? openAppFace(facts.wording)
}
