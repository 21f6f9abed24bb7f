// The vocabulary and the names of places as tables, built on first use.
import { AIRPORTS } from '@/constants/airports'
import { unique } from '@/lib/lists'
import { lazily, memoByKey } from '@/lib/memo'
import { provincesWithMunicipality } from '../municipalities'
import { fold } from '../names'
import { noPhrases, phraseNode } from '../phrases'
import { namedPlaces } from '../places'
import type { BareKind, Kind, Meaning, MeaningOf } from './tokens'
import { isOneEditAway, isSwap } from './typos'
import * as vocabulary from './vocabulary'

export const setOf = (words: string): Set<string> => new Set(words.split(/\s+/))

export const fillers = setOf(vocabulary.FILLERS)
const unstemmed = setOf(fold(vocabulary.UNSTEMMED))

/** "Of the" marks a date, so it is a word of its own, but inside a phrase or a name it is a filler. */
export const ofThe = new Set(vocabulary.TIME_WORDS.ofThe.split(', '))

/** Italian marks gender and number in the last vowels. The dash keeps a stem apart from a short word. */
export const stemOf = (word: string): string =>
  word.length < 5 || unstemmed.has(word)
    ? word
    : `${word.slice(0, 3)}${word.slice(3).replace(/i?[aeiou]$/, '')}-`

/** `spellings` holds each word of the vocabulary in its order, with its stem. */
const grammar = lazily(() => {
  const phrases = noPhrases<Meaning>()
  const spellings = new Map<string, string>()
  const spelt = (word: string) => spellings.get(word) ?? spellings.set(word, stemOf(word)).get(word)!
  const add = (list: string, meaning: Meaning) => {
    for (const phrase of fold(list).split(/,\s+/)) {
      const words = phrase.replace('/', ' / ').split(' ')
      phraseNode(phrases, words.filter((word) => !fillers.has(word)).map(spelt)).value ??= meaning
    }
  }
  const { TIME_WORDS, CUES, GROUPS, IDLE_WORDS } = vocabulary
  for (const [kind, list] of Object.entries({ ...TIME_WORDS, ...CUES })) add(list, { kind: kind as BareKind })
  for (const entry of vocabulary.MODE_WORDS) add(entry.words, { kind: 'mode', entry })
  add(vocabulary.ROUTE_WORDS, { kind: 'route' })
  for (const [kind, list] of Object.entries({ ...IDLE_WORDS, ...GROUPS }))
    add(list, { kind: kind as BareKind })
  vocabulary.MONTHS.split(' ').forEach((name, index) => add(name, { kind: 'month', month: index + 1 }))
  vocabulary.WEEKDAYS.forEach((name, weekday) => add(name, { kind: 'weekday', weekday }))
  for (const [name, whole] of Object.entries(vocabulary.NUMBER_WORDS))
    add(name, { kind: 'number', whole, digits: 2 })
  for (const [name, minutes] of Object.entries(vocabulary.PARTS_OF_AN_HOUR))
    add(name, { kind: 'partOfHour', minutes })
  const words = [...spellings.keys(), ...fillers]
  // Names are matched as spelt, so these come after the words that a typo may stand for.
  add(vocabulary.UNION_NAMES, { kind: 'union' })
  return {
    phrases,
    spellings: words,
    isSpelt: (word: string) => spellings.has(word),
    stems: new Set(spellings.values()),
  }
})

export const grammarPhrases = () => grammar().phrases
export const isSpelt = (word: string): boolean => grammar().isSpelt(word)
export const isGrammar = (stem: string): boolean => grammar().stems.has(stem)

/** Regions, provinces and airports, by their words as spelt. */
export const placePhrases = lazily(() => {
  const phrases = noPhrases<MeaningOf<'name'>>()
  const named = (name: string) => {
    const words = fold(name)
      .split(/[^a-z]+/)
      .filter((word) => !fillers.has(word) && !ofThe.has(word))
    return (phraseNode(phrases, words).value ??= { kind: 'name' })
  }
  for (const [name, place] of namedPlaces()) named(name).place = place
  for (const airport of AIRPORTS)
    for (const name of airport.names) (named(name).airports ??= []).push(airport)
  return phrases
})

/** The words in and around a time, which a number beside them gives away however short they are. */
const linkWords = lazily(() => {
  const { hour, from, to, ofThe: of } = vocabulary.TIME_WORDS
  return [hour, from, to, of].flatMap((list) => list.split(', ')).filter((word) => /^\w{3,5}$/.test(word))
})

export const linkWordNear = (typed: string): string | undefined =>
  linkWords().find((meant) => isOneEditAway(typed, meant))

export const hourWordNear = (typed: string): string | undefined =>
  linkWords()
    .slice(0, 1)
    .find((meant) => isOneEditAway(typed, meant))

const SHORTEST_WITH_TYPO = 4
const SHORTEST_INFLECTED = 6

/** Doubling the wrong consonant is one slip: "marritimo". */
const undoubled = memoByKey((word: string) => word.replace(/(.)\1/g, '$1'))

/** A word with another ending than the vocabulary's may have a letter missing, extra or swapped, but not wrong. */
function isNear(typed: string, stem: string, meant: string): boolean {
  if (typed.length < SHORTEST_WITH_TYPO && typed.length >= meant.length)
    return typed.length === meant.length && isSwap(typed, meant)
  if (isOneEditAway(typed, meant)) return true
  if (typed.length < SHORTEST_INFLECTED) return false
  const other = stemOf(meant)
  if (undoubled(stem) === undoubled(other)) return true
  return other.length === stem.length ? isSwap(stem, other) : isOneEditAway(stem, other)
}

export const kindOf = (word: string): Kind =>
  grammarPhrases().next.get(stemOf(word))?.value?.kind ?? 'neutral'

/** A short first word is too often a mere prefix, and two modes together are a name: "Trambus". */
function areTwoWords(first: string, second: string): boolean {
  const isFirst = (first.length > 3 || linkWords().includes(first)) && (isSpelt(first) || fillers.has(first))
  const isSecond = isFirst && (isGrammar(stemOf(second)) || fillers.has(second) || ofThe.has(second))
  return isSecond && !(kindOf(first) === 'mode' && kindOf(second) === 'mode')
}

/** Where a space is missing from two grammar words, or -1. */
export const missingSpaceIn = memoByKey((typed: string): number => {
  for (let at = 3; at < typed.length - 2; at++)
    if (areTwoWords(typed.slice(0, at), typed.slice(at))) return at
  return -1
})

/** One edit leaves one of a word's first two letters among the first two. */
const startingNear = memoByKey((letter: string) =>
  grammar().spellings.filter((word) => word[0] === letter || word[1] === letter),
)

/** The grammar words that an unknown word is one edit away from. A municipality's name is no typo. */
export const wordsNear = memoByKey((typed: string): string[] => {
  if (typed.length < 3) return []
  const stem = stemOf(typed)
  const near = unique([...startingNear(typed[0]!), ...startingNear(typed[1]!)]).filter(
    (meant) => Math.abs(typed.length - meant.length) < 2 && isNear(typed, stem, meant),
  )
  if (near.length === 0 || provincesWithMunicipality(typed).length > 0) return []
  return [...near.filter((meant) => isSwap(typed, meant)), ...near]
})
