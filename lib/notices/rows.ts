// The provider's JSON Lines, down to the last row of each passenger notice in a range of days.
import * as z from 'zod'
import { memoByKey } from '@/lib/memo'
import { parseDay, type Day } from '@/lib/time/days'
import { FeedError } from './feedError'
import { noticeNumber } from './links'
import { mayConcernPassengers } from './trade'

const MAX_INVALID_SHARE = 0.05

const rowSchema = z.object({
  settore: z.string(),
  azienda: z.string(),
  sindacato: z.string().nullish(),
  ambito_geografico: z.string(),
  modalita: z.string().nullish(),
  dettagli_link: z.string(),
  revocato: z.union([z.boolean(), z.stringbool()]),
})

export type Row = z.infer<typeof rowSchema> & { id: string; first: Day; last: Day }
export type DayRange = { from: Day; to: Day }

export type Rows = {
  rows: Row[]
  skipped: number
  /** The first day of the latest notice of any trade, up to the end of the range. */
  lastNoticeDay: Day | null
  /** The first day of the earliest notice after the range. */
  nextUnreadDay: Day | null
}

type Fields = Record<string, unknown>

function parseLine(line: string, lineNumber: number): Fields {
  let value: unknown
  try {
    value = JSON.parse(line)
  } catch {
    throw new FeedError('notJson', `line ${lineNumber}`)
  }
  if (typeof value !== 'object' || value === null) return {}
  if ('dettagli_link' in value && 'data_dal_iso' in value) return value
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key.trim().toLowerCase(), field]))
}

const dayIn = memoByKey((field: unknown): Day =>
  typeof field === 'string'
    ? parseDay(
        field
          .trim()
          .replace(/[T ].*/i, '')
          .replace(/[/.]/g, '-'),
      )
    : NaN,
)

export function readRows(text: string, range: DayRange): Rows {
  const lines = text.split('\n')
  const settled = new Set<string>()
  const rows: Row[] = []
  let count = 0
  let skipped = 0
  let lastNoticeDay = -Infinity
  let nextUnreadDay = Infinity
  let firstInvalidLine = 0

  // Backwards, so that the first valid row met for a notice is the one that wins.
  for (let index = lines.length - 1; index >= 0; index--) {
    const line = lines[index]!
    if (line.length < 200 && line.trim() === '') continue
    count++
    const fields = parseLine(line, index + 1)
    const id = typeof fields.dettagli_link === 'string' ? noticeNumber(fields.dettagli_link) : ''
    const first = dayIn(fields.data_dal_iso)
    const last = dayIn(fields.data_al_iso)
    let isValid = id !== '' && first <= last
    if (isValid && settled.has(id)) continue

    const isInRange = last >= range.from && first <= range.to
    if (
      isValid &&
      isInRange &&
      (typeof fields.settore !== 'string' || mayConcernPassengers(fields.settore))
    ) {
      const { data } = rowSchema.safeParse(fields)
      if (data) rows.push(Object.assign(data, { id, first, last }))
      else isValid = false
    }
    if (!isValid) {
      skipped++
      firstInvalidLine = index + 1
      continue
    }
    settled.add(id)
    if (first > range.to) nextUnreadDay = Math.min(nextUnreadDay, first)
    else if (first > lastNoticeDay) lastNoticeDay = first
  }

  if (skipped > count * MAX_INVALID_SHARE) {
    throw new FeedError('invalidRows', `${skipped} of ${count}, the first on line ${firstInvalidLine}`)
  }
  const orNull = (day: Day) => (Number.isFinite(day) ? day : null)
  return { rows, skipped, lastNoticeDay: orNull(lastNoticeDay), nextUnreadDay: orNull(nextUnreadDay) }
}
