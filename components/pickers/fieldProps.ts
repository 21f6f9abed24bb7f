import type { Instant } from '@/lib/time/days'

/** A time of day, or a date with its time, on the device's own clock. */
export type MomentFieldProps = {
  label: string
  mode: 'time' | 'datetime'
  value: Instant
  onChange(value: Instant): void
}
