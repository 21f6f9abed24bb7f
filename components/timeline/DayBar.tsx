import { memo, useCallback } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { MAX_WIDTH, colours, space, type } from '@/constants/theme'
import { Text } from '@/components/ui/Text'
import { useLive } from '@/lib/hooks/useLive'
import { unique } from '@/lib/lists'
import { fractionOf, hourTicks, timeLabels, type BarMark } from '@/lib/strikes/barMarks'
import { widened, type Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { SegmentShape } from './Shapes'

const LABEL_WIDTH = 35
/** The screen's gutters and the card's padding. */
const MARGINS = 4 * space.gutter

const percent = (fraction: number) => `${Number((fraction * 100).toFixed(3))}%` as const

function NowMark({ day }: { day: Day }) {
  const fraction = useLive(useCallback((now) => (romeDay(now) === day ? fractionOf(now, day) : null), [day]))
  return fraction === null ? null : <View style={[styles.now, { left: percent(fraction) }]} />
}

/** Labels sit centred on their marks, and stay inside the bar at its two ends. */
function Labels({
  marks,
  width,
  barWidth,
  colour,
}: {
  marks: BarMark[]
  width: number
  barWidth: number
  colour?: string
}) {
  const half = width / 2 / barWidth
  return (
    <View style={{ height: (type.tick.lineHeight * width) / LABEL_WIDTH }}>
      {marks.map(({ at, text }) => {
        const place =
          at < half
            ? styles.first
            : at > 1 - half
              ? styles.last
              : { left: percent(at), marginLeft: -width, width: 2 * width, textAlign: 'center' as const }
        return (
          <Text key={at} variant="tick" colour={colour} style={[styles.label, place]}>
            {text}
          </Text>
        )
      })}
    </View>
  )
}

type Props = {
  day: Day
  segments: Segment[]
  /** The user's own departures. */
  marks?: Instant[]
  compact?: boolean
  /** Labels keep the notice's own minutes. */
  exact?: boolean
  faded?: boolean
}

/** One Italian day, 23 to 25 hours long. Screen readers skip it: the words beside it say the same. */
export const DayBar = memo(function DayBar({ day, segments, marks = [], compact, exact, faded }: Props) {
  const { width, fontScale } = useWindowDimensions()
  const sizes = { width: LABEL_WIDTH * fontScale, barWidth: Math.min(width, MAX_WIDTH) - MARGINS }
  const height = compact ? 14 : 26
  const ticks = hourTicks(day)
  const labels = (times: Instant[]) => timeLabels(times, day, sizes.width / sizes.barWidth)
  const edges = (exact ? segments : segments.map(widened)).flatMap(({ start, end }) => [start, end])
  const bounds = [
    0,
    ...segments.flatMap(({ start, end }) => [start, end]).map((at) => fractionOf(at, day)),
    1,
  ]
  return (
    <View aria-hidden style={[styles.bar, compact && styles.compact]} testID="day-bar">
      {!compact && <Labels marks={labels(edges)} {...sizes} />}
      <View>
        <Svg width="100%" height={height + 4}>
          {bounds
            .slice(1)
            .map(
              (end, index) =>
                end > bounds[index]! && (
                  <SegmentShape
                    key={index}
                    kind={segments[(index - 1) / 2]?.kind ?? 'running'}
                    x={percent(bounds[index]!)}
                    width={percent(end - bounds[index]!)}
                    height={height}
                    faded={faded}
                  />
                ),
            )}
          {ticks.map(({ at }) => (
            <Rect
              key={at}
              x={percent(Math.min(at, 0.997))}
              y={height + 1}
              width={1}
              height={3}
              fill={colours.outline}
            />
          ))}
        </Svg>
        <NowMark day={day} />
        {unique(marks).map((at) => (
          <View
            key={at}
            style={[styles.departure, { left: percent(fractionOf(at, day)) }]}
            testID="departure-mark"
          />
        ))}
      </View>
      {marks.length > 0 ? (
        <Labels marks={labels(marks)} {...sizes} colour={colours.accent} />
      ) : (
        <Labels marks={ticks} {...sizes} colour={colours.muted} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  bar: { gap: space.hair },
  compact: { marginTop: space.tight },
  label: { position: 'absolute' },
  first: { left: 0 },
  last: { right: 0 },
  departure: {
    position: 'absolute',
    bottom: -3,
    width: 12,
    height: 12,
    marginLeft: -6,
    borderWidth: 2,
    borderColor: colours.background,
    backgroundColor: colours.accent,
    transform: [{ rotate: '45deg' }],
  },
  now: {
    position: 'absolute',
    top: -3,
    bottom: 1,
    width: 5,
    marginLeft: -2.5,
    borderRadius: 2.5,
    borderWidth: 1,
    borderColor: colours.background,
    backgroundColor: colours.white,
  },
})
