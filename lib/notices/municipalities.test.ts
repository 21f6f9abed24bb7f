import { KNOWN_TOWNS } from '@/constants/knownTowns'
import { listMunicipalities, provincesWithMunicipality } from './municipalities'
import { placeKey } from './names'

test('every name in the table is found under its own province', () => {
  const { names, onLine } = listMunicipalities()
  const lines = names.split('\n')
  const missed = lines.filter(
    (name, line) => !provincesWithMunicipality(placeKey(name)).includes(onLine(line).provinceCode),
  )
  expect(lines.length).toBeGreaterThan(7900)
  expect(missed).toEqual([])
})

test('every well-known town is a municipality of its province', () => {
  const isThere = ({ it, provinceCode }) => provincesWithMunicipality(placeKey(it)).includes(provinceCode)
  expect(KNOWN_TOWNS.filter((town) => !isThere(town))).toEqual([])
})

test.each([
  ['CASTRO', ['016', '075']],
  ['Brixen', ['021']],
  ["CANTU'", ['013']],
  ['Duino Aurisina', ['032']],
  ['Aaa', []],
  ['Zzz', []],
])('%s is in %j', (name, provinces) => {
  expect(provincesWithMunicipality(placeKey(name))).toEqual(provinces)
})
