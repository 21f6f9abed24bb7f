import { MODES } from '@/lib/strikes/model'
import { at, FRIDAY, hoursOf } from '@/tests/support/notices'
import {
  ITALY,
  OF_ALL,
  OF_ATAC,
  RECORD_WORDINGS,
  recordStrikeOf,
  registerFileOf,
  registerOf,
} from '@/tests/support/records'
import { isCurrent, registerSchema } from './model'
import { readRegister } from './read'

function summary(strike) {
  if (!strike) return 'left out'
  const { sectorWide, companies, services, indirect, scope, placeNames, provinceCodes, regionCodes } = strike
  const who = sectorWide ? 'all' : companies.map(({ name, operatorId }) => operatorId ?? name)
  const modes = MODES.filter((mode) => services.some((service) => service.modes.includes(mode)))
  const where = { national: 'Italy', local: placeNames, provincial: provinceCodes, regional: regionCodes }[
    scope
  ]
  return `${who}: ${modes.join(' ') || 'nothing'}${indirect ? ' delays' : ''} in ${where}`
}

describe('a record', () => {
  test.each(RECORD_WORDINGS)('%j', (record, expected) => {
    expect(summary(recordStrikeOf(record))).toBe(expected)
  })

  test('has its announcement date and its own words, and no link', () => {
    const strike = recordStrikeOf({ hours: '4 ORE: DALLE 8.45 ALLE 12.45', note: 'ART. 2 L. 146/90' })
    expect(strike).toMatchObject({ announcedAt: '2027-02-20', noticeUrl: null, unions: 'SINDACATO ESEMPIO' })
    expect(strike.records).toEqual([
      {
        id: strike.id,
        who: 'PERSONALE SOC. ATM DI MILANO',
        hours: '4 ORE: DALLE 8.45 ALLE 12.45',
        note: 'ART. 2 L. 146/90',
        order: null,
        isRevoked: false,
      },
    ])
    expect(hoursOf(strike)).toBe('08:45-12:45')
  })

  test('that gives each type a day is a strike on each', () => {
    const { strikes } = registerOf([
      {
        ...ITALY,
        sector: 'Plurisettoriale',
        who: 'PERSONALE AZIENDE FERROVIARIE, TPL ED AEREO',
        hours:
          '12/3 AEREO: DALLE 10.00 ALLE 14.00 - 13/3 TPL 4 ORE - FERROVIARIO: DALLE 9.00 ALLE 17.00 DEL 15/3',
      },
    ])
    expect(
      strikes.map(({ modes, firstDay, lastDay }) => [modes.join(), firstDay - FRIDAY, lastDay - FRIDAY]),
    ).toEqual([
      ['flight', 0, 0],
      ['metro,bus,tram', 1, 1],
      ['train', 3, 3],
    ])
  })

  test('keeps a type on its own day when the date beside it is far off', () => {
    const { strikes } = registerOf([
      { ...OF_ALL, hours: '24 ORE - FERROVIARIO: DALLE 9.00 ALLE 17.00 DEL 12/1' },
    ])
    expect(strikes).toMatchObject([{ firstDay: FRIDAY, modes: expect.arrayContaining(['train']) }])
  })

  test.each([
    ['DALLE 21.00 DEL 11/3', '?00:00-24:00'],
    ['DALLE 3.00 ALLE 2.00 DEL 13/3', '03:00-06:00 ~06:00-09:00 09:00-18:00 ~18:00-21:00 21:00-24:00'],
  ])('keeps trains on its day when they strike %s', (hours, expected) => {
    const { strikes } = registerOf([{ ...OF_ALL, hours: `24 ORE - FERROVIARIO: ${hours}` }])
    const general = strikes.find(({ isGeneral }) => isGeneral)
    expect(hoursOf(general, 'train')).toBe(expected)
  })

  test('is read when its hours and unions have changed places', () => {
    const strike = recordStrikeOf({ hours: 'OSR USB', unions: '4 ORE: DALLE 9.00 ALLE 13.00' })
    expect([strike.unions, hoursOf(strike)]).toEqual(['USB', '09:00-13:00'])
  })

  test('is skipped when it was announced after its day, and ends no earlier than it starts', () => {
    expect(recordStrikeOf({ announced: FRIDAY + 1 })).toBeUndefined()
    expect(recordStrikeOf({ last: FRIDAY - 30 })).toMatchObject({ firstDay: FRIDAY, lastDay: FRIDAY })
  })

  test('stands while its twin does', () => {
    expect(registerOf([{ revoked: true }, {}]).strikes).toMatchObject([{ status: 'scheduled' }])
  })

  test.each([
    ['ORDINANZA N. 9 T DI DIFFERIMENTO', 'postpones'],
    ['ESCLUSO IL TPL - ORDINANZA MINISTERIALE DI DIFFERIMENTO', 'postpones'],
    ['ORDINANZA N. 9 DI RIDUZIONE A 4 ORE: DALLE 9.00 ALLE 13.00', 'shortens'],
    ['ORDINANZA DI DIFFERIMENTO DEL SETTORE AEREO', undefined],
    ['ORDINANZA DI DIFFERIMENTO - SOSPESA DAL TAR', undefined],
    ['SCIOPERO DIFFERITO DAL 5/3 CON ORDINANZA N. 9', undefined],
  ])('with the note %s', (note, order) => {
    const strike = recordStrikeOf({ ...OF_ALL, note })
    expect([strike.order, strike.indirect, strike.allDay]).toEqual([order, order === 'postpones', true])
  })
})

describe('the file', () => {
  const many = (count) =>
    registerFileOf(...Array.from({ length: count }, (_, index) => ({ first: FRIDAY + index })))
  const read = (text, previous = null) => readRegister(text, at('06:00'), -Infinity, previous)

  test('can be saved and opened as it was read', () => {
    const { faults, ...register } = registerOf(RECORD_WORDINGS.map(([record]) => record))
    expect([faults, registerSchema.parse(JSON.parse(JSON.stringify(register)))]).toEqual([[], register])
  })

  test('is current for a week after its last record came, whatever lies in the future', () => {
    const register = registerOf([{ received: FRIDAY - 3 }, { ...OF_ATAC, received: FRIDAY + 300 }])
    expect([4, 5].map((days) => isCurrent(register, at('12:00', FRIDAY + days)))).toEqual([true, false])
  })

  test('reads alike with a byte-order mark, CRLF, blank lines and capitals in its keys', () => {
    const file = many(3)
    const untidy = `\uFEFF${file.replace(/"\w+":/g, (key) => key.toUpperCase()).replace(/\n/g, '\r\n\r\n')}`
    expect(read(untidy)).toEqual(read(file))
  })

  test.each([
    ['empty', ' \n'],
    ['notJson', '<html>\n</html>'],
    ['notJson', many(30).slice(0, -40)],
    ['changedShape', many(30).replaceAll('"categoria"', '"chi"')],
    ['changedShape', many(30).replaceAll('"data_ricezione"', '"ricevuto"')],
    ['invalidRows', many(30).replaceAll('"inizio_iso":"2027-03', '"inizio_iso":"marzo')],
  ])('is refused as %s', (fault, file) => {
    expect(() => read(file)).toThrow(expect.objectContaining({ fault }))
  })

  test('keeps the saved version of a record that has become invalid', () => {
    const before = read(many(30))
    const after = read(many(30).replace('"stato":"In Programma"', '"stato":null'), before)
    expect([after.faults, after.unreadDays]).toEqual([['line 1: stato'], [{ first: FRIDAY, last: FRIDAY }]])
    expect(after.strikes).toEqual(before.strikes)
  })
})

describe("a record's id", () => {
  const before = registerOf([{}, OF_ATAC])
  const idOf = ({ strikes }, operatorId) => strikes.find(({ companyId }) => companyId === operatorId).id

  test.each([
    { hours: '4 ORE' },
    { revoked: true },
    { who: 'PERSONALE SOCC. GRUPPO ATM', unions: 'CUB', received: FRIDAY - 2 },
    { first: FRIDAY + 3, announced: FRIDAY - 2 },
  ])('outlasts the edit %j, and the readings after it', (edit) => {
    const after = registerOf([OF_ATAC, edit], before)
    for (const register of [after, registerOf([edit, OF_ATAC], after)])
      expect(['atm-milano', 'atac'].map((id) => idOf(register, id))).toEqual(
        ['atm-milano', 'atac'].map((id) => idOf(before, id)),
      )
  })

  test('passes to the record that it is merged into', () => {
    const two = registerOf([{}, { unions: 'CUB' }])
    const [kept, gone] = ['SINDACATO ESEMPIO', 'CUB'].map(
      (name) => two.strikes.find(({ unions }) => unions === name).id,
    )
    expect(registerOf([{}], two).strikes).toMatchObject([{ id: kept, aliases: [gone] }])
  })

  test("is not given to another company's record", () => {
    const [strike] = registerOf([{ ...OF_ATAC, received: FRIDAY - 2 }], registerOf([{}])).strikes
    expect([strike.id === idOf(before, 'atm-milano'), strike.aliases]).toEqual([false, undefined])
  })
})
