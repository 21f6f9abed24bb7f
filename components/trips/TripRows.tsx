import { memo } from 'react'
import { View } from 'react-native'
import { layout } from '@/components/ui/layout'
import { Row } from '@/components/ui/Row'
import { Tag } from '@/components/ui/Tag'
import type { Commute } from '@/lib/answers/tripList'
import { useToday } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { openFollow, openTrip, openTripCheck } from '@/lib/navigation'
import type { Trip } from '@/lib/travel/model'
import { stayAfter } from '@/lib/travel/stays'
import { dayText } from '@/lib/wording/dateText'
import { commuteFacts, commuteName, stayName, tripFacts, tripName } from '@/lib/wording/tripText'
import { useStayStrikes, useTripAnswer } from './useTrips'
import { VerdictTag } from './VerdictTag'

/** It works out its own verdict, so a trip that is not on screen costs nothing. */
export const TripRow = memo(function TripRow({ trip }: { trip: Trip }) {
  const wording = useWording()
  const answer = useTripAnswer(trip)
  const today = useToday()
  const stay = stayAfter(trip, usePreferences())
  const isStaying = stay && answer.state === 'past' && today <= stay.last
  const [during] = useStayStrikes(trip.id)
  return (
    <Row
      icon={trip.mode}
      title={tripName(wording, trip)}
      subtitle={tripFacts(wording, answer, today)}
      onPress={() => openTrip(trip.id)}
      testID={`trip-${trip.id}`}
    >
      <View style={layout.wrap}>
        {isStaying ? (
          <Tag label={stayName(wording, stay)} tone="grey" icon="place" />
        ) : (
          <VerdictTag answer={answer} />
        )}
        {during && (
          <Tag
            label={wording.t('trip.stayStrike', { day: dayText(wording, during.day, 'short') })}
            tone="red"
            icon="warning"
          />
        )}
      </View>
    </Row>
  )
})

export function CommuteRow({ commute }: { commute: Commute }) {
  const wording = useWording()
  const facts = commuteFacts(wording, commute)
  return (
    <Row
      icon="commute"
      title={commuteName(wording, commute)}
      subtitle={commute.isFollowed ? facts : `${facts}\n${wording.t('commute.unfollowed')}`}
      onPress={() => openFollow(commute.follow)}
      testID={`commute-${commute.follow.id}`}
    />
  )
}

export function CheckTripRow({ withHint }: { withHint: boolean }) {
  const { t } = useWording()
  return (
    <Row
      icon={withHint ? 'trip' : 'add'}
      title={t('trip.check')}
      subtitle={withHint ? t('trip.checkHint') : undefined}
      onPress={() => openTripCheck()}
      testID="trip-check"
    />
  )
}
