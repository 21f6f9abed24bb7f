// A slip or an aside in a notice never makes a stopped service run, or become guaranteed, on the row's days.
import * as fc from 'fast-check'
import { range } from '@/lib/lists'
import { lanesOf } from '@/lib/strikes/lanes'
import { isWindow, segmentAt, segmentsOn } from '@/lib/strikes/timeline'
import { romeInstant } from '@/lib/time/rome'
import { AIR, ALL_LOCAL, ATAC, BUSES, FRIDAY, GENERAL, RAIL, strikeOf } from '@/tests/support/notices'

const SEEDED = { seed: 20270106, numRuns: 1000 }
const TWO_DAYS = { last: FRIDAY + 1 }

const NOTICES = [
  { ...ATAC, text: 'dalle ore 9.30 alle ore 13.30' },
  { ...ATAC, text: 'sciopero di 4 ore, nel rispetto delle fasce di garanzia, dalle 17.15 alle 21.15' },
  { ...ATAC, text: '24 ore con fasce garantite dalle 6.15 alle 9.15 e dalle 13.15 alle 16.15' },
  { ...ATAC, text: 'da inizio servizio alle 5.15, dalle 8.15 alle 16.45 e dalle 19.45 a fine servizio' },
  { ...ATAC, text: 'personale viaggiante dalle 9.15 alle 13.15, personale degli uffici intero turno' },
  { ...ATAC, text: 'intera giornata, esclusa la metropolitana' },
  { text: 'metropolitana dalle 18.15 a fine servizio; superficie dalle 9.15 alle 14.45' },
  { text: 'dalle 9.15 alle 13.15 per la metropolitana e dalle 14.15 alle 18.15 per bus e tram' },
  { ...BUSES, text: 'fasce garantite dalle 6.15 alle 9.15 e dalle 12.15 alle 15.15' },
  { ...BUSES, text: 'servizio urbano dalle 10.15 alle 14.15, servizio extraurbano dalle 16.15 alle 20.15' },
  { ...BUSES, text: 'ultime 3 ore di ogni turno' },
  { ...ALL_LOCAL, text: '24 ore con modalità territoriali, esclusa la regione Molise' },
  { ...AIR, text: 'dalle 11.15 alle 15.15 esclusi i voli da e per Olbia' },
  { ...RAIL, ...TWO_DAYS, text: 'dalle ore 4.15 del 12 marzo alle ore 22.15 del 13 marzo' },
  { ...RAIL, ...TWO_DAYS, text: 'dalle 9.15 di venerdì alle 17.15 di sabato' },
  { ...RAIL, ...TWO_DAYS, text: 'dalle 9.15 alle 17.15 del giorno successivo' },
  { ...GENERAL, text: 'intera giornata; vigili del fuoco dalle 9 alle 13; ferrovie dalle 9.15 alle 17.15' },
  { ...GENERAL, text: 'intera giornata con esclusione del trasporto aereo e della scuola' },
  { ...GENERAL, text: 'intera giornata, escluse le ferrovie e il trasporto marittimo della Sardegna' },
  { ...RAIL, ...TWO_DAYS, text: 'dalle ore 21.15 del 12/3 alle ore 20.15 del 13/3' },
  { ...RAIL, last: FRIDAY + 2, text: '48 ORE: 15.15 DEL 12/3 - 15.15 DEL 14/3' },
  { ...ATAC, text: 'settore automobilistico 15.15/19.15, metropolitana 17.15/21.15, tranvia 10.15/14.15' },
  {
    company: 'ARST',
    area: 'CAGLIARI',
    text: 'settore ferroviario dalle 9.15 alle 12.15, bus dalle 14.15 alle 18.15',
  },
  { company: 'GEST', area: 'FIRENZE', text: 'dalle 6.30 alle 9.30 e dalle 17.00 alle 20.00' },
  {
    ...GENERAL,
    text: 'intera giornata esclusi il trasporto aereo, il trasporto merci e varie aziende del tpl',
  },
  { ...GENERAL, text: "24 ORE - FERROV.: DALLE 21.15 DELL'11/3 ALLE 20.15 DEL 12/3; TPL: VARIE MODALITA'" },
  {
    ...GENERAL,
    sector: 'Plurisettoriale nazionale',
    company: 'AZIENDE DEI COMPARTI',
    text: 'intera giornata. riguarda scuola, ferrovie e marittimi. per le ferrovie dalle 10.15 alle 13.15',
  },
]

const REMARKS = [
  'per il rinnovo del contratto',
  'in materia di sicurezza',
  'nel rispetto delle fasce di garanzia',
  'garantiti i servizi minimi',
  'aderisce il sindacato Esempio con esclusione di tutti i trasporti',
  'in tutta Italia',
  'ai sensi della legge 146/90',
  'con presidio davanti alla stazione della metro',
  'contro i tagli alla sanità',
  'esclusi i mezzi già in viaggio',
  'escluse varie aziende del tpl',
  'compresi gli uffici',
  'garantiti gli scuolabus',
  'insieme ai lavoratori della scuola',
  'salvo revoca',
  'con possibile proroga di 2 ore',
]

const NEGATIONS = [
  (who) => `non è escluso ${who}`,
  (who) => `${who} non è escluso`,
  (who) => `senza escludere ${who}`,
  (who) => `nessuna esclusione per ${who}`,
  (who) => `nessun settore escluso, ${who} compreso`,
]
const SERVICES = [
  'il trasporto aereo',
  'il settore dei trasporti',
  'il tpl',
  'il servizio metropolitano',
  'il personale Atac',
]

function stoppedIn(notice) {
  const lanes = lanesOf(strikeOf(notice))
  return range(FRIDAY, notice.last ?? FRIDAY).flatMap((day) =>
    lanes.flatMap((lane) => {
      const segments = segmentsOn([lane], day)
      const hours = range(0, 23).filter((hour) => {
        const segment = segmentAt(segments, romeInstant(day, hour * 60 + 40))
        return segment && !isWindow(segment)
      })
      return hours.flatMap((hour) => lane.covers.modes.map((mode) => `${mode} ${day - FRIDAY}/${hour}:40`))
    }),
  )
}

const neverClearer = (change) =>
  fc.assert(
    fc.property(fc.constantFrom(...NOTICES), change, (notice, changed) => {
      const text = changed(notice.text)
      const stopped = new Set(stoppedIn({ ...notice, text }))
      expect([text, stoppedIn(notice).filter((moment) => !stopped.has(moment))]).toEqual([text, []])
    }),
    SEEDED,
  )

/** Changes the text at one of the places where a pattern matches, if there is one. */
const changedAt = (pattern, change) =>
  fc.tuple(fc.noBias(fc.nat(9999)), change).map(([place, edit]) => (text) => {
    const matches = [...text.matchAll(pattern)]
    const index = matches[place % matches.length]?.index
    return index === undefined ? text : text.slice(0, index) + edit(text.slice(index))
  })

const inserting = (...texts) => fc.constantFrom(...texts).map((text) => (rest) => text + rest)
const dropping = fc.constant((rest) => rest.slice(1))

test('a stray comma', () => neverClearer(changedAt(/ /g, inserting(','))))

test('a lost comma', () => neverClearer(changedAt(/, /g, dropping)))

test('a lost space', () => neverClearer(changedAt(/ /g, dropping)))

test('a remark after a subject', () =>
  neverClearer(
    changedAt(
      /(?<=metropolitana|superficie|ferroviario|urbano|viaggiante|ferrovie|automobilistico|tranvia) (?=dalle|\d)/g,
      inserting(
        ' (come da accordo)',
        ' (salvo revoca)',
        ' (uffici compresi)',
        ' (vedi nota)',
        ' in appalto',
        ', come comunicato,',
      ),
    ),
  ))

const EDITS = [
  (rest) => rest.slice(1),
  (rest, letter) => letter + rest,
  (rest, letter) => letter + rest.slice(1),
  (rest) => rest[1] + rest[0] + rest.slice(2),
]

test('one typo', () =>
  neverClearer(
    changedAt(
      /(?=[a-z]{2})/gi,
      fc.tuple(fc.constantFrom(...EDITS), fc.constantFrom(...'abcdefghilmnopqrstuvz')).map(
        ([edit, letter]) =>
          (rest) =>
            edit(rest, letter),
      ),
    ),
  ))

const added = (words) =>
  fc.tuple(words, fc.constantFrom(', ', '. ', '; ', ' - '), fc.boolean()).map(
    ([aside, mark, isFirst]) =>
      (text) =>
        isFirst ? aside + mark + text : text + mark + aside,
  )

test('an added remark', () => neverClearer(added(fc.constantFrom(...REMARKS))))

test('a negated exclusion', () =>
  neverClearer(
    added(
      fc
        .tuple(fc.constantFrom(...NEGATIONS), fc.constantFrom(...SERVICES))
        .map(([negate, who]) => negate(who)),
    ),
  ))
