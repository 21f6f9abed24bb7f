import { useLocalSearchParams } from 'expo-router'
import { PlacesPicker } from '@/components/pickers/PlacesPicker'
import { RidePicker } from '@/components/pickers/RidePicker'
import { TransportPicker } from '@/components/pickers/TransportPicker'
import { TypesBackNote } from '@/components/pickers/WholeTypes'
import { Button } from '@/components/ui/Button'
import { SectionLabel } from '@/components/ui/Card'
import { Deferred } from '@/components/ui/Deferred'
import { ModalScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { StorageNote } from '@/components/widgets/DataNotes'
import { useWording } from '@/lib/hooks/useWording'
import { closeScreen } from '@/lib/navigation'

export default function FiltersScreen() {
  const { t } = useWording()
  const { only } = useLocalSearchParams<{ only?: string }>()
  const shows = (part: string) => only === part || !['regions', 'transport', 'rides'].includes(only ?? '')
  return (
    <ModalScreen>
      <StorageNote />
      {shows('regions') && <PlacesPicker />}
      {shows('transport') && (
        <Deferred>
          <SectionLabel>{t('filters.transport')}</SectionLabel>
          <TransportPicker />
        </Deferred>
      )}
      {only === 'rides' && (
        <>
          <Text muted>{t('onboarding.linesHint')}</Text>
          <TypesBackNote />
          <RidePicker />
        </>
      )}
      <Button label={t('action.done')} onPress={closeScreen} primary waits />
    </ModalScreen>
  )
}
