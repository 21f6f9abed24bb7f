// Shorthand for tests: notices in, and readable hours out.
import { readFeed } from '@/lib/notices'
import { lanesOf } from '@/lib/strikes/lanes'
import { segmentsOn } from '@/lib/strikes/timeline'
import { parseDay, parseMinutes } from '@/lib/time/days'
import { romeInstant, romeTime } from '@/lib/time/rome'
import { travelSchema } from '@/lib/travel/model'
import { endTime } from '@/lib/wording/hours'
import { toFeed } from '@/scripts/lib/samples'

/** An ordinary Friday. */
export const FRIDAY = parseDay('2027-03-12')

export const at = (time, day = FRIDAY) => romeInstant(day, parseMinutes(time))

export const GENERAL = {
  sector: 'Generale nazionale',
  company: 'TUTTI I SETTORI PUBBLICI E PRIVATI',
  area: 'NAZIONALE',
}
export const RAIL = { sector: 'Trasporto ferroviario', company: 'TRENITALIA', area: 'NAZIONALE' }
export const AIR = { sector: 'Trasporto aereo', company: 'ESEMPIO AIRWAYS', area: 'NAZIONALE' }
export const ALL_LOCAL = { company: 'AZIENDE DEL SETTORE', area: 'NAZIONALE' }
export const ATAC = { company: 'ATAC', area: 'ROMA' }
export const BUSES = { company: 'AUTOLINEE ESEMPIO', area: 'LECCE' }
export const WITH_WINDOW = { text: 'dalle 8.45 alle 15.00 e dalle 18.00 a fine servizio' }

/** A feed of ATM Milano notices on FRIDAY, numbered from 1, with the given differences. */
export const feedOf = (...samples) =>
  toFeed(samples.map((sample, index) => ({ id: index + 1, first: FRIDAY, ...sample })))

/** With a notice of another trade four weeks on, as a fresh calendar always has. */
export const freshFeedOf = (...samples) =>
  feedOf(...samples, { id: 999, sector: 'Scuola', first: FRIDAY + 28 })

export const strikesOf = (...samples) => readFeed(feedOf(...samples), at('06:00')).strikes

export const strikeOf = (sample) => strikesOf(sample)[0]

export const travelOf = (travel = {}) => travelSchema.parse({ regionCodes: ['03'], ...travel })

export const TOWNS = {
  milan: { name: 'Milano', provinceCode: '015' },
  monza: { name: 'Monza', provinceCode: '108' },
  rome: { name: 'Roma', provinceCode: '058' },
  bologna: { name: 'Bologna', provinceCode: '037' },
  florence: { name: 'Firenze', provinceCode: '048' },
  pisa: { name: 'Pisa', provinceCode: '050' },
  salerno: { name: 'Salerno', provinceCode: '065' },
  palermo: { name: 'Palermo', provinceCode: '082' },
  venice: { name: 'Venezia', provinceCode: '027' },
}

export { FRESH } from '@/lib/answers/doubt'

const MARKS = { risk: '', unknown: '?', guaranteed: '+', usual: '~' }

/** "08:45-15:00 +15:00-18:00": no mark for at risk, + guaranteed, ~ usually guaranteed, ? unknown. */
export const drawn = (segments) =>
  segments.map(({ kind, start, end }) => `${MARKS[kind]}${romeTime(start)}-${endTime(end)}`).join(' ')

export const hoursOf = (strike, mode = strike.modes[0], day = FRIDAY) =>
  drawn(
    segmentsOn(
      lanesOf(strike).filter((lane) => lane.covers.modes.includes(mode)),
      day,
    ),
  )

/** A record in the specification's own shape. */
export const recordOf = (record = {}) => ({
  id: 's-1',
  sector: 'metro',
  companyName: 'ATM Milano',
  companyId: null,
  unions: 'Sindacato Esempio',
  scope: 'regional',
  regionCodes: ['03'],
  provinceCodes: [],
  startAt: '2027-03-12T08:45:00+01:00',
  endAt: '2027-03-12T15:00:00+01:00',
  allDay: false,
  guaranteeWindows: [],
  status: 'scheduled',
  revokedAt: null,
  noticeUrl: 'https://example.org/notice/1',
  announcedAt: '2027-02-20',
  sourceUpdatedAt: '2027-02-21T10:00:00Z',
  ...record,
})

export const recordsOf = (...records) => JSON.stringify(records.map(recordOf))
