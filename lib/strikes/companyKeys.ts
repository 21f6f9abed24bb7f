import { operatorWithId, type Operator } from '@/constants/operators'
import { memoByKey } from '@/lib/memo'
import type { Strike } from './model'
import { LEGAL_FORM, spellingKey } from './operatorCalled'

export type Company = Strike['companies'][number]

export const asCompany = ({ id, name }: Operator): Company => ({ name, operatorId: id })

/** The table's name for a company that it has, since the calendar spells each in many ways. */
export const companyName = ({ name, operatorId }: Company): string =>
  operatorWithId(operatorId)?.name ?? name.replace(LEGAL_FORM, '')

/** Equal for two spellings of one name. */
export const nameKey = memoByKey(spellingKey)

export const companyKey = (company: Company): string => nameKey(companyName(company))

/** Track staff and air traffic control stop every company that depends on them. */
export function stopsOthers({ operatorId }: Company): boolean {
  const role = operatorWithId(operatorId)?.role
  return role === 'track' || role === 'airControl'
}

/** A strike that is postponed by order is indirect too, but its staff are no support staff. */
export const isSupport = ({ indirect, order }: Strike): boolean => indirect && order !== 'postpones'
