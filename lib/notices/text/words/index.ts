// Text to words, each with its meaning. Fillers drop out.
import { memoByKey } from '@/lib/memo'
import { fold } from '../../names'
import { namesIn } from '../../operatorNames'
import { longestPhrase } from '../../phrases'
import { fillers, grammarPhrases, isGrammar, isSpelt, ofThe, placePhrases, setOf, stemOf } from './lexicon'
import type { Punctuation, Meaning, MeaningOf, RuleStep, Token } from '../tokens'
import { meantAt, missingSpaceIn } from './typos'
import { ABBREVIATIONS, CLIPPED, LEADING, PHRASE_OPENERS } from './vocabulary'

// Figures that are no time: a list (10,11,12), an ordinal that is not the first of a month, or an aircraft.
const LABEL =
  /\d\d?,\d[1-46-9](?:,\d+)+|\d[°º^ª](?! ?(?:\/|gen|feb|mar|apr|mag|giu|lug|ago|settem|ott|nov|dic))|\b(?:a3|b7)\d\d\b/i

// A dotted date, a time with a slip in its separator or with seconds, an order's number (198T), a route (46B),
// any other number, a line such as M1, initials, a word, or one mark.
const OTHER_PIECE =
  /\d\d?\.(?:0?[1-9]|1[0-2])\.(?:20\d\d|[23]\d(?![.:,]?\d))|\d\d?(?:[.:] | [.:] ?|[.:,]{2})(?:00|15|30|45|59)(?![.:,/]?\d)|\d,5(?= ?[a-z])|\d\d?:\d\d:00|\d{3} ?t\b|\d\d[bc]\b|\d+(?:[.:]\d+|[,;'h]\d\d(?![\d/]))?|[mb]\d\b|[a-z](?:\.[a-z]\b)+\.?|[a-zß-öø-ÿ\u0300-\u036f]+|\S/

const PIECE = new RegExp(`${LABEL.source}|${OTHER_PIECE.source}`, 'gi')

const MARKS: Record<string, Punctuation> = {
  ',': 'comma',
  '.': 'stop',
  '!': 'stop',
  ';': 'semicolon',
  '|': 'semicolon',
  ':': 'colon',
  '-': 'dash',
  '–': 'dash',
  '—': 'dash',
  '÷': 'dash',
  '/': 'slash',
  '(': 'open',
  ')': 'close',
  '[': 'open',
  ']': 'close',
}

const UNKNOWN: Meaning = { kind: 'unknown' }
const abbreviations = setOf(ABBREVIATIONS)
const clipped = [...setOf(CLIPPED)].map((entry) => entry.split('|'))
const leading = setOf(LEADING)
const phraseOpeners = setOf(PHRASE_OPENERS)

function figureMeaning(text: string): Meaning {
  const [whole = '', fraction, year] = text.split(/\D+/)
  if (text.endsWith('t')) return { kind: 'law' }
  if (/[bc]$/.test(text)) return { kind: 'letter' }
  if (Number(year) > 0) return { kind: 'date', date: { date: Number(whole), month: Number(fraction) } }
  if (!fraction) return { kind: 'number', whole: Number(whole), digits: whole.length }
  if (fraction.length > 2) return { kind: 'garbled' }
  return { kind: 'decimal', whole: Number(whole), fraction: Number(fraction), digits: fraction.length }
}

/** One piece of text alone. The stem of a word that phrases skip is empty. */
type Piece = { key: string; stem: string; meaning: Meaning; isKnown: boolean }

const readPiece = memoByKey((text: string): Piece => {
  const folded = fold(text)
  const known = (meaning: Meaning, stem = folded): Piece => ({ key: folded, stem, meaning, isKnown: true })
  if (LABEL.test(text)) return known({ kind: 'chatter' })
  if (/^\d/.test(folded)) return known(figureMeaning(folded))
  if (/^m\d$/.test(folded)) return known({ kind: 'metroLine' })
  if (MARKS[folded]) return known({ kind: MARKS[folded] })
  if (fillers.has(text)) return known({ kind: 'neutral' }, '')
  if (ofThe.has(folded)) return known({ kind: 'ofThe' }, '')
  const initials = folded.replace(/\.$/, '')
  const key = isGrammar(initials) ? initials : initials.replace(/\./g, '')
  const stem = stemOf(key)
  return { key, stem, meaning: UNKNOWN, isKnown: isGrammar(stem) }
})

const isLetter = (character = '') => /[a-zà-ÿ]/i.test(character)

/** The word that some letters are short for. */
function wholeOf(word: string): string | undefined {
  if (/[aeiou]$/.test(word) && readPiece(word).isKnown) return undefined
  return clipped.find(([head, tail]) => word.startsWith(head!) && (head! + tail).startsWith(word))?.join('')
}

/** The stop of "serv.", the hyphen of "sud-est" and the comma of "del, 19/1" part nothing. */
function isInsideWording(source: string, at: number, previous: string): boolean {
  if (source[at] === ',') return leading.has(previous)
  if (source[at] === '.')
    return isLetter(source[at - 1]) && (abbreviations.has(previous) || wholeOf(previous) !== undefined)
  return source[at] === '-' && isLetter(source[at - 1]) && isLetter(source[at + 1])
}

/** Fillers are compared with their accents, which may be typed as an apostrophe: "è" is no "e". */
const isFiller = (text: string, next = '') => fillers.has(text) || (next === "'" && fillers.has(`${text}'`))

type Placed = { piece: Piece; start: number; end: number }

function unglued(text: string, start: number): Placed[] {
  const piece = readPiece(text)
  const space = piece.isKnown ? -1 : missingSpaceIn(piece.key)
  if (space < 0) return [{ piece, start, end: start + text.length }]
  return [text.slice(0, space), text.slice(space)].flatMap((word, at) =>
    fillers.has(word) ? [] : unglued(word, start + at * space),
  )
}

function piecesOf(source: string): Placed[] {
  const placed: Placed[] = []
  let end = 0
  let previous = ''
  for (const text of source.match(PIECE) ?? []) {
    const start = source.indexOf(text, end)
    const lower = text.toLowerCase()
    end = start + text.length
    // An Italian word ends in a vowel, so a long one that does not is clipped even with no stop.
    const whole = (source[end] === '.' || /^[a-z]{4,}[^aeiou]$/.test(lower)) && wholeOf(lower)
    if (whole) placed.push({ piece: { ...readPiece(whole), key: lower }, start, end })
    else if (!isFiller(lower, source[end]) && !isInsideWording(source, start, previous))
      placed.push(...unglued(lower, start))
    if (lower !== "'" && lower !== '’') previous = lower
  }
  return placed
}

type Found = { value: Meaning; end: number }

/** Names match whole, unstemmed and as spelt. By the piece that each starts at. */
function namesAmong(pieces: Piece[]): Map<number, Found> {
  const names = new Map<number, Found>()
  const keys = pieces.map(({ key, stem }) => stem && key)
  for (const { start, end, candidates } of namesIn(keys))
    names.set(start, { value: { kind: 'name', candidates }, end })
  keys.forEach((_, at) => {
    const place = longestPhrase<MeaningOf<'name'>>(placePhrases(), keys, at)
    if (place && place.end > (names.get(at)?.end ?? 0)) names.set(at, place)
  })
  return names
}

/** A name goes before a stem: Trento is not "trenta". But "fermo" is a stoppage unless it is called a province. */
function longer(
  name: Found | undefined,
  phrase: Found | undefined,
  key: string,
  previous?: Token,
): Found | undefined {
  if (!name || !phrase || name.end !== phrase.end)
    return (name?.end ?? 0) > (phrase?.end ?? 0) ? name : phrase
  return !isSpelt(key) || previous?.kind === 'placeWord' ? name : phrase
}

export function readWords(source: string, steps: RuleStep[]): Token[] {
  const placed = piecesOf(source)
  const pieces = placed.map(({ piece }, at) =>
    piece.key === ',' && phraseOpeners.has(placed[at - 1]?.piece.key ?? '') ? { ...piece, stem: '' } : piece,
  )
  const names = namesAmong(pieces)
  const tokenAt = (at: number, end: number, meaning: Meaning): Token => ({
    meaning,
    kind: meaning.kind,
    key: pieces[at]!.key,
    source,
    start: placed[at]!.start,
    end: placed[end - 1]!.end,
  })

  for (let at = 0; at < pieces.length; at = names.get(at)?.end ?? at + 1) {
    const meant = pieces[at]!.isKnown || names.has(at) ? undefined : meantAt(pieces, at)
    if (!meant) continue
    steps.push({ rule: 'a typo', tokens: [tokenAt(at, at + 1, UNKNOWN)], made: meant })
    pieces[at] = { ...readPiece(meant), key: pieces[at]!.key }
  }

  const stems = pieces.map(({ stem }) => stem)
  const words: Token[] = []
  for (let at = 0; at < pieces.length;) {
    const { value, end } = longer(
      names.get(at),
      longestPhrase(grammarPhrases(), stems, at),
      pieces[at]!.key,
      words.at(-1),
    ) ?? {
      value: pieces[at]!.meaning,
      end: at + 1,
    }
    words.push(tokenAt(at, end, value))
    at = end
  }
  return words
}
