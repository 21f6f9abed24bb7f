import { AIRLINES } from './airlines'
import { BUS_FIRMS } from './buses'
import { FERRIES } from './ferries'
import { GROUND_FIRMS } from './ground'
import { LOCAL_OPERATORS } from './local'
import { METRO_OPERATORS } from './metros'
import { RAILWAYS } from './railways'
import type { Operator, UsualWindows } from './types'

export type { GroundWork, Operator, UsualWindows } from './types'

/** The day on which these tables were last checked against their sources. */
export const OPERATORS_CHECKED_ON = '2027-01-06'

/** The national windows, which hold for every airline and airport. */
export const FLIGHT_WINDOWS: UsualWindows = {
  modes: ['flight'],
  hours: ['07:00-10:00', '18:00-21:00'],
  source:
    'https://www.travelquotidiano.com/trasporti/sciopero-odierno-del-trasporto-aereo-lelenco-enac-dei-voli-garantiti/tqid-456753',
}

const AIR_CONTROL: Operator = {
  id: 'enav',
  name: 'ENAV',
  modes: ['flight'],
  role: 'airControl',
  regionCodes: [],
  byDistrict: true,
  matchNames: ['ENAV'],
  usualWindows: [],
}

export const LAND_OPERATORS: Operator[] = [...METRO_OPERATORS, ...RAILWAYS, ...LOCAL_OPERATORS, ...BUS_FIRMS]
export const AIR_OPERATORS: Operator[] = [...AIRLINES, AIR_CONTROL, ...GROUND_FIRMS]
export const SEA_OPERATORS: Operator[] = FERRIES
export const OPERATORS: Operator[] = [...LAND_OPERATORS, ...AIR_OPERATORS, ...SEA_OPERATORS]

const BY_ID = new Map(OPERATORS.map((operator) => [operator.id, operator]))

export const operatorWithId = (id?: string | null): Operator | undefined => BY_ID.get(id ?? '')

export const operatorsWithIds = (ids: readonly string[]): Operator[] =>
  ids.flatMap((id) => BY_ID.get(id) ?? [])

/** Whether it carries passengers, so that someone can travel with it. */
export const isFollowable = (operator: Operator): boolean => !operator.role
