// A file can be valid row by row and still no longer mean what it did.
import { FeedError } from './feedError'
import { hasTransportTag } from './trade'

export type Fields = Record<string, unknown>

export const isFilled = (field: unknown): field is string => typeof field === 'string' && field.trim() !== ''

/** From this many rows on, what all of them lack is no coincidence. */
const SOME_ROWS = 20
const MANY_ROWS = 200

/** A few notices may well have no text or no union. */
const JUDGED_FROM = {
  settore: SOME_ROWS,
  azienda: SOME_ROWS,
  ambito_geografico: SOME_ROWS,
  dettagli_link: SOME_ROWS,
  modalita: MANY_ROWS,
  sindacato: MANY_ROWS,
}

/** Edits give the calendar's notices 1.3 rows each. */
const MAX_ROWS_PER_NOTICE = 10

type Field = keyof typeof JUDGED_FROM

/** What the rows so far have had. */
type Shape = { rows: number; blankFields: Field[]; hasTransport: boolean }

export const unseenShape = (): Shape => ({
  rows: 0,
  blankFields: Object.keys(JUDGED_FROM) as Field[],
  hasTransport: false,
})

export function noteShape(shape: Shape, row: Fields): void {
  shape.rows++
  if (shape.blankFields.length > 0)
    shape.blankFields = shape.blankFields.filter((name) => !isFilled(row[name]))
  shape.hasTransport ||= isFilled(row.settore) && hasTransportTag(row.settore)
}

/** Throws a FeedError for a file whose shape has changed. */
export function checkShape({ rows, blankFields, hasTransport }: Shape, noticeCount: number): void {
  const blank = blankFields.find((name) => rows >= JUDGED_FROM[name])
  if (blank) throw new FeedError('changedShape', `no row has ${blank}`)
  if (rows >= SOME_ROWS && rows > noticeCount * MAX_ROWS_PER_NOTICE)
    throw new FeedError('changedShape', `the links of ${rows} rows give ${noticeCount} notices`)
  if (rows >= MANY_ROWS && !hasTransport)
    throw new FeedError('changedShape', 'no settore is one of transport')
}
