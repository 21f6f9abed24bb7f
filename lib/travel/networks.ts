// Only some provinces have trams or a metro, and a city's trams have one operator.
import { TRAM_OPERATORS } from '@/constants/cityNetworks'
import { CITIES } from '@/constants/metroLines'
import { operatorWithId } from '@/constants/operators'
import { TRAM_PROVINCES } from '@/constants/regions'
import { holdsProvince } from '@/lib/strikes/area'
import { withModes, type Coverage, type Lane } from '@/lib/strikes/lanes'
import type { Mode } from '@/lib/strikes/model'

const PROVINCES_WITH: Partial<Record<Mode, readonly string[]>> = {
  tram: TRAM_PROVINCES,
  metro: Object.values(CITIES).map(({ provinceCode }) => provinceCode),
}

type Places = readonly { provinceCode: string }[]

const isAmong = (places: Places, code: string) =>
  places.length === 0 || places.some(({ provinceCode }) => provinceCode === code)

/** No places stand for all Italy. */
export const existsIn = (mode: Mode, places: Places): boolean =>
  PROVINCES_WITH[mode]?.some((code) => isAmong(places, code)) ?? true

export const sailsLagoon = ({ companies }: Coverage): boolean =>
  companies.some(({ operatorId }) => operatorWithId(operatorId)?.waters?.includes('lagoon'))

/** Whether the boats among some services are Venice's. */
export const areVaporetti = (covers: readonly Coverage[]): boolean =>
  covers.some((one) => one.modes.includes('ferry') && sailsLagoon(one))

function mayStop({ covers, strike }: Lane, mode: Mode, provinceCode: string): boolean {
  const runBy = mode === 'tram' && covers.companies.length > 0 && TRAM_OPERATORS[provinceCode]
  if (runBy && !covers.companies.some(({ operatorId }) => operatorId === runBy)) return false
  return holdsProvince(covers, provinceCode) && (holdsProvince(strike, provinceCode) || Boolean(runBy))
}

/** Lanes less the trams and metros that they cannot stop in some places, unless that leaves nothing to say. */
export function withRealModes(lanes: Lane[], places: Places = []): Lane[] {
  const real = lanes.flatMap((lane) => {
    const modes = lane.covers.modes.filter(
      (mode) =>
        lane.covers.lineIds.length > 0 ||
        (PROVINCES_WITH[mode]?.some((code) => isAmong(places, code) && mayStop(lane, mode, code)) ?? true),
    )
    return modes.length > 0 ? withModes(lane, modes) : []
  })
  return real.length > 0 ? real : lanes
}
