// The vocabulary and the names of places as tables, built on first use.
import { AIRPORTS } from '@/constants/airports'
import { lazily } from '@/lib/memo'
import { fold } from '../../names'
import { noPhrases, phraseNode } from '../../phrases'
import { namedPlaces } from '../../places'
import type { BareKind, Kind, Meaning, MeaningOf } from '../tokens'
import * as vocabulary from './vocabulary'

export const setOf = (words: string): Set<string> => new Set(words.match(/\S+/g))

export const fillers = setOf(vocabulary.FILLERS)
const unstemmed = setOf(fold(vocabulary.UNSTEMMED))

/** "Of the" marks a date, so it is a word of its own, but inside a phrase or a name it is a filler. */
export const ofThe = new Set(vocabulary.TIME_WORDS.ofThe.split(', '))

/** Italian marks gender and number in the last vowels. The dash keeps a stem apart from a short word. */
export function stemOf(word: string): string {
  if (word.length < 5 || unstemmed.has(word)) return word
  const vowels = 'aeiou'.includes(word[word.length - 1]!) ? (word[word.length - 2] === 'i' ? 2 : 1) : 0
  return `${word.slice(0, word.length - vowels)}-`
}

/** `spellings` holds each word of the vocabulary in its order, with its stem. */
const grammar = lazily(() => {
  const phrases = noPhrases<Meaning>()
  const spellings = new Map<string, string>()
  const spelt = (word: string) => spellings.get(word) ?? spellings.set(word, stemOf(word)).get(word)!
  const add = (list: string, meaning: Meaning) => {
    for (const phrase of fold(list).split(',')) {
      const words = phrase.trim().split(' ')
      phraseNode(phrases, words.filter((word) => !fillers.has(word)).map(spelt)).value ??= meaning
    }
  }
  const { TIME_WORDS, CUES, GROUPS, IDLE_WORDS } = vocabulary
  for (const [kind, list] of Object.entries({ ...TIME_WORDS, ...CUES })) add(list, { kind: kind as BareKind })
  for (const entry of vocabulary.MODE_WORDS) add(entry.words, { kind: 'mode', entry })
  add(vocabulary.ROUTE_WORDS, { kind: 'route' })
  for (const [kind, list] of Object.entries({ ...IDLE_WORDS, ...GROUPS }))
    add(list, { kind: kind as BareKind })
  for (const { words, ...meaning } of vocabulary.LIMIT_WORDS) add(words, meaning)
  vocabulary.MONTHS.split(' ').forEach((name, index) => add(name, { kind: 'month', month: index + 1 }))
  vocabulary.WEEKDAYS.forEach((name, weekday) => add(name, { kind: 'weekday', weekday }))
  for (const [name, whole] of Object.entries(vocabulary.NUMBER_WORDS))
    add(name, { kind: 'number', whole, digits: 2 })
  for (const [name, minutes] of Object.entries(vocabulary.PARTS_OF_AN_HOUR))
    add(name, { kind: 'partOfHour', minutes })
  const acronyms = setOf(vocabulary.ACRONYMS)
  const words = Array.from(spellings.keys())
    .concat(Array.from(fillers))
    .filter((word) => !acronyms.has(word))
  // Names are matched as spelt, so these come after the words that a typo may stand for.
  add(vocabulary.UNION_NAMES, { kind: 'union' })
  add(vocabulary.TRENITALIA_DIVISIONS, { kind: 'operator', operatorIds: ['trenitalia'] })
  return {
    phrases,
    spellings: words,
    isSpelt: (word: string) => spellings.has(word),
    stems: new Set(spellings.values()),
  }
})

export const grammarPhrases = () => grammar().phrases
export const grammarWords = (): string[] => grammar().spellings
export const kindOfWord = (word: string): Kind =>
  grammarPhrases().next?.get(stemOf(word))?.value?.kind ?? 'neutral'
export const isSpelt = (word: string): boolean => grammar().isSpelt(word)
export const isGrammar = (stem: string): boolean => grammar().stems.has(stem)

/** Regions, provinces and airports, by their words as spelt. */
export const placePhrases = lazily(() => {
  const phrases = noPhrases<MeaningOf<'name'>>()
  const named = (name: string) => {
    const words = (fold(name).match(/[a-z]+|\./g) ?? []).filter(
      (word) => !fillers.has(word) && !ofThe.has(word),
    )
    return (phraseNode(phrases, words).value ??= { kind: 'name' })
  }
  for (const [name, place] of namedPlaces()) named(name).place = place
  for (const airport of AIRPORTS)
    for (const name of airport.names) (named(name).airports ??= []).push(airport)
  return phrases
})
