import { StyleSheet, View } from 'react-native'
import { Strip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours, mapShades, radius, space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { shadeOf, type RegionMapProps } from './shapes'

const Swatch = ({ count }: { count: number }) => (
  <View style={[styles.swatch, { backgroundColor: shadeOf(count) }]} />
)

/** The legend, and the regions as buttons: for screen readers, and for those too small to hit. */
export function MapKey({ regions, onSelect }: Omit<RegionMapProps, 'selected'>) {
  const { t } = useWording()
  return (
    <>
      <View style={layout.wrap} accessible>
        <Text variant="caption" muted>
          {t('map.legend')}
        </Text>
        {mapShades.map((shade, count) => (
          <View key={shade} style={layout.row}>
            <Swatch count={count} />
            <Text variant="caption">{count === mapShades.length - 1 ? `${count}+` : count}</Text>
          </View>
        ))}
      </View>
      <Strip>
        {[...regions]
          .sort((a, b) => b.count - a.count)
          .map(({ code, count }) => (
            <Touchable
              key={code}
              onPress={() => onSelect(code)}
              aria-label={`${t(`region.${code}`)}, ${t('map.strikes', { count })}`}
              style={[layout.row, styles.region]}
            >
              <Swatch count={count} />
              <Text variant="row">{t(`region.${code}`)}</Text>
              <Text muted>{count}</Text>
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
