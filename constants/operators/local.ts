import type { Operator } from './types'

/** Local operators with no metro. */
export const LOCAL_OPERATORS: Operator[] = [
  {
    id: 'brescia-trasporti',
    name: 'Brescia Trasporti',
    modes: ['bus'],
    regionCodes: ['03'],
    provinceCodes: ['017'],
    matchNames: ['BRESCIA TRASPORTI'],
    website: 'https://www.bresciamobilita.it',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:00-09:00', '11:30-14:30'],
        source: 'https://elivebrescia.tv/lunedi-di-sciopero-anche-per-gli-autobus-di-brescia-e-provincia',
      },
    ],
  },
  {
    id: 'amts-catania',
    name: 'AMTS Catania',
    modes: ['bus'],
    regionCodes: ['19'],
    provinceCodes: ['087'],
    matchNames: ['AMTS', 'AMT CATANIA'],
    sharedNames: ['AMT'],
    homeProvinceCodes: ['087'],
    website: 'https://www.amts.ct.it/avvisi-news',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:30-09:30', '18:00-21:00'],
        source: 'https://catania.liveuniversity.it/2025/06/06/sciopero-amts-catania-3/amp',
      },
    ],
  },
  {
    id: 'cotral',
    name: 'Cotral',
    modes: ['bus', 'train'],
    regionCodes: ['12'],
    provinceCodes: ['056', '057', '058', '059', '060'],
    matchNames: ['COTRAL'],
    website: 'https://cotralspa.it/servizi-minimi-in-caso-di-sciopero/',
    usualWindows: [
      {
        modes: ['bus', 'train'],
        hours: ['00:00-08:30', '17:00-20:00'],
        source: 'https://cotralspa.it/servizi-minimi-in-caso-di-sciopero/',
      },
    ],
  },
  {
    id: 'astral',
    name: 'Astral',
    modes: ['train'],
    role: 'track',
    trackOf: ['cotral'],
    regionCodes: ['12'],
    provinceCodes: ['056', '058'],
    matchNames: ['ASTRAL'],
    usualWindows: [],
  },
  {
    id: 'tper',
    name: 'TPER',
    modes: ['bus'],
    regionCodes: ['08'],
    provinceCodes: ['037', '038'],
    matchNames: ['TPER'],
    website: 'https://www.tper.it/news',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['00:00-08:30', '16:30-19:30'],
        source: 'https://www.tper.it/sciopero4dicembre2026',
      },
    ],
  },
  {
    id: 'autolinee-toscane',
    name: 'Autolinee Toscane',
    modes: ['bus'],
    regionCodes: ['09'],
    provinceCodes: ['045', '046', '047', '048', '049', '050', '051', '052', '053', '100'],
    byDistrict: true,
    matchNames: ['AUTOLINEE TOSCANE'],
    website: 'https://www.at-bus.it/it/sciopero',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['04:15-08:14', '12:30-14:29'],
        source: 'https://www.at-bus.it/it/sciopero',
      },
    ],
  },
  {
    id: 'gest',
    name: 'GEST',
    modes: ['tram'],
    regionCodes: ['09'],
    provinceCodes: ['048'],
    matchNames: ['GEST'],
    website: 'https://www.gestramvia.it/',
    usualWindows: [
      {
        modes: ['tram'],
        hours: ['06:30-09:30', '17:00-20:00'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/377677',
      },
    ],
  },
  {
    id: 'actv',
    name: 'ACTV',
    modes: ['bus', 'tram', 'ferry'],
    regionCodes: ['05'],
    provinceCodes: ['027'],
    waters: ['lagoon'],
    matchNames: ['ACTV', 'AVM'],
    website: 'https://actv.avmspa.it/it/news',
    usualWindows: [
      {
        modes: ['bus', 'tram'],
        hours: ['06:00-08:59', '16:30-19:29'],
        source: 'https://www.veneziatoday.it/cronaca/sciopero-actv-bus-vaporetti-26-marzo.html',
      },
      {
        modes: ['ferry'],
        hours: [],
        source: 'https://www.veneziatoday.it/cronaca/sciopero-actv-bus-vaporetti-26-marzo.html',
      },
    ],
  },
  {
    id: 'amat-palermo',
    name: 'AMAT Palermo',
    modes: ['bus', 'tram'],
    regionCodes: ['19'],
    provinceCodes: ['082'],
    matchNames: ['AMAT PALERMO'],
    sharedNames: ['AMAT'],
    homeProvinceCodes: ['082'],
    website: 'https://www.amat.pa.it',
    usualWindows: [
      {
        modes: ['bus', 'tram'],
        hours: ['00:00-08:30', '17:30-20:30'],
        source: 'https://metroitalia.info/news/sciopero-di-24-ore-dei-trasporti-a-palermo-8-novembre-2024',
      },
    ],
  },
  {
    id: 'amtab',
    name: 'AMTAB',
    modes: ['bus'],
    regionCodes: ['16'],
    provinceCodes: ['072'],
    matchNames: ['AMTAB'],
    website: 'https://www.amtab.it',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:30-08:29', '12:30-15:29'],
        source:
          'https://www.borderline24.com/2025/11/23/bari-sciopero-trasporto-pubblico-garantite-le-fasce-di-garanzia-per-lamtab/',
      },
    ],
  },
  {
    id: 'sasa',
    name: 'SASA',
    modes: ['bus'],
    regionCodes: ['04'],
    provinceCodes: ['021'],
    matchNames: ['SASA'],
    lookalikes: ['SASA 2'],
    website: 'https://www.sasabz.it/index.php/sciopero/',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:00-09:00', '12:00-15:00'],
        source:
          'https://github.com/13dai12/fermitutti/blob/35003b8a8a7700f1bcbb4a127021e4d39952c95f/data/fasce_garanzia.json',
      },
    ],
  },
  {
    id: 'busitalia-umbria',
    name: 'Busitalia Umbria',
    modes: ['bus', 'train'],
    regionCodes: ['10'],
    provinceCodes: ['054', '055'],
    intercity: true,
    matchNames: ['BUSITALIA UMBRIA', 'BUSITALIA'],
    website: 'https://www.fsbusitalia.it/it/umbria/news-umbria.html',
    usualWindows: [
      {
        modes: ['bus'],
        provinceCodes: ['054'],
        hours: ['06:00-09:00', '12:00-15:00'],
        source:
          'https://github.com/13dai12/fermitutti/blob/35003b8a8a7700f1bcbb4a127021e4d39952c95f/data/fasce_garanzia.json',
      },
      {
        modes: ['bus'],
        provinceCodes: ['055'],
        hours: ['06:30-09:30', '12:30-15:30'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/373803',
      },
      {
        modes: ['train'],
        hours: ['05:45-08:45', '11:45-14:45'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/373803',
      },
    ],
  },
  {
    id: 'busitalia-veneto',
    name: 'Busitalia Veneto',
    modes: ['bus', 'tram'],
    regionCodes: ['05'],
    provinceCodes: ['028', '029'],
    intercity: true,
    matchNames: ['BUSITALIA VENETO', 'BUSITALIA'],
    website: 'https://www.fsbusitalia.it/it/veneto/news-veneto.html',
    usualWindows: [
      {
        modes: ['bus', 'tram'],
        network: 'urban',
        provinceCodes: ['028'],
        hours: ['05:30-08:29', '12:30-15:29'],
        source: 'https://www.padovaoggi.it/attualita/bus-sciopero-provincia-padova-19-ottobre-2020.html',
      },
      {
        modes: ['bus'],
        network: 'interurban',
        provinceCodes: ['028'],
        hours: ['00:00-08:29', '12:00-14:29'],
        weak: true,
        source: 'https://www.padovaoggi.it/attualita/bus-sciopero-provincia-padova-19-ottobre-2020.html',
      },
      {
        modes: ['bus'],
        provinceCodes: ['029'],
        hours: ['00:00-08:15', '12:00-14:45'],
        weak: true,
        source: 'https://www.padovaoggi.it/attualita/bus-sciopero-provincia-padova-19-ottobre-2020.html',
      },
    ],
  },
  {
    id: 'busitalia-campania',
    name: 'Busitalia Campania',
    modes: ['bus'],
    regionCodes: ['15'],
    provinceCodes: ['065'],
    intercity: true,
    matchNames: ['BUSITALIA CAMPANIA', 'BUSITALIA'],
    website: 'https://www.fsbusitalia.it/it/campania/news-campania.html',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:30-09:00', '13:00-16:30'],
        source:
          'https://www.infocilento.it/sciopero-busitalia-disagi-per-i-viaggiatori-la-societa-comunica-gli-orari-garantiti/',
      },
    ],
  },
  {
    id: 'ctm',
    name: 'CTM Cagliari',
    modes: ['bus'],
    regionCodes: ['20'],
    provinceCodes: ['092'],
    matchNames: ['CTM'],
    website: 'https://www.ctmcagliari.it/notizie/',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['07:30-09:30', '12:45-14:45', '18:30-20:30'],
        source:
          'https://www.ansa.it/sardegna/notizie/2024/09/13/sciopero-dei-bus-il-20-settembre-a-cagliari-proclamato-da-usb_4fa67b20-1705-414a-97d6-a6a651895c89.html',
      },
    ],
  },
  {
    id: 'arst',
    name: 'ARST',
    modes: ['bus', 'train', 'tram'],
    regionCodes: ['20'],
    provinceCodes: ['090', '091', '092', '095', '111'],
    byDistrict: true,
    matchNames: ['ARST'],
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:00-09:29', '13:30-15:59'],
        source:
          'https://www.unionesarda.it/lunione-in-edicola/pochi-autobus-per-i-pendolari-durante-le-giornate-di-sciopero-e6st5b0d',
      },
      {
        modes: ['train'],
        hours: ['05:45-08:44', '12:45-15:44'],
        source:
          'https://www.unionesarda.it/lunione-in-edicola/pochi-autobus-per-i-pendolari-durante-le-giornate-di-sciopero-e6st5b0d',
      },
      {
        modes: ['tram'],
        provinceCodes: ['092'],
        hours: ['06:00-08:59', '12:45-15:44'],
        weak: true,
        source: 'https://www.cgsse.it/calendario-scioperi',
      },
      {
        modes: ['tram'],
        provinceCodes: ['090'],
        hours: ['06:30-09:29', '12:45-15:44'],
        weak: true,
        source: 'https://www.cgsse.it/calendario-scioperi',
      },
    ],
  },
  {
    id: 'atv',
    name: 'ATV Verona',
    modes: ['bus'],
    regionCodes: ['05'],
    provinceCodes: ['023'],
    matchNames: ['ATV'],
    website: 'https://www.atv.verona.it',
    usualWindows: [
      {
        modes: ['bus'],
        network: 'urban',
        hours: ['06:00-08:59', '12:00-14:59'],
        source: 'https://www.veronasera.it/attualita/sciopero-trasporto-pubblico-atv-25-marzo-2021.html',
      },
      {
        modes: ['bus'],
        network: 'interurban',
        hours: ['05:45-08:45', '11:45-14:45'],
        source: 'https://www.veronasera.it/attualita/sciopero-trasporto-pubblico-atv-25-marzo-2021.html',
      },
    ],
  },
  {
    id: 'seta',
    name: 'SETA',
    modes: ['bus'],
    regionCodes: ['08'],
    provinceCodes: ['033', '035', '036'],
    matchNames: ['SETA'],
    website: 'https://www.setaweb.it/pc/regolamento-di-trasporto',
    usualWindows: [
      {
        modes: ['bus'],
        network: 'urban',
        provinceCodes: ['036'],
        exceptMonths: [7, 8],
        hours: ['06:30-08:30', '12:00-16:00'],
        source:
          'https://www.sassuolo2000.it/2025/09/19/sciopero-di-24-ore-del-trasporto-pubblico-indetto-per-lunedi-22-settembre/',
      },
      {
        modes: ['bus'],
        network: 'interurban',
        provinceCodes: ['036'],
        hours: ['06:00-08:30', '12:30-16:00'],
        source:
          'https://www.sassuolo2000.it/2025/09/19/sciopero-di-24-ore-del-trasporto-pubblico-indetto-per-lunedi-22-settembre/',
      },
      {
        modes: ['bus'],
        provinceCodes: ['035'],
        hours: ['00:00-09:00', '13:00-15:30'],
        source:
          'https://www.sassuolo2000.it/2025/09/19/sciopero-di-24-ore-del-trasporto-pubblico-indetto-per-lunedi-22-settembre/',
      },
      {
        modes: ['bus'],
        network: 'urban',
        provinceCodes: ['033'],
        hours: ['07:00-10:00', '12:00-15:00'],
        source:
          'https://www.lapressa.it/articoli/societa/personale-in-fuga-da-seta-e-taglio-corse-a-modena-si-riduce-il-diritt',
      },
    ],
  },
  {
    id: 'trieste-trasporti',
    name: 'Trieste Trasporti',
    modes: ['bus', 'tram'],
    regionCodes: ['06'],
    provinceCodes: ['032'],
    matchNames: ['TRIESTE TRASPORTI'],
    website: 'https://www.triestetrasporti.it/it/avvisi-infomobilita',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:00-09:00', '13:00-16:00'],
        source:
          'https://github.com/13dai12/fermitutti/blob/35003b8a8a7700f1bcbb4a127021e4d39952c95f/data/fasce_garanzia.json',
      },
    ],
  },
  {
    id: 'arriva-udine',
    name: 'Arriva Udine',
    modes: ['bus'],
    regionCodes: ['06'],
    provinceCodes: ['030'],
    matchNames: ['ARRIVA UDINE'],
    website: 'https://www.arrivaudine.it/carta-dei-servizi/',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:00-09:00', '12:00-15:00'],
        source:
          'https://github.com/13dai12/fermitutti/blob/35003b8a8a7700f1bcbb4a127021e4d39952c95f/data/fasce_garanzia.json',
      },
    ],
  },
  {
    id: 'start-romagna',
    name: 'Start Romagna',
    modes: ['bus'],
    regionCodes: ['08'],
    provinceCodes: ['039', '040', '099'],
    byDistrict: true,
    matchNames: ['START ROMAGNA'],
    website: 'https://www.startromagna.it/news/',
    usualWindows: [
      {
        modes: ['bus'],
        provinceCodes: ['040'],
        hours: ['05:30-08:30', '13:00-16:00'],
        source:
          'https://www.corriereromagna.it/rimini/sciopero-dei-bus-venerdi-20-giugno-ecco-le-fasce-orarie-garantite-BE1464120',
      },
      {
        modes: ['bus'],
        provinceCodes: ['039'],
        hours: ['05:30-08:30', '12:00-15:00'],
        source:
          'https://www.corriereromagna.it/rimini/sciopero-dei-bus-venerdi-20-giugno-ecco-le-fasce-orarie-garantite-BE1464120',
      },
      {
        modes: ['bus'],
        provinceCodes: ['099'],
        hours: ['06:00-09:00', '13:00-16:00'],
        source:
          'https://www.corriereromagna.it/rimini/sciopero-dei-bus-venerdi-20-giugno-ecco-le-fasce-orarie-garantite-BE1464120',
      },
    ],
  },
  {
    id: 'tua-abruzzo',
    name: 'TUA Abruzzo',
    modes: ['bus', 'train'],
    regionCodes: ['13'],
    provinceCodes: ['066', '067', '068', '069'],
    byDistrict: true,
    matchNames: ['TUA'],
    lookalikes: ['TUA AGRIGENTO'],
    website: 'https://www.tuabruzzo.it/comunicazioni/25.html',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:30-08:30', '13:00-16:00'],
        source:
          'https://github.com/13dai12/fermitutti/blob/35003b8a8a7700f1bcbb4a127021e4d39952c95f/data/fasce_garanzia.json',
      },
    ],
  },
  {
    id: 'trentino-trasporti',
    name: 'Trentino Trasporti',
    modes: ['bus', 'train'],
    regionCodes: ['04'],
    provinceCodes: ['022'],
    matchNames: ['TRENTINO TRASPORTI', 'TRENTINO TRASP.'],
    website: 'https://www.trentinotrasporti.it/it/sciopero',
    usualWindows: [
      {
        modes: ['bus', 'train'],
        hours: ['05:30-08:30', '16:00-19:00'],
        source:
          'https://github.com/13dai12/fermitutti/blob/35003b8a8a7700f1bcbb4a127021e4d39952c95f/data/fasce_garanzia.json',
      },
    ],
  },
  {
    id: 'tpl-linea',
    name: 'TPL Linea',
    modes: ['bus'],
    regionCodes: ['07'],
    provinceCodes: ['009'],
    matchNames: ['TPL LINEA'],
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:00-08:30', '17:30-20:00'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/370451',
      },
    ],
  },
  {
    id: 'movibus',
    name: 'Movibus',
    modes: ['bus'],
    regionCodes: ['03'],
    provinceCodes: ['015'],
    matchNames: ['MOVIBUS'],
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:30-08:30', '12:30-15:30'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/363331',
      },
    ],
  },
  {
    id: 'autoguidovie',
    name: 'Autoguidovie',
    modes: ['bus'],
    regionCodes: ['03', '08'],
    provinceCodes: ['015', '018', '019', '020', '037', '098', '108'],
    byDistrict: true,
    intercity: true,
    matchNames: ['AUTOGUIDOVIE'],
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:30-08:30', '15:00-18:00'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/367516',
        provinceCodes: ['015', '018', '019', '020', '098', '108'],
      },
    ],
  },
  {
    id: 'net',
    name: 'NET',
    modes: ['bus'],
    regionCodes: ['03'],
    provinceCodes: ['015', '108'],
    matchNames: ['NET', 'NORD EST TRASPORTI'],
    website: 'https://www.nordesttrasporti.it/modifiche-al-servizio/',
    usualWindows: [
      {
        modes: ['bus'],
        network: 'urban',
        provinceCodes: ['108'],
        hours: ['00:00-09:00', '11:50-14:50'],
        source:
          'https://www.ilmessaggero.it/italia/sciopero_trasporti_milano_oggi_metro_bus_tram_orari_fasce_garanzia_31_maggio-8152288.html',
      },
      {
        modes: ['bus'],
        network: 'interurban',
        hours: ['00:00-08:45', '15:00-18:00'],
        source:
          'https://www.ilmessaggero.it/italia/sciopero_trasporti_milano_oggi_metro_bus_tram_orari_fasce_garanzia_31_maggio-8152288.html',
      },
    ],
  },
  {
    id: 'atm-messina',
    name: 'ATM Messina',
    modes: ['bus', 'tram'],
    regionCodes: ['19'],
    provinceCodes: ['083'],
    matchNames: ['ATM MESSINA'],
    sharedNames: ['ATM', 'AMT'],
    homeProvinceCodes: ['083'],
    website: 'https://www.atmmessinaspa.it',
    usualWindows: [
      {
        modes: ['bus', 'tram'],
        hours: ['06:30-09:30', '12:30-15:30'],
        source: 'https://www.atmmessinaspa.it/dettaglio.php?notizia=1359&tipo=3',
      },
    ],
  },
  {
    id: 'fse',
    name: 'Ferrovie del Sud Est',
    modes: ['train', 'bus'],
    regionCodes: ['16'],
    provinceCodes: ['072', '073', '074', '075'],
    intercity: true,
    matchNames: [
      'FERROVIE DEL SUD EST',
      'FERROVIE DEL SUDEST',
      'FSE',
      'FS SUD EST',
      'FER. SUD EST',
      'FERR. SUD EST',
    ],
    usualWindows: [
      {
        modes: ['train', 'bus'],
        hours: ['05:00-08:00', '12:30-15:30'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/376417',
      },
    ],
  },
  {
    id: 'fal',
    name: 'Ferrovie Appulo Lucane',
    modes: ['train', 'bus'],
    regionCodes: ['16', '17'],
    provinceCodes: ['072', '076', '077'],
    matchNames: ['FERROVIE APPULO LUCANE', 'FAL'],
    usualWindows: [],
  },
  {
    id: 'atb-bergamo',
    name: 'ATB Bergamo',
    modes: ['bus', 'tram'],
    regionCodes: ['03'],
    provinceCodes: ['016'],
    matchNames: ['ATB', 'TEB', 'TRAMVIE ELETTRICHE BERGAMASCHE'],
    website: 'https://www.atb.bergamo.it/avvisi',
    usualWindows: [
      {
        modes: ['bus', 'tram'],
        hours: ['06:15-09:15', '12:30-15:30'],
        source: 'https://www.atb.bergamo.it/avvisi',
      },
    ],
  },
  {
    id: 'kyma',
    name: 'Kyma Mobilità',
    modes: ['bus'],
    regionCodes: ['16'],
    provinceCodes: ['073'],
    matchNames: ['KYMA MOBILITÀ', 'AMAT TARANTO'],
    website: 'https://www.kymamobilita.it/news/',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:30-08:30', '12:30-15:30'],
        source: 'https://www.kymamobilita.it/news/',
      },
    ],
  },
  {
    id: 'sgm-lecce',
    name: 'SGM Lecce',
    modes: ['bus'],
    regionCodes: ['16'],
    provinceCodes: ['075'],
    matchNames: ['SGM'],
    website: 'https://www.sgmlecce.it/archivio-news',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:20-09:20', '12:30-15:30'],
        source: 'https://www.sgmlecce.it/archivio-news',
      },
    ],
  },
  {
    id: 'atp-sassari',
    name: 'ATP Sassari',
    modes: ['bus'],
    regionCodes: ['20'],
    provinceCodes: ['090'],
    matchNames: ['ATP SASSARI'],
    sharedNames: ['ATP'],
    homeProvinceCodes: ['090'],
    website: 'https://www.atpsassari.it/comunicazioni',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:45-08:45', '12:00-15:00'],
        source: 'https://www.atpsassari.it/comunicazioni',
      },
    ],
  },
  {
    id: 'csc-latina',
    name: 'CSC Mobilità',
    modes: ['bus'],
    regionCodes: ['12'],
    provinceCodes: ['059'],
    matchNames: ['CSC MOBILITÀ'],
    sharedNames: ['CSC'],
    homeProvinceCodes: ['059'],
    website: 'https://cscmobilita.com/avvisi/',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['06:30-09:30', '13:30-16:30'],
        source: 'https://cscmobilita.com/avvisi/',
      },
    ],
  },
  {
    id: 'conerobus',
    name: 'Conerobus',
    modes: ['bus'],
    regionCodes: ['11'],
    provinceCodes: ['042'],
    matchNames: ['CONEROBUS'],
    website: 'https://www.conerobus.it',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:30-08:29', '17:00-20:00'],
        weak: true,
        source: 'https://www.conerobus.it/sciopero-23-settembre-2026/',
      },
    ],
  },
]
