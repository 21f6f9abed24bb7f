import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Strip } from '@/components/ui/Strip'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours, radius, space, tones } from '@/constants/theme'
import type { Tile } from '@/lib/answers/tiles'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'

function StatTile({ mode, isVaporetto, state, tone, noticeId }: Tile) {
  const { t } = useWording()
  const { solid } = tones[tone]
  const frame = { style: [styles.tile, { borderTopColor: solid }], testID: `stat-${mode}` }
  const content = (
    <>
      <Icon name={mode} colour={solid} />
      <Text variant="cardTitle">{t(`modeState.${state === 'alongside' ? 'strike' : state}`)}</Text>
      <Text variant="overline" muted>
        {t(`mode.${isVaporetto ? 'vaporetto' : mode}`)}
      </Text>
    </>
  )
  return noticeId ? (
    <Touchable onPress={() => openStrike(noticeId)} {...frame}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...frame}>
      {content}
    </View>
  )
}

export const StatStrip = memo(function StatStrip({ tiles }: { tiles: Tile[] }) {
  const { t } = useWording()
  if (tiles.length === 0) return null
  return (
    <Strip label={t('filters.transport')}>
      {tiles.map((tile) => (
        <StatTile key={tile.mode} {...tile} />
      ))}
    </Strip>
  )
})

const styles = StyleSheet.create({
  tile: {
    minWidth: 80,
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.stat,
    borderCurve: 'continuous',
    borderTopWidth: 2,
    backgroundColor: colours.card,
  },
})
