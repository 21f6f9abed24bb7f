import { REGION_NAMES } from '@/constants/regions'

export const places = {
  region: REGION_NAMES,
  city: {
    milan: 'Milano',
    rome: 'Roma',
    naples: 'Napoli',
    turin: 'Torino',
    genoa: 'Genova',
    brescia: 'Brescia',
    catania: 'Catania',
  },
  place: { national: 'tutta Italia', unknown: 'area non indicata' },
}
