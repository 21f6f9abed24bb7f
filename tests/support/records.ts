// Shorthand for tests: the ministry's records in, and strikes out.
import { joinRegister } from '@/lib/register/join'
import { readRegister } from '@/lib/register/read'
import { BOTH_FRESH } from '@/scripts/lib/files'
import { toRegister } from '@/scripts/lib/samples'
import { at, FRIDAY, strikesOf } from './notices'

export const ITALY = { region: 'Italia' }
export const IN_ROME = { region: 'Lazio', province: 'Roma' }
export const OF_ATAC = { ...IN_ROME, who: 'PERSONALE SOC. ATAC DI ROMA' }
export const OF_ALL = { ...ITALY, sector: 'Generale', who: 'SCIOPERO GENERALE SETTORI PUBBLICI E PRIVATI' }

/** A register of ATM Milano records on FRIDAY, with the given differences. */
export const registerFileOf = (...records) =>
  toRegister(records.map((record) => ({ first: FRIDAY, announced: FRIDAY - 20, ...record })))

export const registerOf = (records, previous = null) =>
  readRegister(registerFileOf(...records), at('06:00'), -Infinity, previous)

export const recordStrikeOf = (record) => registerOf([record]).strikes[0]

export const joinedOf = (notices, records, standing = {}) =>
  joinRegister(notices.length > 0 ? strikesOf(...notices) : [], registerOf(records), {
    ...BOTH_FRESH,
    ...standing,
  })

const AIR = { ...ITALY, sector: 'Aereo' }
const RAIL = { ...ITALY, sector: 'Ferroviario' }
const MULTI = { ...ITALY, sector: 'Plurisettoriale' }
const PIEDMONT = { ...RAIL, region: 'Piemonte' }

/** Invented records, each with who strikes, on which types, and where. */
export const RECORD_WORDINGS = [
  [OF_ATAC, 'atac: metro bus tram in 058'],
  [{ ...IN_ROME, who: 'Personale soc. Atac di Roma' }, 'atac: metro bus tram in 058'],
  [{ ...IN_ROME, who: 'PESONALE ATAC DI ROMA' }, 'atac: metro bus tram in 058'],
  [{ ...IN_ROME, who: 'PERSONALE SOC. ATAC LINEA METRO A DI ROMA' }, 'atac: metro in 058'],
  [{ ...IN_ROME, who: 'PERSONALE SOC. ATAC DI ROMA RIMESSA DI TRASTEVERE' }, 'atac: bus tram in 058'],
  [{ ...IN_ROME, who: 'PERSONALE SOC. ATAC DI ROMA REPARTO PINCOPALLO' }, 'atac: metro bus tram in 058'],
  [{ ...IN_ROME, who: 'PERSONALE SOC. ROSSI DI TIVOLI (RM)' }, 'ROSSI: bus tram in TIVOLI'],
  [{ ...IN_ROME, who: 'PERSONALE SOC. ROSSI COMUNI DI TIVOLI E MARINO' }, 'ROSSI: bus tram in TIVOLI,MARINO'],
  [{ ...IN_ROME, who: 'PERSONALE SOC. ROSSI COMUNI DI TIVOLI E PINCOPALLO' }, 'ROSSI: bus tram in 058'],
  [{ ...IN_ROME, who: 'PERSONALE SOC. ROSSI PROVINCE DI ROMA E RIETI' }, 'ROSSI: bus tram in 058,057'],
  [{ region: 'Marche', who: 'PERSONALE SOC. ROSSI DI MACERATA' }, 'ROSSI: bus tram in 11'],
  [{ region: 'Umbria', who: 'PERSONALE AZIENDE TPL REGIONE UMBRIA' }, 'all: metro bus tram in 10'],
  [{ ...ITALY, who: 'LAVORATORI DEL TRASPORTO PUBBLICO LOCALE' }, 'all: metro bus tram in Italy'],
  [
    { ...AIR, who: 'PILOTI E ASSISTENTI DI VOLO SOCC. RYANAIR E VUELING' },
    'ryanair,vueling: flight in Italy',
  ],
  [{ ...AIR, who: 'PERSONALE SOC. AIR DOLOMITI' }, 'air-dolomiti: flight in Italy'],
  [{ ...AIR, who: 'PERSONALE ENAV APT TORINO' }, 'enav: flight in 001'],
  [{ ...AIR, region: 'Veneto', who: 'PERSONALE SOC. ENAV DI TREVISO AIRPORT' }, 'enav: flight in 026'],
  [{ ...AIR, who: 'PERSONALE SOC. ROSSI AEROPORTO DI MILANO MALPENSA' }, 'ROSSI: flight delays in 012'],
  [{ ...AIR, who: 'PERSONALE SOC. AEROPORTI DI ROMA' }, 'aeroporti-di-roma: flight delays in 058'],
  [{ ...AIR, who: 'PERSONALE SOC. ROSSI CARGO AEROPORTO DI PISA' }, 'left out'],
  [{ ...RAIL, who: 'PERSONALE SOC. TRENITALIA REGIONI LAZIO E UMBRIA' }, 'trenitalia: train in 12,10'],
  [{ ...PIEDMONT, who: 'PERSONALE SOC. TRENITALIA VENDITA E ASSISTENZA' }, 'trenitalia: train delays in 01'],
  [{ ...PIEDMONT, who: 'PERSONALE DI VENDITA E DI BORDO SOC. TRENITALIA' }, 'trenitalia: train in 01'],
  [{ ...PIEDMONT, who: 'PERSONALE SOC. TRENITALIA VENDITA E PINCOPALLO' }, 'trenitalia: train in 01'],
  [{ ...PIEDMONT, who: 'PERSONALE MANUTENZIONE SOC. RFI' }, 'rfi: train in 01'],
  [{ ...ITALY, sector: 'Taxi', who: 'TITOLARI DI LICENZA TAXI' }, 'all: taxi in Italy'],
  [{ ...ITALY, sector: 'Marittimo', who: 'LAVORATORI PORTUALI' }, 'all: ferry delays in Italy'],
  [{ ...ITALY, sector: 'Trasporto merci', who: 'PERSONALE SOC. ROSSI' }, 'left out'],
  [{ ...MULTI, who: 'PERSONALE IMPRESE DEL COMPARTO FERROVIARIO' }, 'all: train in Italy'],
  [{ ...MULTI, who: 'PERSONALE DEI SETTORI AEREO E MARITTIMO' }, 'all: flight ferry in Italy'],
  [{ ...MULTI, who: 'PERSONALE APPALTI FERROVIARI E PULIZIE' }, 'left out'],
  [{ ...MULTI, who: 'SETTORI PUBBLICI E PRIVATI' }, 'all: train metro bus tram flight ferry taxi in Italy'],
  [
    { ...MULTI, who: 'SCIOPERO PLURISETTORIALE SETTORI PUBBLICI E PRIVATI', hours: 'SETTORE AEREO: 4 ORE' },
    'all: flight in Italy',
  ],
  [{ ...OF_ALL, who: `${OF_ALL.who} CON ESCLUSIONE DEL SETTORE TRASPORTI` }, 'all: nothing in Italy'],
  [
    {
      ...OF_ALL,
      hours: '24 ORE - AEREO: DALLE 10.00 ALLE 14.00',
      note: 'ART. 2 L. 146/90 - ESCLUSI TPL E TRASPORTO AEREO',
    },
    'all: train ferry taxi in Italy',
  ],
  [
    { ...OF_ALL, note: 'ADESIONE OS ESEMPIO CON ESCLUSIONE DEL TPL' },
    'all: train metro bus tram flight ferry taxi in Italy',
  ],
  [{ ...OF_ALL, note: 'SETTORE TRASPORTI ESCLUSO' }, 'all: nothing in Italy'],
  [
    { ...OF_ALL, note: 'ESCLUSO IL SETTORE TRASPORTI - ADESIONE OS ESEMPIO PER IL TPL' },
    'all: metro bus tram in Italy',
  ],
]
