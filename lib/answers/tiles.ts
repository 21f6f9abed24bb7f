// Today's state for each transport type that the user has ticked.
import { sortedBy } from '@/lib/lists'
import { LOCAL_MODES, MODES, type Mode, type Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import type { Travel } from '@/lib/travel/model'
import { existsFor, ridesOf } from '@/lib/travel/rides'
import { hasEnded, statusOf, type Cause } from '@/lib/travel/status'
import type { BannerAnswer } from './banner'

/** `other` is a strike of that type in the user's places, on none of their rides. */
const STATES = ['strike', 'other', 'delays', 'unsure', 'ended', 'clear'] as const

export type Tile = { mode: Mode; state: (typeof STATES)[number]; noticeId: string | null }

/** A metro line that is a railway is still the metro to those who ride it. */
const isAbout = ({ covers }: Cause, mode: Mode) =>
  covers.some(({ modes, lineIds }) => modes.includes(mode) || (mode === 'metro' && lineIds.length > 0))

export function tilesOf(
  strikes: readonly Strike[],
  travel: Travel,
  banner: BannerAnswer,
  now: Instant,
): Tile[] {
  const { statuses, doubt } = banner
  const all = [...statuses, ...ridesOf(travel).around.map((ride) => statusOf(strikes, ride, travel, now))]
  const services = all.flatMap((status) => status.services)
  const causes: Record<Tile['state'], Cause[]> = {
    strike: statuses
      .flatMap((status) => (status.isHit ? status.services : []))
      .filter((one) => !hasEnded(one)),
    other: services.filter((one) => !hasEnded(one)),
    delays: all.flatMap(({ delays }) => delays ?? []),
    unsure: all.flatMap(({ mayBeStopped, lastNight, eve }) => (mayBeStopped && (lastNight ?? eve)) || []),
    ended: statuses.flatMap((status) => status.services),
    clear: [],
  }
  const tiles = MODES.filter((mode) => travel.sectors.includes(mode)).flatMap((mode): Tile[] => {
    for (const state of STATES) {
      const cause = causes[state].find((one) => isAbout(one, mode))
      if (cause && (state === 'strike' || existsFor(mode, travel)))
        return [{ mode, state, noticeId: cause.notice.id }]
    }
    const isUnplaced = travel.regionCodes.length === 0 && [...LOCAL_MODES, 'taxi'].includes(mode)
    return existsFor(mode, travel)
      ? [{ mode, state: doubt || isUnplaced ? 'unsure' : 'clear', noticeId: null }]
      : []
  })
  // The strip scrolls, so whatever is disrupted comes first.
  return sortedBy(tiles, ({ state, noticeId }) => [noticeId ? STATES.indexOf(state) : STATES.length])
}
