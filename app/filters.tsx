import { useLocalSearchParams } from 'expo-router'
import { PlacesPicker } from '@/components/pickers/PlacesPicker'
import { TransportPicker } from '@/components/pickers/TransportPicker'
import { Button } from '@/components/ui/Button'
import { SectionLabel } from '@/components/ui/Card'
import { Deferred } from '@/components/ui/Deferred'
import { ModalScreen } from '@/components/ui/Screen'
import { StorageNote } from '@/components/widgets/DataNotes'
import { useWording } from '@/lib/hooks/useWording'
import { closeScreen } from '@/lib/navigation'

export default function FiltersScreen() {
  const { t } = useWording()
  const { only } = useLocalSearchParams<{ only?: string }>()
  return (
    <ModalScreen>
      <StorageNote />
      {only !== 'transport' && <PlacesPicker />}
      {only !== 'regions' && (
        <Deferred>
          <SectionLabel>{t('filters.transport')}</SectionLabel>
          <TransportPicker />
        </Deferred>
      )}
      <Button label={t('action.done')} onPress={closeScreen} primary waits />
    </ModalScreen>
  )
}
