// One user's phone, from sync to sync: the planner, the local scheduler, and what the user taps.
import { matchPending, showNow } from '@/lib/reminders/applyPlan'
import { withSetting } from '@/lib/reminders/choices'
import { createLocalScheduler, type LocalNotification } from '@/lib/reminders/localScheduler'
import { savedRemindersSchema, type Setting } from '@/lib/reminders/model'
import { planReminders } from '@/lib/reminders/plan'
import { customAt } from '@/lib/reminders/times'
import { type Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import { zoneNamed, type DeviceZone } from '@/lib/time/zone'
import { concernOf, isYours } from '@/lib/travel/concern'
import { idsOf, stoppagesOf, type Stoppage } from '@/lib/travel/stoppages'
import type { Sync } from './history'
import { wordingOf, type User } from './users'

export const MINUTES_BEFORE = 30

export type Step = Sync & {
  zone: DeviceZone
  /** The next sync. */
  until: Instant
  /** The phone is off until then. */
  isOff: boolean
  /** The stoppages on which the user set their own reminders after this sync. */
  set: { stoppage: Stoppage; customAt: Instant; firstStart?: Instant | null; isGone?: boolean }[]
  atSync: LocalNotification[]
  afterwards: LocalNotification[]
  pending: number
}

const ZONES = ['Europe/Rome', 'America/New_York', 'Europe/Rome', 'Europe/London', 'Asia/Tokyo']

/** One zone follows another at the 08:00 sync or the 21:00 one, in turn. */
const zoneAt = (now: Instant) =>
  ZONES[
    Math.floor((romeDay(now) * 1440 + romeMinutes(now) - (romeDay(now) % 4 < 2 ? 480 : 1260)) / 2880) %
      ZONES.length
  ]

/** Off from 21:00 to 08:00 on every third night, and from 14:00 to 21:00 on every seventh day. */
function isOffAfter(now: Instant): boolean {
  const [day, hour] = [romeDay(now), romeMinutes(now) / 60]
  if (hour === 14) return day % 7 === 0 && day % 3 !== 0
  return hour !== 8 && (hour === 21 ? day : day - 1) % 3 === 0
}

export async function play(all: Sync[], { preferences, from = 0, setsOwn, roams }: User): Promise<Step[]> {
  const isOff = (now: Instant) => Boolean(roams) && isOffAfter(now)
  const syncs = all.filter(
    ({ now }, index) => romeDay(now) >= from && !(isOff(now) && isOff(all[index - 1]?.now ?? now)),
  )
  let now = 0
  const scheduler = createLocalScheduler(() => now)
  let saved = savedRemindersSchema.parse({})
  let rung = 0
  const newlyRung = () => scheduler.fired().slice(rung, (rung = scheduler.fired().length))
  const met = new Set<string>()
  const steps: Step[] = []

  for (const [index, { strikes, ...sync }] of syncs.entries()) {
    now = sync.now
    const zone = zoneNamed(roams ? zoneAt(now) : 'Europe/Rome')
    const reconcile = async () => {
      const plan = planReminders({
        strikes,
        preferences,
        saved,
        permitted: true,
        now,
        zone,
        wording: wordingOf(preferences),
      })
      for (const message of plan.saved.outbox) await showNow(scheduler, message)
      saved = { ...plan.saved, outbox: [] }
      await matchPending(scheduler, plan.notifications, now)
    }
    await reconcile()

    const set: Step['set'] = []
    for (const stoppage of setsOwn ? stoppagesOf(strikes) : []) {
      if (!isYours(concernOf(stoppage, preferences))) continue
      const names = [stoppage.key, ...idsOf(stoppage.notices)]
      const fireAt = romeInstant(stoppage.firstDay - 1, 12 * 60 + 10)
      if (fireAt > now && !names.some((name) => met.has(name))) {
        const settings: Setting[] = [
          { kind: 'beforeStart', minutes: MINUTES_BEFORE },
          customAt(fireAt, stoppage, preferences),
        ]
        for (const setting of settings) saved.choices = withSetting(saved.choices, setting, stoppage, strikes)
        set.push({ stoppage, customAt: fireAt })
      }
      for (const name of names) met.add(name)
    }
    if (set.length > 0) await reconcile()

    const step = { ...sync, strikes, zone, set, isOff: isOff(now), atSync: newlyRung() }
    const pending = scheduler.pending().length
    if (step.isOff) scheduler.switchOff()
    now = syncs[index + 1]?.now ?? now
    if (step.isOff) scheduler.switchOn()
    steps.push({ ...step, pending, until: now, afterwards: newlyRung() })
  }
  return steps
}
