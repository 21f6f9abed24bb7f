// The calendar's notices and the register's records become one list of strikes.
import { groupBy } from '@/lib/lists'
import { holdsArea } from '@/lib/strikes/area'
import type { Strike } from '@/lib/strikes/model'
import type { Day } from '@/lib/time/days'
import { isScheduled } from '@/lib/travel/stoppages'
import { besideNotices, covers, spokenFor } from './general'
import { sharesUnion } from './matching'
import { isOnUnreadDay, type RecordStrike, type Register } from './model'
import { completed, noticeFinder } from './notices'

/** How the two files stand. */
export type Standing = {
  isCurrent: boolean
  /** When the device first saw the register as it is now. */
  registerChangedAt: string
  calendarCoversUntil: Day
  calendarIsStalled: boolean
  calendarIsInDoubt: boolean
}

const isGeneralNotice = ({ sector }: Strike) => sector === 'general'

const earliest = (records: Strike[]) =>
  records.flatMap(({ announcedAt }) => announcedAt ?? []).sort()[0] ?? null

/** Even a register that has stopped gives a notice its date and its other ids. */
const tiedTo = (notice: Strike, records: RecordStrike[]): Strike => ({
  ...notice,
  announcedAt: notice.announcedAt ?? earliest(records),
  aliases: records.flatMap(({ id, aliases = [] }) => [id, ...aliases]),
})

/** A revocation that the calendar lacks is only quoted, unless the calendar has stopped. */
function quoting(notice: Strike, records: RecordStrike[], { calendarIsStalled }: Standing): Strike {
  if (records.length === 0) return notice
  const isRevoked = calendarIsStalled && isScheduled(notice) && !records.some(isScheduled)
  return {
    ...notice,
    records: records.flatMap((record) => record.records!),
    ...(isRevoked && { status: 'revoked', revokedAt: records[0]!.revokedAt }),
  }
}

export function joinRegister(notices: readonly Strike[], register: Register, standing: Standing): Strike[] {
  const { isCurrent, registerChangedAt, calendarCoversUntil, calendarIsInDoubt } = standing
  const generalNotices = notices.filter(isGeneralNotice)
  const generalRecords = register.strikes.filter(({ isGeneral }) => isGeneral)
  const noticesOf = noticeFinder(notices.filter((notice) => !isGeneralNotice(notice)))

  /** A general record gives way to its notices only when it has nothing to say for transport. */
  function homesOf(record: RecordStrike): Strike[] {
    if (!record.isGeneral) return noticesOf(record)
    if (isCurrent && isScheduled(record)) return []
    const near = generalNotices.filter((notice) => covers(record, notice))
    const own = near.filter((notice) => sharesUnion(record, notice))
    return own.length > 0 || isCurrent ? own : near.filter((notice) => holdsArea(notice, record))
  }

  const homes = register.strikes.map((record) => ({ record, notices: homesOf(record) }))
  const pairs = homes.flatMap(({ record, notices: own }) => own.map((notice) => ({ record, notice })))
  const recordsOf = new Map(
    groupBy(pairs, ({ notice }) => notice.id).map((own) => [own[0].notice, own.map(({ record }) => record)]),
  )
  const mayNarrow = (notice: Strike) => !isOnUnreadDay(register, notice)

  function joinedGeneral(notice: Strike): Strike {
    const records = recordsOf.get(notice) ?? []
    const tied = tiedTo(notice, records)
    if (!isCurrent) return tied
    const live = generalRecords.filter((one) => isScheduled(one) && covers(one, notice))
    const own = live.filter((record) => sharesUnion(record, notice))
    // Its union's revoked record says nothing once that union has called the strike again.
    const strike = own.length > 0 ? tied : quoting(tied, records, standing)
    if (live.length === 0) return strike
    const dated = { ...strike, announcedAt: earliest([strike, ...own]) ?? earliest(live) }
    // The register may be behind a notice that came after it.
    const isNewer = (notice.addedAt ?? '') > registerChangedAt
    return isScheduled(strike) && !isNewer && mayNarrow(notice) ? spokenFor(dated, live) : dated
  }

  function joined(notice: Strike): Strike {
    if (isGeneralNotice(notice)) return joinedGeneral(notice)
    const records = recordsOf.get(notice)
    if (!records) return notice
    const tied = tiedTo(notice, records)
    return isCurrent ? quoting(completed(tied, records, mayNarrow(notice)), records, standing) : tied
  }

  const alone = homes
    .filter(({ notices: own }) => own.length === 0)
    .map(({ record }) => record)
    .filter(({ firstDay }) => isCurrent || calendarIsInDoubt || firstDay > calendarCoversUntil)
    .map((record) => {
      const covered = record.isGeneral && generalNotices.filter((notice) => covers(record, notice))
      return covered ? besideNotices(record, covered, generalRecords) : record
    })
  return [...notices.map(joined), ...alone].sort((a, b) => a.firstDay - b.firstDay)
}
