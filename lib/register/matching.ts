// Whether two strikes are one: the same day, transport, company and area.
import { intersects, without } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'
import { nameWords } from '@/lib/notices/names'
import { holdsArea, holdsProvince, provincesOfArea } from '@/lib/strikes/area'
import { stopsOthers, type Company } from '@/lib/strikes/companyKeys'
import type { Strike } from '@/lib/strikes/model'
import { sharesKey, unionKeys } from '@/lib/strikes/unions'
import { fallsOn } from '@/lib/time/days'
import { airportsOf } from '@/lib/travel/reach'

/** Words that many firms have in their names, or that only one of the files writes. */
const COMMON_WORD =
  /^(?:.|la|il|spa|srl|scarl|ltd|limited|italia|gruppo|societa|azienda|consorzio|ati|auto(?:linee|servizi)|trasporti|mobilita|servi[cz]\w+|bus|viaggi|tour|travel|ferrovi\w+|handling|security|air|airlines?|airways|aeroport\w+|navigazione|fratelli)$/

const tellingWords = memoByKey((name: string) =>
  nameWords(name.replace(/\./g, '')).filter((word) => !COMMON_WORD.test(word)),
)

/** Two strikes of one company always share one of these. */
export const companyClues = ({ companies, operatorIds }: Strike): string[] => [
  ...operatorIds,
  ...companies.flatMap(({ name, operatorId }) => [operatorId ?? name, ...tellingWords(name)]),
]

function isSameCompany(one: Company, other: Company): boolean {
  if (one.operatorId && other.operatorId) return one.operatorId === other.operatorId
  const [words, otherWords] = [tellingWords(one.name), tellingWords(other.name)]
  return one.name === other.name || words.includes(otherWords[0]!) || otherWords.includes(words[0]!)
}

export const sharesCompany = (one: Strike, other: Strike): boolean =>
  (one.sectorWide && other.sectorWide) ||
  intersects(one.operatorIds, other.operatorIds) ||
  one.companies.some((company) => other.companies.some((named) => isSameCompany(company, named)))

/** Whether all of a notice's companies are among those of some records. */
export const namesAllOf = (records: Strike[], notice: Strike): boolean =>
  records.some(({ sectorWide }) => sectorWide) ||
  (!notice.sectorWide &&
    notice.companies.every((company) =>
      records.some(({ companies }) => companies.some((named) => isSameCompany(company, named))),
    ))

export const sharesDay = (one: Strike, other: Strike): boolean => fallsOn(one, other.firstDay, other.lastDay)

export const sharesUnion = (one: Strike, other: Strike): boolean =>
  sharesKey(unionKeys(one.unions), unionKeys(other.unions))

const isNational = ({ scope }: Strike) => scope === 'national'

export function isInSameArea(record: Strike, notice: Strike): boolean {
  // A ground firm works at a few airports, which either file may leave out.
  if (isNational(record) || isNational(notice))
    return (
      isNational(record) === isNational(notice) || (record.indirect && notice.indirect && !record.sectorWide)
    )
  if (record.unplaced || notice.unplaced) return true
  const airports = record.sector === 'flight' ? airportsOf(record) : []
  if (airports.length === 0) return provincesOfArea(record).some((code) => holdsProvince(notice, code))
  const elsewhere = without(airports, airportsOf(notice))
  // Each tower strikes by itself.
  if (record.companies.some(stopsOthers))
    return elsewhere.length === 0 || (notice.scope !== 'local' && holdsArea(notice, record))
  return elsewhere.length < airports.length
}
