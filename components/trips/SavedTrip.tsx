import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { IconTile, Row } from '@/components/ui/Row'
import { ModalScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { DoubtNote, LastUpdated, StorageNote } from '@/components/widgets/DataNotes'
import { RingingNote } from '@/components/widgets/RingingNote'
import { colours } from '@/constants/theme'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import type { Trip } from '@/lib/travel/model'
import { tripFacts, tripName } from '@/lib/wording/trips'
import { TripAdvice } from './TripAdvice'
import { TripVerdict } from './TripVerdict'
import { useTripAnswer } from './useTrips'

type Props = { trip: Trip; onEdit(): void; onDelete(): void }

export function SavedTrip({ trip, onEdit, onDelete }: Props) {
  const wording = useWording()
  const { t } = wording
  const answer = useTripAnswer(trip)
  return (
    <ModalScreen>
      <View style={layout.wideRow}>
        <IconTile name={trip.mode} />
        <View style={[layout.fill, layout.lines]}>
          <Text variant="title" heading={2}>
            {tripName(wording, trip)}
          </Text>
          <Text colour={colours.accent}>{tripFacts(wording, answer, useToday())}</Text>
        </View>
      </View>
      <StorageNote />
      <DoubtNote />
      <TripVerdict answer={answer} />
      {answer.state !== 'past' && <Footnote>{t('trip.watched')}</Footnote>}
      <RingingNote />
      <Card>
        <Row icon="edit" title={t('trip.edit')} onPress={onEdit} testID="trip-edit" />
        <Row icon="remove" title={t('trip.delete')} action="close" onPress={onDelete} testID="trip-delete" />
      </Card>
      <TripAdvice answer={answer} />
      <LastUpdated />
    </ModalScreen>
  )
}
