// The fields of a strike that follow from its services.
import type { Day } from '@/lib/time/days'
import { romeDay, romeIso, romeTime } from '@/lib/time/rome'
import type { Service, Span } from './model'
import { dayInterval, extentOf, isWholeDays } from './spans'

export type Days = { first: Day; last: Day }

export const wholeSpan = ({ first, last }: Days): Span => ({
  ...dayInterval(first, last),
  days: 1,
  known: true,
  fromServiceStart: false,
  toServiceEnd: false,
})

export function daysOf(spans: readonly Span[]): Days {
  const { start, end } = extentOf(spans)
  return { first: romeDay(start), last: romeDay(end - 1) }
}

/** A strike that stops no service lasts its `days` whole. */
export function hoursOf(services: Service[], days: Days) {
  const spans = services.length > 0 ? services.flatMap((service) => service.spans) : [wholeSpan(days)]
  const { start, end } = extentOf(spans)
  const hoursKnown = spans.some((span) => span.known)
  return {
    startAt: romeIso(start),
    endAt: romeIso(end),
    allDay: hoursKnown && isWholeDays(spans[0]!),
    guaranteeWindows: (services[0]?.windows ?? []).map((window) => ({
      start: romeTime(window.start),
      end: romeTime(window.end),
    })),
    hoursKnown,
    firstDay: romeDay(start),
    lastDay: romeDay(end - 1),
    services,
  }
}
