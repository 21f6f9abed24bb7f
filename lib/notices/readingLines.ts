// What a notice's text was read as, in lines for a developer.
import { isRegionCode, PROVINCES, REGION_NAMES } from '@/constants/regions'
import type { Service, Span, Strike, Target } from '@/lib/strikes/model'
import { romeIso, romeTime } from '@/lib/time/rome'

const clockText = (instant: number) => romeIso(instant).slice(0, 16).replace('T', ' ')

const spanText = ({ start, end, days, known }: Span) =>
  `${clockText(start)} to ${clockText(end)}${days > 1 ? `, on ${days} days` : ''}${known ? '' : ', hours unknown'}`

function targetText(target: Target): string {
  const { modes, operatorIds, lineIds, regionCodes, provinceCodes, airportCodes, townNames } = target
  const places = airportCodes ?? townNames ?? provinceCodes.map((code) => PROVINCES[code]?.name ?? code)
  const where =
    places.length > 0 ? places : regionCodes.filter(isRegionCode).map((code) => REGION_NAMES[code])
  return [modes, operatorIds, lineIds, where].flatMap((list) => list.join(', ') || []).join(' · ')
}

function serviceLines(service: Service): string[] {
  const windows = service.windows.map(({ start, end }) => `${romeTime(start)}-${romeTime(end)}`)
  return [
    `Service: ${targetText(service)}${service.network ? ` · ${service.network}` : ''}${service.label ? ` ("${service.label}")` : ''}`,
    ...service.spans.map((span) => `  ${spanText(span)}`),
    `  windows: ${windows.join(', ') || (service.takesUsualWindows ? 'the usual ones, if any' : 'none')}`,
  ]
}

export function readingLines(
  strike: Pick<Strike, 'unreadText' | 'modes' | 'exclusions' | 'services'>,
): string[] {
  return [
    `Unread: ${strike.unreadText ?? 'nothing'}`,
    `Modes: ${strike.modes.join(', ') || 'none'}`,
    ...strike.exclusions.map((target) => `Excluded: ${targetText(target)}`),
    ...strike.services.flatMap(serviceLines),
  ]
}
