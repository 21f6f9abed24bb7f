// The companies and services that someone may mean while typing a name.
import { distance } from 'fastest-levenshtein'
import type { Operator } from '@/constants/operators'
import { uniqueBy } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import { carrierNames, carriersWithKey, carrierWords, runsAt, type CarrierName } from './carrierNames'
import type { Place } from './model'
import { readCarrier } from './readCarrier'

const MOST_RESULTS = 4
const SHORTEST_GUESS = 4

export type CarrierOffer = { name: string; operator: Operator; mode: Mode }

/** Lower is closer. A name that the tables have is no slip for another. */
function remoteness(query: string, { name, key }: CarrierName): number {
  if (key.startsWith(query)) return 0
  if (key.includes(query) && carrierWords(name).some((word) => word.startsWith(query))) return 1
  if (query.length < SHORTEST_GUESS || carriersWithKey(query).length > 0) return Infinity
  const slips = Math.min(distance(query, key), distance(query, key.slice(0, query.length)))
  return slips <= (query.length > 5 ? 2 : 1) ? 1 + slips : Infinity
}

/** A text that is understood gets only the longer names that it begins. */
export function searchCarriers(typed: string, mode: Mode, places: Place[]): CarrierOffer[] {
  const query = carrierWords(typed).join('')
  if (query === '') return []
  const isUnderstood = readCarrier(typed, mode, places).operator !== undefined
  const rankOf = (one: CarrierName) => {
    const begins = one.key.startsWith(query)
    if (isUnderstood)
      return begins && one.isSuggested && one.key !== query && one.modes.includes(mode) ? 0 : Infinity
    if (one.modes.includes(mode)) return remoteness(query, one)
    // Whoever types "Ryanair" for a train has overlooked the type.
    return begins && query.length >= SHORTEST_GUESS ? 1 : Infinity
  }
  const offers = carrierNames()
    .filter(({ kind, isSuggested }) => kind === 'company' || isSuggested)
    .map((one) => ({ one, rank: rankOf(one) }))
    .filter(({ one, rank }) => rank < Infinity && runsAt(one, places))
    .sort((a, b) => a.rank - b.rank)
    .flatMap(({ one: { name, kind, operator, modes } }) =>
      operator
        ? {
            name: kind === 'company' ? operator.name : name,
            operator,
            mode: modes.includes(mode) ? mode : modes[0]!,
          }
        : [],
    )
  return uniqueBy(offers, ({ name }) => name).slice(0, MOST_RESULTS)
}
