// The one sentence about the lead service, for the banner and the reminders alike.
import { linesWithIds } from '@/constants/metroLines'
import { operatorWithId } from '@/constants/operators'
import type { Lead } from '@/lib/answers/lead'
import type { Outlook } from '@/lib/strikes/outlook'
import { closesDay } from '@/lib/strikes/safeHours'
import { isWindow, type Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeTime } from '@/lib/time/rome'
import { departureText } from './departures'
import { rangeText, untilText } from './hours'
import { coveredModesText, distinctions, exceptText, linesText, placeText } from './titles'
import { capitalised, type Wording } from './wording'

/** A line or a known operator by name, and anything else by its type and place. */
export function leadSubject(wording: Wording, { notice, service }: Lead): { text: string; isName: boolean } {
  const [first] = service.covers
  if (first.lineIds.length > 0) return { text: linesText(wording, linesWithIds(first.lineIds)), isName: true }
  const operator =
    first.companies.length === 1 ? operatorWithId(first.companies[0]!.operatorId ?? '') : undefined
  const named = operator && !operator.role ? operator : undefined
  const covers = service.covers.filter(({ companies }) => !named || companies[0]?.operatorId === named.id)
  const isRegional =
    notice.mainline && first.modes.join() === 'train' && service.segments.some(({ kind }) => kind === 'usual')
  const type = isRegional ? wording.t('lead.regionalTrains') : coveredModesText(wording, covers)
  const marks = distinctions(wording, covers)
  const withMarks = (text: string, all: string[]) => (all.length > 0 ? `${text} (${all.join(', ')})` : text)
  if (!named) {
    const isLocal = marks.length === 0 && notice.scope !== 'national'
    return {
      text: withMarks(capitalised(type), isLocal ? [placeText(wording, notice, 2)] : marks),
      isName: false,
    }
  }
  const isPart =
    notice.services.length > 1 &&
    !notice.sectorWide &&
    named.modes.some((mode) => !covers.some(({ modes }) => modes.includes(mode)))
  const needsType = isPart || (isRegional && named.regionCodes.length === 0)
  return { text: withMarks(named.name, [...(needsType ? [type] : []), ...marks]), isName: true }
}

const edgeOf = ({ end, toServiceEnd }: Segment) => ({ at: end, inWords: toServiceEnd })

/** The first segments of a list, for as long as they adjoin and are all windows, or all not. */
function leading(segments: Segment[]): Segment[] {
  const breakAt = segments.findIndex(
    (segment, index) =>
      index > 0 &&
      (isWindow(segment) !== isWindow(segments[0]!) || segment.start !== segments[index - 1]!.end),
  )
  return breakAt < 0 ? segments : segments.slice(0, breakAt)
}

/** A service that runs now: until when, and when it next does. */
function runningState(wording: Wording, { phase, until, ahead, end }: Outlook, day: Day): string[] {
  const { t } = wording
  const riskAt = ahead.findIndex((segment) => !isWindow(segment))
  const isUsual =
    phase === 'usual' || ahead.slice(0, riskAt < 0 ? undefined : riskAt).some(({ kind }) => kind === 'usual')
  if (riskAt < 0) return [t(isUsual ? 'lead.usuallyRunsThrough' : 'lead.runsThrough')]
  const risk = leading(ahead.slice(riskAt))
  const last = risk.at(-1)!
  const next = ahead[riskAt + risk.length]
  const runs = t(isUsual ? 'lead.usuallyRuns' : 'lead.runs', {
    until: untilText(
      wording,
      riskAt === 0 && phase !== 'notBegun' ? until : { at: risk[0]!.start, inWords: false },
      day,
    ),
  })
  if (next?.start === last.end && isWindow(next) && romeDay(next.start) === day) {
    return [
      runs,
      t(next.kind === 'usual' && !isUsual ? 'lead.thenUsually' : 'lead.then', {
        hours: rangeText(wording, next),
      }),
    ]
  }
  if (last.kind === 'unknown') return [runs, t('lead.thenUnknown')]
  if (!closesDay(last))
    return [runs, t('lead.then', { hours: t('hours.from', { time: romeTime(last.end) }) })]
  return [
    runs,
    t('lead.thenAtRisk', { until: untilText(wording, last.runsOn && end ? end : edgeOf(last), day) }),
  ]
}

function stoppedState(wording: Wording, { phase, until, ahead, window }: Outlook, day: Day): string[] {
  const { t } = wording
  if (phase === 'hoursUnknown') {
    const hours = window && rangeText(wording, window)
    return [
      t('lead.unknown'),
      ...(hours ? [t(window.kind === 'usual' ? 'lead.butUsually' : 'lead.but', { hours })] : []),
    ]
  }
  const atRisk = t('lead.atRisk', { until: untilText(wording, until, day) })
  const [next] = ahead
  if (next?.start !== until.at) return [atRisk]
  if (!isWindow(next)) return [atRisk, t('lead.thenUnknown')]
  return [
    atRisk,
    t(next.kind === 'usual' ? 'lead.thenUsuallyRuns' : 'lead.thenRuns', {
      until: untilText(wording, edgeOf(next), day),
    }),
  ]
}

/** "Rome metro B runs until 08:30, then 17:00–20:00." With departures ahead, it answers for those instead. */
export function leadSentence(wording: Wording, lead: Lead, now: Instant): string {
  const { t } = wording
  const { outlook, departures } = lead
  const { text: service, isName } = leadSubject(wording, lead)
  if (departures.length > 0) {
    return t('lead.departures', {
      service,
      times: departures.map((one) => departureText(wording, one, now)).join(' '),
    })
  }
  const isStopped = outlook.phase === 'atRisk' || outlook.phase === 'hoursUnknown'
  const state = (isStopped ? stoppedState : runningState)(wording, outlook, romeDay(now)).join(', ')
  return t(isName ? 'lead.named' : 'lead.kind', { service, state })
}

/** What qualifies the sentence. */
export const leadRemarks = (wording: Wording, { exceptions, hoursDiffer, notice }: Lead): string[] =>
  [
    exceptText(wording, exceptions),
    notice.limitedTo && wording.t('miss.limited', { part: notice.limitedTo }),
    hoursDiffer && wording.t('strike.hoursDiffer'),
  ].flatMap((remark) => remark || [])
