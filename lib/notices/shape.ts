// A file can be valid row by row and still no longer mean what it did.
import { FeedError } from './feedError'
import { hasTransportTag } from './trade'

export type Fields = Record<string, unknown>

export const isFilled = (field: unknown): field is string => typeof field === 'string' && field.trim() !== ''

/** From this many rows on, what all of them lack is no coincidence. */
export const SOME_ROWS = 20
export const MANY_ROWS = 200

/** What the rows so far have had. `blankFields` holds each with the number of rows from which it counts. */
type Shape = { rows: number; blankFields: [string, number][]; hasTransport: boolean }

export const unseenShape = (judgedFrom: Record<string, number>): Shape => ({
  rows: 0,
  blankFields: Object.entries(judgedFrom),
  hasTransport: false,
})

export function noteShape(shape: Shape, row: Fields): void {
  shape.rows++
  if (shape.blankFields.length > 0)
    shape.blankFields = shape.blankFields.filter(([name]) => !isFilled(row[name]))
  shape.hasTransport ||= isFilled(row.settore) && hasTransportTag(row.settore)
}

/** Throws a FeedError for a file whose shape has changed. */
export function checkShape({ rows, blankFields, hasTransport }: Shape): void {
  const blank = blankFields.find(([, judgedFrom]) => rows >= judgedFrom)
  if (blank) throw new FeedError('changedShape', `no row has ${blank[0]}`)
  if (rows >= MANY_ROWS && !hasTransport)
    throw new FeedError('changedShape', 'no settore is one of transport')
}
