import * as fc from 'fast-check'
import { MODES } from '@/lib/strikes/model'
import { isShortNotice } from '@/lib/strikes/notices'
import { formatMinutes, isoDate } from '@/lib/time/days'
import { travelSchema } from '@/lib/travel/model'
import { stoppagesOf } from '@/lib/travel/stoppages'
import { tripStatus } from '@/lib/travel/trips'
import { BOTH_FRESH } from '@/scripts/lib/files'
import { AIR, ATAC, BUSES, FRIDAY, GENERAL, RAIL, TOWNS, hoursOf, strikesOf } from '@/tests/support/notices'
import { IN_ROME, ITALY, OF_ALL, OF_ATAC, joinedOf, registerOf } from '@/tests/support/records'
import { joinRegister } from './join'

const MORNING = { text: 'dalle 8.30 alle 12.30' }
const STALE = { isCurrent: false }

function verdict(strikes, mode, time = '11:00', day = FRIDAY) {
  const places =
    mode === 'flight' ? [{ name: 'Fiumicino', provinceCode: '058', airportCode: 'FCO' }] : [TOWNS.rome]
  const travel = travelSchema.parse({ trips: [{ id: 't', mode, date: isoDate(day), time, places }] })
  return tripStatus(strikes, travel.trips[0], day, travel).verdict
}

describe("a company's record", () => {
  test('gives its notice the earliest announcement date, its words and its id, and no hours', () => {
    const [strike, ...others] = joinedOf(
      [{ ...ATAC, ...MORNING }],
      [
        { ...OF_ATAC, announced: FRIDAY - 3 },
        { ...OF_ATAC, announced: FRIDAY - 5, hours: '4 ORE' },
      ],
    )
    expect([others, strike.id, strike.announcedAt, isShortNotice(strike)]).toEqual([
      [],
      '1',
      '2027-03-07',
      true,
    ])
    expect(strike.aliases).toEqual(strike.records.map(({ id }) => id))
    expect([strike.records.length, hoursOf(strike)]).toEqual([2, '08:30-12:30'])
  })

  test.each([
    [
      'a firm under a longer name',
      { ...BUSES, company: 'BIS-ROSSI SRL' },
      { region: 'Puglia', province: 'Lecce', who: 'PERSONALE SOC. ROSSI AUTOSERVIZI DI LECCE' },
      1,
    ],
    [
      'another firm',
      { ...BUSES, company: 'AUTOLINEE VERDI' },
      { region: 'Puglia', province: 'Lecce', who: 'PERSONALE SOC. AUTOLINEE ROSSI DI LECCE' },
      2,
    ],
    [
      'another district',
      { company: 'AUTOLINEE TOSCANE', area: 'PISA' },
      { region: 'Toscana', province: 'Prato', who: 'PERSONALE SOC. AUTOLINEE TOSCANE DI PRATO' },
      2,
    ],
    [
      'the same tower',
      { ...AIR, company: 'ENAV', area: 'BARI' },
      { ...ITALY, sector: 'Aereo', who: 'PERSONALE SOC. ENAV APT BARI' },
      1,
    ],
    [
      'another tower',
      { ...AIR, company: 'ENAV', area: 'CIAMPINO' },
      { ...ITALY, sector: 'Aereo', who: 'PERSONALE SOC. ENAV APT FIUMICINO' },
      2,
    ],
    [
      'all Italy',
      { ...RAIL, area: 'LAZIO' },
      { ...ITALY, sector: 'Ferroviario', who: 'PERSONALE SOC. TRENITALIA' },
      2,
    ],
    [
      'the sector of its companies',
      RAIL,
      { ...ITALY, sector: 'Plurisettoriale', who: 'PERSONALE IMPRESE FERROVIARIE' },
      1,
    ],
    [
      'a union under another spelling',
      { ...ATAC, ...MORNING, unions: 'Uiltrasporti' },
      { ...OF_ATAC, unions: 'OSR UILT-UIL' },
      1,
    ],
    ["another union, within the notice's hours", ATAC, { ...OF_ATAC, unions: 'CUB' }, 1],
    ['another union, for longer', { ...ATAC, ...MORNING }, { ...OF_ATAC, unions: 'CUB' }, 2],
    ['another union, beside a revoked notice', { ...ATAC, revoked: true }, { ...OF_ATAC, unions: 'CUB' }, 2],
  ])('for %s', (_, notice, record, count) => {
    expect(joinedOf([notice], [record])).toHaveLength(count)
  })

  test("of a union's two for one day goes to the notice with its hours", () => {
    const hours = ['4 ORE: DALLE 8.30 ALLE 12.30', '4 ORE: DALLE 18.00 ALLE 22.00']
    const strikes = joinedOf(
      [
        { ...ATAC, ...MORNING },
        { ...ATAC, text: 'dalle 18 alle 22' },
      ],
      hours.map((text) => ({ ...OF_ATAC, hours: text })),
    )
    expect(strikes.map(({ records }) => records.map((record) => record.hours))).toEqual([
      [hours[0]],
      [hours[1]],
    ])
  })

  test("is quoted for its limit, and does not repeat the notice's exclusion", () => {
    const record = {
      ...IN_ROME,
      who: 'PERSONALE SOC. ATAC RIMESSA DI TRASTEVERE',
      note: 'ESCLUSA LA LINEA C',
    }
    expect(joinedOf([{ ...ATAC, text: 'intera giornata, esclusa la linea c' }], [record])).toMatchObject([
      { limitedTo: 'RIMESSA DI TRASTEVERE', exclusionText: 'linea c' },
    ])
  })

  test('adds its clock hours on a day that the notice lacks', () => {
    const record = {
      ...OF_ATAC,
      first: FRIDAY - 1,
      last: FRIDAY,
      hours: '24 ORE: DALLE 21.00 DEL 11/3 ALLE 21.00 DEL 12/3',
    }
    const strikes = joinedOf([ATAC], [record])
    expect([verdict(strikes, 'bus', '22:00', FRIDAY - 1), verdict(strikes, 'bus', '22:00')]).toEqual([
      'atRisk',
      'atRisk',
    ])
  })

  test('of 24 hours makes windows of two short bare ranges', () => {
    const hoursWith = (text, hours) => hoursOf(joinedOf([{ ...ATAC, text }], [{ ...OF_ATAC, hours }])[0])
    const ranges = 'dalle ore 6 alle ore 9 e dalle 13 alle 16'
    expect(hoursWith(ranges, '24 ORE')).toBe('00:00-06:00 +06:00-09:00 09:00-13:00 +13:00-16:00 16:00-24:00')
    for (const hours of [hoursWith(ranges, '6 ORE'), hoursWith(`6 ore: ${ranges}`, '24 ORE')])
      expect(hours).toBe('06:00-09:00 +09:00-13:00 13:00-16:00')
  })

  const DEPOT = { ...IN_ROME, who: 'PERSONALE SOC. ATAC DI ROMA RIMESSA DI TRASTEVERE' }
  const POSTPONED = { ...OF_ATAC, note: 'ORDINANZA DI DIFFERIMENTO' }

  test.each([
    ['a limit', [DEPOT], {}, 'clear'],
    ['a limit that its other record lacks', [DEPOT, OF_ATAC], {}, 'atRisk'],
    ['a limit, beside a revoked record', [DEPOT, { ...OF_ATAC, revoked: true }], {}, 'clear'],
    ["another union's limit", [{ ...DEPOT, unions: 'CUB' }], {}, 'atRisk'],
    ['a limit, when the register has stopped', [DEPOT], STALE, 'atRisk'],
    ['an exclusion', [{ ...OF_ATAC, note: 'ESCLUSA LA METROPOLITANA' }], {}, 'clear'],
    ['sales staff', [{ ...IN_ROME, who: 'PERSONALE DI VENDITA SOC. ATAC' }], {}, 'delays'],
    ['an order that postpones', [POSTPONED], {}, 'delays'],
    ['an order that its other record lacks', [POSTPONED, { ...OF_ATAC, hours: '4 ORE' }], {}, 'atRisk'],
    [
      'an order that shortens',
      [{ ...OF_ATAC, note: 'ORDINANZA DI RIDUZIONE: DALLE 13 ALLE 17' }],
      {},
      'atRisk',
    ],
    ['a revocation', [{ ...OF_ATAC, revoked: true }], {}, 'atRisk'],
    [
      'a revocation, when the calendar has stopped',
      [{ ...OF_ATAC, revoked: true }],
      { calendarIsStalled: true },
      'clear',
    ],
    [
      'a revocation, when both have',
      [{ ...OF_ATAC, revoked: true }],
      { ...STALE, calendarIsStalled: true },
      'atRisk',
    ],
  ])('with %s', (_, records, standing, expected) => {
    expect(verdict(joinedOf([ATAC], records, standing), 'metro')).toBe(expected)
  })

  test('of a register that has stopped is added only where the calendar cannot speak', () => {
    const count = (standing) => joinedOf([], [OF_ATAC], { ...STALE, ...standing }).length
    expect([{}, { calendarCoversUntil: FRIDAY - 1 }, { calendarIsInDoubt: true }].map(count)).toEqual([
      0, 1, 1,
    ])
  })
})

describe('a general strike', () => {
  const NO_TRANSPORT = { ...OF_ALL, note: 'ESCLUSO IL SETTORE TRASPORTI' }
  const TRAINS_BY_DAY = { ...OF_ALL, hours: 'INTERA GIORNATA - FERROVIARIO: DALLE 9.00 ALLE 17.00' }

  test("has the types and hours of its records, and is one stoppage with the notice's link", () => {
    const strikes = joinedOf([GENERAL], [{ ...TRAINS_BY_DAY, note: 'ESCLUSO IL TRASPORTO AEREO' }])
    expect([
      verdict(strikes, 'train'),
      verdict(strikes, 'train', '22:00'),
      verdict(strikes, 'bus'),
      verdict(strikes, 'flight'),
    ]).toEqual(['atRisk', 'clear', 'atRisk', 'clear'])
    expect(stoppagesOf(strikes)).toHaveLength(1)
    expect(strikes.map(({ noticeUrl, announcedAt }) => [noticeUrl.slice(-2), announcedAt])).toEqual(
      Array(2).fill(['/1', '2027-02-20']),
    )
  })

  test('keeps the hours that a notice gives a type', () => {
    const strikes = joinedOf(
      [{ ...GENERAL, text: 'intera giornata, ferrovie dalle 9 alle 17' }],
      [NO_TRANSPORT],
    )
    expect([verdict(strikes, 'train'), verdict(strikes, 'bus')]).toEqual(['atRisk', 'clear'])
  })

  test.each([
    ['a record for one region', [{ ...NO_TRANSPORT, region: 'Lazio' }], {}],
    [
      'a record for the next day that starts on this one',
      [
        {
          ...OF_ALL,
          first: FRIDAY + 1,
          hours: '24 ORE - FERROVIARIO: DALLE 21.00 DEL 12/3 ALLE 21.00 DEL 13/3',
        },
      ],
      {},
    ],
    ['a revoked record', [{ ...NO_TRANSPORT, revoked: true }], {}],
    ['a register that has stopped', [NO_TRANSPORT], STALE],
  ])('stands as it is beside %s', (_, records, standing) => {
    expect(verdict(joinedOf([GENERAL], records, standing), 'bus')).toBe('atRisk')
  })

  test('stands as it is when its notice came after the register last changed, or a record is invalid', () => {
    const registerChangedAt = '2027-03-01T07:00:00.000Z'
    const bus = (addedAt, unreadDays = []) => {
      const notices = strikesOf(GENERAL).map((notice) => ({ ...notice, addedAt }))
      return verdict(
        joinRegister(
          notices,
          { ...registerOf([NO_TRANSPORT]), unreadDays },
          { ...BOTH_FRESH, registerChangedAt },
        ),
        'bus',
      )
    }
    expect(bus(registerChangedAt)).toBe('clear')
    expect(bus('2027-03-01T13:00:00.000Z')).toBe('atRisk')
    expect(bus(registerChangedAt, [{ first: FRIDAY, last: FRIDAY }])).toBe('atRisk')
  })

  test("is postponed by order with its own union's notices, and no others", () => {
    const notice = { ...GENERAL, text: 'intera giornata, ferrovie dalle 9 alle 17' }
    const train = (unions) =>
      verdict(
        joinedOf([{ ...notice, unions }], [{ ...OF_ALL, unions: 'USB', note: 'ORDINANZA DI DIFFERIMENTO' }]),
        'train',
      )
    expect(['Usb', 'Cub', 'Proclamante:Cub|Aderente:Usb'].map(train)).toEqual(['delays', 'atRisk', 'atRisk'])
  })

  test("loses the eve's caution once a record gives trains their hours, or all exclude them", () => {
    const eve = (...records) => verdict(joinedOf([GENERAL], records), 'train', '22:00', FRIDAY - 1)
    const other = { ...OF_ALL, unions: 'CUB' }
    expect([eve(OF_ALL), eve(NO_TRANSPORT, other), eve(TRAINS_BY_DAY, other), eve(NO_TRANSPORT)]).toEqual([
      'mayStop',
      'mayStop',
      'clear',
      'clear',
    ])
  })
})

describe('whatever the two files hold', () => {
  const SEEDED = { seed: 20270110, numRuns: 80 }
  const unions = fc.constantFrom('USB', 'CUB', 'Filt Cgil')
  const notices = fc.array(
    fc
      .tuple(
        fc.constantFrom(ATAC, GENERAL, RAIL, AIR, { ...GENERAL, area: 'LAZIO' }),
        fc.constantFrom(
          'intera giornata',
          'dalle 8.30 alle 12.30',
          '4 ore',
          'intera giornata, ferrovie dalle 9 alle 17',
        ),
        unions,
      )
      .map(([who, text, union]) => ({ ...who, text, unions: union })),
    { minLength: 1, maxLength: 3 },
  )
  const who = fc.constantFrom(
    OF_ATAC,
    OF_ALL,
    { ...OF_ALL, region: 'Toscana' },
    { ...IN_ROME, who: 'PERSONALE PINCOPALLO SOC. ATAC DI ROMA' },
    { ...ITALY, sector: 'Ferroviario', who: 'PERSONALE SOC. TRENITALIA' },
    { ...ITALY, sector: 'Aereo', who: 'PILOTI SOC. ESEMPIO AIRWAYS' },
  )
  const recordsWith = (hours, notes) =>
    fc.array(
      fc
        .tuple(who, fc.constantFrom(...hours), fc.constantFrom(...notes), unions, fc.boolean())
        .map(([record, text, note, union, revoked]) => ({
          ...record,
          hours: text,
          note,
          unions: union,
          revoked,
        })),
      { minLength: 1, maxLength: 4 },
    )
  const idle = recordsWith(
    ['24 ORE', 'INTERA GIORNATA', "4 ORE VARIE MODALITA'", 'PINCOPALLO', ''],
    [
      undefined,
      'ESCLUSI I PINCOPALLINI',
      'ESCLUSE VARIE AZIENDE TPL',
      'ADESIONE OS X CON ESCLUSIONE DEL TPL',
      'ORDINANZA DI RIDUZIONE A 4 ORE: DALLE 13 ALLE 17',
      'ORDINANZA N. 9',
    ],
  )
  const telling = recordsWith(
    ['24 ORE', '4 ORE: DALLE 9.00 ALLE 13.00', 'INTERA GIORNATA - FERROVIARIO: DALLE 9.00 ALLE 12.00'],
    [undefined, 'ESCLUSO IL SETTORE TRASPORTI', 'ESCLUSO IL TPL', 'ORDINANZA DI DIFFERIMENTO'],
  )
  const verdicts = (strikes) =>
    MODES.flatMap((mode) => [4, 11, 15, 22].map((hour) => verdict(strikes, mode, formatMinutes(hour * 60))))

  function expectNothingFreed(samples, records, standing) {
    const after = verdicts(joinedOf(samples, records, standing))
    const freed = verdicts(strikesOf(...samples)).filter((was, at) => was === 'atRisk' && after[at] !== was)
    expect(freed).toEqual([])
  }

  test('a record frees no ride without an exclusion, a limit, hours or an order that was understood', () => {
    fc.assert(
      fc.property(notices, idle, (samples, records) => expectNothingFreed(samples, records, {})),
      SEEDED,
    )
  })

  test('a register that has stopped frees none at all', () => {
    const standing = { ...STALE, calendarIsStalled: true, calendarIsInDoubt: true }
    fc.assert(
      fc.property(notices, telling, (samples, records) => expectNothingFreed(samples, records, standing)),
      SEEDED,
    )
  })

  test('the order of the lines changes no verdict', () => {
    fc.assert(
      fc.property(notices, telling, (samples, records) => {
        expect(verdicts(joinedOf([...samples].reverse(), [...records].reverse()))).toEqual(
          verdicts(joinedOf(samples, records)),
        )
      }),
      SEEDED,
    )
  })
})
