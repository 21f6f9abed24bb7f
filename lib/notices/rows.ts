// The provider's JSON Lines, down to the last row of each notice. Every row is checked, however old.
import type { Steps } from '@/lib/steps'
import type { Day } from '@/lib/time/days'
import { FeedError } from './feedError'
import { readLines } from './lines'
import { dayIn, flagIn, idIn, isOptionalText } from './rowFields'
import { isFilled, MANY_ROWS, SOME_ROWS, type Fields } from './shape'
import { toUnread, type UnreadRow } from './unreadRows'

/** Edits give the calendar's notices 1.3 rows each. */
const MAX_ROWS_PER_NOTICE = 10

/** A few notices may well have no text or no union. */
const JUDGED_FROM = {
  settore: SOME_ROWS,
  azienda: SOME_ROWS,
  ambito_geografico: SOME_ROWS,
  dettagli_link: SOME_ROWS,
  modalita: MANY_ROWS,
  sindacato: MANY_ROWS,
}

export type CalendarRow = {
  id: string
  first: Day
  last: Day
  settore: string
  azienda: string
  sindacato?: string | null
  ambito_geografico: string
  modalita?: string | null
  dettagli_link: string
  revocato: boolean
}

export type Rows = {
  /** The last valid row of each notice, if it is wanted. */
  rows: CalendarRow[]
  /** By the number of every notice, of every trade. */
  firstDays: Map<string, Day>
  unread: UnreadRow[]
  /** The line and field of each invalid row. */
  faults: string[]
}

/** The row, or the name of the field that spoils it. A schema would cost several times the parse. */
function toRow(fields: Fields): CalendarRow | string {
  const id = idIn(fields)
  const first = dayIn(fields.data_dal_iso)
  const last = fields.data_al_iso === fields.data_dal_iso ? first : dayIn(fields.data_al_iso)
  const revocato = flagIn(fields.revocato)
  if (id === '') return 'dettagli_link'
  if (!(first <= last)) return 'data_dal_iso or data_al_iso'
  if (revocato === undefined) return 'revocato'
  if (!isFilled(fields.settore)) return 'settore'
  if (typeof fields.azienda !== 'string') return 'azienda'
  if (typeof fields.ambito_geografico !== 'string') return 'ambito_geografico'
  if (!isOptionalText(fields.modalita)) return 'modalita'
  if (!isOptionalText(fields.sindacato)) return 'sindacato'
  const row = fields as CalendarRow
  row.id = id
  row.first = first
  row.last = last
  row.revocato = revocato
  return row
}

/** Throws a FeedError for a file that is refused whole, which does not depend on `isWanted`. */
export function* readRows(text: string, isWanted: (row: CalendarRow) => boolean): Steps<Rows> {
  const rows = new Map<string, CalendarRow>()
  const firstDays = new Map<string, Day>()
  const unread = new Map<string | UnreadRow, UnreadRow>()
  const { faults, count } = yield* readLines(text, {
    judgedFrom: JUDGED_FROM,
    toRow,
    onRow(row) {
      firstDays.set(row.id, row.first)
      if (isWanted(row)) rows.set(row.id, row)
      else rows.delete(row.id)
      if (unread.size > 0) unread.delete(row.id)
    },
    onSpoilt(fields) {
      const remains = toUnread(fields)
      if (remains) unread.set(remains.id || remains, remains)
    },
  })
  if (count >= SOME_ROWS && count > (firstDays.size + faults.length) * MAX_ROWS_PER_NOTICE)
    throw new FeedError('changedShape', `the links of ${count} rows give ${firstDays.size} notices`)
  return { rows: [...rows.values()], firstDays, unread: [...unread.values()], faults }
}
