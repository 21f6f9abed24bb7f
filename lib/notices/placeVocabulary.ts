// What the calendar calls places, beyond their official names.

/** Other names of regions, by ISTAT code. */
export const REGION_ALIASES: Record<string, string> = {
  Friuli: '06',
  'Friuli V G': '06',
  FVG: '06',
  'Friuli V Giulia': '06',
  'Trentino A A': '04',
  'Trentino A. Adige': '04',
  'Trentino A Adige': '04',
  Emilia: '08',
  Romagna: '08',
  "Val d'Aosta": '02',
  "V d'Aosta": '02',
}

/** Abolished provinces, short names, and well-known places that are no municipality. */
export const PROVINCE_ALIASES: Record<string, string> = {
  Trentino: '022',
  'Alto Adige': '021',
  Bozen: '021',
  Monza: '108',
  Brianza: '108',
  Forlì: '040',
  Cesena: '040',
  Pesaro: '041',
  Verbania: '103',
  Mestre: '027',
  'R Calabria': '080',
  'R Emilia': '035',
  BAT: '110',
  'Olbia-Tempio': '090',
  Ogliastra: '091',
  'Medio Campidano': '111',
  'Carbonia-Iglesias': '111',
}

/** Airports that the area field may name, though they are no municipality. */
export const FILED_AIRPORTS: [name: string, provinceCode: string][] = [
  ['Malpensa', '012'],
  ['Linate', '015'],
]

/** What notices call some municipalities. */
export const TOWN_ALIASES: Record<string, string> = {
  trezzo: "Trezzo sull'Adda",
  sesto: 'Sesto San Giovanni',
  castellammare: 'Castellammare di Stabia',
  lamezia: 'Lamezia Terme',
}

/** The area field's names for the whole country, and the words around a place's name, without spaces. */
export const NATIONWIDE = ['nazionale', 'italia', 'territorionazionale', 'tuttaitalia', 'tutteleregioni']
export const KIND_OF_PLACE =
  /^(?:regione|provincia|comune|cittametropolitana|citta)(?:autonoma)?|(?:provincia|capitale)$/g
