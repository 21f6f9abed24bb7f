// What the app answers at given instants, for `inspect`.
import * as z from 'zod'
import { airportWithCode } from '@/constants/airports'
import { METRO_LINES } from '@/constants/metroLines'
import { mainCityOf } from '@/constants/knownTowns'
import { FRESH } from '@/lib/answers/doubt'
import { answerBanner } from '@/lib/answers/banner'
import { common, unique } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { regionOf } from '@/lib/strikes/area'
import { lanesOn } from '@/lib/strikes/laneDays'
import { lanesOf, modesOf } from '@/lib/strikes/lanes'
import { modeSchema, type Strike } from '@/lib/strikes/model'
import { operatorCalled } from '@/lib/strikes/operatorCalled'
import { isWindow, segmentAt, segmentsOn } from '@/lib/strikes/timeline'
import { isoDate, parseDay, type Instant } from '@/lib/time/days'
import { romeDay, romeTime } from '@/lib/time/rome'
import { statusOf } from '@/lib/travel/status'
import { lineRide } from '@/lib/travel/rides'
import { travelSchema, type Place, type Travel } from '@/lib/travel/model'
import { presetOccasional } from '@/lib/travel/presets'
import { tripStatus } from '@/lib/travel/trips'
import { parseInstant } from './command'

const userTripSchema = z.looseObject({
  mode: modeSchema,
  at: z.string(),
  places: z.array(z.string()).default([]),
  company: z.string().nullish(),
})
const userSchema = z.looseObject({
  regionCodes: z.array(z.string()).default([]),
  provinceCodes: z.array(z.string()).default([]),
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

function tripOf({ at, places, company, ...trip }: z.infer<typeof userTripSchema>) {
  const instant = parseInstant(at)
  const operator = company ? operatorCalled(company, trip.mode) : undefined
  return {
    ...trip,
    date: isoDate(romeDay(instant)),
    time: /^[\d-]+$/.test(at) ? null : romeTime(instant),
    places: places.map(placeWithCode),
    operatorId: operator?.id ?? null,
    company: operator ? null : (company ?? null),
  }
}

/** A user file as the app would have saved it. Missing keys take a new install's defaults. */
const travelOf = memoByObject((file: object): Travel => {
  const { provinceCodes, regionCodes, trips, ...rest } = userSchema.parse(file)
  const towns = provinceCodes.map(placeWithCode)
  const travel = travelSchema.parse({
    towns,
    ...rest,
    regionCodes: unique([...regionCodes, ...towns.map(({ provinceCode }) => regionOf(provinceCode))]),
    trips: trips.map(tripOf),
  })
  return 'occasionalSectors' in rest ? travel : { ...travel, occasionalSectors: presetOccasional(travel) }
})

function stoppedModes(strike: Strike, instant: Instant) {
  const day = romeDay(instant)
  const stopped = lanesOn(lanesOf(strike), day).filter((lane) => {
    const segment = segmentAt(segmentsOn([lane], day), instant)
    return segment && !isWindow(segment)
  })
  return common(strike.modes, modesOf(stopped))
}

function answerFor(strikes: Strike[], travel: Travel, instant: Instant) {
  const { tone } = answerBanner(strikes, travel, FRESH, instant)
  const trips = travel.trips.map((trip) => tripStatus(strikes, trip, parseDay(trip.date!), travel))
  return {
    banner: tone,
    trips: Object.fromEntries(trips.map(({ trip, verdict }) => [trip.id, verdict])),
    arriveBy: Object.fromEntries(
      trips.flatMap(({ trip, arriveBy }) => (arriveBy ? [[trip.id, romeTime(arriveBy)]] : [])),
    ),
  }
}

const NOBODY = travelSchema.parse({})

export function stateAt(strikes: Strike[], at: string, user?: unknown) {
  const instant = parseInstant(at)
  const stopped = strikes.flatMap((strike) => {
    const modes = strike.status === 'scheduled' ? stoppedModes(strike, instant) : []
    return modes.length > 0 ? [[strike.id, modes] as const] : []
  })
  const lines = METRO_LINES.map((line) => [line.id, statusOf(strikes, lineRide(line), NOBODY, instant).state])
  return {
    at,
    lines: Object.fromEntries(lines),
    stopped: Object.fromEntries(stopped),
    ...(user !== undefined && answerFor(strikes, travelOf(Object(user)), instant)),
  }
}
