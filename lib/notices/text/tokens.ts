// What the reader's stages hand each other: a word, or a run of words that a rule has understood.
import type { Airport } from '@/constants/airports'
import { withBracketClosed } from '../names'
import type { Candidate } from '../operatorNames'
import type { RegionOrProvince } from '../places'
import type { ModeWords, NamedLimit, PlainKind } from './words/vocabulary'

/** A date as written. Its year, and maybe its month, come from the row. */
export type WrittenDate = { date: number; month: number | null } | { daysAfter: number } | { weekday: number }

/** `inWords` is the start or end of service, and `ofShift` that of a shift. */
export type Moment = { minutes: number; inWords: boolean; ofShift: boolean; date: WrittenDate | null }

export type Punctuation = 'comma' | 'stop' | 'semicolon' | 'colon' | 'dash' | 'slash' | 'open' | 'close'

/** Kinds that only rules make, or that no list of words holds. */
type MadeKind =
  'unknown' | 'misfit' | 'garbled' | 'route' | 'remark' | 'joiner' | 'denied' | 'setLocally' | 'otherCompany'

export type BareKind = PlainKind | Punctuation | MadeKind | 'metroLine'

export type Meaning =
  | { kind: BareKind; limit?: NamedLimit }
  | { kind: 'number'; whole: number; digits: number }
  | { kind: 'decimal'; whole: number; fraction: number; digits: number }
  | { kind: 'partOfHour'; minutes: number }
  | { kind: 'month'; month: number }
  | { kind: 'weekday'; weekday: number }
  | { kind: 'date'; date: WrittenDate }
  | { kind: 'period'; first: WrittenDate; last: WrittenDate }
  /** The moment is null for a number that no clock shows. */
  | { kind: 'since' | 'until' | 'clock'; moment: Moment | null }
  /** An end that is missing or garbled is null. */
  | { kind: 'range'; from: Moment | null; to: Moment | null }
  /** `dayLength` is 24 hours or more. */
  | { kind: 'length' | 'dayLength'; minutes: number }
  | { kind: 'mode'; entry: ModeWords }
  | { kind: 'lines'; codes: string[]; ofMetro: boolean }
  | { kind: 'reason'; namesSomeone: boolean }
  | { kind: 'exclusion'; list: Token[]; takesBack: boolean }
  /** A name in the tables, which the notice around it has yet to confirm. */
  | { kind: 'name'; place?: RegionOrProvince; airports?: Airport[]; candidates?: Candidate[] }
  | { kind: 'place'; place: RegionOrProvince; town?: string; airports: Airport[]; isAirport: boolean }
  | { kind: 'operator'; operatorIds: string[] }

export type Kind = Meaning['kind']

/** It is `source` from `start` to `end`. `key` is its first word, in lower case and without accents. */
export type Token = { meaning: Meaning; kind: Kind; key: string; source: string; start: number; end: number }

export type MeaningOf<K extends Kind> = Meaning & { kind: K }

/** What a rule made of some tokens, for `inspect --explain`. */
export type RuleStep = { rule: string; tokens: readonly Token[]; made: Meaning | string }

/** A named piece of the reader. Each example maps a notice's text to what the rule makes of it, and is a test. */
export type Rule = { name: string; examples: Record<string, string> }

export function tokenOf(parts: readonly Token[], meaning: Meaning): Token {
  const { key, source, start } = parts[0]!
  return { meaning, kind: meaning.kind, key, source, start, end: parts[parts.length - 1]!.end }
}

export function meaningsOf<K extends Kind>(tokens: readonly Token[], ...kinds: K[]): MeaningOf<K>[] {
  const found: MeaningOf<K>[] = []
  for (const { kind, meaning } of tokens) if (kinds.includes(kind as K)) found.push(meaning as MeaningOf<K>)
  return found
}

export function has(tokens: readonly Token[], ...kinds: Kind[]): boolean {
  for (let at = 0; at < tokens.length; at++) if (kinds.includes(tokens[at]!.kind)) return true
  return false
}

/** Splits before each token that `opens` a part. */
export function splitAt(tokens: readonly Token[], opens: (token: Token, at: number) => boolean): Token[][] {
  const parts: Token[][] = []
  tokens.forEach((token, at) =>
    at === 0 || opens(token, at) ? parts.push([token]) : parts.at(-1)!.push(token),
  )
  return parts
}

/** The notice's own words from the first token to the last. */
export function quote(tokens: readonly Token[]): string {
  const [first] = tokens
  if (!first) return ''
  return withBracketClosed(first.source.slice(first.start, tokens.at(-1)!.end))
}

/** The word before a token, which may be a filler. */
export const wordBefore = ({ source, start }: Token): string =>
  /([a-z]*)[ '’]*$/.exec(source.slice(Math.max(start - 8, 0), start).toLowerCase())![1]!

/** Classes of kinds, which patterns name in capitals. */
export const CLASSES = {
  /** Adds nothing to who strikes or when. */
  IDLE: [
    'neutral',
    'chatter',
    'staff',
    'firms',
    'placeWord',
    'every',
    'linked',
    'strike',
    'with',
    'for',
    'ofThe',
    'fromDay',
    'toDay',
    'from',
    'after',
    'to',
    'at',
    'between',
    'start',
    'end',
    'day',
    'sameDay',
    'band',
    'arrangement',
    'local',
    'locally',
    'national',
    'onwards',
    'turn',
    'law',
    'remark',
    'colon',
    'open',
    'close',
    'route',
  ],
  /** Says who strikes, or might. */
  WHO: [
    'mode',
    'metroLine',
    'lines',
    'name',
    'place',
    'operator',
    'otherCompany',
    'otherTrade',
    'offices',
    'operating',
    'remainingStaff',
    'everyoneElse',
    'crew',
    'part',
    'unit',
    'garage',
    'line',
    'letter',
    'some',
    'unknown',
    'misfit',
  ],
  /** Says when. */
  HOURS: ['range', 'length', 'dayLength', 'wholeDay', 'shift', 'setLocally', 'stray', 'date', 'period'],
  /** Parts the items of a list. */
  COMMA: ['comma', 'dash', 'slash', 'and'],
  /** Ends a sentence. */
  STOP: ['stop', 'semicolon', 'whereas'],
  FROM: ['from', 'fromDay', 'after'],
  TO: ['to', 'toDay', 'at'],
  /** A time of day in words. */
  EDGE: ['start', 'end', 'serviceStart', 'serviceEnd', 'shiftStart', 'shiftEnd', 'midnight', 'noon'],
  DAYPART: ['morning', 'afternoon', 'evening', 'night'],
  /** A time of day in figures. */
  FIGURE: ['number', 'decimal', 'garbled'],
} satisfies Record<string, Kind[]>

function testFor(kinds: Kind[]): (token: Token | undefined) => boolean {
  const set = new Set(kinds)
  return (token) => token !== undefined && set.has(token.kind)
}

export const saysWho = testFor(CLASSES.WHO)
export const isHours = testFor(CLASSES.HOURS)
export const isComma = testFor(CLASSES.COMMA)
export const isPause = testFor(['comma', 'dash'])
export const isStop = testFor(CLASSES.STOP)
export const isSeparator = testFor([...CLASSES.COMMA, ...CLASSES.STOP])
export const isIdle = testFor(CLASSES.IDLE)
