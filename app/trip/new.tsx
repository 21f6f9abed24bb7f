import { Stack, router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { TripForm } from '@/components/trips/TripForm'
import { TripScreen } from '@/components/trips/TripScreen'
import { blankDraft, draftAfter } from '@/lib/answers/tripDraft'
import { useToday } from '@/lib/hooks/useLive'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { newTripId } from '@/lib/storage/tripChanges'
import { parseDay } from '@/lib/time/days'

export default function CheckTripScreen() {
  const { t } = useWording()
  // Once saved, the address holds the trip, so that a reload shows it again.
  const {
    date = '',
    after,
    saved,
  } = useLocalSearchParams<{ date?: string; after?: string; saved?: string }>()
  const today = useToday()
  const [id] = useState(() => saved ?? newTripId())
  const day = parseDay(date)
  const previous = usePreference('trips').find((trip) => trip.id === after)
  const form = (
    <TripForm
      initial={previous ? draftAfter(previous, id, today) : blankDraft(id, Number.isNaN(day) ? today : day)}
      onSaved={() => router.setParams({ saved: id })}
    />
  )
  return (
    <>
      {saved && <Stack.Screen options={{ title: t('trip.title') }} />}
      <TripScreen id={id} unsaved={form} />
    </>
  )
}
