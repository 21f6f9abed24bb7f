// What a stoppage's screen shows of its reminders. It asks the planner's own rules, so it lists only what rings.
import { uniqueBy } from '@/lib/lists'
import { HOUR, MINUTE, type Day, type Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { allNotices, isScheduled, mainDay, type Stoppage } from '@/lib/travel/stoppages'
import { stoppageAt } from './anchors'
import { currentChoices } from './carrying'
import { MINUTES_BEFORE_START, type Setting } from './model'
import { canRing, isRemoved, ownEnd, slotsOf, stoppageDues, tripDues, type Due } from './times'
import { datedTrips, ownStart, tripWatch, watchOf, type Situation } from './watches'

export type Listed = {
  kind: Due['kind']
  fireAt: Instant
  /** What its cross adds or takes away. A trip's reminder has none, and goes with its trip. */
  setting: Setting | null
}

export type Controls = {
  defaults: 'on' | 'off' | 'passed'
  listed: Listed[]
  /** The first day whose morning reminder would come after the strike. */
  noMorningOn: Day | null
  /** The user's own start, unless nobody published it. */
  start: Instant | null
  /** The "before start" choices that can still ring. */
  offsets: number[]
  end: Instant
}

/** A long strike has two default reminders a day, of which the next few are enough to show. */
const DEFAULTS_LISTED = 4

function listedAs({ kind, fireAt, day, setting, trip }: Due): Listed {
  const isSlot = !trip && (kind === 'evening' || kind === 'morning')
  return { kind, fireAt, setting: isSlot ? { kind: 'removed', slot: kind, day } : (setting ?? null) }
}

/** Null for a stoppage that is off or over. */
export function controlsOf(stoppage: Stoppage, situation: Situation): Controls | null {
  const { strikes, preferences, now } = situation
  const end = ownEnd(stoppage, situation)
  if (!isScheduled(stoppage) || end <= now) return null
  const settings = currentChoices(situation).flatMap((choice) =>
    stoppageAt(choice, strikes)?.key === stoppage.key ? choice.setting : [],
  )
  const watch = watchOf(stoppage, settings, preferences)
  const isComing = ({ fireAt }: Due) => fireAt > now
  const slots = slotsOf(watch, situation).filter(isComing)
  const dues = stoppageDues(watch, situation).filter(isComing)
  const defaults = dues.filter(({ setting }) => !setting)
  const ofTrips = datedTrips(preferences, stoppage.firstDay - 1, stoppage.lastDay + 1)
    .map((trip) => tripWatch(trip, situation))
    .filter(({ status }) => allNotices(stoppage).some((notice) => status.notices.includes(notice)))
    .flatMap((trip) => tripDues(trip, situation))
    .filter(isComing)

  const own = [...dues.filter(({ setting }) => setting), ...uniqueBy(ofTrips, ({ name }) => name)]
  const lateMorning = slots.find((due) => due.kind === 'morning' && !canRing(due) && !isRemoved(watch, due))
  const start = ownStart(stoppage, preferences)
  return {
    defaults: defaults.length > 0 ? 'on' : slots.some(canRing) ? 'off' : 'passed',
    listed: [...defaults.slice(0, DEFAULTS_LISTED), ...own].map(listedAs).sort((a, b) => a.fireAt - b.fireAt),
    noMorningOn: watch.hasDefaults && lateMorning ? lateMorning.day : null,
    start,
    offsets: MINUTES_BEFORE_START.filter((minutes) => start !== null && start - minutes * MINUTE > now),
    end,
  }
}

export type Refusal = 'past' | 'afterEnd'

export const refusalOf = (fireAt: Instant, end: Instant, now: Instant): Refusal | null =>
  fireAt <= now ? 'past' : fireAt >= end ? 'afterEnd' : null

/** An hour before the start, or the morning when that is unknown, and never in the past. */
export const suggestedTime = (stoppage: Stoppage, { start }: Controls, now: Instant): Instant =>
  Math.max(start === null ? romeInstant(mainDay(stoppage), 6 * 60) : start - HOUR, now + 10 * MINUTE)
