import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { TripForm } from '@/components/trips/TripForm'
import { TripScreen } from '@/components/trips/TripScreen'
import { blankDraft } from '@/lib/answers/tripDraft'
import { useToday } from '@/lib/hooks/useLive'
import { newTripId } from '@/lib/storage/trips'
import { parseDay } from '@/lib/time/days'

export default function CheckTripScreen() {
  const { date = '' } = useLocalSearchParams<{ date?: string }>()
  const today = useToday()
  const [id] = useState(newTripId)
  const day = parseDay(date)
  return (
    <TripScreen id={id} unsaved={<TripForm initial={blankDraft(id, Number.isNaN(day) ? today : day)} />} />
  )
}
