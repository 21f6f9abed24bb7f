// Holds what rang against what was expected: nothing lost, doubled or stale, and nothing about others' strikes.
import { unique } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import type { LocalNotification } from '@/lib/reminders/localScheduler'
import type { Strike } from '@/lib/strikes/model'
import { DAY, parseMinutes, type Instant } from '@/lib/time/days'
import { romeDay, romeIso } from '@/lib/time/rome'
import { stoppagesOf, type Stoppage } from '@/lib/travel/stoppages'
import { changesBetween, ENDINGS, type Change, type View } from './changes'
import {
  carried,
  redDays,
  remindersAt,
  successorOf,
  withoutDatedTrips,
  type ExpectedReminder,
} from './expected'
import type { Step } from './phone'
import { departuresLeftOut, isTooLong, mentions } from './reading'
import { untruthsIn } from './untruths'
import type { User } from './users'

const MAX_PENDING = 60

export const isNews = ({ id }: LocalNotification): boolean => id.startsWith('news:')

const label = ({ stoppage, tripId }: Pick<Change, 'stoppage' | 'tripId'>) => tripId ?? stoppage!.notices[0].id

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
    const view: View = { step, red, own, reminders, heard: [], off: [] }

    const changes = before ? changesBetween(before, view, user) : []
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
      for (const notification of rung) {
        const { fireAt, id, title, body, strikeId, tripId } = notification
        for (const untruth of untruthsIn(notification, before?.step ?? step, step, user))
          faults.push(`${romeIso(fireAt)} ${untruth}: ${title}`)
        if (isTooLong({ title, body }, user)) faults.push(`${romeIso(fireAt)} too long: ${title}`)
        const times = new Set(expected.filter((one) => ringsAt(one) === fireAt).map((one) => one.fireAt))
        const alike = rung.filter((other) => other.fireAt === fireAt)
        if (alike.length > times.size)
          faults.push(`${romeIso(fireAt)} stale or doubled: ${id} ${title} ${strikeId}`)
        if (strikeId && !tripId && !theirs.some((notice) => notice.id === strikeId))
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
    const current = (all: Stoppage[]) =>
      unique(all.map((old) => successorOf(old, step) ?? old)).filter(({ lastDay }) => lastDay >= romeDay(now))
    const about = (some: Change[] | ExpectedReminder[]) => some.flatMap(({ stoppage }) => stoppage ?? [])
    const past = reminders.filter(({ fireAt }) => fireAt <= until)
    before = {
      ...view,
      heard: current([
        ...(before?.heard ?? []),
        ...about(changes),
        ...about(past),
        ...own.map((set) => set.stoppage),
      ]),
      off: [
        ...current(before?.off ?? []).filter((old) => !red.some(({ stoppage }) => stoppage === old)),
        ...about(changes.filter(({ what }) => ENDINGS.includes(what))),
      ],
    }
  }
  return faults
}
