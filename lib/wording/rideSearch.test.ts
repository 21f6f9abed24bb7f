import { wordingFor } from '@/lib/i18n/translator'
import { searchRides } from './rideSearch'

test.each([
  ['en', 'metro b', 'rome-b'],
  ['en', ' m2 ', 'milan-m2'],
  ['en', 'Napoli 6', 'naples-6'],
  ['en', 'TRENORD', 'trenord'],
  ['en', 'vaporetti', 'actv'],
  ['de', 'florenz gest', 'gest'],
  ['uk', 'генуя', 'genoa-m'],
  ['en', 'zzz', undefined],
])('in %s, “%s” finds %s first', (language, typed, id) => {
  const { cities, operators } = searchRides(wordingFor(language), typed)
  expect([...cities.flat(), ...operators][0]?.id).toBe(id)
})
