// Invented notices and records in the provider's formats. None of these strikes is real.
import { isoDate, type Day } from '@/lib/time/days'

export type Sample = {
  id: number
  first: Day
  last?: Day
  sector?: string
  company?: string
  unions?: string
  area?: string
  text?: string
  revoked?: boolean
}

function sampleRow({ id, first, last = first, ...sample }: Sample) {
  return {
    data: isoDate(first).split('-').reverse().join('-'),
    settore: sample.sector ?? 'Trasporto pubblico locale',
    azienda: sample.company ?? 'ATM MILANO',
    sindacato: sample.unions ?? 'Sindacato Esempio',
    ambito_geografico: sample.area ?? 'MILANO',
    modalita: sample.text ?? 'intera giornata',
    dettagli_link: `https://example.org/calendario-scioperi/dettaglio-sciopero/${id}`,
    revocato: sample.revoked ?? false,
    data_iso: isoDate(first),
    data_sort: isoDate(first),
    data_al_iso: isoDate(last),
    data_dal_iso: isoDate(first),
  }
}

export const toFeed = (samples: Sample[]): string =>
  samples.map((sample) => `${JSON.stringify(sampleRow(sample))}\n`).join('')

export type RecordSample = {
  first: Day
  last?: Day
  announced: Day
  received?: Day
  sector?: string
  who?: string
  unions?: string
  region?: string
  province?: string
  hours?: string
  note?: string
  revoked?: boolean
}

const writtenInFull = (day: Day) => isoDate(day).split('-').reverse().join('/')

function sampleRecord({ first, last = first, announced, received = announced, ...sample }: RecordSample) {
  const { region = 'Lombardia', province = sample.region ? 'Tutte' : 'Milano' } = sample
  return {
    stato: sample.revoked
      ? 'Revocato (include le azioni di revoca, sospensione e differimento)'
      : 'In Programma',
    inizio: writtenInFull(first),
    fine: writtenInFull(last),
    sindacati: sample.unions ?? 'OSR SINDACATO ESEMPIO',
    settore: sample.sector ?? 'Trasporto pubblico locale',
    categoria: sample.who ?? 'PERSONALE SOC. ATM DI MILANO',
    modalita: sample.hours ?? '24 ORE',
    rilevanza: region === 'Italia' ? 'Nazionale' : 'Locale',
    note: sample.note ?? null,
    data_proclamazione: writtenInFull(announced),
    regione: region,
    provincia: province,
    data_ricezione: `${writtenInFull(received)} 09:30`,
    inizio_iso: isoDate(first),
    fine_iso: isoDate(last),
  }
}

export const toRegister = (samples: RecordSample[]): string =>
  samples.map((sample) => `${JSON.stringify(sampleRecord(sample))}\n`).join('')

const written = (day: Day) => writtenInFull(day).slice(0, 5)

/** A busy month around `today`, with one of each kind of notice. */
export function sampleNotices(today: Day): Sample[] {
  const rail = { sector: 'Trasporto ferroviario', area: 'NAZIONALE' }
  const air = { sector: 'Trasporto aereo', area: 'NAZIONALE' }
  const general = {
    sector: 'Generale nazionale',
    company: 'TUTTI I SETTORI PUBBLICI E PRIVATI',
    area: 'NAZIONALE',
    first: today + 8,
  }
  const samples: Omit<Sample, 'id'>[] = [
    {
      first: today,
      text: 'metropolitana dalle 8.45 alle 15.00 e dalle 18.00 a fine servizio; superficie dalle 8.45 alle 15.00',
    },
    {
      ...air,
      first: today,
      company: 'ESEMPIO AIRWAYS',
      text: 'dalle ore 12.00 alle ore 16.00, esclusi i voli da e per Bari',
    },
    { first: today, company: 'ATAC', area: 'ROMA', text: 'dalle ore 8.30 alle ore 12.30', revoked: true },
    { first: today, company: 'GTT', area: 'TORINO', text: '4 ore, con orari da stabilire' },
    {
      ...rail,
      first: today + 1,
      last: today + 2,
      company: 'TRENITALIA',
      text: `dalle ore 21.00 del ${written(today + 1)} alle ore 21.00 del ${written(today + 2)}`,
    },
    { first: today + 1, company: 'ANM', area: 'NAPOLI', text: '24 ore' },
    {
      sector: 'Trasporto marittimo',
      first: today + 3,
      company: 'TRAGHETTI ESEMPIO',
      area: 'SICILIA',
      text: 'tutta la giornata, servizio garantito 6.00-9.00 e 18.00-21.00',
    },
    {
      ...air,
      first: today + 4,
      company: 'ESEMPIO HANDLING',
      area: 'VENEZIA',
      text: 'dalle 11.00 alle 15.00',
    },
    {
      sector: 'Taxi',
      first: today + 5,
      last: today + 7,
      company: 'TAXI',
      area: 'FIRENZE',
      text: 'dalle 10.00 alle 14.00',
    },
    {
      ...general,
      text: `intera giornata; ferrovie dalle 21.00 del ${written(today + 7)} alle 21.00 del ${written(today + 8)}; escluso il trasporto aereo`,
    },
    {
      ...general,
      unions: 'Unione Campione',
      text: 'intera giornata, tranne il trasporto aereo e ferroviario',
    },
    { ...rail, first: today + 16, company: 'TRENORD', area: 'LOMBARDIA', text: 'dalle 9.01 alle 17.00' },
    { sector: 'Scuola', first: today + 28, company: 'SCUOLE ESEMPIO', area: 'NAZIONALE' },
  ]
  return samples.map((sample, index) => ({ id: 9001 + index, ...sample }))
}

/** The ministry's side of `sampleNotices`, and two strikes that the calendar does not reach. */
export function sampleRecords(today: Day): RecordSample[] {
  return [
    { first: today, announced: today - 8, hours: '24 ORE: VARIE MODALITA' },
    {
      first: today + 8,
      announced: today - 20,
      sector: 'Generale',
      region: 'Italia',
      who: 'SCIOPERO GENERALE CATEGORIE PUBBLICHE E PRIVATE',
      hours: `24 ORE - FERROVIARIO: DALLE 21.00 DEL ${written(today + 7)} ALLE 21.00 DEL ${written(today + 8)}`,
      note: 'ESCLUSI I SETTORI AEREO E MARITTIMO',
    },
    {
      first: today + 38,
      announced: today - 1,
      sector: 'Ferroviario',
      region: 'Italia',
      who: 'PERSONALE SOC. TRENITALIA',
      hours: '8 ORE: DALLE 09.01 ALLE 17.00',
    },
    {
      first: today + 45,
      announced: today - 2,
      region: 'Lazio',
      province: 'Roma',
      who: 'PERSONALE SOC. ATAC DI ROMA',
      hours: '4 ORE: DALLE 08.30 ALLE 12.30',
    },
  ]
}
