import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'

export type CalendarEvent = {
  /** The same id updates the event, in calendars that import files. */
  id: string
  title: string
  notes: string
  url: string | null
  start: Instant
  /** Not part of the event. */
  end: Instant
  allDay: boolean
}

/** An all-day event keeps its Italian dates, whatever the device's zone. */
export const daysOfEvent = ({ start, end }: CalendarEvent): { first: Day; last: Day } => ({
  first: romeDay(start),
  last: romeDay(Math.max(start, end - 1)),
})

/** Many calendars show no link of their own, so it is in the notes too. */
export const notesWithLink = ({ notes, url }: CalendarEvent): string =>
  url && !notes.includes(url) ? `${notes}\n\n${url}`.trim() : notes
