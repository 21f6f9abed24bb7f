import { PROVINCES } from '../regions'
import { isFollowable, LAND_OPERATORS, operatorWithId } from '.'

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
