// Puts the reminders and news of one minute into one notification.
import { groupBy, unique } from '@/lib/lists'
import { isWindow } from '@/lib/strikes/timeline'
import type { Instant } from '@/lib/time/days'
import { romeDay, romeMinutes } from '@/lib/time/rome'
import { concernOf, isYours } from '@/lib/travel/concern'
import { keptOnBy } from '@/lib/travel/overlaps'
import { statusesAt } from '@/lib/travel/status'
import { dayText } from '@/lib/wording/dateText'
import {
  changedBlocks,
  dated,
  dayBlocks,
  stillOnBlocks,
  nameBlock,
  nextDayBlocks,
  tripBlock,
  type Block,
  type Context,
} from './blocks'
import type { Message } from './model'
import type { News } from './news'
import type { Due } from './times'
import { daysOf, type StrikeDay } from './watches'

type Section = { title: string; blocks: Block[] }

const MAX_BLOCKS = 4
/** The first kind among a sync's news gives the title, so that good news never hides bad. */
const KINDS = [
  'tripWorse',
  'announced',
  'affects',
  'changed',
  'stillOn',
  'tripBetter',
  'spared',
  'calledOff',
] as const

const stopsBeforeMidnight = ({ services }: StrikeDay, at: Instant) =>
  services.some(({ segments }) => segments.some((segment) => segment.end > at && !isWindow(segment)))

/** At 20:00, "tomorrow until 21:00" alone would make tonight's trains look safe. */
function daysSpokenOf({ watch, day, setting }: Due, at: Instant, { preferences }: Context): StrikeDay[] {
  if (!watch) return []
  const today = romeDay(at)
  return daysOf(watch.stoppage, setting ? preferences : watch.travel, Math.min(today, day)).filter(
    (one) => one.day === day || (one.day === today && stopsBeforeMidnight(one, at)),
  )
}

function reminderSection(dues: Due[], at: Instant, context: Context): Section {
  const { strikes, preferences, wording, zone } = context
  const trips = unique(dues.flatMap(({ trip }) => trip ?? []))
  const spoken = dues.flatMap((due) => daysSpokenOf(due, at, context))
  const days = groupBy(spoken, ({ day, concern }) => `${day}${concern.stoppage.key}`).map(([one]) => one)
  const dates = unique([...trips.map(({ status }) => status), ...days].map(({ day }) => day)).sort(
    (a, b) => a - b,
  )
  const blocks = dates.flatMap((date, index) => {
    const own = days.filter(({ day }) => day === date)
    const all = [
      ...trips.filter(({ status }) => status.day === date).map((trip) => tripBlock(trip, at, context)),
      ...(own.length > 0 ? dayBlocks(own, at, context) : []),
    ]
    if (date === romeDay(at) + 1 && statusesAt(strikes, preferences, at).some(({ eve }) => eve))
      all[0]!.lines.push(wording.t('caution.trainsOnEve'))
    return index === 0 ? all : all.map((block) => dated(wording, date, block))
  })
  const ahead = dates[0]! - zone.dayAt(at)
  const when = ahead <= 0 ? 'today' : ahead === 1 ? 'tomorrow' : 'later'
  return { title: wording.t(`notification.${when}`, { day: dayText(wording, dates[0]!) }), blocks }
}

type Told = { kind: (typeof KINDS)[number]; blocks: Block[] }

function toldOf(news: News, at: Instant, context: Context): Told[] {
  const { strikes, preferences, wording } = context
  if (news.trip) {
    return [
      { kind: news.kind, blocks: [dated(wording, news.trip.status.day, tripBlock(news.trip, at, context))] },
    ]
  }
  const { kind, knew, watch } = news
  const { stoppage } = watch
  if (kind === 'changed') return [{ kind, blocks: changedBlocks(stoppage, knew!, at, context) }]
  if (kind !== 'calledOff' && kind !== 'spared')
    return [{ kind, blocks: nextDayBlocks(stoppage, at, context) }]
  const stillOn = keptOnBy(stoppage, strikes, preferences)
    .filter((other) => knew?.level !== 'yours' || isYours(concernOf(other, preferences)))
    .flatMap((other) => stillOnBlocks(stoppage, other, at, context))
  return [
    { kind, blocks: [nameBlock(wording, stoppage)] },
    { kind: 'stillOn', blocks: stillOn },
  ]
}

function newsSections(news: News[], at: Instant, context: Context): Section[] {
  const told = news.flatMap((one) => toldOf(one, at, context))
  return KINDS.map((kind) => ({
    title: context.wording.t(`notification.${kind}`),
    blocks: told.flatMap((one) => (one.kind === kind ? one.blocks : [])),
  }))
}

/** One notification for some reminders and news, to be read at `at`. Later sections keep their titles as lines. */
export function compose(dues: Due[], news: News[], at: Instant, context: Context): Omit<Message, 'id'> {
  const { wording, zone } = context
  const sections = [
    ...(dues.length > 0 ? [reminderSection(dues, at, context)] : []),
    ...newsSections(news, at, context),
  ].filter(({ blocks }) => blocks.length > 0)
  const lines = sections.flatMap(({ title, blocks }, index) => {
    const texts = unique(blocks.map((block) => block.lines.join('\n')))
    const more = texts.length - MAX_BLOCKS
    return [
      ...(index > 0 ? [wording.t('notification.heading', { title })] : []),
      ...texts.slice(0, MAX_BLOCKS),
      ...(more > 0 ? [wording.t('notification.more', { more })] : []),
    ]
  })
  const isAbroad = zone.minutesAt(at) !== romeMinutes(at)
  const { title, blocks } = sections[0]!
  return {
    title,
    body: [...lines, ...(isAbroad ? [wording.t('date.italianTime')] : [])].join('\n'),
    strikeId: blocks[0]!.strikeId,
    tripId: blocks[0]!.tripId,
  }
}
