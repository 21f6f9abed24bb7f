// Versioned, validated records. Each is one storage write, so it is there whole or not at all.
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as z from 'zod'

const FORMAT_VERSION = 1

export type Read<Value> =
  | { status: 'ok'; value: Value }
  /** Written by a later release. Its value is here if this one understands it. */
  | { status: 'newer'; value?: Value }
  | { status: 'absent' | 'damaged' | 'unreadable'; value?: undefined }

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() })

export async function readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Read<Value>> {
  let text
  try {
    text = await AsyncStorage.getItem(key)
  } catch {
    return { status: 'unreadable' }
  }
  if (text === null) return { status: 'absent' }
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text))
    if (version > FORMAT_VERSION) return { status: 'newer', value: schema.safeParse(data).data }
    return { status: 'ok', value: schema.parse(data) }
  } catch {
    return { status: 'damaged' }
  }
}

export const writeRecord = (key: string, data: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }))
