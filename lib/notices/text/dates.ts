// Dates in numbers or words, alone or in lists.
import { kindAt, skip, wholeNumberAt, type Found, type Kind } from './scanning'
import type { Word } from './words'

/** A date as written. Its year, and maybe its month, come from the row. */
export type WrittenDate = { date: number; month: number | null } | { daysAfter: number }

/** A list of dates, or the two ends of a period. */
export type Dates = { kind: 'dates'; dates: WrittenDate[]; isPeriod: boolean }

const isDate = (date: number, month: number) => date >= 1 && date <= 31 && month >= 1 && month <= 12
const isLink = (kind: Kind | undefined) => kind === 'dash' || kind === 'slash'

const DATE_LEAD: Kind[] = ['of', 'filler', 'day']

export function dateAt(words: Word[], start: number): Found<WrittenDate> {
  const at = skip(words, start, DATE_LEAD)
  const meaning = words[at]?.meaning
  if (meaning?.kind === 'nextDay') return { value: { daysAfter: 1 }, end: at + 1 }
  if (meaning?.kind === 'previousDay') return { value: { daysAfter: -1 }, end: at + 1 }
  if (meaning?.kind === 'date') return { value: meaning, end: at + 1 }
  if (meaning?.kind !== 'number') return null

  const date = meaning.whole
  const lead = at > start ? kindAt(words, at - 1) : undefined
  const announced = lead === 'of' || lead === 'day' || (lead === 'filler' && kindAt(words, at - 2) === 'of')
  if (meaning.fraction !== null) {
    const isDotted = announced && isDate(date, meaning.fraction) && !isLink(kindAt(words, at + 1))
    return isDotted ? { value: { date, month: meaning.fraction }, end: at + 1 } : null
  }
  const next = words[at + 1]?.meaning
  if (next?.kind === 'month') {
    const hasYear = (wholeNumberAt(words, at + 2) ?? 0) > 2000
    return { value: { date, month: next.month }, end: at + (hasYear ? 3 : 2) }
  }
  const month = wholeNumberAt(words, at + 2)
  const isJoined = next?.kind === 'slash' || (announced && (next?.kind === 'dash' || next?.kind === 'stop'))
  if (isJoined && month !== null && isDate(date, month)) {
    const hasYear = kindAt(words, at + 3) === next.kind && wholeNumberAt(words, at + 4) !== null
    return { value: { date, month }, end: at + (hasYear ? 5 : 3) }
  }
  // "12 e 13 marzo".
  const opensList =
    (next?.kind === 'and' || next?.kind === 'comma') &&
    month !== null &&
    ['month', 'slash', 'and'].includes(kindAt(words, at + 3) ?? '')
  return (announced || opensList) && isDate(date, 1) && next?.kind !== 'hour'
    ? { value: { date, month: null }, end: at + 1 }
    : null
}

const MAX_LISTED_DATES = 10

export function datesAt(words: Word[], start: number): Found<Dates> {
  const first = dateAt(words, skip(words, start, ['from', 'to']))
  if (!first) return null
  const dates = [first.value]
  let { end } = first
  const isPeriod = kindAt(words, start) === 'to' || kindAt(words, end) === 'to'
  while (dates.length < MAX_LISTED_DATES) {
    const next = dateAt(words, skip(words, end, ['and', 'to', 'comma']))
    if (!next) break
    dates.push(next.value)
    end = next.end
  }
  // "del 5" alone is too easily something else.
  return dates.every((date) => 'month' in date && date.month === null)
    ? null
    : { value: { kind: 'dates', dates, isPeriod }, end }
}
