// A record's limit and exclusions are read apart from its hours, and then laid on it or on its notice.
import { common, intersects, without } from '@/lib/lists'
import { daysOf, hoursOf, type Days } from '@/lib/strikes/hours'
import type { Mode, Service, Strike } from '@/lib/strikes/model'

/** The days that a strike is called for. Its trains may start on the eve. */
export function mainDays({ services, firstDay, lastDay }: Strike): Days {
  if (services.length === 0) return { first: firstDay, last: lastDay }
  const main = services.find(({ label }) => label === null)
  return main ? daysOf(main.spans) : { first: lastDay, last: lastDay }
}

export const withServices = <Kind extends Strike>(strike: Kind, services: Service[]): Kind => ({
  ...strike,
  ...hoursOf(services, mainDays(strike)),
})

type Exclusions = Pick<Strike, 'exclusions' | 'exclusionText'> & { excludedModes: Mode[] }

/** Only a general strike can be left with no transport at all. */
export function excluding<Kind extends Strike>(
  strike: Kind,
  { excludedModes, ...excluded }: Exclusions,
): Kind {
  const known = strike.exclusions.map((target) => JSON.stringify(target))
  const added = excluded.exclusions.filter((target) => !known.includes(JSON.stringify(target)))
  if (added.length === 0 && !intersects(strike.modes, excludedModes)) return strike
  const services = strike.services
    .map((service) => ({ ...service, modes: without(service.modes, excludedModes) }))
    .filter(({ modes }) => modes.length > 0)
  if (services.length === 0 && strike.sector !== 'general') return strike
  return {
    ...withServices(strike, services),
    modes: without(strike.modes, excludedModes),
    exclusions: [...strike.exclusions, ...added],
    exclusionText: [strike.exclusionText, excluded.exclusionText].filter(Boolean).join('; ') || null,
  }
}

/** A strike that has a limit of its own, or gives its services different hours, says more than the limit does. */
export function limited<Kind extends Strike>(
  strike: Kind,
  { limitedTo, limit, services: [part, ...otherParts] }: Pick<Strike, 'limitedTo' | 'limit' | 'services'>,
): Kind {
  const [service, ...others] = strike.services
  if (!limit || !part || !service || strike.limitedTo || others.length + otherParts.length > 0) return strike
  const { network, lineIds } = part
  // A company's railway division runs its metro too.
  const runsMetro = part.modes.includes('train') && limit.kind !== 'railway'
  const modes = common(service.modes, runsMetro ? [...part.modes, 'metro'] : part.modes)
  const label = limitedTo?.replace(/^solo /, '') ?? null
  const isSmaller = modes.length < service.modes.length || network !== null || lineIds.length > 0
  // The ministry names a company's units in jargon, which would tell a passenger nothing.
  const tells = isSmaller || (limit.kind !== 'services' && limit.kind !== 'unit')
  return modes.length > 0 && tells
    ? { ...strike, limitedTo: label, limit, services: [{ ...service, label, network, lineIds, modes }] }
    : strike
}
