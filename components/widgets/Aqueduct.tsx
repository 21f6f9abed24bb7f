import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { MAX_WIDTH, colours } from '@/constants/theme'
import { range } from '@/lib/lists'

const HEIGHT = 116
const SPAN = 64

const arches = range(0, MAX_WIDTH / SPAN - 1).map(
  (index) => `M${index * SPAN + 9} ${HEIGHT}v-46a23 23 0 0 1 46 0v46z`,
)
const carriages = range(0, 2).map(
  (index) =>
    `M${180 + index * 50} 30v-13a4 4 0 0 1 4-4h${index === 2 ? '30q12 2 14 17' : '40a4 4 0 0 1 4 4v13'}z`,
)
const windows = range(0, 10)
  .filter((index) => index % 4 < 3)
  .map((index) => `M${187 + index * 12.5} 17h9v6h-9z`)
const SHAPE = [`M0 32h${MAX_WIDTH}v${HEIGHT}h-${MAX_WIDTH}z`, ...arches, ...carriages, ...windows].join('')

/** The banner's scenery: a train on a Roman aqueduct. */
export function Aqueduct() {
  return (
    <Svg
      aria-hidden
      style={styles.scenery}
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${MAX_WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Path d={SHAPE} fill={colours.scenery} fillRule="evenodd" />
    </Svg>
  )
}

const styles = StyleSheet.create({ scenery: { position: 'absolute', left: 0, right: 0, bottom: 0 } })
