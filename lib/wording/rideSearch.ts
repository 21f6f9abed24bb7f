// Finds lines and operators by the words that describe them, in the user's language or in Italian.
import { mainCityOf } from '@/constants/knownTowns'
import { CITIES, METRO_LINES, type MetroLine } from '@/constants/metroLines'
import { OPERATORS, isFollowable, operatorWithId, type Operator } from '@/constants/operators'
import { groupBy, sortedBy, type Group } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { fold } from '@/lib/notices/names'
import { operatorGloss } from './glosses'
import { provinceName } from './placeText'
import { linesText } from './titles'
import type { Wording } from './wording'

const MOST_OPERATORS = 12

const wordsOf = (...texts: (string | undefined)[]) =>
  fold(texts.join(' '))
    .split(/[\s,.()’'/–-]+/)
    .filter(Boolean)

const indexOf = memoByObject((wording: Wording) => {
  const places = (codes: readonly string[] = []) =>
    codes.flatMap((code) => [provinceName(wording, code), mainCityOf(code)?.it])
  return {
    lines: METRO_LINES.map((line) => ({
      line,
      words: wordsOf(
        'metro linea',
        line.code,
        line.code.replace(/^M/, ''),
        linesText(wording, [line]),
        operatorWithId(line.operatorId)?.name,
        ...line.termini,
        ...places([CITIES[line.city].provinceCode]),
      ),
    })),
    operators: OPERATORS.filter(isFollowable).map((operator) => ({
      operator,
      words: wordsOf(
        operator.name,
        ...operator.matchNames,
        operatorGloss(wording, operator),
        ...places(operator.provinceCodes),
      ),
    })),
  }
})

export function searchRides(
  wording: Wording,
  typed: string,
): { cities: Group<MetroLine>[]; operators: Operator[] } {
  const asked = wordsOf(typed)
  // The "B" of "metro B" is a line's code, and not the start of Battistini.
  const fits = (word: string, part: string) =>
    part.length === 1 && asked.length > 1 ? word === part : word.startsWith(part)
  const hasAll = (words: string[]) => asked.every((part) => words.some((word) => fits(word, part)))
  const { lines, operators } = indexOf(wording)
  const found = operators.flatMap(({ operator, words }) => (hasAll(words) ? operator : []))
  return {
    cities: groupBy(
      lines.flatMap(({ line, words }) => (hasAll(words) ? line : [])),
      ({ city }) => city,
    ),
    operators: sortedBy(found, ({ name }) => [Number(!hasAll(wordsOf(name)))]).slice(0, MOST_OPERATORS),
  }
}
