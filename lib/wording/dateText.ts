import { format } from 'date-fns/format'
import { formatMinutes, localNoon, type Day, type Instant } from '@/lib/time/days'
import type { DeviceZone } from '@/lib/time/zone'
import { capitalised, type Wording } from './wording'

type Length = 'weekday' | 'short' | 'medium' | 'long' | 'full'

export const dayText = ({ t, dateLocale }: Wording, day: Day, length: Length = 'medium'): string =>
  format(localNoon(day), t(`date.${length}`), { locale: dateLocale })

/** "Today", "Tomorrow" or the date, to stand alone. */
export function dayName(wording: Wording, day: Day, today: Day, length: Length = 'short'): string {
  if (day === today) return wording.t('date.today')
  return day === today + 1 ? wording.t('date.tomorrow') : capitalised(dayText(wording, day, length))
}

/** A moment on the device's own clock. */
export const deviceTimeText = (wording: Wording, instant: Instant, zone: DeviceZone): string =>
  `${dayText(wording, zone.dayAt(instant), 'short')}, ${formatMinutes(zone.minutesAt(instant))}`
