import { ICalCalendar, ICalEventTransparency } from 'ical-generator'
import { DAY, type Instant } from '@/lib/time/days'
import { daysOfEvent, notesWithLink, type CalendarEvent } from './calendarEventModel'

/** SEQUENCE counts seconds from here, which keeps it within 32 bits until 2093. */
const FIRST_SEQUENCE_AT = Date.UTC(2025, 0)

/** An iCalendar file of one event. Times are in UTC, so that no reader needs Italy's clock changes. */
export function calendarFile(event: CalendarEvent, writtenAt: Instant): string {
  const { first, last } = daysOfEvent(event)
  const calendar = new ICalCalendar({ prodId: '//Italy Strike Calendar//Events//EN' })
  calendar.createEvent({
    id: `${encodeURIComponent(event.id)}@italy-strike-calendar`,
    // A calendar replaces an event only with one of a higher number, and a verdict can change with no edit.
    sequence: Math.max(0, Math.floor((writtenAt - FIRST_SEQUENCE_AT) / 1000)),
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
