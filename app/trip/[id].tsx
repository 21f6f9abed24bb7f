import { useLocalSearchParams } from 'expo-router'
import { NotFound } from '@/components/detail/NotFound'
import { TripScreen } from '@/components/trips/TripScreen'
import { useWording } from '@/lib/hooks/useWording'

export default function SavedTripScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { t } = useWording()
  return <TripScreen key={id} id={id} unsaved={<NotFound text={t('trip.notFound')} />} />
}
