import { wordingFor } from '@/lib/i18n/translator'
import { AIR, ALL_LOCAL, BUSES, GENERAL, RAIL, strikeOf } from '@/tests/support/notices'
import { strikeName } from './titles'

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
