// Finds lines and operators by the words that describe them, and by the names that the trip form knows.
import { mainCityOf } from '@/constants/knownTowns'
import { CITIES, METRO_LINES, type MetroLine } from '@/constants/metroLines'
import { OPERATORS, isFollowable, operatorWithId, type Operator } from '@/constants/operators'
import { TYPE_WORDS } from '@/constants/typeWords'
import { common, groupBy, sortedBy, unique, type Group } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { carrierNames, carrierWords } from '@/lib/travel/carrierNames'
import type { Travel } from '@/lib/travel/model'
import { suggestFollows } from '@/lib/travel/suggestions'
import { operatorGloss } from './glosses'
import { provinceName } from './placeText'
import { linesText } from './titles'
import type { Wording } from './wording'

const MOST_OPERATORS = 12
/** A train's or a bus's, which says nothing about who runs it. */
const ROUTE_NUMBER = /^\d\d+$/

const wordsOf = (...texts: (string | undefined)[]) => carrierWords(texts.join(' '))

const indexOf = memoByObject((wording: Wording) => {
  const places = (codes: readonly string[] = []) =>
    codes.flatMap((code) => [provinceName(wording, code), mainCityOf(code)?.it])
  return {
    lines: METRO_LINES.map((line) => ({
      line,
      words: wordsOf(
        TYPE_WORDS.metro,
        TYPE_WORDS.line,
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
        ...carrierNames().flatMap((one) => (one.operator === operator ? [one.name, one.key] : [])),
        ...operator.modes.map((mode) => TYPE_WORDS[mode]),
        operatorGloss(wording, operator),
        ...places(operator.provinceCodes),
      ),
    })),
  }
})

/** What serves the user's places comes first. */
export function searchRides(
  wording: Wording,
  typed: string,
  travel: Travel,
): { cities: Group<MetroLine>[]; operators: Operator[] } {
  const asked = wordsOf(typed).filter((word, at) => at === 0 || !ROUTE_NUMBER.test(word))
  // The "B" of "metro B" is a line's code, and not the start of Battistini.
  const fits = (word: string, part: string) =>
    part.length === 1 && asked.length > 1 ? word === part : word.startsWith(part)
  // "Freccia Rossa" is one word.
  const hasAll = (words: string[]) =>
    asked.length > 0 &&
    [asked, [asked.join('')]].some((parts) => parts.every((part) => words.some((word) => fits(word, part))))
  const { lines, operators } = indexOf(wording)
  const { nearCities, nearOperators } = suggestFollows(travel)
  const nearFirst = <Item>(near: Item[], items: Item[]) => unique([...common(near, items), ...items])
  const foundLines = lines.flatMap(({ line, words }) => (hasAll(words) ? line : []))
  const found = operators.flatMap(({ operator, words }) => (hasAll(words) ? operator : []))
  const byName = sortedBy(found, ({ name }) => [Number(!hasAll(wordsOf(name)))])
  return {
    cities: groupBy(nearFirst(nearCities.flat(), foundLines), ({ city }) => city),
    operators: nearFirst(nearOperators, byName).slice(0, MOST_OPERATORS),
  }
}
