import provinces from './geography/provinces.json'

/** The 20 regions by ISTAT code, with their Italian names. */
export const REGION_NAMES = {
  '01': 'Piemonte',
  '02': "Valle d'Aosta",
  '03': 'Lombardia',
  '04': 'Trentino-Alto Adige',
  '05': 'Veneto',
  '06': 'Friuli-Venezia Giulia',
  '07': 'Liguria',
  '08': 'Emilia-Romagna',
  '09': 'Toscana',
  '10': 'Umbria',
  '11': 'Marche',
  '12': 'Lazio',
  '13': 'Abruzzo',
  '14': 'Molise',
  '15': 'Campania',
  '16': 'Puglia',
  '17': 'Basilicata',
  '18': 'Calabria',
  '19': 'Sicilia',
  '20': 'Sardegna',
} as const

export type RegionCode = keyof typeof REGION_NAMES

export const REGION_CODES = Object.keys(REGION_NAMES).sort() as RegionCode[]

export const isRegionCode = (code: string): code is RegionCode => code in REGION_NAMES

/** Provinces by three-digit ISTAT code. */
export const PROVINCES: Record<string, { name: string; region: string }> = provinces

export const TRAM_PROVINCES = [
  '001',
  '015',
  '016',
  '027',
  '028',
  '032',
  '048',
  '058',
  '063',
  '082',
  '083',
  '090',
  '092',
]
