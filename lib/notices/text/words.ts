// Stage 1: text to words, each with its meaning.
import { distance } from 'fastest-levenshtein'
import { lazily, memoByKey } from '@/lib/memo'
import { fold } from '../names'
import { operatorNames, type Candidate } from '../operatorNames'
import { longestPhrase, noPhrases, phraseNode } from '../phrases'
import { namedPlaces, type Place } from '../places'
import * as vocabulary from './vocabulary'

export type Meaning =
  | { kind: vocabulary.Cue | vocabulary.Group | 'of' | 'filler' | 'neutral' | 'unknown' }
  | { kind: 'comma' | 'stop' | 'dash' | 'slash' }
  | { kind: 'number'; whole: number; digits: number; fraction: number | null }
  | { kind: 'date'; date: number; month: number }
  | { kind: 'month'; month: number }
  | { kind: 'mode'; entry: vocabulary.ModeWords }
  | { kind: 'operator'; candidates: Candidate[] }
  | { kind: 'place'; place: Place }

/** `text` is as published, with the space before it, so that words join back into a quotation. */
export type Word = { text: string; stem: string; meaning: Meaning }

// A dotted date, a time with a slip in its separator, any other number, a line such as M1, a word, or one mark.
const PIECE =
  / ?(?:\d\d?\.\d\d?\.20\d\d|\d\d?(?:[.:] |[.:,]{2})(?:00|15|30|45|59)(?![.:,/]?\d)|\d+(?:[.:,;']\d\d(?!\d))?|[mb]\d\b|[a-zà-ÿ\u0300-\u036f]+|[^ ])/gi
const MARKS: Record<string, 'comma' | 'stop' | 'dash' | 'slash'> = {
  ',': 'comma',
  '.': 'stop',
  ';': 'stop',
  '|': 'stop',
  '-': 'dash',
  '–': 'dash',
  '—': 'dash',
  '÷': 'dash',
  '/': 'slash',
}

const setOf = (words: string) => new Set(words.split(/\s+/))
const fillers = setOf(vocabulary.FILLERS)
const ofThe = setOf(vocabulary.OF_THE)
const abbreviations = new Set([...setOf(vocabulary.ABBREVIATIONS)].map(stemOf))

/** Italian marks gender and number in the last vowels. The dash keeps a stem apart from a short word. */
function stemOf(word: string): string {
  if (word.length < 5) return word
  let end = word.length
  while (end > 3 && 'aeiou'.includes(word[end - 1]!)) end--
  return `${word.slice(0, end)}-`
}

function numberMeaning(text: string): Meaning {
  const [whole = '', fraction, year] = text.split(/\D+/)
  if (year) return { kind: 'date', date: Number(whole), month: Number(fraction) }
  return {
    kind: 'number',
    whole: Number(whole),
    digits: whole.length,
    fraction: fraction ? Number(fraction) : null,
  }
}

/** One piece of text alone. A filler has an empty stem. */
function readPiece(text: string): Word {
  const lower = text.trim().toLowerCase()
  if (fillers.has(lower)) return { text, stem: '', meaning: { kind: 'filler' } }
  if (ofThe.has(lower)) return { text, stem: '', meaning: { kind: 'of' } }
  if (/^\d/.test(lower)) return { text, stem: lower, meaning: numberMeaning(lower) }
  return { text, stem: stemOf(fold(lower)), meaning: { kind: MARKS[lower] ?? 'unknown' } }
}

const phrases = lazily(() => {
  const root = noPhrases<Meaning>()
  const add = (phrase: string, meaning: Meaning) => {
    const stems = (phrase.match(/[^\s'-]+/g) ?? []).map((piece) => readPiece(piece).stem).filter(Boolean)
    phraseNode(root, stems).value = meaning
  }
  const addAll = (list: string, meaning: Meaning) => list.split(',').forEach((phrase) => add(phrase, meaning))

  // Later entries win, so that "fermo" is a stoppage before it is a province.
  for (const [name, place] of namedPlaces()) add(name, { kind: 'place', place })
  for (const [name, candidates] of operatorNames()) add(name, { kind: 'operator', candidates })
  addAll(vocabulary.NEUTRAL, { kind: 'neutral' })
  for (const entry of vocabulary.MODE_WORDS) addAll(entry.words, { kind: 'mode', entry })
  for (const [kind, list] of Object.entries({ ...vocabulary.GROUPS, ...vocabulary.CUES })) {
    addAll(list, { kind: kind as vocabulary.Cue | vocabulary.Group })
  }
  vocabulary.MONTHS.split(' ').forEach((name, index) => add(name, { kind: 'month', month: index + 1 }))
  for (const [name, whole] of Object.entries(vocabulary.NUMBER_WORDS)) {
    add(name, { kind: 'number', whole, digits: 2, fraction: null })
  }
  return root
})

const typoTargets = [...setOf(vocabulary.TYPO_TARGETS)].map(stemOf)

const knownPiece = memoByKey((text: string): Word => {
  const word = readPiece(text)
  const { stem } = word
  if (stem.length < 6 || word.meaning.kind !== 'unknown' || phrases().next.has(stem)) return word
  const meant = typoTargets.find(
    (target) => Math.abs(target.length - stem.length) < 2 && distance(target, stem) < 2,
  )
  return meant ? { ...word, stem: meant } : word
})

/** The stop of "serv." and the hyphen of "sud-est" part nothing. */
function isInsideWording(mark: string, previous: Word | undefined, next = ''): boolean {
  if (!previous || previous.meaning.kind === 'number') return false
  if (mark === '-') return /^[a-z]/i.test(next)
  return /^ ?[a-z]$/i.test(previous.text) || abbreviations.has(previous.stem)
}

export const quote = (words: readonly { text: string }[]): string =>
  words
    .map((word) => word.text)
    .join('')
    .replace(/^[ ,.;:–\])-]+/, '')
    .replace(/[ ,.;:–[\](-]{1,8}$/, '')

export function readWords(notice: string): Word[] {
  const texts = notice.replace(/\s{2,}|[^\S ]/g, ' ').match(PIECE) ?? []
  const pieces: Word[] = []
  const stems: string[] = []
  for (let at = 0; at < texts.length; at++) {
    const text = texts[at]!
    const isFiller = (text === '.' || text === '-') && isInsideWording(text, pieces[at - 1], texts[at + 1])
    const piece: Word = isFiller ? { text, stem: '', meaning: { kind: 'filler' } } : knownPiece(text)
    pieces.push(piece)
    stems.push(piece.stem)
  }
  const root = phrases()
  const words: Word[] = []
  for (let at = 0; at < pieces.length;) {
    const piece = pieces[at]!
    const phrase = root.next.has(piece.stem) ? longestPhrase(root, stems, at) : undefined
    const end = phrase ? phrase.end : at + 1
    const whole = end > at + 1 ? texts.slice(at, end).join('') : piece.text
    words.push(phrase ? { text: whole, stem: piece.stem, meaning: phrase.value } : piece)
    at = end
  }
  return words
}
