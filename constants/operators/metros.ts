import type { Operator } from './types'

/** Local operators that run a metro. */
export const METRO_OPERATORS: Operator[] = [
  {
    id: 'atm-milano',
    name: 'ATM Milano',
    modes: ['metro', 'bus', 'tram'],
    regionCodes: ['03'],
    provinceCodes: ['015', '108', '013'],
    matchNames: ['ATM MILANO', 'GRUPPO ATM', 'AZIENDA TRASPORTI MILANESI'],
    sharedNames: ['ATM'],
    homeProvinceCodes: ['015', '108', '013'],
    website: 'https://www.atm.it/it/ViaggiaConNoi/InfoTraffico/Pagine/default2.aspx',
    usualWindows: [
      {
        modes: ['metro', 'bus', 'tram'],
        hours: ['00:00-08:45', '15:00-18:00'],
        source: 'https://comune.sangiulianomilanese.mi.it/novita/notizia/sciopero-trasporto-pubblico-atm-2-2',
      },
    ],
  },
  {
    id: 'atac',
    name: 'ATAC',
    modes: ['metro', 'bus', 'tram'],
    regionCodes: ['12'],
    provinceCodes: ['058'],
    matchNames: ['ATAC'],
    website: 'https://www.atac.roma.it/tempo-reale',
    usualWindows: [
      {
        modes: ['metro', 'bus', 'tram'],
        hours: ['00:00-08:30', '17:00-20:00'],
        source:
          'https://www.adnkronos.com/cronaca/sciopero-roma-atac-venerdi-14-novembre-2025_1ocXAgOb1TgmZyz6wOGCcH',
      },
    ],
  },
  {
    id: 'anm',
    name: 'ANM',
    modes: ['metro', 'bus', 'tram'],
    regionCodes: ['15'],
    provinceCodes: ['063'],
    matchNames: ['ANM', 'AZIENDA NAPOLETANA MOBILITÀ'],
    website: 'https://www.anm.it',
    usualWindows: [
      {
        modes: ['bus', 'tram'],
        hours: ['05:30-08:30', '17:00-20:00'],
        source:
          'https://www.agro24.it/2025/12/10/sciopero-dei-trasporti-il-12-dicembre-a-rischio-metro-bus-tram-e-funicolari-ecco-gli-orari-garantiti/',
      },
      {
        modes: ['metro'],
        lineIds: ['naples-1'],
        hours: ['06:38-09:07', '17:07-19:36'],
        source:
          'https://www.fanpage.it/napoli/sciopero-trasporti-per-gaza-a-napoli-il-22-settembre-si-fermano-metro-bus-e-funicolari-per-24-ore/',
      },
      {
        modes: ['metro'],
        lineIds: ['naples-6'],
        hours: ['00:00-09:08'],
        source:
          'https://www.fanpage.it/napoli/sciopero-trasporti-per-gaza-a-napoli-il-22-settembre-si-fermano-metro-bus-e-funicolari-per-24-ore/',
      },
      {
        modes: ['bus'],
        network: 'funicular',
        hours: ['00:00-09:20', '17:00-19:50'],
        source:
          'https://www.fanpage.it/napoli/sciopero-trasporti-per-gaza-a-napoli-il-22-settembre-si-fermano-metro-bus-e-funicolari-per-24-ore/',
      },
    ],
  },
  {
    id: 'eav',
    name: 'EAV',
    modes: ['metro', 'train', 'bus'],
    regionCodes: ['15'],
    provinceCodes: ['061', '062', '063', '064', '065'],
    matchNames: ['EAV', 'ENTE AUTONOMO VOLTURNO'],
    website: 'https://www.eavsrl.it/avvisi-di-sciopero/',
    usualWindows: [
      {
        modes: ['metro', 'train', 'bus'],
        hours: ['05:30-08:30', '16:30-19:30'],
        source: 'https://www.eavsrl.it/avvisi-di-sciopero/',
      },
    ],
  },
  {
    id: 'gtt',
    name: 'GTT',
    modes: ['metro', 'bus', 'tram'],
    regionCodes: ['01'],
    provinceCodes: ['001'],
    matchNames: ['GTT', 'GRUPPO TORINESE TRASPORTI'],
    website: 'https://www.gtt.to.it/cms/avvisi-e-informazioni-di-servizio',
    usualWindows: [
      {
        modes: ['metro', 'bus', 'tram'],
        network: 'urban',
        hours: ['06:00-09:00', '12:00-15:00'],
        source: 'https://www.gtt.to.it/cms/risorse/cdm.pdf',
      },
      {
        modes: ['bus'],
        network: 'interurban',
        hours: ['00:00-08:00', '14:30-17:30'],
        source:
          'https://torino.repubblica.it/cronaca/2019/11/21/news/torino_domani_giorno_di_passione_con_i_mezzi_pubblici_6_ore_di_sciopero_dei_dipendenti_gtt-241588626/?rss',
      },
    ],
  },
  {
    id: 'amt-genova',
    name: 'AMT Genova',
    modes: ['metro', 'bus'],
    regionCodes: ['07'],
    provinceCodes: ['010'],
    matchNames: ['AMT GENOVA', 'ATM GENOVA'],
    sharedNames: ['AMT', 'ATM'],
    homeProvinceCodes: ['010'],
    website: 'https://www.amt.genova.it/amt/-/notizie/',
    usualWindows: [
      {
        modes: ['metro', 'bus'],
        network: 'urban',
        hours: ['06:00-09:00', '17:30-20:30'],
        source:
          'https://www.genova24.it/2023/09/anche-a-genova-sciopero-del-trasporto-pubblico-locale-dei-sindacati-di-base-357219/',
      },
      {
        modes: ['bus'],
        network: 'interurban',
        hours: ['06:00-09:00', '17:00-20:00'],
        source:
          'https://www.genova24.it/2023/09/anche-a-genova-sciopero-del-trasporto-pubblico-locale-dei-sindacati-di-base-357219/',
      },
      {
        modes: ['train'],
        hours: ['06:30-09:30', '17:30-20:30'],
        source:
          'https://www.genova24.it/2023/09/anche-a-genova-sciopero-del-trasporto-pubblico-locale-dei-sindacati-di-base-357219/',
      },
    ],
  },
  {
    id: 'metro-brescia',
    name: 'Metro Brescia',
    modes: ['metro'],
    regionCodes: ['03'],
    provinceCodes: ['017'],
    matchNames: ['METRO BRESCIA', 'METROBRESCIA', 'BRESCIA MOBILITÀ', 'BRESCIAMOBILITÀ'],
    website: 'https://www.bresciamobilita.it',
    usualWindows: [
      {
        modes: ['metro'],
        hours: ['06:00-09:00', '11:30-14:30'],
        source:
          'https://www.giornaledibrescia.it/cronaca/come-sta-andando-lo-sciopero-del-trasporto-locale-a-brescia-j197tqqy',
      },
    ],
  },
  {
    id: 'fce',
    name: 'Ferrovia Circumetnea',
    modes: ['metro', 'train', 'bus'],
    regionCodes: ['19'],
    provinceCodes: ['087'],
    matchNames: ['CIRCUMETNEA', 'FCE'],
    website: 'https://www.circumetnea.it',
    usualWindows: [
      {
        modes: ['metro', 'train'],
        hours: ['00:00-08:30', '13:00-16:00'],
        weak: true,
        source: 'https://catania.liveuniversity.it/2021/05/31/catania-sciopero-metropolitana-1-giugno/',
      },
    ],
  },
]
