// The notices that two readers read differently, for `npm run readings`.
import { unique, without } from '@/lib/lists'
import type { Strike } from '@/lib/strikes/model'
import { readingLines } from './readingLines'

function linesOf(strike: Strike | undefined): string[] {
  if (!strike) return ['Not listed']
  const { unreadText, modes, exclusions, services, ...fields } = strike
  const facts = Object.entries(fields).filter(([key]) => key !== 'sourceUpdatedAt')
  return [
    ...facts.map(([key, value]) => `${key}: ${JSON.stringify(value)}`),
    // A service and its hours are compared as one.
    ...readingLines({ unreadText, modes, exclusions, services })
      .join('\n')
      .split(/\n(?! )/),
  ]
}

/** A paragraph for each notice, with what it lost after "-" and what it gained after "+". */
export function changedReadings(before: Strike[], after: Strike[]): string[] {
  const byId = (strikes: Strike[]) => new Map(strikes.map((strike) => [strike.id, strike]))
  const [earlier, later] = [byId(before), byId(after)]
  return unique([...earlier.keys(), ...later.keys()]).flatMap((id) => {
    const [was, is] = [linesOf(earlier.get(id)), linesOf(later.get(id))]
    const changes = [
      ...without(was, is).map((line) => line.replace(/^/gm, '- ')),
      ...without(is, was).map((line) => line.replace(/^/gm, '+ ')),
    ]
    const { companyName, noticeText } = later.get(id) ?? earlier.get(id)!
    return changes.length > 0
      ? [`Notice ${id}: ${companyName}`, `Text: ${noticeText}`, ...changes].join('\n')
      : []
  })
}
