// Trips and their verdicts in words.
import { linesWithIds } from '@/constants/metroLines'
import { operatorWithId } from '@/constants/operators'
import type { TripAnswer, TripState } from '@/lib/answers/trip'
import type { Commute } from '@/lib/answers/tripList'
import { unique } from '@/lib/lists'
import { dayFrom, formatMinutes, partsOf, type Day, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { Stay, Trip } from '@/lib/travel/model'
import { isTimedByArrival, provinceParts } from '@/lib/travel/places'
import { isLongDistance, regionalRailwaysOf } from '@/lib/travel/railways'
import { airportsFor } from '@/lib/travel/rides'
import { orderText } from './cardText'
import { dayName, dayText } from './dateText'
import { departureName, departureReason, departureText, safeEdgeText, withCondition } from './departures'
import { hoursText } from './hours'
import { airportName, townName } from './placeText'
import { exceptText, linesText, placeText, strikeName } from './titles'
import { capitalised, listText, type Wording } from './wording'

const carrierOf = (wording: Wording, { lineId, operatorId, company }: Trip): string =>
  linesText(wording, linesWithIds([lineId ?? ''])) || (company ?? operatorWithId(operatorId)?.name ?? '')

/** "Flight Rome Fiumicino – Naples". A commute names no place, and goes by its line or operator. */
export function tripName(wording: Wording, trip: Trip): string {
  const type = wording.t(`tripMode.${trip.mode}`)
  const inItaly = unique(trip.places.map((place) => townName(wording, place)))
  const places = (trip.isInbound ? [trip.abroad, ...inItaly] : [...inItaly, trip.abroad])
    .filter(Boolean)
    .join(' – ')
  return places ? `${type} ${places}` : carrierOf(wording, trip) || type
}

export const stayName = (wording: Wording, { places }: Stay): string =>
  wording.t('trip.stay', { town: places.map((place) => townName(wording, place)).join(', ') })

/** Whose strikes count, where the company field does not say just that. */
export function companyNote(wording: Wording, trip: Trip): string | null {
  const operator = operatorWithId(trip.operatorId)
  if (!operator) return trip.company && wording.t('tripField.unknownCompany', { name: trip.company })
  const names = [operator, ...regionalRailwaysOf(trip)].map(({ name }) => name)
  if (trip.company === null && names.length === 1) return null
  return wording.t('tripField.runBy', { companies: listText(wording, names, 'or') })
}

function factsAfter(wording: Wording, date: string, trip: Trip): string {
  const when = trip.time ? `${date}, ${trip.time}` : date
  return [
    isTimedByArrival(trip) ? `${when} · ${wording.t('tripField.arrival')}` : when,
    trip.places.length > 0 && carrierOf(wording, trip),
    trip.mode === 'train' &&
      wording.t(isLongDistance(trip) ? 'tripField.longDistance' : 'tripField.regional'),
  ]
    .filter(Boolean)
    .join(' · ')
}

/** "Tomorrow, 18:10 · Trenitalia · Regional" */
export function tripFacts(wording: Wording, { trip, day }: TripAnswer, today: Day): string {
  const isOtherYear = day > today + 1 && partsOf(day).year !== partsOf(today).year
  return factsAfter(wording, dayName(wording, day, today, isOtherYear ? 'full' : 'short'), trip)
}

const verdictText = ({ t }: Wording, state: TripState): string =>
  t(`verdict.${state === 'clearIf' ? 'clear' : state}`)

/** "Clear if it arrives by 22:00" */
export function verdictLabel(wording: Wording, answer: TripAnswer): string {
  const text = verdictText(wording, answer.state)
  return answer.state === 'past' ? text : withCondition(wording, text, answer)
}

/** Why it has its verdict, in one sentence. */
export function tripReason(wording: Wording, answer: TripAnswer, now: Instant): string {
  const { t } = wording
  const { state, verdict, quiet, departure, arriveBy, segments, notices } = answer
  if (state === 'past') return t('tripReason.past')
  if (verdict === 'mayStop') return departureReason(wording, answer, now)!
  if ((departure ?? arriveBy) !== null && notices.length > 0 && state !== 'unsure')
    return [
      `${departureText(wording, answer, departureName(wording, answer, answer.day))}.`,
      departureReason(wording, answer, now),
    ]
      .filter(Boolean)
      .join(' ')
  if (verdict === 'clear') return t(`tripReason.${quiet ?? 'noData'}`)
  return t(`tripReason.${verdict}`, { hours: hoursText(wording, segments) })
}

/** The airports that a flight's towns and areas are taken for. */
function airportsText(wording: Wording, { mode, places }: Trip): string | false {
  const unnamed = places.filter(({ airportCode }) => mode === 'flight' && !airportCode)
  const airports = unnamed.flatMap(provinceParts).flatMap(airportsFor)
  const names = unique(
    airports.flatMap(({ airportCode }) => (airportCode ? airportName(wording, airportCode) : [])),
  )
  return names.length > 0 && wording.t('tripReason.airports', { names: names.join(', ') })
}

/** What qualifies the reason. */
export function tripRemarks(wording: Wording, answer: TripAnswer, now: Instant): string[] {
  const { t } = wording
  const { state, quiet, exceptions, notices, trip } = answer
  if (state === 'past') return []
  const mayWorsen =
    state !== 'atRisk' && (quiet === 'clearSoFar' || quiet === 'noneYet' || quiet === 'unpublished')
  const remarks = [
    notices[0] && orderText(wording, notices[0]),
    exceptText(wording, exceptions),
    airportsText(wording, trip),
    state === 'atRisk' && isLongDistance(trip) && t('tripReason.lists'),
    mayWorsen && t(`tripReason.${quiet}`),
  ]
  const reason = tripReason(wording, answer, now)
  return remarks.flatMap((remark) => (remark && remark !== reason ? remark : []))
}

/** "Earlier: service is guaranteed until 18:00." */
export function safeHoursText(
  wording: Wording,
  { before, after }: NonNullable<TripAnswer['safe']>,
): string[] {
  const { t } = wording
  const ways = [
    ...(before ? [t('tripReason.earlier', { safe: safeEdgeText(wording, before, 'before') })] : []),
    ...(after ? [t('tripReason.later', { safe: safeEdgeText(wording, after, 'after') })] : []),
  ]
  return ways.length > 0 ? ways : [t('tripReason.noSafeHours')]
}

/** A verdict for someone else, who may read it on another day and in another country. */
export function tripShareText(wording: Wording, answer: TripAnswer, now: Instant): string {
  const { t } = wording
  const { trip, day, notices, doubt } = answer
  return [
    tripName(wording, trip),
    factsAfter(wording, dayText(wording, day, 'full'), trip),
    verdictLabel(wording, answer),
    tripReason(wording, answer, now),
    ...tripRemarks(wording, answer, now),
    ...(doubt ? [t(`doubt.${doubt}`)] : []),
    ...notices.map((notice) => `${strikeName(wording, notice)} · ${placeText(wording, notice)}`),
    t('trip.checkedOn', { app: t('app.name'), date: dayText(wording, romeDay(now), 'full') }),
  ].join('\n')
}

const A_SUNDAY = dayFrom(2025, 1, 5)

export const weekdayText = (wording: Wording, weekday: number): string =>
  capitalised(dayText(wording, A_SUNDAY + weekday, 'weekday'))

export const commuteName = (wording: Wording, { follow: { id } }: Commute): string =>
  operatorWithId(id)?.name ?? linesText(wording, linesWithIds([id]))

/** "Mon–Fri · 07:40, 18:10" */
export function commuteFacts(wording: Wording, { weekdays, out, back }: Commute): string {
  const names = weekdays.map((weekday) => weekdayText(wording, weekday))
  const isRun = weekdays.length > 2 && weekdays.every((weekday, at) => weekday === weekdays[0]! + at)
  const days = isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ')
  return `${days} · ${unique([out, back]).map(formatMinutes).join(', ')}`
}
