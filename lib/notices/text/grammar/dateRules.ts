// Dates in figures or words, and the laws and orders that notices cite.
import { meaningsOf, wordBefore, type Meaning, type Token, type WrittenDate } from '../tokens'
import { as, type GrammarRule } from './rewrite'

function dateOf(date: number, month: number | null): Meaning | null {
  const isValid = date >= 1 && date <= 31 && (month === null || (month >= 1 && month <= 12))
  return isValid ? { kind: 'date', date: { date, month } } : null
}

const wholesOf = (parts: Token[]) => meaningsOf(parts, 'number').map(({ whole }) => whole)

function dayAndMonth(parts: Token[]): Meaning | null {
  const [date, month] = wholesOf(parts)
  return dateOf(date!, month!)
}

const dayAlone = (parts: Token[]) => dateOf(wholesOf(parts)[0]!, null)
const relative = (daysAfter: number) => (): Meaning => ({ kind: 'date', date: { daysAfter } })
const writtenIn = (parts: Token[]): WrittenDate[] => meaningsOf(parts, 'date').map(({ date }) => date)

const AFTER_DATE_WORD = '(?<=[ofThe day weekday])'
const NOT_A_TIME = '(?<![from to hour between dash])'
/** The middle of "6-9 / 12-15". */
const BETWEEN_RANGES = '(?<=(?<!slash) [FIGURE] dash) number slash number dash [FIGURE] (?!slash)'

export const DATE_RULES: GrammarRule[] = [
  {
    name: 'the number of an item',
    pattern: '(?<=^ | [colon semicolon comma stop]) [number letter at] close',
    read: as('neutral'),
    examples: { 'esclusi: 1) metro; 2) tram': 'neutral' },
  },
  {
    name: 'a date in words',
    pattern: 'number month',
    read: (parts) => dateOf(wholesOf(parts)[0]!, meaningsOf(parts, 'month')[0]!.month),
    examples: { 'dalle 9 alle 13 del 12 marzo': '12/3', '1° aprile': '1/4' },
  },
  {
    name: 'a date with its year',
    pattern: '(?<![from to hour]) number (slash number slash | dash number dash) number',
    read: (parts) => (wholesOf(parts)[2]! > 24 ? dayAndMonth(parts) : null),
    examples: { 'il 12/03/2027': '12/3', '12-03-27': '12/3' },
  },
  {
    name: 'a date with a slash',
    pattern: `(?<![from to hour between] | [band guarantee respect] [colon open]?) (?!${BETWEEN_RANGES}) number slash number`,
    read: dayAndMonth,
    examples: { "dalle 21 dell'11/3 alle 21": '11/3', 'dal 10/8': '10/8' },
  },
  {
    name: 'a date with a dash',
    pattern: `${AFTER_DATE_WORD} number dash number (?![dash month])`,
    read: dayAndMonth,
    examples: { 'dalle 9 alle 13 del 12-03': '12/3' },
  },
  {
    name: 'a date with a dot',
    pattern: '(?<=[ofThe day]) decimal (?![dash slash] [FIGURE])',
    read: (parts) => meaningsOf(parts, 'decimal').map(({ whole, fraction }) => dateOf(whole, fraction))[0]!,
    examples: { 'dalle 21.00 del 12.03 alle 21.00': '12/3' },
  },
  {
    name: 'a year',
    pattern: 'date number (?![hour minutes dash slash])',
    read: (parts) => (wholesOf(parts)[0]! > 2000 ? parts[0]!.meaning : null),
    examples: { '12 marzo 2027 dalle 9 alle 13': '12/3' },
  },
  {
    name: 'a day that borrows its month',
    pattern: `${NOT_A_TIME} number (?=([comma and] number)* [comma and toDay] date) | ${AFTER_DATE_WORD} number (?![hour minutes dash slash])`,
    read: dayAlone,
    examples: { 'il 12 e 13 marzo': 'day 12', 'dalle 21 del 12 alle 21': 'day 12' },
  },
  {
    name: 'a day after its article',
    pattern:
      'number (?=[colon comma]? ([from to wholeDay] | [FIGURE] [dash hour]) | and number | $ | [comma and STOP])',
    read: (parts) => (/^i?l$/.test(wordBefore(parts[0]!)) ? dayAlone(parts) : null),
    examples: { "il 10 dalle 9 alle 13, l'11 dalle 10 alle 14": 'day 11' },
  },
  {
    name: 'a weekday before its date',
    pattern: 'weekday comma? date',
    read: (parts) => parts.at(-1)!.meaning,
    examples: { 'venerdì 12 marzo': '12/3' },
  },
  {
    name: 'a weekday',
    pattern: 'weekday',
    read: (parts) => ({ kind: 'date', date: { weekday: meaningsOf(parts, 'weekday')[0]!.weekday } }),
    examples: { 'dalle 3 di venerdì alle 21': 'weekday 5' },
  },
  {
    name: 'the next day',
    pattern: 'nextDay',
    read: relative(1),
    examples: { 'dalle 9 alle 17 del giorno successivo': '+1 day' },
  },
  {
    name: 'the day before',
    pattern: 'previousDay',
    read: relative(-1),
    examples: { 'dalle 21 della sera precedente alle 21': '-1 day' },
  },
  {
    name: 'the same day',
    pattern: '(?<=[FIGURE] ofThe?) sameDay',
    read: relative(0),
    examples: { 'dalle 9 alle 17 dello stesso giorno': '+0 day' },
  },
  {
    name: 'a period',
    pattern: 'fromDay day? date to? toDay? day? date | between day? date and day? date',
    read: (parts) => ({ kind: 'period', first: writtenIn(parts)[0]!, last: writtenIn(parts)[1]! }),
    examples: { 'dal 12 al 14 marzo': 'day 12 to 14/3' },
  },
  {
    name: 'a citation',
    pattern: `with? law (ofThe? [law chatter])* (date | number (slash number)? (?![hour minutes dash TO]))? ([ofThe day]* date | ofThe number)?`,
    read: as('remark'),
    examples: { 'ordinanza n. 12 del 9/3': 'remark', 'delibera 11/22': 'remark' },
  },
  {
    name: 'a paragraph of a law',
    pattern: '(?<=remark comma?) letter stop? number',
    read: as('remark'),
    examples: { 'art. 2 c. 7': 'remark' },
  },
  {
    name: 'the number of a law',
    pattern: '(?<!ofThe) number slash number',
    read: (parts) => (wholesOf(parts).some((whole) => whole > 31) ? { kind: 'remark' } : null),
    examples: { 'in base alla l. 146/90': 'remark' },
  },
]
