// What Upcoming and Map are showing, in words.
import { format } from 'date-fns/format'
import type { DayState, Scope } from '@/lib/answers/upcoming'
import { unique } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import { localNoon, type Day } from '@/lib/time/days'
import { modesText, travelPlaces } from './titles'
import { capitalised, shortList, type Wording } from './wording'

/** "March", or "March – April" for a week that is in both. */
export const monthsText = ({ dateLocale }: Wording, days: Day[]): string =>
  unique(
    [days[0]!, days.at(-1)!].map((day) =>
      capitalised(format(localNoon(day), 'LLLL', { locale: dateLocale })),
    ),
  ).join(' – ')

export const typesText = (wording: Wording, modes: readonly Mode[]): string =>
  modesText(wording, modes) || wording.t('upcoming.generalOnly')

export const areaText = (wording: Wording, { area, shown }: Scope): string =>
  area === 'all'
    ? wording.t('upcoming.allRegions')
    : shortList(travelPlaces(wording, shown), 4) || wording.t('upcoming.nationalOnly')

/** A strike of a region or a type that the user only looks at need not be near them. */
export const dayStateText = ({ t }: Wording, state: DayState, { shown, travel }: Scope): string =>
  state === 'nearby' && shown !== travel ? t('strike.title') : t(`dayState.${state}`)
