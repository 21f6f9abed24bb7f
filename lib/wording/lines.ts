// A metro line's state in words.
import { operatorWithId } from '@/constants/operators'
import type { MetroLine } from '@/constants/metroLines'
import { unique } from '@/lib/lists'
import type { LinePhase, LineState } from '@/lib/metro/status'
import { laneOf } from '@/lib/strikes/lanes'
import { dayText } from './dates'
import { endTime, hoursText, untilText, usualWindowsNote } from './hours'
import { laneTitle } from './names'
import type { Wording } from './wording'

export type ShownStatus = LinePhase['status'] | 'unsure'

/** Old data can still show a strike, but cannot vouch for its absence. */
export const shownStatus = ({ phase }: LineState, isDoubtful: boolean): ShownStatus =>
  isDoubtful && phase.status === 'runs' ? 'unsure' : phase.status

export const operatorName = (line: MetroLine): string => operatorWithId(line.operatorId)!.name

function nextStrikeText(wording: Wording, { next, day }: LineState): string | null {
  if (!next) return null
  return next.day === day + 1
    ? wording.t('line.tomorrow', { hours: hoursText(wording, next.segments) })
    : wording.t('today.next', { day: dayText(wording, next.day) })
}

/** The line's second line: why it has its status, and until when. */
export function phaseText(wording: Wording, state: LineState, isDoubtful: boolean): string {
  const { t } = wording
  const { phase } = state
  if ('until' in phase)
    return t(`line.${phase.reason}`, { until: untilText(wording, phase.until, state.day) })
  if (phase.reason === 'ended') return t('line.ended', { time: endTime(phase.at) })
  if (phase.reason !== 'quiet') return t(`line.${phase.reason}`)
  return nextStrikeText(wording, state) ?? t(isDoubtful ? 'line.stale' : 'line.quiet')
}

/** What qualifies the status: what comes next, and how sure it is that this line takes part. */
export function lineNotes(wording: Wording, state: LineState): string[] {
  const { t } = wording
  const { phase, today, line, next, day } = state
  const operator = operatorName(line)
  const notes = []
  if (state.lastNight && phase.reason === 'notBegun') notes.push(`${t('line.lastNight')}.`)
  if (phase.status === 'guaranteed' && phase.thenAtRisk) notes.push(t('line.thenAtRisk'))
  if (phase.status === 'strike' && phase.thenGuaranteed) notes.push(t('line.thenGuaranteed'))
  if ('until' in phase) {
    if (today.every(({ strike }) => strike.sectorWide)) notes.push(t('line.notNamed', { operator }))
    const limits = today.map(({ strike, lane, aimedAtLine }) => {
      if (!aimedAtLine) {
        const part = laneOf(lane.service, lane.service.modes, null)
        return t('line.otherPart', {
          operator: `${operator} (${laneTitle(wording, [part])})`,
          part: lane.service.label ?? '',
        })
      }
      return strike.limitedTo && t('line.limited', { part: strike.limitedTo })
    })
    if (limits.every(Boolean)) notes.push(...limits)
    notes.push(...today.map(({ lane }) => lane.usual && usualWindowsNote(wording, lane.usual)))
  }
  if (phase.reason !== 'quiet' && next?.day === day + 1) notes.push(nextStrikeText(wording, state))
  return unique(notes).flatMap((note) => note || [])
}
