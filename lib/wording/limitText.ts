// What a strike is limited to, in the user's language.
import { linesWithIds } from '@/constants/metroLines'
import { unique } from '@/lib/lists'
import type { Service, Strike } from '@/lib/strikes/model'
import { airportName } from './placeText'
import { listText, type Wording } from './wording'

function serviceNames(wording: Wording, { lineIds, airportCodes, network, modes }: Service): string[] {
  const { t } = wording
  const lines = linesWithIds(lineIds).map(({ code }) => code)
  if (lines.length > 0) return [t('limit.metroLines', { names: listText(wording, lines) })]
  const airports = airportCodes?.map((code) => airportName(wording, code))
  if (airports) return [t('limit.airports', { names: listText(wording, airports) })]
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
    return listText(wording, unique(services.flatMap((service) => serviceNames(wording, service)))) || null
  if (limit.kind === 'staff')
    return listText(
      wording,
      limit.names.map((group) => t(`limitStaff.${group}`)),
    )
  return t(`limit.${limit.kind}`, { count: limit.names.length, names: listText(wording, limit.names) })
}
