import { View } from 'react-native'
import { useStore } from 'zustand'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { IconTile, Row } from '@/components/ui/Row'
import { ModalScreen } from '@/components/ui/Screen'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { LastUpdated, StorageNote } from '@/components/widgets/DataNotes'
import { RingingNote } from '@/components/widgets/RingingNote'
import { colours } from '@/constants/theme'
import { useToday } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { openNextLeg } from '@/lib/navigation'
import { preferencesStore } from '@/lib/storage/preferences'
import type { Trip } from '@/lib/travel/model'
import { endsOf } from '@/lib/travel/places'
import { LONGEST_STAY, stayAfter, stayPlaceOf } from '@/lib/travel/stays'
import { companyNote, tripFacts, tripName } from '@/lib/wording/tripText'
import { StayCard } from './StayCard'
import { TripAdvice } from './TripAdvice'
import { TripVerdict } from './TripVerdict'
import { useTripAnswer } from './useTrips'

type Props = { trip: Trip; isJustSaved: boolean; onEdit(): void; onDelete(): void }

export function SavedTrip({ trip, isJustSaved, onEdit, onDelete }: Props) {
  const wording = useWording()
  const { t } = wording
  const answer = useTripAnswer(trip)
  const today = useToday()
  const travel = usePreferences()
  const stay = stayAfter(trip, travel)
  const note = companyNote(wording, trip)
  const isStored = useStore(preferencesStore, ({ problem }) => problem === null)
  return (
    <ModalScreen>
      <View style={layout.wideRow}>
        <IconTile name={trip.mode} />
        <View style={[layout.fill, layout.lines]}>
          <Text variant="title" heading={2}>
            {tripName(wording, trip)}
          </Text>
          <Text colour={colours.accent}>{tripFacts(wording, answer, today)}</Text>
        </View>
      </View>
      {isJustSaved && isStored && (
        <View style={layout.wrap} role="status">
          <Tag label={t('trip.saved')} tone="grey" icon="check" />
        </View>
      )}
      <StorageNote />
      <TripVerdict answer={answer} />
      {note && <Footnote>{note}</Footnote>}
      {stay && today <= stay.last && <StayCard stay={stay} />}
      {answer.state !== 'past' && <Footnote>{t('trip.watched')}</Footnote>}
      <RingingNote />
      <Card>
        {endsOf(trip).to && !stay && (
          <Row
            title={t('trip.nextLeg')}
            subtitle={stayPlaceOf(trip, travel) && t('trip.nextLegHint', { days: LONGEST_STAY })}
            action="add"
            onPress={() => openNextLeg(trip.id)}
            testID="trip-next-leg"
          />
        )}
        <Row title={t('trip.edit')} action="edit" onPress={onEdit} testID="trip-edit" />
        <Row title={t('trip.delete')} action="remove" onPress={onDelete} testID="trip-delete" />
      </Card>
      <TripAdvice answer={answer} />
      <LastUpdated />
    </ModalScreen>
  )
}
