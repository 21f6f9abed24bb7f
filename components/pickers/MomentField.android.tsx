import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Button } from '@/components/ui/Button'
import { deviceZone } from '@/lib/clock'
import { useWording } from '@/lib/hooks/useWording'
import { formatMinutes } from '@/lib/time/days'
import { dayText, deviceTimeText } from '@/lib/wording/dateText'
import type { MomentFieldProps } from './fieldProps'

function pick(mode: 'date' | 'time', value: Date, onPicked: (date: Date) => void) {
  DateTimePickerAndroid.open({ mode, value, is24Hour: true, onValueChange: (_event, date) => onPicked(date) })
}

/** Android has one dialog for the date and another for the time. */
export function MomentField({ label, mode, value, onChange }: MomentFieldProps) {
  const wording = useWording()
  const report = (picked: Date) => onChange(picked.getTime())
  const open = () =>
    mode === 'datetime'
      ? pick('date', new Date(value), (date) => pick('time', date, report))
      : pick(mode, new Date(value), report)
  const text = {
    date: dayText(wording, deviceZone.dayAt(value), 'short'),
    time: formatMinutes(deviceZone.minutesAt(value)),
    datetime: deviceTimeText(wording, value, deviceZone),
  }[mode]
  return <Button label={text} spokenLabel={`${label}, ${text}`} onPress={open} />
}
