// Today's state for each transport type that the user has ticked.
import type { Lane } from '@/lib/strikes/lanes'
import { occurrences } from '@/lib/strikes/spans'
import { LOCAL_MODES, MODES, type Mode } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import type { Concern } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { existsFor } from '@/lib/travel/rides'

const STATES = ['strike', 'delays', 'nearby', 'ended', 'unsure', 'clear'] as const

export type Tile = { mode: Mode; state: (typeof STATES)[number]; noticeId: string | null }

/** A strike in another town, or of a muted company, leaves the type as it is for this user. */
const STATE_BY_MISS: Partial<Record<NonNullable<Concern['miss']>, Tile['state']>> = {
  delays: 'delays',
  onlyForTrips: 'nearby',
  indirect: 'nearby',
  port: 'nearby',
}

/** `concerns` are today's scheduled ones. `unsure` are the types that cannot be called clear. */
export function tilesOf(concerns: Concern[], travel: Travel, unsure: readonly Mode[], now: Instant): Tile[] {
  const restOfDay = { start: now, end: romeInstant(romeDay(now) + 1) }
  const isUnplaced = (mode: Mode) =>
    travel.regionCodes.length === 0 && [...LOCAL_MODES, 'taxi'].includes(mode)

  const tileOf = (mode: Mode): Tile[] => {
    const tileFor = (lanes: Lane[], state: Tile['state'] | undefined): Tile[] => {
      // A metro line that is a railway is still the metro to those who ride it.
      const own = lanes.filter(
        ({ covers }) =>
          covers.modes.includes(mode) ||
          (mode === 'metro' && covers.lineIds.length > 0 && covers.modes[0] === 'train'),
      )
      if (!state || own.length === 0) return []
      const goesOn = own.some(({ service }) => occurrences(service.spans, restOfDay).length > 0)
      return [{ mode, state: goesOn ? state : 'ended', noticeId: own[0]!.strike.id }]
    }
    const struck = concerns.flatMap(({ miss, lanes, aside }) => [
      ...tileFor(lanes, miss ? STATE_BY_MISS[miss] : 'strike'),
      ...(existsFor(mode, travel) ? tileFor(aside, 'nearby') : []),
    ])
    if (struck.length > 0)
      return struck.sort((a, b) => STATES.indexOf(a.state) - STATES.indexOf(b.state)).slice(0, 1)
    if (!existsFor(mode, travel)) return []
    return [{ mode, state: unsure.includes(mode) || isUnplaced(mode) ? 'unsure' : 'clear', noticeId: null }]
  }
  // The strip scrolls, so whatever is disrupted comes first.
  const urgency = ({ state }: Tile) => Math.min(STATES.indexOf(state), STATES.indexOf('ended'))
  return MODES.filter((mode) => travel.sectors.includes(mode))
    .flatMap(tileOf)
    .sort((a, b) => urgency(a) - urgency(b))
}
