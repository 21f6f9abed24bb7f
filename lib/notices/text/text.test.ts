import { lanesOf } from '@/lib/strikes/lanes'
import { segmentsOn } from '@/lib/strikes/timeline'
import {
  AIR,
  ALL_LOCAL,
  ATAC,
  BUSES,
  FRIDAY,
  GENERAL,
  RAIL,
  drawn,
  hoursOf,
  strikeOf,
} from '@/tests/support/notices'

const ALL_DAY = '00:00-24:00'
const UNKNOWN = '?00:00-24:00'
const SPLIT = '08:30-17:00 +17:00-20:00 20:00-24:00'
const WINDOWS = '00:00-06:00 +06:00-09:00 09:00-12:00 +12:00-15:00 15:00-24:00'

describe('the hours of one service on one day', () => {
  test.each([
    ['dalle ore 9.00 alle ore 13.00', '09:00-13:00'],
    ['DALLE ORE 9:00 ALLE ORE 13:00', '09:00-13:00'],
    ['dalle 9,00 alle 13,00]', '09:00-13:00'],
    ['dalle 9 alle 13', '09:00-13:00'],
    ['9.00 – 13.00', '09:00-13:00'],
    ['ore 9-13', '09:00-13:00'],
    ['dalle 9/13', '09:00-13:00'],
    ['dalle h 0900 alle h 1300', '09:00-13:00'],
    ['tra le 9 e le 13', '09:00-13:00'],
    ['alle ore 9.00 alle ore 13.00', '09:00-13:00'],
    ['dalle ore 9.00 dalle ore 13.00', '09:00-13:00'],
    ['dalle ore 9.00 ore 13.00', '09:00-13:00'],
    ['dalle ore 9. 00 alle ore 13. 00', '09:00-13:00'],
    ['dalleore 9.00 alleore 13.00', '09:00-13:00'],
    ['dalle ore 9..00 alle ore 13.00', '09:00-13:00'],
    ['dalle ore 9.00 aòòe ore 13.00', '09:00-13:00'],
    ['dalle,  dalle ore9.00\nalle ore 13.00.', '09:00-13:00'],
    ['4 ore: dalle 9.00 alle 13.00', '09:00-13:00'],
    ['dalle 9.00 alle 13.00 (4 ore)', '09:00-13:00'],
    ['quattro ore a partire dalle 9.00', '09:00-13:00'],
    ['con inizio alle ore 9.00 e termine alle ore 13.00', '09:00-13:00'],
    ['24 ore, ridotto a 4 ore dalle 9.00 alle 13.00', '09:00-13:00'],
    ['venerdì 12 marzo 2027 dalle 9.00 alle 13.00', '09:00-13:00'],
    ['dalle 9.00 alle 13.00 del 12.03.2027', '09:00-13:00'],
    ['dalle 9.00 alle 13.00 nel rispetto delle fasce di garanzia', '09:00-13:00'],
    ['personale viaggiante dalle 9 alle 13; officine e uffici intero turno', '09:00-13:00'],
    ['personale di guida dalle 9 alle 13, restante personale ultime 4 ore', '09:00-13:00'],
    ['impianti fissi intera giornata, restante personale dalle 9 alle 13', '09:00-13:00'],
    ['dalle 9 alle 13 personale viaggiante, dalle 8 alle 18 personale amministrativo', '09:00-13:00'],
    ['dalle 9.00 ora locale alle 13.00 ora locale', '09:00-13:00'],
    ['24 ore, poi ridotto dal prefetto con ordinanza del 9/3 a 4 ore dalle 9 alle 13', '09:00-13:00'],
    ['dalle 9 alle 13 anziché dalle 6 alle 22', '09:00-13:00'],
    ['dalle 9 alle 13 in base alla l. 146/90 e alla delibera 11/22', '09:00-13:00'],
    ['dalle 9 alle 13; centralino intero turno', '09:00-13:00'],
    ['dalle 8.30 alle 17 e dopo le 20 fino a fine servizio', SPLIT],
    ['dalle 8 alle 12 e fino a fine servizio', '08:00-12:00 ?12:00-24:00'],
    ['24 ore, saranno effettuate le corse dalle 6 alle 9 e dalle 12 alle 15', WINDOWS],
    ['lo sciopero sarà effettuato dalle 9 alle 13', '09:00-13:00'],
    ['4 ore per decisione del prefetto: dalle 9 alle 13', '09:00-13:00'],
    ['dalle 9 alle 13; parcheggi ultime 4 ore del turno', '09:00-13:00'],
    [
      '24 ore, servizio garantito fino alle 8 e dalle 14 alle 17',
      '+00:00-08:00 08:00-14:00 +14:00-17:00 17:00-24:00',
    ],
    ['dalle 9 alle 13 per le linee delle scuole', '09:00-13:00'],
    ['da mezzogiorno a mezzanotte', '12:00-24:00'],
    ['dalle 9.00 alle 12.59 e dalle 13.00 alle 17.00', '09:00-17:00'],
    ['dalle 8.30 alle 17.00 e dalle 20.00 a fine servizio', SPLIT],
    ['8.30-17.00 / 20.00-fine servizio', SPLIT],
    ['dalle 20.00 al termine del servzio diurno; dalle 8.30 alle 17.00', SPLIT],
    ['24 ore: dalle 8.30 alle 17 - dalle 20 a f.s.', SPLIT],
    ['servizio non garantito dalle 8.30 alle 17.00 e dalle 20.00 a fine servizio', SPLIT],
    [
      '24 ore nel rispetto delle fasce di garanzia: dalle 8.30 alle 17.00 e dalle 20.00 a fine servizio',
      SPLIT,
    ],
    ['da inizio serv. alle 6, dalle 9/12 e dalle 15/fine serv.', WINDOWS],
    ["dall'inizio del servizio alle 6.00; 9.00-12.00; 15.00-termine servizio", WINDOWS],
    ['fasce garantite 6-9 e 12-15', WINDOWS],
    ['24 ore (fasce di garanzia: 6.00/9.00 - 12.00/15.00)', WINDOWS],
    ['intera giornata, salvo le fasce protette dalle 6 alle 9 e dalle 12 alle 15', WINDOWS],
    ['intera giornata ad eccezione delle fasce orarie dalle 6 alle 9 e dalle 12 alle 15', WINDOWS],
    ['intera giornata. saranno garantite le corse dalle 6 alle 9 e dalle 12 alle 15', WINDOWS],
    ['24 ore, dalle 6 alle 9 e dalle 12 alle 15 il servizio è garantito', WINDOWS],
    ['servizio garantito dalle 6 alle 9 e dalle 12 alle 15, sciopero di 24 ore', WINDOWS],
    ['intera giornata, servizio garantito dalle 22 alle 2', '+00:00-02:00 02:00-22:00 +22:00-24:00'],
    ['senza rispetto delle fasce di garanzia dalle 6.00 alle 9.00', '06:00-09:00'],
    ['intera giornata', ALL_DAY],
    ['tutta la gionata', ALL_DAY],
    ['24 h', ALL_DAY],
    ['h24', ALL_DAY],
    ['ventiquattro ore', ALL_DAY],
    ['dalle 00.01 alle 23.59', ALL_DAY],
    ['dalle 00.00 alle 00.00', ALL_DAY],
    ['da inizio a fine servizio', ALL_DAY],
    ['intera giornata o turno di lavoro', ALL_DAY],
    ['', UNKNOWN],
    ['4 ore con modalità territoriali', UNKNOWN],
    ['24 ore ridotto a 4 ore', UNKNOWN],
    ['ultime 2 ore di ogni turno', UNKNOWN],
    ['intero turno della giornata', UNKNOWN],
    ['astensione dallo straordinario', UNKNOWN],
    ['vedi delibera 12/449 del 2012', UNKNOWN],
    ['dalle 9.00 alle 73.00', '?09:00-24:00'],
    ['24 ore con servizio ridotto dalle 6 alle 9 e dalle 12 alle 15', UNKNOWN],
    ['4 ore nel rispetto delle fasce (5.30-8.45 e 15-18) dalle 9 alle 13', '09:00-13:00'],
    ['fascegarantite 6-9 e 12-15', WINDOWS],
    ['dalle 8.00 alle 12.00 e dalle 23.00', '08:00-12:00 ?12:00-24:00'],
  ])('%j is %s', (text, hours) => expect(hoursOf(strikeOf({ ...BUSES, text }))).toBe(hours))

  test('a text over 2,000 characters has unknown hours', () => {
    const strike = strikeOf({ ...BUSES, text: `dalle 9 alle 13 ${'e '.repeat(1000)}` })
    expect(strike).toMatchObject({ hoursKnown: false, allDay: false })
  })
})

describe('dates, on a row that starts on Friday 12 March', () => {
  test.each([
    ['dalle 21.00 del 12/03 alle 21.00 del 13/03', 2, '12T21:00', '13T21:00'],
    ['dalle 21 del 12 alle 21 del 13 marzo', 2, '12T21:00', '13T21:00'],
    ['dalle 21.00 del 12.03 alle 21.00 del 13.03', 2, '12T21:00', '13T21:00'],
    [
      'dalle ore 21.00 di venerdì 12 marzo 2027 alle ore 21.00 di sabato 13 marzo 2027',
      2,
      '12T21:00',
      '13T21:00',
    ],
    ['dalle ore 21.00 di venerdì alle ore 21.00 di sabato', 2, '12T21:00', '13T21:00'],
    ['dalle 21.00 del giorno 12-03-2027 alle 21.00 del giorno successivo', 2, '12T21:00', '13T21:00'],
    ['dal 12/3 alle ore 21.00 al 13/3 alle ore 21.00', 2, '12T21:00', '13T21:00'],
    ['24 ore dalle 21.00', 2, '12T21:00', '13T21:00'],
    ['48 ore a partire dalle 14.00', 3, '12T14:00', '14T14:00'],
    ['24 ore dalle 21.00 del 12/3', 2, '12T21:00', '13T21:00'],
    ['dalle 21.00 alle 21.00', 2, '12T21:00', '13T21:00'],
    ['dalle 3.00 del 12/3 alle 2.00', 2, '12T03:00', '13T02:00'],
    ['dalle 20.30 alle 00.30', 1, '12T20:30', '13T00:30'],
    ['dalle 20.30 alle 00.30', 2, '12T20:30', '13T00:30'],
    ['dalle 22.00 alle 24.00 e dalle 00.00 alle 2.00', 2, '12T22:00', '13T02:00'],
    ['dalle 24.00 del 12/3 alle 6.00 del 13/3', 2, '13T00:00', '13T06:00'],
    ['dalle 15.00 del 12/3/2026 alle 14.59 del 14/3/2026', 3, '12T15:00', '14T14:59'],
    ['dalle 21.00 del 5/2 alle 21.00 del 6/2', 2, '12T21:00', '13T21:00'],
    ['dalle 21.00 dell’11/3 alle 21.00 del 12/3', 2, '12T21:00', '13T21:00'],
    ['dalle 9.00 alle 17.00 del 19/3', 1, '12T09:00', '12T17:00'],
    ['48 ore', 2, '12T00:00', '14T00:00'],
  ])('%j over %i days runs from %s to %s', (text, days, start, end) => {
    expect(strikeOf({ ...BUSES, last: FRIDAY + days - 1, text })).toMatchObject({
      hoursKnown: true,
      startAt: `2027-03-${start}:00+01:00`,
      endAt: `2027-03-${end}:00+01:00`,
    })
  })

  test('an undated range repeats on each day, with no window overnight', () => {
    const strike = strikeOf({
      ...BUSES,
      last: FRIDAY + 2,
      text: 'dal 12/3 al 14/3 dalle 9 alle 11 e dalle 15 alle 17',
    })
    expect([0, 1, 2, 3].map((day) => hoursOf(strike, 'bus', FRIDAY + day))).toEqual([
      ...Array(3).fill('09:00-11:00 +11:00-15:00 15:00-17:00'),
      '',
    ])
  })

  test.each([
    'il 12/3 dalle 9 alle 13, il 13/3 dalle 14 alle 18',
    'dalle 9 alle 13 del 12/3 e dalle 14 alle 18 del 13/3',
  ])('%j gives each day its own hours', (text) => {
    const strike = strikeOf({ ...BUSES, last: FRIDAY + 1, text })
    expect([hoursOf(strike), hoursOf(strike, 'bus', FRIDAY + 1)]).toEqual(['09:00-13:00', '14:00-18:00'])
  })

  test.each(['nei giorni 12 marzo e 19 marzo dalle 9 alle 13', 'dalle 9 alle 13 del 12/3 e del 19/3'])(
    '%j strikes on those days alone',
    (text) => {
      const strike = strikeOf({ ...BUSES, last: FRIDAY + 7, text })
      expect([0, 3, 7].map((day) => hoursOf(strike, 'bus', FRIDAY + day))).toEqual([
        '09:00-13:00',
        '',
        '09:00-13:00',
      ])
    },
  )

  test.each([
    'dalle 9 alle 13 dei giorni 12 e 13 marzo',
    'il 12 e 13 marzo dalle 9 alle 13',
    'dalle 9 alle 13 del 12 e 13/3',
  ])('%j strikes on both days', (text) => {
    const strike = strikeOf({ ...BUSES, last: FRIDAY + 1, text })
    expect([hoursOf(strike), hoursOf(strike, 'bus', FRIDAY + 1)]).toEqual(['09:00-13:00', '09:00-13:00'])
  })

  test('24 hours over two dates are unknown, and cover both', () => {
    expect(strikeOf({ ...BUSES, last: FRIDAY + 1, text: '24 ore' })).toMatchObject({
      hoursKnown: false,
      firstDay: FRIDAY,
      lastDay: FRIDAY + 1,
    })
  })

  test('a date takes the year that is nearest to its row', () => {
    const strike = strikeOf({
      ...BUSES,
      first: FRIDAY + 294,
      last: FRIDAY + 295,
      text: 'dalle 22 del 31/12 alle 6 del 1° gennaio',
    })
    expect(strike).toMatchObject({ startAt: '2027-12-31T22:00:00+01:00', endAt: '2028-01-01T06:00:00+01:00' })
  })
})

describe('who the hours are for', () => {
  test.each([
    'metropolitana dalle 9 alle 13, superficie dalle 14 alle 18',
    'metro 9.00-13.00 bus e tram 14.00-18.00',
    'dalle 9 alle 13 per la metropolitana e dalle 14 alle 18 per bus e tram',
    'dalle 9 alle 13 metropolitana dalle 14 alle 18 superficie',
    'dalle 9 alle 13 (metro); dalle 14 alle 18 (bus)',
    'dalle 14 alle 18, mentre per la metro dalle 9 alle 13',
    'dalle 14 alle 18 ad eccezione della metro che sciopera dalle 9 alle 13',
  ])('%j', (text) => {
    const strike = strikeOf({ text })
    expect([hoursOf(strike, 'metro'), hoursOf(strike, 'bus')]).toEqual(['09:00-13:00', '14:00-18:00'])
  })

  test('a guarantee holds for the places listed after it', () => {
    const strike = strikeOf({
      ...BUSES,
      area: 'LECCE, BARI',
      text: 'fasce garantite: lecce 6.00-9.00, bari 12.00-15.00',
    })
    expect(lanesOf(strike).map((lane) => drawn(segmentsOn([lane], FRIDAY)))).toEqual([
      '00:00-06:00 +06:00-09:00 09:00-24:00',
      '00:00-12:00 +12:00-15:00 15:00-24:00',
    ])
  })

  test('a mode that a later clause singles out leaves the earlier ones', () => {
    const { services } = strikeOf({
      company: 'BUSITALIA',
      area: 'UMBRIA',
      text: 'perugia fasce garantite 6-9, terni fasce garantite 7-10, servizi ferroviari fasce garantite 5-8',
    })
    expect(services.map(({ label, modes }) => [label, modes])).toEqual([
      ['perugia', ['bus']],
      ['terni', ['bus']],
      ['servizi ferroviari', ['train']],
    ])
  })

  test.each([
    ['metro dalle 9 alle 13', UNKNOWN],
    ['dalle 9 alle 13 per la metro', '09:00-13:00'],
    ['solo metro dalle 9 alle 13', ''],
    ['dalle 9 alle 13 personale della metro', ''],
    ['dalle 9 alle 13 personale della metro, pincopallini', '09:00-13:00'],
    ['personale viaggiante metro dalle 9 alle 13, restante personale 24 ore', ALL_DAY],
  ])('%j leaves the buses with %j', (text, hours) =>
    expect(hoursOf(strikeOf({ text: `${text}; senza fasce di garanzia` }), 'bus')).toBe(hours),
  )

  test('windows stay with the service that they follow', () => {
    const strike = strikeOf({ text: 'metro dalle 5 alle 13 con fascia garantita 6-9, bus dalle 14 alle 18' })
    expect([hoursOf(strike, 'metro'), hoursOf(strike, 'bus')]).toEqual([
      '05:00-06:00 +06:00-09:00 09:00-13:00',
      '14:00-18:00',
    ])
  })

  test.each([
    "intera giornata; vigili del fuoco 9-13; ferrovie dalle 21 dell'11/3 alle 21 del 12/3; autostrade dalle 22 dell'11/3 alle 22 del 12/3",
    'trasporto ferroviario: dalle 21.00 del giorno precedente alle 21.00; poste dalle 8 alle 14',
    'intera giornata per il personale ferroviario dalle 21.00 alle 21.00 per i benzinai dalle 7 alle 9',
    "24 ore. ferroviario: impianti fissi intera giornata, restante personale dalle 21 dell'11/3 alle 21 del 12/3",
    "intera giornata, trasporto ferroviario e merci dalle 21 dell'11/3 alle 21 del 12/3, sanità intero turno",
    'intera giornata, ferrovie dalle 21 del 4/2 alle 21 del 5/2',
  ])('in a general strike, trains stop on the eve and other trades are ignored: %j', (text) => {
    const strike = strikeOf({ ...GENERAL, text })
    expect(hoursOf(strike, 'train', FRIDAY - 1)).toBe('21:00-24:00')
    expect(hoursOf(strike, 'train')).toBe('00:00-06:00 ~06:00-09:00 09:00-18:00 ~18:00-21:00')
    expect([hoursOf(strike, 'taxi', FRIDAY - 1), hoursOf(strike, 'taxi')]).toEqual(['', ALL_DAY])
  })

  test.each([
    'intera giornata, tpl e taxi con le fasce di garanzia, vigili del fuoco dalle 10 alle 14',
    'intera giornata, trasporto funebre dalle 10 alle 14',
    'vv.ff. dalle 8 alle 14; altri settori intera giornata',
  ])("another trade's hours never shorten a general strike: %j", (text) =>
    expect(hoursOf(strikeOf({ ...GENERAL, text }), 'taxi')).toBe(ALL_DAY),
  )

  test('one mode of a general strike can have unknown hours', () => {
    const strike = strikeOf({
      ...GENERAL,
      text: 'intera giornata; tpl 4 ore con modalità territoriali; aereo dalle 13 alle 17',
    })
    expect(['bus', 'flight', 'ferry'].map((mode) => hoursOf(strike, mode))).toEqual([
      UNKNOWN,
      '13:00-17:00',
      ALL_DAY,
    ])
  })

  test('modes listed together in a general strike share their hours', () => {
    const strike = strikeOf({
      ...GENERAL,
      text: '8 ore; trasporto pubblico locale, marittimo e ferroviario dalle 9 alle 13',
    })
    expect(['bus', 'ferry', 'train', 'taxi'].map((mode) => hoursOf(strike, mode))).toEqual([
      ...Array(3).fill('09:00-13:00'),
      UNKNOWN,
    ])
  })

  test('a sector-wide strike has unknown hours in the places that it leaves unmentioned', () => {
    const strike = strikeOf({ ...ALL_LOCAL, text: 'milano dalle 18 alle 22, roma dalle 8.30 alle 12.30' })
    expect(strike.services.map(({ label, spans }) => [label, spans[0].known])).toEqual([
      [null, false],
      ['milano', true],
      ['roma', true],
    ])
  })

  test('the text can add a mode', () => {
    const strike = strikeOf({
      ...RAIL,
      company: 'AZIENDE FERROVIARIE',
      text: 'ferrovie dalle 9 alle 17, autobus dalle 10 alle 14',
    })
    expect([strike.modes, hoursOf(strike, 'bus')]).toEqual([['train', 'bus'], '10:00-14:00'])
  })

  test.each([
    [
      'dalle 20 alle 24 per il solo deposito di Portonaccio superficie',
      'solo deposito di Portonaccio superficie',
    ],
    ['dalle 20 alle 24 personale della linea 8', 'personale della linea 8'],
    ['dalle 20 alle 24 deposito di Porta Maggiore', 'deposito di Porta Maggiore'],
    ['dalle 20 alle 24 per la rimessa di Sarca', 'rimessa di Sarca'],
    ['dalle 20 alle 24 personale viaggiante', null],
    ['dalle 20 alle 24 per tutti i lavoratori di atac spa', null],
  ])('%j is limited to %j', (text, part) => expect(strikeOf({ ...ATAC, text }).limitedTo).toBe(part))
})

describe('exclusions', () => {
  const ALL = 'train metro bus tram flight ferry taxi'
  test.each([
    ['escluso il settore dei trasporti', ''],
    ['con esclusione di sanità, scuola e trasporti', ''],
    ['il comparto trasporti è escluso', ''],
    ['tranne il trasporto aereo', 'train metro bus tram ferry taxi'],
    ['esclusi i trasporti (aereo, marittimo)', 'train metro bus tram taxi'],
    ['escluso il tpl, già in sciopero il 5/3, e il settore ferroviario', 'flight ferry taxi'],
    ['non aderisce il personale ferroviario in quanto precettato', 'metro bus tram flight ferry taxi'],
    ['escluso il trasporto aereo. il trasporto ferroviario aderisce', 'train metro bus tram ferry taxi'],
    ['tutti i settori tranne quello dei trasporti', ''],
    ['esclusi il trasporto marittimo e pubblico locale', 'train flight taxi'],
    ['escl. trasp. aereo', 'train metro bus tram ferry taxi'],
    ['revocato per il solo trasporto aereo', 'train metro bus tram ferry taxi'],
    ['escluso il trasporto aereo per concomitanza con altri scioperi', 'train metro bus tram ferry taxi'],
    ['escluse le aziende del tpl già interessate da altri scioperi', ALL],
    ['escluse le linee vesuviane', ALL],
    ['escluso anche il trasporto aereo già interessato da altri scioperi', 'train metro bus tram ferry taxi'],
    ['il comparto aereo non è interessato dallo sciopero', 'train metro bus tram ferry taxi'],
    ['il trasporto aereo è escluso a seguito di una delibera', 'train metro bus tram ferry taxi'],
    ['esclusa la sanità, compresi i trasporti', ALL],
    ['escluso il trasporto merci e gli appalti ferroviari', ALL],
    ['escluso il trasporto scolastico', ALL],
    ['escluse le ferrovie appulo lucane e trenord', ALL],
    ['escluso il personale di terra del trasporto aereo', ALL],
    ['escluso il trasporto pubblico locale di roma', ALL],
    ['esclusi i trasporti tranne quello aereo', 'flight'],
    ['esclusi i trasporti, il tpl aderisce', 'metro bus tram'],
    ['esclusioni: 1) trasporto aereo; 2) ferrovie', 'metro bus tram ferry taxi'],
    ['escluso il trasporto aereo e i treni già in viaggio', 'train metro bus tram ferry taxi'],
    ['esclusi bus e treni già in viaggio', ALL],
    ['escluse varie aziende del tpl e delle ferrovie', ALL],
    ['escluso il trasporto merci ferroviario, marittimo e aereo', ALL],
    ['esclusi il tpl e le ferrovie della Pincopallia', ALL],
    ['esclusa la sanità, trasporti compresi', ALL],
    ["revocata l'esclusione del trasporto aereo", ALL],
    ['non sono, in ogni caso, esclusi i trasporti', ALL],
    ['compreso il primo turno per i turnisti con esclusione dei trasporti', ''],
    ['escluso il servizio meteo', ALL],
    ['escluse le vetture già in esercizio', ALL],
  ])('a general strike %j keeps the modes %j', (words, modes) => {
    expect(strikeOf({ ...GENERAL, text: `intera giornata, ${words}` }).modes.join(' ')).toBe(modes)
  })

  test('a place after flights excludes only its flights', () => {
    const { exclusions, exclusionText } = strikeOf({
      ...AIR,
      text: 'dalle 13 alle 17, esclusi i voli da e per Bari e Pisa',
    })
    expect(exclusionText).toBe('voli da e per Bari e Pisa')
    expect(exclusions).toMatchObject([
      { modes: ['flight'], provinceCodes: ['072'] },
      { modes: ['flight'], provinceCodes: ['050'] },
    ])
  })

  test('a text of nothing but an exception means the whole day', () => {
    expect(strikeOf({ ...ALL_LOCAL, text: 'esclusa la regione Molise' })).toMatchObject({
      allDay: true,
      exclusions: [{ regionCodes: ['14'] }],
    })
  })

  test('denied windows switch the usual ones off', () => {
    expect(hoursOf(strikeOf({ ...ATAC, text: '24 ore senza fasce di garanzia' }))).toBe(ALL_DAY)
  })
})

describe('places in the text', () => {
  const excludedBy = (who, words) => strikeOf({ ...who, text: `24 ore, ${words}` }).exclusions

  test.each([
    ["esclusi i voli da e per l'aeroporto di Trapani", ['TPS'], ['081']],
    ['esclusi i voli da e per Roma', ['FCO', 'CIA'], ['058']],
    ['tranne Milano Orio al Serio', ['BGY'], ['016']],
    ['escluso lo scalo di Lampedusa', ['LMP'], ['084']],
    ['esclusi i voli per la Sardegna', undefined, []],
  ])('%j frees the airports %j', (words, airportCodes, provinceCodes) => {
    expect(excludedBy(AIR, words).map((one) => [one.airportCodes, one.provinceCodes])).toEqual([
      [airportCodes, provinceCodes],
    ])
  })

  test.each([
    ['escluso il comune di Sesto San Giovanni', ['Sesto San Giovanni'], '015'],
    ['esclusa spoleto', ['Spoleto'], '054'],
    ['esclusa Trento', undefined, '022'],
    ['esclusa la provincia di Fermo', undefined, '109'],
  ])('%j frees the towns %j', (words, townNames, provinceCode) => {
    expect(excludedBy(ALL_LOCAL, words).map((one) => [one.townNames, one.provinceCodes])).toEqual([
      [townNames, [provinceCode]],
    ])
  })

  test.each([
    'esclusi tpl e ferrovie della Sardegna',
    'esclusi tpl e ferrovie, in Sardegna',
    'esclusi in Sardegna il tpl e le ferrovie',
    'per la Sardegna sono esclusi tpl e ferrovie',
  ])('%j holds for both, and only there', (words) => {
    expect(excludedBy(GENERAL, words)).toMatchObject([
      { modes: ['metro', 'bus', 'tram'], regionCodes: ['20'] },
      { modes: ['train'], regionCodes: ['20'] },
    ])
  })

  test("an exclusion in one mode's clause is that mode's", () => {
    expect(excludedBy(GENERAL, 'ferrovie dalle 9 alle 17 esclusa la Sardegna')).toMatchObject([
      { modes: ['train'] },
    ])
  })

  test('an airport can have hours of its own', () => {
    const { services } = strikeOf({ ...AIR, text: "24 ore, per l'aeroporto di Comiso dalle 12 alle 16" })
    expect(services.map(({ airportCodes }) => airportCodes)).toEqual([undefined, ['CIY']])
  })
})

describe('words that are not understood', () => {
  test.each([
    ['4 ore nel rispetto delle fasce di garanzia, dalle 9 alle 13, per il rinnovo del contratto', null],
    ['dalle 9 alle 13 in materia di sicurezza', 'materia di sicurezza'],
    ['dalle 9 alle 13. Vedi allegato', 'Vedi allegato'],
    ['dalle 8 alle 12 e dalle 23', 'dalle 23'],
  ])('%j leaves %j unread', (text, unread) => expect(strikeOf({ text }).unreadText).toBe(unread))

  test('only what was applied is called excluded', () => {
    expect(
      strikeOf({ ...GENERAL, text: '24 ore, esclusi i taxi, varie aziende del tpl e le ferrovie' }),
    ).toMatchObject({
      exclusionText: 'taxi; ferrovie',
      unreadText: 'varie aziende del tpl',
    })
  })

  test('those that hold a time make the hours unknown, with no usual windows', () => {
    const strike = strikeOf({ text: 'dalle 9 alle 13, con possibile proroga fino alle 17' })
    expect([strike.hoursKnown, hoursOf(strike, 'metro')]).toEqual([false, UNKNOWN])
  })

  test("a named company's last mode is never excluded", () => {
    expect(strikeOf({ ...AIR, text: '24 ore esclusi i voli' })).toMatchObject({
      modes: ['flight'],
      exclusionText: null,
    })
  })

  test('nor is that of one company among several', () => {
    const strike = strikeOf({ company: 'ATM MILANO, NET', text: '24 ore esclusi i bus' })
    expect(strike.modes).toContain('bus')
  })

  test("the provider's stray bracket is not quoted", () => {
    expect(strikeOf({ text: 'dalle 9 alle 13]' }).noticeText).toBe('dalle 9 alle 13')
  })
})
