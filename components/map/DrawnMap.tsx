import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { RegionCode } from '@/constants/regions'
import { colours } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { memoByKey } from '@/lib/memo'
import { ITALY, outlinesOf, shadeOf, type RegionMapProps } from './shapes'

const UNITS_PER_DEGREE = 100
/** At Italy's latitude a degree of longitude is this much shorter than one of latitude. */
const NARROWING = Math.cos((42 * Math.PI) / 180)

const x = (longitude: number) => Math.round((longitude - ITALY.west) * NARROWING * UNITS_PER_DEGREE)
const y = (latitude: number) => Math.round((ITALY.north - latitude) * UNITS_PER_DEGREE)

const pathOf = memoByKey((code: RegionCode) =>
  outlinesOf(code)
    .map(
      (outline) =>
        `M${outline.map(({ latitude, longitude }) => `${x(longitude)} ${y(latitude)}`).join('L')}Z`,
    )
    .join(''),
)

/** react-native-svg turns `onPress` into touch handlers that browsers do not know. */
const pressProps = (onPress: () => void) =>
  process.env.EXPO_OS === 'web' ? { onClick: onPress, onPress: null as never } : { onPress }

export function DrawnMap({ regions, selected, onSelect }: RegionMapProps) {
  const { t } = useWording()
  return (
    <View style={StyleSheet.absoluteFill} accessible role="img" aria-label={t('map.label')}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${x(ITALY.east)} ${y(ITALY.south)}`}>
        {regions.map(({ code, count }) => (
          <Path
            key={code}
            testID={`region-${code}`}
            d={pathOf(code)}
            fill={shadeOf(count)}
            stroke={count > 0 ? colours.background : colours.outline}
            strokeWidth={2}
            strokeLinejoin="round"
            {...pressProps(() => onSelect(code))}
          />
        ))}
        {selected && (
          <Path
            d={pathOf(selected)}
            fill="none"
            stroke={colours.white}
            strokeWidth={6}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  )
}
