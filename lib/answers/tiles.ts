// Today's state for each transport type that the user has ticked.
import { VENICE } from '@/constants/cityNetworks'
import type { Tone } from '@/constants/theme'
import { intersects, sortedBy } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { LOCAL_MODES, MODES, type Mode, type Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import type { Travel } from '@/lib/travel/model'
import { areVaporetti } from '@/lib/travel/networks'
import { existsFor, ridesOf } from '@/lib/travel/rides'
import { hasEnded, type Cause } from '@/lib/travel/serviceStatus'
import { statusOf } from '@/lib/travel/status'
import { stoppageKey } from '@/lib/travel/stoppages'
import type { BannerAnswer } from './banner'

/** `alongside` is a type that the strike behind the answer stops too, and `other` one that somebody else's does. */
const TONES = {
  strike: 'red',
  alongside: 'amber',
  other: 'amber',
  delays: 'amber',
  unsure: 'grey',
  ended: 'grey',
  clear: 'green',
} as const
const STATES = Object.keys(TONES) as Tile['state'][]

export type Tile = {
  mode: Mode
  isVaporetto: boolean
  state: keyof typeof TONES
  tone: Tone
  noticeId: string | null
}

/** A metro line that is a railway is still the metro to those who ride it. */
const isAbout = ({ covers }: Cause, mode: Mode) =>
  covers.some(({ modes, lineIds }) => modes.includes(mode) || (mode === 'metro' && lineIds.length > 0))

/** A muted company still strikes, so its type is not OK. */
const unmuted = memoByObject((travel: Travel): Travel =>
  travel.mutedCompanies.length > 0 ? { ...travel, mutedCompanies: [] } : travel,
)

export function tilesOf(
  strikes: readonly Strike[],
  travel: Travel,
  banner: BannerAnswer,
  now: Instant,
): Tile[] {
  const { statuses, cards, doubt, unwatched } = banner
  const levelOf = ({ notice }: Cause) => cards.find(({ key }) => key === stoppageKey(notice))?.level
  const strike = statuses
    .flatMap(({ isHit, services }) => (isHit ? services : []))
    .filter((one) => !hasEnded(one))
  const unsettled = travel.sectors.filter((mode) => !strike.some((one) => isAbout(one, mode)))
  const around = ridesOf(unmuted(travel)).around.filter(({ modes }) => intersects(modes, unsettled))
  const all = [...statuses, ...around.map((ride) => statusOf(strikes, ride, travel, now))]
  const services = all.flatMap((status) => status.services)
  const causes: Record<Tile['state'], Cause[]> = {
    strike,
    alongside: services.filter(
      (one) => !hasEnded(one) && (levelOf(one) === 'yours' || unwatched.includes('noRegion')),
    ),
    other: sortedBy(
      services.filter((one) => !hasEnded(one)),
      (one) => [Number(levelOf(one) === 'elsewhere')],
    ),
    delays: all.flatMap(({ delays }) => delays ?? []),
    unsure: all.flatMap(({ mayBeStopped, lastNight, eve }) => (mayBeStopped && (lastNight ?? eve)) || []),
    ended: statuses.flatMap((status) => status.services),
    clear: [],
  }
  const isStaying = statuses.some(({ ride }) => ride.isStay)
  const isInVenice =
    travel.towns.length > 0 && travel.towns.every(({ provinceCode }) => provinceCode === VENICE)
  const tiles = MODES.filter((mode) => travel.sectors.includes(mode)).flatMap((mode): Tile[] => {
    for (const state of STATES) {
      const cause = causes[state].find((one) => isAbout(one, mode))
      if (!cause || (state !== 'strike' && !existsFor(mode, travel))) continue
      return [
        {
          mode,
          isVaporetto: mode === 'ferry' && areVaporetti(cause.covers),
          state,
          tone: levelOf(cause) === 'elsewhere' ? 'grey' : TONES[state],
          noticeId: cause.notice.id,
        },
      ]
    }
    const isUnplaced =
      travel.regionCodes.length === 0 && (mode === 'taxi' || (LOCAL_MODES.includes(mode) && !isStaying))
    // Someone who only has trips is not told daily what is not watched.
    if (!existsFor(mode, travel) || (isUnplaced && !unwatched.includes('noRegion'))) return []
    const state = doubt || isUnplaced ? 'unsure' : 'clear'
    return [{ mode, isVaporetto: mode === 'ferry' && isInVenice, state, tone: TONES[state], noticeId: null }]
  })
  // The strip scrolls, so whatever is disrupted comes first.
  return sortedBy(tiles, ({ state, noticeId }) => [noticeId ? STATES.indexOf(state) : STATES.length])
}
