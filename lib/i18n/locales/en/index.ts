import { enUS as dateLocale } from 'date-fns/locale/en-US'
import { advice } from './advice'
import { answers } from './answers'
import { calendar } from './calendar'
import { common } from './common'
import { data } from './data'
import { limits } from './limits'
import { notice } from './notice'
import { operators } from './operators'
import { places } from './places'
import { reminders } from './reminders'
import { settings } from './settings'
import { strike } from './strike'
import { today } from './today'
import { trips } from './trips'
import { widget } from './widget'

const texts = {
  ...advice,
  ...answers,
  ...calendar,
  ...common,
  ...data,
  ...limits,
  ...notice,
  ...operators,
  ...places,
  ...reminders,
  ...settings,
  ...strike,
  ...today,
  ...trips,
  ...widget,
}

export const en = { language: 'en', texts, dateLocale } as const

/** A translation has English's keys, and may add the plural forms that its language needs. */
export type Translation = {
  [Section in keyof typeof texts]: (typeof texts)[Section] & Record<`${string}_${'few' | 'many'}`, string>
}
