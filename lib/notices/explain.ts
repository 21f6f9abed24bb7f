// How a notice was read, in words, for `inspect --explain`.
import { finish } from '@/lib/steps'
import { formatMinutes } from '@/lib/time/days'
import { textOf } from './lines'
import { readingLines } from './readingLines'
import { readRows, type CalendarRow } from './rows'
import { readRow } from './strikes'
import { parseText, type TextReading } from './text'
import { quoteRuns } from './text/quoting'
import {
  has,
  isHours,
  quote,
  saysWho,
  type Meaning,
  type Moment,
  type RuleStep,
  type WrittenDate,
} from './text/tokens'

function dateText(date: WrittenDate): string {
  if ('daysAfter' in date) return `${date.daysAfter < 0 ? '' : '+'}${date.daysAfter} day`
  if ('weekday' in date) return `weekday ${date.weekday}`
  return date.month === null ? `day ${date.date}` : `${date.date}/${date.month}`
}

function momentText(moment: Moment | null): string {
  if (!moment) return '?'
  const time = moment.inWords ? (moment.minutes === 0 ? 'start' : 'end') : formatMinutes(moment.minutes)
  return moment.date ? `${time} ${dateText(moment.date)}` : time
}

const TIME_LEADS = { since: 'from ', until: 'until ', clock: '' }

function meaningText(meaning: Meaning): string {
  if ('moment' in meaning) return TIME_LEADS[meaning.kind] + momentText(meaning.moment)
  if ('minutes' in meaning) return `${meaning.minutes} minutes`
  switch (meaning.kind) {
    case 'range':
      return `${momentText(meaning.from)}-${momentText(meaning.to)}`
    case 'date':
      return dateText(meaning.date)
    case 'period':
      return `${dateText(meaning.first)} to ${dateText(meaning.last)}`
    case 'decimal':
      return `${meaning.whole}.${meaning.fraction}`
    case 'lines':
      return `${meaning.ofMetro ? 'metro ' : ''}lines ${meaning.codes.join(' ')}`
    case 'exclusion':
      return `excludes "${quoteRuns([meaning.list])}"`
    default:
      return meaning.kind
  }
}

/** What one rule made of some words. */
export const stepText = ({ rule, tokens, made }: RuleStep) => ({
  rule,
  words: quote(tokens),
  made: typeof made === 'string' ? made : meaningText(made),
})

/** Hours and names that were understood and then left aside, such as another trade's. */
function unusedIn(text: string, { accountedFor }: TextReading): string {
  const used = accountedFor.flat()
  const unused = parseText(text)
    .tokens.flatMap((token) => (token.meaning.kind === 'exclusion' ? token.meaning.list : token))
    .filter((word) => saysWho(word) || isHours(word) || has([word], 'reason', 'joiner', 'remark'))
    .filter((word) => !used.some(({ start, end }) => start <= word.start && word.end <= end))
  return quoteRuns([unused])
}

export const rowWithId = (file: string, id: string) =>
  finish(readRows(textOf(file), (row) => row.id === id)).rows[0]

/** What each rule made of a row's text, which words were left unread, and the result. Null for another trade. */
export function explainRow(row: CalendarRow): string | null {
  const reading = readRow(row)
  if (!reading) return null
  const { noticeText, text } = reading
  const steps = text.steps.map(stepText)
  const width = Math.max(0, ...steps.map(({ rule }) => rule.length))
  return [
    `Text: ${noticeText}`,
    '',
    ...steps.map(({ rule, words, made }) => `${rule.padEnd(width)}  ${words} → ${made}`),
    '',
    `Not used: ${unusedIn(noticeText, text) || 'nothing'}`,
    ...readingLines(text),
  ].join('\n')
}

export function explainNotice(file: string, id: string): string {
  const row = rowWithId(file, id)
  const explained = row && explainRow(row)
  if (!explained) throw new Error(`The file has no passenger notice ${id}.`)
  return `Notice ${id}: ${row.azienda}\n${explained}`
}
