import type { Operator } from './types'

/** The national railway: its train companies, and those who run the track. */
export const RAILWAYS: Operator[] = [
  {
    id: 'trenitalia',
    name: 'Trenitalia',
    modes: ['train'],
    mainline: true,
    regionCodes: [],
    byDistrict: true,
    matchNames: ['TRENITALIA', 'FSI', 'FERROVIE DELLO STATO', 'GRUPPO FS', 'FS ITALIANE'],
    website: 'https://www.trenitalia.com/it/informazioni/treni-garantiti-incasodisciopero.html',
    usualWindows: [
      {
        modes: ['train'],
        hours: ['06:00-09:00', '18:00-21:00'],
        holidayHours: ['07:00-10:00', '18:00-21:00'],
        source: 'https://www.trenitalia.com/it/informazioni/treni-garantiti-incasodisciopero.html',
      },
    ],
  },
  {
    id: 'rfi',
    name: 'RFI',
    modes: ['train'],
    mainline: true,
    role: 'track',
    regionCodes: [],
    byDistrict: true,
    matchNames: ['RFI', 'RETE FERROVIARIA ITALIANA'],
    usualWindows: [],
  },
  {
    id: 'ferrovienord',
    name: 'Ferrovienord',
    modes: ['train'],
    mainline: true,
    role: 'track',
    trackOf: ['trenord'],
    regionCodes: ['03'],
    provinceCodes: ['012', '013', '015', '017', '108', '003'],
    matchNames: ['FERROVIENORD', 'FERROVIE NORD'],
    usualWindows: [],
  },
  {
    id: 'trenord',
    name: 'Trenord',
    modes: ['train'],
    mainline: true,
    regionCodes: ['03'],
    provinceCodes: [
      '012',
      '013',
      '014',
      '015',
      '016',
      '017',
      '018',
      '019',
      '020',
      '097',
      '098',
      '108',
      '003',
      '006',
      '023',
      '033',
      '034',
      '103',
    ],
    matchNames: ['TRENORD'],
    website: 'https://www.trenord.it/assistenza/informazioni-utili/in-caso-di-sciopero/',
    usualWindows: [
      {
        modes: ['train'],
        hours: ['06:00-09:00', '18:00-21:00'],
        holidayHours: ['07:00-10:00', '18:00-21:00'],
        source: 'https://www.trenord.it/assistenza/informazioni-utili/in-caso-di-sciopero/',
      },
    ],
  },
  {
    id: 'trenitalia-tper',
    name: 'Trenitalia Tper',
    modes: ['train'],
    mainline: true,
    regionCodes: ['08'],
    provinceCodes: ['033', '034', '035', '036', '037', '038', '039', '040', '099'],
    matchNames: ['TRENITALIA TPER', 'TRENITALIATPER'],
    website: 'https://www.trenitalia.com/it/regionale/emilia-romagna/treni-garantiti-emilia-romagna.html',
    usualWindows: [
      {
        modes: ['train'],
        hours: ['06:00-09:00', '18:00-21:00'],
        holidayHours: ['07:00-10:00', '18:00-21:00'],
        source: 'https://www.trenitalia.com/it/regionale/emilia-romagna/treni-garantiti-emilia-romagna.html',
      },
    ],
  },
  {
    id: 'italo',
    name: 'Italo',
    modes: ['train'],
    mainline: true,
    regionCodes: [],
    matchNames: ['ITALO', 'NTV', 'NUOVO TRASPORTO VIAGGIATORI'],
    website: 'https://www.italotreno.com',
    usualWindows: [
      {
        modes: ['train'],
        hours: [],
        source:
          'https://nuovecronache.com/sciopero-treni-23-maggio-2025-orari-e-fasce-garantite-di-trenitalia-italo/',
      },
    ],
  },
]

/** Where most long-distance trains pass: Milan, Verona, Bologna, Florence, Rome and Naples. */
export const RAIL_HUB_PROVINCES = ['015', '023', '037', '048', '058', '063']
