import type { Operator } from './operators'

/** The day on which this table was last checked against its sources. */
export const OPERATORS_CHECKED_ON = '2027-01-06'

export const OPERATORS: Operator[] = [
  {
    id: 'atm-milano',
    name: 'ATM Milano',
    modes: ['metro', 'bus', 'tram'],
    regionCodes: ['03'],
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
    matchNames: ['EAV', 'ENTE AUTONOMO VOLTURNO'],
    website: 'https://www.eavsrl.it/avvisi-di-sciopero/',
    usualWindows: [
      {
        modes: ['metro', 'train', 'bus'],
        hours: ['05:30-08:30', '16:30-19:30'],
        source:
          'https://www.terranostranews.it/2025/09/22/sciopero-dei-trasporti-disagi-per-pendolari-e-viaggiatori/',
      },
    ],
  },
  {
    id: 'gtt',
    name: 'GTT',
    modes: ['metro', 'bus', 'tram'],
    regionCodes: ['01'],
    matchNames: ['GTT', 'GRUPPO TORINESE TRASPORTI'],
    website: 'https://www.gtt.to.it/cms/avvisi-e-informazioni-di-servizio',
    usualWindows: [
      {
        modes: ['metro', 'bus', 'tram'],
        network: 'urban',
        hours: ['06:00-09:00', '12:00-15:00'],
        source:
          'https://github.com/13dai12/fermitutti/blob/35003b8a8a7700f1bcbb4a127021e4d39952c95f/data/fasce_garanzia.json',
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
    id: 'brescia-trasporti',
    name: 'Brescia Trasporti',
    modes: ['bus'],
    regionCodes: ['03'],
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
    id: 'fce',
    name: 'Ferrovia Circumetnea',
    modes: ['metro', 'train', 'bus'],
    regionCodes: ['19'],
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
  {
    id: 'amts-catania',
    name: 'AMTS Catania',
    modes: ['bus'],
    regionCodes: ['19'],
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
    id: 'trenitalia',
    name: 'Trenitalia',
    modes: ['train'],
    mainline: true,
    regionCodes: [],
    matchNames: ['TRENITALIA', 'FSI', 'FERROVIE DELLO STATO', 'GRUPPO FS', 'FS ITALIANE'],
    website: 'https://www.trenitalia.com/it/informazioni/treni-garantiti-incasodisciopero.html',
    usualWindows: [
      {
        modes: ['train'],
        hours: ['06:00-09:00', '18:00-21:00'],
        holidayHours: ['07:00-10:00', '18:00-21:00'],
        source: 'https://www.fiscal-focus.it/sciopero-treni-23-maggio-2025,3,173307',
      },
    ],
  },
  {
    id: 'rfi',
    name: 'RFI',
    modes: ['train'],
    mainline: true,
    regionCodes: [],
    matchNames: ['RFI', 'RETE FERROVIARIA ITALIANA'],
    usualWindows: [],
  },
  {
    id: 'trenord',
    name: 'Trenord',
    modes: ['train'],
    mainline: true,
    regionCodes: ['03'],
    matchNames: ['TRENORD'],
    website: 'https://www.trenord.it/assistenza/informazioni-utili/in-caso-di-sciopero/',
    usualWindows: [
      {
        modes: ['train'],
        hours: ['06:00-09:00', '18:00-21:00'],
        holidayHours: ['07:00-10:00', '18:00-21:00'],
        source:
          'https://www.zazoom.it/2025-06-13/sciopero-trenord-il-16-giugno-garantite-fasce-orarie-e-autobus-sostitutivi/17183999/',
      },
    ],
  },
  {
    id: 'trenitalia-tper',
    name: 'Trenitalia Tper',
    modes: ['train'],
    mainline: true,
    regionCodes: ['08'],
    matchNames: ['TRENITALIA TPER', 'TRENITALIATPER'],
    website: 'https://www.trenitalia.com/it/regionale/emilia-romagna/treni-garantiti-emilia-romagna.html',
    usualWindows: [
      {
        modes: ['train'],
        hours: ['06:00-09:00', '18:00-21:00'],
        holidayHours: ['07:00-10:00', '18:00-21:00'],
        source:
          'https://www.zazoom.it/2026-02-24/sciopero-dei-treni-in-arrivo-unintera-giornata-di-stop-gli-orari-e-le-fasce-garantite/18714234/',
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
  {
    id: 'air',
    name: 'ENAC',
    modes: ['flight'],
    regionCodes: [],
    matchNames: [],
    website: 'https://www.enac.gov.it/trasporto-aereo/diritto-alla-mobilita/scioperi-nel-trasporto-aereo/',
    usualWindows: [
      {
        modes: ['flight'],
        hours: ['07:00-10:00', '18:00-21:00'],
        source:
          'https://www.travelquotidiano.com/trasporti/sciopero-odierno-del-trasporto-aereo-lelenco-enac-dei-voli-garantiti/tqid-456753',
      },
    ],
  },
  {
    id: 'cotral',
    name: 'Cotral',
    modes: ['bus', 'train'],
    regionCodes: ['12'],
    matchNames: ['COTRAL'],
    website: 'https://cotralspa.it/servizi-minimi-in-caso-di-sciopero/',
    usualWindows: [
      {
        modes: ['bus', 'train'],
        hours: ['00:00-08:30', '17:00-20:00'],
        source:
          'https://www.dayitalianews.com/sciopero-generale-del-28-novembre-stop-nazionale-di-trasporti-e-servizi',
      },
    ],
  },
  {
    id: 'tper',
    name: 'TPER',
    modes: ['bus'],
    regionCodes: ['08'],
    matchNames: ['TPER'],
    website: 'https://www.tper.it/news',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['00:00-08:30', '16:30-19:30'],
        source:
          'https://www.trasporti-italia.com/mobilita/scioperi/sciopero-autobus-bologna-22-settembre-2025-orari-bus-tper-garantiti/811597/',
      },
    ],
  },
  {
    id: 'autolinee-toscane',
    name: 'Autolinee Toscane',
    modes: ['bus'],
    regionCodes: ['09'],
    matchNames: ['AUTOLINEE TOSCANE'],
    website: 'https://www.at-bus.it/it/viaggia/avvisi',
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['04:15-08:14', '12:30-14:29'],
        source:
          'https://www.grossetonotizie.com/2025/10/02/sciopero-generale-possibili-disagi-nel-trasporto-pubblico-locale/',
      },
    ],
  },
  {
    id: 'gest',
    name: 'GEST',
    modes: ['tram'],
    regionCodes: ['09'],
    matchNames: ['GEST'],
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
    matchNames: ['BUSITALIA'],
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
    matchNames: ['BUSITALIA VENETO'],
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
    matchNames: ['BUSITALIA CAMPANIA'],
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
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/undefined',
      },
      {
        modes: ['tram'],
        provinceCodes: ['090'],
        hours: ['06:30-09:29', '12:45-15:44'],
        weak: true,
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/undefined',
      },
    ],
  },
  {
    id: 'atv',
    name: 'ATV Verona',
    modes: ['bus'],
    regionCodes: ['05'],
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
    modes: ['bus'],
    regionCodes: ['06'],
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
    matchNames: ['TRENTINO TRASPORTI'],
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
    regionCodes: ['03'],
    matchNames: ['AUTOGUIDOVIE'],
    usualWindows: [
      {
        modes: ['bus'],
        hours: ['05:30-08:30', '15:00-18:00'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/367516',
      },
    ],
  },
  {
    id: 'net',
    name: 'NET',
    modes: ['bus'],
    regionCodes: ['03'],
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
    matchNames: ['ATM MESSINA'],
    sharedNames: ['ATM', 'AMT'],
    homeProvinceCodes: ['083'],
    website: 'https://www.atmmessinaspa.it',
    usualWindows: [
      {
        modes: ['bus', 'tram'],
        hours: ['06:30-09:30', '12:30-15:30'],
        weak: true,
        source:
          'https://github.com/13dai12/fermitutti/blob/35003b8a8a7700f1bcbb4a127021e4d39952c95f/data/fasce_garanzia.json',
      },
    ],
  },
  {
    id: 'fse',
    name: 'Ferrovie del Sud Est',
    modes: ['train', 'bus'],
    regionCodes: ['16'],
    matchNames: ['FERROVIE DEL SUD EST', 'FERROVIE DEL SUDEST', 'FSE'],
    usualWindows: [
      {
        modes: ['train', 'bus'],
        hours: ['05:00-08:00', '12:30-15:30'],
        source: 'https://www.cgsse.it/calendario-scioperi/dettaglio-sciopero/376417',
      },
    ],
  },
]
