// Format 2 saved "may stop", and a train's deadline, as a caveat beside a trip's verdict.
import * as z from 'zod'

const caveat = z.string().default('')
const heldSchema = z.object({ fireAt: z.number(), knew: z.string(), caveat })
const tripSchema = z.looseObject({ verdict: z.string(), caveat, held: heldSchema.nullable() })
const format2Schema = z.looseObject({ trips: z.array(tripSchema).default([]) })

const outcomeOf = (verdict: string, caveat: string) => ({
  verdict: caveat === 'mayStop' ? caveat : verdict,
  arriveBy: Number(caveat) || null,
})

/** Throws for a damaged record. */
export function fromFormat2(data: unknown) {
  const saved = format2Schema.parse(data)
  const trips = saved.trips.map(({ verdict, caveat, held, ...trip }) => ({
    ...trip,
    outcome: outcomeOf(verdict, caveat),
    held: held && { fireAt: held.fireAt, knew: outcomeOf(held.knew, held.caveat) },
  }))
  return { ...saved, trips }
}
