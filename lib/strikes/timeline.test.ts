import { HOUR, parseDay } from '@/lib/time/days'
import { isSundayOrHoliday } from '@/lib/time/holidays'
import { AIR, ATAC, BUSES, FRIDAY, RAIL, at, drawn, hoursOf, strikeOf } from '@/tests/support/notices'
import { fractionOf, timeLabels } from './barMarks'
import { lanesOf } from './lanes'
import { dayRuns } from './dayRuns'
import { segmentsOn } from './timeline'

describe('usual windows', () => {
  const WORKDAY = '00:00-06:00 ~06:00-09:00 09:00-18:00 ~18:00-21:00 21:00-24:00'
  const HOLIDAY = '00:00-07:00 ~07:00-10:00 10:00-18:00 ~18:00-21:00 21:00-24:00'
  test.each([
    ['2027-03-13', WORKDAY],
    ['2027-03-14', HOLIDAY],
    ['2027-03-29', HOLIDAY],
    ['2027-06-02', HOLIDAY],
  ])('trains on %s', (date, hours) => {
    expect(hoursOf(strikeOf({ ...RAIL, first: parseDay(date) }), 'train', parseDay(date))).toBe(hours)
  })

  test.each(['2025-04-21', '2026-04-06', '2028-04-17', '2038-04-26', '2049-04-19'])(
    '%s is Easter Monday',
    (date) => {
      expect([0, 7].map((days) => isSundayOrHoliday(parseDay(date) + days))).toEqual([true, false])
    },
  )

  test.each([
    ['a short flight strike', { ...AIR, text: 'dalle 8 alle 12' }, '~08:00-10:00 10:00-12:00'],
    ['a whole day at ATAC', ATAC, '~00:00-08:30 08:30-17:00 ~17:00-20:00 20:00-24:00'],
    [
      'unknown hours at ATAC',
      { ...ATAC, text: '4 ore' },
      '~00:00-08:30 ?08:30-17:00 ~17:00-20:00 ?20:00-24:00',
    ],
    ['a short strike at ATAC', { ...ATAC, text: 'dalle 16 alle 20' }, '16:00-20:00'],
    [
      'a notice with its own',
      { ...RAIL, text: '24 ore, fascia garantita 12-15' },
      '00:00-12:00 +12:00-15:00 15:00-24:00',
    ],
    ['Italo, which has a list', { ...RAIL, company: 'ITALO' }, '00:00-24:00'],
    ['weakly sourced ones', { company: 'FCE', area: 'CATANIA' }, '00:00-24:00'],
    [
      'a strike that an unknown company joins',
      { company: 'ATAC, AUTOLINEE ESEMPIO', area: 'ROMA' },
      '00:00-24:00',
    ],
    [
      'a strike that reaches beyond their region',
      { company: 'AUTOGUIDOVIE', area: 'PAVIA, BOLOGNA' },
      '00:00-24:00',
    ],
    [
      "one of an operator's provinces",
      { company: 'START ROMAGNA', area: 'RIMINI' },
      '00:00-06:00 ~06:00-09:00 09:00-13:00 ~13:00-16:00 16:00-24:00',
    ],
  ])('for %s', (_name, sample, hours) => expect(hoursOf(strikeOf(sample))).toBe(hours))
})

describe('clock changes', () => {
  test.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('%s has %i hours, and they fill its bar', (date, hours) => {
    const day = parseDay(date)
    const [{ start, end }] = segmentsOn(lanesOf(strikeOf({ ...BUSES, first: day })), day)
    expect((end - start) / HOUR).toBe(hours)
    expect([start, at('12:00', day), end].map((instant) => fractionOf(instant, day))).toEqual([
      0,
      (hours - 12) / hours,
      1,
    ])
  })

  test('hours that the change skips leave nothing on that day', () => {
    const first = parseDay('2027-03-27')
    const strike = strikeOf({ ...BUSES, first, last: first + 2, text: 'dalle 2 alle 3' })
    expect([0, 1, 2].map((day) => hoursOf(strike, 'bus', first + day))).toEqual([
      '02:00-03:00',
      '',
      '02:00-03:00',
    ])
  })

  test('repeated hours keep their clock times across one', () => {
    const first = parseDay('2027-03-27')
    const strike = strikeOf({ ...BUSES, first, last: first + 2, text: 'dalle 9 alle 13' })
    expect([hoursOf(strike, 'bus', first + 2), strike.endAt]).toEqual([
      '09:00-13:00',
      '2027-03-29T13:00:00+02:00',
    ])
  })
})

describe('the days that are drawn', () => {
  const runs = (sample, today = FRIDAY) => {
    const { runs, goesOnUntil } = dayRuns(lanesOf(strikeOf({ ...BUSES, ...sample })), today)
    return [
      ...runs.map(
        ({ first, last, services }) => `${first - FRIDAY}..${last - FRIDAY} ${drawn(services[0].segments)}`,
      ),
      goesOnUntil !== null,
    ]
  }

  test('alike days share a bar', () => {
    expect(runs({ last: FRIDAY + 4, text: 'dalle 15 del 12/3 alle 15 del 16/3' })).toEqual([
      '0..0 15:00-24:00',
      '1..3 00:00-24:00',
      '4..4 00:00-15:00',
      false,
    ])
  })

  test('a strike on two dates weeks apart shows both, from any day between them', () => {
    const sample = { last: FRIDAY + 28, text: 'dalle 9 alle 13 del 12/3 e del 9/4' }
    for (const today of [FRIDAY, FRIDAY + 2, FRIDAY + 20, FRIDAY + 29]) {
      expect(runs(sample, today)).toEqual(['0..0 09:00-13:00', '28..28 09:00-13:00', false])
    }
  })

  test('a strike of years is one bar, from today', () => {
    expect(runs({ last: FRIDAY + 900, text: 'dalle 9 alle 13' }, FRIDAY + 100)).toEqual([
      '100..113 09:00-13:00',
      true,
    ])
  })
})

test('edge times that would overlap move a little, or are left out', () => {
  const segments = segmentsOn(lanesOf(strikeOf({ text: 'dalle 9 alle 10 e dalle 15 alle 18' })), FRIDAY)
  expect(
    timeLabels(
      segments.flatMap(({ start, end }) => [start, end]),
      FRIDAY,
      0.13,
    ).map(({ text }) => text),
  ).toEqual(['09:00', '15:00', '18:00'])
})
