import * as z from 'zod'
import { BARE_CATEGORY } from '@/constants/serviceKinds'
import { MODES, clockTimeSchema, modeSchema } from '@/lib/strikes/model'
import type { Day } from '@/lib/time/days'

const texts = z.array(z.string()).default([])

/** A town or an area by its Italian name, or an airport. For local transport it stands for its province. */
const placeSchema = z.object({
  name: z.string(),
  provinceCode: z.string(),
  airportCode: z.string().optional(),
  /** All the provinces of a region, or of a lake or a coast that has several. */
  provinceCodes: z.array(z.string()).optional(),
  /** Its name in other languages, where only the search's tables have it. */
  names: z.record(z.string(), z.string().optional()).optional(),
})
export type Place = z.infer<typeof placeSchema>

/** One leg, on a date or on some weekdays. A commute is a repeating trip out, and one back. */
const tripSchema = z.object({
  id: z.string(),
  mode: modeSchema,
  date: z.iso.date().nullable().default(null),
  /** Monday is 1 and Sunday is 7. */
  weekdays: z.array(z.int().min(1).max(7)).default([]),
  /** In Italian time: the departure, unless `isTimedByArrival`. */
  time: clockTimeSchema.nullable().default(null),
  /** Its ends in Italy, the start first. */
  places: z.array(placeSchema).default([]),
  lineId: z.string().nullable().default(null),
  operatorId: z.string().nullable().default(null),
  /** The company field as typed, unless that is just the operator's name. It frees the trip of no strike. */
  company: z.string().nullable().default(null),
  /** Null leaves it to `isLongDistance`. */
  longDistance: z.boolean().nullable().default(null),
  /** Its only place is its end. */
  isInbound: z.boolean().optional(),
  /** Its other end, as typed, where that is outside Italy. */
  abroad: z.string().optional(),
})
export type Trip = z.infer<typeof tripSchema>

/** Earlier releases saved a "Regionale" as Trenitalia's, which freed it of a local railway's strike. */
const withoutGuessedCompany = (trip: Trip): Trip =>
  trip.operatorId === 'trenitalia' && BARE_CATEGORY.test(trip.company ?? '')
    ? { ...trip, operatorId: null }
    : trip

/** What the user travels on, as far as the rules need to know. */
export const travelSchema = z.object({
  regionCodes: texts,
  towns: z.array(placeSchema).default([]),
  sectors: z.array(modeSchema).default([...MODES]),
  /** The ticked types that are not rides as a whole. */
  occasionalSectors: z.array(modeSchema).default([]),
  followedLineIds: texts,
  followedOperatorIds: texts,
  /** "Not my transport": names as the calendar publishes them. */
  mutedCompanies: texts,
  trips: z.array(tripSchema.transform(withoutGuessedCompany)).default([]),
})
export type Travel = z.infer<typeof travelSchema> & {
  /** Never saved. They follow from the dated trips, and are given only where those are left out. */
  stays?: Stay[]
}

/** Some days away from home, from the trip that leads there. It has two places if the next trip starts elsewhere. */
export type Stay = { tripId: string; places: Place[]; first: Day; last: Day }
