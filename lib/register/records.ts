// One record becomes the reader's input, and so a strike. Nothing here reads hours.
import hash from '@emotion/hash'
import { intersects, without } from '@/lib/lists'
import { SECTOR_MODES } from '@/lib/notices/companies'

import type { CalendarRow } from '@/lib/notices/rows'
import { readRow, rowToStrike } from '@/lib/notices/strikes'
import type { parseText } from '@/lib/notices/text'
import { stopsOthers } from '@/lib/strikes/companyKeys'
import type { Days } from '@/lib/strikes/hours'
import type { MinistryRecord, Mode } from '@/lib/strikes/model'
import { RECORD_ID_PREFIX } from '@/lib/strikes/notices'
import { dayFrom, isoDate, partsOf, type Day } from '@/lib/time/days'
import { excluding, limited } from './bounds'
import { areaOf, limitOf, movesNoVehicle, splitCategoria, type Categoria } from './categoria'
import type { RecordStrike } from './model'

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
  {
    words: /(?<!APPALTI |APP\. )FERROV|\bFSI?\b|\bTREN/i,
    tag: 'Trasporto ferroviario',
    modes: SECTOR_MODES.rail,
  },
  {
    words: /\bTPL\b|PUBBLICO LOCALE|AUTOFERRO/i,
    tag: 'Trasporto pubblico locale',
    modes: SECTOR_MODES.local,
  },
  { words: /\bAERE[OI]\b/i, tag: 'Trasporto aereo', modes: SECTOR_MODES.air },
  { words: /MARITT/i, tag: 'Trasporto marittimo', modes: SECTOR_MODES.sea },
  { words: /\bTAXI\b/i, tag: 'Taxi', modes: SECTOR_MODES.taxi },
]
type Type = (typeof TYPES)[number]

const typesIn = (text: string) => TYPES.filter(({ words }) => words.test(text))

const forTypes = (types: Type[]) => ({
  settore: types.map(({ tag }) => tag).join(),
  azienda: types.map(({ tag }) => `Aziende ${tag}`).join(),
})

const IS_WIDE = /generale|plurisettoriale/i
const GENERAL = { settore: 'Generale', azienda: 'TUTTE LE CATEGORIE PUBBLICHE E PRIVATE' }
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
const LEADING_DATE = /^\d\d?\/\d\d?\S*/
/** A date further off than this is a slip, or that of a strike that was postponed. */
const OWN_DAY_WITHIN = 7

function datesIn(text: string, near: Day): Day[] {
  const { year, month } = partsOf(near)
  return [...text.matchAll(DATE)].map(([, date, inMonth]) =>
    dayFrom(year + Math.round((month - Number(inMonth)) / 12), Number(inMonth), Number(date)),
  )
}

/** "1/2 FERROVIARIO … - 2/2 TPL …" is a strike on each day. Null for a part that keeps to the record's days. */
function ownDays(part: string, { first, last }: Days): Days | null {
  const dates = datesIn(part, first)
  const isApart = LEADING_DATE.test(part) || dates.every((day) => day < first || day > last)
  const isNear = dates.every((day) => first - OWN_DAY_WITHIN <= day && day <= last + OWN_DAY_WITHIN)
  return dates.length > 0 && isApart && isNear
    ? { first: Math.min(...dates), last: Math.max(...dates) }
    : null
}

/** The row of a record, and one more for each type that has a day of its own. `moved` are the modes of those. */
function rowsOf(record: RegisterRow, who: Categoria): { rows: CalendarRow[]; moved: Mode[] } {
  const { first, last, modalita, sindacati, place, settore } = record
  const trade = tradeOf(record, who)
  const id = `${RECORD_ID_PREFIX}${hash(JSON.stringify([record.receivedAt, record.categoria, modalita, sindacati, first]))}`

  const row = {
    ...trade,
    id,
    first,
    last,
    modalita,
    sindacato: sindacati.replace(/\bOS[A-Z]\b\/? ?/gi, '').replace(/\s*[/+]+\s*/g, ', '),
    ambito_geografico: areaOf(who, place, /aereo/i.test(settore)),
    dettagli_link: '',
    revocato: record.isRevoked,
  }
  if (!IS_WIDE.test(settore)) return { rows: [row], moved: [] }
  const parts = modalita.split(/(?:;|\s[-/])\s*(?=(?:\d\d?\/\d\d?\S* )?(?!DALLE)[A-Z*])/i).map((text) => {
    const types = /ESCLUS/i.test(text) ? [] : typesIn(text.replace(LEADING_DATE, '').split(/[:\d]/)[0]!)
    return { text, types, days: types.length > 0 && ownDays(text, record) }
  })
  const apart = parts.filter(({ days }) => days)
  const staying = without(parts, apart)
  if (apart.length === 0) return { rows: [row], moved: [] }
  const rows = apart.map(({ text, types, days }, index) => ({
    ...row,
    ...forTypes(types),
    ...days,
    id: `${id}-${index + 1}`,
    modalita: text.replace(LEADING_DATE, ''),
  }))
  const moved = without(
    apart.flatMap(({ types }) => types),
    staying.flatMap(({ types }) => types),
  )
  return {
    rows: [{ ...row, modalita: staying.map(({ text }) => text).join('; ') }, ...rows],
    moved: moved.flatMap(({ modes }) => modes),
  }
}

/** A dash also stands inside a remark, so only one before a known opening ends it. */
const remarksIn = (note: string) =>
  note.split(
    /\s*[-;*][\s*]*(?=ADESION|ADERI|(?:CON |AD )?ESCLUS|ORDINANZA|ART\b|ASTENSIONE|BLOCCO|PER TPL|GARANTIT)/i,
  )

/** An order that was lifted, that brought the strike to this day, or that is for some of its types postpones nothing. */
function orderIn(note: string, modes: Mode[]): MinistryRecord['order'] {
  const order = remarksIn(note).find((remark) => /ORDINANZA/i.test(remark))
  if (!order || /SOSPE[NS]|REVOC|ANNULL|\bTAR\b/i.test(note)) return null
  if (/RIDU[CZ]|RIDOTT/i.test(note)) return 'shortens'
  const named = typesIn(order).flatMap((type) => type.modes)
  const isForAll = named.length === 0 || without(modes, named).length === 0
  return /DIFFERI/i.test(order) && isForAll && !/\bDAL\b|\bDALL'|SEGUITO|\bNON\b/i.test(order)
    ? 'postpones'
    : null
}

/** The reader's input for a record: its rows, and the texts that are read apart from its hours. */
export function inputOf(record: RegisterRow) {
  const who = splitCategoria(record.categoria)
  const exclusions = [who.exclusion, ...remarksIn(record.note)]
    .map((text) => text.replace(/^[\s(*,-]+|\*/g, ''))
    .filter((text) => /^(?:CON |AD? )?(?:ESCLUS|ECCE[TZ]|TRANNE)/i.test(text))
  const limit = limitOf(who)
  return {
    ...rowsOf(record, who),
    who,
    limit: limit && `solo ${limit}: intera giornata`,
    exclusion: exclusions.length > 0 ? `intera giornata. ${exclusions.join('. ')}` : '',
  }
}

/** None for a record of another trade. */
export function strikesOfRecord(
  record: RegisterRow,
  readAt: string,
  parse: typeof parseText,
): RecordStrike[] {
  const { rows, moved, who, limit, exclusion } = inputOf(record)
  return rows.flatMap((row, index) => {
    const read = (modalita: string) => readRow({ ...row, last: row.first, modalita }, parse)
    const wide = rowToStrike(row, readAt, parse)
    const ownDay = index === 0 ? moved : []
    if (!wide || (ownDay.length > 0 && without(wide.modes, ownDay).length === 0)) return []
    const isGeneral = row.settore === GENERAL.settore
    const part = limit && !isGeneral ? read(limit) : null
    const freed = read(exclusion)
    const allModes = freed?.trade.modes ?? wide.modes
    const strike = excluding(part ? limited(wide, part.text) : wide, {
      exclusions: [],
      exclusionText: null,
      ...freed?.text,
      excludedModes: [...without(allModes, freed?.text.modes ?? allModes), ...ownDay],
    })
    const { id, modes, companies } = strike
    const order = orderIn(record.note, modes)
    const isAside = movesNoVehicle(who) && !companies.some(stopsOthers)
    const isCrew = /NAVIGANTE|PILOTI|ASSISTENTI DI VOLO/.test(who.staff) && intersects(modes, ['flight'])
    const { categoria, modalita: hours, note, isRevoked, announcedOn, receivedAt } = record
    return {
      ...strike,
      companyName: who.company,
      announcedAt: announcedOn === null ? null : isoDate(announcedOn),
      indirect: (strike.indirect && !isCrew) || isAside || order === 'postpones',
      order: order ?? undefined,
      records: [{ id, who: categoria, hours, note: note || null, order, isRevoked }],
      receivedAt,
      isGeneral,
      excludedModes: without(allModes, modes),
    }
  })
}
