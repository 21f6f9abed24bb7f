import * as fc from 'fast-check'
import { isFollowable, LAND_OPERATORS } from '@/constants/operators'
import { PROVINCES } from '@/constants/regions'
import { splitCompanies } from './companyField'
import { readArea } from './places'
import { readRecords } from './specRecords'
import { readTrade } from './trade'
import { recordsOf } from '@/tests/support/notices'

const RAIL = 'Trasporto ferroviario'
const LOCAL = 'Trasporto pubblico locale'
const AIR = 'Trasporto aereo'
const SEA = 'Trasporto marittimo'
const GENERAL = 'Generale nazionale'
const MULTI = 'Plurisettoriale nazionale'

const read = (sectors, field, area = 'NAZIONALE') => readTrade(sectors, field, readArea(area))

/** Modes, then each company's id or name, then what else holds of it. */
function summary(sectors, field, area) {
  const trade = read(sectors, field, area)
  if (!trade || trade.needsText) return 'left out'
  if (trade.sector === 'general') return 'general'
  const names = trade.companies.map(({ name, operatorId }) => operatorId ?? name)
  const marks = [trade.sectorWide && 'sector', trade.indirect && 'indirect']
  return [trade.modes.join(' '), ...names, ...marks].filter(Boolean).join(', ')
}

const JOINTS = [
  ', ',
  ',',
  ' E ',
  ' e ',
  ' ED ',
  '/',
  ' / ',
  ' - ',
  ' – ',
  '-',
  '; ',
  ' + ',
  ' & ',
  ' | ',
  '\n',
]
JOINTS.push(' E/O ', ' NONCHÉ ', " NONCHE' ", ', E ', ' ')

describe.each(JOINTS)('companies joined by %j', (joint) => {
  test.each([
    [RAIL, ['TRENITALIA', 'MERCITALIA RAIL'], 'NAZIONALE', ['trenitalia']],
    [RAIL, ['DB CARGO ITALIA', 'TRENORD', 'ITALO NTV'], 'NAZIONALE', ['trenord', 'italo']],
    [RAIL, ['MERCITALIA SHUNTING & TERMINAL', 'TRENITALIA TPER'], 'BOLOGNA', ['trenitalia-tper']],
    [LOCAL, ['A.T.A.C. S.P.A.', 'COTRAL'], 'ROMA', ['atac', 'cotral']],
    [AIR, ['POSTE AIR CARGO', 'EASYJET', 'ITA AIRWAYS'], 'NAZIONALE', ['easyjet', 'ita-airways']],
    [AIR, ['TECHNO SKY', 'ENAV'], 'MILANO', ['enav']],
    [SEA, ['CARONTE & TOURIST', 'BLU JET'], 'MESSINA', ['caronte-tourist', 'blu-jet']],
  ])('%s: %j', (sectors, names, area, ids) => {
    expect(read(sectors, names.join(joint), area)).toMatchObject({ operatorIds: ids, indirect: false })
  })

  test('freight firms alone are left out', () => {
    expect(read(RAIL, ['MERCITALIA RAIL', 'DB CARGO ITALIA'].join(joint))).toBeNull()
  })
})

test.each([
  ['CARONTE E TOURIST ISOLE MINORI', 1],
  ['AUTOLINEE ROSSI & FIGLI S.N.C.', 1],
  ['ROSSI & BIANCHI', 1],
  ['F.LLI ROSSI E C.', 1],
  ['TRENITALIA EMILIA-ROMAGNA', 1],
  ['NET (NORD EST TRASPORTI)', 1],
  ['ITALO - NTV', 1],
  ['ATAC - DEPOSITO MAGLIANA', 1],
  ['ENAV ROMA E MILANO', 1],
  ['MLE-BCUBE', 1],
  ['B&B SERVIZI', 1],
  ['TRENITALIA E TPER', 2],
  ['SACAL E GH NAPOLI', 2],
  ['AUTOLINEE ROSSI E AUTOLINEE BIANCHI', 2],
])('"%s" is %i as published', (field, count) => {
  const companies = splitCompanies(field)
  expect(companies).toHaveLength(count)
  expect(companies.join(' E ')).toBe(field)
})

test.each([
  // Freight frees only itself.
  [RAIL, 'AZIENDE DEL COMPARTO FERROVIARIO, MERCITALIA RAIL', 'train, sector'],
  [RAIL, 'IMPRESE FERROVIARIE MERCI E VIAGGIATORI', 'train, sector'],
  [RAIL, 'IMPRESE FERROVIARIE E MERCI', 'train, sector'],
  [RAIL, 'IMPRESE MERCI, TRENOESEMPIO', 'train, TRENOESEMPIO'],
  [RAIL, 'MERCITALIA & TRENOESEMPIO', 'train, TRENOESEMPIO'],
  [RAIL, 'GRUPPO FS (COMPRESA MERCITALIA)', 'train, trenitalia'],
  [RAIL, 'TRENITALIA ESCLUSO IL SETTORE MERCI', 'train, trenitalia'],
  [RAIL, 'TRENITALIA (NON CARGO), TRENORD', 'train, trenitalia, trenord'],
  [RAIL, 'TRENITALIA ESCLUSO CARGO / TRENORD', 'train, trenitalia, trenord'],
  [RAIL, 'TRENITALIA CARGO', 'left out'],
  [RAIL, 'AZIENDE TRASPORTO MERCI, SPEDIZIONI E LOGISTICA', 'left out'],
  [AIR, 'COMPARTO AEREO, AEROPORTUALE, CARGO E INDOTTO', 'flight, sector'],
  [AIR, 'COMPARTO AEREO AEROPORTUALE CARGO', 'flight, sector'],
  [AIR, 'LUFTHANSA CARGO', 'left out'],
  // So does support work.
  [RAIL, 'AZIENDE FERROVIARIE E APPALTI', 'train, sector'],
  [RAIL, 'TRENORD E DUSSMANN SERVICE', 'train, trenord, DUSSMANN SERVICE'],
  [RAIL, 'SALA BLU RFI', 'train, rfi, indirect'],
  [`${RAIL}, Appalti ferroviari`, 'AZIENDE DEL SETTORE', 'train, sector'],
  [SEA, 'AZIENDE PORTUALI E MARITTIME', 'ferry, sector'],
  [SEA, 'TRAGHETTI PORTO ESEMPIO', 'ferry, TRAGHETTI PORTO ESEMPIO'],
  [SEA, 'PORTO DI ESEMPIO', 'ferry, PORTO DI ESEMPIO, indirect'],
  [LOCAL, 'AIRPORT BUS ESEMPIO', 'bus tram, AIRPORT BUS ESEMPIO'],
  [AIR, 'AZIENDE DI HANDLING E NORDAIR', 'flight, NORDAIR'],
  [AIR, 'VUELING, SWISSPORT', 'flight, vueling, swissport'],
  // Names match whole, and in their own sector.
  [AIR, 'SWISSPORT', 'flight, swissport, indirect'],
  [AIR, 'SWISS', 'flight, swiss'],
  [AIR, 'ESEMPIO HANDLING S.A.S.', 'flight, ESEMPIO HANDLING S.A.S., indirect'],
  [AIR, 'WIZZ AIR MALTA', 'flight, wizz-air'],
  [AIR, 'MALTA AIR E CREWLINK', 'flight, ryanair'],
  [AIR, 'AIR MALTA', 'flight, km-malta-airlines'],
  [AIR, 'SEA SPA', 'flight, sea, indirect'],
  [RAIL, 'AUTOSTRADALE FERROVIE', 'train, AUTOSTRADALE FERROVIE'],
  [LOCAL, 'SAVE, DAT, NEOS', 'bus tram, SAVE, DAT, NEOS'],
  [LOCAL, 'TIRRENIA BUS', 'bus tram, TIRRENIA BUS'],
  [LOCAL, 'CAREMAR S.P.A.', 'ferry, caremar'],
  [SEA, 'ACTV', 'ferry, actv'],
  [LOCAL, 'GESTIONE GOVERNATIVA NAVIGAZIONE LAGHI', 'ferry, navigazione-laghi'],
  [LOCAL, 'GESTIONE DI NAVIGAZIONE SUI LAGHI MAGGIORE, DI GARDA E DI COMO', 'ferry, navigazione-laghi'],
  [LOCAL, 'AUTOLINEE GRIMALDI', 'bus tram, AUTOLINEE GRIMALDI'],
  [LOCAL, 'SAD', 'train bus, sad'],
  [SEA, 'LAVORATORI DEI PORTI, SOCI DELLE IMPRESE ART. 16 E 17', 'ferry, sector, indirect'],
  [SEA, 'LAVORATORI DEI PORTI E MARITTIMI', 'ferry, sector'],
  [MULTI, 'SAVE THE CHILDREN', 'left out'],
  [MULTI, 'ITA AIRWAYS', 'flight, ita-airways'],
  // Phrases, typos included.
  [LOCAL, '', 'metro bus tram, sector'],
  [LOCAL, 'AZINEDE DEL SETTORE', 'metro bus tram, sector'],
  [LOCAL, 'SOCIETÀ DI TRASPORTO PUBBLICO LOCALE', 'metro bus tram, sector'],
  [LOCAL, 'LAVORATORI AUTOFERROTRANVIERI', 'metro bus tram, sector'],
  [LOCAL, 'AZIENDE DEL SETTORE COMPRESA ATAC', 'metro bus tram, atac, sector'],
  [LOCAL, 'AZIENDE DEL SETTORE ESCLUSA ATAC', 'metro bus tram, sector'],
  [LOCAL, 'COMPAGNIA TRASPORTI ESEMPIO', 'bus tram, COMPAGNIA TRASPORTI ESEMPIO'],
  [LOCAL, 'ASSTRA, ANAV E AGENS', 'metro bus tram, sector'],
  [LOCAL, 'SERVIZI AUTOMOBILISTICI SRL', 'bus tram, SERVIZI AUTOMOBILISTICI SRL'],
  [LOCAL, 'FERROVIENORD', 'train, ferrovienord'],
  [LOCAL, 'MARIO ESEMPIO', 'bus tram, MARIO ESEMPIO'],
  [`${RAIL}, ${LOCAL}`, 'AZIENDE FERROVIARIE E DEL TPL', 'train metro bus tram, sector'],
  [RAIL, 'SOCIETÀ DEL GRUPPO FS', 'train, trenitalia'],
  [MULTI, 'AZIENDE DEL TRASPORTO AEREO E MARITTIMO', 'flight ferry, sector'],
  // General strikes.
  [GENERAL, 'TUTTI I SETTORI PUBBLICI E PRIVATI ESCLUSA LA SCUOLA', 'general'],
  [GENERAL, 'SCUOLA, SANITÀ E ALTRI', 'general'],
  [GENERAL, 'SCUOLA E SANITÀ', 'left out'],
  [MULTI, 'TUTTI I SETTORI PUBBLICI E PRIVATI, COMPRESA LA SCUOLA', 'general'],
  [MULTI, 'TUTE LE CATEGORIE PUBLICHE E PRIVATE', 'general'],
  [MULTI, 'LAVORATORI PUBBLICI E PRIVATI', 'general'],
  [MULTI, 'PUBBLICO IMPIEGO E TRASPORTI', 'general'],
  [MULTI, 'AZIENDE PUBBLICHE E PRIVATE DELLA SANITÀ', 'left out'],
  [MULTI, 'TUTTE LE AZIENDE E COOPERATIVE DELLA SANITÀ', 'left out'],
])('%s: "%s" is %s', (sectors, field, expected) => {
  expect(summary(sectors, field)).toBe(expected)
})

test.each([
  ['NORDAIR', 'NAZIONALE', false],
  ['NORDAIR', 'MILANO', true],
  ['ESEMPIO AIRLINES', 'MILANO', false],
  ['VOLOTEA', 'VERONA', false],
  ['AEROPORTI DI ESEMPIO', 'NAZIONALE', true],
  ['ENAV AEROPORTO DI PESCARA', 'PESCARA', false],
])('in the air, %s in %s is indirect: %s', (field, area, indirect) => {
  expect(read(AIR, field, area).indirect).toBe(indirect)
})

test.each([
  [LOCAL, 'BUSITALIA SITA NORD', 'PADOVA, SALERNO', ['busitalia-veneto', 'busitalia-campania']],
  [LOCAL, 'BUSITALIA SITA NORD', 'UMBRIA', ['busitalia-umbria']],
  [LOCAL, 'ATM', 'MESSINA', ['atm-messina']],
  [LOCAL, 'TUA', 'PALERMO', []],
  [RAIL, 'TRENORD', 'NOVARA', ['trenord']],
  [SEA, 'MOBY', 'MILANO', ['moby']],
])('%s: %s in %s is %j', (sectors, field, area, ids) => {
  expect(read(sectors, field, area).operatorIds).toEqual(ids)
})

test('an unknown company is owned up to, beside known ones', () => {
  expect(read(AIR, 'EASYJET E NORDAIR').namesOtherCompany).toBe(true)
  expect(read(AIR, 'EASYJET E VOLOTEA').namesOtherCompany).toBe(false)
})

test('a further company never takes an operator out of a strike', () => {
  const operators = LAND_OPERATORS.filter(isFollowable)
  const others = ['MERCITALIA RAIL', 'ESEMPIO CARGO', 'ESEMPIO PULIZIE', 'AZIENDE MERCI', 'SCUOLA', 'ESEMPIO']
  const cases = fc.record({
    operator: fc.constantFrom(...operators),
    other: fc.constantFrom(...others),
    joint: fc.constantFrom(...JOINTS.filter((joint) => joint !== ' ')),
    first: fc.boolean(),
  })
  const holds = ({ operator, other, joint, first }) => {
    const names = first ? [operator.matchNames[0], other] : [other, operator.matchNames[0]]
    const home = operator.provinceCodes ? PROVINCES[operator.provinceCodes[0]].name : 'NAZIONALE'
    const trade = read(operator.mainline ? RAIL : LOCAL, names.join(joint), home)
    expect(trade).toMatchObject({ operatorIds: [operator.id], indirect: false })
    expect(trade.modes).toEqual(expect.arrayContaining(operator.modes))
  }
  fc.assert(fc.property(cases, holds), { seed: 1, numRuns: 1000 })
})

test("a record's companies are split and named, and its modes are left as given", () => {
  const [strike] = readRecords(recordsOf({ sector: 'flight', companyName: 'easyJet / Nordair' }))
  expect(strike).toMatchObject({
    modes: ['flight'],
    operatorIds: ['easyjet'],
    namesOtherCompany: true,
    companies: [
      { name: 'easyJet', operatorId: 'easyjet' },
      { name: 'Nordair', operatorId: null },
    ],
  })
})
