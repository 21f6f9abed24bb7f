// Every name that the company field knows. Its tables are for the trip form, and stay out of Today's start.
import { OPERATORS, isFollowable, operatorWithId, type Operator } from '@/constants/operators'
import { OTHER_NAMES, SERVICES } from '@/constants/services'
import { groupBy, intersects } from '@/lib/lists'
import { lazily } from '@/lib/memo'
import { fold } from '@/lib/notices/names'
import type { Mode } from '@/lib/strikes/model'
import { sailingBetween, sails } from './boats'
import type { Place } from './model'
import { surroundingsOf } from './places'

export type CarrierName = {
  name: string
  key: string
  /** A `service` corrects the trip's type. A `code` may be a longer name's first letters. */
  kind: 'company' | 'service' | 'code'
  isSuggested: boolean
  operator?: Operator
  modes: Mode[]
  longDistance?: boolean
  isCategory?: boolean
}

export const carrierWords = (text: string): string[] =>
  (fold(text).match(/[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/g) ?? []).filter(
    (word, at) => at === 0 || (word !== 'e' && word !== 'and'),
  )

type Meaning = Omit<CarrierName, 'name' | 'key' | 'isSuggested'>

/** Only the first spelling is suggested. */
const spellings = (names: string[], meaning: Meaning): CarrierName[] =>
  names.map((name, at) => ({
    ...meaning,
    name: name.trim(),
    key: carrierWords(name).join(''),
    isSuggested: at === 0 && meaning.kind !== 'code',
  }))

export const carrierNames = lazily((): CarrierName[] => [
  ...OPERATORS.filter(isFollowable).flatMap((operator) => {
    const { id, name, modes, matchNames, sharedNames = [] } = operator
    return [
      ...spellings([name, ...matchNames, ...sharedNames], { kind: 'company', operator, modes }),
      ...spellings(OTHER_NAMES[id]?.split(',') ?? [], { kind: 'code', operator, modes }),
    ]
  }),
  ...SERVICES.flatMap(({ operatorId = '', mode, names, codes, ...rest }) => {
    const meaning = { ...rest, operator: operatorWithId(operatorId), modes: [mode] }
    return [
      ...names.split(',').flatMap((name) => spellings(name.split('/'), { ...meaning, kind: 'service' })),
      ...spellings(codes?.split(',') ?? [], { ...meaning, kind: 'code' }),
    ]
  }),
])

const namesByKey = lazily(
  () => new Map(groupBy(carrierNames(), ({ key }) => key).map((names) => [names[0].key, names])),
)

export const carriersWithKey = (key: string): CarrierName[] => namesByKey().get(key) ?? []

/** Whether it runs at one of a trip's places. This tells Milan's ATM from Messina's, and ATV from half of ATVO. */
export function runsAt({ operator }: CarrierName, places: Place[]): boolean {
  if (!operator || places.length === 0) return true
  if (operator.provinceCodes) return intersects(operator.provinceCodes, places.flatMap(surroundingsOf))
  return !operator.waters || sails(operator, sailingBetween(places))
}
