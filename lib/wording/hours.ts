import type { UsualWindows } from '@/constants/operators'
import { unique } from '@/lib/lists'
import type { Lane } from '@/lib/strikes/lanes'
import type { Span, Strike } from '@/lib/strikes/model'
import { isWholeDays, lastEnd } from '@/lib/strikes/spans'
import type { Edge, Segment } from '@/lib/strikes/timeline'
import { MINUTE, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeMinutes, romeTime } from '@/lib/time/rome'
import { dayText } from './dates'
import { capitalised, type Wording } from './wording'

/** An end at midnight belongs to the day that it closes. */
export const endTime = (end: Instant): string => (romeMinutes(end) === 0 ? '24:00' : romeTime(end))

export function rangeText({ t }: Wording, segment: Segment): string {
  if (isWholeDays(segment)) return t('hours.allDay')
  const from = segment.fromServiceStart ? t('hours.serviceStart') : romeTime(segment.start)
  return `${from}–${segment.toServiceEnd ? t('hours.serviceEnd') : endTime(segment.end)}`
}

export function segmentSentence(wording: Wording, segment: Segment): string {
  const { t } = wording
  const form = segment.toServiceEnd || isWholeDays(segment) ? 'afterWords' : 'afterTimes'
  return capitalised(
    t(`timeline.${form}`, { hours: rangeText(wording, segment), state: t(`timeline.${segment.kind}`) }),
  )
}

/** The strike hours of a day in a few words. Usual windows do not break them up, since the notice has none. */
export function hoursText(wording: Wording, segments: Segment[]): string {
  const { t } = wording
  if (
    !segments.some((segment) => segment.kind === 'risk') &&
    segments.some((segment) => segment.kind === 'unknown')
  )
    return t('hours.unknown')
  const ranges: Segment[] = []
  for (const segment of segments) {
    const last = ranges.at(-1)
    if (segment.kind === 'guaranteed') continue
    if (last?.end === segment.start)
      ranges[ranges.length - 1] = { ...segment, start: last.start, fromServiceStart: last.fromServiceStart }
    else ranges.push(segment)
  }
  return (ranges.length > 0 ? ranges : segments)
    .map((range) =>
      range.runsOn && !isWholeDays(range)
        ? t('hours.from', { time: romeTime(range.start) })
        : rangeText(wording, range),
    )
    .join(', ')
}

export function untilText(wording: Wording, { at, inWords }: Edge, today: Day): string {
  const day = romeDay(at - 1)
  if (day !== today)
    return wording.t('hours.untilDay', { day: dayText(wording, day, 'short'), time: endTime(at) })
  return inWords ? wording.t('hours.untilServiceEnd') : wording.t('hours.until', { time: endTime(at) })
}

const COUNTDOWN_MINUTES = 3 * 60

/** Null while the moment is too far off for a countdown to help. */
export function timeLeftText({ t }: Wording, until: Instant, now: Instant): string | null {
  const left = Math.ceil((until - now) / MINUTE)
  if (left <= 0 || left > COUNTDOWN_MINUTES) return null
  return left < 60
    ? t('hours.leftMinutes', { minutes: left })
    : t('hours.leftHours', { hours: Math.floor(left / 60), minutes: left % 60 })
}

/** Windows from the operator table, where 00:00 is the start of service. */
export const tableHoursText = ({ t }: Wording, hours: string[]): string =>
  hours
    .map((window) => window.replace('00:00-', `${t('hours.serviceStart')}-`).replace(/-(?=\d)/, '–'))
    .join(', ')

export function usualWindowsNote(wording: Wording, usual: UsualWindows): string | null {
  if (usual.weak) return wording.t('timeline.weakNote', { hours: tableHoursText(wording, usual.hours) })
  return usual.hours.length === 0 ? wording.t('timeline.listNote') : null
}

/** What a reader must know about the windows of a timeline, drawn or not. */
export function windowNotes(wording: Wording, strike: Strike, lanes: Lane[], drawn: Segment[]): string[] {
  const { t } = wording
  const notes = lanes.flatMap(({ usual }) => (usual && usualWindowsNote(wording, usual)) ?? [])
  if (drawn.some((segment) => segment.kind === 'usual')) notes.unshift(t('timeline.usualNote'))
  const hasRailWindows = lanes.some(
    (lane) => lane.modes.includes('train') && (lane.usual?.hours.length || lane.service.windows.length),
  )
  if (strike.mainline && hasRailWindows) notes.push(t('timeline.trainNote'))
  if (strike.sectorWide && lanes.some((lane) => lane.modes.includes('bus') && lane.service.takesUsualWindows))
    notes.push(t('timeline.localNote'))
  return unique(notes)
}

/** A strike's start and end. Hours that nobody published are not shown as clock times. */
export function boundsText(wording: Wording, strike: Strike): { start: string; end: string } {
  const { t } = wording
  const [start, end] = [Date.parse(strike.startAt), Date.parse(strike.endAt)]
  const spans = strike.services.flatMap((service) => service.spans)
  const opening = spans.find((span) => span.start === start)
  const closing = spans.find((span) => lastEnd(span) === end)
  const on = (day: Day, span: Span | undefined, time: string) =>
    capitalised(`${dayText(wording, day)}, ${(span?.known ?? true) ? time : t('hours.unknown')}`)
  return {
    start: on(
      strike.firstDay,
      opening,
      opening?.fromServiceStart ? t('hours.serviceStart') : romeTime(start),
    ),
    end: on(strike.lastDay, closing, closing?.toServiceEnd ? t('hours.serviceEnd') : endTime(end)),
  }
}
