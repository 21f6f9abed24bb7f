import { useId } from 'react'
import { Defs, Line, Pattern, Rect } from 'react-native-svg'
import { colours, tones } from '@/constants/theme'
import type { SegmentKind } from '@/lib/strikes/timeline'

type Props = {
  kind: SegmentKind | 'running'
  x: string | number
  width: string | number
  height: number
  faded?: boolean
}

/** Shape tells the kinds apart without colour: strikes are tall, windows low, and whatever is unsure is not solid. */
export function SegmentShape({ kind, x, width, height, faded }: Props) {
  const hatch = `hatch${useId().replace(/\W/g, '')}`
  const red = (faded ? tones.grey : tones.red).solid
  const green = (faded ? tones.grey : tones.green).solid
  const low = { x, width, y: height * 0.2, height: height * 0.6 }
  if (kind === 'risk') return <Rect x={x} width={width} height={height} fill={red} />
  if (kind === 'running') return <Rect {...low} fill={faded ? colours.outline : colours.running} />
  if (kind === 'guaranteed') return <Rect {...low} fill={green} />
  if (kind === 'usual')
    return (
      <Rect {...low} fill={green} fillOpacity={0.55} stroke={green} strokeWidth={2} strokeDasharray="4 2" />
    )
  return (
    <>
      <Defs>
        <Pattern id={hatch} width={6} height={6} patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
          <Line x1={3} y1={0} x2={3} y2={6} stroke={red} strokeWidth={2.5} />
        </Pattern>
      </Defs>
      <Rect x={x} width={width} height={height} fill={`url(#${hatch})`} />
    </>
  )
}
