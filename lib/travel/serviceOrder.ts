// Which of a strike's services speaks for it.
import { CITY_OPERATORS, FUNICULAR_ONLY, VENICE } from '@/constants/cityNetworks'
import { isMainCity } from '@/constants/knownTowns'
import type { Operator } from '@/constants/operators'
import { intersects, sortedBy } from '@/lib/lists'
import { holdsProvince } from '@/lib/strikes/area'
import type { Lane } from '@/lib/strikes/lanes'
import { LOCAL_MODES, MODES, type Strike } from '@/lib/strikes/model'
import { isIslandTown } from './boats'
import { holdsSpot, localOperatorsIn } from './freed'
import type { Place, Travel } from './model'
import { sailsLagoon } from './networks'
import type { Ride } from './rides'

/** The operators of a town's own network. A smaller town may depend on any of its province's. */
function operatorIdsOf({ name, provinceCode }: Place, { sectorWide }: Strike): string[] {
  const own = isMainCity({ name, provinceCode }) && CITY_OPERATORS[provinceCode]
  // Where all of them strike, those that only pass through do not speak for it.
  const isSideline = ({ id, intercity }: Operator) =>
    FUNICULAR_ONLY[provinceCode] === id || (sectorWide && intercity)
  return (
    own || localOperatorsIn(provinceCode).flatMap((operator) => (isSideline(operator) ? [] : operator.id))
  )
}

const isOnSmallIsland = (town: Place) => isIslandTown(town) && !isMainCity(town)

/** Whom the order is for: one ride, or the user as a whole. */
type Rider = Pick<Ride, 'modes' | 'towns' | 'operator'>

export const riderOf = ({ towns, sectors }: Travel): Rider => ({ towns, modes: sectors })

/** Whether a service is a town's own network, and not another firm's, another municipality's or a sideline. */
export function isMainService({ covers, strike, service }: Lane, { towns, modes, operator }: Rider): boolean {
  if (!towns) return true
  const isNational = covers.modes.every((mode) => mode === 'flight' || (mode === 'train' && strike.mainline))
  if (!operator && towns.length > 0 && towns.every(isOnSmallIsland)) return covers.modes.includes('ferry')
  if (isNational) return true
  const goesByBoat =
    towns.some((town) => town.provinceCode === VENICE && isMainCity(town)) && modes.includes('ferry')
  if (goesByBoat && sailsLagoon(covers) && !covers.modes.includes('ferry')) return false
  const isSingledOut =
    service.provinceCodes.length > 0 && strike.services.some((one) => one.regionCodes.length === 0)
  if (isSingledOut || covers.townNames) return towns.some((town) => holdsSpot(covers, town))
  if (covers.network && covers.network !== 'urban') return false
  const own = towns.flatMap((town) =>
    holdsProvince(strike, town.provinceCode) ? operatorIdsOf(town, strike) : [],
  )
  if (operator || own.length === 0) return true
  return covers.companies.some(({ operatorId }) => own.includes(operatorId ?? ''))
}

/** Main networks first, then general strikes, whole networks before single lines, and a town's operator before trains. */
export const inLeadOrder = (lanes: Lane[], rider: Rider): Lane[] =>
  sortedBy(lanes, (lane) => {
    const { modes, lineIds, companies } = lane.covers
    const isLocalOperator =
      companies.length > 0 && (intersects(modes, LOCAL_MODES) || sailsLagoon(lane.covers))
    return [
      Number(!isMainService(lane, rider)),
      Number(lane.strike.sector !== 'general'),
      Number(lineIds.length > 0),
      Number(!isLocalOperator),
      MODES.findIndex((mode) => modes.includes(mode) && (mode !== 'train' || !isLocalOperator)),
    ]
  })
