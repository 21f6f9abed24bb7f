import DateTimePicker from '@react-native-community/datetimepicker'
import { colours } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import type { MomentFieldProps } from './fieldProps'

export function MomentField({ label, mode, value, onChange }: MomentFieldProps) {
  const { language } = useWording()
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
      // British English has the 24-hour clock that the rest of the app shows.
      locale={language === 'en' ? 'en-GB' : language}
      themeVariant="dark"
      accentColor={colours.accent}
    />
  )
}
