// Release 1.0 hung reminders on single notices. The first plan finds their stoppages by those ids.
import * as z from 'zod'
import { groupBy } from '@/lib/lists'
import { SLOTS, savedRemindersSchema, type Choice, type Setting } from './model'

const ofNotice = z.object({ strikeId: z.string() })

const format1Schema = z.object({
  reminders: z
    .array(
      ofNotice.extend({
        kind: z.enum([...SLOTS, 'custom', 'beforeStart']),
        fireAt: z.iso.datetime(),
        offsetMinutes: z.int().nullable(),
        enabled: z.boolean(),
        strikeDay: z.int(),
      }),
    )
    .default([]),
  choices: z.array(ofNotice.extend({ on: z.boolean() })).default([]),
  removed: z.array(ofNotice.extend({ kind: z.enum(SLOTS), strikeDay: z.int() })).default([]),
  seen: z.array(z.object({ id: z.string(), end: z.number() })).nullish(),
  outbox: savedRemindersSchema.shape.outbox,
})

const anchorAt = (id: string) => ({ key: '', noticeIds: [id] })
const choice = (id: string, setting: Setting): Choice => ({ ...anchorAt(id), setting })

/** Throws for a damaged record. */
export function fromFormat1(data: unknown) {
  const { reminders, choices, removed, seen, outbox } = format1Schema.parse(data)
  const reminded = groupBy(
    reminders.filter(({ enabled }) => enabled),
    ({ strikeId }) => strikeId,
  )
  return {
    outbox,
    choices: [
      ...choices.map(({ strikeId, on }) => choice(strikeId, { kind: 'defaults', on })),
      ...removed.map(({ strikeId, kind, strikeDay }) =>
        choice(strikeId, { kind: 'removed', slot: kind, day: strikeDay }),
      ),
      ...reminders.flatMap(({ strikeId, kind, fireAt, offsetMinutes, strikeDay }) => {
        if (offsetMinutes !== null) return choice(strikeId, { kind: 'beforeStart', minutes: offsetMinutes })
        if (kind !== 'custom') return []
        return choice(strikeId, { kind, fireAt: Date.parse(fireAt), day: strikeDay, start: null })
      }),
    ],
    // With no basis, only a revocation is news at the first plan.
    stoppages: reminded.flatMap(([{ strikeId }]) => {
      const end = seen?.find(({ id }) => id === strikeId)?.end
      return end ? { ...anchorAt(strikeId), standing: { level: 'picked', risks: [], end }, held: null } : []
    }),
  }
}
