// What to offer someone to follow: first what serves their towns, or their regions where they named no town.
import { CITY_OPERATORS } from '@/constants/cityNetworks'
import { CITIES, METRO_LINES, type MetroLine } from '@/constants/metroLines'
import { OPERATORS, isFollowable, type Operator } from '@/constants/operators'
import { groupBy, intersects, sortedBy, without, type Group } from '@/lib/lists'
import { sailingAround, sails } from './boats'
import type { Travel } from './model'
import { townsIn } from './towns'
import { livesByBoat } from './wholeTypes'

export const OPERATOR_KINDS = ['train', 'bus', 'ferry', 'flight'] as const
type OperatorKind = (typeof OPERATOR_KINDS)[number]

/** Each city's lines are one group. */
type Suggestions = {
  nearCities: Group<MetroLine>[]
  nearOperators: Operator[]
  otherCities: Group<MetroLine>[]
  otherOperators: Record<OperatorKind, Operator[]>
}

type Habits = Pick<Travel, 'regionCodes' | 'towns' | 'sectors'>
type Served = { regionCodes: readonly string[]; provinceCodes?: readonly string[] }

const isNear = ({ regionCodes, provinceCodes }: Served, habits: Habits) =>
  habits.regionCodes.some((regionCode) => {
    const ownProvinces = townsIn(habits.towns, regionCode).map((town) => town.provinceCode)
    return provinceCodes && ownProvinces.length > 0
      ? intersects(provinceCodes, ownProvinces)
      : regionCodes.includes(regionCode)
  })

/** An operator's first type is its main one. Metros and trams go with buses, as local transport. */
const operatorKind = ({ modes }: Operator): OperatorKind =>
  OPERATOR_KINDS.find((kind) => kind === modes[0]) ?? 'bus'

const isNationalRailway = ({ mainline, regionCodes }: Operator) =>
  Boolean(mainline) && regionCodes.length === 0

export function suggestFollows(habits: Habits): Suggestions {
  const hasPlace = habits.regionCodes.length > 0
  const cities = groupBy(METRO_LINES, (line) => line.city)
  const nearCities = cities.filter(([{ city }]) => {
    const { regionCode, provinceCode } = CITIES[city]
    return !hasPlace || isNear({ regionCodes: [regionCode], provinceCodes: [provinceCode] }, habits)
  })
  const followable = OPERATORS.filter(isFollowable)
  const taken = followable.filter(({ modes }) => intersects(modes, habits.sectors))
  // Ferry firms are the user's own only where they live by boat.
  const sailing = sailingAround(habits.towns.filter(livesByBoat))
  const local = taken.filter((one) =>
    operatorKind(one) === 'ferry' ? sails(one, sailing) : isNear(one, habits),
  )
  const cityOperatorIds = habits.towns.flatMap(({ provinceCode }) => CITY_OPERATORS[provinceCode] ?? [])
  const nearOperators = [
    ...sortedBy(local, ({ id, mainline }) => [cityOperatorIds.includes(id) ? 0 : mainline ? 1 : 2]),
    ...(hasPlace ? taken.filter(isNationalRailway) : []),
  ]
  const others = without(followable, nearOperators).sort((a, b) =>
    a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1,
  )
  const ofKind = (kind: OperatorKind) => others.filter((operator) => operatorKind(operator) === kind)
  return {
    nearCities,
    nearOperators,
    otherCities: without(cities, nearCities),
    otherOperators: {
      train: ofKind('train'),
      bus: ofKind('bus'),
      ferry: ofKind('ferry'),
      flight: ofKind('flight'),
    },
  }
}
