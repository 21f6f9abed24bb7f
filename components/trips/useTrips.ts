import { useCallback, useMemo } from 'react'
import { answerTrip, strikesDuring, type TripAnswer } from '@/lib/answers/trip'
import { tripListOf, type TripList } from '@/lib/answers/tripList'
import { useAnswer } from '@/lib/hooks/useAnswer'
import { useLive, useToday } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import type { Trip } from '@/lib/travel/model'
import { tripReason } from '@/lib/wording/tripText'

export const useTripAnswer = (trip: Trip): TripAnswer =>
  useAnswer(
    useCallback(({ strikes, travel, trust, now }) => answerTrip(trip, strikes, travel, trust, now), [trip]),
  )

export const useStayStrikes = (tripId: string) =>
  useAnswer(useCallback(({ strikes, travel, now }) => strikesDuring(tripId, strikes, travel, now), [tripId]))

export function useTripReason(answer: TripAnswer): string {
  const wording = useWording()
  return useLive(useCallback((now) => tripReason(wording, answer, now), [wording, answer]))
}

export function useTripList(): TripList {
  const travel = usePreferences()
  const today = useToday()
  return useMemo(() => tripListOf(travel, today), [travel, today])
}
