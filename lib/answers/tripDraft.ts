// A trip as its form holds it, and what keeps that from being a trip.
import { CITIES, METRO_LINES, type MetroLine } from '@/constants/metroLines'
import { isFollowable, operatorWithId, type Operator } from '@/constants/operators'
import type { Mode } from '@/lib/strikes/model'
import { operatorCalled } from '@/lib/strikes/operatorCalled'
import { formatMinutes, isoDate, parseMinutes, type Day } from '@/lib/time/days'
import type { Place, Trip } from '@/lib/travel/model'
import { nextDayOfTrip } from './tripList'

/** A picked place, or the text that has yet to become one. */
export type End = Place | string

export type TripDraft = Pick<Trip, 'id' | 'mode' | 'lineId' | 'longDistance'> & {
  day: Day
  minutes: number | null
  from: End
  to: End
  company: string
}

export const blankDraft = (id: string, day: Day): TripDraft => ({
  id,
  mode: 'train',
  day,
  minutes: null,
  from: '',
  to: '',
  company: '',
  lineId: null,
  longDistance: null,
})

export function draftOf(trip: Trip, today: Day): TripDraft {
  const { id, mode, time, places, operatorId, company, lineId, longDistance } = trip
  return {
    id,
    mode,
    day: nextDayOfTrip(trip, today),
    minutes: time === null ? null : parseMinutes(time),
    from: places[0] ?? '',
    to: places[1] ?? '',
    company: operatorWithId(operatorId ?? '')?.name ?? company ?? '',
    lineId,
    longDistance,
  }
}

export const placesOf = ({ from, to }: TripDraft): Place[] =>
  [from, to].filter((end) => typeof end !== 'string')

/** The metro lines of its places. */
export const linesFor = (draft: TripDraft): MetroLine[] =>
  draft.mode === 'metro'
    ? METRO_LINES.filter(({ city }) =>
        placesOf(draft).some(({ provinceCode }) => provinceCode === CITIES[city].provinceCode),
      )
    : []

/** Nobody travels with air traffic control or the track's owner. */
export function carrierCalled(name: string, mode: Mode): Operator | undefined {
  const operator = operatorCalled(name, mode)
  return operator && isFollowable(operator) ? operator : undefined
}

/** Trains that are long-distance wherever they go, and that regional windows must not make look guaranteed. */
const LONG_DISTANCE_NAME = /^(?:frecc|intercity|eurocity|italo)/i

/** Choices that belong to another type stay in the draft, and are left out here. */
export function tripOf(draft: TripDraft): Trip {
  const { id, mode, day, minutes, longDistance } = draft
  const line = linesFor(draft).find((one) => one.id === draft.lineId)
  const name = line ? '' : draft.company.trim()
  const operator = carrierCalled(name, mode)
  return {
    id,
    mode,
    date: isoDate(day),
    weekdays: [],
    time: minutes === null ? null : formatMinutes(minutes),
    places: placesOf(draft),
    lineId: line?.id ?? null,
    operatorId: operator?.id ?? null,
    company: operator ? null : name || null,
    longDistance: mode === 'train' ? (longDistance ?? (LONG_DISTANCE_NAME.test(name) || null)) : null,
  }
}

/** Further off than this, a date is a slip of the finger. */
export const MAX_YEARS_AHEAD = 5

export type DraftProblem =
  { kind: 'past' | 'tooFar' | 'noPlace' | 'full' } | { kind: 'unpicked'; query: string }

export function dateProblemOf({ day }: TripDraft, today: Day): DraftProblem | null {
  if (day < today) return { kind: 'past' }
  return day > today + MAX_YEARS_AHEAD * 366 ? { kind: 'tooFar' } : null
}

/** A place that was typed but not picked would otherwise be left out of the verdict unnoticed. */
export function problemOf(draft: TripDraft, today: Day): DraftProblem | null {
  const query = [draft.from, draft.to].map((end) => (typeof end === 'string' ? end.trim() : '')).find(Boolean)
  const ofPlaces: DraftProblem | null = query
    ? { kind: 'unpicked', query }
    : placesOf(draft).length === 0
      ? { kind: 'noPlace' }
      : null
  return dateProblemOf(draft, today) ?? ofPlaces
}
