import { de as dateLocale } from 'date-fns/locale/de'
import type { Translation } from '../en'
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

const texts: Translation = {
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

export const de = { language: 'de', texts, dateLocale } as const
