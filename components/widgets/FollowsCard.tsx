import { Fragment, memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { FollowName } from '@/components/follows/FollowName'
import { StatusReason, StatusTag } from '@/components/follows/FollowStatus'
import { DayBar } from '@/components/timeline/DayBar'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours, space } from '@/constants/theme'
import { marksOf } from '@/lib/answers/alerts'
import type { FollowCard } from '@/lib/answers/follows'
import { useWording } from '@/lib/hooks/useWording'
import { openLine, openOperator } from '@/lib/navigation'
import { operatorOf } from '@/lib/wording/followText'
import { hoursText } from '@/lib/wording/hours'
import { coverageTitle } from '@/lib/wording/titles'
import { labelled } from '@/lib/wording/wording'

/** An operator's further services are on its own screen. */
const MAX_BARS = 3

const FollowRow = memo(function FollowRow({ card }: { card: FollowCard }) {
  const wording = useWording()
  const { follow, day, services } = card
  const { kind, id } = follow
  const [lead, ...others] = services.slice(0, MAX_BARS)
  const titleOf = (service: (typeof services)[0]) =>
    coverageTitle(wording, service.covers, [operatorOf(follow).name])
  return (
    <Touchable
      onPress={() => (kind === 'line' ? openLine : openOperator)(id)}
      style={styles.row}
      testID={`${kind}-card-${id}`}
    >
      <View style={layout.wrap}>
        <FollowName follow={follow} />
        <StatusTag card={card} testID={`${kind}-status-${id}`} />
      </View>
      {lead && others.length > 0 && (
        <Text variant="caption" colour={colours.accent}>
          {titleOf(lead)}
        </Text>
      )}
      <StatusReason card={card} />
      {lead && <DayBar day={day} segments={lead.segments} marks={marksOf(card)} />}
      {others.map((service, index) => (
        <Fragment key={index}>
          <Text variant="caption" colour={colours.accent}>
            {labelled(wording, titleOf(service), hoursText(wording, service.segments))}
          </Text>
          <DayBar day={day} segments={service.segments} />
        </Fragment>
      ))}
    </Touchable>
  )
})

export const FollowsCard = memo(function FollowsCard({ follows }: { follows: FollowCard[] }) {
  const { t } = useWording()
  if (follows.length === 0) return null
  return (
    <Card title={t('line.cardTitle')} icon="follow">
      {follows.map((card) => (
        <FollowRow key={`${card.follow.kind}-${card.follow.id}`} card={card} />
      ))}
    </Card>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.gap, gap: space.small },
})
