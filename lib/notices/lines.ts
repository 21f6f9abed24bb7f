// JSON Lines, with the guards that both of the provider's files must pass.
import type { Steps } from '@/lib/steps'
import { FeedError, MAX_FEED_BYTES } from './feedError'
import { withPlainKeys } from './rowFields'
import { checkShape, isFilled, noteShape, unseenShape, type Fields } from './shape'
import { salvagedRows } from './unreadRows'

const MAX_INVALID_SHARE = 0.05
/** Far more than 32 MB of real rows, and a bound on the work for a file of tiny lines. */
const MAX_LINES = 500_000
const LINES_IN_STEP = 500

/** Throws a FeedError for a file that is empty or too large. */
export function textOf(file: string): string {
  if (file.length > MAX_FEED_BYTES) throw new FeedError('tooLarge')
  if (!/\S/.test(file)) throw new FeedError('empty')
  return file.startsWith('\uFEFF') ? file.slice(1) : file
}

function parseLine(line: string): Fields | null {
  try {
    const value: unknown = JSON.parse(line)
    return typeof value === 'object' && value !== null ? (value as Fields) : {}
  } catch {
    return null
  }
}

/** Where each line ends. The lines themselves are cut one at a time, so that the file is never held twice. */
function lineEndsOf(text: string): number[] {
  const ends = []
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1))
    if (ends.push(at) > MAX_LINES) throw new FeedError('invalidRows', `over ${MAX_LINES} lines`)
  ends.push(text.length)
  return ends
}

type RowReader<Row> = {
  /** The fields that may not be blank throughout, each with the number of rows from which that counts. */
  judgedFrom: Record<string, number>
  /** The row, or the name of the field that spoils it. */
  toRow: (fields: Fields) => Row | string
  onRow: (row: Row) => void
  /** Hears what is left of an invalid row. */
  onSpoilt: (fields: Fields) => void
}

/** Counts the rows, and gives the line and field of each invalid one. Throws a FeedError for a file that is refused. */
export function* readLines<Row extends object>(
  text: string,
  { judgedFrom, toRow, onRow, onSpoilt }: RowReader<Row>,
): Steps<{ count: number; faults: string[] }> {
  const ends = lineEndsOf(text)
  const shape = unseenShape(judgedFrom)
  const faults: string[] = []
  let linesNotJson = 0

  function skip(index: number, fault: string, spoilt: Fields[]): void {
    faults.push(`line ${index + 1}: ${fault}`)
    spoilt.forEach(onSpoilt)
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
    if (typeof row === 'string') skip(index, row, [fields])
    else onRow(row)
  }
  for (let index = 0, start = 0; index < ends.length; start = ends[index++]! + 1) {
    readLine(text.slice(start, ends[index]), index)
    if (index % LINES_IN_STEP === LINES_IN_STEP - 1) yield
  }

  checkShape(shape)
  if (faults.length > shape.rows * MAX_INVALID_SHARE)
    throw new FeedError('invalidRows', `${faults.length} of ${shape.rows}, the first on ${faults[0]}`)
  return { count: shape.rows, faults }
}
