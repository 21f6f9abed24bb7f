// How a service stands: "Metro B runs until 08:30", "Runs again 17:00–20:00". Today and notifications share these words.
import { isStopped, type Outlook } from '@/lib/strikes/outlook'
import { closesDay } from '@/lib/strikes/safeHours'
import { isWholeDays } from '@/lib/strikes/spans'
import { isWindow, roundedDown, roundedUp, widened, type Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeMinutes, romeTime } from '@/lib/time/rome'
import type { ServiceStatus } from '@/lib/travel/serviceStatus'
import { dayText } from './dateText'
import { rangeText, untilText } from './hours'
import type { SentenceSubject } from './rideNames'
import type { Wording } from './wording'

type Turn = {
  verb: 'stops' | 'runs' | 'usuallyRuns' | 'mayStop' | 'atRisk' | 'mayBeStopped'
  when: string
  /** `when` names another day. */
  isDated?: boolean
}

/** A service's next stop, or the end of the one under way. Told on an earlier day, it leads with the strike's start. */
export function turnOf(wording: Wording, service: ServiceStatus, day: Day, isAhead = false): Turn {
  const { t } = wording
  const { outlook, segments, notNamed, isLimited } = service
  const { phase, until, ahead } = outlook
  const upTo = (at: Instant) => ({
    when: untilText(wording, { ...until, at }, day),
    isDated: romeDay(at - 1) > day,
  })
  if (phase === 'hoursUnknown') return { verb: 'mayStop', when: t('hours.anyTime') }
  if (isStopped(outlook)) {
    const verb = notNamed ? 'mayBeStopped' : 'atRisk'
    const last = segments.at(-1)!
    const start = roundedDown(last.start)
    if (!isAhead || until.at < last.end || !closesDay(last))
      return isWholeDays(last) && !last.runsOn
        ? { verb, when: t('hours.allDay') }
        : { verb, ...upTo(roundedUp(until.at)) }
    const since = t('hours.from', { time: romeTime(start) })
    return { verb, when: romeMinutes(start) === 0 ? t('hours.allDay') : since }
  }
  const risk = ahead.find((segment) => !isWindow(segment))
  const isUsual = phase === 'usual' || ahead[0]?.kind === 'usual'
  if (!risk) return { verb: isUsual ? 'usuallyRuns' : 'runs', when: t('answer.throughout') }
  const stop = roundedDown(risk.start)
  const isSure = !notNamed && !isLimited && !isUsual && risk.kind !== 'unknown'
  if (romeDay(stop) > day || (isSure && !isAhead))
    return { verb: isUsual ? 'usuallyRuns' : 'runs', ...upTo(stop) }
  return { verb: isSure ? 'stops' : 'mayStop', when: t('hours.at', { time: romeTime(stop) }) }
}

export const turnText = ({ t }: Wording, { text, isPlural }: SentenceSubject, { verb, when }: Turn): string =>
  t(`${isPlural ? 'several' : 'single'}.${verb}`, { name: text, when })

/** The hours of a window, or only its start if the strike is over when it closes. */
function windowText(wording: Wording, window: Segment, { end }: Outlook): string {
  const endsStrike = window.end === end?.at && !closesDay(window)
  return endsStrike
    ? wording.t('hours.from', { time: romeTime(roundedUp(window.start)) })
    : rangeText(wording, widened(window))
}

/** "Runs again 17:00–20:00". A railway's usual windows are for regional trains only, which inside one the subject says. */
function againText(wording: Wording, service: ServiceStatus, windows: Segment[], day: Day): string {
  const { notice, covers, outlook } = service
  const { kind, start } = windows[0]!
  const isRegional = notice.mainline && covers[0].modes.join() === 'train' && outlook.phase !== 'usual'
  const times = windows.map((window) => windowText(wording, window, outlook)).join(', ')
  const hours = romeDay(start) > day ? `${dayText(wording, romeDay(start), 'weekday')} ${times}` : times
  return wording.t(`answer.again${kind !== 'usual' ? '' : isRegional ? 'Regional' : 'Usually'}`, { hours })
}

/** What follows the turn: when the service is back, or else how long the strike lasts. */
export function afterTurn(wording: Wording, service: ServiceStatus, day: Day): string[] {
  const { t } = wording
  const { outlook, segments } = service
  const { phase, until, ahead, end, nextDay } = outlook
  const again = (windows: Segment[]) => againText(wording, service, windows, day)
  const today = ahead.filter(({ start }) => romeDay(start) === day)
  if (phase === 'hoursUnknown') {
    const window = today.find(isWindow)
    return [t('answer.unknown'), ...(window ? [again([window])] : [])]
  }
  const riskAt = isStopped(outlook) ? -1 : today.findIndex((segment) => !isWindow(segment))
  if (riskAt < 0 && !isStopped(outlook)) return []

  // The stop that is under way or next, with any unknown hours that adjoin it.
  let last = today[riskAt] ?? segments.find((segment) => segment.end >= until.at) ?? segments.at(-1)!
  const after = () => today.find(({ start }) => start === last.end)
  for (let next = after(); next && !isWindow(next); next = after()) last = next
  const window = after()
  if (last.kind === 'unknown' && (!window || riskAt < 0)) return [t('answer.thenUnknown')]
  if (window) return [again([window])]
  if (last.runsOn && nextDay.length > 0) return [again(nextDay)]
  if (riskAt < 0) return []
  if (!closesDay(last))
    return [t('answer.again', { hours: t('hours.from', { time: romeTime(roundedUp(last.end)) }) })]
  const edge = end && end.at > last.end ? end : { at: last.end, inWords: last.toServiceEnd }
  return [t('answer.thenAtRisk', { until: untilText(wording, { ...edge, at: roundedUp(edge.at) }, day) })]
}
