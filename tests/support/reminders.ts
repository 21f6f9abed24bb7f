// A user, a phone and a changing feed, with the planner between them and no storage or screens.
import { wordingFor } from '@/lib/i18n/translator'
import { matchPending } from '@/lib/reminders/applyPlan'
import { withSetting } from '@/lib/reminders/choices'
import { controlsOf } from '@/lib/reminders/controls'
import { createLocalScheduler } from '@/lib/reminders/localScheduler'
import { savedRemindersSchema } from '@/lib/reminders/model'
import { planReminders } from '@/lib/reminders/plan'
import { customAt } from '@/lib/reminders/times'
import { preferencesSchema } from '@/lib/storage/preferencesSchema'
import { romeDay, romeTime } from '@/lib/time/rome'
import { zoneNamed } from '@/lib/time/zone'
import { stoppageWithNotice } from '@/lib/travel/stoppages'
import { FRIDAY, at, strikesOf } from './notices'

export const MONDAY = at('10:00', FRIDAY - 4)
export const M1 = { followedLineIds: ['milan-m1'], sectors: ['metro'] }
export const ONLY_M1 = { ...M1, occasionalSectors: ['metro'] }

/** Days from Friday, and the Italian time. */
export const timeOf = ({ fireAt }) => `${romeDay(fireAt) - FRIDAY} ${romeTime(fireAt)}`
export const textOf = ({ title, body }) => `${title}\n${body}`

export async function userWith(samples, preferences = {}, start = {}) {
  const state = {
    strikes: strikesOf(...samples),
    preferences: preferencesSchema.parse({ regionCodes: ['03'], onboarded: true, ...preferences }),
    saved: savedRemindersSchema.parse({}),
    permitted: true,
    now: MONDAY,
    zone: zoneNamed('Europe/Rome'),
    wording: wordingFor('en'),
    ...start,
  }
  const scheduler = createLocalScheduler(() => state.now)
  const stoppage = (id = 1) => stoppageWithNotice(state.strikes, String(id))

  /** Resolves to the news that went out at once. */
  async function run(changes = {}) {
    const { saved, notifications } = planReminders(Object.assign(state, changes))
    // Through its schema, as storage would return it.
    state.saved = savedRemindersSchema.parse(JSON.parse(JSON.stringify({ ...saved, outbox: [] })))
    await matchPending(scheduler, notifications, state.now)
    return saved.outbox
  }

  function set(setting, id = 1) {
    const choices = withSetting(state.saved.choices, setting, stoppage(id), state.strikes)
    return run({ saved: { ...state.saved, choices } })
  }

  await run()
  return {
    state,
    scheduler,
    run,
    set,
    switchDefaults: (on) => set({ kind: 'defaults', on }),
    setCustom: (fireAt, id = 1) => set(customAt(fireAt, stoppage(id), state.preferences), id),
    sync: (next, now = state.now) => run({ strikes: strikesOf(...next), now }),
    prefer: (changes) => run({ preferences: preferencesSchema.parse({ ...state.preferences, ...changes }) }),
    moveTo: (zone, now) => run({ zone: zoneNamed(zone), now }),
    controls: (id = 1) => controlsOf(stoppage(id), state),
    times: () => scheduler.pending().map(timeOf),
    texts: () => scheduler.pending().map(textOf),
    rung: () => scheduler.fired().map(timeOf),
  }
}
