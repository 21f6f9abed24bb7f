// Hours that follow each other are one clause's, unless a subject is meant for only some of them.
import { addsUp, isDate, isRange, isTold, lengthOf, rangesOf, type Timing } from './timings'
import { has, isPause, isSeparator, isStop, saysWho, type Rule, type Token } from '../tokens'

export type Run = { lead: Token[]; hours: Timing[]; tail: Token[] }

/** The index of the second clause's first hours, or less than 1 if the rule does not apply. */
type SeamRule = Rule & { seam: (run: Run) => number }

const lastSeam = (hours: Timing[], isMark: (word: Token) => boolean) =>
  hours.findLastIndex(({ before }, at) => at > 0 && before.some(isMark))

function isUnlike(hours: Timing[], at: number): boolean {
  const earlier = hours.slice(0, at).filter((timing) => !isDate(timing))
  const later = hours.slice(at).filter((timing) => !isDate(timing))
  const [previous, next] = [earlier.at(-1), later[0]]
  if (!previous || !next) return false
  if (isRange(previous) && isRange(next)) return isTold(next) && !isTold(previous)
  const isSetApart =
    hours[at]!.before.some(isSeparator) ||
    next.cue !== null ||
    previous.token.kind === 'wholeDay' ||
    next.token.kind === 'length'
  return isSetApart && (hours[at]!.before.some(isSeparator) || !addsUp(rangesOf(earlier), lengthOf(later)))
}

const namesService = (words: Token[]) => has(words, 'mode', 'lines', 'name', 'otherTrade', 'offices')

export const runsNoService = (words: Token[]) =>
  words.some(saysWho) &&
  words.filter(saysWho).every(({ kind }) => kind === 'offices' || kind === 'otherTrade')

/** For hours with a subject behind them. */
export const TAIL_SEAM_RULES: SeamRule[] = [
  {
    name: 'hours in a sentence of their own',
    seam: ({ hours }) => lastSeam(hours, isStop),
    examples: { '24 ore; dalle 9 alle 13 per la metro': '"24 ore" | "dalle 9 alle 13"' },
  },
  {
    name: 'hours of another sort',
    seam: ({ hours }) => hours.findIndex((_, at) => isUnlike(hours, at)),
    examples: { 'metro dalle 9 alle 13, 24 ore per il restante personale': '"dalle 9 alle 13" | "24 ore"' },
  },
  {
    name: 'hours between two subjects',
    seam: ({ lead, hours, tail }) => {
      if (!lead.some(saysWho) || !(namesService(tail) || has(tail, 'remainingStaff', 'everyoneElse')))
        return 0
      return has(tail, 'unknown') ? 0 : Math.max(lastSeam(hours, isPause), 0) || lastSeam(hours, isSeparator)
    },
    examples: { 'metro 9-13, 14-18 per i bus': '"9-13" | "14-18"' },
  },
  {
    name: 'hours for those who run no service',
    seam: ({ hours, tail }) => (runsNoService(tail) ? lastSeam(hours, isPause) : 0),
    examples: { 'dalle 9 alle 13, dalle 8 alle 18 per gli uffici': '"dalle 9 alle 13" | "dalle 8 alle 18"' },
  },
]

/** For hours whose only subject leads. */
export const LEAD_SEAM_RULES: SeamRule[] = [
  {
    name: 'a whole day in a sentence of its own',
    seam: ({ lead, hours }) =>
      hours.findIndex(
        ({ token, before }, at) =>
          at > 0 &&
          namesService(lead) &&
          isRange(hours[at - 1]!) &&
          has([token], 'wholeDay', 'dayLength') &&
          before.some(isStop),
      ),
    examples: { 'metro dalle 9 alle 13. intera giornata': '"dalle 9 alle 13" | "intera giornata"' },
  },
  {
    name: "clock times after the offices' shift",
    seam: ({ lead, hours }) =>
      hours.findIndex(
        (timing, at) =>
          runsNoService(lead) &&
          hours[at - 1]?.token.kind === 'shift' &&
          isRange(timing) &&
          timing.before.some(isSeparator),
      ),
    examples: { 'uffici intero turno, dalle 9 alle 13': '"intero turno" | "dalle 9 alle 13"' },
  },
]
