// From strikes, preferences, what the user has set and the time to the notifications that should exist.
import hash from '@emotion/hash'
import { groupBy, type Group } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import type { Preferences } from '@/lib/storage/preferencesSchema'
import type { Strike } from '@/lib/strikes/model'
import { MINUTE, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { isScheduled, stoppagesOf } from '@/lib/travel/stoppages'
import type { Wording } from '@/lib/wording/wording'
import { anchorOf, byStoppage, stoppageAt } from './anchors'
import type { PlannedNotification } from './applyPlan'
import { compose } from './messages'
import type { Choice, Message, Reminder, SavedReminders } from './model'
import { NEWS_KEEPS, basisOf, reviewStoppage, reviewTrip, tripKey, type News } from './news'
import { moved, stoppageDues, tripDues, type Bell, type Due } from './times'
import { tripsAhead, watchOf, type Situation } from './watches'

/** iOS keeps only 64 pending notifications for an app. */
export const MAX_PENDING = 60
/** What the user set for strikes that have left the feed is kept, since a wrong clock can hide them for a while. */
const MAX_ORPHANS = 100

export type PlanInput = Situation & { permitted: boolean; wording: Wording }

export type Plan = {
  saved: SavedReminders
  /** Nearest first, from those that are due and still of use. */
  notifications: PlannedNotification[]
}

/** The user's choices, anchored to their stoppages as these now are. */
export function currentChoices(situation: Situation): Choice[] {
  const { strikes, saved } = situation
  const orphans = saved.choices.filter((choice) => !stoppageAt(choice, strikes))
  const dropped = orphans.slice(0, -MAX_ORPHANS)
  return saved.choices.flatMap((choice) => {
    const stoppage = stoppageAt(choice, strikes)
    if (!stoppage) return dropped.includes(choice) ? [] : choice
    const { setting } = choice
    const moves = setting.kind === 'custom' && isScheduled(stoppage)
    return { ...anchorOf(stoppage), setting: moves ? moved(setting, stoppage, situation) : setting }
  })
}

type Ring = Bell & { due?: Due; news?: News }

const texts = memoByObject((_strikes: readonly Strike[]) =>
  memoByObject((_preferences: Preferences) => new Map<string, Omit<Message, 'id'>>()),
)

/** Wording is most of a plan's work, and most plans repeat the last. */
function reminderText(dues: Due[], at: Instant, input: PlanInput): Omit<Message, 'id'> {
  const { strikes, preferences, wording, zone } = input
  const subjects = dues.map(({ kind, day, watch, trip }) => [kind, day, watch?.stoppage.key, trip?.trip.id])
  const key = JSON.stringify([wording.language, at, zone.dayAt(at), zone.minutesAt(at), subjects])
  const known = texts(strikes)(preferences)
  if (!known.has(key)) known.set(key, compose(dues, [], at, input))
  return known.get(key)!
}

const isSlot = ({ name }: Bell) => /^(evening|morning):/.test(name)

/** What rings in one minute is one notification, under the name of its slot if it has one. */
function notificationOf(rings: Group<Ring>, input: PlanInput): PlannedNotification[] {
  const { name, fireAt } = rings.find(isSlot) ?? rings[0]
  const useful = rings.filter(({ usefulUntil }) => usefulUntil > input.now)
  if (useful.length === 0) return []
  // One that is going off keeps its text, and so its id. One that was missed speaks of now.
  const at = input.now - fireAt < MINUTE ? fireAt : input.now
  const dues = useful.flatMap(({ due }) => due ?? [])
  const news = useful.flatMap((ring) => ring.news ?? [])
  const text = news.length > 0 ? compose(dues, news, at, input) : reminderText(dues, at, input)
  const usefulUntil = Math.max(...useful.map((ring) => ring.usefulUntil))
  return [{ ...text, name, id: `${name}:${fireAt}:${hash(JSON.stringify(text))}`, fireAt, usefulUntil }]
}

function notificationsOf(dues: Due[], news: News[], input: PlanInput): PlannedNotification[] {
  const rings: Ring[] = [
    ...dues.map((due) => ({ ...due, due })),
    ...news.flatMap(({ fireAt }, index) =>
      fireAt === null
        ? []
        : { name: `at:${fireAt}`, fireAt, usefulUntil: fireAt + NEWS_KEEPS, news: news[index] },
    ),
  ]
  const minutes = groupBy(
    rings.sort((a, b) => a.fireAt - b.fireAt),
    ({ fireAt }) => Math.floor(fireAt / MINUTE),
  )
  const dueCount = minutes.filter(([{ fireAt }]) => fireAt <= input.now).length
  return minutes.slice(0, dueCount + MAX_PENDING).flatMap((group) => notificationOf(group, input))
}

/** All that one sync brings is one message. Its id says what it is about, whenever and however it is worded. */
function newsMessage(news: News[], input: PlanInput): Message {
  const subjects = news.map(({ kind, watch, trip }) => `${kind}${watch?.stoppage.key ?? trip?.trip.id}`)
  const id = `news:${input.saved.newsSent}:${hash(subjects.join())}`
  return { ...compose([], news, input.now, input), id }
}

function reminderOf(due: Due, notifications: PlannedNotification[], enabled: boolean): Reminder {
  const { kind, name, fireAt, setting, watch, trip } = due
  return {
    id: `${watch ? watch.stoppage.notices[0].id : trip.trip.id}:${kind}:${fireAt}`,
    strikeId: watch ? watch.stoppage.notices[0].id : trip.status.noticeIds[0]!,
    kind,
    name,
    fireAt: new Date(fireAt).toISOString(),
    offsetMinutes: setting?.kind === 'beforeStart' ? setting.minutes : null,
    notificationId: notifications.find((one) => Math.abs(one.fireAt - fireAt) < MINUTE)?.id ?? null,
    enabled,
  }
}

export function planReminders(input: PlanInput): Plan {
  const { strikes, preferences, saved, permitted, now } = input
  const choices = currentChoices(input)
  const chosen = byStoppage(choices, strikes)
  const known = byStoppage(saved.stoppages, strikes)
  const stoppages = stoppagesOf(strikes)
    .filter(({ lastDay }) => lastDay >= romeDay(now))
    .map((stoppage) => {
      const settings = (chosen.get(stoppage) ?? []).map(({ setting }) => setting)
      const watch = watchOf(stoppage, settings, preferences)
      const dues = isScheduled(stoppage) ? stoppageDues(watch, input) : []
      const entries = known.get(stoppage) ?? []
      const before = entries.find(({ key }) => key === stoppage.key) ?? entries[0]
      return { dues, ...reviewStoppage(watch, dues, before, input) }
    })
  const knownTrips = new Map(saved.trips.map((one) => [one.trip, one]))
  const trips = tripsAhead(input).map((trip) => ({
    dues: tripDues(trip, input),
    ...reviewTrip(trip, knownTrips.get(tripKey(trip.trip)), input),
  }))

  const dues = [...trips, ...stoppages].flatMap((one) => one.dues)
  const news = [...trips, ...stoppages].flatMap((one) => one.news)
  const urgent = news.filter(({ fireAt }) => fireAt === null)
  const messages = permitted && urgent.length > 0 ? [newsMessage(urgent, input)] : []
  const notifications = permitted ? notificationsOf(dues, news, input) : []
  return {
    notifications,
    saved: {
      choices,
      reminders: dues.map((due) => reminderOf(due, notifications, permitted)),
      stoppages: [
        ...(known.get(undefined) ?? []).filter(({ standing }) => standing.end > now),
        ...stoppages.flatMap((one) => one.known),
      ],
      trips: trips.flatMap((one) => one.known),
      basis: basisOf(preferences),
      newsSent: saved.newsSent + messages.length,
      outbox: permitted ? [...saved.outbox, ...messages] : [],
    },
  }
}
