import { advice } from './advice'
import { calendar } from './calendar'
import { common } from './common'
import { data } from './data'
import { notice } from './notice'
import { operators } from './operators'
import { places } from './places'
import { reminders } from './reminders'
import { settings } from './settings'
import { strike } from './strike'
import { today } from './today'
import { trips } from './trips'

export const en = {
  ...advice,
  ...calendar,
  ...common,
  ...data,
  ...notice,
  ...operators,
  ...places,
  ...reminders,
  ...settings,
  ...strike,
  ...today,
  ...trips,
}

/** A translation has English's keys, and may add the plural forms that its language needs. */
export type Translation = {
  [Section in keyof typeof en]: (typeof en)[Section] & Record<`${string}_${'few' | 'many'}`, string>
}
