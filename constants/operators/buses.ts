// Firms whose usual windows are not known. Model-compiled.
import { unique } from '@/lib/lists'
import { PROVINCES } from '../regions'
import type { Operator } from './types'

function firm(
  id: string,
  name: string,
  provinces: string,
  matchNames: string[],
  rest: Partial<Operator> = {},
): Operator {
  const provinceCodes = provinces.split(' ')
  const regionCodes = unique(provinceCodes.map((code) => PROVINCES[code]!.region))
  return { id, name, modes: ['bus'], regionCodes, provinceCodes, matchNames, usualWindows: [], ...rest }
}

/** It has no area, since it is no town's own transport. */
const coach = (kind: Operator['coaches'], id: string, name: string, matchNames: string[]): Operator => ({
  id,
  name,
  modes: ['bus'],
  coaches: kind,
  regionCodes: [],
  matchNames,
  usualWindows: [],
})

const SICILY = '081 082 083 084 085 086 087 088 089'
const INTERCITY: Partial<Operator> = { intercity: true, byDistrict: true }
const RAILWAY: Partial<Operator> = { modes: ['train', 'bus'] }

export const BUS_FIRMS: Operator[] = [
  firm('atvo', 'ATVO', '027 026', ['ATVO', 'AZIENDA TRASPORTI VENETO ORIENTALE']),
  firm('mom', 'MOM', '026', ['MOM', 'MOBILITÀ DI MARCA']),
  firm('dolomiti-bus', 'Dolomiti Bus', '025', ['DOLOMITI BUS', 'DOLOMITIBUS']),
  firm('asf', 'ASF Autolinee', '013', ['ASF']),
  firm('riviera-trasporti', 'Riviera Trasporti', '008', ['RIVIERA TRASPORTI']),
  firm('atc-la-spezia', 'ATC La Spezia', '011', ['ATC ESERCIZIO', 'ATC LA SPEZIA'], {
    sharedNames: ['ATC'],
    homeProvinceCodes: ['011'],
  }),
  firm(
    'ferrotramviaria',
    'Ferrotramviaria',
    '072 110',
    ['FERROTRAMVIARIA', 'FERROVIE DEL NORD BARESE'],
    RAILWAY,
  ),
  firm(
    'ferrovie-del-gargano',
    'Ferrovie del Gargano',
    '071',
    ['FERROVIE DEL GARGANO', 'FERR. GARGANO', 'FER. GARGANO'],
    RAILWAY,
  ),
  firm('sad', 'SAD', '021', ['SAD'], RAILWAY),
  firm('rhaetian-railway', 'Ferrovia Retica', '014', ['FERROVIA RETICA'], { modes: ['train'] }),

  firm(
    'sita-sud',
    'SITA Sud',
    '063 064 065 071 072 073 074 075 110 076 077',
    ['SITA SUD', 'SITASUD', 'SITA'],
    {
      ...INTERCITY,
      lookalikes: ['SITA NORD'],
    },
  ),
  firm(
    'air-campania',
    'AIR Campania',
    '061 062 063 064 065',
    ['AIR CAMPANIA', 'AIR MOBILITÀ', 'AUTOSERVIZI IRPINI'],
    INTERCITY,
  ),
  firm(
    'arriva',
    'Arriva Italia',
    '001 007 016 017 019 097',
    ['ARRIVA ITALIA', 'ARRIVA', 'SADEM', 'SAVDA'],
    INTERCITY,
  ),
  firm('interbus', 'Interbus', SICILY, ['INTERBUS'], INTERCITY),
  firm('etna-trasporti', 'Etna Trasporti', '083 085 086 087 088 089', ['ETNA TRASPORTI'], INTERCITY),
  firm('segesta', 'Segesta', '081 082', ['SEGESTA'], INTERCITY),
  firm('sais', 'SAIS', SICILY, ['SAIS'], INTERCITY),
  firm('ast', 'AST', SICILY, ['AST', 'AZIENDA SICILIANA TRASPORTI'], INTERCITY),

  coach('longDistance', 'flixbus', 'FlixBus', ['FLIXBUS']),
  coach('longDistance', 'itabus', 'Itabus', ['ITABUS']),
  coach('longDistance', 'marinobus', 'MarinoBus', ['MARINOBUS', 'MARINO BUS', 'AUTOLINEE MARINO']),
  coach('longDistance', 'marozzi', 'Marozzi', ['MAROZZI']),
  coach('shuttle', 'terravision', 'Terravision', ['TERRAVISION']),
  coach('shuttle', 'sit-bus-shuttle', 'SIT Bus Shuttle', ['SIT BUS SHUTTLE']),
  coach('shuttle', 'autostradale', 'Autostradale', ['AUTOSTRADALE SRL', 'AUTOSTRADALE VIAGGI']),
  coach('shuttle', 'air-pullman', 'Air Pullman', ['AIR PULLMAN']),
  coach('shuttle', 'orio-shuttle', 'Orio Shuttle', ['ORIO SHUTTLE']),
  coach('shuttle', 'curreri', 'Curreri', ['CURRERI']),
  coach('shuttle', 'prestia-comande', 'Prestia e Comandè', ['PRESTIA E COMANDÈ']),
]
