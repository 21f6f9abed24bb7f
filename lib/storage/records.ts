// Versioned, validated records. Each is one storage write, so it is there whole or not at all.
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as z from 'zod'

/** From one version of a record's data to the next. A record with N of them is at version N + 1. */
export type Migration = (data: unknown) => unknown

export type Read<Value> = { cause?: unknown } & (
  | { status: 'ok'; value: Value }
  /** Written by a later release. Its value is here if this one understands it, since defaults would miss strikes. */
  | { status: 'newer'; value?: Value }
  | { status: 'absent' | 'damaged' | 'unreadable'; value?: undefined }
)

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() })

export async function readRecord<Value>(
  key: string,
  schema: z.ZodType<Value>,
  migrations: Migration[] = [],
): Promise<Read<Value>> {
  let text
  try {
    text = await AsyncStorage.getItem(key)
  } catch (cause) {
    return { status: 'unreadable', cause }
  }
  if (text === null) return { status: 'absent' }
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text))
    if (version > migrations.length + 1) return { status: 'newer', value: schema.safeParse(data).data }
    const migrated = migrations.slice(version - 1).reduce((older, migrate) => migrate(older), data)
    return { status: 'ok', value: schema.parse(migrated) }
  } catch (cause) {
    return { status: 'damaged', cause }
  }
}

export const writeRecord = (key: string, data: unknown, migrations: Migration[] = []): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify({ version: migrations.length + 1, data }))

/** For a record whose loss is no fault of its own. */
export const wroteRecord = (key: string, data: unknown): Promise<boolean> =>
  writeRecord(key, data).then(
    () => true,
    () => false,
  )
