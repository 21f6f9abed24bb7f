import * as fc from 'fast-check'
import { CITIES, METRO_LINES } from '@/constants/metroLines'
import { MODES } from '@/constants/modes'
import { OPERATORS, isFollowable } from '@/constants/operators'
import { REGION_CODES } from '@/constants/regions'
import { travelSchema } from './model'
import { suggestFollows } from './suggestions'
import { withTown } from './towns'

function near(travel) {
  const { nearCities, nearOperators } = suggestFollows(travelSchema.parse(travel))
  return [...nearCities.map(([{ city }]) => city), ...nearOperators.map(({ id }) => id)]
}

const inTown = (name, provinceCode) => withTown({ regionCodes: [], towns: [] }, { name, provinceCode })

test('a town gets its own metro and operators, and a region without towns all of its own', () => {
  expect(near(inTown('Brescia', '017'))).toEqual([
    'brescia',
    'metro-brescia',
    'brescia-trasporti',
    'trenord',
    'arriva',
    'trenitalia',
    'italo',
  ])
  expect(near({ regionCodes: ['03'] })).toEqual(expect.arrayContaining(['milan', 'brescia', 'atb-bergamo']))
  expect(near({})).toEqual(Object.keys(CITIES))
})

test('only the ticked types are put first', () => {
  expect(near({ ...inTown('Bologna', '037'), sectors: ['bus'] })).toEqual(['tper', 'autoguidovie'])
})

test('ferries are put first on an island and in Venice, and not on the mainland', () => {
  expect(near(inTown('Procida', '063'))).toContain('caremar')
  expect(near(inTown('Venezia', '027'))).toEqual(['actv', 'atvo', 'alilaguna', 'trenitalia', 'italo'])
  expect(near(inTown('Caserta', '061'))).not.toContain('caremar')
})

test('every line and passenger operator is offered exactly once', () => {
  const all = [...METRO_LINES, ...OPERATORS.filter(isFollowable)].map(({ id }) => id).sort()
  fc.assert(
    fc.property(fc.subarray(REGION_CODES), fc.subarray([...MODES]), (regionCodes, sectors) => {
      const { otherOperators, ...rest } = suggestFollows(travelSchema.parse({ regionCodes, sectors }))
      const offered = [...Object.values(rest), ...Object.values(otherOperators)].flat(2)
      expect(offered.map(({ id }) => id).sort()).toEqual(all)
    }),
    { seed: 1, numRuns: 30 },
  )
})
