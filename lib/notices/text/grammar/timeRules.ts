// Lengths, times of day, and the ranges between them.
import { MINUTES_PER_DAY } from '@/lib/time/days'
import { minutesOf } from '../clauses/timings'
import { meaningsOf, wordBefore, type Kind, type Meaning, type Moment, type Token } from '../tokens'
import { as, type GrammarRule } from './rewrite'

const NOON = 12 * 60

export const momentAt = (minutes: number, inWords = false, ofShift = false): Moment => ({
  minutes,
  inWords,
  ofShift,
  date: null,
})

const EDGES: Partial<Record<Kind, Moment>> = {
  start: momentAt(0, true),
  serviceStart: momentAt(0, true),
  shiftStart: momentAt(0, true, true),
  end: momentAt(MINUTES_PER_DAY, true),
  serviceEnd: momentAt(MINUTES_PER_DAY, true),
  shiftEnd: momentAt(MINUTES_PER_DAY, true, true),
  midnight: momentAt(MINUTES_PER_DAY),
  noon: momentAt(NOON),
}

const onClock = (hours: number, minutes: number) =>
  minutes < 60 && hours * 60 + minutes <= MINUTES_PER_DAY ? momentAt(hours * 60 + minutes) : null

/** Undefined for a token that is no time, and null for one that no clock shows. */
function momentOf({ meaning }: Token): Moment | null | undefined {
  if ('moment' in meaning) return meaning.moment
  if (meaning.kind === 'decimal')
    return meaning.digits === 2 || meaning.fraction === 0 ? onClock(meaning.whole, meaning.fraction) : null
  if (meaning.kind !== 'number') return meaning.kind === 'garbled' ? null : EDGES[meaning.kind]
  return meaning.digits > 2
    ? onClock(Math.floor(meaning.whole / 100), meaning.whole % 100)
    : onClock(meaning.whole, 0)
}

const momentsOf = (parts: Token[]) => parts.map(momentOf).filter((moment) => moment !== undefined)

const time =
  (kind: 'since' | 'until' | 'clock') =>
  (parts: Token[]): Meaning => ({ kind, moment: momentsOf(parts).at(-1) ?? null })

function minutesAfterAnd(parts: Token[]): Meaning | null {
  const [hour, link, { meaning, start }] = parts as [Token, Token, Token]
  const fraction = 'minutes' in meaning ? meaning.minutes : meaningsOf(parts, 'number').at(-1)!.whole
  // In "tra le ore 9 e le 15" an article comes between.
  const isMinutes = 'minutes' in meaning || (start - link.end < 2 && (fraction % 5 === 0 || fraction > 24))
  const moment = momentOf(hour)
  if (!isMinutes || !moment) return null
  return { kind: 'decimal', whole: (moment.minutes / 60) % 24, fraction, digits: 2 }
}

const MINUTES_IN: Partial<Record<Kind, number>> = { hour: 60, minutes: 1, day: MINUTES_PER_DAY }

function lengthOf(parts: Token[]): Meaning {
  const unit = MINUTES_IN[parts.find(({ kind }) => kind in MINUTES_IN)!.kind]!
  const [count, rest] = meaningsOf(parts, 'number', 'decimal', 'partOfHour').map((figure) =>
    'minutes' in figure
      ? figure.minutes
      : figure.whole + ('fraction' in figure ? figure.fraction / (figure.digits === 1 ? 10 : 60) : 0),
  )
  const minutes = Math.round(count! * unit) + (rest ?? 0)
  return { kind: minutes >= MINUTES_PER_DAY ? 'dayLength' : 'length', minutes }
}

/** The first and last hour that a part of the day puts twelve hours later. "Le 2 di notte" stays. */
const LATE_HOURS: Partial<Record<Kind, [number, number]>> = {
  afternoon: [0, 11],
  evening: [1, 12],
  night: [7, 12],
}

function inPartOfDay(parts: Token[]): Meaning {
  const { kind, moment } = meaningsOf(parts, 'since', 'until', 'clock')[0]!
  const late = LATE_HOURS[parts.at(-1)!.kind]
  if (!moment || !late || moment.minutes < late[0] * 60 || moment.minutes >= (late[1] + 1) * 60)
    return { kind, moment }
  return { kind, moment: momentAt((moment.minutes + NOON) % MINUTES_PER_DAY || MINUTES_PER_DAY) }
}

const LONGEST_ASIDE = 5
const isAside = ({ kind, key }: Token) => kind !== 'unknown' || key.length <= LONGEST_ASIDE

/** Two moments, each with the date that is written beside it. */
function rangeOf(parts: Token[]): Meaning | null {
  if (!parts.every(isAside)) return null
  const [from = null, to = null] = momentsOf(parts)
  if (from?.inWords && to?.inWords && (from.ofShift || to.ofShift || to.minutes === 0))
    return { kind: 'shift' }
  const dates = meaningsOf(parts, 'date').map(({ date }) => date)
  const datesEnd = dates.length === 2 || parts.at(-1)!.kind === 'date'
  const dated = (moment: Moment | null, date = dates.shift()) => moment && { ...moment, date: date ?? null }
  const end = datesEnd ? dated(to, dates.pop()) : to
  return { kind: 'range', from: dated(from), to: end }
}

/** Bare figures are a range only if a clock shows both. */
function bareRangeOf(parts: Token[]): Meaning | null {
  const isClock = (token: Token) =>
    momentOf(token) !== null && !meaningsOf([token], 'number').some(({ digits }) => digits > 2)
  return parts.every(isClock) ? rangeOf(parts) : null
}

function halfRangeOf(parts: Token[]): Meaning {
  const [moment] = momentsOf(parts)
  if (!moment) return { kind: 'stray' }
  if (moment.ofShift) return { kind: 'shift' }
  if (moment.inWords && moment.minutes === 0) return { kind: 'stray' }
  const dated = { ...moment, date: meaningsOf(parts, 'date')[0]?.date ?? null }
  return parts[0]!.kind === 'since'
    ? { kind: 'range', from: dated, to: null }
    : { kind: 'range', from: null, to: dated }
}

const toServiceEnd = (parts: Token[]): Meaning => ({
  kind: 'range',
  from: momentsOf(parts)[0] ?? null,
  to: EDGES.serviceEnd!,
})

/** "3h30" is a length if the range after it lasts as long. */
function withItsLength(parts: Token[]): Meaning | null {
  const [range] = meaningsOf(parts, 'range')
  return minutesOf(range!) === momentsOf(parts)[0]?.minutes ? range! : null
}

function intoAnotherDay(parts: Token[]): Meaning | null {
  const [range] = meaningsOf(parts, 'range')
  const { date } = meaningsOf(parts, 'date')[0]!
  if (!range?.to || range.to.date || !('daysAfter' in date)) return null
  return { ...range, to: { ...range.to, date } }
}

const TIME = '[FIGURE EDGE]'
const SLIPS = '[hour comma stop colon]'
const DATE =
  '((comma (?=ofThe | date ($ | [STOP until])))? [ofThe day FROM TO open neutral]{0,3} date close?)'
const ASIDE = '[unknown neutral chatter onwards comma stop semicolon and with]{0,2}'
const END = `(${ASIDE} dash? until | stop? [dash slash] [clock number])`
/** "Dalle 9 dalle 13" is a slip for "alle", unless the second one opens a range of its own. */
const SLIPPED_END = `since (?!${DATE}? ${END})`
const NOT_A_CLOCK = '(?<![FROM to between hour dash slash])'

export const TIME_RULES: GrammarRule[] = [
  {
    name: 'the start or end of some shift',
    pattern: '[start end] [ofThe chatter every]{0,3} [shift turn]',
    read: (parts) => ({ kind: parts[0]!.kind === 'start' ? 'shiftStart' : 'shiftEnd' }),
    examples: { "alla fine dell'ultimo turno": 'shiftEnd' },
  },
  {
    name: 'a whole shift',
    pattern: 'every [ofThe chatter]{0,3} turn',
    read: as('shift'),
    examples: { "per l'intera durata del turno": 'shift' },
  },
  {
    name: "a day's shift or service",
    pattern: '(?<=[shift turn EDGE] chatter?) daily',
    read: as('neutral'),
    examples: { 'intera prestazione giornaliera': 'neutral' },
  },
  {
    name: 'staff on day work',
    pattern: 'daily',
    read: as('offices'),
    examples: { 'personale giornaliero intero turno': 'offices' },
  },
  {
    name: 'minutes after "and"',
    pattern:
      '(?<=[FROM TO hour]) [number noon midnight] and (partOfHour | number (?![hour dash slash] [FIGURE]))',
    read: minutesAfterAnd,
    examples: { 'dalle 8 e 30 alle 12': '8.30', 'dalle 8 e un quarto alle 12': '8.15' },
  },
  {
    name: 'a number in figures and in words',
    pattern: 'number open number close (?=hour)',
    read: (parts) => parts[0]!.meaning,
    examples: { '4 (quattro) ore': 'number' },
  },
  {
    name: 'a length before it was reduced',
    pattern: '(?<=reduced) from number hour? (?=at number hour)',
    read: as('remark'),
    examples: { 'ridotto da 24 a 4 ore': 'remark' },
  },
  {
    name: 'a length',
    pattern: `${NOT_A_CLOCK} (number hour (and? number minutes | and partOfHour | and number (?![hour dash slash TO]) | number (?=[colon from])) | [number decimal] hour | number minutes | number day (?!date))`,
    read: lengthOf,
    examples: {
      '4 ore': '240 minutes',
      '2 ore e 30 min.': '150 minutes',
      "3 ore 30': dalle 9 alle 12.30": '210 minutes',
      "un'astensione di tre ore e mezza": '210 minutes',
    },
  },
  {
    name: 'a length where a time might stand',
    pattern:
      '(?<=[dash slash]) number hour (?![FIGURE]) (?<![FIGURE] [dash slash] number hour) | (?<=dash) number hour (?=[for FROM comma colon]) | (?<=from) number hour (?![FIGURE TO dash])',
    read: lengthOf,
    examples: { 'metro - 4 ore': '240 minutes', 'sciopero da 4 ore': '240 minutes' },
  },
  {
    name: 'a range with "between"',
    pattern: `between hour? ${TIME} and hour? ${TIME}`,
    read: rangeOf,
    examples: { 'tra le 9 e le 13': '09:00-13:00' },
  },
  {
    name: 'from a time on',
    pattern: 'after hour? [number decimal] (?![hour minutes] | and? [TO dash])',
    read: toServiceEnd,
    examples: { 'dalle 8.45 alle 15 e dopo le 18': '18:00-end' },
  },
  {
    name: 'a start',
    pattern: `[FROM] ([FROM] | ${SLIPS}){0,5} ${TIME} (hour (?![FIGURE]))?`,
    read: time('since'),
    examples: {
      'dalle ore 9.00 alle 13': 'from 09:00',
      'da inizio servizio alle 6': 'from start',
      'dalle h 0900 alle 13': 'from 09:00',
    },
  },
  {
    name: 'a start with "begins"',
    pattern: '(?<![TO]) start [neutral strike]? [TO]? hour? colon? [FIGURE midnight noon]',
    read: time('since'),
    examples: { 'con inizio alle ore 9 e termine alle 13': 'from 09:00' },
  },
  {
    name: 'an end',
    pattern: `((?<![TO]) end strike? [TO]? hour? colon? [FIGURE midnight noon] | [TO]{1,3} ${SLIPS}{0,3} ${TIME}) (hour (?![FIGURE]))?`,
    read: time('until'),
    examples: {
      'dalle 9 fino alle ore 13': 'until 13:00',
      'dalle 20 a fine servizio': 'until end',
      'inizio ore 9 fine ore 13': 'until 13:00',
    },
  },
  {
    name: 'a length after its unit',
    pattern:
      '(?<![since dash slash date] unknown?) hour number (?![dash slash until] | [ofThe day]* date [dash until])',
    read: (parts) => (meaningsOf(parts, 'number')[0]!.whole > 24 ? { kind: 'unknown' } : lengthOf(parts)),
    examples: { h24: '1440 minutes', 'per la durata di ore 4': '240 minutes' },
  },
  {
    name: 'a bare time',
    pattern: 'hour [FIGURE] | [decimal garbled serviceStart serviceEnd shiftStart shiftEnd midnight noon]',
    read: time('clock'),
    examples: { '8.45-15': '08:45' },
  },
  {
    name: 'a time with its part of the day',
    pattern: '[since until clock] ofThe? [DAYPART]',
    read: inPartOfDay,
    examples: {
      'dalle 9 alle 5 del pomeriggio': 'until 17:00',
      'dalle 9 alle 11 di notte': 'until 23:00',
      'dalle 20 alle 12.30 di notte': 'until 00:30',
      'dalle 20 alle 2 di notte': 'until 02:00',
    },
  },
  {
    name: 'a range from one date to another',
    pattern: `[since clock] ${DATE} (${END} | ${SLIPPED_END}) ${DATE}? | until ${DATE} until ${DATE}`,
    read: rangeOf,
    examples: {
      'dalle 21 del 12/3 alle 21 del 13/3': '21:00 12/3-21:00 13/3',
      'dalle 3.00 del 12/3 alle 2.00': '03:00 12/3-02:00',
    },
  },
  {
    name: 'a range whose dates come first',
    pattern: '[FROM]? day? date [since until clock] [TO dash]{1,2} day? date [until clock]',
    read: rangeOf,
    examples: { 'dal 12/3 alle ore 21 al 13/3 alle ore 21': '21:00 12/3-21:00 13/3' },
  },
  {
    name: 'a range',
    pattern: `since (${END} | unknown? clock (?![dash slash until]) | ${SLIPPED_END})`,
    read: rangeOf,
    examples: {
      'dalle 9 alle 13': '09:00-13:00',
      'dalle 9.30/17': '09:30-17:00',
      'dalle 9 dalle 13': '09:00-13:00',
      'da inizio a fine turno': 'shift',
    },
  },
  {
    name: 'a range of bare times',
    pattern:
      '[clock number] ([dash slash] [clock number until] | until) (?!dash date (?![IDLE]* [WHO HOURS clock number since])) | clock clock',
    read: bareRangeOf,
    examples: {
      '8.45 - 15.00': '08:45-15:00',
      'fasce garantite 6/9': '06:00-09:00',
      '18,00-fine servizio': '18:00-end',
    },
  },
  {
    name: 'a range with "to" for "from"',
    pattern: 'until until',
    read: rangeOf,
    examples: { 'alle ore 15.46 alle ore 19.46': '15:46-19:46' },
  },
  {
    name: 'a range into another day',
    pattern: `range ${DATE}`,
    read: intoAnotherDay,
    examples: { 'dalle 9 alle 17 del giorno dopo': '09:00-17:00 +1 day' },
  },
  {
    name: 'a start, and onwards',
    pattern: 'since onwards',
    read: toServiceEnd,
    examples: { 'dalle 18 in poi': '18:00-end' },
  },
  {
    name: 'an hour, or part of one',
    pattern: 'partOfHour hour | hour (and partOfHour | (?=[comma colon]? range))',
    read: (parts) => ({
      kind: 'length',
      minutes: (parts[0]!.kind === 'hour' ? 60 : 0) + (meaningsOf(parts, 'partOfHour')[0]?.minutes ?? 0),
    }),
    examples: { "un'ora, dalle 9 alle 10": '60 minutes', "mezz'ora dalle 9": '30 minutes' },
  },
  {
    name: 'a length written as a time',
    pattern: 'clock [comma colon]? range',
    read: withItsLength,
    examples: { '3h30 dalle 9 alle 12.30': '09:00-12:30' },
  },
  {
    name: 'a range under its part of the day',
    pattern: '[morning afternoon evening] colon? range',
    read: (parts) => {
      const [range] = meaningsOf(parts, 'range')
      return parts[0]!.kind === 'morning' || (range!.from?.minutes ?? 0) >= NOON ? range! : null
    },
    examples: { 'il pomeriggio dalle 15 alle 18': '15:00-18:00' },
  },
  {
    name: 'a slip for "and"',
    pattern: '(?<=range) [unknown letter] (?=range)',
    read: (parts) => (parts[0]!.key.length < 3 ? { kind: 'and' } : null),
    examples: { 'dalle 9 alle 12 r dalle 15 alle 18': 'and' },
  },
  {
    name: 'half a range',
    pattern: `[since until] ${DATE}?`,
    read: halfRangeOf,
    examples: {
      '4 ore a partire dalle 9': '09:00-?',
      'fino alle 8': '?-08:00',
      '2 ore a fine turno': 'shift',
    },
  },
  {
    name: 'hours set locally',
    pattern:
      'arrangement [arrangement chatter neutral at from every]{0,5} [local locally some] | at chatter [local locally] | some arrangement',
    read: as('setLocally'),
    examples: { 'con modalità decise a livello territoriale': 'setLocally' },
  },
  {
    name: 'the number of windows',
    pattern: 'number (?=[band guarantee])',
    read: (parts) => (meaningsOf(parts, 'number')[0]!.whole <= 3 ? { kind: 'neutral' } : null),
    examples: { '24 ore con 2 fasce garantite: 6-9 e 12-15': 'neutral' },
  },
  {
    name: 'numbers that name something',
    pattern:
      '(?<=[neutral placeWord unit garage offices part] | (?<![number since until clock] unknown? | range [COMMA]) unknown) number ([comma and] number)* (?!unknown? [number clock until hour])',
    // A time has an article: "entro le 18".
    read: (parts) => (wordBefore(parts[0]!).endsWith('le') ? null : { kind: 'unknown' }),
    examples: { 'dalle 9 alle 13 nelle zone 3 e 4': 'unknown' },
  },
  {
    name: 'a number that counts something',
    pattern:
      'number (?=[unknown strike staff firms neutral chatter shift turn mode line]) | [minutes partOfHour]',
    read: as('unknown'),
    examples: { '12 dipendenti': 'unknown' },
  },
  {
    name: 'a time that is part of nothing',
    pattern: '[clock number month DAYPART hour]',
    read: (parts) => ({
      kind: meaningsOf(parts, 'number').some(({ whole }) => whole > 31) ? 'unknown' : 'stray',
    }),
    examples: { 'dalle 9 alle 13 e nel pomeriggio': 'stray' },
  },
]
