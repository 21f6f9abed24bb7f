// A whole strike as a few titled bars: alike services share a bar, and so do alike days.
import type { Day } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { lanesExtent, nextDayOf } from './laneDays'
import type { Lane } from './lanes'
import { plainHours, servicesOn, type ServiceHours } from './services'
import { shapeOf } from './timeline'

/** `day` is the one of its days that its bars show. */
export type DayRun = { first: Day; last: Day; day: Day; services: ServiceHours[] }

const MAX_DAYS_READ = 14
const MAX_RUNS = 4

const shape = ({ services }: DayRun) =>
  services.map(({ covers, segments }) => covers.length + shapeOf(segments)).join()

function runsFrom(lanes: Lane[], from: Day, today: Day): DayRun[] {
  const runs: DayRun[] = []
  let day = nextDayOf(lanes, from)
  for (let read = 0; read < MAX_DAYS_READ && day !== Infinity; read++, day = nextDayOf(lanes, day + 1)) {
    const run = { first: day, last: day, day, services: servicesOn(lanes, day).map(plainHours) }
    const before = runs.at(-1)
    if (before?.last === day - 1 && shape(before) === shape(run)) {
      Object.assign(before, day === today ? { ...run, first: before.first } : { last: day })
    } else if (run.services.length > 0) runs.push(run)
  }
  return runs.slice(0, MAX_RUNS)
}

/** The days to draw, from today for a strike too long to show whole. `goesOnUntil` is its last day, if that is left out. */
export function dayRuns(lanes: Lane[], today: Day): { runs: DayRun[]; goesOnUntil: Day | null } {
  if (lanes.length === 0) return { runs: [], goesOnUntil: null }
  const extent = lanesExtent(lanes)
  const last = romeDay(extent.end - 1)
  const reach = (runs: DayRun[]) => runs.at(-1)?.last ?? last
  let runs = runsFrom(lanes, romeDay(extent.start), today)
  if (reach(runs) < Math.min(today, last)) runs = runsFrom(lanes, Math.min(today, last), today)
  return { runs, goesOnUntil: reach(runs) < last ? last : null }
}
