import { FlatList, View } from 'react-native'
import { CheckTripRow, CommuteRow, TripRow } from '@/components/trips/TripRows'
import { useTripList } from '@/components/trips/useTrips'
import { Card, SectionLabel } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { useContentStyle } from '@/components/ui/Screen'
import { DoubtNote, StorageNote } from '@/components/widgets/DataNotes'
import { useWording } from '@/lib/hooks/useWording'
import type { Trip } from '@/lib/travel/model'

/** A trip, or the heading of those that follow. */
type Item = Trip | string

const renderItem = ({ item }: { item: Item }) =>
  typeof item === 'string' ? (
    <SectionLabel>{item}</SectionLabel>
  ) : (
    <Card>
      <TripRow trip={item} />
    </Card>
  )

const section = (heading: string, trips: Trip[]): Item[] => (trips.length > 0 ? [heading, ...trips] : [])

export default function TripsScreen() {
  const { t } = useWording()
  const { coming, past, commutes } = useTripList()
  const header = (
    <View style={layout.cards}>
      <StorageNote />
      <DoubtNote />
      <Card>
        <CheckTripRow withHint />
      </Card>
      {commutes.length > 0 && (
        <Card title={t('commute.title')}>
          {commutes.map((commute) => (
            <CommuteRow key={commute.follow.id} commute={commute} />
          ))}
        </Card>
      )}
    </View>
  )
  return (
    <FlatList
      testID="trips"
      style={layout.screen}
      data={[...section(t('trip.coming'), coming), ...section(t('trip.past'), past)]}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="trip" text={t('trip.none')} detail={t('trip.watched')} />}
      contentContainerStyle={useContentStyle(true)}
    />
  )
}
