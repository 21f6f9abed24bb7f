import { RidePicker } from '@/components/pickers/RidePicker'
import { TypesBackNote } from '@/components/pickers/WholeTypes'
import { onceShown } from '@/components/shell/onceShown'
import { TabScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { DoubtNote, StorageNote } from '@/components/widgets/DataNotes'
import { useWording } from '@/lib/hooks/useWording'

function MetroScreen() {
  const { t } = useWording()
  return (
    <TabScreen title={t('tabs.metro')}>
      <Text muted>{t('picker.intro')}</Text>
      <DoubtNote />
      <StorageNote />
      <TypesBackNote />
      <RidePicker withStatus />
    </TabScreen>
  )
}

export default onceShown(MetroScreen)
