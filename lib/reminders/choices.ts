// The edits that the user can make to a stoppage's reminders.
import type { Strike } from '@/lib/strikes/model'
import type { Stoppage } from '@/lib/travel/stoppages'
import { anchorOf, stoppageAt } from './anchors'
import type { Choice, Setting } from './model'

function replaces(setting: Setting, old: Setting): boolean {
  // The switch is the one way back for a reminder that was crossed out.
  if (setting.kind === 'defaults') return old.kind === 'defaults' || old.kind === 'removed'
  if (setting.kind === 'custom') return old.kind === 'custom' && old.fireAt === setting.fireAt
  if (setting.kind === 'beforeStart') return old.kind === 'beforeStart' && old.minutes === setting.minutes
  return old.kind === 'removed' && old.slot === setting.slot && old.day === setting.day
}

type Edit = (choices: Choice[], setting: Setting, stoppage: Stoppage, strikes: readonly Strike[]) => Choice[]

export const withoutSetting: Edit = (choices, setting, { key }, strikes) =>
  choices.filter((choice) => stoppageAt(choice, strikes)?.key !== key || !replaces(setting, choice.setting))

export const withSetting: Edit = (choices, setting, stoppage, strikes) => [
  ...withoutSetting(choices, setting, stoppage, strikes),
  { ...anchorOf(stoppage), setting },
]
