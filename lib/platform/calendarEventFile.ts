import { ICalCalendar, ICalEventTransparency } from 'ical-generator'
import { DAY } from '@/lib/time/days'
import { daysOfEvent, notesWithLink, type CalendarEvent } from './calendarEventModel'

/** An iCalendar file of one event. Times are in UTC, so that no reader needs Italy's clock changes. */
export function calendarFile(event: CalendarEvent): string {
  const { first, last } = daysOfEvent(event)
  const calendar = new ICalCalendar({ prodId: '//Italy Strike Calendar//Events//EN' })
  calendar.createEvent({
    id: `${encodeURIComponent(event.id)}@italy-strike-calendar`,
    summary: event.title,
    description: notesWithLink(event),
    url: event.url,
    allDay: event.allDay,
    start: new Date(event.allDay ? first * DAY : event.start),
    end: new Date(event.allDay ? (last + 1) * DAY : event.end),
    transparency: ICalEventTransparency.TRANSPARENT,
  })
  return `${calendar}\r\n`
}
