import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Button } from '@/components/ui/Button'
import { deviceZone } from '@/lib/clock'
import { useWording } from '@/lib/hooks/useWording'
import { formatMinutes } from '@/lib/time/days'
import { deviceTimeText } from '@/lib/wording/dates'
import type { MomentFieldProps } from './fieldProps'

function pick(mode: 'date' | 'time', value: Date, onPicked: (date: Date) => void) {
  DateTimePickerAndroid.open({ mode, value, is24Hour: true, onValueChange: (_event, date) => onPicked(date) })
}

/** Android has one dialog for the date and another for the time. */
export function MomentField({ label, mode, value, onChange }: MomentFieldProps) {
  const wording = useWording()
  const pickTime = (date: Date) => pick('time', date, (picked) => onChange(picked.getTime()))
  const text =
    mode === 'time' ? formatMinutes(deviceZone.minutesAt(value)) : deviceTimeText(wording, value, deviceZone)
  return (
    <Button
      label={text}
      spokenLabel={`${label}, ${text}`}
      onPress={() => (mode === 'time' ? pickTime(new Date(value)) : pick('date', new Date(value), pickTime))}
    />
  )
}
