import type { Instant } from '@/lib/time/days'

/**
 * A date, a time of day or both, on the device's own clock. The native pickers take and give instants, and show
 * them in the system's zone. A Date's local fields must not be read: on Hermes they can be in an old zone.
 */
export type MomentFieldProps = {
  label: string
  mode: 'date' | 'time' | 'datetime'
  value: Instant
  onChange(value: Instant): void
}
