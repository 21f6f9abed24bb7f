// What the ministry's register adds to a stoppage's screen.
import { unique, uniqueBy } from '@/lib/lists'
import type { Strike } from '@/lib/strikes/model'
import { isRecordId } from '@/lib/strikes/notices'
import { allNotices, isScheduled, type Stoppage } from '@/lib/travel/stoppages'

/** `lead` is the notice that gives the user's hours. Another union's postponement says nothing of it. */
export function registerFacts(stoppage: Stoppage, lead: Strike) {
  const all = allNotices(stoppage)
  const records = uniqueBy(
    all.flatMap((notice) => notice.records ?? []),
    ({ id }) => id,
  )
  const live = records.filter(({ isRevoked }) => !isRevoked)
  const order = lead.order ?? stoppage.notices.find((notice) => notice.order === 'shortens')?.order
  return {
    records: [...live, ...records.filter(({ isRevoked }) => isRevoked)],
    who: lead.sector === 'general' ? [] : unique((live.length > 0 ? live : records).map(({ who }) => who)),
    order,
    orderQuotes: unique(live.flatMap((record) => (record.order === order ? record.note! : []))),
    isOnlySource: all.every(({ id, noticeUrl }) => isRecordId(id) && !noticeUrl),
    /** The ministry lists it as called off, and the calendar does not. */
    isDisputed:
      isScheduled(stoppage) &&
      stoppage.notices.every((notice) => notice.records?.every(({ isRevoked }) => isRevoked)),
  }
}
