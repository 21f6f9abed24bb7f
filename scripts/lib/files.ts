// The strikes of a calendar and a register, however old, taking both as fresh.
import { readFeed } from '@/lib/notices'
import { joinRegister, type Standing } from '@/lib/register/join'
import { readRegister } from '@/lib/register/read'

export const BOTH_FRESH: Standing = {
  isCurrent: true,
  registerChangedAt: '',
  calendarCoversUntil: Infinity,
  calendarIsStalled: false,
  calendarIsInDoubt: false,
}

export function readFiles(calendar: string, register?: string) {
  const { strikes, skipped } = readFeed(calendar, Date.now())
  if (register === undefined) return { strikes, skipped }
  const records = readRegister(register, Date.now())
  return { strikes: joinRegister(strikes, records, BOTH_FRESH), skipped: skipped + records.faults.length }
}
