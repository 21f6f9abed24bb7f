// Trips as travellers type them, from the form's draft to the verdict's words.
import * as fc from 'fast-check'
import { OPERATORS, isFollowable } from '@/constants/operators'
import { wordingFor } from '@/lib/i18n/translator'
import { isoDate, parseMinutes } from '@/lib/time/days'
import { carrierNames, carrierWords } from '@/lib/travel/carrierNames'
import { concernsOn } from '@/lib/travel/concern'
import { placeNamed } from '@/lib/travel/placeNamed'
import { withTown } from '@/lib/travel/towns'
import { verdictLabel } from '@/lib/wording/tripText'
import {
  AIR,
  ALL_LOCAL,
  FRESH,
  FRIDAY,
  GENERAL,
  RAIL,
  at,
  strikesOf,
  travelOf,
} from '@/tests/support/notices'
import { answerTrip } from './trip'
import { blankDraft, changedDraft, draftOf, tripOf } from './tripDraft'

const SEA = { sector: 'Trasporto marittimo', area: 'NAZIONALE' }
const DAYTIME = 'dalle 9.00 alle 17.00'

const NOTICES = {
  easyJet: { ...AIR, company: 'EASYJET' },
  Trenitalia: RAIL,
  'Trenitalia by day': { ...RAIL, text: DAYTIME },
  'Trenitalia in Liguria': { ...RAIL, area: 'LIGURIA' },
  'all railways by day': { ...RAIL, company: 'AZIENDE DEL SETTORE', text: DAYTIME },
  'all railways but Trenord': { ...RAIL, company: 'AZIENDE DEL SETTORE', text: '24 ore, esclusa Trenord' },
  'all railways but Trentino’s': {
    ...RAIL,
    company: 'AZIENDE DEL SETTORE',
    text: '24 ore con esclusione trenitalia trentino alto adige',
  },
  'all railways but Trenitalia': {
    ...RAIL,
    company: 'AZIENDE DEL SETTORE',
    text: '24 ore, esclusa Trenitalia',
  },
  SAD: { company: 'SAD', area: 'BOLZANO' },
  'all but trains': { ...GENERAL, text: 'intera giornata, escluso il trasporto ferroviario' },
  Trenord: { ...RAIL, company: 'TRENORD', area: 'LOMBARDIA' },
  Tper: { ...RAIL, company: 'TRENITALIA TPER', area: 'EMILIA ROMAGNA' },
  Italo: { ...RAIL, company: 'ITALO NTV' },
  Ferrovienord: { company: 'FERROVIENORD SPA', area: 'MILANO' },
  FER: { company: 'FER SRL', area: 'EMILIA ROMAGNA' },
  Astral: { company: 'ASTRAL SPA', area: 'ROMA' },
  'RFI in Florence': { ...RAIL, company: 'RFI', area: 'FIRENZE' },
  'RFI in Ancona': { ...RAIL, company: 'RFI', area: 'ANCONA' },
  EAV: { company: 'EAV', area: 'NAPOLI' },
  FSE: { company: 'FERROVIE DEL SUD EST', area: 'BARI' },
  ARST: { company: 'ARST', area: 'SARDEGNA' },
  'the Marconi Express': { company: 'MARCONI EXPRESS SPA', area: 'BOLOGNA' },
  'RFI in Sicily tomorrow': { ...RAIL, company: 'RFI', area: 'SICILIA', text: DAYTIME, first: FRIDAY + 1 },
  'Trenitalia tomorrow': { ...RAIL, text: DAYTIME, first: FRIDAY + 1 },
  'easyJet yesterday': { ...AIR, company: 'EASYJET', first: FRIDAY - 1 },
  'ENAV yesterday': { ...AIR, company: 'ENAV', first: FRIDAY - 1 },
  'ENAV in Naples': { ...AIR, company: 'ENAV', area: 'NAPOLI' },
  FAL: { company: 'FERROVIE APPULO LUCANE', area: 'BARI' },
  ATAC: { company: 'ATAC', area: 'ROMA' },
  ACTV: { company: 'ACTV', area: 'VENEZIA' },
  ATVO: { company: 'ATVO', area: 'VENEZIA' },
  Interbus: { company: 'INTERBUS', area: 'ENNA' },
  'an unknown coach firm': { company: 'ESEMPIO TOUR SRL', area: 'FROSINONE' },
  GNV: { ...SEA, company: 'GNV' },
  Moby: { ...SEA, company: 'MOBY' },
  Caremar: { ...SEA, company: 'CAREMAR', area: 'NAPOLI' },
  Siremar: { ...SEA, company: 'SIREMAR', area: 'SICILIA' },
  'Blu Jet': { ...SEA, company: 'BLUJET', area: 'MESSINA' },
  'Garda’s boats': { company: 'NAVIGAZIONE LAGO DI GARDA', area: 'LOMBARDIA' },
  'the lakes’ head office': { company: 'NAVIGAZIONE LAGHI', area: 'MILANO' },
  'all ships': { ...SEA, company: 'AZIENDE DEL SETTORE MARITTIMO' },
  'all ports': { ...SEA, company: 'AZIENDE PORTUALI' },
  'all local transport': ALL_LOCAL,
  'all but local transport': { ...GENERAL, text: 'intera giornata, escluso il trasporto pubblico locale' },
  'Veneto’s local transport': { ...ALL_LOCAL, area: 'VENETO' },
  everyone: GENERAL,
}
const STRIKES = Object.fromEntries(Object.entries(NOTICES).map(([name, notice]) => [name, strikesOf(notice)]))

/** "train 07:30 Milan > Lecco: Regionale" */
function draftFrom(text) {
  const [, mode, time, from, to, company = ''] = /^(\w+) (\S+) (.+?)(?: > (.+?))?(?:: (.+))?$/.exec(text)
  const end = (name) =>
    name ? (placeNamed(name, mode === 'flight' ? 'first' : 'last') ?? { abroad: name }) : ''
  return {
    ...blankDraft('trip', FRIDAY),
    mode,
    minutes: time === 'untimed' ? null : parseMinutes(time),
    from: end(from),
    to: end(to),
    company,
  }
}

const answerOf = (strike, trip) => answerTrip(trip, STRIKES[strike], travelOf(), FRESH, at('00:00'))

test.each([
  ['easyJet', 'flight 12:00 London > Rome: U2 8321', 'At risk'],
  ['easyJet', 'flight 12:00 London > Rome: eas', 'At risk if it is with easyJet'],
  ['easyJet', 'flight 12:00 Sicily > Berlin: FR 180', 'Clear'],
  ['Trenitalia', 'train 07:30 Naples > Salerno: Frecciaro', 'At risk if it is with Trenitalia'],
  ['Trenitalia', 'train 07:30 Naples > Salerno: Trenitalia 9503', 'At risk'],
  ['Trenitalia', 'train 07:30 Rome > Florence: RV 4096', 'Usually guaranteed'],
  ['Trenitalia', 'train 07:30 Milan > Zurich', 'At risk if it is with Trenitalia'],
  ['Trenitalia', 'train 12:00 Milan > Varese: S5', 'Clear'],
  ['Trenitalia', 'metro 12:00 Naples', 'At risk if it is with Trenitalia'],
  ['Trenitalia in Liguria', 'train 12:00 Palermo > Cefalù: Trenit', 'Clear'],
  ['Trenitalia by day', 'train 08:00 Rome > Tivoli: Regionale', 'Clear if it arrives by 10:00'],
  ['all railways by day', 'train 08:00 Milan > Lecco: Trenitalia', 'Clear if it arrives by 09:00'],
  ['all railways by day', 'train 05:00 Milan > Rome: Italo', 'Clear if it arrives by 09:00'],
  ['all railways but Trenord', 'train 12:00 Milan > Malpensa: Malpensa Express', 'Clear'],
  ['Trenord', 'train 12:00 Milan > Lake Como: Trenitalia', 'At risk if it is with Trenord'],
  ['Trenord', 'train 08:00 Milan > Varenna', 'Usually guaranteed if it arrives by 09:00'],
  ['Trenord', 'train 12:00 Milan > Brescia: Frecciarossa', 'Clear'],
  ['Tper', 'train 12:00 Bologna > Venice: RV', 'At risk if it is with Trenitalia Tper'],
  ['Italo', 'train 07:30 Naples > Salerno: Italo', 'At risk'],
  ['Ferrovienord', 'train 12:00 Milan > Malpensa: Malpensa Express', 'At risk'],
  ['Ferrovienord', 'train 12:00 Milan > Como', 'At risk if it is with Trenord'],
  ['Ferrovienord', 'train 12:00 Milan > Rome: Trenitalia', 'Clear'],
  ['FER', 'train 12:00 Bologna > Vignola', 'At risk if it is with Trenitalia Tper'],
  ['FER', 'train 12:00 Bologna > Florence: Italo', 'Clear'],
  ['Astral', 'train 10:00 Rome > Viterbo', 'At risk if it is with Cotral'],
  ['Astral', 'bus 10:00 Rome > Viterbo: Cotral', 'Clear'],
  ['Astral', 'train 10:00 Rome > Florence: Frecciarossa', 'Clear'],
  ['RFI in Florence', 'train 07:30 Venice > Naples: Italo', 'Delays possible'],
  ['RFI in Florence', 'train 12:00 Palermo > Messina: Intercity', 'Clear'],
  ['RFI in Ancona', 'train 12:00 Milan > Rome', 'Clear'],
  ['EAV', 'metro 12:00 Naples > Pompeii: Circumvesuviana', 'At risk'],
  ['EAV', 'train 12:00 Naples > Sorrento: Regionale', 'At risk if it is with EAV'],
  ['ARST', 'train 10:00 Sassari > Alghero: R 112', 'At risk if it is with ARST'],
  [
    'FSE',
    'train 10:40 Putignano > Alberobello: Regionale 92113',
    'At risk if it is with Ferrovie del Sud Est',
  ],
  ['FSE', 'train 10:40 Putignano > Alberobello: Trenitalia', 'At risk if it is with Ferrovie del Sud Est'],
  ['FSE', 'train 10:40 Foggia > Barletta: Trenitalia', 'Clear'],
  ['Italo', 'train 12:00 Naples > Salerno: Regionale', 'Clear'],
  ['Italo', 'train 12:00 Naples > Salerno', 'At risk if it is with Italo'],
  [
    'RFI in Sicily tomorrow',
    'train 20:10 Milan > Palermo: Intercity Notte 1963',
    'Clear if it arrives by 09:00',
  ],
  ['RFI in Sicily tomorrow', 'train untimed Milan > Palermo', 'Clear if it arrives by 09:00'],
  ['Trenitalia tomorrow', 'train 19:00 Turin > Lecce: ICN 757', 'Clear if it arrives by 10:00'],
  ['Trenitalia tomorrow', 'train 19:00 Turin > Lecce: Frecciarossa', 'Clear'],
  ['Trenitalia tomorrow', 'train untimed Turin > Lecce: Nightjet', 'Clear if it arrives by 10:00'],
  ['Trenitalia tomorrow', 'train untimed Turin > Lecce', 'Clear'],
  ['easyJet yesterday', 'flight 00:20 London > Rome: easyJet', 'At risk'],
  ['easyJet yesterday', 'flight 03:20 London > Rome: easyJet', 'Clear'],
  ['easyJet yesterday', 'flight 00:20 Rome > London: easyJet', 'Clear'],
  ['ENAV yesterday', 'flight 00:20 London > Rome: easyJet', 'Clear'],
  ['ENAV in Naples', 'flight 12:00 Amalfi Coast > London', 'At risk'],
  ['everyone', 'bus 07:00 Bologna: TPER', 'Usually guaranteed'],
  ['everyone', 'bus 07:00 Bologna: Marconi Express', 'At risk'],
  ['the Marconi Express', 'bus 12:00 Bologna: Marconi Express', 'At risk'],
  ['all railways but Trentino’s', 'train 12:00 Trento > Bolzano: Regionale', 'Clear'],
  ['all railways but Trentino’s', 'train 12:00 Trento > Malè: Regionale', 'At risk'],
  ['all railways but Trentino’s', 'train 12:00 Trento > Verona: Regionale', 'At risk'],
  ['all railways but Trentino’s', 'train 12:00 Trento > Bolzano: Railjet', 'At risk'],
  ['SAD', 'train 12:00 Bolzano > Merano: Trenitalia', 'At risk if it is with SAD'],
  ['everyone', 'train 07:00 Bologna: people mover', 'At risk'],
  ['all but trains', 'train 12:00 Naples > Salerno', 'Clear'],
  ['all but trains', 'train 12:00 Naples > Sorrento', 'At risk'],
  ['all but trains', 'train 12:00 Naples: Cumana', 'At risk'],
  ['FAL', 'train 12:00 Bari > Matera', 'At risk if it is with Ferrovie Appulo Lucane'],
  ['ATAC', 'bus 12:00 Termini > Ciampino: Terravision', 'Clear'],
  ['ATVO', 'bus 12:00 Venice > Jesolo: ATV', 'At risk if it is with ATVO'],
  ['Interbus', 'bus 12:00 Catania > Taormina: Interbus', 'At risk'],
  ['Interbus', 'bus 12:00 Catania > Taormina', 'At risk if it is with Interbus'],
  ['Interbus', 'bus 12:00 Palermo', 'Clear'],
  ['an unknown coach firm', 'bus 12:00 Rome: Esempio', 'At risk if it is with ESEMPIO TOUR'],
  ['ACTV', 'ferry 12:00 Venice > Burano', 'At risk if it is with ACTV'],
  ['ACTV', 'ferry 12:00 Marco Polo > Venice: Alilaguna', 'Clear'],
  ['GNV', 'ferry 12:00 Venice', 'Clear'],
  ['GNV', 'ferry 12:00 Sorrento > Positano', 'Clear'],
  ['GNV', 'ferry 12:00 Barcelona > Genoa', 'At risk if it is with GNV'],
  ['Moby', 'ferry 12:00 Piombino > Elba', 'At risk if it is with Moby'],
  ['Caremar', 'ferry 12:00 Rome > Capri', 'At risk if it is with Caremar'],
  ['Caremar', 'ferry 12:00 Naples > Palermo', 'Clear'],
  ['Siremar', 'ferry 12:00 Milazzo > Lipari: Caronte & Tourist', 'At risk if it is with Siremar'],
  ['Siremar', 'ferry 12:00 Naples > Stromboli', 'At risk if it is with Siremar'],
  ['Siremar', 'ferry 12:00 Messina > Villa San Giovanni', 'Clear'],
  ['Garda’s boats', 'ferry 12:00 Malcesine > Riva del Garda', 'At risk if it is with Navigazione Laghi'],
  ['Garda’s boats', 'ferry 12:00 Como > Bellagio: Navigazione Laghi', 'Clear'],
  ['the lakes’ head office', 'ferry 12:00 Stresa: Navigazione Laghi', 'At risk'],
  ['all ships', 'ferry 12:00 Naples > Ischia', 'At risk'],
  ['all ships', 'ferry 12:00 Lake Garda', 'Clear'],
  ['all ports', 'ferry 12:00 Lake Garda', 'Clear'],
  ['all local transport', 'ferry 12:00 Varenna > Bellagio: Navigazione Laghi', 'At risk'],
  ['all local transport', 'ferry 12:00 Naples > Capri', 'Clear'],
  ['all but local transport', 'ferry 12:00 Venice: Vaporetto', 'Clear'],
  ['everyone', 'ferry 12:00 Lake Maggiore', 'At risk'],
])('when %s strikes, a %s is “%s”', (strike, text, verdict) => {
  expect(verdictLabel(wordingFor('en'), answerOf(strike, tripOf(draftFrom(text))))).toBe(verdict)
})

test.each([
  ['GNV', 'Venice', false],
  ['GNV', 'Capri', false],
  ['GNV', 'Genoa', true],
  ['all ships', 'Venice', false],
  ['Caremar', 'Capri', true],
  ['Blu Jet', 'Reggio Calabria', true],
  ['all local transport', 'Bellagio', true],
  ['Veneto’s local transport', 'Lombardy', false],
])('a strike of %s is that of a ferry rider in %s: %s', (strike, name, isTheirs) => {
  const travel = travelOf({
    ...withTown(travelOf({ regionCodes: [] }), placeNamed(name)),
    sectors: ['ferry'],
  })
  expect(concernsOn(STRIKES[strike], travel, FRIDAY, at('00:00'))[0]?.level === 'yours').toBe(isTheirs)
})

test.each([
  ['all railways but Trentino’s', 'Trento', false],
  ['all railways but Trentino’s', 'Verona', true],
  ['all railways but Trenitalia', 'Naples', true],
])('a strike of %s is that of a train rider in %s: %s', (strike, name, isTheirs) => {
  const travel = travelOf({
    ...withTown(travelOf({ regionCodes: [] }), placeNamed(name)),
    sectors: ['train'],
  })
  expect(concernsOn(STRIKES[strike], travel, FRIDAY, at('00:00'))[0].level === 'yours').toBe(isTheirs)
})

test('a trip at risk with no company stays so, whatever is typed, unless that holds a known name', () => {
  const cases = [
    ['easyJet', 'flight 12:00 Milan > Naples'],
    ['Trenitalia', 'train 07:30 Milan > Rome'],
    ['Trenord', 'train 12:00 Milan > Como'],
    ['Italo', 'train 12:00 Rome > Naples'],
    ['EAV', 'train 12:00 Naples > Sorrento'],
    ['ATAC', 'metro 12:00 Rome'],
    ['ATVO', 'bus 12:00 Venice'],
    ['Caremar', 'ferry 12:00 Naples > Ischia'],
  ].map(([strike, text]) => [strike, draftFrom(text)])
  const name = fc.constantFrom(...carrierNames().map((one) => one.name))
  const cut = fc
    .tuple(name, fc.nat(20), fc.nat(20))
    .map(([text, from, length]) => text.slice(0, from) + text.slice(from + length))
  const piece = fc.oneof(cut, fc.string(), fc.string({ unit: 'grapheme' }), fc.nat(99999).map(String))
  const typed = fc.array(piece, { maxLength: 3 }).map((pieces) => pieces.join(' '))
  fc.assert(
    fc.property(typed, (company) => {
      const words = carrierWords(company)
      const spans = words.flatMap((_, start) =>
        words.slice(start).map((_, more) => words.slice(start, start + more + 1).join('')),
      )
      const isNamed = ({ key }) =>
        spans.some((span) => span.startsWith(key) && /^(\d+[a-z]?)?$/.test(span.slice(key.length)))
      for (const [strike, draft] of cases) {
        const trip = tripOf({ ...draft, company })
        const isKnown = carrierNames().some(
          (one) => (one.operator?.id === trip.operatorId || one.longDistance === false) && isNamed(one),
        )
        if (!isKnown) expect(answerOf(strike, trip).verdict).toBe('atRisk')
      }
    }),
    { seed: 19, numRuns: 400 },
  )
})

test('no beginning of a striking company’s name clears its trip', () => {
  const cleared = OPERATORS.filter(isFollowable).flatMap(({ name, modes: [mode], provinceCodes }) => {
    const provinceCode = provinceCodes?.[0] ?? '058'
    if (mode === 'ferry') return []
    const strikes = strikesOf({ ...(mode === 'flight' && AIR), company: name, area: 'NAZIONALE' })
    const draft = { ...blankDraft('trip', FRIDAY), mode, from: { name: '', provinceCode } }
    return [...name]
      .map((_, last) => name.slice(0, last + 1))
      .filter(
        (company) =>
          answerTrip(tripOf({ ...draft, company }), strikes, travelOf(), FRESH, at('00:00')).verdict !==
          'atRisk',
      )
  })
  expect(cleared).toEqual([])
})

test('a company that an earlier release saved as typed counts as none, and is understood once edited', () => {
  const saved = {
    id: 'old',
    mode: 'flight',
    date: isoDate(FRIDAY),
    places: [placeNamed('MXP')],
    company: 'U2 8321',
  }
  const [trip] = travelOf({ trips: [saved] }).trips
  expect(answerOf('easyJet', trip).verdict).toBe('atRisk')
  expect(tripOf(draftOf(trip, FRIDAY))).toEqual({ ...trip, operatorId: 'easyjet' })
})

test.each([
  ['Regionale 92113', null],
  ['treno RV', null],
  ['R92113', null],
  ['Trenitalia regionale', 'trenitalia'],
  ['Leonardo Express', 'trenitalia'],
  ['FR 9611', 'trenitalia'],
])(
  '“%s”, which an earlier release saved as Trenitalia’s, opens with the company %s',
  (company, operatorId) => {
    const saved = { ...tripOf(draftFrom(`train 12:00 Rome: ${company}`)), operatorId: 'trenitalia' }
    expect(travelOf({ trips: [saved] }).trips).toEqual([{ ...saved, operatorId }])
  },
)

test('in a general strike, Venice’s boats are ACTV’s alone, unless a ship may be meant', () => {
  const companiesOn = (text) => {
    const travel = travelOf({ trips: [tripOf(draftFrom(text))] })
    const { lanes } = concernsOn(STRIKES.everyone, travel, FRIDAY, at('00:00'))[0]
    return lanes
      .filter(({ covers }) => covers.modes.join() === 'ferry')
      .map(({ covers }) => covers.companies[0]?.name ?? 'any')
  }
  expect(companiesOn('ferry 07:00 Venice > Venice')).toEqual(['ACTV'])
  expect(companiesOn('ferry 07:00 Venice > Patras')).toEqual(['ACTV', 'any'])
})

test('a strike that a night train runs into is the traveller’s on the next day', () => {
  const levelAfter = (text) => {
    const travel = travelOf({ trips: [tripOf(draftFrom(text))] })
    return concernsOn(STRIKES['RFI in Sicily tomorrow'], travel, FRIDAY + 1, at('00:00'))[0]?.level
  }
  expect(levelAfter('train 20:10 Milan > Palermo')).toBe('yours')
  expect(levelAfter('train 07:00 Rome > Palermo')).toBeUndefined()
})

describe('a change in the form', () => {
  test('keeps a flight’s time while its start is replaced', () => {
    const draft = draftFrom('flight 11:30 Milan > Rome')
    const replaced = changedDraft(changedDraft(draft, { from: '' }), { from: placeNamed('BGY') })
    expect(tripOf(replaced).time).toBe('11:30')
  })

  test('asks for the time again once that is the arrival’s', () => {
    const draft = draftFrom('flight 11:30 Milan > Rome')
    expect(changedDraft(draft, { to: { abroad: 'London' } }).minutes).toBe(draft.minutes)
    expect(changedDraft(draft, { from: { abroad: 'London' } }).minutes).toBeNull()
  })

  test('lets the later of a name and a chip decide', () => {
    const regional = { ...draftFrom('train 07:30 Naples > Salerno'), longDistance: false }
    const named = changedDraft(regional, { company: 'Frecciarossa' })
    expect(tripOf(named).longDistance).toBe(true)
    expect(tripOf(changedDraft(named, { longDistance: false })).longDistance).toBe(false)
    expect(tripOf(changedDraft(named, { mode: 'bus' }))).toMatchObject({ mode: 'bus', company: null })
  })

  test.each(['flight 15:00 London > Rome', 'flight 15:00 Rome > London'])(
    'keeps the direction of a %s',
    (text) => {
      expect(draftOf(tripOf(draftFrom(text)), FRIDAY)).toEqual(draftFrom(text))
    },
  )
})
