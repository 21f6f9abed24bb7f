import { StyleSheet, View } from 'react-native'
import { Footnote } from '@/components/ui/Note'
import { Strip } from '@/components/ui/Strip'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours, mapShades, radius, space } from '@/constants/theme'
import { saysNoStrike } from '@/lib/answers/browsing'
import type { Quiet } from '@/lib/answers/doubt'
import type { RegionDay } from '@/lib/answers/map'
import { useWording } from '@/lib/hooks/useWording'
import { shadeOf, type RegionMapProps } from './shapes'

const Swatch = ({ count }: { count: number }) => (
  <View style={[styles.swatch, { backgroundColor: shadeOf(count) }]} />
)

/** The legend, and the regions as buttons: for screen readers, and for those too small to hit. */
export function MapKey({ regions, quiet, onSelect }: Omit<RegionMapProps, 'selected'> & { quiet: Quiet }) {
  const { t } = useWording()
  const isKnown = (count: number) => count > 0 || saysNoStrike(quiet)
  const spoken = ({ code, count, hidden }: RegionDay) =>
    [
      t(`region.${code}`),
      isKnown(count) ? t('map.strikes', { count }) : t(`dayState.${quiet}`),
      ...(hidden > 0 ? [t('map.hidden', { count: hidden })] : []),
    ].join(', ')
  return (
    <>
      <View style={layout.wrap} accessible>
        <Footnote>{t('map.legend')}</Footnote>
        {mapShades.map((shade, count) => (
          <View key={shade} style={layout.row}>
            <Swatch count={count} />
            <Text variant="caption">{count === mapShades.length - 1 ? `${count}+` : count}</Text>
          </View>
        ))}
      </View>
      <Strip>
        {[...regions]
          .sort((a, b) => b.count - a.count || b.hidden - a.hidden)
          .map((region) => (
            <Touchable
              key={region.code}
              onPress={() => onSelect(region.code)}
              aria-label={spoken(region)}
              style={[layout.row, styles.region]}
            >
              <Swatch count={region.count} />
              <Text variant="row">{t(`region.${region.code}`)}</Text>
              <Text muted>{isKnown(region.count) ? region.count : '?'}</Text>
            </Touchable>
          ))}
      </Strip>
    </>
  )
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: space.tight, borderWidth: 1, borderColor: colours.outline },
  region: { paddingHorizontal: space.gap, borderRadius: radius.card, backgroundColor: colours.card },
})
