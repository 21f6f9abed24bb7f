import { useCallback } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import { layout } from '@/components/ui/layout'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { useLive } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { segmentAt, type Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { segmentSentence } from '@/lib/wording/hours'
import { DayBar } from './DayBar'
import { SegmentShape } from './Shapes'

const BULLET = 16

type Props = { day: Day; segments: Segment[]; marks?: Instant[]; faded?: boolean }

/** A day's bar, and under it the same facts as sentences, whose bullets are the bar's legend. */
export function DayTimeline({ day, segments, marks, faded }: Props) {
  const wording = useWording()
  const currentStart = useLive(useCallback((now) => segmentAt(segments, now)?.start, [segments]))
  return (
    <View style={layout.stack}>
      <DayBar day={day} segments={segments} marks={marks} faded={faded} exact />
      {segments.map((segment) => (
        <View key={segment.start} style={layout.row}>
          <Svg width={BULLET} height={BULLET} aria-hidden>
            <SegmentShape kind={segment.kind} x={1} width={BULLET - 2} height={BULLET} faded={faded} />
          </Svg>
          <Text style={layout.fill} struck={faded} muted={faded}>
            {segmentSentence(wording, segment)}
          </Text>
          {!faded && segment.start === currentStart && <Tag label={wording.t('timeline.now')} tone="grey" />}
        </View>
      ))}
    </View>
  )
}
