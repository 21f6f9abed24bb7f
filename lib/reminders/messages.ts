// A notification gives the same answer as Today would: the user's own service first, and when it runs.
import { leadAmong, leadAt, type Lead } from '@/lib/answers/lead'
import { groupBy, unique } from '@/lib/lists'
import { modesOf } from '@/lib/strikes/lanes'
import type { ServiceHours } from '@/lib/strikes/services'
import { isWindow } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import { concernOf, isYours } from '@/lib/travel/concern'
import { generalStrikeAfter, keptOnBy } from '@/lib/travel/overlaps'
import { stoppageKey, type Stoppage } from '@/lib/travel/stoppages'
import { dayText } from '@/lib/wording/dates'
import { departureText } from '@/lib/wording/departures'
import { hoursText, rangeText } from '@/lib/wording/hours'
import { leadRemarks, leadSentence } from '@/lib/wording/lead'
import { companiesNamed, coverageTitle, placeText, strikeName } from '@/lib/wording/titles'
import { tripName, verdictText } from '@/lib/wording/trips'
import { capitalised, type Wording } from '@/lib/wording/wording'
import type { Message, Standing } from './model'
import type { News } from './news'
import { addsTo, risksOf } from './risks'
import { mainDay, type Due } from './times'
import { daysOf, type Situation, type StrikeDay, type TripWatch } from './watches'

type Context = Situation & { wording: Wording }

/** What is said about one strike or trip on one day. */
type Block = { lines: string[]; strikeId?: string; tripId?: string }

type Section = { title: string; blocks: Block[] }

const MAX_BLOCKS = 4
const MAX_SERVICES = 3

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

const momentOn = (day: Day, at: Instant) => Math.max(at, romeInstant(day))

const dated = (wording: Wording, day: Day, { lines: [first, ...rest], ...block }: Block): Block => ({
  ...block,
  lines: [`${capitalised(dayText(wording, day, 'short'))} · ${first}`, ...rest],
})

const whoText = (wording: Wording, { notices: [notice] }: Stoppage) =>
  `${strikeName(wording, notice)} (${placeText(wording, notice, 2)})`

const nameBlock = (wording: Wording, stoppage: Stoppage): Block =>
  dated(wording, mainDay(stoppage), { lines: [whoText(wording, stoppage)], strikeId: stoppage.notices[0].id })

function leadBlock(wording: Wording, lead: Lead, moment: Instant): Block {
  const { notice, service } = lead
  const source = [
    strikeName(wording, notice),
    placeText(wording, notice, 2),
    hoursText(wording, service.segments),
  ]
  return {
    lines: [leadSentence(wording, lead, moment), [...source, ...leadRemarks(wording, lead)].join(' · ')],
    strikeId: notice.id,
  }
}

/** A block for each of a day's stoppages. Today's own lead comes first, when it is among them. */
function dayBlocks(days: StrikeDay[], at: Instant, { strikes, preferences, wording }: Context): Block[] {
  const moment = momentOn(days[0]!.day, at)
  const concerns = days.map(({ concern }) => concern)
  const isOf = (lead: Lead | null | undefined, { key }: Stoppage) => lead && stoppageKey(lead.notice) === key
  const todays = leadAt(strikes, preferences, moment)
  const first = concerns.some(({ stoppage }) => isOf(todays, stoppage)) ? todays : leadAmong(concerns, moment)
  const others = concerns
    .filter(({ stoppage }) => !isOf(first, stoppage))
    .map((concern): Block => {
      const lead = leadAmong([concern], moment)
      if (lead) return leadBlock(wording, lead, moment)
      const spared = concern.lanes.length === 0 ? ` ${wording.t('miss.noTransport')}` : ''
      return {
        lines: [`${whoText(wording, concern.stoppage)}.${spared}`],
        strikeId: concern.stoppage.notices[0].id,
      }
    })
  return first ? [leadBlock(wording, first, moment), ...others] : others
}

function tripBlock({ trip, status }: TripWatch, at: Instant, { strikes, wording }: Context): Block {
  const { departure, verdict, segments, delays, noticeIds } = status
  const notice = strikes.find(({ id }) => id === noticeIds[0])
  const hours = segments.length > 0 ? segments : delays
  const answer =
    departure !== null && notice
      ? departureText(wording, { ...status, departure }, at)
      : `${verdictText(wording, verdict === 'clear' ? 'clearSoFar' : verdict)}.`
  const source = notice && [
    strikeName(wording, notice),
    placeText(wording, notice, 2),
    ...(hours.length > 0 ? [hoursText(wording, hours)] : []),
  ]
  return {
    lines: [`${tripName(wording, trip)}: ${answer}`, ...(source ? [source.join(' · ')] : [])],
    strikeId: notice?.id,
    tripId: trip.id,
  }
}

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

function stopsTrainsOnEve({ day, concern }: StrikeDay, at: Instant, { strikes }: Context): boolean {
  const isAhead = at < romeInstant(day)
  return (
    isAhead &&
    modesOf(concern.lanes).includes('train') &&
    generalStrikeAfter(strikes, day - 1) === concern.stoppage
  )
}

function reminderSection(dues: Due[], at: Instant, context: Context): Section {
  const { wording, zone } = context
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
    if (own.some((one) => stopsTrainsOnEve(one, at, context)))
      all[0]!.lines.push(wording.t('caution.trainsOnEve'))
    return index === 0 ? all : all.map((block) => dated(wording, date, block))
  })
  const ahead = dates[0]! - zone.dayAt(at)
  const when = ahead <= 0 ? 'today' : ahead === 1 ? 'tomorrow' : 'later'
  return { title: wording.t(`notification.${when}`, { day: dayText(wording, dates[0]!) }), blocks }
}

const daysLeft = (stoppage: Stoppage, at: Instant, { preferences }: Context) =>
  daysOf(stoppage, preferences, romeDay(at)).filter(({ end }) => end > at)

function nextDayBlocks(stoppage: Stoppage, at: Instant, context: Context): Block[] {
  const [next] = daysLeft(stoppage, at, context)
  if (!next) return [nameBlock(context.wording, stoppage)]
  return dayBlocks([next], at, context).map((block) => dated(context.wording, next.day, block))
}

function serviceText(wording: Wording, { covers, segments }: ServiceHours, implied: string[]): string {
  const windows = (['guaranteed', 'usual'] as const).flatMap((kind) => {
    const hours = segments.filter((one) => one.kind === kind).map((one) => rangeText(wording, one))
    return hours.length > 0 ? wording.t(`notification.${kind}`, { hours: hours.join(', ') }) : []
  })
  return [`${coverageTitle(wording, covers, implied)}: ${hoursText(wording, segments)}.`, ...windows].join(
    ' ',
  )
}

/** The whole hours of the services that changed, since the change may lie beyond what one sentence says. */
function changedBlocks(stoppage: Stoppage, knew: Standing, at: Instant, context: Context): Block[] {
  const { wording } = context
  const days = daysLeft(stoppage, at, context)
  const changedOn = ({ services }: StrikeDay) =>
    services.filter((one) => addsTo(knew.risks, risksOf(one), at))
  const day = days.find((one) => changedOn(one).length > 0)
  if (!day) return nextDayBlocks(stoppage, at, context)
  const [notice] = stoppage.notices
  const services = changedOn(day).slice(0, MAX_SERVICES)
  const lines = [
    whoText(wording, stoppage),
    ...services.map((service) => serviceText(wording, service, companiesNamed(notice))),
  ]
  return [dated(wording, day.day, { lines, strikeId: notice.id })]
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
    .filter((other) => daysLeft(other, at, context).length > 0)
    .flatMap((other) => nextDayBlocks(other, at, context))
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
