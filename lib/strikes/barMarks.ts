// Where things go on a day's bar, as fractions of its width.
import type { Day, Instant } from '@/lib/time/days'
import { romeInstant, romeTime } from '@/lib/time/rome'
import { dayInterval } from './spans'

export type BarMark = { at: number; text: string }

/** By elapsed time, so that a day of 23 or 25 hours fills the bar too. */
export function fractionOf(instant: Instant, day: Day): number {
  const { start, end } = dayInterval(day)
  return (instant - start) / (end - start)
}

export const hourTicks = (day: Day): BarMark[] =>
  [0, 6, 12, 18, 24].map((hour) => ({
    at: fractionOf(romeInstant(day, hour * 60), day),
    text: String(hour),
  }))

/** How far a label may move aside and still be read as its edge's. */
const MAX_NUDGE = 0.3

/** Some times of a day, in order. One that would run into the one before moves a little, or is left out. */
export function timeLabels(times: Instant[], day: Day, labelWidth: number): BarMark[] {
  const marks: BarMark[] = []
  let free = 0
  for (const edge of times) {
    const at = fractionOf(edge, day)
    const centred = Math.min(Math.max(at - labelWidth / 2, 0), 1 - labelWidth)
    const left = Math.max(centred, free)
    if (at <= 0 || at >= 1 || left - centred > labelWidth * MAX_NUDGE || left > 1 - labelWidth) continue
    marks.push({ at: left + labelWidth / 2, text: romeTime(edge) })
    free = left + labelWidth
  }
  return marks
}
