// A lane's guaranteed windows: those that its notice states, or else the usual ones.
import type { UsualWindows } from '@/constants/operators'
import { parseMinutes, partsOf, type Day } from '@/lib/time/days'
import { isSundayOrHoliday } from '@/lib/time/holidays'
import { romeDay, romeInstant } from '@/lib/time/rome'
import type { Lane } from './lanes'
import { occurrences, type Interval } from './spans'

/** The "HH:mm-HH:mm" windows that can be relied on for a day. */
function usualHoursOn(usual: UsualWindows, day: Day): string[] {
  if (usual.weak || usual.exceptMonths?.includes(partsOf(day).month)) return []
  return usual.holidayHours && isSundayOrHoliday(day) ? usual.holidayHours : usual.hours
}

export function windowsOf({ service, usual }: Lane, within: Interval): Interval[] {
  if (!usual) return occurrences(service.windows, within)
  const windows = []
  for (let day = romeDay(within.start), last = romeDay(within.end - 1); day <= last; day++) {
    for (const hours of usualHoursOn(usual, day))
      windows.push({
        start: romeInstant(day, parseMinutes(hours)),
        end: romeInstant(day, parseMinutes(hours.slice(6))),
      })
  }
  return windows
}
