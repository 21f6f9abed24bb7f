// Groups what rings by the minute, and gives each notification its name and id.
import hash from '@emotion/hash'
import { groupBy, type Group } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { mapInSteps, type Steps } from '@/lib/steps'
import type { Preferences } from '@/lib/storage/preferencesSchema'
import type { Strike } from '@/lib/strikes/model'
import { MINUTE, type Instant } from '@/lib/time/days'
import type { Wording } from '@/lib/wording/wording'
import type { PlannedNotification } from './applyPlan'
import { compose } from './messages'
import type { Message } from './model'
import { NEWS_KEEPS, type News } from './news'
import type { Bell, Due } from './times'
import type { Situation } from './watches'

type Context = Situation & { wording: Wording }
type Ring = Bell & { due?: Due; news?: News }

const texts = memoByObject((_strikes: readonly Strike[]) =>
  memoByObject((_preferences: Preferences) => new Map<string, Omit<Message, 'id'>>()),
)

/** Wording is most of a plan's work, and most plans repeat the last. */
function reminderText(dues: Due[], at: Instant, context: Context): Omit<Message, 'id'> {
  const { strikes, preferences, wording, zone } = context
  const subjects = dues.map(({ kind, day, watch, trip }) => [kind, day, watch?.stoppage.key, trip?.trip.id])
  const key = JSON.stringify([wording.language, at, zone.dayAt(at), zone.minutesAt(at), subjects])
  const known = texts(strikes)(preferences)
  if (!known.has(key)) known.set(key, compose(dues, [], at, context))
  return known.get(key)!
}

const isSlot = ({ name }: Bell) => /^(evening|morning):/.test(name)

/** What rings in one minute is one notification, under the name of its slot if it has one. */
function notificationOf(rings: Group<Ring>, context: Context): PlannedNotification[] {
  const { name, fireAt } = rings.find(isSlot) ?? rings[0]
  const useful = rings.filter(({ usefulUntil }) => usefulUntil > context.now)
  if (useful.length === 0) return []
  // One that is going off keeps its text, and so its id. One that was missed speaks of now.
  const at = context.now - fireAt < MINUTE ? fireAt : context.now
  const dues = useful.flatMap(({ due }) => due ?? [])
  const news = useful.flatMap((ring) => ring.news ?? [])
  const text = news.length > 0 ? compose(dues, news, at, context) : reminderText(dues, at, context)
  const usefulUntil = Math.max(...useful.map((ring) => ring.usefulUntil))
  return [{ ...text, name, id: `${name}:${fireAt}:${hash(JSON.stringify(text))}`, fireAt, usefulUntil }]
}

/** The nearest `most` to come, after those that are due and still of use. */
export function* notificationsOf(
  dues: Due[],
  news: News[],
  most: number,
  context: Context,
): Steps<PlannedNotification[]> {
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
  const dueCount = minutes.filter(([{ fireAt }]) => fireAt <= context.now).length
  const nearest = minutes.slice(0, dueCount + most)
  return (yield* mapInSteps(nearest, (group) => notificationOf(group, context))).flat()
}

/** All that one sync brings is one message. Its id says what it is about, whenever and however it is worded. */
export function newsMessage(news: News[], context: Context): Message {
  const subjects = news.map((one) => one.kind + (one.kind === 'trip' ? one.trip.trip.id : one.stoppage.key))
  const id = `news:${context.saved.newsSent}:${hash(subjects.join())}`
  return { ...compose([], news, context.now, context), id }
}
