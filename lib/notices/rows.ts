// The provider's JSON Lines, down to the last row of each passenger notice in a range of days.
import * as z from 'zod'
import { memoByKey } from '@/lib/memo'
import { parseDay, type Day } from '@/lib/time/days'
import { FeedError } from './feedError'
import { noticeNumber } from './links'
import { mayConcernPassengers } from './trade'

const MAX_INVALID_SHARE = 0.05
/** Far more than 32 MB of real rows, and a bound on the work for a file of tiny lines. */
const MAX_LINES = 500_000

const rowSchema = z.object({
  settore: z.string(),
  azienda: z.string(),
  sindacato: z.string().nullish(),
  ambito_geografico: z.string(),
  modalita: z.string().nullish(),
  dettagli_link: z.string(),
  revocato: z.union([z.boolean(), z.stringbool()]),
})

/** The id is a number wherever it can be, since sets of numbers are much faster. */
type Header = { id: string | number; first: Day; last: Day }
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

function headerOf(fields: Fields): Header {
  const id = typeof fields.dettagli_link === 'string' ? noticeNumber(fields.dettagli_link) : ''
  return {
    id: String(+id) === id ? +id : id,
    first: dayIn(fields.data_dal_iso),
    last: dayIn(fields.data_al_iso),
  }
}

const [OPEN_BRACE, CLOSE_BRACE, QUOTE, RETURN] = [0x7b, 0x7d, 0x22, 0x0d]

/** The day of the `"key": "YYYY-MM-DD"` pair that comes after `from`, or NaN. */
function dayAfter(line: string, key: string, from: number): Day {
  const at = line.indexOf(key, from) + key.length
  const start = at + (line.charCodeAt(at) === QUOTE ? 1 : 2)
  return at > from ? parseDay(line.slice(start, start + 10)) : NaN
}

/**
 * Nine rows in ten ended long ago, and need only their link and dates, which are found without parsing them.
 * Any other line gives null and is parsed whole: one that is cut off, joined to another or laid out differently too.
 */
function skim(line: string, range: DayRange): Header | null {
  const link = line.indexOf('_link":')
  if (link < 0) return null
  const linkEnd = line.indexOf('",', link)
  const last = dayAfter(line, '_al_iso":', linkEnd)
  const first = last < range.from ? last : dayAfter(line, '_dal_iso":', linkEnd)
  if (!(last < range.from || (first > range.to && first <= last))) return null
  const end = line.length - (line.charCodeAt(line.length - 1) === RETURN ? 2 : 1)
  if (line.charCodeAt(0) !== OPEN_BRACE || line.charCodeAt(end) !== CLOSE_BRACE || line.includes('{', 1))
    return null
  const id = +line.slice(line.lastIndexOf('/', linkEnd) + 1, linkEnd)
  return id > 0 ? { id, first, last } : null
}

export function readRows(text: string, range: DayRange): Rows {
  const lines = text.split('\n', MAX_LINES + 1)
  if (lines.length > MAX_LINES) throw new FeedError('invalidRows', `over ${MAX_LINES} lines`)
  const settled = new Set<Header['id']>()
  const rows: Row[] = []
  const invalidLines: number[] = []
  let count = 0
  let lastNoticeDay = -Infinity
  let nextUnreadDay = Infinity

  /** Null for an invalid row. A passenger notice in the range is added to `rows`. */
  function readWhole(line: string, lineNumber: number): Header | null {
    const fields = parseLine(line, lineNumber)
    const header = headerOf(fields)
    const { id, first, last } = header
    if (id === '' || !(first <= last)) return null
    const isOtherTrade = typeof fields.settore === 'string' && !mayConcernPassengers(fields.settore)
    if (isOtherTrade || last < range.from || first > range.to || settled.has(id)) return header
    const { data } = rowSchema.safeParse(fields)
    if (data) rows.push(Object.assign(data, { id: String(id), first, last }))
    return data ? header : null
  }

  // Backwards, so that the first valid row met for a notice is the one that wins.
  for (let index = lines.length - 1; index >= 0; index--) {
    const line = lines[index]!
    const skimmed = skim(line, range)
    if (!skimmed && line.trim() === '') continue
    count++
    const header = skimmed ?? readWhole(line, index + 1)
    if (!header) {
      invalidLines.push(index + 1)
      continue
    }
    settled.add(header.id)
    const { first } = header
    if (first > range.to && first < nextUnreadDay) nextUnreadDay = first
    if (first <= range.to && first > lastNoticeDay) lastNoticeDay = first
  }

  const skipped = invalidLines.length
  if (skipped > count * MAX_INVALID_SHARE) {
    throw new FeedError('invalidRows', `${skipped} of ${count}, the first on line ${invalidLines.at(-1)}`)
  }
  const orNull = (day: Day) => (Number.isFinite(day) ? day : null)
  return { rows, skipped, lastNoticeDay: orNull(lastNoticeDay), nextUnreadDay: orNull(nextUnreadDay) }
}
