// Stage 2: runs of words that tell a time become hours: a range, a length, a whole day or a date.
import { MINUTES_PER_DAY } from '@/lib/time/days'
import { dateAt, datesAt, type Dates, type WrittenDate } from './dates'
import { kindAt, skip, wholeNumberAt, type Found, type Kind } from './scanning'
import type { Meaning, Word } from './words'

export type Moment = { minutes: number; inWords: boolean; date: WrittenDate | null }

export type Hours =
  /** An end that is missing or garbled is null. */
  | { kind: 'range'; from: Moment | null; to: Moment | null }
  | { kind: 'length'; minutes: number }
  | { kind: 'wholeDay' }
  | { kind: 'byShift' }
  | Dates

export type Item = Word | { text: string; hours: Hours }

const MOMENT_WORDS: Partial<Record<Kind, Omit<Moment, 'date'>>> = {
  start: { minutes: 0, inWords: true },
  serviceStart: { minutes: 0, inWords: true },
  end: { minutes: MINUTES_PER_DAY, inWords: true },
  serviceEnd: { minutes: MINUTES_PER_DAY, inWords: true },
  midnight: { minutes: MINUTES_PER_DAY, inWords: false },
  noon: { minutes: 720, inWords: false },
}

function clockMinutes({ whole, digits, fraction }: Meaning & { kind: 'number' }): number | null {
  const runTogether = fraction === null && (digits === 3 || digits === 4)
  const hours = runTogether ? Math.floor(whole / 100) : whole
  const minutes = runTogether ? whole % 100 : (fraction ?? 0)
  return minutes < 60 && hours * 60 + minutes <= MINUTES_PER_DAY ? hours * 60 + minutes : null
}

const MOMENT_LEAD: Kind[] = ['hour', 'filler', 'comma', 'stop']

/** A time with its date, if it has one. The value is null for a number that no clock shows. */
function momentAt(words: Word[], start: number, datesLead: boolean): Found<Moment | null> {
  const at = skip(words, start, MOMENT_LEAD)
  const meaning = words[at]?.meaning
  if (!meaning) return null
  const inWords = MOMENT_WORDS[meaning.kind]
  const minutes = inWords ? inWords.minutes : meaning.kind === 'number' ? clockMinutes(meaning) : undefined
  if (minutes === undefined || kindAt(words, at + 1) === 'month') return null
  if (minutes === null) return { value: null, end: at + 1 }
  const found = dateAt(words, at + 1)
  // In "il 5/3 dalle 9 alle 13 il 6/3 dalle 14", the second date heads the next range.
  const date = found && datesLead && kindAt(words, found.end) === 'from' ? null : found
  return {
    value: { minutes, inWords: inWords?.inWords ?? false, date: date?.value ?? null },
    end: date?.end ?? at + 1,
  }
}

/** "dal 5/3 alle ore 21", where the date comes first. */
function datedMomentAt(words: Word[], start: number): Found<Moment | null> {
  const date = dateAt(words, start)
  const at = date ? skip(words, date.end, ['to']) : 0
  const moment = date && kindAt(words, at) === 'hour' ? momentAt(words, at, false) : null
  return date && moment?.value ? { value: { ...moment.value, date: date.value }, end: moment.end } : null
}

const OPENERS: Kind[] = ['from', 'to', 'hour', 'comma']
const BEFORE_LINK: Kind[] = ['filler', 'stop', 'comma', 'day', 'of']
const LINKS: Kind[] = ['to', 'dash', 'slash', 'hour']

function rangeAt(words: Word[], start: number, context: Context): Found<Hours> {
  const opener = words[start]!.meaning
  // "con inizio alle 9" opens a range, where "da inizio servizio" is its first moment.
  const at = skip(words, opener.kind === 'start' ? start + 1 : start, OPENERS)
  const introduced = at > start
  // "dal 10/8" starts with a date, where "dalle 9/17" starts with an hour.
  const opensWithDate =
    introduced && /^ ?(?:dal|al)$/i.test(words[at - 1]!.text) && dateAt(words, at) !== null
  const from = opensWithDate ? datedMomentAt(words, at) : momentAt(words, at, context.datesLead)
  if (!from) return null
  const numberAt = skip(words, at, MOMENT_LEAD)
  const isBareNumber = wholeNumberAt(words, numberAt) !== null
  // "alla l. 146/90" cites a law. Only "dalle" and "ore" can lead to a bare number through other words.
  if (isBareNumber && numberAt > at && opener.kind === 'to') return null
  if (isBareNumber && !opensWithDate && kindAt(words, at + 1) === 'hour' && opener.kind !== 'from')
    return null
  if (isBareNumber && !introduced && !context.expectsHours && kindAt(words, at + 1) !== 'dash') return null

  let link = skip(words, from.end, BEFORE_LINK)
  // A word or two may follow a time: "dalle 13 lt alle 17".
  const afterAside = skip(words, link, ['unknown', 'neutral', 'hour', 'filler'])
  if (opener.kind === 'from' && afterAside <= link + 3 && kindAt(words, afterAside) === 'to')
    link = afterAside
  // "tra le 9 e le 13", "dalle 9 e fino alle 13".
  const between = opener.kind === 'from' && words[start]!.stem === 'tra'
  const joined =
    kindAt(words, link) === 'and' && (between || ['to', 'end'].includes(kindAt(words, link + 1) ?? ''))
  if (joined) link++
  if (kindAt(words, link) === 'end') link++
  const isMistyped = introduced && kindAt(words, link) === 'unknown' && words[link]!.stem.length < 7
  if (isMistyped && kindAt(words, link + 1) === 'hour') link++
  // "dalle 9 dalle 13" is a slip for "alle", unless the second one opens a range of its own.
  const slipped = opener.kind === 'from' && kindAt(words, link) === 'from'
  const afterLink = slipped ? link + 1 : skip(words, link, LINKS)
  const linked = joined || afterLink > link
  const to = linked
    ? (opensWithDate && datedMomentAt(words, afterLink)) || momentAt(words, afterLink, context.datesLead)
    : null
  if (to && !(slipped && kindAt(words, to.end) === 'to')) {
    if (!introduced && (!from.value || !to.value)) return null
    return { value: { kind: 'range', from: from.value, to: to.value }, end: to.end }
  }
  // Half a range needs a clock time or the end of service: "a fine turno" alone ties the hours to shifts.
  const isServiceEnd = opener.kind === 'to' && /serv/i.test(words[numberAt]?.text ?? '')
  if (!from.value || (from.value.inWords && !isServiceEnd)) return null
  if (isBareNumber && !/^(?:ore|d?alle|le)$/i.test(words[numberAt - 1]?.text.trim() ?? '')) return null
  if (opener.kind === 'to') return { value: { kind: 'range', from: null, to: from.value }, end: from.end }
  return introduced ? { value: { kind: 'range', from: from.value, to: null }, end: from.end } : null
}

function lengthAt(words: Word[], at: number): Found<Hours> {
  const count = wholeNumberAt(words, at)
  const unit = kindAt(words, at + 1)
  if (count === null || count > 999 || (unit !== 'hour' && unit !== 'minutes')) return null
  return { value: { kind: 'length', minutes: unit === 'hour' ? count * 60 : count }, end: at + 2 }
}

type Context = {
  /** Dates have come before their hours in this text. */
  datesLead: boolean
  /** "6/9" means six to nine here, and not 6 September. */
  expectsHours: boolean
}

function hoursAt(words: Word[], at: number, context: Context): Found<Hours> {
  switch (words[at]!.meaning.kind) {
    case 'wholeDay':
      return { value: { kind: 'wholeDay' }, end: at + 1 }
    case 'shift':
      return { value: { kind: 'byShift' }, end: at + 1 }
    case 'number':
      return lengthAt(words, at) ?? rangeAt(words, at, context) ?? datesAt(words, at)
    case 'from':
    case 'to':
      return rangeAt(words, at, context) ?? datesAt(words, at)
    case 'hour':
      if (wholeNumberAt(words, at + 1) === 24 && !context.expectsHours)
        return { value: { kind: 'length', minutes: MINUTES_PER_DAY }, end: at + 2 }
      return rangeAt(words, at, context)
    case 'start':
    case 'serviceStart':
      return rangeAt(words, at, context)
    case 'of':
    case 'day':
    case 'date':
      return datesAt(words, at)
    default:
      return null
  }
}

export function readHours(words: Word[]): Item[] {
  const items: Item[] = []
  const context: Context = { datesLead: false, expectsHours: false }
  let hasRange = false
  for (let at = 0; at < words.length;) {
    const found = hoursAt(words, at, context)
    if (!found) {
      const word = words[at++]!
      if (word.meaning.kind === 'guarantee') context.expectsHours = true
      if (word.meaning.kind === 'unknown' || word.meaning.kind === 'line') context.expectsHours = false
      items.push(word)
      continue
    }
    if (found.value.kind === 'range') hasRange = true
    if (found.value.kind === 'dates' && !hasRange) context.datesLead = true
    let text = ''
    while (at < found.end) text += words[at++]!.text
    items.push({ text, hours: found.value })
  }
  return items
}
