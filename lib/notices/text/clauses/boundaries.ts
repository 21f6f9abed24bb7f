// Where the words between two sets of hours stop belonging to the first and start to introduce the second.
import { has, isComma, isStop, saysWho, type Rule, type Token } from '../tokens'

export type Gap = {
  words: Token[]
  firstWho: number
  lastWho: number
  firstHasSubject: boolean
  /** The hours before the gap have clock times, and no subject yet. */
  firstAwaitsSubject: boolean
  /** The hours after the gap have a subject right behind them. */
  secondIsFollowed: boolean
}

/** The index of the first word that is the second's, or null if the rule does not apply. */
type BoundaryRule = Rule & { split: (gap: Gap) => number | null }

const opensWithComma = ({ words, firstWho }: Gap) => words.slice(0, firstWho).some(isComma)
const afterSubject = ({ words, lastWho }: Gap) => words.slice(lastWho + 1)

/** Whether all who are named stand in a bracket that is still open. */
export const opensBracket = (words: Token[]): boolean =>
  has(words.slice(0, words.findIndex(saysWho)), 'open') && !has(words, 'close')

function lastInside({ words, firstWho, lastWho }: Gap, test: (word: Token, at: number) => boolean) {
  const found = words.findLastIndex((word, at) => at > firstWho && at < lastWho && test(word, at))
  return found < 0 ? null : found
}

export const BOUNDARY_RULES: BoundaryRule[] = [
  {
    name: 'a new sentence',
    split: ({ words }) => (words.some(isStop) ? words.findLastIndex(isStop) : null),
    examples: { 'dalle 9 alle 13 (metro); bus dalle 14 alle 18': '"(metro)" | "; bus"' },
  },
  {
    name: 'a subject in one bracket with its hours',
    split: ({ words }) => (opensBracket(words) ? 0 : null),
    examples: { 'dalle 9 alle 13 (uffici 8-10) e dalle 18 alle 22 per la metro': '"" | "(uffici)"' },
  },
  {
    name: 'a remark closed by a comma',
    split: (gap) =>
      lastInside(gap, ({ kind }, at) => {
        const closed = gap.words.slice(0, at)
        return (
          (kind === 'comma' || kind === 'dash') &&
          has(closed, 'respect', 'denied', 'reason', 'include', 'joiner')
        )
      }),
    examples: {
      '24 ore, tram con le fasce di garanzia, metro dalle 9 alle 13':
        '", tram con le fasce di garanzia" | ", metro"',
    },
  },
  {
    name: 'words closed by "and"',
    split: (gap) => {
      const who = gap.words.filter(saysWho)
      const isRemark = who[0]?.kind === 'unknown' || who.every(({ kind }) => kind === 'operating')
      const mayFollow = isRemark || ((!opensWithComma(gap) || gap.secondIsFollowed) && gap.firstAwaitsSubject)
      return mayFollow && has(afterSubject(gap), 'and') ? gap.lastWho + 1 : null
    },
    examples: { 'dalle 9 alle 13 per la metro e dalle 14 alle 18 per i bus': '"per la metro" | "e"' },
  },
  {
    name: 'a subject after a comma',
    split: (gap) => (opensWithComma(gap) ? 0 : null),
    examples: { 'dalle 9 alle 13, metro, tram dalle 14 alle 18': '"" | ", metro, tram"' },
  },
  {
    name: 'a subject closed by a comma',
    split: (gap) => {
      const after = afterSubject(gap)
      const isFirsts = gap.firstAwaitsSubject || (gap.secondIsFollowed && !gap.firstHasSubject)
      return after.some(isComma) && (isFirsts || has(after, 'guarantee', 'respect')) ? gap.lastWho + 1 : null
    },
    examples: { 'dalle 9 alle 13 per la metro, dalle 14 alle 18 per i bus': '"per la metro" | ","' },
  },
  {
    name: 'staff after their service',
    split: ({ words, firstWho, lastWho }) => {
      const comma = words.findIndex(({ kind }, at) => kind === 'comma' && at > firstWho && at < lastWho)
      const staff = words.slice(0, Math.max(comma, 0)).filter(saysWho)
      const isStaff = staff.length > 0 && staff.every(({ kind }) => kind === 'operating')
      return isStaff && has(words.slice(0, firstWho), 'for', 'ofThe') ? comma : null
    },
    examples: {
      'metro 9-13 per il personale viaggiante, uffici 8-18': '"per il personale viaggiante" | ", uffici"',
    },
  },
  {
    name: 'subjects that lead',
    split: (gap) => (gap.firstAwaitsSubject ? null : 0),
    examples: { 'metro dalle 9 alle 13 bus dalle 14 alle 18': '"" | "bus"' },
  },
  {
    name: 'subjects that follow',
    split: (gap) =>
      gap.secondIsFollowed || has(afterSubject(gap), 'guarantee', 'respect') ? gap.lastWho + 1 : null,
    examples: { 'dalle 9 alle 13 metro dalle 14 alle 18 bus': '"metro" | ""' },
  },
  {
    name: 'one subject that follows and one that leads',
    split: (gap) => {
      const comma = gap.words.findIndex(({ kind }, at) => kind === 'comma' && at > gap.firstWho)
      return lastInside(gap, ({ kind }) => kind === 'for') ?? Math.max(comma, 0)
    },
    examples: { 'dalle 9 alle 13 per la metro, bus dalle 14 alle 18': '"per la metro" | ", bus"' },
  },
]
