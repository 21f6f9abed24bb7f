// Records have no ids, and any field of one can be edited. So each takes the id of the saved record that it replaces.
import { sortedBy, unique } from '@/lib/lists'
import { isInSameArea, sharesCompany, sharesDay, sharesUnion } from './matching'
import type { RecordStrike } from './model'

const isSameStrike = (one: RecordStrike, other: RecordStrike) =>
  one.sector === other.sector && sharesCompany(one, other) && isInSameArea(one, other)

/** Any two of when it was received, who strikes and when say that it is the same. With its day goes its union. */
function likeness(record: RecordStrike, saved: RecordStrike): boolean[] | null {
  const receipt = record.receivedAt === saved.receivedAt && record.sector === saved.sector
  const day = sharesDay(record, saved)
  const union = sharesUnion(record, saved)
  if (!receipt && !day && !union) return null
  const who = isSameStrike(record, saved)
  return who || (receipt && day) ? [who, day, receipt, union, record.noticeText === saved.noticeText] : null
}

function mostLike(saved: RecordStrike, records: RecordStrike[]): RecordStrike | undefined {
  const alike = records.flatMap((record) => {
    const signs = likeness(record, saved)
    return signs ? { record, signs } : []
  })
  return sortedBy(alike, ({ signs }) => signs.map((sign) => -sign))[0]?.record
}

/** A saved record that nothing replaces leaves its id to the one that it was merged into, if any. */
export function withSavedIds(records: RecordStrike[], saved: RecordStrike[]): RecordStrike[] {
  const savedById = new Map(saved.map((one) => [one.id, one]))
  const ids = new Set(records.map(({ id }) => id))
  const earlier = new Map(records.map((record) => [record, savedById.get(record.id)]))
  const merged = new Map<RecordStrike, string[]>()
  let fresh = records.filter((record) => !earlier.get(record))
  for (const gone of saved.filter(({ id }) => !ids.has(id))) {
    const heir = mostLike(gone, fresh)
    const host = heir ?? records.find((record) => sharesDay(record, gone) && isSameStrike(record, gone))
    if (heir) earlier.set(heir, gone)
    else if (host) merged.set(host, [...(merged.get(host) ?? []), gone.id, ...(gone.aliases ?? [])])
    fresh = fresh.filter((record) => record !== heir)
  }
  return records.map((record) => {
    const { id, aliases = [] } = earlier.get(record) ?? record
    const all = unique([...aliases, ...(merged.get(record) ?? [])]).filter((alias) => !ids.has(alias))
    return {
      ...record,
      id,
      records: [{ ...record.records![0]!, id }],
      aliases: all.length > 0 ? all : undefined,
    }
  })
}
