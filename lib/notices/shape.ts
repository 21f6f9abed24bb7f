// A file can be valid row by row and still no longer mean what it did.
import { FeedError } from './feedError'
import { mayConcernPassengers } from './trade'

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

/** Throws a FeedError for a file whose shape has changed. */
export function checkShape(rows: Fields[], noticeCount: number): void {
  for (const [name, judgedFrom] of Object.entries(JUDGED_FROM)) {
    if (rows.length >= judgedFrom && !rows.some((row) => isFilled(row[name])))
      throw new FeedError('changedShape', `no row has ${name}`)
  }
  if (rows.length >= SOME_ROWS && rows.length > noticeCount * MAX_ROWS_PER_NOTICE)
    throw new FeedError('changedShape', `the links of ${rows.length} rows give ${noticeCount} notices`)
  if (
    rows.length >= MANY_ROWS &&
    !rows.some(({ settore }) => isFilled(settore) && mayConcernPassengers(settore))
  )
    throw new FeedError('changedShape', 'no settore is one of transport')
}
