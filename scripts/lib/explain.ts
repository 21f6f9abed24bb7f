// How a notice or a record was read, for `inspect --explain`.
import { explainNotice, explainRow } from '@/lib/notices/explain'
import { readingLines } from '@/lib/notices/readingLines'
import { readRecordRows } from '@/lib/register/read'
import { inputOf } from '@/lib/register/records'
import { finish } from '@/lib/steps'
import { isRecordId } from '@/lib/strikes/notices'
import { readFiles } from './files'

function explainRecord(register: string, id: string): string {
  for (const record of finish(readRecordRows(register, Infinity, -Infinity)).rows) {
    const { rows, who, limit, exclusion } = inputOf(record)
    const row = rows.find((one) => one.id === id)
    if (!row) continue
    const apart = [limit, exclusion].filter(Boolean).map((modalita) => explainRow({ ...row, modalita }))
    return [
      `Record ${id}: ${record.categoria}`,
      `Sector: ${row.settore}`,
      `Company: ${who.company}`,
      `Area: ${row.ambito_geografico}`,
      `Note: ${record.note || 'none'}`,
      [explainRow(row), ...apart].join('\n\n'),
    ].join('\n')
  }
  throw new Error(`The register has no passenger record ${id}.`)
}

/** With a register, a notice is followed by its records, and by the strike that they make together. */
export function explain(id: string, calendar: string, register?: string): string {
  if (register === undefined) return explainNotice(calendar, id)
  const strike = readFiles(calendar, register).strikes.find(
    (one) => one.id === id || one.aliases?.includes(id),
  )
  const ids = strike ? [strike.id, ...(strike.aliases ?? [])] : [id]
  const parts = ids.map((one) =>
    isRecordId(one) ? explainRecord(register, one) : explainNotice(calendar, one),
  )
  const result = strike && [
    `In the app: ${strike.status}, ${strike.indirect ? 'indirect' : 'direct'}, order: ${strike.order ?? 'none'}`,
    ...readingLines(strike),
  ]
  return [...parts, result?.join('\n') ?? 'Not listed'].join('\n\n')
}
