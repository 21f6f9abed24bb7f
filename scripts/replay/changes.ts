// What a user must hear of between two syncs. Nothing here asks the planner.
import { unique } from '@/lib/lists'
import { isRecordId } from '@/lib/strikes/notices'
import type { Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { allNotices, idsOf, isScheduled, type Stoppage } from '@/lib/travel/stoppages'
import {
  hoursAhead,
  isSame,
  leavesHome,
  successorOf,
  verdictsAt,
  type ExpectedReminder,
  type RedDay,
} from './expected'
import type { Step } from './phone'
import type { User } from './users'

/** How things stand for a user after a sync. */
export type View = {
  step: Step
  red: RedDay[]
  own: Step['set']
  reminders: ExpectedReminder[]
  /** The stoppages that they have been told of, or have set a reminder on. */
  heard: Stoppage[]
  /** Those that they were last told are off. */
  off: Stoppage[]
}

/** `begins` says how long it can wait. */
export type Change = Pick<ExpectedReminder, 'stoppage' | 'tripId'> & { what: string; begins: Instant }

export const ENDINGS = ['revocation', 'no longer listed', 'no longer theirs']

const daysIn = ({ red }: View, stoppage?: Stoppage) => red.filter((one) => one.stoppage === stoppage)
const stoppagesIn = ({ red }: View) => unique(red.map(({ stoppage }) => stoppage))
const noticesIn = (stoppage: Stoppage) => allNotices(stoppage).filter(({ id }) => !isRecordId(id))

/** The calendar's edits are news to all. What the register brings is news to those who had heard of the strike. */
function isNewsTo({ heard }: View, old: Stoppage, stoppage: Stoppage): boolean {
  const [was, is] = [old, stoppage].map((one) => noticesIn(one).map((notice) => notice.sourceUpdatedAt))
  const isEdited =
    old.notices.some(({ id }) => !isRecordId(id)) &&
    is!.some((time) => was!.every((earlier) => time > earlier))
  return heard.includes(old) || isEdited || !idsOf([...old.notices, ...stoppage.notices]).some(isRecordId)
}

function editsOf(before: View, after: View, { preferences }: User): Change[] {
  const { now } = after.step
  const picked = before.own.flatMap(({ stoppage, isGone }) =>
    isScheduled(stoppage) && !isGone ? stoppage : [],
  )
  const followsAll = preferences.defaultRemindersOn || preferences.earlyNoticeOn
  const watched = unique([...picked, ...(followsAll ? stoppagesIn(before) : [])])
  return watched.flatMap((old): Change[] => {
    const stoppage = successorOf(old, after.step)
    const [was, is] = [hoursAhead(daysIn(before, old), now), hoursAhead(daysIn(after, stoppage), now)]
    const begins = Math.min(was.begins, is.begins)
    if ((daysIn(before, old).at(-1)?.end ?? romeInstant(old.lastDay + 1)) <= now) return []
    if (!stoppage)
      return before.heard.includes(old) && old.notices.every(({ id }) => isRecordId(id))
        ? [{ what: 'no longer listed', stoppage: old, begins }]
        : []
    if (stoppage.status === 'revoked') return [{ what: 'revocation', stoppage, begins: now }]
    // An edit can fold it into another stoppage that the user knew as well.
    const isFolded = watched.some(
      (other) =>
        other !== old &&
        successorOf(other, after.step) === stoppage &&
        (before.heard.includes(other) === before.heard.includes(old)
          ? other.key === stoppage.key
          : before.heard.includes(other)),
    )
    const wider = after.red.filter((one) => one.stoppage !== stoppage)
    const own = [daysIn(before, old), daysIn(after, stoppage)].map(
      (days) => hoursAhead(days, now, is.text ? wider : []).text,
    )
    if (isFolded || own[0] === own[1]) return []
    if (isNewsTo(before, old, stoppage))
      return [{ what: is.text ? 'change of hours' : 'no longer theirs', stoppage, begins }]
    return is.text && preferences.defaultRemindersOn && !isReminded(stoppage, after)
      ? [{ what: 'new strike', stoppage, begins: is.begins }]
      : []
  })
}

function isReminded(stoppage: Stoppage, view: View): boolean {
  const { now } = view.step
  const { begins } = hoursAhead(daysIn(view, stoppage), now)
  return view.reminders.some(
    (one) =>
      one.stoppage === stoppage &&
      one.name.endsWith(` ${romeDay(begins)}`) &&
      one.fireAt > now &&
      (one.name.startsWith('evening') || one.fireAt <= begins),
  )
}

function arrivalsOf(before: View, after: View, { preferences }: User): Change[] {
  return stoppagesIn(after).flatMap((stoppage): Change[] => {
    const { begins } = hoursAhead(daysIn(after, stoppage), after.step.now)
    if (begins === Infinity || stoppagesIn(before).some((old) => isSame(old, stoppage))) return []
    const isNeeded =
      preferences.earlyNoticeOn ||
      before.off.some((old) => isSame(old, stoppage)) ||
      (preferences.defaultRemindersOn && !isReminded(stoppage, after))
    return isNeeded ? [{ what: 'new strike', stoppage, begins }] : []
  })
}

function verdictChanges(before: View, after: View, { preferences }: User): Change[] {
  const verdicts = verdictsAt(before.step, preferences)
  return verdictsAt(after.step, preferences)
    .filter(({ trip, verdict, arriveBy }) =>
      verdicts.some((old) => old.trip === trip && (old.verdict !== verdict || old.arriveBy !== arriveBy)),
    )
    .map((status) => ({
      what: `verdict ${status.verdict}`,
      tripId: status.trip.id,
      begins: leavesHome(status) ?? romeInstant(status.day),
    }))
}

export const changesBetween = (before: View, after: View, user: User): Change[] =>
  before.step.strikes === after.step.strikes
    ? []
    : [editsOf, arrivalsOf, verdictChanges].flatMap((find) => find(before, after, user))
