// What the reminder controls do.
import { now } from '@/lib/clock'
import type { Strike } from '@/lib/strikes/model'
import { isDefault, type Reminder, type SavedReminders } from './model'
import { deliveryStore, reconcileReminders } from './reconcile'
import { scheduler } from './scheduler'
import { remindersStore } from './store'
import { siblingsOf } from './times'

export async function askPermission(): Promise<void> {
  if ((await scheduler.getPermission()) === 'undetermined') {
    deliveryStore.setState({ permission: await scheduler.requestPermission() })
  }
  await reconcileReminders()
}

async function change(
  edit: (saved: SavedReminders) => Partial<SavedReminders>,
  wantsToRing: boolean,
): Promise<void> {
  await remindersStore.update((saved) => ({ ...saved, ...edit(saved) }))
  await (wantsToRing ? askPermission() : reconcileReminders())
}

export function setDefaultReminders(strike: Strike, strikes: readonly Strike[], on: boolean): Promise<void> {
  const ids = siblingsOf(strike, strikes).map(({ id }) => id)
  return change(
    ({ choices, removed }) => ({
      removed: removed.filter(({ strikeId }) => !ids.includes(strikeId)),
      choices: [
        ...choices.filter(({ strikeId }) => !ids.includes(strikeId)),
        ...ids.map((strikeId) => ({ strikeId, on })),
      ],
    }),
    on,
  )
}

export type Refusal = 'past' | 'afterEnd'

export function refusalOf(reminder: Reminder, strike: Strike): Refusal | null {
  const fireAt = Date.parse(reminder.fireAt)
  if (fireAt <= now()) return 'past'
  return fireAt >= Date.parse(strike.endAt) ? 'afterEnd' : null
}

const others = (reminders: Reminder[], id: string) => reminders.filter((reminder) => reminder.id !== id)

export const addReminder = (reminder: Reminder): Promise<void> =>
  change(({ reminders }) => ({ reminders: [...others(reminders, reminder.id), reminder] }), true)

export function removeReminder(reminder: Reminder): Promise<void> {
  const { id, strikeId, kind, strikeDay } = reminder
  return change(
    ({ reminders, removed }) => ({
      reminders: others(reminders, id),
      removed: isDefault(reminder) ? [...removed, { strikeId, kind, strikeDay }] : removed,
    }),
    false,
  )
}
