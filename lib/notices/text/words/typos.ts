// A grammar word that is one edit away is read as that word. Names are never corrected.
import { indexBy, unique } from '@/lib/lists'
import { lazily } from '@/lib/memo'
import { isNextKey, isOneEditAway, isSwap } from '../../edits'
import { provincesWithMunicipality } from '../../municipalities'
import {
  fillers,
  grammarPhrases,
  grammarWords,
  isGrammar,
  isSpelt,
  kindOfWord,
  ofThe,
  placePhrases,
  stemOf,
} from './lexicon'
import { CLASSES, type Kind } from '../tokens'
import { TIME_WORDS } from './vocabulary'

type Spelt = { key: string; stem: string }

/** The words in and around a time, which a number beside them gives away however short they are. The first is the hour's. */
const linkWords = lazily(() => {
  const { hour, from, to, ofThe: of } = TIME_WORDS
  return [hour, from, to, of].flatMap((list) => list.split(', ')).filter((word) => /^\w{3,5}$/.test(word))
})

const SHORTEST_WITH_TYPO = 4
const SHORTEST_INFLECTED = 6
const SHORTEST_UNMISTAKABLE = 8

/** Doubling the wrong consonant is one slip: "marritimo". */
const undoubled = (word: string) => word.replace(/(.)\1/g, '$1')

/** A word with another ending than the vocabulary's may have a letter missing, extra or swapped, or if long, wrong. */
function isNear(typed: string, stem: string, meant: string): boolean {
  if (typed.length < SHORTEST_WITH_TYPO && typed.length >= meant.length)
    return typed.length === meant.length && isSwap(typed, meant)
  if (isOneEditAway(typed, meant)) return true
  if (typed.length < SHORTEST_INFLECTED) return false
  const ending = typed.length >= SHORTEST_UNMISTAKABLE && /[aeio]$/.exec(typed)
  if (ending && isOneEditAway(typed, meant.slice(0, -1) + ending[0])) return true
  const other = stemOf(meant)
  if (stem[0] === other[0] && undoubled(stem) === undoubled(other)) return true
  return other.length === stem.length ? isSwap(stem, other) : isOneEditAway(stem, other)
}

/** One edit leaves one of a word's first two letters among the first two. */
const byFirstLetters = lazily(() => indexBy(grammarWords(), (word) => word.slice(0, 2).split('')))

/** The grammar words that an unknown word is one edit away from. A municipality's name is no typo. */
function wordsNear(typed: string): string[] {
  if (typed.length < 3) return []
  const stem = stemOf(typed)
  const isMeant = (meant: string) => Math.abs(typed.length - meant.length) < 2 && isNear(typed, stem, meant)
  const near = unique([0, 1].flatMap((at) => byFirstLetters().get(typed[at]!)?.filter(isMeant) ?? []))
  if (near.length === 0 || provincesWithMunicipality(typed).length > 0) return []
  return [isSwap, isOneEditAway]
    .flatMap((isClose) => near.filter((meant) => isClose(typed, meant)))
    .concat(near)
}

/** A short first word is too often a mere prefix, and two modes together are a name: "Trambus". */
function areTwoWords(first: string, second: string): boolean {
  const isLong = first.length > 3 || linkWords().includes(first) || second.length >= SHORTEST_INFLECTED
  if (!isLong || !(isSpelt(first) || fillers.has(first) || kindOfWord(first) === 'mode')) return false
  const isSecond =
    isGrammar(stemOf(second)) ||
    fillers.has(second) ||
    ofThe.has(second) ||
    Boolean(placePhrases().next?.get(second)?.value)
  return isSecond && (first === 'trasporto' || kindOfWord(first) !== 'mode' || kindOfWord(second) !== 'mode')
}

/** Where a space is missing from a grammar word and the word or place after it, or -1. A typo is the likelier slip. */
export function missingSpaceIn(typed: string): number {
  for (let at = 3; at < typed.length - 1; at++)
    if (areTwoWords(typed.slice(0, at), typed.slice(at))) return wordsNear(typed).length > 0 ? -1 : at
  return -1
}

const isFigure = (piece?: Spelt) => piece !== undefined && /^\d/.test(piece.key)
const isHourWord = (piece?: Spelt) =>
  piece !== undefined && grammarPhrases().next?.get(piece.stem)?.value?.kind === 'hour'

const TIME_KINDS: Kind[] = [
  'number',
  'month',
  'weekday',
  'partOfHour',
  ...CLASSES.DAYPART,
  'stray',
  'hour',
  'noon',
  'midnight',
  'shift',
]

/** "Marco" is no slip for "marzo", unless a number stands by. */
const tellsTime = (word: string) => TIME_KINDS.includes(kindOfWord(word))

/** A short word is too easily another: "care" is no slip for "mare", nor "Carlo" for "cargo". */
function isPlainSlip(typed: string, meant: string): boolean {
  if (typed.length > 5 || isSwap(typed, meant)) return true
  if (typed.length < 4 || kindOfWord(meant) === 'neutral' || kindOfWord(meant) === 'chatter') return false
  return typed.length !== meant.length || (typed.length > 4 && isNextKey(typed, meant))
}

/** Of several words that a typo is near, the one that makes a phrase with a neighbour, or else the first. */
export function meantAt(pieces: Spelt[], at: number): string | undefined {
  const [before, { key }, after] = [pieces[at - 1], pieces[at]!, pieces[at + 1]]
  const link = (isFigure(after) || isHourWord(after)) && linkWords().find((word) => isOneEditAway(key, word))
  if (link) return link
  const unit = linkWords()[0]!
  if (isFigure(before) && isOneEditAway(key, unit)) return unit
  const isBesideFigure = pieces.slice(Math.max(at - 2, 0), at + 2).some(isFigure)
  const near = wordsNear(key)
  const follows = (first = '', second = '') => grammarPhrases().next?.get(first)?.next?.has(second)
  return (
    near.find((word) => follows(before?.stem, stemOf(word)) || follows(stemOf(word), after?.stem)) ??
    near.find((word) => isPlainSlip(key, word) && (isBesideFigure || !tellsTime(word)))
  )
}
