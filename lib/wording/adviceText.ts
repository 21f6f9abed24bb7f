import type { AdviceFact } from '@/constants/adviceFacts'
import { parseDay } from '@/lib/time/days'
import { dayText } from './dateText'
import type { Wording } from './wording'

const hoursText = (hours: string[] = []) => hours.join(', ').replaceAll('-', '–')

export const adviceText = ({ t }: Wording, { id, windows }: AdviceFact): string =>
  t(`advice.${id}`, { hours: hoursText(windows?.hours), holidayHours: hoursText(windows?.holidayHours) })

export const adviceDateText = (wording: Wording, { date }: AdviceFact): string =>
  wording.t('whatToDo.dated', { date: dayText(wording, parseDay(date), 'full') })
