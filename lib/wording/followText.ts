// The state of a line or an operator in words.
import { linesWithIds } from '@/constants/metroLines'
import { operatorWithId, type Operator } from '@/constants/operators'
import type { FollowCard } from '@/lib/answers/follows'
import { unique } from '@/lib/lists'
import { isStopped } from '@/lib/strikes/outlook'
import { roundedDown, roundedUp } from '@/lib/strikes/timeline'
import type { Day } from '@/lib/time/days'
import type { Follow } from '@/lib/travel/rides'
import type { ServiceStatus } from '@/lib/travel/status'
import type { TripStatus } from '@/lib/travel/trips'
import { delaysReason, limitHeadline } from './alertText'
import { limitSentence } from './cardText'
import { dayText } from './dateText'
import { departureName, departureText } from './departures'
import { dayHoursText, endTime, undrawnText, untilText } from './hours'
import { afterTurn } from './serviceText'
import { exceptText } from './titles'
import { labelled, type Wording } from './wording'

export const operatorOf = ({ kind, id }: Follow): Operator =>
  operatorWithId(kind === 'line' ? linesWithIds([id])[0]!.operatorId : id)!

function nextStrikeText(wording: Wording, { next, day }: FollowCard): string | null {
  if (!next) return null
  return next.day === day + 1
    ? wording.t('line.tomorrow', { hours: dayHoursText(wording, next.services[0]!.segments) })
    : wording.t('today.next', { day: dayText(wording, next.day) })
}

/** The second line: why it has its status, and until when. */
export function phaseText(wording: Wording, card: FollowCard): string {
  const { t } = wording
  const { state, lastNight, isDoubtful, day, delays } = card
  const outlook = card.services[0]?.outlook
  if (card.mayBeStopped && !card.isHit) return t(lastNight ? 'line.lastNight' : 'line.eve')
  if (card.companyOnly) return limitHeadline(wording, card.services[0]!.notice, card.ride.operator!.name)
  if (outlook?.phase === 'ended') return t('line.ended', { time: endTime(roundedUp(outlook.until.at)) })
  if (outlook?.phase === 'hoursUnknown' && outlook.ahead.length === 0) return t('line.noHours')
  if (outlook) {
    const at = (isStopped(outlook) ? roundedUp : roundedDown)(outlook.until.at)
    return t(`line.${outlook.phase}`, { until: untilText(wording, { ...outlook.until, at }, day) })
  }
  if (delays) return t('verdict.delays')
  if (state === 'revoked') return t('line.calledOff')
  return nextStrikeText(wording, card) ?? t(isDoubtful ? 'line.stale' : 'line.quiet')
}

/** What qualifies the status: what comes next, and how sure it is that this service takes part. */
export function followNotes(wording: Wording, card: FollowCard): string[] {
  const { t } = wording
  const { ride, next, day, lastNight } = card
  const [lead] = card.services
  const operator = ride.operator!.name
  const during = (service: ServiceStatus) => [
    lastNight && t('line.lastNight'),
    ...afterTurn(wording, service, day),
    service.notNamed && t('line.notNamed', { operator }),
    service.isLimited && limitSentence(wording, service.notice),
    exceptText(wording, card.exceptions),
    ...service.undrawn.map((usual) => undrawnText(wording, usual)),
  ]
  const notes = [
    ...(lead && card.isHit ? during(lead) : []),
    next?.day === day + 1 && nextStrikeText(wording, card),
    card.delays && !lead && delaysReason(wording, card.delays.notice),
    card.eve && t('caution.trainsOnEve'),
  ]
  const said = phaseText(wording, card)
  return unique(notes).flatMap((note) => (note && note !== said ? note.replace(/\.?$/, '.') : []))
}

/** Each departure that is left today, then tomorrow's, on days when a strike touches the ride. */
export function departureLines(wording: Wording, card: FollowCard): { text: string; trip: TripStatus }[] {
  const { day, departures, next } = card
  const line = (trip: TripStatus, on: Day) => departureText(wording, trip, departureName(wording, trip, on))
  const today = departures.some(({ notices }) => notices.length > 0) ? departures : []
  const tomorrow = (next?.day === day + 1 ? next.departures : []).filter(
    ({ departure }) => !today.some((other) => other.departure === departure),
  )
  return [
    ...today.map((trip) => ({ trip, text: line(trip, day) })),
    ...tomorrow.map((trip) => ({
      trip,
      text: labelled(wording, wording.t('date.tomorrow'), line(trip, day + 1)),
    })),
  ]
}
