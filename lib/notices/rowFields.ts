// A row's fields, as the provider writes them or nearly so.
import { memoByKey } from '@/lib/memo'
import { parseDay, type Day } from '@/lib/time/days'
import { noticeNumber } from './noticeLinks'
import type { Fields } from './shape'

export const withPlainKeys = (fields: Fields): Fields =>
  Object.fromEntries(Object.entries(fields).map(([key, field]) => [key.trim().toLowerCase(), field]))

export const isOptionalText = (field: unknown): field is string | null | undefined =>
  typeof field === 'string' || field === null || field === undefined

const tidiedDate = (text: string) =>
  text
    .trim()
    .replace(/[T ].*/i, '')
    .replace(/[/.]/g, '-')

/** NaN unless the year comes first, since 03/04/2027 could be either of two days. */
export const dayIn = memoByKey((field: unknown): Day =>
  typeof field === 'string' ? parseDay(field) || parseDay(tidiedDate(field)) : NaN,
)

export const idIn = ({ dettagli_link: link }: Fields): string =>
  typeof link === 'string' ? noticeNumber(link) : ''

export function flagIn(field: unknown): boolean | undefined {
  if (typeof field === 'boolean') return field
  const word = String(field).trim()
  if (/^(?:true|1|yes|s[iì])$/i.test(word)) return true
  return /^(?:false|0|no)$/i.test(word) ? false : undefined
}
