// Trips and their verdicts in words.
import { linesWithIds } from '@/constants/metroLines'
import { operatorWithId } from '@/constants/operators'
import type { Quiet } from '@/lib/answers/doubt'
import { unique } from '@/lib/lists'
import type { Trip } from '@/lib/travel/model'
import type { Verdict } from '@/lib/travel/trips'
import { townName } from './places'
import { linesText } from './titles'
import type { Wording } from './wording'

const carrierOf = (wording: Wording, { lineId, operatorId, company }: Trip): string =>
  linesText(wording, linesWithIds([lineId ?? ''])) ||
  (operatorWithId(operatorId ?? '')?.name ?? company ?? '')

/** "Flight Rome Fiumicino – Naples". A commute names no place, and goes by its line or operator. */
export function tripName(wording: Wording, trip: Trip): string {
  const type = wording.t(`tripMode.${trip.mode}`)
  const places = unique(trip.places.map((place) => townName(wording, place))).join(' – ')
  return places ? `${type} ${places}` : carrierOf(wording, trip) || type
}

export const verdictText = ({ t }: Wording, verdict: Verdict | Quiet): string => t(`verdict.${verdict}`)
