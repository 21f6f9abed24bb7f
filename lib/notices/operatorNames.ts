import { LAND_OPERATORS, type Operator } from '@/constants/operators'
import { intersects, unique } from '@/lib/lists'
import { lazily } from '@/lib/memo'
import { holdsProvince, type Codes } from '@/lib/strikes/area'
import { nameWords } from './names'
import { longestPhrase, noPhrases, phraseNode } from './phrases'

/** An operator that a name may stand for. */
export type Candidate = { operator: Operator; shared: boolean }

export const operatorNames = lazily((): Map<string, Candidate[]> => {
  const names = new Map<string, Candidate[]>()
  for (const operator of LAND_OPERATORS) {
    const { matchNames, sharedNames = [], lookalikes = [] } = operator
    for (const name of [...matchNames, ...sharedNames]) {
      names.set(name, [...(names.get(name) ?? []), { operator, shared: sharedNames.includes(name) }])
    }
    for (const name of lookalikes) names.set(name, [])
  }
  return names
})

const namePhrases = lazily(() => {
  const phrases = noPhrases<Candidate[]>()
  for (const [name, candidates] of operatorNames()) phraseNode(phrases, nameWords(name)).value = candidates
  return phrases
})

function worksIn({ operator, shared }: Candidate, area: Codes): boolean {
  if (area.regionCodes.length === 0) return !shared
  if (shared) return (operator.homeProvinceCodes ?? []).some((code) => holdsProvince(area, code))
  return operator.regionCodes.length === 0 || intersects(operator.regionCodes, area.regionCodes)
}

export const operatorsAmong = (candidates: Candidate[], area: Codes): Operator[] =>
  unique(candidates.filter((candidate) => worksIn(candidate, area)).map(({ operator }) => operator))

/** The known operators that a company name holds as whole words. The longest name wins: Trenitalia Tper. */
export function operatorsNamed(words: string[], area: Codes): Operator[] {
  const candidates: Candidate[] = []
  for (let at = 0; at < words.length;) {
    const name = longestPhrase(namePhrases(), words, at)
    if (name) candidates.push(...name.value)
    at = name?.end ?? at + 1
  }
  return candidates.length > 0 ? operatorsAmong(candidates, area) : []
}
