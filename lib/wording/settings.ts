// What the user has chosen, in a line or two each.
import { VENICE } from '@/constants/cityNetworks'
import { without } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import type { Travel } from '@/lib/travel/model'
import { ridesOf } from '@/lib/travel/rides'
import { offeredAmong, type Habits } from '@/lib/travel/wholeTypes'
import { rideName } from './rideNames'
import { modesText, travelPlaces } from './titles'
import { shortList, type Wording } from './wording'

export const placesSummary = (wording: Wording, travel: Travel): string =>
  shortList(travelPlaces(wording, travel), 4) || wording.t('filters.none')

function allOfType({ t }: Wording, mode: Mode, { towns }: Travel): string {
  const isLagoon = mode === 'ferry' && towns.some(({ provinceCode }) => provinceCode === VENICE)
  return t(`wholeType.${isLagoon ? 'lagoon' : mode}`)
}

/** "All buses in Rome" */
export function wholeTypeText(wording: Wording, mode: Mode, travel: Travel): string {
  const all = allOfType(wording, mode, travel)
  const places = shortList(travelPlaces(wording, travel), 1)
  return places ? wording.t('wholeType.in', { all, places }) : all
}

/** Those of some types that are rides as a whole. */
export const wholeTypesText = (wording: Wording, travel: Travel, among = travel.sectors): string =>
  modesText(wording, without(offeredAmong(among, travel), travel.occasionalSectors))

/** Which whole types the picks have switched off, if any. */
export function typesOffText(wording: Wording, travel: Habits): string | null {
  const types = offeredAmong(travel.replacedSectors, travel).map((mode) => allOfType(wording, mode, travel))
  return types.length > 0 ? wording.t('picker.typesOff', { types: types.join(', ') }) : null
}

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
