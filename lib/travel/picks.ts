// The lines and operators that the user follows, by id.
import { linesWithIds } from '@/constants/metroLines'
import { operatorsWithIds } from '@/constants/operators'
import { operatorCalled } from '@/lib/strikes/operatorCalled'
import type { Travel } from './model'

export const pickIdsOf = (travel: Travel): string[] => [
  ...travel.followedLineIds,
  ...travel.followedOperatorIds,
]

/** Those of some companies that run none of some picks. Only they can be muted. */
export function notFollowed(companyNames: string[], pickIds: string[]): string[] {
  const operators = operatorsWithIds([...pickIds, ...linesWithIds(pickIds).map((line) => line.operatorId)])
  return companyNames.filter((name) => !operators.some((one) => operatorCalled(name, one.modes[0]!) === one))
}
