import { isFollowable, OPERATORS, operatorWithId } from '@/constants/operators'
import { wordingFor } from '@/lib/i18n/translator'
import { operatorGloss } from './glosses'
import { LANGUAGES } from './wording'

test.each([
  ['enav', 'air traffic control'],
  ['trenord', 'Lombardy’s regional trains and the Malpensa Express'],
  ['rfi', 'railway track and signalling staff'],
  ['easyjet', 'airline'],
  ['swissport', 'check-in, boarding and baggage'],
  ['blu-jet', 'ferries across the Strait of Messina'],
])('%s is "%s"', (id, gloss) => {
  expect(operatorGloss(wordingFor('en'), operatorWithId(id))).toBe(gloss)
})

test.each(LANGUAGES)('in %s, airlines alone are called airlines', (language) => {
  const wording = wordingFor(language)
  const called = OPERATORS.filter((one) => operatorGloss(wording, one) === wording.t('glossOfKind.airline'))
  expect(called).toEqual(OPERATORS.filter((one) => one.modes.includes('flight') && isFollowable(one)))
})
