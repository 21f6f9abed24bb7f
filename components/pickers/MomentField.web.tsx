import type { CSSProperties } from 'react'
import { MIN_TARGET, colours, radius, space, type } from '@/constants/theme'
import { deviceZone } from '@/lib/clock'
import { useFontStyles } from '@/lib/platform/fonts'
import { formatMinutes, isoDate, parseDay, parseMinutes } from '@/lib/time/days'
import type { MomentFieldProps } from './fieldProps'

const FIELD: CSSProperties = {
  minHeight: MIN_TARGET,
  boxSizing: 'border-box',
  padding: `0 ${space.small}px`,
  border: 0,
  borderRadius: radius.tile,
  background: colours.raised,
  color: colours.text,
  colorScheme: 'dark',
  fontSize: type.cardTitle.fontSize,
}

export function MomentField({ label, mode, value, onChange }: MomentFieldProps) {
  const { fontFamily } = useFontStyles().semibold
  const day = deviceZone.dayAt(value)
  const time = formatMinutes(deviceZone.minutesAt(value))
  const shown = { date: isoDate(day), time, datetime: `${isoDate(day)}T${time}` }[mode]
  return (
    <input
      aria-label={label}
      type={mode === 'datetime' ? 'datetime-local' : mode}
      // Uncontrolled, so that a half-typed value is not put back under the user's fingers.
      defaultValue={shown}
      onChange={({ target }) => {
        const typedDay = mode === 'time' ? day : parseDay(target.value.slice(0, 10))
        const typedTime = mode === 'date' ? time : target.value.slice(-5)
        // A year passes through 0002, 0020 and 0202 as it is typed.
        if (target.value && typedDay >= 0) onChange(deviceZone.instantAt(typedDay, parseMinutes(typedTime)))
      }}
      onBlur={({ target }) => (target.value = shown)}
      style={{ ...FIELD, fontFamily }}
    />
  )
}
