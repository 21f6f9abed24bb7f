// Which advice suits a strike or a trip.
import { ADVICE_TOPICS, AIRPORT_LINKS, type AdviceFact, type AdviceTopicId } from '@/constants/adviceFacts'
import type { Mode } from '@/constants/modes'
import { operatorsWithIds, type Operator } from '@/constants/operators'
import { intersects } from '@/lib/lists'

export type AdviceQuestion = {
  modes: Mode[]
  /** With none for a mode, the advice is for all its operators. */
  operatorIds: string[]
  airportCodes: string[]
  /** Null when both kinds of train matter. */
  longDistance: boolean | null
}

type AdviceSection = { topic: AdviceTopicId; facts: AdviceFact[] }

/** A local railway keeps its operator's hours, as a bus does, and not the national railway's. */
function withLocalRailways(modes: Mode[], operators: Operator[]): Mode[] {
  const hasLocalRailway = operators.some((operator) => operator.modes.includes('train') && !operator.mainline)
  return modes.includes('train') && hasLocalRailway ? [...modes, 'bus'] : modes
}

function concerns(fact: AdviceFact, operators: Operator[]): boolean {
  const { operatorIds } = fact
  if (!operatorIds || operators.length === 0) return true
  return operators.some(({ id, role }) => role === 'track' || operatorIds.includes(id))
}

export function adviceFor({
  modes,
  operatorIds,
  airportCodes,
  longDistance,
}: AdviceQuestion): AdviceSection[] {
  const operators = operatorsWithIds(operatorIds)
  const wanted = withLocalRailways(modes, operators)
  const otherTrains = longDistance === null ? null : longDistance ? 'regionalTrains' : 'longDistanceTrains'
  const sections = ADVICE_TOPICS.filter(
    (topic) => topic.id !== otherTrains && intersects(topic.modes, wanted),
  ).map((topic): AdviceSection => {
    const own = operators.filter((operator) => intersects(operator.modes, topic.modes))
    const facts: AdviceFact[] = topic.facts
    return { topic: topic.id, facts: facts.filter((fact) => concerns(fact, own)) }
  })
  const links = AIRPORT_LINKS.filter(
    (fact) => airportCodes.includes(fact.id) || intersects(fact.operatorIds ?? [], operatorIds),
  )
  sections.push({ topic: 'airportLinks', facts: links })
  return sections.filter(({ facts }) => facts.length > 0)
}
