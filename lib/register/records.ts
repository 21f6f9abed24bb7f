// One record becomes the reader's input, and so a strike.
import { without } from '@/lib/lists'
import { readRow, rowToStrike } from '@/lib/notices/strikes'
import type { parseText } from '@/lib/notices/text'
import { stopsOthers } from '@/lib/strikes/companyKeys'
import type { MinistryRecord, Mode } from '@/lib/strikes/model'
import { isoDate } from '@/lib/time/days'
import { excluding, limited } from './bounds'
import { limitOf, movesNoVehicle, splitCategoria } from './categoria'
import type { RecordStrike } from './model'
import { GENERAL, rowsOf, typesIn, type RegisterRow } from './rows'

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
  const remarks = [who.exclusion, ...remarksIn(record.note)].map((text) => text.replace(/^[\s(*,-]+|\*/g, ''))
  const joining = remarks.filter((text) => /^ADE[SR]I/i.test(text))
  const exclusions = without(remarks, joining).filter((text) => /ESCLUS|ECCE[TZ]|TRANNE|\bNON\b/i.test(text))
  // A union may join for the very type that the caller spares.
  const joinedFor = joining.flatMap((text) =>
    typesIn(/ PER (.*)/i.exec(text.replace(/ESCLUS.*/i, ''))?.[1] ?? ''),
  )
  const limit = limitOf(who)
  return {
    ...rowsOf(record, who),
    who,
    kept: joinedFor.flatMap(({ modes }) => modes),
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
  const { rows, moved, who, kept, limit, exclusion } = inputOf(record)
  return rows.flatMap((row, index) => {
    const read = (modalita: string) => readRow({ ...row, last: row.first, modalita }, parse)
    const wide = rowToStrike(row, readAt, parse)
    const ownDay = index === 0 ? moved : []
    if (!wide || (ownDay.length > 0 && without(wide.modes, ownDay).length === 0)) return []
    const isGeneral = row.settore === GENERAL.settore
    // Whichever of them strike, track staff and air traffic control may stop everything.
    const stopsAll = isGeneral || wide.companies.some(stopsOthers)
    const part = limit && !stopsAll ? read(limit) : null
    const freed = exclusion || wide.exclusionText ? read(exclusion) : null
    const allModes = freed?.trade.modes ?? wide.modes
    const strike = excluding(part ? limited(wide, part.text) : wide, {
      exclusions: [],
      exclusionText: null,
      ...freed?.text,
      excludedModes: [...without(allModes, [...(freed?.text.modes ?? allModes), ...kept]), ...ownDay],
    })
    const { id, modes } = strike
    const order = orderIn(record.note, modes)
    const isAside = !stopsAll && movesNoVehicle(who)
    const { categoria, modalita: hours, note, isRevoked, announcedOn, receivedAt } = record
    return {
      ...strike,
      companyName: who.company,
      announcedAt: announcedOn === null ? null : isoDate(announcedOn),
      indirect: (strike.indirect && !part?.text.namesCrew) || isAside || order === 'postpones',
      order: order ?? undefined,
      records: [{ id, who: categoria, hours, note: note || null, order, isRevoked }],
      receivedAt,
      isGeneral,
      excludedModes: without(allModes, modes),
    }
  })
}
