// The state of a line or an operator in words.
import { linesWithIds } from '@/constants/metroLines'
import { operatorWithId, type Operator } from '@/constants/operators'
import type { FollowCard } from '@/lib/answers/follows'
import { unique } from '@/lib/lists'
import { isStopped } from '@/lib/strikes/outlook'
import { roundedDown, roundedUp } from '@/lib/strikes/timeline'
import type { Day } from '@/lib/time/days'
import type { Follow } from '@/lib/travel/rides'
import type { ServiceStatus } from '@/lib/travel/serviceStatus'
import { mayNotRun, type TripStatus } from '@/lib/travel/trips'
import { delaysReason } from './alertText'
import { limitSentence } from './cardText'
import { dayText } from './dateText'
import { departureName, departureText } from './departures'
import { dayHoursText, endTime, undrawnText, untilText } from './hours'
import { afterTurn } from './serviceText'
import { coverageTitle, exceptText } from './titles'
import { labelled, listText, sentencesText, type Wording } from './wording'

export const operatorOf = ({ kind, id }: Follow): Operator =>
  operatorWithId(kind === 'line' ? linesWithIds([id])[0]!.operatorId : id)!

/** Tomorrow's hours are given unless Today's `ribbon` has them. */
function nextStrikeText(wording: Wording, { next, day }: FollowCard, ribbon: string): string | null {
  if (!next) return null
  const hours = next.day === day + 1 && dayHoursText(wording, next.services[0]!.segments)
  return hours && !ribbon.includes(hours)
    ? wording.t('line.tomorrow', { hours })
    : wording.t('today.next', { day: dayText(wording, next.day) })
}

export const otherPartText = ({ t }: Wording, { ride }: FollowCard): string =>
  t('answer.otherPart', { operator: ride.operator!.name })

/** What its strike is confined to. It goes wherever the status does. */
export function followLimit(wording: Wording, card: FollowCard): string | null {
  const {
    services: [lead],
    companyOnly,
    isHit,
  } = card
  const limit = lead?.isLimited && (isHit || companyOnly) ? limitSentence(wording, lead.notice) : null
  return limit ?? (companyOnly ? otherPartText(wording, card) : null)
}

export const notNamedText = (wording: Wording, operators: Operator[]): string =>
  wording.t(operators.length > 1 ? 'line.noneNamed' : 'line.notNamed', {
    operator: listText(
      wording,
      operators.map(({ name }) => name),
    ),
  })

/** The second line: why it has its status, and until when. */
export function phaseText(wording: Wording, card: FollowCard, ribbon = ''): string {
  const { t } = wording
  const { state, lastNight, isDoubtful, day, delays } = card
  const outlook = card.services[0]?.outlook
  if (card.mayBeStopped && !card.isHit) return t(lastNight ? 'line.lastNight' : 'line.eve')
  if (card.companyOnly) return sentencesText([followLimit(wording, card)])
  if (outlook?.phase === 'ended') return t('line.ended', { time: endTime(roundedUp(outlook.until.at)) })
  if (outlook?.phase === 'hoursUnknown' && outlook.ahead.length === 0) return t('line.noHours')
  if (outlook) {
    const at = (isStopped(outlook) ? roundedUp : roundedDown)(outlook.until.at)
    return t(`line.${outlook.phase}`, { until: untilText(wording, { ...outlook.until, at }, day) })
  }
  if (delays) return t('verdict.delays')
  if (state === 'revoked') return t('line.calledOff')
  return nextStrikeText(wording, card, ribbon) ?? t(isDoubtful ? 'line.stale' : 'line.quiet')
}

/** What qualifies the status: what comes next, and which of an operator's services it speaks of. */
export function followNotes(wording: Wording, card: FollowCard, ribbon = ''): string[] {
  const { t } = wording
  const { ride, next, day, lastNight } = card
  const [lead, other] = card.services
  const during = (service: ServiceStatus) => [
    lastNight && t('line.lastNight'),
    ...afterTurn(wording, service, day),
    other && t('line.hoursOf', { service: coverageTitle(wording, service.covers, [ride.operator!.name]) }),
    followLimit(wording, card),
    exceptText(wording, card.exceptions),
    ...service.undrawn.map((usual) => undrawnText(wording, usual)),
  ]
  const notes = [
    ...(lead && card.isHit ? during(lead) : []),
    next?.day === day + 1 && !lead?.outlook.nextDay.length && nextStrikeText(wording, card, ribbon),
    card.delays && !lead && delaysReason(wording, card.delays.notice),
    card.eve && t('caution.trainsOnEve'),
  ]
  const said = phaseText(wording, card, ribbon)
  return unique(notes).flatMap((note) => (note && note !== said ? note.replace(/\.?$/, '.') : []))
}

/** Each departure that is left today and not yet `judged`, then tomorrow's, on days when a strike touches the ride. */
export function departureLines(
  wording: Wording,
  card: FollowCard,
  judged: TripStatus[] = [],
  namesRide = false,
) {
  const { day, departures, next, ride } = card
  const today = departures.some(({ notices }) => notices.length > 0) ? departures : []
  const tomorrow = (next?.day === day + 1 ? next.departures : []).filter(
    ({ departure }) => !today.some((other) => other.departure === departure),
  )
  const line = (trip: TripStatus, on: Day) => {
    const text = departureText(wording, trip, departureName(wording, trip, on, namesRide ? ride : undefined))
    return {
      text: on > day ? labelled(wording, wording.t('date.tomorrow'), text) : text,
      warns: mayNotRun(trip),
    }
  }
  const isJudged = ({ trip, departure }: TripStatus) =>
    judged.some((one) => one.trip.id === trip.id && one.departure === departure)
  return [
    ...today.flatMap((trip) => (isJudged(trip) ? [] : line(trip, day))),
    ...tomorrow.map((trip) => line(trip, day + 1)),
  ]
}
