// The provider's JSON Lines, down to the last row of each notice. Every row is checked, however old.
import type { Steps } from '@/lib/steps'
import type { Day } from '@/lib/time/days'
import { FeedError } from './feedError'
import { dayIn, flagIn, idIn, withPlainKeys } from './rowFields'
import { checkShape, isFilled, noteShape, unseenShape, type Fields } from './shape'
import { salvagedRows, toUnread, type UnreadRow } from './unreadRows'

const MAX_INVALID_SHARE = 0.05
/** Far more than 32 MB of real rows, and a bound on the work for a file of tiny lines. */
const MAX_LINES = 500_000
const LINES_IN_STEP = 500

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

function parseLine(line: string): Fields | null {
  try {
    const value: unknown = JSON.parse(line)
    return typeof value === 'object' && value !== null ? (value as Fields) : {}
  } catch {
    return null
  }
}

const isOptionalText = (field: unknown) => typeof field === 'string' || field === null || field === undefined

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

/** Where each line ends. The lines themselves are cut one at a time, so that the file is never held twice. */
function lineEndsOf(text: string): number[] {
  const ends = []
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1))
    if (ends.push(at) > MAX_LINES) throw new FeedError('invalidRows', `over ${MAX_LINES} lines`)
  ends.push(text.length)
  return ends
}

/** Throws a FeedError for a file that is refused whole, which does not depend on `isWanted`. */
export function* readRows(text: string, isWanted: (row: CalendarRow) => boolean): Steps<Rows> {
  const ends = lineEndsOf(text)
  const shape = unseenShape()
  const rows = new Map<string, CalendarRow>()
  const firstDays = new Map<string, Day>()
  const unread = new Map<string | UnreadRow, UnreadRow>()
  const faults: string[] = []
  let linesNotJson = 0

  function skip(index: number, fault: string, spoilt: Fields[]): void {
    faults.push(`line ${index + 1}: ${fault}`)
    for (const remains of spoilt.map(toUnread)) if (remains) unread.set(remains.id || remains, remains)
  }

  function skipNotJson(line: string, index: number): void {
    const isCutOff = index === ends.length - 1 && !line.trimEnd().endsWith('}')
    if (isCutOff || ++linesNotJson > ends.length * MAX_INVALID_SHARE)
      throw new FeedError('notJson', `line ${index + 1}`)
    shape.rows++
    skip(index, 'not JSON', salvagedRows(line))
  }

  function readLine(line: string, index: number): void {
    if (line[0] !== '{' && !isFilled(line)) return
    let fields = parseLine(line)
    if (!fields) return skipNotJson(line, index)
    let row = 'modalita' in fields ? toRow(fields) : 'modalita'
    if (typeof row === 'string') row = toRow((fields = withPlainKeys(fields)))
    noteShape(shape, fields)
    if (typeof row === 'string') return skip(index, row, [fields])
    firstDays.set(row.id, row.first)
    if (isWanted(row)) rows.set(row.id, row)
    else rows.delete(row.id)
    if (unread.size > 0) unread.delete(row.id)
  }
  for (let index = 0, start = 0; index < ends.length; start = ends[index++]! + 1) {
    readLine(text.slice(start, ends[index]), index)
    if (index % LINES_IN_STEP === LINES_IN_STEP - 1) yield
  }

  checkShape(shape, firstDays.size + faults.length)
  if (faults.length > shape.rows * MAX_INVALID_SHARE)
    throw new FeedError('invalidRows', `${faults.length} of ${shape.rows}, the first on ${faults[0]}`)
  return { rows: [...rows.values()], firstDays, unread: [...unread.values()], faults }
}
