// What a strike is limited to, in the user's language.
import { linesWithIds } from '@/constants/metroLines'
import { unique } from '@/lib/lists'
import type { Service, Strike } from '@/lib/strikes/model'
import { airportName } from './placeText'
import type { Wording } from './wording'

const joined = ({ t }: Wording, items: string[]): string =>
  items.length > 1
    ? t('limit.and', { most: items.slice(0, -1).join(', '), last: items.at(-1) })
    : items.join()

function serviceNames(wording: Wording, { lineIds, airportCodes, network, modes }: Service): string[] {
  const { t } = wording
  const lines = linesWithIds(lineIds).map(({ code }) => code)
  if (lines.length > 0) return [t('limit.metroLines', { names: joined(wording, lines) })]
  const airports = airportCodes?.map((code) => airportName(wording, code))
  if (airports) return [t('limit.airports', { names: joined(wording, airports) })]
  // Funiculars and interurban services count as buses, and may stand beside another mode.
  return network === 'urban'
    ? [t('limitService.urban')]
    : modes.map((mode) => t(`limitService.${(mode === 'bus' && network) || mode}`))
}

/** A noun phrase in the nominative, to follow "Limited to:" or "Only": "the Magliana depot", "metro C". */
export function limitText(
  wording: Wording,
  { limit, services }: Pick<Strike, 'limit' | 'services'>,
): string | null {
  const { t } = wording
  if (!limit) return null
  if (limit.kind === 'services')
    return joined(wording, unique(services.flatMap((service) => serviceNames(wording, service)))) || null
  if (limit.kind === 'staff')
    return joined(
      wording,
      limit.names.map((group) => t(`limitStaff.${group}`)),
    )
  return t(`limit.${limit.kind}`, { count: limit.names.length, names: joined(wording, limit.names) })
}
