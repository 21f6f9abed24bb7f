// The operators that someone may mean while typing a company's name.
import { distance } from 'fastest-levenshtein'
import { OPERATORS, isFollowable, type Operator } from '@/constants/operators'
import { intersects } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import { companyKey } from '@/lib/strikes/operatorCalled'
import { servedProvinces } from './rides'
import type { Place } from './model'

const MOST_RESULTS = 4
const SHORTEST_MISSPELT = 4

/** Lower is closer. A misspelt name matters, since an unknown company is spared every known one's strikes. */
function remoteness(query: string, name: string): number {
  if (name.startsWith(query)) return 0
  if (name.includes(query)) return 1
  const slips = Math.min(distance(query, name), distance(query, name.slice(0, query.length)))
  return query.length >= SHORTEST_MISSPELT && slips <= (query.length > 5 ? 2 : 1) ? 1 + slips : Infinity
}

/** Among equal matches, those that serve the trip's places come first. */
export function searchCarriers(typed: string, mode: Mode, places: Place[]): Operator[] {
  const query = companyKey(typed)
  if (query === '') return []
  const provinceCodes = places.map(({ provinceCode }) => provinceCode)
  return OPERATORS.filter((operator) => isFollowable(operator) && operator.modes.includes(mode))
    .map((operator) => {
      const { name, matchNames, sharedNames = [], brands = [] } = operator
      const names = [name, ...matchNames, ...sharedNames, ...brands].map(companyKey)
      return {
        operator,
        rank: Math.min(...names.map((one) => remoteness(query, one))),
        isNear: intersects(servedProvinces(operator), provinceCodes),
      }
    })
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || Number(b.isNear) - Number(a.isNear))
    .slice(0, MOST_RESULTS)
    .map(({ operator }) => operator)
}
