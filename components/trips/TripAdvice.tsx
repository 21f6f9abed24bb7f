import { useCallback } from 'react'
import { WhatToDo } from '@/components/advice/WhatToDo'
import { ShareActions } from '@/components/share/ShareActions'
import { Footnote } from '@/components/ui/Note'
import type { TripAnswer } from '@/lib/answers/trip'
import { useLive } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { HOUR } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { tripRide } from '@/lib/travel/rides'
import { tripName, tripShareText } from '@/lib/wording/tripText'

/** What to do about a strike that reaches the trip, and the ways to pass its verdict on. */
export function TripAdvice({ answer }: { answer: TripAnswer }) {
  const wording = useWording()
  const { trip, day, departure, state, notices } = answer
  const { modes, operator, spots, longDistance } = tripRide(trip, usePreferences())
  const title = tripName(wording, trip)
  const text = useLive(useCallback((now) => tripShareText(wording, answer, now), [wording, answer]))
  if (state === 'past') return null
  // The arrival is not known, so a timed event only marks the departure.
  const hours =
    departure === null
      ? { start: romeInstant(day), end: romeInstant(day + 1), allDay: true }
      : { start: departure, end: departure + HOUR / 2, allDay: false }
  return (
    <>
      {notices.length > 0 && (
        <WhatToDo
          modes={modes}
          operatorIds={operator ? [operator.id] : []}
          airportCodes={spots.flatMap(({ airportCode }) => airportCode ?? [])}
          longDistance={longDistance ?? null}
        />
      )}
      <ShareActions
        title={title}
        text={text}
        event={{ id: `trip-${trip.id}`, title, notes: text, url: null, ...hours }}
      />
      <Footnote>{wording.t('detail.disclaimer')}</Footnote>
    </>
  )
}
