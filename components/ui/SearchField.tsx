import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { MIN_TARGET, colours, radius, space, type } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { useFontStyles } from '@/lib/platform/fonts'
import { IconButton } from './Button'
import { Icon } from './Icon'
import { layout } from './layout'
import { Text } from './Text'

type Props = {
  label: string
  placeholder: string
  value: string
  onChange(value: string): void
  onSubmit?(): void
  testID?: string
}

const LONGEST_QUERY = 80

export function SearchField({ label, placeholder, value, onChange, onSubmit, testID }: Props) {
  const { t } = useWording()
  const font = useFontStyles().regular
  const [isFocused, setFocused] = useState(false)
  return (
    <View style={layout.stack}>
      <Text variant="row">{label}</Text>
      <View style={[layout.row, styles.box, isFocused && styles.focused]}>
        <Icon name="search" size={20} colour={colours.muted} />
        <TextInput
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colours.muted}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxLength={LONGEST_QUERY}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          keyboardAppearance="dark"
          testID={testID}
          style={[layout.fill, styles.input, font]}
        />
        {value !== '' && <IconButton icon="close" label={t('search.clear')} onPress={() => onChange('')} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  focused: {
    borderColor: colours.accent,
    outlineColor: colours.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  input: {
    minWidth: 0,
    minHeight: MIN_TARGET + space.tight,
    paddingHorizontal: space.tight,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // Mobile Safari zooms in on a field with smaller text.
    fontSize: type.headline.fontSize,
    color: colours.text,
  },
})
