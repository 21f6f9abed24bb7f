import { now } from '@/lib/clock'
import { MINUTE, isoDate } from '@/lib/time/days'
import type { EventOutcome } from './calendarEvent'
import { daysOfEvent, type CalendarEvent } from './calendarEventModel'

export async function addToCalendar(event: CalendarEvent): Promise<EventOutcome> {
  const { calendarFile } = await import('./calendarEventFile')
  const link = document.createElement('a')
  link.href = URL.createObjectURL(
    new Blob([calendarFile(event, now())], { type: 'text/calendar;charset=utf-8' }),
  )
  link.download = `italy-strike-calendar-${isoDate(daysOfEvent(event).first)}.ics`
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE)
  return 'downloaded'
}
