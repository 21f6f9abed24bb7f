import {
  ALL_LOCAL,
  FRIDAY,
  GENERAL,
  at,
  feedOf,
  recordOf,
  recordsOf,
  strikeOf,
} from '@/tests/support/notices'
import { readFeed } from '.'
import { readArea } from './places'

const NOW = at('06:00')
const read = (text) => readFeed(text, NOW, FRIDAY - 4)
const many = (count, sample = {}) => feedOf(...Array(count).fill(sample))

describe('who strikes', () => {
  const local = 'Trasporto pubblico locale'
  const rail = 'Trasporto ferroviario'
  test.each([
    [local, 'ATM MILANO', 'MILANO', 'metro bus tram'],
    [local, 'A.T.A.C. S.P.A.', 'ROMA', 'metro bus tram'],
    [local, 'ATM', 'MESSINA', 'bus tram'],
    [local, 'AMTS CATANIA', 'CATANIA', 'bus'],
    [local, 'TPL LINEA', 'SAVONA', 'bus'],
    [local, 'AUTOLINEE ESEMPIO', 'LECCE', 'bus tram'],
    [local, 'FERROVIA ESEMPIO', 'LECCE', 'train bus tram'],
    [local, 'AZIENDE DEL SETTORE', 'NAZIONALE', 'metro bus tram'],
    [local, 'AUTOSTRADALE ESEMPIO', 'MILANO', 'bus tram'],
    [local, 'PERSONALE AUTOLINEE ESEMPIO,', 'MILANO', 'bus tram'],
    [rail, 'TPER', 'BOLOGNA', 'train'],
    ['Trasporto marittimo', 'TRAGHETTI ESEMPIO (GRUPPO FS)', 'MESSINA', 'ferry'],
    [
      'Plurisettoriale nazionale',
      'TUTTI I SETTORI PRIVATI A LIVELLO NAZIONALE',
      'NAZIONALE',
      'train metro bus tram flight ferry taxi',
    ],
    [local, 'TRENORD', 'LOMBARDIA', 'train'],
    [`${local}, ${rail}`, 'AZIENDE DEL SETTORE', 'NAZIONALE', 'train'],
    [`${rail}, Generale nazionale`, 'IMPRESE FERROVIARIE', 'NAZIONALE', 'train'],
    [rail, 'MERCITALIA RAIL, TRENITALIA', 'NAZIONALE', 'train'],
    ['TRASPORTO MARITTIMO', 'TRAGHETTI ESEMPIO', 'SICILIA', 'ferry'],
    [
      'Plurisettoriale nazionale',
      'AZIENDE PUBBLICHE E PRIVATE',
      'NAZIONALE',
      'train metro bus tram flight ferry taxi',
    ],
  ])('%s, %s in %s stops %s', (sector, company, area, modes) => {
    expect(strikeOf({ sector, company, area }).modes.join(' ')).toBe(modes)
  })

  test.each([
    [rail, 'ESEMPIO CARGO'],
    ['Trasporto aereo', 'ESEMPIOCARGO'],
    ['Trasporto aereo', 'ESEMPIO TRAVEL RETAIL'],
    ['Elicotteri', 'ESEMPIO'],
    ['Appalti ferroviari', 'ESEMPIO'],
    [`${rail}, Appalti ferroviari`, 'ESEMPIO SERVIZI'],
    ['Plurisettoriale regionale', 'AZIENDE DEL TERZIARIO'],
    ['Generale nazionale', 'PUBBLICO IMPIEGO'],
    ['Scuola', 'TUTTE LE SCUOLE'],
  ])('%s at %s is no passenger strike', (sector, company) =>
    expect(strikeOf({ sector, company })).toBeUndefined(),
  )

  test.each([
    ['Trasporto aereo', 'ESEMPIO HANDLING', '', true],
    ['Trasporto aereo', 'SOCIETÀ AEROPORTO ESEMPIO', '', true],
    ['Trasporto marittimo', 'AZIENDE PORTUALI', '', true],
    [local, 'ESEMPIO PULIZIE', '', true],
    ['Trasporto aereo', 'ENAV, TECHNO SKY', '', false],
    ['Trasporto aereo', 'VOLAESEMPIO', '24 ore dei piloti', false],
    ['Trasporto aereo', 'COMPARTO AEREO, AEROPORTUALE E INDOTTO', '', false],
    [rail, 'RFI', '', false],
  ])('%s at %s %j is indirect: %s', (sector, company, text, indirect) => {
    expect(strikeOf({ sector, company, text }).indirect).toBe(indirect)
  })

  test('Trenitalia Tper is neither Trenitalia nor TPER', () => {
    expect(strikeOf({ sector: rail, company: 'TRENITALIA TPER', area: 'BOLOGNA' }).operatorIds).toEqual([
      'trenitalia-tper',
    ])
  })

  test('unions lose their roles and their repeats', () => {
    expect(strikeOf({ unions: 'Proclamante:Uno, Due|Aderente:Tre, Uno' }).unions).toBe('Uno, Due, Tre')
  })
})

describe('places', () => {
  test.each([
    ['nazionale', 'national', [], []],
    ['EMILIA ROMAGNA, Valle d’Aosta/Vallée d’Aoste', 'regional', ['08', '02'], []],
    ["REGGIO DI CALABRIA , REGGIO NELL'EMILIA", 'provincial', ['18', '08'], ['080', '035']],
    ["FORLI'-CESENA; provincia di Lecco", 'provincial', ['08', '03'], ['040', '097']],
    ['Roma Capitale', 'provincial', ['12'], ['058']],
    ["SAN DONA' DI PIAVE", 'local', ['05'], ['027']],
    ['LAZIO, LATINA', 'regional', ['12'], []],
  ])('%s', (published, scope, regionCodes, provinceCodes) => {
    expect(readArea(published)).toMatchObject({ scope, regionCodes, provinceCodes, unplaced: false })
  })

  test.each(['???', 'ＲＯＭＡ', '-'])('%s is shown in every region', (published) => {
    expect(readArea(published)).toMatchObject({ unplaced: true, regionCodes: [] })
  })

  test('an unknown area keeps its name', () => {
    expect(readArea('ATLANTIDE')).toMatchObject({
      unplaced: true,
      placeNames: ['ATLANTIDE'],
      regionCodes: [],
    })
  })
})

describe('rows', () => {
  test('the last row of a notice wins, even one that moves it out of range', () => {
    const feed = feedOf({ id: 1 }, { id: 2 }, { id: 1, revoked: true }, { id: 2, first: FRIDAY - 90 })
    expect(read(feed).strikes).toMatchObject([
      { id: '1', status: 'revoked', revokedAt: null, announcedAt: null },
    ])
  })

  test('a file of one row, or of rows with no text, is valid', () => {
    expect([read(feedOf({})).strikes.length, read(many(50, { text: '' })).strikes.length]).toEqual([1, 50])
  })

  const clean = feedOf(
    { text: 'dalle 9 alle 13' },
    { ...GENERAL, revoked: true },
    { ...ALL_LOCAL, first: FRIDAY - 90 },
  )
  const essentials = (text) =>
    read(text).strikes.map(({ id, status, modes, startAt, regionCodes }) => ({
      id,
      status,
      modes,
      startAt,
      regionCodes,
    }))
  test.each([
    ['a byte-order mark', `\uFEFF${clean}`],
    ['CRLF', clean.replaceAll('\n', '\r\n')],
    ['blank lines', `\n \n${clean.replaceAll('\n', '\n\n\t\n')}`],
    ['no last line break', clean.trim()],
    ['extra fields', clean.replaceAll('{', '{"extra":{"a":1},')],
    ['spaces after colons', clean.replaceAll('":', '": ')],
    ['capitals', clean.toUpperCase().replace(/:(TRUE|FALSE)/g, ':"$1"')],
    ['slashes after links', clean.replace(/(sciopero\/\d+)/g, '$1/')],
  ])('%s read like a clean file', (_name, text) => {
    expect(essentials(text)).toEqual(essentials(clean))
    expect(essentials(text)).toHaveLength(2)
  })

  const old = feedOf({ first: FRIDAY - 90 })
  test.each(
    [
      ['empty', ' \n'],
      ['notJson', '<!doctype html><title>404</title>'],
      ['notJson', many(40).slice(0, -30)],
      ['notJson', many(40) + old.slice(0, -3)],
      ['notJson', `<html>\n${'<p>Wi-Fi login</p>\n'.repeat(400_000)}`],
      ['notJson', '[{"id":'],
      ['invalidRows', `${many(18)}{}\n7\n`],
      ['invalidRows', '{"message":"Not Found"}'],
      ['invalidRows', '{}\n'.repeat(600_000)],
      ['changedShape', many(40, { company: ' ' })],
      ['changedShape', many(40, { area: '' })],
      ['changedShape', many(40, { id: 7 })],
      ['changedShape', many(200).replaceAll('"modalita"', '"orario"')],
      ['changedShape', many(200, { sector: 'TR-01' })],
      ['invalidRows', many(2).replaceAll('sciopero/', 'sciopero?id=')],
      ['invalidRecords', JSON.stringify([recordOf(), recordOf({ sector: 'zeppelin' })])],
      ['invalidRecords', recordsOf({ endAt: '2027-03-11T00:00:00+01:00' })],
      ['tooLarge', ' '.repeat(32 * 1024 * 1024 + 1)],
    ].map(([fault, text], index) => ({ fault, text, index })),
  )('file $index is refused as $fault', ({ fault, text }) => {
    expect(() => read(text)).toThrow(expect.objectContaining({ fault }))
  })

  test('up to 5% of invalid rows are skipped and counted, and leave the row before them standing', () => {
    const broken = [
      feedOf({ id: 1 }).replace('false', '"forse"'),
      feedOf({ id: 50 }).replaceAll('2027-03-12', '2027-02-30'),
    ]
    const { strikes, skipped } = read(many(38) + broken.join(''))
    expect([strikes.length, skipped]).toEqual([38, 2])
  })

  test('old rows and those of other trades are checked too, so they cannot dilute the 5%', () => {
    const feed = many(10, { first: FRIDAY - 400 }) + many(10, { sector: 'Scuola' }) + feedOf({ id: 77 })
    const spoilt = feed.replace(/"azienda"/g, (key, at) => (at < feed.length / 2 ? '"impresa"' : key))
    expect(() => read(spoilt)).toThrow(/of 21, the first on line 1: azienda/)
  })

  test.each(['http://example.org/1', 'javascript:alert(1)//1', 'file:///1'])(
    '%s gives no notice link',
    (link) => {
      expect(read(feedOf({}).replace(/https:[^"]+/, link)).strikes[0].noticeUrl).toBeNull()
      expect(read(recordsOf({ noticeUrl: link })).strikes[0].noticeUrl).toBeNull()
    },
  )

  test('a strike of a thousand years is no larger than one of two days', () => {
    const size = (last) => JSON.stringify(strikeOf({ last, text: 'dalle 9 alle 13' })).length
    expect(size(FRIDAY + 365_000) - size(FRIDAY + 1)).toBeLessThan(20)
  })
})

describe('records in the shape of the specification', () => {
  test('are taken as given', () => {
    const record = recordOf({ status: 'postponed', guaranteeWindows: [{ start: '06:00', end: '09:00' }] })
    expect(read(JSON.stringify([record]))).toMatchObject({
      format: 'records',
      strikes: [{ ...record, modes: ['metro'] }],
    })
  })

  test('may be none', () => expect(read('[]').strikes).toEqual([]))
})
