import * as z from 'zod'
import { MODES, NETWORKS, type Mode, type Network } from '@/constants/modes'

export { MODES, type Mode, type Network }

// Compiling a schema costs more than it saves, since a record is read once in a run.
z.config({ jitless: true })

export const LOCAL_MODES: Mode[] = ['metro', 'bus', 'tram']

export const modeSchema = z.enum(MODES)
export const clockTimeSchema = z.string().regex(/^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/)

const texts = z.array(z.string())
const dateTime = z.iso.datetime({ offset: true })

/** A stretch of time that excludes its end, and recurs at the same clock times on `days` days in a row. */
const spanSchema = z.object({
  start: z.number(),
  end: z.number(),
  days: z.number(),
  known: z.boolean(),
  fromServiceStart: z.boolean(),
  toServiceEnd: z.boolean(),
})
export type Span = z.infer<typeof spanSchema>

/** Part of Italy's transport. An empty list puts no limit on it. */
const targetSchema = z.object({
  modes: z.array(modeSchema),
  operatorIds: texts,
  lineIds: texts,
  regionCodes: texts,
  provinceCodes: texts,
  /** It is only these airports, by IATA code, of the provinces above. */
  airportCodes: texts.optional(),
  /** It is only these municipalities of the provinces above. A province's own city stands for all of it. */
  townNames: texts.optional(),
})
export type Target = z.infer<typeof targetSchema>

/** The part of a strike that shares one set of hours. */
const serviceSchema = targetSchema.extend({
  /** The notice's own words for it, or null for everything that it does not single out. */
  label: z.string().nullable(),
  network: z.enum(NETWORKS).nullable(),
  spans: z.array(spanSchema),
  /** Guaranteed windows that the notice states. */
  windows: z.array(spanSchema),
  takesUsualWindows: z.boolean(),
})
export type Service = z.infer<typeof serviceSchema>

const staffGroupSchema = z.enum([
  'pilots',
  'cabinCrew',
  'ground',
  'controlRoom',
  'frontLine',
  'station',
  'ticketOffice',
  'security',
  'cleaning',
  'maintenance',
  'offices',
])

/** What a strike is confined to, as far as it was understood. */
const limitSchema = z.union([
  z.object({ kind: z.enum(['depot', 'terminus', 'unit', 'railway', 'route']), names: texts }),
  z.object({ kind: z.literal('staff'), names: z.array(staffGroupSchema) }),
  /** The modes, network, metro lines or airports of its services. */
  z.object({ kind: z.literal('services') }),
])
export type Limit = z.infer<typeof limitSchema>

/** The specification's own record, which a feed may also hold as a JSON array. */
export const recordSchema = z.object({
  id: z.string().min(1),
  sector: z.enum([...MODES, 'general', 'other']),
  companyName: z.string(),
  companyId: z.string().nullable(),
  unions: z.string(),
  scope: z.enum(['national', 'regional', 'provincial', 'local']),
  regionCodes: texts,
  provinceCodes: texts,
  startAt: dateTime,
  endAt: dateTime,
  allDay: z.boolean(),
  guaranteeWindows: z.array(z.object({ start: clockTimeSchema, end: clockTimeSchema })),
  status: z.enum(['scheduled', 'revoked', 'postponed']),
  revokedAt: dateTime.nullable(),
  noticeUrl: z.string().nullable(),
  announcedAt: z.union([z.iso.date(), dateTime]).nullable(),
  sourceUpdatedAt: dateTime,
})
export type StrikeRecord = z.infer<typeof recordSchema>

/** What a minister's order does to a strike. */
const orderSchema = z.enum(['shortens', 'postpones'])

/** The ministry's own words for a strike: `categoria`, `modalita` and `note`. */
const ministryRecordSchema = z.object({
  id: z.string(),
  who: z.string(),
  hours: z.string(),
  note: z.string().nullable(),
  order: orderSchema.nullable(),
  isRevoked: z.boolean(),
})
export type MinistryRecord = z.infer<typeof ministryRecordSchema>

export const strikeSchema = recordSchema.extend({
  modes: z.array(modeSchema),
  hoursKnown: z.boolean(),
  /** The Italian calendar days that `startAt` to `endAt` touches. */
  firstDay: z.number(),
  lastDay: z.number(),
  noticeText: z.string(),
  /** When this device saw it join the calendar. Those in its first file have none. */
  addedAt: dateTime.optional(),
  /** Provinces and municipalities as published. */
  placeNames: texts,
  /** Some of its area was not recognised, so it is shown in every region. */
  unplaced: z.boolean(),
  /** The table's operators that strike directly. */
  operatorIds: texts,
  /** Each passenger or support company that it names, as published. None for a whole sector. */
  companies: z.array(z.object({ name: z.string(), operatorId: z.string().nullable() })),
  /** It names a company that the operator table lacks. */
  namesOtherCompany: z.boolean(),
  /** Called for every company of its sector, or of all sectors. */
  sectorWide: z.boolean(),
  /** `companyName` is a phrase such as "all companies", and no name. */
  companyIsPhrase: z.boolean(),
  /** Its trains are the national railway's. */
  mainline: z.boolean(),
  /** Support staff only: delays rather than cancellations. */
  indirect: z.boolean(),
  /** The notice's words for the staff, depot or line that it is confined to. */
  limitedTo: z.string().nullable(),
  /** What those words mean. Null where they can only be quoted. */
  limit: limitSchema.nullable().default(null),
  /** The notice's words for the exclusions that were applied. */
  exclusionText: z.string().nullable(),
  /** The notice's words that were not understood. */
  unreadText: z.string().nullable(),
  exclusions: z.array(targetSchema),
  services: z.array(serviceSchema),
  /** The register's records of it. One with no notice is its own first. */
  records: z.array(ministryRecordSchema).optional(),
  /** Other ids that it has had: those of its records, and of records that were merged into them. */
  aliases: texts.optional(),
  /** One that is postponed by order is `indirect` too. */
  order: orderSchema.optional(),
  /** The register gives trains their hours in this general strike, so nothing need be guessed of its eve. */
  eveIsKnown: z.boolean().optional(),
})
export type Strike = z.infer<typeof strikeSchema>
