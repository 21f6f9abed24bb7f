// A user file of `inspect` and `replay`, as the app would have saved it.
import * as z from 'zod'
import { airportWithCode } from '@/constants/airports'
import { mainCityOf } from '@/constants/knownTowns'
import { linesWithIds } from '@/constants/metroLines'
import { operatorWithId } from '@/constants/operators'
import { tripOf } from '@/lib/answers/tripDraft'
import { unique, without } from '@/lib/lists'
import { preferencesSchema, type Preferences } from '@/lib/storage/preferencesSchema'
import { regionOf } from '@/lib/strikes/area'
import { modeSchema } from '@/lib/strikes/model'
import { romeDay, romeMinutes } from '@/lib/time/rome'
import type { Place } from '@/lib/travel/model'
import { withWholeTypes } from '@/lib/travel/wholeTypes'
import { parseInstant } from './command'

const userTripSchema = z.object({
  id: z.string(),
  mode: modeSchema,
  at: z.string(),
  places: z.array(z.string()).max(2).default([]),
  company: z.string().nullish(),
  lineId: z.string().nullable().default(null),
  longDistance: z.boolean().nullable().default(null),
})
const userSchema = z.looseObject({
  regionCodes: z.array(z.string()).default([]),
  provinceCodes: z.array(z.string()).default([]),
  picked: z.array(z.string()).default([]),
  trips: z.array(userTripSchema).default([]),
})

/** An airport by its IATA code, or a province by its ISTAT code. */
function placeWithCode(code: string): Place {
  const airport = airportWithCode(code.trim().toUpperCase())
  if (airport) return { name: airport.name, provinceCode: airport.provinceCode, airportCode: airport.code }
  const provinceCode = code.trim().padStart(3, '0')
  if (!regionOf(provinceCode)) throw new Error(`"${code}" is no airport or province code`)
  return { name: mainCityOf(provinceCode)?.it ?? provinceCode, provinceCode }
}

const endWithCode = (code: string) =>
  code.toLowerCase() === 'abroad' ? { abroad: code } : placeWithCode(code)

/** Through the form's own code. A line needs no place. */
function savedTrip({ at, places, company, ...trip }: z.infer<typeof userTripSchema>) {
  const instant = parseInstant(at)
  const [from = '', to = ''] = places.map(endWithCode)
  const minutes = /^[\d-]+$/.test(at) ? null : romeMinutes(instant)
  return {
    ...tripOf({ ...trip, day: romeDay(instant), minutes, from, to, company: company ?? '' }),
    lineId: trip.lineId,
  }
}

/** Missing keys take a new install's defaults. `picked` are the lines and operators tapped in first run. */
export function preferencesOf(file: unknown): Preferences {
  const { provinceCodes, regionCodes, picked, trips, ...rest } = userSchema.parse(file)
  const towns = provinceCodes.map(placeWithCode)
  const given = preferencesSchema.parse({
    towns,
    occasionalSetBy: 'occasionalSectors' in rest ? 'user' : 'preset',
    ...rest,
    regionCodes: unique([...regionCodes, ...towns.map(({ provinceCode }) => regionOf(provinceCode))]),
    trips: trips.map(savedTrip),
  })
  const followedLineIds = linesWithIds(picked).map(({ id }) => id)
  const followedOperatorIds = without(picked, followedLineIds)
  const unknown = followedOperatorIds.find((id) => !operatorWithId(id))
  if (unknown !== undefined) throw new Error(`"${unknown}" is no line or operator`)
  return {
    ...withWholeTypes({ ...given, followedLineIds, followedOperatorIds, onboarded: false }),
    followedLineIds: unique([...given.followedLineIds, ...followedLineIds]),
    followedOperatorIds: unique([...given.followedOperatorIds, ...followedOperatorIds]),
    onboarded: true,
  }
}
