import { wordingFor } from '@/lib/i18n/translator'
import { AIR, ALL_LOCAL, BUSES, GENERAL, RAIL, strikeOf } from '@/tests/support/notices'
import { coverageTitle, strikeName } from './titles'

test.each([
  [GENERAL, 'General strike'],
  [{ ...RAIL, company: 'AZIENDE DEL SETTORE' }, 'National rail strike'],
  [{ ...ALL_LOCAL, area: 'SALERNO' }, 'Local transport strike'],
  [{ ...RAIL, company: 'GRUPPO FSI, MERCITALIA RAIL, TRENITALIA, TRENORD SRL' }, 'Trenitalia, Trenord'],
  [{ ...BUSES, company: 'ESEMPIO S.R.L., ESEMPIO S.R.L.' }, 'ESEMPIO'],
  [{ ...AIR, company: 'ESEMPIO HANDLING SPA', area: 'VENEZIA' }, 'Support staff (flights)'],
])('a strike’s title is what a rider knows: %j', (sample, title) =>
  expect(strikeName(wordingFor('en'), strikeOf(sample))).toBe(title),
)

test('a bar names each company with its own types', () => {
  const covers = (name, ...modes) => ({
    modes,
    lineIds: [],
    network: null,
    regionCodes: [],
    provinceCodes: [],
    companies: [{ name, operatorId: null }],
  })
  const titleOf = (...all) => coverageTitle(wordingFor('en'), all)
  expect(titleOf(covers('Rossi', 'bus'), covers('Verdi', 'bus'))).toBe('Rossi, Verdi · Buses')
  expect(titleOf(covers('Rossi', 'ferry'), covers('Verdi', 'bus'), covers('Rossi', 'tram'))).toBe(
    'Rossi · Trams, Ferries; Verdi · Buses',
  )
})
