// The calendar's notices and the register's records become one list of strikes.
import { groupBy } from '@/lib/lists'
import { holdsArea } from '@/lib/strikes/area'
import type { Strike } from '@/lib/strikes/model'
import type { Day } from '@/lib/time/days'
import { isScheduled } from '@/lib/travel/stoppages'
import { besideNotices, covers, spokenFor } from './general'
import { sharesUnion } from './matching'
import type { RecordStrike, Register } from './model'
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

/** A revocation that the calendar lacks is only quoted, unless the calendar has stopped. */
function withRecords(notice: Strike, records: RecordStrike[], standing: Standing): Strike {
  const strike = {
    ...notice,
    announcedAt: notice.announcedAt ?? earliest(records),
    aliases: records.flatMap(({ id, aliases = [] }) => [id, ...aliases]),
  }
  if (!standing.isCurrent || records.length === 0) return strike
  const isRevoked = standing.calendarIsStalled && isScheduled(notice) && !records.some(isScheduled)
  return {
    ...strike,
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
  // An invalid record may be the one that would have kept a strike wide.
  const mayNarrow = ({ firstDay, lastDay }: Strike) =>
    !register.unreadDays.some(({ first, last }) => first <= lastDay && firstDay <= last)

  function joinedGeneral(notice: Strike): Strike {
    const records = recordsOf.get(notice) ?? []
    const live = isCurrent ? generalRecords.filter((one) => isScheduled(one) && covers(one, notice)) : []
    const own = live.filter((record) => sharesUnion(record, notice))
    const strike = withRecords(notice, records, own.length > 0 ? { ...standing, isCurrent: false } : standing)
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
    return withRecords(isCurrent ? completed(notice, records, mayNarrow(notice)) : notice, records, standing)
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
