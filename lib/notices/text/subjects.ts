// Stage 4: who a clause or an exclusion is about.
import { CITIES, METRO_LINES } from '@/constants/metroLines'
import { unique } from '@/lib/lists'
import { holdsProvince, type Codes } from '@/lib/strikes/area'
import { MODES, type Mode, type Network, type Target } from '@/lib/strikes/model'
import { operatorsAmong, type Candidate } from '../operatorNames'
import { saysWho } from './clauses'
import type { ModeWords } from './vocabulary'
import { quote, type Meaning, type Word } from './words'

export type Subject = Target & {
  label: string | null
  network: Network | null
  modeWords: ModeWords[]
  /** The kinds of word in it, such as `offices` or `unknown`. */
  kinds: Meaning['kind'][]
}

export const EVERYONE: Subject = {
  modes: [],
  operatorIds: [],
  lineIds: [],
  regionCodes: [],
  provinceCodes: [],
  label: null,
  network: null,
  modeWords: [],
  kinds: [],
}

const SURFACE_ROUTE: ModeWords = { words: '', modes: ['bus', 'tram'], vague: true }
const METRO_LINE: ModeWords = { words: '', modes: ['metro'] }

/** "M1" anywhere, and "A" or "1" after "metro" or "linea". */
function lineCodeAt(words: Word[], at: number): string | null {
  const { stem } = words[at]!
  if (/^m\d$/.test(stem)) return stem
  const before = words[at - 1]?.meaning
  const followsLine =
    before?.kind === 'line' || (before?.kind === 'mode' && before.entry.modes.join() === 'metro')
  return followsLine && /^(?:[abc]1?|\d+)$/.test(stem) ? stem : null
}

function modesMeant(entries: ModeWords[]): Mode[] {
  const narrow = entries.filter((entry) => entry.modes.length < MODES.length)
  // "divisione ferro, linee vesuviane" narrows down, where "superficie, metropolitana" lists.
  const meant = narrow.filter(
    (entry) => !entry.vague || !narrow.some((other) => !other.vague && entry.modes.includes(other.modes[0]!)),
  )
  return unique((meant.length > 0 ? meant : entries).flatMap((entry) => entry.modes))
}

/** A label starts and ends on a word that says something. */
function labelOf(words: Word[]): string {
  const tells = (word: Word) => saysWho(word) || word.meaning.kind === 'number'
  let start = words.findIndex(tells)
  let end = words.length
  while (!tells(words[end - 1]!) && !lineCodeAt(words, end - 1) && words[end - 1]!.text !== ')') end--
  while (start > 0 && ['neutral', 'of', 'filler'].includes(words[start - 1]!.meaning.kind)) start--
  while (['of', 'filler'].includes(words[start]!.meaning.kind)) start++
  return quote(words.slice(start, end))
}

export function readSubject(words: Word[], area: Codes): Subject {
  if (!words.some(saysWho)) return EVERYONE
  const modeWords: ModeWords[] = []
  const candidates: Candidate[] = []
  const kinds: Meaning['kind'][] = []
  const codes: string[] = []
  const regionCodes: string[] = []
  const provinceCodes: string[] = []
  words.forEach((word, at) => {
    const { meaning } = word
    const code = lineCodeAt(words, at)
    if (code) codes.push(code)
    else if (saysWho(word)) kinds.push(meaning.kind)
    if (meaning.kind === 'mode') modeWords.push(meaning.entry)
    if (meaning.kind === 'operator') candidates.push(...meaning.candidates)
    if (meaning.kind === 'place') {
      regionCodes.push(meaning.place.regionCode)
      if (meaning.place.provinceCode) provinceCodes.push(meaning.place.provinceCode)
    }
  })
  const places = { regionCodes: unique(regionCodes), provinceCodes: unique(provinceCodes) }
  const where = regionCodes.length > 0 ? places : area
  const lines = METRO_LINES.filter(
    (line) => codes.includes(line.code.toLowerCase()) && holdsProvince(where, CITIES[line.city].provinceCode),
  )
  if (codes.length > 0) modeWords.push(lines.length > 0 ? METRO_LINE : SURFACE_ROUTE)
  const networks = unique(modeWords.flatMap((entry) => entry.network ?? []))
  return {
    ...places,
    modes: modesMeant(modeWords),
    operatorIds: operatorsAmong(candidates, where).map((operator) => operator.id),
    lineIds: lines.map((line) => line.id),
    label: labelOf(words),
    network: networks.length === 1 ? networks[0]! : null,
    modeWords,
    kinds,
  }
}

export const namesPlaceOrCompany = (target: Target): boolean =>
  target.operatorIds.length > 0 || target.lineIds.length > 0 || target.regionCodes.length > 0
