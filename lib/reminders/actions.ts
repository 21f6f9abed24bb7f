// What the reminder controls do.
import type { Strike } from '@/lib/strikes/model'
import { currentStrikes } from '@/lib/sync/feedCache'
import type { Stoppage } from '@/lib/travel/stoppages'
import { silences } from './carrying'
import { withSetting, withoutSetting } from './choices'
import type { Choice, Setting } from './model'
import { deliveryStore, reconcileReminders } from './reconcile'
import { scheduler } from './scheduler'
import { remindersStore } from './store'

export async function askPermission(): Promise<void> {
  if ((await scheduler.getPermission()) === 'undetermined') {
    deliveryStore.setState({ permission: await scheduler.requestPermission() })
  }
  await reconcileReminders()
}

function save(edit: (choices: Choice[], strikes: Strike[]) => Choice[]): Promise<void> {
  const strikes = currentStrikes()
  return remindersStore.update((saved) => ({ ...saved, choices: edit(saved.choices, strikes) }))
}

/** Asks for permission when the setting is one that should ring. */
export async function setOnStoppage(stoppage: Stoppage, setting: Setting): Promise<void> {
  await save((choices, strikes) => withSetting(choices, setting, stoppage, strikes))
  await (silences(setting) ? reconcileReminders() : askPermission())
}

export async function clearFromStoppage(stoppage: Stoppage, setting: Setting): Promise<void> {
  await save((choices, strikes) => withoutSetting(choices, setting, stoppage, strikes))
  await reconcileReminders()
}
