// A clause's hours, each with the words that introduce it.
import { MINUTES_PER_DAY } from '@/lib/time/days'
import {
  has,
  isIdle,
  isSeparator,
  isStop,
  type Kind,
  type MeaningOf,
  type Moment,
  type Token,
} from '../tokens'

/**
 * `guarantee` calls the hours guaranteed. `formula` is the usual "respecting the guaranteed windows" right
 * before them, which notices put before strike hours too. `mention` is either, but set apart from the hours.
 */
export type Cue = 'guarantee' | 'formula' | 'mention' | 'denied' | 'strike' | 'reduced' | 'insteadOf' | null

/** `before` holds the words since the last hours. */
export type Timing = { token: Token; cue: Cue; before: Token[] }

export type Range = MeaningOf<'range'>

const CUES: Partial<Record<Kind, Cue>> = {
  guarantee: 'guarantee',
  respect: 'formula',
  denied: 'denied',
  reduced: 'reduced',
  insteadOf: 'insteadOf',
  takesPart: 'strike',
}

/** What some words make of the hours after them. */
export function cueIn(words: Token[]): Cue {
  const at = words.findLastIndex(({ kind }) => kind in CUES)
  const cue = at < 0 ? null : CUES[words[at]!.kind]!
  const after = words.slice(at + 1)
  const saysStrike = after.some(({ kind }) => kind === 'strike')
  if (cue === 'guarantee') {
    const isApart =
      isSeparator(after.find((word) => !isIdle(word))) || after.some(isStop) || has(after, 'reason')
    return isApart ? (saysStrike ? 'strike' : 'mention') : cue
  }
  if (cue !== null && cue !== 'formula') return cue
  if (saysStrike) return 'strike'
  return cue && !after.every(isIdle) ? 'mention' : cue
}

/** What the words right after some hours say of them: "dalle 6 alle 9 il servizio è garantito". */
export function closingCueIn(words: Token[]): Cue {
  const at = words.findIndex(({ kind }) => kind === 'guarantee' || kind === 'denied')
  if (at < 0) return null
  if (words[at]!.kind === 'denied') return 'denied'
  return words.slice(0, at).some((word) => isSeparator(word) || word.kind === 'mode')
    ? 'mention'
    : 'guarantee'
}

export const isRange = ({ token }: Timing): boolean => token.kind === 'range'
export const isDate = ({ token }: Timing): boolean => token.kind === 'date' || token.kind === 'period'
export const isTold = (timing: Timing): boolean =>
  isRange(timing) && (timing.cue === 'guarantee' || timing.cue === 'formula')

export const tokensOf = (timings: Timing[]): Token[] => timings.map(({ token }) => token)
export const rangesOf = (timings: Timing[]): Range[] =>
  timings.filter(isRange).map(({ token }) => token.meaning as Range)

/** The longest length that is stated, in minutes. */
export function lengthOf(timings: Timing[]): number | null {
  let longest = null
  for (const { token } of timings) {
    if ('minutes' in token.meaning) longest = Math.max(token.meaning.minutes, longest ?? 0)
  }
  return longest
}

const isAnotherDay = ({ date: first }: Moment, { date: second }: Moment) =>
  second !== null &&
  (first ? JSON.stringify(first) !== JSON.stringify(second) : 'daysAfter' in second && second.daysAfter > 0)

/** How long a range lasts, counting at most one night. NaN for half a range. */
export function minutesOf({ from, to }: Range): number {
  if (!from || !to) return NaN
  const minutes = to.minutes - from.minutes
  return minutes <= 0 || isAnotherDay(from, to) ? minutes + MINUTES_PER_DAY : minutes
}

export const totalOf = (ranges: Range[]): number => ranges.reduce((sum, range) => sum + minutesOf(range), 0)

/** Notices round: "4 ore" may run from 8.45 to 12.30. */
const SLACK = 15

export const addsUp = (ranges: Range[], length: number | null): boolean =>
  length !== null && Math.abs(totalOf(ranges) - length) <= SLACK
