import { MODES } from '@/constants/modes'
import { DAY } from '@/lib/time/days'
import {
  AIR,
  ALL_LOCAL,
  ATAC,
  FRIDAY,
  GENERAL,
  RAIL,
  TOWNS,
  at,
  strikeOf,
  strikesOf,
  travelOf,
} from '@/tests/support/notices'
import { concernsOn } from './concern'
import { stoppageWithNotice, stoppagesOf } from './stoppages'

const { rome, milan, salerno, palermo, florence, venice } = TOWNS
const ROME = { regionCodes: ['12'], towns: [rome] }
const SICILY = { regionCodes: ['19'] }
const LATINA = { company: 'AUTOLINEE ESEMPIO', area: 'LATINA' }
const FERRY = { sector: 'Trasporto marittimo', company: 'MOBY', area: 'LIVORNO' }
const NO_PALERMO = { ...AIR, text: '24 ore, esclusi i voli da e per Palermo' }
const NO_LINATE = { ...AIR, company: 'ENAV', text: '24 ore, esclusi i voli da e per Linate' }
const FAL = { company: 'FERROVIE APPULO LUCANE', area: 'BARI' }
const NO_AMT = { ...ALL_LOCAL, text: '24 ore, esclusa AMT Genova' }
const NO_TRENORD = { ...RAIL, company: 'GRUPPO FSI, RFI', text: 'dalle 9 alle 13, esclusa Trenord' }
const flight = (date) => ({ id: 't', mode: 'flight', date, places: [{ ...rome, airportCode: 'FCO' }] })

function level(sample, travel) {
  const [concern] = concernsOn(strikesOf(sample), travelOf(travel), FRIDAY, at('10:00'))
  return concern ? (concern.miss ?? 'yours') : 'hidden'
}

test.each([
  ['a local strike in the region', {}, {}, 'yours'],
  ['a local strike elsewhere', ATAC, {}, 'hidden'],
  ['a type that is not ticked', {}, { sectors: ['train'] }, 'hidden'],
  ['a national strike with no region', RAIL, { regionCodes: [] }, 'yours'],
  [
    'a general strike elsewhere, with nothing chosen',
    { ...GENERAL, area: 'PUGLIA' },
    { regionCodes: [], sectors: [] },
    'otherRegion',
  ],
  [
    'a followed line, with nothing chosen',
    {},
    { regionCodes: [], sectors: [], followedLineIds: ['milan-m1'] },
    'yours',
  ],
  ['an area that cannot be placed', { company: 'ESEMPIO', area: 'ATLANTIDE' }, { towns: [milan] }, 'yours'],

  ['buses of another province', LATINA, ROME, 'otherTown'],
  ['the same, in a region with no town', LATINA, { regionCodes: ['12', '03'], towns: [milan] }, 'yours'],
  ['taxis of another province', { sector: 'Taxi', company: 'TAXI', area: 'LATINA' }, ROME, 'otherTown'],
  ['trains of another province', { ...RAIL, area: 'LATINA' }, ROME, 'yours'],
  [
    'a notice under the head office',
    { company: 'EAV', area: 'NAPOLI' },
    { regionCodes: ['15'], towns: [salerno] },
    'yours',
  ],
  [
    'one for single islands',
    { company: 'EAV', area: 'ISCHIA, PROCIDA' },
    { regionCodes: ['15'], towns: [salerno] },
    'otherTown',
  ],
  [
    'another district of a followed operator',
    { company: 'AUTOLINEE TOSCANE', area: 'PISA' },
    { regionCodes: ['09'], towns: [florence], followedOperatorIds: ['autolinee-toscane'] },
    'otherTown',
  ],
  ['a regional railway filed as national', { ...RAIL, company: 'TRENORD' }, ROME, 'otherTown'],
  [
    'vaporetti in a strike of local transport',
    ALL_LOCAL,
    { regionCodes: ['05'], towns: [venice], sectors: ['ferry'] },
    'yours',
  ],

  [
    'a local railway’s notice, across a region’s border',
    FAL,
    { regionCodes: ['17'], towns: [{ name: 'Matera', provinceCode: '077' }] },
    'yours',
  ],
  [
    'the same where it does not run',
    FAL,
    { regionCodes: ['16'], towns: [{ name: 'Lecce', provinceCode: '075' }] },
    'otherTown',
  ],
  [
    'a city’s one operator excluded',
    NO_AMT,
    { regionCodes: ['07'], towns: [{ name: 'Genova', provinceCode: '010' }] },
    'excluded',
  ],
  [
    'the same in a small town, which may have others',
    NO_AMT,
    { regionCodes: ['07'], towns: [{ name: 'Rapallo', provinceCode: '010' }] },
    'yours',
  ],

  ['a ticked type that is no ride', AIR, { occasionalSectors: ['flight'] }, 'notARide'],
  [
    'the same on the day of a trip',
    AIR,
    { occasionalSectors: ['flight'], trips: [flight('2027-03-12')] },
    'yours',
  ],
  [
    'the same on another day',
    AIR,
    { occasionalSectors: ['flight'], trips: [flight('2027-03-13')] },
    'notARide',
  ],
  ['a trip, with nothing ticked', AIR, { sectors: [], trips: [flight('2027-03-12')] }, 'yours'],
  [
    'a followed airline',
    { ...AIR, company: 'EASYJET' },
    { sectors: [], followedOperatorIds: ['easyjet'] },
    'yours',
  ],

  [
    'a muted company, however it is spelt',
    LATINA,
    { regionCodes: ['12'], mutedCompanies: ['Autolinee Esempio S.p.A.'] },
    'muted',
  ],
  [
    'a muted operator under its table name',
    { company: 'GRUPPO ATM' },
    { mutedCompanies: ['ATM Milano'] },
    'muted',
  ],
  ['a muted company beside another', { company: 'ATM MILANO, NET' }, { mutedCompanies: ['NET'] }, 'yours'],
  ['a muted sector', ALL_LOCAL, { mutedCompanies: [ALL_LOCAL.company] }, 'yours'],
  [
    'a muted company that is followed',
    {},
    { mutedCompanies: ['ATM Milano'], followedLineIds: ['milan-m1'] },
    'yours',
  ],

  ['the town’s own airport excluded', NO_PALERMO, { ...SICILY, towns: [palermo] }, 'excluded'],
  [
    'one of a trip’s possible airports excluded',
    NO_LINATE,
    { sectors: [], trips: [{ ...flight('2027-03-12'), places: [milan] }] },
    'yours',
  ],
  [
    'a trip’s other end excluded',
    NO_LINATE,
    { sectors: [], trips: [{ ...flight('2027-03-12'), places: [rome, { ...milan, airportCode: 'LIN' }] }] },
    'hidden',
  ],
  ['one of the region’s airports excluded', NO_PALERMO, SICILY, 'yours'],
  [
    'the town excluded',
    { ...ALL_LOCAL, text: '24 ore, esclusa la città di Milano' },
    { towns: [milan] },
    'excluded',
  ],
  [
    'the town’s bus company excluded, among unknown others',
    { ...ALL_LOCAL, text: '24 ore, esclusa ATAC' },
    ROME,
    'yours',
  ],
  ['the region’s own railway excluded', NO_TRENORD, { followedOperatorIds: ['trenord'] }, 'excluded'],
  [
    'an operator excluded under its city’s name',
    { ...ALL_LOCAL, text: '24 ore, esclusa FSE Bari' },
    { sectors: [], followedOperatorIds: ['fse'] },
    'hidden',
  ],
  [
    'a national operator excluded elsewhere',
    { ...RAIL, company: 'RFI', text: '24 ore, esclusa Italo in Campania' },
    { sectors: [], followedOperatorIds: ['italo'] },
    'yours',
  ],
  ['another region’s railway excluded', NO_TRENORD, ROME, 'yours'],

  ['a mainland port, from its island', FERRY, { regionCodes: ['20'] }, 'port'],
  ['the same with ferries unticked', FERRY, { regionCodes: ['20'], sectors: ['bus'] }, 'hidden'],
  [
    'the same with its company followed',
    FERRY,
    { regionCodes: ['20'], followedOperatorIds: ['moby'] },
    'yours',
  ],
])('%s', (_name, sample, travel, expected) => expect(level(sample, travel)).toBe(expected))

const PICKED = { occasionalSectors: [...MODES] }
const METRO_B = { ...ROME, ...PICKED, followedLineIds: ['rome-b'] }
const TRENORD = { ...PICKED, towns: [milan], followedOperatorIds: ['trenord'] }
const track = (area) => ({ ...RAIL, company: 'RFI', area })

test.each([
  ['other trains', { ...RAIL, company: 'ITALO' }, METRO_B, 'nearby'],
  ['other buses in town', { company: 'AUTOLINEE ESEMPIO', area: 'ROMA' }, METRO_B, 'nearby'],
  ['another line', { ...ATAC, text: 'dalle 9 alle 13 solo metro C' }, METRO_B, 'nearby'],
  ['taxis in town', { sector: 'Taxi', company: 'TAXI', area: 'ROMA' }, METRO_B, 'nearby'],
  ['flights', AIR, METRO_B, 'elsewhere'],
  ['another province', LATINA, METRO_B, 'elsewhere'],
  ['a muted company', RAIL, { ...METRO_B, mutedCompanies: ['Trenitalia'] }, 'elsewhere'],
  [
    'an intercity bus firm in the region',
    { company: 'INTERBUS', area: 'ENNA' },
    { ...SICILY, towns: [palermo] },
    'nearby',
  ],
  ['track staff in the region', track('BRESCIA'), TRENORD, 'yours'],
  ['track staff at a line’s end', track('VERONA'), TRENORD, undefined],
  ['track staff in the next region', track('BOLOGNA'), TRENORD, undefined],
  [
    'the same on a commute',
    track('BOLOGNA'),
    { ...TRENORD, trips: [{ id: 't', mode: 'train', operatorId: 'trenord', weekdays: [5], time: '12:00' }] },
    'nearby',
  ],
  ['airport staff, to a railway’s rider', { ...AIR, company: 'ESEMPIO HANDLING' }, TRENORD, 'elsewhere'],
  ['the same with no region chosen', track('VERONA'), { ...TRENORD, regionCodes: [], towns: [] }, 'yours'],
  ['the next region’s general strike', { ...GENERAL, area: 'VENETO' }, TRENORD, 'elsewhere'],
  [
    'track staff far along a national railway',
    track('BARI'),
    { ...TRENORD, followedOperatorIds: ['trenitalia'] },
    undefined,
  ],
  [
    'another firm, to a tram rider',
    { company: 'AUTOLINEE ESEMPIO', area: 'ROMA' },
    { ...ROME, sectors: ['tram'] },
    'nearby',
  ],
])('the level of %s', (_name, sample, travel, expected) => {
  expect(concernsOn(strikesOf(sample), travelOf(travel), FRIDAY, at('10:00'))[0]?.level).toBe(expected)
})

test('an exclusion that leaves the strike yours is named, unless another notice lacks it', () => {
  const exceptions = (...samples) =>
    concernsOn(strikesOf(...samples), travelOf(SICILY), FRIDAY, at('10:00'))[0].exceptions
  expect(exceptions(NO_PALERMO)).toMatchObject([{ provinceCodes: ['082'] }])
  expect(exceptions(NO_PALERMO, AIR)).toEqual([])
})

test('a revoked strike stays three days from its revocation, or else from its end', () => {
  const strike = strikeOf({ revoked: true })
  const seen = { ...strike, revokedAt: new Date(at('10:00') - 5 * DAY).toISOString() }
  const around = (one, moment) =>
    [0, 1].map((late) => concernsOn([one], travelOf(), FRIDAY, moment + late).length)
  expect(around(strike, at('24:00') + 3 * DAY)).toEqual([1, 0])
  expect(around(seen, at('10:00') - 2 * DAY)).toEqual([1, 0])
})

test('a stoppage holds all its notices, is led by one that stops transport, and is revoked when all are', () => {
  const strikes = strikesOf(
    { ...GENERAL, text: '24 ore, esclusi i trasporti' },
    { ...GENERAL, company: 'TUTTE LE CATEGORIE' },
    { ...GENERAL, revoked: true },
    { company: 'GRUPPO ATM', revoked: true },
    { company: 'ATM', revoked: true },
  )
  const ids = (notices) => notices.map(({ id }) => id).join()
  expect(
    stoppagesOf(strikes).map(({ status, notices, withdrawn }) => [status, ids(notices), ids(withdrawn)]),
  ).toEqual([
    ['scheduled', '2,1', '3'],
    ['revoked', '4,5', ''],
  ])
  expect(stoppageWithNotice(strikes, '3').status).toBe('scheduled')
})
