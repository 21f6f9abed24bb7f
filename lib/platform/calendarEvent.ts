import { localNoon } from '@/lib/time/days'
import { daysOfEvent, notesWithLink, type CalendarEvent } from './calendarEventModel'

/** `downloaded` is for the web, where the event becomes a file. */
export type EventOutcome = 'offered' | 'downloaded'

function timesOf(event: CalendarEvent) {
  if (!event.allDay)
    return { startDate: new Date(event.start), endDate: new Date(event.end), timeZone: 'Europe/Rome' }
  // The forms read an all-day event's first and last date off the device's clock.
  const { first, last } = daysOfEvent(event)
  return { startDate: localNoon(first), endDate: localNoon(last) }
}

/** Opens the system's own event form, filled in. iOS 16 refuses to without a permission, and this rejects. */
export async function addToCalendar(event: CalendarEvent): Promise<EventOutcome> {
  // The newer interface opens the form from a calendar, and getting one takes a permission.
  const { Availability, createEventInCalendarAsync } = await import('expo-calendar/legacy')
  await createEventInCalendarAsync({
    ...timesOf(event),
    title: event.title,
    notes: notesWithLink(event),
    url: event.url ?? undefined,
    allDay: event.allDay,
    availability: Availability.FREE,
  })
  return 'offered'
}
