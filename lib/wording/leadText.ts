// The one sentence about the lead service, for the banner and the reminders alike.
import { linesWithIds } from '@/constants/metroLines'
import { operatorsWithIds, type Operator } from '@/constants/operators'
import type { Lead } from '@/lib/answers/lead'
import { unique, without } from '@/lib/lists'
import type { Outlook } from '@/lib/strikes/outlook'
import { closesDay } from '@/lib/strikes/safeHours'
import { isWindow, type Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeTime } from '@/lib/time/rome'
import { departureText } from './departures'
import { rangeText, untilText } from './hours'
import { coveredModesText, distinctions, exceptText, linesText, placeText } from './titles'
import { capitalised, type Wording } from './wording'

const MOST_NAMES = 3

/** The table's carriers behind a service, if that is all of them. A sector's strike is told through one of them. */
function carriersOf({ notice, covers }: Lead): Operator[] {
  const companies = (notice.sectorWide ? covers.slice(0, 1) : covers).flatMap((one) => one.companies)
  const ids = unique(companies.map(({ operatorId }) => operatorId ?? ''))
  const carriers = operatorsWithIds(ids).filter(({ role }) => !role)
  return carriers.length === ids.length && ids.length <= MOST_NAMES ? carriers : []
}

const withMarks = (text: string, marks: string[]) =>
  marks.length > 0 ? `${text} (${marks.join(', ')})` : text

/** A line or known operators by name, and anything else by its type and place. */
export function leadSubject(wording: Wording, lead: Lead): { text: string; isName: boolean } {
  const { notice } = lead
  const [first] = lead.covers
  if (first.lineIds.length > 0) return { text: linesText(wording, linesWithIds(first.lineIds)), isName: true }
  const carriers = carriersOf(lead)
  const [carrier] = carriers
  const covers = lead.covers.filter(
    ({ companies }) => !carrier || carriers.some(({ id }) => id === companies[0]?.operatorId),
  )
  const isRegional =
    notice.mainline &&
    first.modes.join() === 'train' &&
    [...lead.segments, ...lead.outlook.ahead].some(({ kind }) => kind === 'usual')
  const type = isRegional ? wording.t('lead.regionalTrains') : coveredModesText(wording, covers)
  const marks = distinctions(wording, covers)
  if (!carrier) {
    const isLocal = marks.length === 0 && notice.scope !== 'national'
    return {
      text: withMarks(capitalised(type), isLocal ? [placeText(wording, notice, 2)] : marks),
      isName: false,
    }
  }
  // Its other types run, or have other hours.
  const isPart = without(
    carrier.modes,
    covers.flatMap(({ modes }) => modes),
  ).some(
    (mode) =>
      lead.hoursDiffer || !notice.modes.includes(mode) || (notice.services.length > 1 && !notice.sectorWide),
  )
  const needsType = isPart || (isRegional && carrier.regionCodes.length === 0)
  const names = carriers.map(({ name }) => name).join(', ')
  return { text: withMarks(names, [...(needsType ? [type] : []), ...marks]), isName: carriers.length === 1 }
}

/** A window after which the strike is over, and service simply goes on. */
const endsStrike = (window: Segment, { end }: Outlook) => window.end === end?.at && !closesDay(window)

const throughText = ({ t }: Wording, isUsual: boolean) =>
  t(isUsual ? 'lead.usuallyRunsThrough' : 'lead.runsThrough')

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
function runningState(wording: Wording, outlook: Outlook, day: Day): string[] {
  const { t } = wording
  const { phase, until, ahead, end } = outlook
  const riskAt = ahead.findIndex((segment) => !isWindow(segment))
  const isUsual =
    phase === 'usual' || ahead.slice(0, riskAt < 0 ? undefined : riskAt).some(({ kind }) => kind === 'usual')
  if (riskAt < 0) return [throughText(wording, isUsual)]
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
    const hours = endsStrike(next, outlook)
      ? t('hours.from', { time: romeTime(next.start) })
      : rangeText(wording, next)
    return [runs, t(next.kind === 'usual' && !isUsual ? 'lead.thenUsually' : 'lead.then', { hours })]
  }
  if (last.kind === 'unknown') return [runs, t('lead.thenUnknown')]
  if (!closesDay(last))
    return [runs, t('lead.then', { hours: t('hours.from', { time: romeTime(last.end) }) })]
  return [
    runs,
    t('lead.thenAtRisk', { until: untilText(wording, last.runsOn && end ? end : edgeOf(last), day) }),
  ]
}

function stoppedState(wording: Wording, outlook: Outlook, day: Day): string[] {
  const { t } = wording
  const { phase, until, ahead, window } = outlook
  if (phase === 'hoursUnknown') {
    const hours = window && romeDay(window.start) === day && rangeText(wording, window)
    return [
      t('lead.unknown'),
      ...(hours ? [t(window.kind === 'usual' ? 'lead.butUsually' : 'lead.but', { hours })] : []),
    ]
  }
  const atRisk = t('lead.atRisk', { until: untilText(wording, until, day) })
  const [next] = ahead
  if (next?.start !== until.at) return [atRisk]
  if (!isWindow(next)) return [atRisk, t('lead.thenUnknown')]
  if (endsStrike(next, outlook))
    return [atRisk, t('lead.then', { hours: throughText(wording, next.kind === 'usual') })]
  return [
    atRisk,
    t(next.kind === 'usual' ? 'lead.thenUsuallyRuns' : 'lead.thenRuns', {
      until: untilText(wording, edgeOf(next), romeDay(next.start)),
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
