import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { colours, scenery, tones, type Tone } from '@/constants/theme'
import { range } from '@/lib/lists'

const WIDTH = 640
export const LANDSCAPE_HEIGHT = 150
const DECK = 72
const SPAN = 40

const HILLS = `M0 58q60-30 130-12t120-6 130 8 130-14 130 16V150H0z`
// A bell tower, a dome with its lantern, and roofs.
const TOWN =
  'M150 80V52h14V26l7-12 7 12v26h10v-4h12V42a19 21 0 0 1 17-21v-7l2-5 2 5v7a19 21 0 0 1 17 21v6h12v6l12-6 12 6v26z' +
  'M452 80V54l10-6 10 6V36h3v3h3v-3h3v3h3v-3h3v20l12-5 12 5v24z'
const ARCHES = range(0, WIDTH / SPAN - 1).map((index) => `M${index * SPAN + 6} 150v-52a14 14 0 0 1 28 0v52z`)
const VIADUCT = [`M0 ${DECK}h${WIDTH}V150H0z`, ...ARCHES].join('')
const CYPRESSES = [36, 54, 128, 143, 492, 508, 590]
  .map((x, index) => {
    const top = index % 2 === 0 ? 46 : 62
    return `M${x} ${top}q13 ${(150 - top) * 0.55} 7 ${150 - top}h-14q-6-${(150 - top) * 0.45} 7-${150 - top}z`
  })
  .join('')

const CARRIAGE = 42
const TRAIN = range(0, 2)
  .map(
    (index) =>
      `M${282 + index * CARRIAGE} 70V58a3 3 0 0 1 3-3h${index === 2 ? '24q13 2 17 15' : '34a3 3 0 0 1 3 3v12'}z`,
  )
  .join('')
const WINDOWS = range(0, 10)
  .filter((index) => index % 4 < 3)
  .map((index) => `M${287 + index * 10.5} 58h8v5h-8z`)
  .join('')

/** The banner's picture: a train on a viaduct before a hill town, at a signal in the day's colour. */
export const Landscape = memo(function Landscape({ tone }: { tone: Tone }) {
  const { glow, sun, hills, town, stone, trees } = scenery[tone]
  const { sky, solid } = tones[tone]
  return (
    <Svg
      aria-hidden
      style={styles.landscape}
      width="100%"
      height={LANDSCAPE_HEIGHT}
      viewBox={`0 0 ${WIDTH} ${LANDSCAPE_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={`glow-${tone}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[1]} />
          <Stop offset="0.38" stopColor={glow} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={LANDSCAPE_HEIGHT} fill={`url(#glow-${tone})`} />
      <Circle cx={352} cy={38} r={22} fill={sun} />
      <Path d={HILLS} fill={hills} />
      <Path d={TOWN} fill={town} />
      <Path d={`M0 112q160-22 320-4t320-8V150H0z`} fill={town} />
      <Path d={VIADUCT} fill={stone} fillRule="evenodd" />
      <Rect y={DECK - 2} width={WIDTH} height={3} fill={trees} />
      <Path d={TRAIN} fill={colours.white} />
      <Path d={WINDOWS} fill={trees} />
      <Rect x={282} y={65} width={125} height={2} fill={tones.red.solid} />
      <Rect x={427} y={52} width={2} height={19} fill={trees} />
      <Circle cx={428} cy={48} r={5} fill={solid} stroke={trees} strokeWidth={2.5} />
      <Path d={CYPRESSES} fill={trees} />
    </Svg>
  )
})

const styles = StyleSheet.create({ landscape: { position: 'absolute', left: 0, right: 0, top: 0 } })
