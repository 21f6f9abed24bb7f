// What the user has chosen, in a line or two each.
import { common, without } from '@/lib/lists'
import type { Travel } from '@/lib/travel/model'
import { modesText, travelPlaces } from './titles'
import { shortList, type Wording } from './wording'

export const placesSummary = (wording: Wording, travel: Travel): string =>
  shortList(travelPlaces(wording, travel), 4) || wording.t('filters.none')

export function transportSummary(wording: Wording, { sectors, occasionalSectors }: Travel): string {
  const { t } = wording
  const occasional = modesText(wording, common(sectors, occasionalSectors))
  const lines = [
    modesText(wording, without(sectors, occasionalSectors)),
    occasional && `${t('filters.onlyForTrips')}: ${occasional}`,
  ]
  return lines.filter(Boolean).join('\n') || t('filters.none')
}
