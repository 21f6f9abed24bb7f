// A date or a time of day that belongs to no zone.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { deviceZone } from '@/lib/clock'
import { dayFrom, type Day } from '@/lib/time/days'
import type { MomentFieldProps } from './fieldProps'
import { MomentField } from './MomentField'

type RowProps = { label: string; hint?: string; children?: ReactNode }
type Props<Value> = RowProps & { value: Value; onChange(value: Value): void }

const NOON = 12 * 60
/** Pickers need a date for their time. On this one, no clock changes. */
const ORDINARY_DAY = dayFrom(2025, 1, 15)

/** The field is beside its label, or under it when a long word or large text leaves no room. Children follow it. */
function FieldRow({ hint, children, ...field }: RowProps & MomentFieldProps) {
  return (
    <View style={[layout.wrap, styles.row]}>
      <View style={[layout.shrink, layout.lines]}>
        <Text variant="row">{field.label}</Text>
        {hint && <Footnote>{hint}</Footnote>}
      </View>
      <View style={layout.row}>
        <MomentField {...field} />
        {children}
      </View>
    </View>
  )
}

export function DateField({ value, onChange, ...row }: Props<Day>) {
  return (
    <FieldRow
      {...row}
      mode="date"
      value={deviceZone.instantAt(value, NOON)}
      onChange={(instant) => onChange(deviceZone.dayAt(instant))}
    />
  )
}

/** Its value is in minutes past midnight. */
export function TimeField({ value, onChange, ...row }: Props<number>) {
  return (
    <FieldRow
      {...row}
      mode="time"
      value={deviceZone.instantAt(ORDINARY_DAY, value)}
      onChange={(instant) => onChange(deviceZone.minutesAt(instant))}
    />
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: space.gutter, paddingVertical: space.small },
})
