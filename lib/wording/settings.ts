// What the user has chosen, in a line or two each.
import { common, without } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import type { Travel } from '@/lib/travel/model'
import { existsFor, ridesOf } from '@/lib/travel/rides'
import { rideName } from './rideNames'
import { modesText, travelPlaces } from './titles'
import { shortList, type Wording } from './wording'

export const placesSummary = (wording: Wording, travel: Travel): string =>
  shortList(travelPlaces(wording, travel), 4) || wording.t('filters.none')

/** "All buses in Rome" */
export function wholeTypeText(wording: Wording, mode: Mode, travel: Travel): string {
  const all = wording.t(`wholeType.${mode}`)
  const places = shortList(travelPlaces(wording, travel), 1)
  return places ? wording.t('wholeType.in', { all, places }) : all
}

/** Those of some types that are rides as a whole. */
export const wholeTypesText = (wording: Wording, travel: Travel, among = travel.sectors): string =>
  modesText(
    wording,
    without(common(travel.sectors, among), travel.occasionalSectors).filter((mode) =>
      existsFor(mode, travel),
    ),
  )

export const ridesSummary = (wording: Wording, travel: Travel): string =>
  [
    shortList(
      ridesOf(travel).followed.map((ride) => rideName(wording, ride)),
      4,
    ),
    wholeTypesText(wording, travel),
  ]
    .filter(Boolean)
    .join(', ') || wording.t('filters.none')
