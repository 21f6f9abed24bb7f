// What the user has chosen, in a line or two each.
import { isRegionCode } from '@/constants/regions'
import { common, without } from '@/lib/lists'
import type { Travel } from '@/lib/travel/model'
import { townsIn } from '@/lib/travel/towns'
import { distinctTownNames } from './places'
import { modesText } from './titles'
import { shortList, type Wording } from './wording'

/** The towns, then the regions that have none and so count whole. */
export function placesSummary(wording: Wording, { regionCodes, towns }: Travel): string {
  const wholeRegions = regionCodes.filter(isRegionCode).filter((code) => townsIn(towns, code).length === 0)
  const names = [
    ...distinctTownNames(wording, towns),
    ...wholeRegions.map((code) => wording.t(`region.${code}`)),
  ]
  return shortList(names, 4) || wording.t('filters.none')
}

export function transportSummary(wording: Wording, { sectors, occasionalSectors }: Travel): string {
  const { t } = wording
  const occasional = modesText(wording, common(sectors, occasionalSectors))
  const lines = [
    modesText(wording, without(sectors, occasionalSectors)),
    occasional && `${t('filters.onlyForTrips')}: ${occasional}`,
  ]
  return lines.filter(Boolean).join('\n') || t('filters.none')
}
