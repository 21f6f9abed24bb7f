// What the reminder controls do.
import { currentFeed } from '@/lib/sync/feedCache'
import type { Stoppage } from '@/lib/travel/stoppages'
import { withSetting, withoutSetting, type Edit } from './choices'
import type { Setting } from './model'
import { deliveryStore, reconcileReminders } from './reconcile'
import { scheduler } from './scheduler'
import { remindersStore } from './store'

export async function askPermission(): Promise<void> {
  if ((await scheduler.getPermission()) === 'undetermined') {
    deliveryStore.setState({ permission: await scheduler.requestPermission() })
  }
  await reconcileReminders()
}

function save(edit: Edit, stoppage: Stoppage, setting: Setting): Promise<void> {
  const strikes = currentFeed()?.snapshot?.strikes ?? []
  return remindersStore.update((saved) => ({
    ...saved,
    choices: edit(saved.choices, setting, stoppage, strikes),
  }))
}

/** Asks for permission when the setting is one that should ring. */
export async function setOnStoppage(stoppage: Stoppage, setting: Setting): Promise<void> {
  await save(withSetting, stoppage, setting)
  const silences = setting.kind === 'removed' || (setting.kind === 'defaults' && !setting.on)
  await (silences ? reconcileReminders() : askPermission())
}

export async function clearFromStoppage(stoppage: Stoppage, setting: Setting): Promise<void> {
  await save(withoutSetting, stoppage, setting)
  await reconcileReminders()
}
