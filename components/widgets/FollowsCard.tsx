import { StyleSheet, View } from 'react-native'
import { FollowName } from '@/components/follows/FollowName'
import { StatusReason, StatusTag } from '@/components/follows/FollowStatus'
import { DayBar } from '@/components/timeline/DayBar'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Touchable } from '@/components/ui/Touchable'
import { space } from '@/constants/theme'
import { openFollow } from '@/lib/navigation'
import type { FollowRowText } from '@/lib/wording/today'

/** Each ride has its name and status, and opens its own screen. What they share stands under the last. */
function FollowRow({ cards, bar, ...text }: FollowRowText) {
  return cards.map((card) => {
    const { kind, id } = card.follow
    return (
      <Touchable
        key={card.ride.key}
        onPress={() => openFollow(card.follow)}
        style={styles.ride}
        testID={`${kind}-card-${id}`}
      >
        <View style={layout.wrap}>
          <FollowName follow={card.follow} />
          <StatusTag card={card} testID={`${kind}-status-${id}`} />
        </View>
        {card === cards.at(-1) && <StatusReason card={card} {...text} />}
        {card === cards.at(-1) && bar && <DayBar {...bar} compact />}
      </Touchable>
    )
  })
}

export const FollowsCard = ({ rows }: { rows: FollowRowText[] }) =>
  rows.length > 0 && (
    <Card>
      {rows.map((row) => (
        <FollowRow key={row.cards[0].ride.key} {...row} />
      ))}
    </Card>
  )

const styles = StyleSheet.create({
  ride: { paddingHorizontal: space.gutter, paddingVertical: space.small, gap: space.tight },
})
