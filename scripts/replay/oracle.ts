// Holds what rang against what was expected: nothing lost, doubled or stale, and nothing about others' strikes.
import { memoByObject } from '@/lib/memo'
import type { LocalNotification } from '@/lib/reminders/localScheduler'
import type { Strike } from '@/lib/strikes/model'
import { DAY, parseMinutes, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeIso } from '@/lib/time/rome'
import { stoppagesOf, type Stoppage } from '@/lib/travel/stoppages'
import {
  carried,
  hoursAhead,
  isSame,
  leavesHome,
  redDays,
  remindersAt,
  successorOf,
  verdictsAt,
  withoutDatedTrips,
  type RedDay,
  type ExpectedReminder,
} from './expected'
import type { Step } from './phone'
import { departuresLeftOut, isTooLong, mentions } from './reading'
import type { User } from './users'

const MAX_PENDING = 60

export const isNews = ({ id }: LocalNotification): boolean => id.startsWith('news:')

type Subject = Pick<ExpectedReminder, 'stoppage' | 'tripId'>

/** A change that the user must hear of, with how long it can wait. */
type Change = Subject & { what: string; begins: Instant }

const label = ({ stoppage, tripId }: Subject) => tripId ?? stoppage!.notices[0].id

type View = { step: Step; red: RedDay[]; own: Step['set']; reminders: ExpectedReminder[] }

const daysIn = ({ red }: View, stoppage?: Stoppage) => red.filter((one) => one.stoppage === stoppage)
const stoppagesIn = ({ red }: View) => [...new Set(red.map(({ stoppage }) => stoppage))]

function changesBetween(before: View, after: View, { preferences }: User): Change[] {
  const { now } = after.step
  const { defaultRemindersOn, earlyNoticeOn } = preferences
  const watched = stoppagesIn(before).filter(
    (stoppage) => defaultRemindersOn || earlyNoticeOn || before.own.some((set) => set.stoppage === stoppage),
  )
  const edits = watched.flatMap((old): Change[] => {
    const stoppage = successorOf(old, after.step)
    const [was, is] = [hoursAhead(daysIn(before, old), now), hoursAhead(daysIn(after, stoppage), now)]
    // An edit can fold it into another stoppage that the user knew of already.
    if (watched.some((other) => other !== old && other.key === stoppage?.key)) return []
    if (stoppage?.status === 'revoked')
      return daysIn(before, old).at(-1)!.end > now ? [{ what: 'revocation', stoppage, begins: now }] : []
    const begins = Math.min(was.begins, is.begins)
    return stoppage && was.text !== is.text ? [{ what: 'change of hours', stoppage, begins }] : []
  })
  const pickedOff = [...new Set(before.own.map(({ stoppage }) => stoppage))].flatMap((old): Change[] => {
    const stoppage = successorOf(old, after.step)
    const isOff = old.status === 'scheduled' && stoppage?.status === 'revoked' && old.lastDay >= romeDay(now)
    return isOff && !watched.includes(old) ? [{ what: 'revocation', stoppage, begins: now }] : []
  })
  const arrivals = stoppagesIn(after).flatMap((stoppage): Change[] => {
    const { begins } = hoursAhead(daysIn(after, stoppage), now)
    if (begins === Infinity || stoppagesIn(before).some((old) => isSame(old, stoppage))) return []
    const isReminded = after.reminders.some(
      (one) =>
        one.stoppage === stoppage &&
        one.name.endsWith(` ${romeDay(begins)}`) &&
        one.fireAt > now &&
        (one.name.startsWith('evening') || one.fireAt <= begins),
    )
    const isBack = before.own.some((set) => isSame(set.stoppage, stoppage))
    const isNeeded = earlyNoticeOn || isBack || (defaultRemindersOn && !isReminded)
    return isNeeded ? [{ what: 'new strike', stoppage, begins }] : []
  })
  const verdicts = verdictsAt(before.step, preferences)
  const trips = verdictsAt(after.step, preferences)
    .filter(({ trip, verdict, arriveBy }) =>
      verdicts.some((old) => old.trip === trip && (old.verdict !== verdict || old.arriveBy !== arriveBy)),
    )
    .map((status) => ({
      what: `verdict ${status.verdict}`,
      tripId: status.trip.id,
      begins: leavesHome(status) ?? romeInstant(status.day),
    }))
  return [...edits, ...pickedOff, ...arrivals, ...trips]
}

/** At once, or at the morning time for what is found at night and begins after it. */
function timeToTell({ begins }: Change, { zone, now }: Step, { preferences }: User): Instant {
  const [time, morning] = [zone.minutesAt(now), parseMinutes(preferences.morningTime)]
  const next = zone.instantAt(zone.dayAt(now) + Number(time >= morning), morning)
  return (time >= 22 * 60 || time < morning) && next <= begins ? next : now
}

export function faultsIn(steps: Step[], user: User): string[] {
  const faults: string[] = []
  const everyday = withoutDatedTrips(user.preferences)
  const redIn = memoByObject((strikes: Strike[]) =>
    stoppagesOf(strikes).flatMap((stoppage) => redDays(stoppage, everyday)),
  )
  /** A reissue of one of these takes back a revocation that the user was told of. */
  const toldOff: Stoppage[] = []
  const rungNames = new Set<string>()
  let held: ExpectedReminder[] = []
  let before: View | undefined

  for (const step of steps) {
    const { now, until, strikes } = step
    const kept = (before?.own ?? []).flatMap((set) => carried(set, step, user.preferences))
    const [red, own] = [redIn(strikes), [...kept, ...step.set]]
    // A time that has come in one zone does not come again in the next.
    const reminders = remindersAt(step, user, red, own).map((one): ExpectedReminder => {
      const past = before?.reminders.find(({ name, fireAt }) => name === one.name && fireAt <= now)
      return past ? { ...one, fireAt: past.fireAt, stale: Math.max(one.stale, past.fireAt + 1) } : one
    })
    const view: View = { step, red, own, reminders }

    const changes = before ? changesBetween(before, view, user) : []
    for (const stoppage of stoppagesIn(view)) {
      const at = toldOff.findIndex((old) => isSame(old, stoppage))
      const { begins } = at < 0 ? { begins: Infinity } : hoursAhead(daysIn(view, stoppage), now)
      if (at >= 0) toldOff.splice(at, 1)
      if (begins < Infinity) changes.push({ what: 'reissue', stoppage, begins })
    }
    toldOff.push(...changes.flatMap(({ what, stoppage }) => (what === 'revocation' ? stoppage! : [])))
    const told = changes.map((change) => {
      const fireAt = timeToTell(change, step, user)
      return { ...change, name: `${change.what} ${now}`, fireAt, stale: fireAt + DAY }
    })

    // One that was set at the last sync, and whose time the phone has slept through or flown over.
    const wasSet = ({ name }: ExpectedReminder) =>
      [...(before?.reminders ?? []), ...held].some(
        (one) => one.name === name && one.fireAt > before!.step.now,
      )
    const open = [...view.reminders, ...held].filter(({ name }) => !rungNames.has(name))
    const missed = open.filter((one) => one.fireAt <= now && now < one.stale && wasSet(one))
    const coming = step.isOff
      ? []
      : [...open, ...told].filter(({ fireAt }) => fireAt > now && fireAt <= until)
    const atOnce = told.filter(({ fireAt }) => fireAt === now)
    held = [...held, ...told].filter(({ fireAt }) => fireAt > now)

    // A notice that was revoked before this sync, or arrived so, is nobody's.
    const theirs = [...red, ...own, ...(before?.red ?? []), ...(before?.own ?? [])].flatMap(({ stoppage }) =>
      stoppage.status === 'scheduled' ? stoppage.notices : [],
    )
    const check = (
      expected: ExpectedReminder[],
      rung: LocalNotification[],
      ringsAt: (one: ExpectedReminder) => Instant,
    ) => {
      for (const one of expected) {
        const found = rung.find((other) => other.fireAt === ringsAt(one) && mentions(other, one, user))
        if (!found) faults.push(`${romeIso(ringsAt(one))} lost: ${one.name}, about ${label(one)}`)
        for (const time of found ? departuresLeftOut(found, one, step, user) : [])
          faults.push(`${romeIso(ringsAt(one))} leaves out the ${time}`)
        rungNames.add(one.name)
      }
      for (const { fireAt, id, title, body, strikeId, tripId } of rung) {
        if (isTooLong({ title, body }, user)) faults.push(`${romeIso(fireAt)} too long: ${title}`)
        const times = new Set(expected.filter((one) => ringsAt(one) === fireAt).map((one) => one.fireAt))
        const alike = rung.filter((other) => other.fireAt === fireAt)
        if (alike.length > times.size)
          faults.push(`${romeIso(fireAt)} stale or doubled: ${id} ${title} ${strikeId}`)
        if (!tripId && !theirs.some((notice) => notice.id === strikeId))
          faults.push(`${romeIso(fireAt)} not theirs: ${title} ${strikeId}`)
      }
    }
    check(atOnce, step.atSync.filter(isNews), () => now)
    check(
      missed,
      step.atSync.filter((one) => !isNews(one)),
      () => now,
    )
    check(coming, step.afterwards, ({ fireAt }) => fireAt)
    if (step.pending > MAX_PENDING) faults.push(`${romeIso(now)} ${step.pending} pending`)
    before = view
  }
  return faults
}
