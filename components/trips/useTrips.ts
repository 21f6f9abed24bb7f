import { useCallback, useMemo } from 'react'
import { answerTrip, type TripAnswer } from '@/lib/answers/trip'
import { tripListOf, type TripList } from '@/lib/answers/tripList'
import { useAnswer } from '@/lib/hooks/useAnswer'
import { useToday } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import type { Trip } from '@/lib/travel/model'

export const useTripAnswer = (trip: Trip): TripAnswer =>
  useAnswer(
    useCallback(({ strikes, travel, trust, now }) => answerTrip(trip, strikes, travel, trust, now), [trip]),
  )

export function useTripList(): TripList {
  const travel = usePreferences()
  const today = useToday()
  return useMemo(() => tripListOf(travel, today), [travel, today])
}
