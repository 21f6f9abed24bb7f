// Everything that the Today screen says, from saved strikes, the user's filters and the time.
import { linesWithIds } from '@/constants/metroLines'
import { intersects } from '@/lib/lists'
import { lineState, type LineState } from '@/lib/metro/status'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { concernOf, stopsTravel, travelLanes } from './concern'
import type { Lane } from './lanes'
import { LOCAL_MODES, MODES, type Filters, type Mode, type Strike } from './model'
import { occurrences } from './spans'
import { isScheduled, stoppagesOn, type Stoppage } from './stoppages'
import { followed, isWindow, nextDayOf, segmentsOn, type Edge, type Segment } from './timeline'

export type Verdict =
  | { kind: 'none' }
  | { kind: 'ended'; at: Instant }
  | {
      /** `direct` stops the user's own travel. `aside` is indirect, or misses them. */
      kind: 'direct' | 'aside'
      stoppages: Stoppage[]
      hoursKnown: boolean
      start: Edge
      hasBegun: boolean
      /** When the last of the stoppages that overlap the current or next one ends. */
      until: Edge
      /** The current or next window of the stoppage that matters most. */
      window: Segment | null
      /** Some services have a window, but none that they all share. */
      windowsVary: boolean
    }

/** `unset` is local transport for a user with no region, where nothing can be promised. */
export type ModeState = 'strike' | 'delays' | 'ended' | 'clear' | 'unset'

export type Today = {
  day: Day
  verdict: Verdict
  stoppages: Stoppage[]
  lines: LineState[]
  modes: { mode: Mode; state: ModeState }[]
  /** The next stoppage that stops the user's travel. */
  next: Stoppage | null
  /** Tomorrow's first stoppage, if all of them are indirect or miss the user. */
  asideTomorrow: Stoppage | null
}

const endOf = (stoppage: Stoppage) => stoppage.segments.at(-1)?.end ?? romeInstant(stoppage.day + 1)

/** The unbroken run of segments that holds `now`, or else the next one. */
function runAround(segments: Segment[], now: Instant): Segment[] {
  let first = segments.findIndex((segment) => segment.end > now)
  let last = first
  while (first > 0 && segments[first - 1]!.end === segments[first]!.start) first--
  while (last >= 0 && segments[last + 1]?.start === segments[last]!.end) last++
  return segments.slice(first, last + 1)
}

/** A window holds only if no other strike stops the same line, or the same transport. */
function lanesLike({ lines: [own], modes }: Stoppage, all: Stoppage[]): Lane[] {
  if (!own) return all.flatMap(({ lanes }) => lanes.filter((lane) => intersects(lane.modes, modes)))
  return all.flatMap(({ lines }) => lines.find(({ line }) => line === own.line)?.lanes ?? [])
}

function verdictOf(scheduled: Stoppage[], day: Day, now: Instant): Verdict {
  if (scheduled.length === 0) return { kind: 'none' }
  const unfinished = scheduled.filter((stoppage) => endOf(stoppage) > now)
  if (unfinished.length === 0) return { kind: 'ended', at: Math.max(...scheduled.map(endOf)) }

  const direct = unfinished.filter((stoppage) => !stoppage.miss)
  const stoppages = direct.length > 0 ? direct : unfinished
  const lanes = stoppages.flatMap((stoppage) => stoppage.lanes)
  const segments = stoppages.length > 1 ? segmentsOn(lanes, day) : stoppages[0]!.segments
  const run = runAround(segments, now)
  const [first] = run
  const last = run.at(-1)
  const leadLanes = lanesLike(stoppages[0]!, stoppages)
  const nextWindow = (of: Lane[]) =>
    segmentsOn(of, day).find((segment) => isWindow(segment) && segment.end > now)
  const window = nextWindow(leadLanes) ?? null
  return {
    kind: direct.length > 0 ? 'direct' : 'aside',
    stoppages,
    hoursKnown: run.length > 0 && !run.some((segment) => segment.kind === 'unknown'),
    start: { at: first?.start ?? now, inWords: first?.fromServiceStart ?? false },
    hasBegun: (first?.start ?? now) <= now,
    until: last ? followed(lanes, segments, last, () => true) : { at: now, inWords: false },
    window,
    windowsVary: !window && stoppages[0]!.lines.length === 0 && leadLanes.some((lane) => nextWindow([lane])),
  }
}

function modeStates(scheduled: Stoppage[], filters: Filters, day: Day, now: Instant): Today['modes'] {
  const restOfDay = { start: now, end: romeInstant(day + 1) }
  const stateOf = (mode: Mode): ModeState => {
    const own = scheduled.filter(({ miss, modes }) => (!miss || miss === 'indirect') && modes.includes(mode))
    const unfinished = own.filter(({ lanes }) =>
      lanes.some(
        (lane) => lane.modes.includes(mode) && occurrences(lane.service.spans, restOfDay).length > 0,
      ),
    )
    if (unfinished.length > 0) return unfinished.some(({ miss }) => !miss) ? 'strike' : 'delays'
    if (own.length > 0) return 'ended'
    const isWatched =
      filters.regionCodes.length > 0 || (mode === 'metro' && filters.followedLineIds.length > 0)
    return LOCAL_MODES.includes(mode) && !isWatched ? 'unset' : 'clear'
  }
  const states = MODES.filter((mode) => filters.sectors.includes(mode)).map((mode) => ({
    mode,
    state: stateOf(mode),
  }))
  // The strip scrolls, so whatever is disrupted comes first.
  const isDisrupted = ({ state }: { state: ModeState }) => Number(state === 'strike' || state === 'delays')
  return states.sort((a, b) => isDisrupted(b) - isDisrupted(a))
}

function nextStoppage(
  strikes: readonly Strike[],
  filters: Filters,
  today: Day,
  now: Instant,
): Stoppage | null {
  let day = Infinity
  for (const strike of strikes) {
    if (strike.status !== 'scheduled' || strike.lastDay <= today || strike.firstDay >= day) continue
    const concern = concernOf(strike, filters)
    if (stopsTravel(concern)) day = Math.min(day, nextDayOf(travelLanes(concern), today))
  }
  if (day === Infinity) return null
  return (
    stoppagesOn(strikes, filters, day, now).find((stoppage) => isScheduled(stoppage) && !stoppage.miss) ??
    null
  )
}

export function readToday(strikes: readonly Strike[], filters: Filters, now: Instant): Today {
  const day = romeDay(now)
  const stoppages = stoppagesOn(strikes, filters, day, now)
  const scheduled = stoppages.filter(isScheduled)
  const next = nextStoppage(strikes, filters, day, now)
  return {
    day,
    verdict: verdictOf(scheduled, day, now),
    stoppages,
    lines: linesWithIds(filters.followedLineIds).map((line) => lineState(strikes, line, now)),
    modes: modeStates(scheduled, filters, day, now),
    next,
    asideTomorrow:
      next?.day === day + 1 ? null : (stoppagesOn(strikes, filters, day + 1, now).find(isScheduled) ?? null),
  }
}
