// A date or a time of day that belongs to no zone.
import { deviceZone } from '@/lib/clock'
import { dayFrom, type Day } from '@/lib/time/days'
import { MomentField } from './MomentField'

type Props<Value> = { label: string; value: Value; onChange(value: Value): void }

const NOON = 12 * 60
/** Pickers need a date for their time. On this one, no clock changes. */
const ORDINARY_DAY = dayFrom(2025, 1, 15)

export function DateField({ label, value, onChange }: Props<Day>) {
  return (
    <MomentField
      label={label}
      mode="date"
      value={deviceZone.instantAt(value, NOON)}
      onChange={(instant) => onChange(deviceZone.dayAt(instant))}
    />
  )
}

/** Its value is in minutes past midnight. */
export function TimeField({ label, value, onChange }: Props<number>) {
  return (
    <MomentField
      label={label}
      mode="time"
      value={deviceZone.instantAt(ORDINARY_DAY, value)}
      onChange={(instant) => onChange(deviceZone.minutesAt(instant))}
    />
  )
}
