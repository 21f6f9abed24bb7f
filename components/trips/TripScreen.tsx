import { Redirect } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ModalScreen } from '@/components/ui/Screen'
import { StorageNote } from '@/components/widgets/DataNotes'
import { draftOf } from '@/lib/answers/tripDraft'
import { followOfLeg, isKept } from '@/lib/answers/tripList'
import { useToday } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { closeScreen } from '@/lib/navigation'
import { removeTrip, saveTrip } from '@/lib/storage/tripChanges'
import type { Trip } from '@/lib/travel/model'
import { tripName } from '@/lib/wording/tripText'
import { SavedTrip } from './SavedTrip'
import { TripForm } from './TripForm'

function Deleted({ trip }: { trip: Trip }) {
  const wording = useWording()
  const { t } = wording
  return (
    <ModalScreen>
      <StorageNote />
      <EmptyState icon="remove" text={t('trip.deleted', { name: tripName(wording, trip) })}>
        <Button label={t('action.undo')} icon="undo" onPress={() => saveTrip(trip)} />
        <Button label={t('action.done')} onPress={closeScreen} primary />
      </EmptyState>
    </ModalScreen>
  )
}

/** A saved trip, to read, edit or delete. `unsaved` shows while there is none with this id. */
export function TripScreen({ id, unsaved }: { id: string; unsaved: ReactNode }) {
  const travel = usePreferences()
  const today = useToday()
  const [isEditing, setEditing] = useState(false)
  const [deleted, setDeleted] = useState<Trip>()
  const trip = travel.trips.find((one) => one.id === id && isKept(one, travel, today))
  const [opened] = useState(trip)
  if (!trip) return deleted ? <Deleted trip={deleted} /> : unsaved

  const follow = followOfLeg(trip, travel)
  if (follow) return <Redirect href={{ pathname: `/${follow.kind}/[id]`, params: { id: follow.id } }} />

  const stopEditing = () => setEditing(false)
  if (isEditing)
    return <TripForm initial={draftOf(trip, today)} onLeave={stopEditing} onSaved={stopEditing} />
  return (
    <SavedTrip
      trip={trip}
      isJustSaved={trip !== opened}
      onEdit={() => setEditing(true)}
      onDelete={() => {
        setDeleted(trip)
        void removeTrip(id)
      }}
    />
  )
}
