import { resolve } from 'node:path'
import { parseDay, parseMinutes, type Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'

/** Runs a script's work, and ends with its cause on one line if it fails. */
export async function runCommand(work: () => unknown): Promise<void> {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', () => process.exit())
  try {
    await work()
  } catch (error) {
    console.error(error instanceof Error ? error.message : error)
    process.exitCode = 1
  }
}

/** npm runs scripts from the project's root, but a path on its command line is the caller's. */
export const userPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path)

/** An ISO 8601 time. One without an offset is Italian time, whatever the machine's zone. */
export function parseInstant(text: string): Instant {
  const local = /^(\d{4}-\d\d-\d\d)(?:[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::\d\d)?)?$/.exec(text)
  const day = parseDay(text.slice(0, 10))
  const instant = local ? day : Date.parse(text)
  if (Number.isNaN(day) || Number.isNaN(instant))
    throw new Error(`--at needs a time such as 2026-06-26T10:00+02:00, not "${text}"`)
  return local ? romeInstant(day, parseMinutes(local[2] ?? '00:00')) : instant
}
