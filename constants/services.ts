// What tickets and timetables call a company's services. Notices never use these names. Model-compiled.
import { range } from '@/lib/lists'
import type { Mode } from './modes'

type NamedService = {
  /** None where several companies run it, or one that the app does not know. */
  operatorId?: string
  mode: Mode
  longDistance?: boolean
  /** Between commas. Other spellings follow a name after slashes, and are not suggested. */
  names: string
  /** Abbreviations and lines. Unlike a name, they say nothing about the type. */
  codes?: string
  /** Any railway's trains are called so, and one that is named beside it runs this one. */
  isCategory?: true
}

const numbered = (prefix: string, last: number) =>
  range(1, last)
    .map((number) => prefix + number)
    .join(', ')

const regional = (operatorId: string, names: string, codes?: string): NamedService => ({
  operatorId,
  mode: 'train',
  longDistance: false,
  names,
  codes,
})

export const SERVICES: NamedService[] = [
  {
    operatorId: 'trenitalia',
    mode: 'train',
    longDistance: true,
    names: `Frecciarossa / Freccia / Frecce / Red Arrow / Фреччаросса, Frecciargento / Freccia Argento, Frecciabianca,
      Intercity / Інтерсіті, Intercity Notte, EuroCity, Nightjet / ÖBB Nightjet, EuroNight`,
    codes: 'FR, FA, FB, IC, ICN, EC, EN, NJ',
  },
  {
    mode: 'train',
    longDistance: true,
    isCategory: true,
    names: 'Alta Velocità',
    codes: 'AV, High speed, Night train, Treno notte, Train de nuit, Nachtzug, Sleeper',
  },
  {
    mode: 'train',
    longDistance: true,
    names: 'Railjet, TGV',
    codes: 'RJ, RJX, ÖBB, OEBB, DB, Deutsche Bahn, SNCF',
  },
  {
    mode: 'train',
    longDistance: false,
    isCategory: true,
    names:
      'Regionale / Regionali / Regionalzug / Regionalbahn / Regional Express / Passante, Regionale Veloce',
    codes: 'Regional, Regio, Регіональний, R, RE, REG, RV, RGV, Suburbano, Metropolitano, MET',
  },
  regional(
    'trenitalia',
    `Leonardo Express / Leonardo da Vinci Express / Леонардо Експрес, Cinque Terre Express / 5 Terre Express,
      Civitavecchia Express, Trinacria Express, Genio Express, Tropea Express / Tropea Line`,
    `FL, SFM, ${numbered('FL', 8)}`,
  ),
  regional(
    'trenord',
    'Malpensa Express / MXP Express / Мальпенса Експрес, TILO',
    `LeNord, Ferrovienord, RegioExpress, XP1, XP2, RE51, RE80, S30, S40, S50, ${numbered('S', 19)},
      ${numbered('RE', 13)}, ${numbered('R', 41)}`,
  ),
  regional('eav', 'Circumvesuviana / Vesuviana / Чиркумвезувіана, Campania Express, Cumana, Circumflegrea'),
  regional('cotral', 'Metromare / Roma-Lido / Rome-Lido / Roma-Ostia, Roma Nord'),
  regional('arst', 'Trenino Verde'),
  regional('amt-genova', 'Ferrovia Genova-Casella / Genova-Casella / Trenino di Casella'),
  regional('trentino-trasporti', 'Trento-Malè'),
  regional('rhaetian-railway', 'Bernina Express / Trenino Rosso', 'RhB, Rhätische Bahn, Bernina'),
  { operatorId: 'atm-milano', mode: 'metro', names: numbered('M', 5) },
  {
    operatorId: 'atac',
    mode: 'metro',
    names: 'Metro A, Metro B, Metro C',
    codes: 'Linea A, Linea B, Linea C',
  },
  { operatorId: 'anm', mode: 'metro', names: 'Metro 1, Metro 6', codes: 'Linea 1, Linea 6' },
  {
    operatorId: 'actv',
    mode: 'ferry',
    names: 'Vaporetto / Vaporetti / Water bus / Wasserbus / Вапоретто',
  },
  { operatorId: 'actv', mode: 'bus', names: 'Aerobus' },
  { operatorId: 'atv', mode: 'bus', names: 'Verona Airlink / Aerobus' },
  { operatorId: 'anm', mode: 'bus', names: 'Alibus' },
  { operatorId: 'amts-catania', mode: 'bus', names: 'Alibus' },
  { operatorId: 'amt-genova', mode: 'bus', names: 'Volabus' },
  { operatorId: 'tper', mode: 'bus', names: 'Marconi Express / Marconi / People Mover' },
  { operatorId: 'air-pullman', mode: 'bus', names: 'Malpensa Shuttle' },
]

/** Other names and codes of a whole company, by operator. An airline's include its sister companies'. */
export const OTHER_NAMES: Record<string, string> = {
  trenitalia: 'FS, Треніталія',
  italo: 'Італо',
  'trenitalia-tper': 'TPER, TTPER',
  fse: 'Ferrovie Sud Est, Sud Est',
  ferrotramviaria: 'Ferrovie Nord Barese, Bari Nord, FNB',
  gest: 'T1, T2, Tramvia',
  'autolinee-toscane': 'AT',
  'air-campania': 'AIR',
  'arriva-udine': 'Arriva',
  flixbus: 'Flix',
  marinobus: 'Marino',
  'sit-bus-shuttle': 'SIT',
  'caronte-tourist': 'Caronte',
  'navigazione-laghi': 'Navilaghi, Navlaghi, Gestione Navigazione Laghi',
  ryanair: 'FR, RK, RR, AL, MW, RYR, RUK, Раянейр',
  'ita-airways': 'AZ, ITY, Alitalia',
  easyjet: 'U2, EC, DS, EZY, EJU, EZS',
  'wizz-air': 'W4, W6, W9, WZZ, WMT, WUK, Візз Ейр',
  vueling: 'VY, VLG',
  volotea: 'V7, VOE',
  aeroitalia: 'XZ, AEZ',
  'air-france': 'AF, AFR',
  klm: 'KL',
  dat: 'DX',
  neos: 'NO',
  'air-dolomiti': 'EN',
  skyalps: 'BQ',
  lufthansa: 'LH, DLH',
  eurowings: 'EW, EWG',
  swiss: 'LX',
  'austrian-airlines': 'OS, Austrian',
  'brussels-airlines': 'SN',
  'british-airways': 'BA, BAW',
  jet2: 'LS, EXS',
  'aer-lingus': 'EI',
  iberia: 'IB, I2',
  'air-europa': 'UX',
  'tap-air-portugal': 'TP, TAP, TAP Portugal',
  transavia: 'HV, TO',
  sas: 'SK',
  norwegian: 'DY, D8',
  lot: 'LO',
  aegean: 'A3',
  'turkish-airlines': 'TK, Turkish',
  pegasus: 'PC',
  emirates: 'EK',
  'qatar-airways': 'QR, Qatar',
  delta: 'DL',
  'american-airlines': 'AA, American',
  united: 'UA',
  'air-canada': 'AC',
  'air-china': 'CA',
  'air-corsica': 'XK',
  'air-india': 'AI',
  'air-serbia': 'JU',
  'air-transat': 'TS',
  airbaltic: 'BT',
  'air-arabia': 'G9, 3O',
  ana: 'NH',
  'cathay-pacific': 'CX',
  'china-eastern': 'MU',
  condor: 'DE',
  'croatia-airlines': 'OU',
  egyptair: 'MS',
  'el-al': 'LY',
  'ethiopian-airlines': 'ET',
  etihad: 'EY',
  finnair: 'AY',
  flydubai: 'FZ',
  icelandair: 'FI',
  'km-malta-airlines': 'KM',
  'korean-air': 'KE',
  latam: 'LA',
  luxair: 'LG',
  'norse-atlantic': 'N0, Norse',
  qantas: 'QF',
  'royal-air-maroc': 'AT',
  saudia: 'SV',
  'singapore-airlines': 'SQ',
  skyup: 'PQ, U5',
  tarom: 'RO',
  'thai-airways': 'TG',
  tui: 'BY, X3, TB, TOM',
  tunisair: 'TU',
  westjet: 'WS',
}

/** Words around a name that say nothing about the company. */
export const PLAIN_WORDS = `treno train Zug потяг поїзд volo flight vol Flug рейс bus autobus pullman coach автобус
  tram metro metropolitana ferry ferries traghetto aliscafo boat Fähre linea line lines ligne Linie лінія
  n no nr numero number air airline airlines airways autolinee trasporti ferrovia railway airport aeroporto shuttle
  express the spa srl ltd com`

/** Trenitalia's and Italo's numbers for their long-distance trains. */
export const LONG_DISTANCE_NUMBER = /^(?:[5-7]\d\d|[89]\d{3})$/
