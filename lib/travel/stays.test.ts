import { isKept, tripListOf } from '@/lib/answers/tripList'
import { range } from '@/lib/lists'
import { isoDate } from '@/lib/time/days'
import { ATAC, FRIDAY, GENERAL, RAIL, TOWNS, at, strikesOf, travelOf } from '@/tests/support/notices'
import { concernsOn, isYours } from './concern'
import { placeNamed } from './placeNamed'
import { staysOf } from './stays'

/** Someone from Bologna, whose legs are each "days after Friday, from, to". */
const holiday = (...legs) =>
  travelOf({
    regionCodes: ['08'],
    towns: [TOWNS.bologna],
    trips: legs.map((leg) => {
      const [days, from, to] = leg.split(' ')
      const places = [from, to].flatMap((name) => placeNamed(name) ?? [])
      return {
        id: leg,
        mode: 'train',
        date: isoDate(FRIDAY + Number(days)),
        places,
        isInbound: !placeNamed(from),
      }
    }),
  })

test.each([
  [
    ['0 London FCO', '3 Rome Florence', '5 Florence London'],
    ['Roma 0-3', 'Firenze 3-5'],
  ],
  [['0 London MXP', '2 Milan Venice'], ['Milano 0-2']],
  [['0 Rome Milan', '2 MXP London'], ['Milano 0-2']],
  [['0 London BGY', '2 Bergamo Verona'], ['Milano+Bergamo 0-2']],
  [
    ['0 Rome Naples', '1 Naples Pompeii', '4 Naples Rome'],
    ['Napoli 0-1', 'Pompei+Napoli 1-4'],
  ],
  [['0 London FCO', '0 FCO Rome', '3 Rome Bologna'], ['Roma 0-3']],
  [
    ['0 London Sicily', '2 Milazzo Lipari', '5 Lipari Bologna'],
    ['Sicilia 0-5', 'Lipari 2-5'],
  ],
  [['0 Bologna Rome', '4 Bologna Milan'], ['Roma 0-4']],
  [['0 Rome Bologna', '4 Florence Milan'], []],
  [['0 Bologna Imola', '2 Imola Bologna'], ['Imola 0-2']],
  [['0 Bologna Rome'], []],
  [['0 Milan Gardasee', '4 Sirmione Milan'], ['Lago di Garda 0-4']],
  [['0 Bologna Rome', '14 Rome Bologna', '16 Bologna Pisa'], ['Roma 0-14']],
  [['0 Bologna Rome', '45 Rome Bologna'], ['Roma 0-31']],
  [['0 Bologna Rome', '45 Milan Bologna'], []],
])('the legs %j make the stays %j', (legs, stays) => {
  const found = staysOf(holiday(...legs))
  expect(
    found.map(
      ({ places, first, last }) =>
        `${places.map(({ name }) => name).join('+')} ${first - FRIDAY}-${last - FRIDAY}`,
    ),
  ).toEqual(stays)
})

test('a town’s local transport is a ride during the stay, and on no other day', () => {
  const strikes = strikesOf({ ...ATAC, last: FRIDAY + 5 })
  const travel = holiday('1 Bologna Rome', '3 Rome Bologna')
  const isRed = (days) => concernsOn(strikes, travel, FRIDAY + days, at('06:00')).some(isYours)
  expect(range(0, 5).filter(isRed)).toEqual([1, 2, 3])
})

test.each([
  ['Tuscany', { ...GENERAL, sector: 'Generale regionale', area: 'TOSCANA' }, true],
  ['Tuscany', { company: 'AUTOLINEE ESEMPIO', area: 'PIOMBINO' }, true],
  ['Capri', { sector: 'Trasporto marittimo', company: 'CAREMAR', area: 'NAPOLI' }, true],
  ['Pompeii', { sector: 'Trasporto marittimo', company: 'CAREMAR', area: 'NAPOLI' }, false],
  ['Manarola', { ...RAIL, area: 'LIGURIA' }, true],
  ['Civitavecchia', { company: 'AUTOLINEE ESEMPIO', area: 'CIVITAVECCHIA' }, true],
  ['Rome', { company: 'AUTOLINEE ESEMPIO', area: 'CIVITAVECCHIA' }, false],
])('a stay in %s is stopped by %j: %s', (place, notice, isStopped) => {
  const travel = holiday('-3 Bologna Naples', `-2 Naples ${place}`, `2 ${place} Naples`, '3 Naples Bologna')
  expect(concernsOn(strikesOf(notice), travel, FRIDAY, at('06:00')).some(isYours)).toBe(isStopped)
})

test('the trip that begins a stay is listed as coming until that ends', () => {
  const travel = holiday('0 Bologna Rome', '3 Rome Bologna')
  expect([3, 4].map((days) => tripListOf(travel, FRIDAY + days).coming.length)).toEqual([2, 0])
})

test('the trip that begins a stay is kept until a week after it', () => {
  const travel = holiday('0 Bologna Rome', '12 Rome Bologna')
  expect([19, 20].map((days) => isKept(travel.trips[0], travel, FRIDAY + days))).toEqual([true, false])
})
