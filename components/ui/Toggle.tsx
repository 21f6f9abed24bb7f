import { Switch } from 'react-native-paper'
import { colours, space } from '@/constants/theme'
import { tapFeedback } from '@/lib/platform/haptics'
import { usePaperTheme } from './paperTheme'

type Props = { label: string; value: boolean; onChange(value: boolean): void; testID?: string }

const TRACK = { false: colours.outline, true: colours.accent }

export function Toggle({ label, value, onChange, testID }: Props) {
  return (
    <Switch
      theme={usePaperTheme()}
      value={value}
      onValueChange={(next) => {
        tapFeedback()
        onChange(next)
      }}
      aria-label={label}
      testID={testID}
      hitSlop={space.gap}
      color={colours.text}
      trackColor={TRACK}
      thumbColor={colours.text}
    />
  )
}
