// From strikes, preferences, what the user has set and the time to the notifications that should exist.
import { sortedBy } from '@/lib/lists'
import { finish, mapInSteps, type Steps } from '@/lib/steps'
import { MINUTE, parseDay } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { isScheduled, stoppagesOf } from '@/lib/travel/stoppages'
import type { Wording } from '@/lib/wording/wording'
import { byStoppage } from './anchors'
import type { PlannedNotification } from './applyPlan'
import { currentChoices } from './carrying'
import {
  MAX_PENDING,
  type Choice,
  type KnownStoppage,
  type KnownTrip,
  type Reminder,
  type SavedReminders,
} from './model'
import { basisOf, reviewStoppage, wasTold, type Review } from './news'
import { newsMessage, notificationsOf } from './notifications'
import { isLive } from './standing'
import { stoppageDues, tripDues, type Due } from './times'
import { NO_STRIKE, reviewTrip, tripKey } from './tripNews'
import { datedTrips, tripWatch, watchOf, type Situation } from './watches'

type PlanInput = Situation & { permitted: boolean; wording: Wording }

type Plan = {
  saved: SavedReminders
  /** Nearest first, from those that are due and still of use. */
  notifications: PlannedNotification[]
}

function reminderOf(due: Due, notifications: PlannedNotification[], enabled: boolean): Reminder {
  const { kind, name, fireAt, setting, watch, trip } = due
  return {
    id: `${watch ? watch.stoppage.notices[0].id : trip.trip.id}:${kind}:${fireAt}`,
    strikeId: watch ? watch.stoppage.notices[0].id : trip.status.notices[0]!.id,
    kind,
    name,
    fireAt: new Date(fireAt).toISOString(),
    offsetMinutes: setting?.kind === 'beforeStart' ? setting.minutes : null,
    notificationId: notifications.find((one) => Math.abs(one.fireAt - fireAt) < MINUTE)?.id ?? null,
    enabled,
  }
}

type Part<Known> = Review<Known> & { dues: Due[] }

/** The ministry merges and renames records, so one that has gone is not called off. A notice that has gone waits. */
function planMissing(before: KnownStoppage, situation: Situation): Part<KnownStoppage> {
  const [gone] = stoppagesOf(before.records ?? [])
  if (!gone) return { dues: [], news: [], known: [before] }
  return { dues: [], ...reviewStoppage(watchOf(gone, [], situation.preferences), [], before, situation) }
}

function* planStoppages(choices: Choice[], situation: Situation): Steps<Part<KnownStoppage>[]> {
  const { strikes, preferences, saved, now } = situation
  const chosen = byStoppage(choices, strikes)
  const known = byStoppage(saved.stoppages, strikes)
  const current = stoppagesOf(strikes).filter(({ lastDay }) => lastDay >= romeDay(now))
  const watches = yield* mapInSteps(current, (stoppage) => {
    const settings = (chosen.get(stoppage) ?? []).map(({ setting }) => setting)
    return watchOf(stoppage, settings, preferences)
  })
  const parts = yield* mapInSteps(watches, (watch) => {
    const { stoppage } = watch
    const dues = isScheduled(stoppage) ? stoppageDues(watch, situation) : []
    // Of several that have become one, what the user knows best counts.
    const [before] = sortedBy(known.get(stoppage) ?? [], (one) =>
      [isLive(one.standing), wasTold(one, situation), one.key === stoppage.key].map((is) => Number(!is)),
    )
    return { dues, ...reviewStoppage(watch, dues, before, situation) }
  })
  const missing = (known.get(undefined) ?? []).filter(({ standing }) => standing.end > now)
  return [...parts, ...missing.map((before) => planMissing(before, situation))]
}

function planTrips(situation: Situation): Steps<Part<KnownTrip>[][]> {
  const { strikes, preferences, saved, now } = situation
  const known = new Map(saved.trips.map((one) => [one.trip, one]))
  const lastNight = strikes.reduce((last, { lastDay }) => Math.max(last, lastDay + 1), 0)
  return mapInSteps(datedTrips(preferences, romeDay(now)), (trip): Part<KnownTrip>[] => {
    const before = known.get(tripKey(trip))
    // Beyond the last strike there is nothing to judge, so far-off trips cost next to nothing.
    if (parseDay(trip.date!) > lastNight && !before?.noticeIds.length && !before?.held)
      return [
        {
          dues: [],
          news: [],
          known: [{ trip: tripKey(trip), outcome: NO_STRIKE, noticeIds: [], held: null }],
        },
      ]
    const watch = tripWatch(trip, situation)
    return watch.end > now
      ? [{ dues: tripDues(watch, situation), ...reviewTrip(watch, before, situation) }]
      : []
  })
}

export function* planInSteps(input: PlanInput): Steps<Plan> {
  const { preferences, saved, permitted } = input
  const choices = currentChoices(input)
  const stoppages = yield* planStoppages(choices, input)
  const trips = (yield* planTrips(input)).flat()
  const dues = [...trips, ...stoppages].flatMap((one) => one.dues)
  const news = [...trips, ...stoppages].flatMap((one) => one.news)
  const urgent = news.filter(({ fireAt }) => fireAt === null)
  const messages = permitted && urgent.length > 0 ? [newsMessage(urgent, input)] : []
  const notifications = permitted ? yield* notificationsOf(dues, news, MAX_PENDING, input) : []
  return {
    notifications,
    saved: {
      choices,
      reminders: dues.map((due) => reminderOf(due, notifications, permitted)),
      stoppages: stoppages.flatMap((one) => one.known),
      trips: trips.flatMap((one) => one.known),
      basis: basisOf(preferences),
      sources: input.sources,
      newsSent: saved.newsSent + messages.length,
      outbox: permitted ? [...saved.outbox, ...messages] : [],
    },
  }
}

export const planReminders = (input: PlanInput): Plan => finish(planInSteps(input))
