import type { RegionCode } from './regions'

export const CITIES = {
  milan: { regionCode: '03', provinceCode: '015' },
  rome: { regionCode: '12', provinceCode: '058' },
  naples: { regionCode: '15', provinceCode: '063' },
  turin: { regionCode: '01', provinceCode: '001' },
  genoa: { regionCode: '07', provinceCode: '010' },
  brescia: { regionCode: '03', provinceCode: '017' },
  catania: { regionCode: '19', provinceCode: '087' },
} as const satisfies Record<string, { regionCode: RegionCode; provinceCode: string }>

export type City = keyof typeof CITIES

export type MetroLine = {
  id: string
  city: City
  code: string
  colour: string
  operatorId: string
  termini: [string, string]
  /** A railway service, which follows train strikes. */
  railway?: true
}

export const METRO_LINES: MetroLine[] = [
  {
    id: 'milan-m1',
    city: 'milan',
    code: 'M1',
    colour: '#EE2E24',
    operatorId: 'atm-milano',
    termini: ['Sesto 1° Maggio FS', 'Rho Fieramilano / Bisceglie'],
  },
  {
    id: 'milan-m2',
    city: 'milan',
    code: 'M2',
    colour: '#5D9732',
    operatorId: 'atm-milano',
    termini: ['Assago Milanofiori Forum / Piazza Abbiategrasso', 'Cologno Nord / Gessate'],
  },
  {
    id: 'milan-m3',
    city: 'milan',
    code: 'M3',
    colour: '#FDB813',
    operatorId: 'atm-milano',
    termini: ['Comasina', 'San Donato'],
  },
  {
    id: 'milan-m4',
    city: 'milan',
    code: 'M4',
    colour: '#2F4481',
    operatorId: 'atm-milano',
    termini: ['San Cristoforo', 'Linate Aeroporto'],
  },
  {
    id: 'milan-m5',
    city: 'milan',
    code: 'M5',
    colour: '#B395D0',
    operatorId: 'atm-milano',
    termini: ['Bignami', 'San Siro Stadio'],
  },
  {
    id: 'rome-a',
    city: 'rome',
    code: 'A',
    colour: '#F68B1F',
    operatorId: 'atac',
    termini: ['Battistini', 'Anagnina'],
  },
  {
    id: 'rome-b',
    city: 'rome',
    code: 'B',
    colour: '#3783C6',
    operatorId: 'atac',
    termini: ['Laurentina', 'Rebibbia'],
  },
  {
    id: 'rome-b1',
    city: 'rome',
    code: 'B1',
    colour: '#3783C6',
    operatorId: 'atac',
    termini: ['Laurentina', 'Jonio'],
  },
  {
    id: 'rome-c',
    city: 'rome',
    code: 'C',
    colour: '#008751',
    operatorId: 'atac',
    termini: ['Monte Compatri-Pantano', 'Colosseo'],
  },
  {
    id: 'naples-1',
    city: 'naples',
    code: '1',
    colour: '#FECA1B',
    operatorId: 'anm',
    termini: ['Piscinola', 'Centro Direzionale'],
  },
  {
    id: 'naples-2',
    city: 'naples',
    code: '2',
    colour: '#025257',
    operatorId: 'trenitalia',
    termini: ['Pozzuoli', 'San Giovanni-Barra'],
    railway: true,
  },
  {
    id: 'naples-6',
    city: 'naples',
    code: '6',
    colour: '#0099CC',
    operatorId: 'anm',
    termini: ['Mostra', 'Municipio'],
  },
  {
    id: 'naples-11',
    city: 'naples',
    code: '11',
    colour: '#EB6A2D',
    operatorId: 'eav',
    termini: ['Piscinola', 'Aversa Centro'],
  },
  {
    id: 'turin-1',
    city: 'turin',
    code: '1',
    colour: '#FF0000',
    operatorId: 'gtt',
    termini: ['Fermi', 'Bengasi'],
  },
  {
    id: 'genoa-m',
    city: 'genoa',
    code: 'M',
    colour: '#FF0000',
    operatorId: 'amt-genova',
    termini: ['Brin', 'Brignole'],
  },
  {
    id: 'brescia-m',
    city: 'brescia',
    code: 'M',
    colour: '#ED1C24',
    operatorId: 'metro-brescia',
    termini: ['Prealpino', "Sant'Eufemia-Buffalora"],
  },
  {
    id: 'catania-m',
    city: 'catania',
    code: 'M',
    colour: '#FF0000',
    operatorId: 'fce',
    termini: ['Monte Po', 'Stesicoro'],
  },
]

export const linesWithIds = (ids: readonly string[]): MetroLine[] =>
  METRO_LINES.filter((line) => ids.includes(line.id))
