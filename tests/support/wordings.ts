// Who strikes in the wordings of tests/wordings.
import { ALL_LOCAL, FRIDAY } from './notices'

export const ATM = {}
export const GTT = { company: 'GTT', area: 'TORINO' }
export const ANM = { company: 'ANM', area: 'NAPOLI' }
export const FERRY = { sector: 'Trasporto marittimo', company: 'TRAGHETTI ESEMPIO', area: 'SICILIA' }
export const SECTORS = {
  ...ALL_LOCAL,
  sector: 'Trasporto ferroviario, Trasporto pubblico locale, Trasporto aereo',
}
export const over = (days, who) => ({ ...who, last: FRIDAY + days - 1 })
