import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { IconTile, Row } from '@/components/ui/Row'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours, space } from '@/constants/theme'
import type { Commute } from '@/lib/answers/tripList'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { openLine, openOperator, openTrip, openTripCheck } from '@/lib/navigation'
import type { Trip } from '@/lib/travel/model'
import { dayText } from '@/lib/wording/dateText'
import { commuteFacts, commuteName, tripFacts, tripName } from '@/lib/wording/tripText'
import { useStayStrikes, useTripAnswer } from './useTrips'
import { VerdictTag } from './VerdictTag'

/** It works out its own verdict, so a trip that is not on screen costs nothing. */
export const TripRow = memo(function TripRow({ trip }: { trip: Trip }) {
  const wording = useWording()
  const answer = useTripAnswer(trip)
  const [during] = useStayStrikes(trip.id)
  return (
    <Touchable
      onPress={() => openTrip(trip.id)}
      style={[layout.wideRow, styles.row]}
      testID={`trip-${trip.id}`}
    >
      <IconTile name={trip.mode} />
      <View style={[layout.fill, styles.lines]}>
        <Text variant="row">{tripName(wording, trip)}</Text>
        <Footnote>{tripFacts(wording, answer, useToday())}</Footnote>
        <View style={layout.wrap}>
          <VerdictTag answer={answer} />
          {during && (
            <Tag
              label={wording.t('trip.stayStrike', { day: dayText(wording, during.day, 'short') })}
              tone="red"
              icon="warning"
            />
          )}
        </View>
      </View>
      <Icon name="forward" colour={colours.muted} />
    </Touchable>
  )
})

export function CommuteRow({ commute }: { commute: Commute }) {
  const wording = useWording()
  const { kind, id } = commute.follow
  const facts = commuteFacts(wording, commute)
  return (
    <Row
      icon="commute"
      title={commuteName(wording, commute)}
      subtitle={commute.isFollowed ? facts : `${facts}\n${wording.t('commute.unfollowed')}`}
      onPress={() => (kind === 'line' ? openLine : openOperator)(id)}
      testID={`commute-${id}`}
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

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.gap, justifyContent: 'flex-start' },
  lines: { gap: space.tight },
})
