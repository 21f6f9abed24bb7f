// Each alert in words, for Today, notifications and the widget alike.
import type { Alert } from '@/lib/answers/alerts'
import { unique } from '@/lib/lists'
import { companyName } from '@/lib/strikes/companyKeys'
import type { Strike } from '@/lib/strikes/model'
import { roundedUp } from '@/lib/strikes/timeline'
import type { Instant } from '@/lib/time/days'
import { romeTime } from '@/lib/time/rome'
import { eveStart } from '@/lib/travel/rideDay'
import { mayNotRun } from '@/lib/travel/trips'
import { orderText } from './cardText'
import { departureName, departureReason, departureText } from './departures'
import { dayHoursText, endTime, hoursText } from './hours'
import { limitText } from './limitText'
import { subjectOf } from './rideNames'
import { afterTurn, turnOf, turnText } from './serviceText'
import { placeText } from './titles'
import { tripName } from './tripText'
import { capitalised, shortList, type Wording } from './wording'

export type Statement = { headline: string; details: string[] }

/** "Only metro C is on strike" */
export function limitHeadline(wording: Wording, notice: Strike, operator: string): string {
  const part = limitText(wording, notice)
  if (!part) return wording.t('answer.otherPart', { operator })
  const isOneLine = notice.services.flatMap(({ lineIds }) => lineIds).length === 1
  return wording.t(isOneLine ? 'answer.onlyLine' : 'answer.onlyPart', { part })
}

export const delaysReason = (wording: Wording, notice: Strike): string =>
  notice.order === 'postpones'
    ? orderText(wording, notice)!
    : notice.indirect
      ? wording.t('answer.supportOnly')
      : wording.t('answer.strikeIn', { place: placeText(wording, notice, 2) })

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
        limitHeadline(wording, notice, ride.operator!.name),
        capitalised(hoursText(wording, alert.cause.segments)),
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

/** "Also affected: Trenord, 18:20 on M2". Null when none of them is at risk. */
export function alsoAffectedText(wording: Wording, alerts: Alert[]): string | null {
  const names = alerts.flatMap((alert) => {
    const { ride, day } = alert.status
    if (alert.kind === 'service') {
      const { notice, covers, isMain } = alert.cause
      const firms = covers.flatMap(({ companies, network }) =>
        network === 'funicular' ? [] : companies.map(companyName),
      )
      const isOtherFirm = !isMain && !ride.operator && notice.sectorWide && firms.length > 0
      return isOtherFirm ? firms : subjectOf(wording, { notice, covers }, ride).text
    }
    return alert.kind === 'departure' && mayNotRun(alert.trip)
      ? departureName(wording, alert.trip, day, ride)
      : []
  })
  return names.length > 0 ? wording.t('answer.also', { names: shortList(unique(names), 3) }) : null
}

/** An alert for its whole day, with no "now": "Metro B at risk: 08:30–17:00, 20:00–end of service". */
export function wholeDayText(wording: Wording, alert: Alert): string {
  if (alert.kind !== 'service') return alertText(wording, alert, 0).headline
  const { notice, covers, segments } = alert.cause
  const name = subjectOf(wording, { notice, covers }, alert.status.ride).text
  return capitalised(wording.t('notification.hours', { name, hours: dayHoursText(wording, segments) }))
}
