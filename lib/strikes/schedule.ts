// A whole strike as a few labelled bars: alike lanes share a bar, and so do alike days.
import { groupBy, range, type Group } from '@/lib/lists'
import type { Day } from '@/lib/time/days'
import { romeDay, romeMinutes } from '@/lib/time/rome'
import type { Lane } from './lanes'
import { lanesExtent, segmentsOn, type Segment } from './timeline'

export type Bar = { lanes: Group<Lane>; segments: Segment[] }
export type DayRun = { first: Day; last: Day; day: Day; bars: Bar[] }

const MAX_DAYS_READ = 14
const MAX_RUNS = 4

/** Equal for two days whose segments show the same clock times. */
export const shapeOf = (segments: Segment[]): string =>
  segments
    .map(
      ({ kind, start, end, toServiceEnd }) =>
        `${kind}${romeMinutes(start)}-${romeMinutes(end)}${toServiceEnd}`,
    )
    .join()

function barsOn(lanes: Lane[], day: Day): Bar[] {
  const drawn = lanes
    .map((lane) => ({ lane, segments: segmentsOn([lane], day) }))
    .filter(({ segments }) => segments.length > 0)
  return groupBy(drawn, ({ segments }) => shapeOf(segments)).map((group) => ({
    lanes: group.map(({ lane }) => lane) as Group<Lane>,
    segments: group[0].segments,
  }))
}

/** The days to draw, from today for a strike too long to show whole. `day` is the one that a run's bars show. */
export function dayRuns(lanes: Lane[], today: Day): { runs: DayRun[]; goesOn: boolean } {
  if (lanes.length === 0) return { runs: [], goesOn: false }
  const extent = lanesExtent(lanes)
  const [first, last] = [romeDay(extent.start), romeDay(extent.end - 1)]
  const shape = ({ bars }: DayRun) => bars.map((bar) => `${bar.lanes.length}${shapeOf(bar.segments)}`).join()

  const runsFrom = (from: Day) => {
    const runs: DayRun[] = []
    for (const day of range(from, Math.min(last, from + MAX_DAYS_READ - 1))) {
      const run = { first: day, last: day, day, bars: barsOn(lanes, day) }
      const before = runs.at(-1)
      if (before?.last === day - 1 && shape(before) === shape(run)) {
        Object.assign(before, day === today ? { ...run, first: before.first } : { last: day })
      } else if (run.bars.length > 0) runs.push(run)
    }
    return runs.slice(0, MAX_RUNS)
  }
  let runs = runsFrom(first)
  if (runs.at(-1)!.last < Math.min(today, last)) runs = runsFrom(Math.min(today, last))
  return { runs, goesOn: runs.at(-1)!.last < last }
}
