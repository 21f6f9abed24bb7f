import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { useWording } from '@/lib/hooks/useWording'
import { openTrips } from '@/lib/navigation'
import { CheckTripRow, CommuteRow, TripRow } from './TripRows'
import { useTripList } from './useTrips'

const MOST_SHOWN = 3

/** Today's card. A commute shows on its line's own card, and here once that is gone. */
export function NextTrips() {
  const { t } = useWording()
  const { coming, past, commutes } = useTripList()
  const unfollowed = commutes.filter(({ isFollowed }) => !isFollowed)
  const hasAny = coming.length + past.length + unfollowed.length > 0
  return (
    <Card title={hasAny ? t('trip.list') : undefined} icon="trip">
      {coming.slice(0, MOST_SHOWN).map((trip) => (
        <TripRow key={trip.id} trip={trip} />
      ))}
      {unfollowed.map((commute) => (
        <CommuteRow key={commute.follow.id} commute={commute} />
      ))}
      {hasAny && (
        <Row
          icon="calendar"
          title={t('trip.all', { number: coming.length + past.length + commutes.length })}
          onPress={openTrips}
          testID="trips-all"
        />
      )}
      <CheckTripRow withHint={!hasAny} />
    </Card>
  )
}
