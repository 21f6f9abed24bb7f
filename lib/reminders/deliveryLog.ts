// A system forgets a notification once it has fired or been deleted, so the app keeps its own log.
import * as z from 'zod'

export const deliveryLogSchema = z.object({
  /** When the log was last compared with the system, and the system's uptime then. */
  checkedAt: z.number().default(0),
  uptime: z.number().nullable().default(null),
  /** What was handed to the system, and for when. */
  entries: z.array(z.object({ name: z.string(), id: z.string(), fireAt: z.number() })).default([]),
})
export type DeliveryLog = z.infer<typeof deliveryLogSchema>
export type LogEntry = DeliveryLog['entries'][number]

export const emptyLog = (): DeliveryLog => deliveryLogSchema.parse({})
