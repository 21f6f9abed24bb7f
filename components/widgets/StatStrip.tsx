import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Strip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { colours, radius, space, tones, type Tone } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import type { ModeState, Today } from '@/lib/strikes/today'

const TONES: Record<ModeState, Tone> = {
  strike: 'red',
  delays: 'amber',
  ended: 'grey',
  clear: 'green',
  unset: 'grey',
}

export const StatStrip = memo(function StatStrip({
  modes,
  isDoubtful,
}: {
  modes: Today['modes']
  isDoubtful: boolean
}) {
  const { t } = useWording()
  if (modes.length === 0) return null
  return (
    <Strip label={t('filters.transport')}>
      {modes.map(({ mode, state }) => {
        const shown = isDoubtful && state === 'clear' ? 'unset' : state
        const { solid } = tones[TONES[shown]]
        return (
          <View
            key={mode}
            accessible
            style={[styles.tile, { borderTopColor: solid }]}
            testID={`stat-${mode}`}
          >
            <Icon name={mode} colour={solid} />
            <Text variant="cardTitle">{t(`modeState.${shown}`)}</Text>
            <Text variant="overline" muted>
              {t(`mode.${mode}`)}
            </Text>
          </View>
        )
      })}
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
