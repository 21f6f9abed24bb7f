import { OPERATORS, type Operator } from '@/constants/operators'
import { intersects, unique } from '@/lib/lists'
import { lazily } from '@/lib/memo'
import { holdsProvince, type Codes } from '@/lib/strikes/area'
import { JOINED_NAME } from './companyVocabulary'
import { nameWords } from './names'
import { longestPhrase, noPhrases, phraseNode } from './phrases'

/** An operator that a name may stand for. */
export type Candidate = { operator: Operator; shared: boolean }

function candidatesByName(): Map<string, Candidate[]> {
  const names = new Map<string, Candidate[]>()
  for (const operator of OPERATORS) {
    const { matchNames, sharedNames = [], lookalikes = [] } = operator
    for (const name of [...matchNames, ...sharedNames]) {
      names.set(name, [...(names.get(name) ?? []), { operator, shared: sharedNames.includes(name) }])
    }
    for (const name of lookalikes) names.set(name, [])
  }
  return names
}

function worksIn({ operator, shared }: Candidate, area: Codes): boolean {
  if (area.regionCodes.length === 0) return !shared
  if (shared) return (operator.homeProvinceCodes ?? []).some((code) => holdsProvince(area, code))
  // A ferry company's notice may be filed under its head office, far from any port.
  if (operator.regionCodes.length === 0 || operator.modes[0] === 'ferry') return true
  const servesArea = operator.provinceCodes?.some((code) => holdsProvince(area, code)) ?? false
  return servesArea || intersects(operator.regionCodes, area.regionCodes)
}

export const operatorsAmong = (candidates: Candidate[], area: Codes): Operator[] =>
  unique(candidates.filter((candidate) => worksIn(candidate, area)).map(({ operator }) => operator))

/** `joined` says that the name has an "and" of its own. */
type Name = { candidates: Candidate[]; joined: boolean }
export type FoundName = Name & { start: number; end: number }

const namePhrases = lazily(() => {
  const phrases = noPhrases<Name>()
  for (const [name, candidates] of candidatesByName()) {
    phraseNode(phrases, nameWords(name)).value = { candidates, joined: JOINED_NAME.test(name) }
  }
  return phrases
})

/** The table's names among a company's words, of any sector. The longest wins: Trenitalia Tper. */
export function namesIn(words: string[]): FoundName[] {
  const found: FoundName[] = []
  for (let start = 0; start < words.length;) {
    const name = longestPhrase(namePhrases(), words, start)
    if (name) found.push({ ...name.value, start, end: name.end })
    start = name?.end ?? start + 1
  }
  return found
}
