// How a service stands, in two short sentences: "Metro B runs until 08:30", "Then 17:00–20:00".
import { isStopped, type Outlook } from '@/lib/strikes/outlook'
import { closesDay } from '@/lib/strikes/safeHours'
import { isWindow, roundedDown, roundedUp, widened, type Segment } from '@/lib/strikes/timeline'
import type { Day } from '@/lib/time/days'
import { romeDay, romeTime } from '@/lib/time/rome'
import type { ServiceStatus } from '@/lib/travel/status'
import { rangeText, untilText } from './hours'
import type { SentenceSubject } from './rideNames'
import { capitalised, type Wording } from './wording'

export type ServiceSentence = { headline: string; detail: string | null }

type State = {
  verb: 'runs' | 'usuallyRuns' | 'mayStop' | 'atRisk' | 'mayBeStopped'
  when: string
  detail: string | null
}

const riskEnd = ({ end, toServiceEnd }: Segment) => ({ at: roundedUp(end), inWords: toServiceEnd })

/** The hours of a window, or only its start if the strike is over when it closes. */
function windowText(wording: Wording, window: Segment, { end }: Outlook): string {
  const endsStrike = window.end === end?.at && !closesDay(window)
  return endsStrike
    ? wording.t('hours.from', { time: romeTime(roundedUp(window.start)) })
    : rangeText(wording, widened(window))
}

/** A service that runs now: until when, and when it next does. */
function runningState(wording: Wording, { outlook, notNamed }: ServiceStatus, day: Day): State {
  const { t } = wording
  const { phase, ahead, end } = outlook
  const riskAt = ahead.findIndex((segment) => !isWindow(segment))
  const isUsual = phase === 'usual' || (riskAt !== 0 && ahead[0]?.kind === 'usual')
  const verb = isUsual ? 'usuallyRuns' : 'runs'
  if (riskAt < 0) return { verb, when: t('answer.throughout'), detail: null }

  let lastAt = riskAt
  while (ahead[lastAt + 1]?.start === ahead[lastAt]!.end && !isWindow(ahead[lastAt + 1]!)) lastAt++
  const [last, next] = [ahead[lastAt]!, ahead[lastAt + 1]]
  const again = (hours: string, isSure: boolean) =>
    t(`answer.${notNamed ? 'again' : 'then'}${isSure ? '' : 'Usually'}`, { hours })
  const detail = () => {
    if (next?.start === last.end && romeDay(next.start) === day)
      return again(windowText(wording, next, outlook), next.kind !== 'usual')
    if (last.kind === 'unknown') return t('answer.thenUnknown')
    if (!closesDay(last) && romeDay(last.end) === day)
      return again(t('hours.from', { time: romeTime(roundedUp(last.end)) }), true)
    const edge = end && end.at > last.end ? { ...end, at: roundedUp(end.at) } : riskEnd(last)
    return t('answer.thenAtRisk', { until: untilText(wording, edge, day) })
  }
  const stop = roundedDown(ahead[riskAt]!.start)
  return notNamed
    ? { verb: 'mayStop', when: t('hours.at', { time: romeTime(stop) }), detail: detail() }
    : { verb, when: untilText(wording, { at: stop, inWords: false }, day), detail: detail() }
}

function stoppedState(
  wording: Wording,
  { outlook, notNamed, notice, covers }: ServiceStatus,
  day: Day,
): State {
  const { t } = wording
  const { phase, until, ahead } = outlook
  const window = ahead.find(isWindow)
  const usually = window?.kind === 'usual' ? 'Usually' : ''
  const regional = usually && notice.mainline && covers[0].modes.join() === 'train' ? 'Regional' : usually
  if (phase === 'hoursUnknown') {
    const hours = window && romeDay(window.start) === day && rangeText(wording, widened(window))
    const detail = [t('answer.unknown'), hours && t(`answer.again${regional}`, { hours })]
      .filter(Boolean)
      .join('. ')
    return { verb: 'mayStop', when: t('hours.anyTime'), detail }
  }
  const next = ahead[0]?.start === until.at ? ahead[0] : null
  return {
    verb: notNamed ? 'mayBeStopped' : 'atRisk',
    when: untilText(wording, { ...until, at: roundedUp(until.at) }, day),
    detail:
      next &&
      (next === window
        ? t(`answer.again${regional}`, { hours: windowText(wording, next, outlook) })
        : t('answer.thenUnknown')),
  }
}

export function serviceStatement(
  wording: Wording,
  subject: SentenceSubject,
  service: ServiceStatus,
  day: Day,
): ServiceSentence {
  const { verb, when, detail } = (isStopped(service.outlook) ? stoppedState : runningState)(
    wording,
    service,
    day,
  )
  const headline = wording.t(`${subject.isPlural ? 'several' : 'single'}.${verb}`, {
    name: subject.text,
    when,
  })
  return { headline: capitalised(headline), detail }
}
