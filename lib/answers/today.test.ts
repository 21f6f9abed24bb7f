import { MODES } from '@/constants/modes'
import { wordingFor } from '@/lib/i18n/translator'
import { readFeed } from '@/lib/notices'
import { isShortNotice } from '@/lib/strikes/notices'
import { stoppagesOf } from '@/lib/travel/stoppages'
import { ribbonText } from '@/lib/wording/banner'
import { cardHours } from '@/lib/wording/cardText'
import { departureLines } from '@/lib/wording/followText'
import { exclusionName } from '@/lib/wording/titles'
import { topText } from '@/lib/wording/today'
import { sentencesText } from '@/lib/wording/wording'
import {
  AIR,
  ALL_LOCAL,
  ATAC,
  FRESH,
  FRIDAY,
  GENERAL,
  RAIL,
  TOWNS,
  WITH_WINDOW,
  at,
  drawn,
  recordsOf,
  strikesOf,
  travelOf,
} from '@/tests/support/notices'
import { answerStoppage } from './stoppage'
import { answerToday } from './today'

const wording = wordingFor('en')
const EVERYDAY = { occasionalSectors: ['flight', 'ferry', 'taxi'] }
const PICKED = { occasionalSectors: [...MODES] }
const MILAN = { ...EVERYDAY, towns: [TOWNS.milan] }
const NAPLES = { ...EVERYDAY, regionCodes: ['15'], towns: [{ name: 'Napoli', provinceCode: '063' }] }
const M1 = { ...PICKED, followedLineIds: ['milan-m1'] }
const METRO_B = { ...PICKED, regionCodes: ['12'], towns: [TOWNS.rome], followedLineIds: ['rome-b'] }
const TRENORD = { ...RAIL, company: 'TRENORD', area: 'LOMBARDIA' }
const OVERNIGHT = { ...RAIL, last: FRIDAY + 1, text: 'dalle 21 alle 21' }
const WITH_EVE = { ...GENERAL, text: "24 ore, ferrovie dalle 21 dell'11/3 alle 21 del 12/3" }
const THREE_CITIES = {
  company: 'ATM MILANO, NET',
  area: 'COMO, MILANO, MONZA E DELLA BRIANZA',
  text: 'atm milano 8.45-15 e dalle 18 a fine servizio, net monza 9-11.50 e dalle 14.50 a fine servizio, funicolare di como 8.30-16.30',
}

const legs = (ride, ...times) =>
  times.map((time) => ({ id: time, time, weekdays: [1, 2, 3, 4, 5, 6], ...ride }))
const onM1 = (...times) => legs({ mode: 'metro', lineId: 'milan-m1' }, ...times)
const onTrenord = (...times) => legs({ mode: 'train', operatorId: 'trenord' }, ...times)
const TWO_LEGS = {
  ...M1,
  followedOperatorIds: ['trenord'],
  trips: [...onTrenord('08:10', '18:50'), ...onM1('08:55', '18:20')],
}

const answer = (samples, travel, time = '10:00', day = FRIDAY, trust = FRESH) =>
  answerToday(strikesOf(...samples), travelOf(travel), trust, at(time, day))

const textOf = (samples, travel, time = '10:00', day = FRIDAY, trust = FRESH) =>
  topText(wording, answer(samples, travel, time, day, trust), at(time, day))

function said(samples, travel, time = '10:00', day = FRIDAY, trust = FRESH) {
  const { headline, details, lines } = textOf(samples, travel, time, day, trust)
  const parts = [[headline], details, ...lines.map(({ sentences }) => sentences)]
  return parts.map(sentencesText).filter(Boolean).join(' | ')
}

function banner(...args) {
  const { overline, headline } = textOf(...args)
  return [answer(...args).tone, overline, headline].filter(Boolean).join(' | ')
}

const tiles = (...args) => answer(...args).tiles.map(({ mode, state }) => `${mode} ${state}`)

describe('the answer follows a ride through its day', () => {
  test.each([
    ['07:00', 'M1 runs until 08:45 | Runs again 15:00–18:00'],
    ['10:00', 'M1 is at risk until 15:00 | Runs again 15:00–18:00'],
    ['16:00', 'M1 runs until 18:00 | Then on strike until end of service'],
    ['19:00', 'M1 is at risk until end of service'],
  ])('at %s', (time, text) => expect(said([WITH_WINDOW], M1, time)).toBe(text))

  test.each([
    [{ text: 'dalle 11 alle 15' }, 'ATM Milano runs until 11:00 | Runs again from 15:00'],
    [{ text: 'dalle 11.01 alle 14.59' }, 'ATM Milano runs until 11:00 | Runs again from 15:00'],
    [{ text: 'dalle 11 alle 23.59' }, 'ATM Milano runs until 11:00 | Then on strike until 24:00'],
    [
      { text: '4 ore' },
      'ATM Milano may stop at any time | The strike’s hours are unknown. Usually runs again 15:00–18:00',
    ],
    [
      { company: 'AUTOLINEE ESEMPIO', area: 'PAVIA', text: 'dalle 9 alle 13' },
      'AUTOLINEE ESEMPIO buses are at risk until 13:00',
    ],
    [{ ...AIR, company: 'ENAV', text: 'dalle 9 alle 13' }, 'Flights are at risk until 13:00'],
    [
      { ...RAIL, text: 'dalle 9 alle 19' },
      'Trenitalia trains are at risk until 18:00 | Regional trains usually run from 18:00',
    ],
    [
      { ...AIR, company: 'EASYJET', text: 'dalle 18 alle 21' },
      'easyJet flights usually run until the strike ends',
    ],
  ])('%j', (sample, text) => expect(said([sample], {})).toBe(text))

  test('companies with the same hours share their type’s name', () => {
    const samples = ['EASYJET', 'VOLOTEA'].map((company) => ({ ...AIR, company, text: 'dalle 10 alle 13' }))
    expect(said(samples, {})).toBe('easyJet and Volotea flights are at risk until 13:00')
  })

  test('a window that has yet to begin is given by both its ends', () => {
    expect(said([WITH_WINDOW], { ...M1, trips: onM1('18:20') }, '12:00')).toBe(
      'Your 18:20 on M1 is at risk | Service is guaranteed 15:00–18:00',
    )
  })

  test('lines with the same hours share a sentence', () => {
    expect(said([{ text: 'dalle 9 alle 13' }], { ...M1, followedLineIds: ['milan-m1', 'milan-m3'] })).toBe(
      'M1 and M3 are at risk until 13:00',
    )
  })

  test('a general strike that does not name the operator says "may"', () => {
    expect(said([GENERAL], METRO_B, '07:00')).toBe(
      'Metro B may stop at 08:30 | Usually runs again 17:00–20:00',
    )
  })
})

describe('the worst comes first', () => {
  test('of two strikes on the same trains, the one that stops them sooner', () => {
    const tonight = { ...OVERNIGHT, company: 'AZIENDE DEL SETTORE' }
    const byDay = { ...RAIL, company: 'RFI', area: 'LOMBARDIA', text: 'dalle 9 alle 17' }
    for (const samples of [
      [tonight, byDay],
      [byDay, tonight],
    ])
      expect(said(samples, MILAN, '07:00')).toMatch(/^Trains run until 09:00/)
  })

  test('a departure at risk, before an earlier one that is safe', () => {
    expect(said([GENERAL], TWO_LEGS, '07:00').split(' | ')).toEqual([
      'Your 08:55 on M1 is at risk',
      'Service is usually guaranteed until 08:45',
      'Your 18:20 on M1 is at risk',
      'Also affected: Trenord',
    ])
  })

  test('a ride that is stopped now, then one that stops later, then whole types', () => {
    const samples = [AIR, { ...TRENORD, text: 'dalle 9 alle 13' }, { text: 'dalle 18 alle 22' }]
    const travel = { ...M1, followedOperatorIds: ['trenord'], sectors: ['flight'], occasionalSectors: [] }
    expect(said(samples, travel)).toMatch(
      /^Trenord is at risk.* \| M1 runs until 18:00.* \| ESEMPIO AIRWAYS flights/,
    )
  })

  test('a safe departure never hides a ride that is stopped', () => {
    expect(said([WITH_WINDOW], { ...M1, trips: onM1('16:00') })).toMatch(
      /^Your 16:00 on M1 is guaranteed \| M1 is at risk until 15:00/,
    )
  })

  test('a town’s main network leads before other firms, though these are worse off', () => {
    expect(said([ALL_LOCAL], NAPLES, '19:45')).toMatch(/^[^|]*ANM.*Also affected: .*EAV/)
    expect(said([GENERAL], NAPLES, '07:00')).toMatch(/^ANM buses and trams may stop at 08:30/)
  })

  test('boats speak for a small island, and no passing coach firm for a small town', () => {
    const inTown = (name) => ({ regionCodes: ['15'], towns: [{ name, provinceCode: '063' }] })
    expect(textOf([GENERAL], inTown('Capri'), '07:00').headline).toMatch(/ferries.* may be stopped/)
    expect(textOf([GENERAL], { ...EVERYDAY, ...inTown('Pozzuoli') }, '07:00').headline).toMatch(/^(EAV|ANM)/)
  })

  test.each(['03:00', '07:00', '10:00'])('in Venice the vaporetti lead, at %s', (time) => {
    const venice = { regionCodes: ['05'], towns: [TOWNS.venice] }
    expect(textOf([GENERAL], venice, time).headline).toBe('ACTV vaporetti may be stopped all day')
    expect(answer([GENERAL], venice, time).tiles.filter(({ isVaporetto }) => isVaporetto)).toHaveLength(1)
  })

  test('Padua’s trams have the city’s usual windows', () => {
    const padua = { ...EVERYDAY, regionCodes: ['05'], towns: [{ name: 'Padova', provinceCode: '028' }] }
    expect(said([GENERAL], padua, '07:00')).toMatch(/^Busitalia Veneto buses and trams may stop at 08:29/)
  })

  test('a stay’s town leads once the trip there has left', () => {
    const leg = { mode: 'flight', time: '09:30', places: [TOWNS.venice] }
    const trips = [
      { ...leg, id: 'in', date: '2027-03-12', isInbound: true },
      { ...leg, id: 'out', date: '2027-03-14' },
    ]
    const actv = { company: 'ACTV', area: 'VENEZIA', text: 'dalle 15 alle 19' }
    const headline = (time) => textOf([ATAC, actv], { ...METRO_B, trips }, time).headline
    expect([headline('09:00'), headline('10:00')]).toEqual([
      'Metro B is at risk until 17:00',
      'ACTV vaporetti, buses and trams run until 15:00',
    ])
  })

  test('a stay is a place, for the tiles as for the banner', () => {
    const leg = { mode: 'flight', places: [TOWNS.rome] }
    const trips = [
      { ...leg, id: 'in', date: '2027-03-11', isInbound: true },
      { ...leg, id: 'out', date: '2027-03-14' },
    ]
    const { tone, tiles } = answer([{ ...ATAC, first: FRIDAY + 9 }], { regionCodes: [], trips })
    expect([tone, tiles.filter(({ state }) => state === 'unsure').map(({ mode }) => mode)]).toEqual([
      'green',
      [],
    ])
  })

  test('another municipality’s service leads only once the city’s strike is over, and by name', () => {
    const sample = {
      text: 'superficie e metropolitana 8.45-15, extraurbano trezzo 8.45-15 e dalle 18 a fine servizio',
    }
    expect(textOf([sample], MILAN).headline).toBe('ATM Milano is at risk until 15:00')
    expect(textOf([sample], MILAN, '16:00').headline).toMatch(/Trezzo.* run until 18:00/)
    const commuter = {
      ...MILAN,
      ...PICKED,
      trips: legs({ mode: 'metro', operatorId: 'atm-milano' }, '19:00'),
    }
    expect(textOf([sample], commuter).headline).toBe('Your 19:00 on ATM Milano is outside the strike')
  })
})

describe('a departure after midnight', () => {
  const LATE = { ...M1, trips: onM1('14:00', '00:15') }

  test.each(['00:05', '10:00', '23:00'])('is judged on the strike’s own day, at %s', (time) => {
    expect(said([WITH_WINDOW], LATE, time)).toContain('Your 00:15 tonight on M1 is at risk')
    expect(said([WITH_WINDOW], LATE, time)).not.toContain('outside')
  })

  test('leads the next day until it has left', () => {
    expect(banner([WITH_WINDOW], LATE, '00:05', FRIDAY + 1)).toBe(
      'amber | No strike today | Your 00:15 on M1 is at risk',
    )
  })
})

describe('hours are joined by service', () => {
  test('Milan does not get the hours of Monza or Como', () => {
    expect(textOf([THREE_CITIES], {}, '16:00').headline).toBe('ATM Milano runs until 18:00')
    expect(textOf([THREE_CITIES], { towns: [TOWNS.monza] }, '16:00').headline).toBe(
      'NET buses are at risk until end of service',
    )
  })

  test('Como has its funicular’s own hours, and never Milan’s windows', () => {
    const como = { towns: [{ name: 'Como', provinceCode: '013' }], sectors: ['metro', 'bus', 'tram'] }
    expect(said([THREE_CITIES], como, '16:00')).toMatch(/^ATM Milano funiculars.* are at risk until 16:30$/)
    expect(said([{}], como, '16:00')).toBe('ATM Milano funiculars are at risk all day')
    expect(tiles([THREE_CITIES], como, '16:00')).toEqual(['bus strike'])
  })

  test('a funicular keeps its own usual window, however many unions strike', () => {
    const [{ services }] = answer([GENERAL, GENERAL], NAPLES).cards
    const funicular = services.find(({ covers }) => covers.some(({ network }) => network === 'funicular'))
    expect(drawn(funicular.segments)).toMatch(/^~00:00-09:20 /)
  })

  test('notices of one service are joined, and a revoked twin is no second card', () => {
    const { cards } = answer(
      [{ text: 'dalle 8.30 alle 12.30' }, { text: 'dalle 12 alle 17' }, { revoked: true }],
      {},
      '14:00',
    )
    expect(cards.map((card) => [card.status, cardHours(wording, card)])).toEqual([
      ['scheduled', 'Strike: 08:30–17:00'],
    ])
  })

  test('a card names its lead service by type, where that tells it from the rest', () => {
    const [card] = answer([{ text: 'metro dalle 9 alle 13, bus e tram dalle 14 alle 18' }], MILAN).cards
    expect(cardHours(wording, card)).toBe('Strike (Metro): 09:00–13:00')
  })

  test('unknown hours stay unknown beside known ones', () => {
    const [card] = answer(
      [
        { company: 'ESEMPIO', text: 'dalle 9 alle 13' },
        { company: 'ESEMPIO', text: '4 ore' },
      ],
      {},
    ).cards
    expect(cardHours(wording, card)).toBe('Strike: 09:00–13:00; other hours unknown')
  })

  test('no window is promised that another strike takes away', () => {
    const other = { ...ALL_LOCAL, text: 'dalle 14 alle 19 senza fasce di garanzia' }
    for (const travel of [M1, MILAN])
      expect(textOf([WITH_WINDOW, other], travel, '15:30').headline).toMatch(/at risk until end of service/)
  })

  test('one notice to the end of service and one for all day make one bar', () => {
    const amts = { company: 'AMTS', area: 'CATANIA' }
    const [card] = answer([{ ...amts, text: 'dalle 10.30 a fine servizio' }, amts], {
      regionCodes: ['19'],
    }).cards
    expect(card.services).toHaveLength(1)
  })

  test.each([
    [[OVERNIGHT], FRIDAY, 'Sat 06:00–09:00, from 18:00', 'Sat 21:00'],
    [[WITH_EVE, GENERAL], FRIDAY - 1, 'Fri 06:00–09:00, 18:00–21:00', 'Fri 24:00'],
  ])(
    'an overnight strike gives the next day’s windows, and its card the end',
    (samples, day, windows, end) => {
      for (const time of ['19:00', '22:00'])
        expect(textOf(samples, MILAN, time, day).details).toEqual([`Regional trains usually run ${windows}`])
      expect(cardHours(wording, answer(samples, MILAN, '19:00', day).cards[0])).toBe(
        `Strike: from 21:00 until ${end}`,
      )
    },
  )
})

describe('colour', () => {
  const QUIET = 'green | No strike today'
  test.each([
    ['a revoked strike', { ...ATAC, revoked: true }, QUIET],
    ['one that ended at midnight', { ...ATAC, first: FRIDAY - 1, text: 'dalle 20 alle 24' }, QUIET],
    [
      'one to come',
      { ...ATAC, text: 'dalle 20 alle 24' },
      'red | Strike today · ATAC | Metro B runs until 20:00',
    ],
    [
      'one that has ended',
      { ...ATAC, text: 'dalle 5 alle 9' },
      'grey | Strike today · ATAC | Ended at 09:00',
    ],
    [
      'other trains',
      { ...RAIL, company: 'ITALO' },
      'amber | Strike today · Italo trains | No strike on Metro B',
    ],
    [
      'other trains, ended',
      { ...RAIL, text: 'dalle 5 alle 9' },
      'green | Strike today · Trenitalia trains | No strike on Metro B',
    ],
    [
      'flights',
      { ...AIR, company: 'EASYJET' },
      'green | Strike today · easyJet flights | No strike on Metro B',
    ],
    [
      'another region',
      { ...GENERAL, area: 'PUGLIA' },
      'green | Strike today · general strike, Apulia | No strike on Metro B',
    ],
    [
      'no transport',
      { ...GENERAL, text: '24 ore, esclusi i trasporti' },
      'green | Strike today · general strike | No strike on Metro B',
    ],
    [
      'another line',
      { ...ATAC, text: 'dalle 9 alle 13 solo metro C' },
      'amber | Strike today · ATAC metro | Metro B runs today',
    ],
  ])('%s', (_name, sample, text) => expect(banner([sample], METRO_B)).toBe(text))

  test('with no place chosen, a national strike of a ticked type is the answer', () => {
    const enav = { ...AIR, company: 'ENAV', text: 'dalle 9 alle 13' }
    const nowhere = { ...EVERYDAY, regionCodes: [] }
    expect(banner([enav], nowhere)).toMatch(/^amber .* Flights are at risk until 13:00$/)
    expect(tiles([enav], nowhere)[0]).toBe('flight alongside')
    expect(textOf([enav], nowhere).warnings).toEqual([
      'No region is chosen, so local strikes are not watched.',
    ])
  })

  test('a strike of a type that is not ticked leaves no flat all-clear', () => {
    const noTrains = { sectors: ['metro', 'bus'] }
    expect([banner([RAIL], noTrains), banner([ATAC], noTrains)]).toEqual([
      `${QUIET} on your transport`,
      QUIET,
    ])
  })

  test('a muted company’s type is not OK', () => {
    const { tone, tiles } = answer([{ ...RAIL, company: 'ITALO' }], {
      sectors: ['train'],
      mutedCompanies: ['Italo'],
    })
    expect([tone, tiles[0].state, tiles[0].tone]).toEqual(['green', 'other', 'grey'])
  })

  test('a firm of another municipality goes by its town', () => {
    const rome = { ...EVERYDAY, regionCodes: ['12'], towns: [TOWNS.rome] }
    expect(banner([{ company: 'ESEMPIO SRL', area: 'TIVOLI' }], rome)).toBe(
      'amber | Strike today · Tivoli buses | No strike on your rides',
    )
  })

  test('a line that runs says what its company’s strike is limited to', () => {
    expect(said([{ ...ATAC, text: 'dalle 9 alle 13 solo metro C' }], METRO_B)).toBe(
      'Metro B runs today | Only metro C is on strike',
    )
  })

  test('support staff may delay a ride', () => {
    expect(banner([{ ...AIR, company: 'ESEMPIO HANDLING' }], {})).toMatch(
      /^amber .* Delays possible on flights$/,
    )
  })

  test('is never green, and reassures nobody, on what is not watched or not known', () => {
    expect(banner([ATAC], { ...EVERYDAY, regionCodes: [] })).toBe('grey | No strike today')
    expect(banner([AIR], PICKED)).toMatch(/^grey .* No ride is watched$/)
    expect(banner([{}], { sectors: [] })).toBe('grey | No strike today on your transport')
    expect(banner([AIR], M1, '10:00', FRIDAY, { ...FRESH, doubt: 'notRefreshed' })).toMatch(
      /^grey .* Today is not known$/,
    )
    expect(banner([WITH_WINDOW], M1, '00:10', FRIDAY + 1)).toBe(
      'grey | No strike today | Last night’s strike may still affect M1',
    )
    expect(tiles([WITH_WINDOW], { sectors: ['train', 'bus'] }, '00:10', FRIDAY + 1)).toEqual([
      'bus unsure',
      'train clear',
    ])
    expect(banner([WITH_WINDOW], M1, '03:00', FRIDAY + 1)).toBe(QUIET)
  })

  test('old data vouches for nothing, on the banner, the tiles, the lines and the week alike', () => {
    const today = answer([ATAC], M1, '10:00', FRIDAY, { ...FRESH, doubt: 'notRefreshed' })
    expect(today.tone).toBe('grey')
    expect(new Set([...today.tiles, ...today.week, ...today.follows].map(({ state }) => state))).toEqual(
      new Set(['unsure']),
    )
  })

  test('a postponed record is listed, but raises no banner', () => {
    const { strikes } = readFeed(recordsOf({ status: 'postponed' }), 0)
    expect(answerToday(strikes, travelOf(M1), FRESH, at('10:00'))).toMatchObject({
      tone: 'green',
      cards: [{ status: 'postponed' }],
      follows: [{ state: 'runs' }],
    })
  })
})

describe('the eve', () => {
  test('of a general strike is red only for those who take trains', () => {
    expect(banner([WITH_EVE], MILAN, '10:00', FRIDAY - 1)).toMatch(/^red .*Trains may stop at 21:00$/)
    expect(banner([WITH_EVE], M1, '10:00', FRIDAY - 1)).toMatch(/^amber .* No strike on M1$/)
  })

  test('of one that gives trains no hours is amber all day for a train ride, in the week too', () => {
    expect(banner([GENERAL], MILAN, '08:00', FRIDAY - 1)).toBe(
      'amber | No strike today | Trains may stop from 21:00',
    )
    expect(answer([GENERAL], MILAN, '08:00', FRIDAY - 2).week[0].state).toBe('eve')
    expect(banner([GENERAL], M1, '22:00', FRIDAY - 1)).toMatch(/^green/)
  })

  test('has a ribbon from noon, for the user’s own strike', () => {
    const tomorrow = (time, travel = M1) => answer([WITH_WINDOW], travel, time, FRIDAY - 1).tomorrow
    expect(ribbonText(wording, tomorrow('12:00'))).toBe(
      'Strike tomorrow · M1 at risk: 08:45–15:00, 18:00–end of service',
    )
    expect([tomorrow('11:59'), tomorrow('12:00', PICKED)]).toEqual([[], []])
  })

  test('says which of tomorrow’s departures is at risk, and each card judges its own', () => {
    const { tomorrow, follows } = answer([GENERAL], TWO_LEGS, '20:05', FRIDAY - 1)
    expect(ribbonText(wording, tomorrow)).toBe(
      'Strike tomorrow · Your 08:55 on M1 is at risk. Also affected: your 18:20 on M1',
    )
    expect(departureLines(wording, follows[1])[0].text).toBe(
      'Tomorrow: Your 08:10 is usually guaranteed if it arrives by 09:00',
    )
  })
})

test('each type has its own tile, and local ones are not known without a region', () => {
  const samples = [
    { ...RAIL, text: 'dalle 3 alle 5' },
    { ...AIR, company: 'ESEMPIO HANDLING' },
    { sector: 'Taxi', company: 'TAXI', area: 'NAZIONALE' },
  ]
  expect(tiles(samples, { regionCodes: [], sectors: ['train', 'bus', 'flight', 'ferry', 'taxi'] })).toEqual([
    'taxi strike',
    'flight delays',
    'train ended',
    'bus unsure',
    'ferry clear',
  ])
})

test('a type that is no ride is not called clear in the user’s own general strike', () => {
  expect(tiles([GENERAL], { sectors: ['bus', 'flight'], ...EVERYDAY })).toEqual([
    'bus strike',
    'flight alongside',
  ])
})

test('trams and metros are named only where they are stopped', () => {
  const modes = (area) =>
    answer([{ company: 'AUTOLINEE ESEMPIO', area }], { regionCodes: ['12'] }).cards[0].modes
  expect([modes('LATINA'), modes('ROMA')]).toEqual([['bus'], ['bus']])
  expect(
    tiles([GENERAL], { regionCodes: ['08'], towns: [TOWNS.bologna], sectors: ['metro', 'bus', 'tram'] }),
  ).toEqual(['bus strike'])
})

describe('a strike’s screen', () => {
  function detail(sample, travel) {
    const strikes = strikesOf(sample)
    return answerStoppage(stoppagesOf(strikes)[0], strikes, travelOf(travel), at('06:00'))
  }

  test('names the place of a company that is excluded only there', () => {
    const { excluded } = detail({ ...GENERAL, text: '24 ore, escluso enav roma' }, {})
    expect(excluded.targets.map((target) => exclusionName(wording, target))).toEqual(['ENAV (Rome)'])
  })

  test.each(['PUGLIA', 'LATINA'])('lends no windows of Rome’s to a general strike in %s', (area) => {
    expect(JSON.stringify(detail({ ...GENERAL, area }, METRO_B).own)).not.toMatch(/atac|cotral/)
  })
})

test('the week marks each of the next seven days', () => {
  const samples = [
    { first: FRIDAY + 1 },
    { ...RAIL, first: FRIDAY + 2 },
    { ...AIR, first: FRIDAY + 3 },
    { first: FRIDAY + 4, revoked: true },
    { ...GENERAL, area: 'LECCE', first: FRIDAY + 5 },
  ]
  const { week } = answer(samples, M1, '10:00', FRIDAY, { ...FRESH, knownUntil: FRIDAY + 6 })
  expect(week.map(({ state }) => state).join(' ')).toBe(
    'yours nearby elsewhere clearSoFar clearSoFar clearSoFar unpublished',
  )
})

test.each([
  ['2027-03-02', false],
  ['2027-03-03', true],
  [null, false],
])('announced on %s, a strike of 12 March has short notice: %s', (announcedAt, isShort) => {
  expect(isShortNotice(readFeed(recordsOf({ announcedAt }), 0).strikes[0])).toBe(isShort)
})
