// A record as the calendar would have written it. Nothing here reads hours.
import hash from '@emotion/hash'
import { without } from '@/lib/lists'
import { SECTOR_MODES } from '@/lib/notices/companies'
import type { CalendarRow } from '@/lib/notices/rows'
import type { Days } from '@/lib/strikes/hours'
import type { Mode } from '@/lib/strikes/model'
import { RECORD_ID_PREFIX } from '@/lib/strikes/notices'
import { dayFrom, partsOf, type Day } from '@/lib/time/days'
import { areaOf, type Categoria } from './categoria'

export type RegisterRow = Days & {
  settore: string
  categoria: string
  modalita: string
  note: string
  sindacati: string
  /** Its province or region, or null for "Italia". */
  place: string | null
  isRevoked: boolean
  announcedOn: Day | null
  receivedAt: string
}

/** The types of transport, as the register names them and as the calendar tags them. */
const TYPES = [
  { words: /(?<!APPALTI |APP\. )FERROV|\bFSI?\b|\bTREN/i, tag: 'ferroviario', modes: SECTOR_MODES.rail },
  { words: /\bTPL\b|PUBBLICO LOCALE|AUTOFERRO/i, tag: 'pubblico locale', modes: SECTOR_MODES.local },
  { words: /\bAERE[OI]\b/i, tag: 'aereo', modes: SECTOR_MODES.air },
  { words: /MARITT/i, tag: 'marittimo', modes: SECTOR_MODES.sea },
  { words: /\bTAXI\b/i, tag: 'taxi', modes: SECTOR_MODES.taxi },
]

export const typesIn = (text: string) => TYPES.filter(({ words }) => words.test(text))

const forTypes = (types: typeof TYPES) => ({
  settore: types.map(({ tag }) => `Trasporto ${tag}`).join(),
  azienda: types.map(({ tag }) => `Aziende trasporto ${tag}`).join(),
})

const IS_WIDE = /generale|plurisettoriale/i
export const GENERAL = { settore: 'Generale', azienda: 'TUTTE LE CATEGORIE PUBBLICHE E PRIVATE' }
const ALL_WORKERS = /PUBBLIC\w+,? (?:ED? )?PRIVAT|TUTT\w+ (?:I|LE) (?:SETTORI|CATEGORIE|COMPARTI|LAVORATORI)/

/** The sector and company fields that the calendar would have. */
function tradeOf({ settore, modalita }: RegisterRow, { staff, company, rest }: Categoria) {
  if (/taxi/i.test(settore)) return { settore, azienda: 'TAXI' }
  if (!IS_WIDE.test(settore)) return { settore, azienda: company }
  const byHours = typesIn(modalita.replace(/ESCLUS.*/i, ''))
  // A strike that calls itself multi-sector lists its sectors in its hours.
  const listsSectors = /PLURISETTORIALE/.test(company) && byHours.length > 0
  if (/generale/i.test(settore + company) || (ALL_WORKERS.test(company) && !listsSectors)) return GENERAL
  const named = typesIn(`${staff} ${company} ${rest}`)
  const types = named.length > 0 ? named : byHours
  if (types.length === 0)
    return {
      settore: /TRASPORT[IO]\b(?! MERCI)/.test(company) ? `${settore} trasporti` : settore,
      azienda: company,
    }
  // As in the calendar, the railways' strikes carry the local tag too.
  return named.length === 1 && named[0] === TYPES[0]
    ? { ...forTypes(TYPES.slice(0, 2)), azienda: company }
    : { ...forTypes(types), ...(named.length === 1 && { azienda: company }) }
}

const DATE = /\b(\d\d?)\/(\d\d?)\b(?:\/\d+)?/g
const NEXT_PART = /(?:;|\s[-/])\s*(?=(?:\d\d?\/\d\d?\S* )?(?!DALLE)[A-Z*])/i
const LEADING_DATE = /^\d\d?\/\d\d?\S*/
/** A date further off than this is a slip, or that of a strike that was postponed. */
const OWN_DAY_WITHIN = 7

function datesIn(text: string, near: Day): Day[] {
  const { year, month } = partsOf(near)
  return [...text.matchAll(DATE)].map(([, date, inMonth]) =>
    dayFrom(year + Math.round((month - Number(inMonth)) / 12), Number(inMonth), Number(date)),
  )
}

/** One type's part of some hours. "1/2 FERROVIARIO … - 2/2 TPL …" is a strike on each day. */
function partOf(text: string, { first, last }: Days) {
  const types = /ESCLUS/i.test(text) ? [] : typesIn(text.replace(LEADING_DATE, '').split(/[:\d]/)[0]!)
  const dates = datesIn(text, first)
  const distances = dates.map((day) => Math.max(first - day, day - last))
  const isApart = (days: number) =>
    types.length > 0 &&
    dates.length > 0 &&
    distances.every((distance) => distance <= OWN_DAY_WITHIN && (distance >= days || LEADING_DATE.test(text)))
  // The day before or after may be only where a night's hours start or end.
  return {
    text,
    types,
    first: Math.min(...dates),
    last: Math.max(...dates),
    hasOwnDay: isApart(1),
    leaves: isApart(2),
  }
}

/** The row of a record, and one more for each type that has a day of its own. `moved` are the modes of those. */
export function rowsOf(record: RegisterRow, who: Categoria): { rows: CalendarRow[]; moved: Mode[] } {
  const { first, last, modalita, sindacati, place, settore } = record
  const id = `${RECORD_ID_PREFIX}${hash(JSON.stringify([record.receivedAt, record.categoria, modalita, sindacati, first]))}`
  const row = {
    ...tradeOf(record, who),
    id,
    first,
    last,
    modalita,
    sindacato: sindacati.replace(/\bOS[A-Z]\b\/? ?/gi, '').replace(/\s*[/+]+\s*/g, ', '),
    ambito_geografico: areaOf(who, place, /aereo/i.test(settore)),
    dettagli_link: '',
    revocato: record.isRevoked,
  }
  const parts = (IS_WIDE.test(settore) ? modalita.split(NEXT_PART) : []).map((text) => partOf(text, record))
  const ownRows = parts
    .filter(({ hasOwnDay }) => hasOwnDay)
    .map(({ text, types, ...part }, index) => ({
      ...row,
      ...forTypes(types),
      id: `${id}-${index + 1}`,
      first: part.first,
      last: part.last,
      modalita: text.replace(LEADING_DATE, ''),
    }))
  const staying = parts.filter(({ leaves }) => !leaves)
  const modesOf = (some: typeof parts) => some.flatMap(({ types }) => types.flatMap(({ modes }) => modes))
  if (staying.length < parts.length) row.modalita = staying.map(({ text }) => text).join('; ')
  return { rows: [row, ...ownRows], moved: without(modesOf(parts), modesOf(staying)) }
}
