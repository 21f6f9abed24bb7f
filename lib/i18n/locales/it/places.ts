import { REGION_NAMES } from '@/constants/regions'

export const places = {
  region: REGION_NAMES,
  place: {
    national: 'tutta Italia',
    unknown: 'area non indicata',
    airport: 'Aeroporto',
    province: 'Provincia di {{city}}',
    region: 'Tutta la regione',
    abroad: 'Estero',
  },
  search: {
    clear: 'Cancella la ricerca',
    townExample: 'Firenze, Mestre, Elba…',
    airportExample: 'Milano, Fiumicino, VCE…',
    loading: 'Caricamento dei comuni…',
    failed: 'Impossibile caricare l’elenco dei comuni. Controlla la connessione.',
    unknown: 'Nessun luogo in Italia corrisponde a «{{query}}». Prova con il comune più vicino.',
    pickOne: 'Quale luogo è «{{query}}»? Scegline uno o cancella la ricerca.',
  },
}
