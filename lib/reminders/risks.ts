// The user's hours in a form that can be saved and compared. Only what lies ahead counts.
import type { ServiceHours } from '@/lib/strikes/services'
import type { Interval } from '@/lib/strikes/spans'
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

function hoursAhead({ service, spans }: Risks, now: Instant): string | null {
  const ahead = spans.filter(({ end }) => end > now)
  const hours = ahead.map(({ start, end, isKnown }) => `${Math.max(start, now)}-${end}${isKnown}`)
  return ahead.length > 0 ? `${service}${hours}` : null
}

/** The services for which some risks hold anything that the others lack. */
export function servicesAdded(others: Risks[], risks: Risks[], now: Instant): string[] {
  const known = [null, ...others.map((one) => hoursAhead(one, now))]
  return risks.filter((one) => !known.includes(hoursAhead(one, now))).map(({ service }) => service)
}

export const addsTo = (others: Risks[], risks: Risks[], now: Instant): boolean =>
  servicesAdded(others, risks, now).length > 0

/** Leaves out of some risks the stretches that lie within the known hours of others. */
export const beyond = (risks: Risks[], others: Risks[]): Risks[] =>
  risks.map(({ service, spans }) => {
    const wider = others.flatMap((other) => (other.service === service ? other.spans : []))
    const isWithin = ({ start, end }: Interval) =>
      wider.some((one) => one.isKnown && one.start <= start && end <= one.end)
    return { service, spans: spans.filter((span) => !isWithin(span)) }
  })

/** When the next of some risks begins: now if one is under way, and Infinity if none is left. */
export function nextRisk(risks: Risks[], now: Instant): Instant {
  const ahead = risks.flatMap(({ spans }) => spans.filter(({ end }) => end > now))
  return Math.max(Math.min(...ahead.map(({ start }) => start)), now)
}
