// What a notification says of one strike or trip: the same answer as Today would give.
import { alertsOf, noticeBehind } from '@/lib/answers/alerts'
import { common, intersects, unique } from '@/lib/lists'
import { narrowed } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { servicesOn, type ServiceHours } from '@/lib/strikes/services'
import type { Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import type { Concern } from '@/lib/travel/concern'
import { serviceStatuses, statusesAt } from '@/lib/travel/status'
import { stoppageKey, type Stoppage } from '@/lib/travel/stoppages'
import { dayText } from '@/lib/wording/dateText'
import { departureReason, departureText } from '@/lib/wording/departures'
import { hoursText, rangeText } from '@/lib/wording/hours'
import { alertText } from '@/lib/wording/alertText'
import { companiesNamed, coverageTitle, coveredModesText, placeText, strikeName } from '@/lib/wording/titles'
import { tripName, verdictText } from '@/lib/wording/tripText'
import { capitalised, type Wording } from '@/lib/wording/wording'
import type { Standing } from './model'
import { addsTo, risksOf } from './risks'
import { mainDay } from './times'
import { daysOf, type Situation, type StrikeDay, type TripWatch } from './watches'

export type Context = Situation & { wording: Wording }

/** What is said about one strike or trip on one day. */
export type Block = { lines: string[]; strikeId?: string; tripId?: string }

const MAX_SERVICES = 3

const momentOn = (day: Day, at: Instant) => Math.max(at, romeInstant(day))

export const dated = (wording: Wording, day: Day, { lines: [first, ...rest], ...block }: Block): Block => ({
  ...block,
  lines: [`${capitalised(dayText(wording, day, 'short'))} · ${first}`, ...rest],
})

const whoText = (wording: Wording, { notices: [notice] }: Stoppage) =>
  `${strikeName(wording, notice)} (${placeText(wording, notice, 2)})`

export const nameBlock = (wording: Wording, stoppage: Stoppage): Block =>
  dated(wording, mainDay(stoppage), { lines: [whoText(wording, stoppage)], strikeId: stoppage.notices[0].id })

const sourceText = (wording: Wording, notice: Strike, hours: Segment[]) =>
  [strikeName(wording, notice), placeText(wording, notice, 2), hoursText(wording, hours)]
    .filter(Boolean)
    .join(' · ')

/** Today's alerts about some stoppages. Their hours take in every strike, or "runs until" could be untrue. */
const alertsAbout = (concerns: Concern[], moment: Instant, { strikes, preferences }: Context) =>
  alertsOf(statusesAt(strikes, preferences, moment)).filter((alert) =>
    (alert.kind === 'service' ? [alert.cause] : alert.kind === 'departure' ? alert.status.services : []).some(
      ({ stoppageKeys }) => concerns.some(({ stoppage }) => stoppageKeys.includes(stoppage.key)),
    ),
  )

function sourceOf(wording: Wording, { concern, day }: StrikeDay, moment: Instant) {
  const [service] = serviceStatuses(concern.lanes, day, moment)
  const notice = service?.notice ?? concern.stoppage.notices[0]
  return { service, source: sourceText(wording, notice, service?.segments ?? []), strikeId: notice.id }
}

/** "Trains · TRENITALIA · all Italy · 09:00–17:00" */
function briefBlock(wording: Wording, day: StrikeDay, moment: Instant): Block {
  const { service, source, strikeId } = sourceOf(wording, day, moment)
  const lines = service
    ? [`${capitalised(coveredModesText(wording, service.covers))} · ${source}`]
    : [source, wording.t('miss.noTransport')]
  return { lines, strikeId }
}

/** One sentence about the lead service, then a line for each of a day's stoppages. */
export function dayBlocks(days: StrikeDay[], at: Instant, context: Context): Block[] {
  const { wording } = context
  const moment = momentOn(days[0]!.day, at)
  const alerts = alertsAbout(
    days.map(({ concern }) => concern),
    moment,
    context,
  )
  const notice = alerts[0] && noticeBehind(alerts[0])
  const isLead = ({ concern }: StrikeDay) => concern.stoppage.key === (notice && stoppageKey(notice))
  return [...days.filter(isLead), ...days.filter((one) => !isLead(one))].map((one, index) => {
    if (!notice || index > 0) return briefBlock(wording, one, moment)
    const { source, strikeId } = sourceOf(wording, one, moment)
    const said = alerts
      .filter(({ kind }, at) => at === 0 || kind === 'departure')
      .map((alert) => alertText(wording, alert, moment))
    return {
      lines: [...said.map(({ headline, detail }) => [headline, detail].filter(Boolean).join('. ')), source],
      strikeId,
    }
  })
}

function tripAnswer(wording: Wording, { status }: TripWatch, at: Instant): string {
  const { departure, verdict, basis, notices } = status
  if (notices.length === 0) return wording.t('notification.noStrike')
  if (departure !== null)
    return [`${departureText(wording, status, status.trip.time!)}.`, departureReason(wording, status, at)]
      .filter(Boolean)
      .join(' ')
  return `${verdictText(wording, basis === 'usual' ? basis : verdict)}.`
}

export function tripBlock(watch: TripWatch, at: Instant, { wording }: Context): Block {
  const { segments, delays, notices } = watch.status
  const [notice] = notices
  return {
    lines: [
      wording.t('answer.labelled', {
        name: tripName(wording, watch.trip),
        text: tripAnswer(wording, watch, at),
      }),
      ...(notice ? [sourceText(wording, notice, segments.length > 0 ? segments : delays)] : []),
    ],
    strikeId: notice?.id,
    tripId: watch.trip.id,
  }
}

const daysLeft = (stoppage: Stoppage, at: Instant, { preferences }: Context) =>
  daysOf(stoppage, preferences, romeDay(at)).filter(({ end }) => end > at)

export function nextDayBlocks(stoppage: Stoppage, at: Instant, context: Context): Block[] {
  const [next] = daysLeft(stoppage, at, context)
  if (!next) return [nameBlock(context.wording, stoppage)]
  return dayBlocks([next], at, context).map((block) => dated(context.wording, next.day, block))
}

/** What `other` does on the day, and to the transport, of a strike that is off. */
export function stillOnBlocks(off: Stoppage, other: Stoppage, at: Instant, context: Context): Block[] {
  const modes = off.notices.flatMap((notice) => notice.modes)
  const days = daysLeft(other, at, context).flatMap((one) => {
    const lanes = one.concern.lanes.flatMap((lane) =>
      intersects(lane.covers.modes, modes) ? narrowed(lane, { modes: common(lane.covers.modes, modes) }) : [],
    )
    const services = servicesOn(lanes, one.day)
    return services.length > 0 && off.firstDay <= one.day && one.day <= off.lastDay
      ? { ...one, concern: { ...one.concern, lanes } }
      : []
  })
  const shared = days.find(({ day }) => day === mainDay(off)) ?? days[0]
  if (!shared) return []
  return [dated(context.wording, shared.day, briefBlock(context.wording, shared, momentOn(shared.day, at)))]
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
export function changedBlocks(stoppage: Stoppage, knew: Standing, at: Instant, context: Context): Block[] {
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
    ...unique(services.map((service) => serviceText(wording, service, companiesNamed(notice)))),
  ]
  return [dated(wording, day.day, { lines, strikeId: notice.id })]
}
