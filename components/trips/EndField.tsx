import { View } from 'react-native'
import { PlaceSearch } from '@/components/pickers/PlaceSearch'
import { RemovableChip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import type { End } from '@/lib/answers/tripDraft'
import { useWording } from '@/lib/hooks/useWording'
import { distinctTownNames } from '@/lib/wording/placeText'

type Props = { end: 'from' | 'to'; value: End; isFlight: boolean; onChange(value: End): void }

/** A trip's start or end: a search, or the place that was picked in it. */
export function EndField({ end, value, isFlight, onChange }: Props) {
  const wording = useWording()
  const { t } = wording
  const label = t(`tripField.${end}`)
  if (typeof value === 'string') {
    return (
      <PlaceSearch
        label={label}
        airports={isFlight ? 'first' : 'last'}
        onType={onChange}
        onPick={onChange}
        onAbroad={(abroad) => onChange({ abroad })}
        testID={`trip-${end}`}
      />
    )
  }
  const name =
    'abroad' in value ? `${value.abroad} · ${t('place.abroad')}` : distinctTownNames(wording, [value])[0]!
  return (
    <View style={layout.stack}>
      <Text variant="row">{label}</Text>
      <View style={layout.wrap}>
        <RemovableChip
          label={name}
          spokenLabel={t('tripField.remove', { what: name })}
          onRemove={() => onChange('')}
        />
      </View>
    </View>
  )
}
