import { LinePicker } from '@/components/pickers/LinePicker'
import { TabScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { DoubtNote, StorageNote } from '@/components/widgets/DataNotes'
import { useWording } from '@/lib/hooks/useWording'

export default function MetroScreen() {
  const { t } = useWording()
  return (
    <TabScreen title={t('tabs.metro')}>
      <Text muted>{t('line.intro')}</Text>
      <DoubtNote />
      <StorageNote />
      <LinePicker withStatus />
    </TabScreen>
  )
}
