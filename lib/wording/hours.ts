import type { UsualWindows } from '@/constants/operators'
import type { Bound } from '@/lib/answers/stoppage'
import type { WindowNote } from '@/lib/answers/windowNotes'
import type { Edge } from '@/lib/strikes/outlook'
import { isWholeDays } from '@/lib/strikes/spans'
import { roundedUp, widened, type Segment } from '@/lib/strikes/timeline'
import { MINUTE, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeMinutes, romeTime } from '@/lib/time/rome'
import { dayText } from './dateText'
import { capitalised, type Wording } from './wording'

/** An end at midnight belongs to the day that it closes. */
export const endTime = (end: Instant): string => (romeMinutes(end) === 0 ? '24:00' : romeTime(end))

export function rangeText({ t }: Wording, segment: Segment): string {
  if (isWholeDays(segment)) return t('hours.allDay')
  const from = segment.fromServiceStart ? t('hours.serviceStart') : romeTime(segment.start)
  return `${from}–${segment.toServiceEnd ? t('hours.serviceEnd') : endTime(segment.end)}`
}

/** Unknown hours are drawn to the day's edges, which are no times that anybody published. */
function unknownRange(wording: Wording, segment: Segment): string {
  if (isWholeDays(segment)) return wording.t('hours.anyTime')
  if (romeMinutes(segment.start) === 0) return wording.t('hours.until', { time: romeTime(segment.end) })
  if (romeMinutes(segment.end) === 0) return wording.t('hours.from', { time: romeTime(segment.start) })
  return rangeText(wording, segment)
}

export function segmentSentence(wording: Wording, segment: Segment): string {
  const { t } = wording
  const hours = segment.kind === 'unknown' ? unknownRange(wording, segment) : rangeText(wording, segment)
  const form =
    /^\d.*\d$/.test(hours) || (segment.fromServiceStart && /\d$/.test(hours)) ? 'afterTimes' : 'afterWords'
  return capitalised(t(`timeline.${form}`, { hours, state: t(`timeline.${segment.kind}`) }))
}

/** The published strike hours of a day. Usual windows do not break them up, since the notice has none. */
function strikeRanges(segments: Segment[]): Segment[] {
  const ranges: Segment[] = []
  segments.forEach((segment, index) => {
    const isBesideUnknown = [segments[index - 1], segments[index + 1]].some(
      (other) => other?.kind === 'unknown',
    )
    if (segment.kind !== 'risk' && (segment.kind !== 'usual' || isBesideUnknown)) return
    const last = ranges.at(-1)
    const { end, toServiceEnd, runsOn } = segment
    if (last?.end === segment.start) Object.assign(last, { end, toServiceEnd, runsOn })
    else ranges.push({ ...segment })
  })
  return ranges
}

/** A day's strike hours in a few words. `runsOnUntil` is the end of those that go past midnight. */
export function hoursText(wording: Wording, segments: Segment[], runsOnUntil: Edge | null = null): string {
  const { t } = wording
  const ranges = strikeRanges(segments)
  const hasUnknown = segments.some(({ kind }) => kind === 'unknown')
  if (hasUnknown && ranges.length === 0) return t('hours.unknown')
  const hours = (ranges.length > 0 ? ranges : segments)
    .map((exact) => {
      const range = widened({ ...exact, kind: 'risk' })
      if (range.ranIn && !isWholeDays(range)) return t('hours.until', { time: endTime(range.end) })
      if (!range.runsOn || isWholeDays(range)) return rangeText(wording, range)
      const from = t('hours.from', { time: romeTime(range.start) })
      return runsOnUntil
        ? `${from} ${untilText(wording, { ...runsOnUntil, at: roundedUp(runsOnUntil.at) }, romeDay(range.start))}`
        : from
    })
    .join(', ')
  return hasUnknown ? t('hours.partlyUnknown', { hours }) : hours
}

/** A day's strike hours, with the usual windows that they leave out. */
export function dayHoursText(wording: Wording, segments: Segment[], runsOnUntil: Edge | null = null): string {
  const hours = hoursText(wording, segments, runsOnUntil)
  const windows = segments
    .filter(({ kind }) => kind === 'usual')
    .map(widened)
    .map((one) =>
      one.fromServiceStart ? wording.t('hours.until', { time: endTime(one.end) }) : rangeText(wording, one),
    )
  return windows.length > 0 ? wording.t('hours.butUsually', { hours, windows: windows.join(', ') }) : hours
}

export function untilText(wording: Wording, { at, inWords }: Edge, today: Day): string {
  const day = romeDay(at - 1)
  if (day > today)
    return wording.t('hours.untilDay', {
      day: dayText(wording, day, day - today > 5 ? 'short' : 'weekday'),
      time: endTime(at),
    })
  return inWords ? wording.t('hours.untilServiceEnd') : wording.t('hours.until', { time: endTime(at) })
}

const COUNTDOWN_MINUTES = 3 * 60

/** Null while the moment is too far off for a countdown to help. */
export function timeLeftText({ t }: Wording, until: Instant, now: Instant): string | null {
  const left = Math.ceil((until - now) / MINUTE)
  if (left <= 0 || left > COUNTDOWN_MINUTES) return null
  const [hours, minutes] = [Math.floor(left / 60), left % 60]
  if (hours === 0) return t('hours.leftMinutes', { minutes })
  return minutes === 0 ? t('hours.leftWholeHours', { hours }) : t('hours.leftHours', { hours, minutes })
}

/** Windows from the operator table, where 00:00 is the start of service. */
export const tableHoursText = ({ t }: Wording, hours: string[]): string =>
  hours
    .map((window) =>
      window.startsWith('00:00') ? t('hours.until', { time: window.slice(6) }) : window.replace('-', '–'),
    )
    .join(', ')

export const windowNoteText = (wording: Wording, note: WindowNote): string =>
  wording.t(`timeline.${note.kind}`, { hours: 'hours' in note ? tableHoursText(wording, note.hours) : '' })

/** Why some usual windows are not drawn, if they are not. */
export function undrawnText(wording: Wording, { weak, hours }: UsualWindows): string | null {
  if (weak) return windowNoteText(wording, { kind: 'weakNote', hours })
  return hours.length === 0 ? windowNoteText(wording, { kind: 'listNote' }) : null
}

export function boundText(
  wording: Wording,
  { day, at, inWords }: Bound,
  edge: 'serviceStart' | 'serviceEnd',
): string {
  const clock = (instant: Instant) => (edge === 'serviceEnd' ? endTime(instant) : romeTime(instant))
  const time = at === null ? wording.t('hours.unknown') : inWords ? wording.t(`hours.${edge}`) : clock(at)
  return capitalised(`${dayText(wording, day)}, ${time}`)
}
