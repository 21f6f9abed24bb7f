// A trip as its form holds it, and what keeps that from being a trip.
import { CITIES, METRO_LINES, type MetroLine } from '@/constants/metroLines'
import { operatorWithId } from '@/constants/operators'
import { spellingKey } from '@/lib/strikes/operatorCalled'
import { formatMinutes, isoDate, parseMinutes, type Day } from '@/lib/time/days'
import type { Place, Trip } from '@/lib/travel/model'
import { cityOf, endsOf, isTimedByArrival } from '@/lib/travel/places'
import { readCarrier } from '@/lib/travel/readCarrier'
import { nextDayOfTrip } from './tripList'

/** A picked place, one abroad, or the text that has yet to become either. */
export type End = Place | { abroad: string } | string

export type TripDraft = Pick<Trip, 'id' | 'mode' | 'lineId' | 'longDistance'> & {
  day: Day
  minutes: number | null
  /** The departure time while the arrival's is asked for, or the other way round. */
  otherMinutes?: number | null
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
  const { id, mode, time, operatorId, company, lineId, longDistance, abroad } = trip
  const otherEnd = abroad === undefined ? '' : { abroad }
  const { from = otherEnd, to = otherEnd } = endsOf(trip)
  return {
    id,
    mode,
    day: nextDayOfTrip(trip, today),
    minutes: time === null ? null : parseMinutes(time),
    from,
    to,
    company: company ?? operatorWithId(operatorId)?.name ?? '',
    lineId,
    longDistance,
  }
}

/** The leg after a trip starts from its end, on its day. */
export function draftAfter(trip: Trip, id: string, today: Day): TripDraft {
  const { to } = endsOf(trip)
  return { ...blankDraft(id, Math.max(today, nextDayOfTrip(trip, today))), from: to ? cityOf(to) : '' }
}

const placesOf = ({ from, to }: TripDraft): Place[] =>
  [from, to].filter((end) => typeof end !== 'string' && 'provinceCode' in end)

const abroadOf = ({ from, to }: TripDraft) =>
  [from, to].find((end) => typeof end !== 'string' && 'abroad' in end)

/** The metro lines of its places. */
export const linesFor = (draft: TripDraft): MetroLine[] =>
  draft.mode === 'metro'
    ? METRO_LINES.filter(({ city }) =>
        placesOf(draft).some(({ provinceCode }) => provinceCode === CITIES[city].provinceCode),
      )
    : []

/** Choices that belong to another type stay in the draft, and are left out here. */
export function tripOf(draft: TripDraft): Trip {
  const { id, day, minutes } = draft
  const places = placesOf(draft)
  const line = linesFor(draft).find((one) => one.id === draft.lineId)
  const typed = line ? '' : draft.company.trim()
  const { operator, mode, longDistance } = readCarrier(typed, draft.mode, places)
  return {
    id,
    mode,
    date: isoDate(day),
    weekdays: [],
    time: minutes === null ? null : formatMinutes(minutes),
    places,
    lineId: line?.id ?? null,
    operatorId: operator?.id ?? null,
    company: spellingKey(typed) === spellingKey(operator?.name ?? '') ? null : typed,
    longDistance: mode === 'train' ? (draft.longDistance ?? longDistance) : null,
    ...(places.length === 1 && places[0] === draft.to && { isInbound: true }),
    ...abroadOf(draft),
  }
}

/** A change also takes back the earlier answers that it gives another meaning. */
export function changedDraft(draft: TripDraft, changes: Partial<TripDraft>): TripDraft {
  const next = { ...draft, ...changes }
  const [before, after] = [draft, next].map((one) => tripOf({ ...one, longDistance: null })) as [Trip, Trip]
  if (changes.mode && after.mode !== changes.mode) return changedDraft(draft, { ...changes, company: '' })
  const isRetimed = isTimedByArrival(after) !== isTimedByArrival(before)
  return {
    ...next,
    longDistance: after.longDistance === before.longDistance ? next.longDistance : null,
    // Replacing a flight's start passes through having none, so its time is only set aside.
    ...(isRetimed && { minutes: next.otherMinutes ?? null, otherMinutes: next.minutes }),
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
