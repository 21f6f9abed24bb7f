import { AIRPORTS } from '../airports'
import { PROVINCES } from '../regions'
import { isFollowable, LAND_OPERATORS, OPERATORS, operatorWithId } from '.'

test('ids are unique', () => {
  expect(new Set(OPERATORS.map(({ id }) => id)).size).toBe(OPERATORS.length)
})

test('every province and airport exists', () => {
  const provinces = OPERATORS.flatMap((operator) => operator.provinceCodes ?? [])
  expect(provinces.filter((code) => !PROVINCES[code])).toEqual([])
  const airports = OPERATORS.flatMap((operator) => operator.airportCodes ?? [])
  expect(AIRPORTS.map(({ code }) => code)).toEqual(expect.arrayContaining(airports))
})

test('a land operator with regions serves a province of each', () => {
  for (const { id, regionCodes, provinceCodes = [] } of LAND_OPERATORS) {
    const served = provinceCodes.map((code) => PROVINCES[code].region)
    expect([id, regionCodes.filter((code) => !served.includes(code))]).toEqual([id, []])
  }
})

test('only carriers can be followed', () => {
  const ids = ['atac', 'italo', 'easyjet', 'moby', 'rfi', 'enav', 'sea']
  expect(ids.filter((id) => isFollowable(operatorWithId(id)))).toEqual(['atac', 'italo', 'easyjet', 'moby'])
})
