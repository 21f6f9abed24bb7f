// Unions have to tell the ministry of a strike in transport, so in a general strike a current register speaks for it.
import { unique } from '@/lib/lists'
import { holdsArea } from '@/lib/strikes/area'
import type { Strike } from '@/lib/strikes/model'
import { sharesKey, unionKeys } from '@/lib/strikes/unions'
import { isScheduled } from '@/lib/travel/stoppages'
import { mainDays, withServices } from './bounds'
import { sharesDay, sharesUnion } from './matching'
import type { RecordStrike } from './model'

/** Whether a record is for all of a notice's days and its whole area. */
export function covers(record: Strike, notice: Strike): boolean {
  if (!sharesDay(record, notice)) return false
  const [own, other] = [mainDays(record), mainDays(notice)]
  return own.first <= other.first && other.last <= own.last && !record.unplaced && holdsArea(record, notice)
}

/** A notice that the register speaks for keeps only the types to which it gives hours of their own. */
export function spokenFor(notice: Strike, records: RecordStrike[]): Strike {
  const services = notice.services.filter(({ label }) => label !== null)
  // A union that only joins a strike does not take its order with it.
  const caller = unionKeys(notice.unions).slice(0, 1)
  const own = records.filter(({ unions }) => sharesKey(unionKeys(unions), caller))
  const order = own.every((record) => record.order === own[0]!.order) ? own[0]?.order : undefined
  return {
    ...withServices(notice, services),
    modes: unique(services.flatMap(({ modes }) => modes)),
    order,
    indirect: order === 'postpones',
  }
}

const givesTrainsHours = ({ services, indirect }: Strike) =>
  !indirect &&
  services.some(({ label, modes, spans }) => label !== null && modes.includes('train') && spans[0]!.known)

/** A general record stays a strike of its own, beside the notices that it covers and with the link of one. */
export function besideNotices(
  record: RecordStrike,
  notices: Strike[],
  records: RecordStrike[],
): RecordStrike {
  const live = notices.filter(isScheduled)
  const notice = live.find((one) => sharesUnion(record, one)) ?? live.find((one) => holdsArea(one, record))
  return {
    ...record,
    noticeUrl: notice?.noticeUrl ?? null,
    eveIsKnown: records.some(
      (other) => isScheduled(other) && covers(other, record) && givesTrainsHours(other),
    ),
  }
}
