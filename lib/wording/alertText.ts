// Each alert in words, for Today, notifications and the widget alike.
import { isFollowed, type Alert } from '@/lib/answers/alerts'
import { unique } from '@/lib/lists'
import type { Strike } from '@/lib/strikes/model'
import { roundedUp } from '@/lib/strikes/timeline'
import type { Instant } from '@/lib/time/days'
import { romeTime } from '@/lib/time/rome'
import { eveStart } from '@/lib/travel/rideDay'
import type { RideStatus } from '@/lib/travel/status'
import { mayNotRun } from '@/lib/travel/trips'
import { orderText } from './cardText'
import { departureName, departureReason, departureText } from './departures'
import { dayHoursText, endTime, hoursText } from './hours'
import { limitText } from './limitText'
import { rideName, subjectOf } from './rideNames'
import { afterTurn, turnOf, turnText } from './serviceText'
import { placeText } from './titles'
import { tripName } from './tripText'
import { capitalised, shortList, type Wording } from './wording'

export type Statement = { headline: string; details: string[] }

/** "Only metro C is on strike" */
function limitedText(wording: Wording, notice: Strike): string[] {
  const part = limitText(wording, notice)
  const isOneLine = notice.services.flatMap(({ lineIds }) => lineIds).length === 1
  return part ? [wording.t(isOneLine ? 'answer.onlyLine' : 'answer.onlyPart', { part })] : []
}

export const delaysReason = (wording: Wording, notice: Strike): string =>
  (notice.order === 'postpones' && orderText(wording, notice)) ||
  wording.t(notice.indirect ? 'answer.supportOnly' : 'answer.strikeIn', {
    place: placeText(wording, notice, 2),
  })

export function alertText(wording: Wording, alert: Alert, now: Instant): Statement {
  const { t } = wording
  const { ride, day } = alert.status
  if (alert.kind === 'departure') {
    const { trip } = alert
    const details = [
      trip.trip.places.length > 0 && tripName(wording, trip.trip),
      departureReason(wording, trip, now),
    ]
    return {
      headline: departureText(wording, trip, departureName(wording, trip, day, ride)),
      details: details.flatMap((detail) => detail || []),
    }
  }
  const subject = subjectOf(wording, alert.cause, ride)
  const name = subject.text
  const { notice } = alert.cause
  const say = (headline: string, ...details: string[]) => ({ headline: capitalised(headline), details })
  switch (alert.kind) {
    case 'service':
      return say(
        turnText(wording, subject, turnOf(wording, alert.cause, day)),
        ...afterTurn(wording, alert.cause, day),
      )
    case 'limited':
      return say(
        turnText(wording, subject, { verb: 'runs', when: t('notification.today') }),
        ...limitedText(wording, notice),
      )
    case 'ended':
      return say(t('answer.ended', { name, time: endTime(roundedUp(alert.cause.outlook.until.at)) }))
    case 'delays':
      return say(t('answer.delays', { name }), delaysReason(wording, notice))
    case 'lastNight':
      return say(t('answer.lastNight', { name }))
    case 'eve': {
      const when = t('hours.from', { time: romeTime(eveStart(day)) })
      return say(turnText(wording, subject, { verb: 'mayStop', when }), t('caution.trainsOnEve'))
    }
  }
}

/** "Also affected: Trenord, your 18:20 on M2". A safe departure stands for its ride, if that is hit. */
export function alsoAffectedText(wording: Wording, alerts: Alert[]): string | null {
  const isWhole = ({ services }: RideStatus) =>
    alerts.some((alert) => alert.kind === 'service' && alert.cause.segments === services[0]?.segments)
  const names = alerts.flatMap((alert) => {
    const { ride, day, isHit } = alert.status
    if (alert.kind === 'ended' || alert.kind === 'limited') return []
    if (alert.kind === 'service' && ride.kind === 'operator' && isWhole(alert.status))
      return rideName(wording, ride)
    if (alert.kind !== 'departure')
      return subjectOf(wording, { notice: alert.cause.notice, covers: alert.cause.covers }, ride).text
    if (mayNotRun(alert.trip)) return departureName(wording, alert.trip, day, ride)
    return isHit && isFollowed(alert) ? rideName(wording, ride) : []
  })
  return names.length > 0 ? wording.t('answer.also', { names: shortList(unique(names), 3) }) : null
}

/** An alert for its whole day, with no "now": "Metro B at risk: 08:30–17:00, 20:00–end of service". */
export function wholeDayText(wording: Wording, alert: Alert, hasWindows = true): string {
  if (alert.kind !== 'service') return alertText(wording, alert, 0).headline
  const { notice, covers, segments } = alert.cause
  const name = subjectOf(wording, { notice, covers }, alert.status.ride).text
  const hours = (hasWindows ? dayHoursText : hoursText)(wording, segments)
  return capitalised(wording.t('notification.hours', { name, hours }))
}
