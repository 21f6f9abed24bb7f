// The user's hours in a form that can be saved and compared. Only what lies ahead counts.
import type { ServiceHours } from '@/lib/strikes/services'
import { isWindow } from '@/lib/strikes/timeline'
import { unique } from '@/lib/lists'
import type { Instant } from '@/lib/time/days'
import type { Risks } from './model'

/** Companies and places are left out: another union's notice words them differently, and changes nothing. */
export function risksOf({ covers, segments }: ServiceHours): Risks[] {
  const spans = segments
    .filter((segment) => !isWindow(segment))
    .map(({ start, end, kind }) => ({ start, end, isKnown: kind === 'risk' }))
  const services = covers.flatMap(({ modes, lineIds }) => (lineIds.length > 0 ? lineIds : modes))
  return unique(services).map((service) => ({ service, spans }))
}

function keysAhead(risks: Risks[], now: Instant): string[] {
  return risks.flatMap(({ service, spans }) => {
    const ahead = spans.filter(({ end }) => end > now)
    const hours = ahead.map(({ start, end, isKnown }) => `${Math.max(start, now)}-${end}${isKnown}`)
    return ahead.length > 0 ? `${service}${hours}` : []
  })
}

/** Whether some risks hold anything that the others lack. */
export function addsTo(others: Risks[], risks: Risks[], now: Instant): boolean {
  const known = keysAhead(others, now)
  return keysAhead(risks, now).some((key) => !known.includes(key))
}

/** When the next of some risks begins: now if one is under way, and Infinity if none is left. */
export function nextRisk(risks: Risks[], now: Instant): Instant {
  const ahead = risks.flatMap(({ spans }) => spans.filter(({ end }) => end > now))
  return Math.max(Math.min(...ahead.map(({ start }) => start)), now)
}
