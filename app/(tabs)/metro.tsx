import { FollowPicker } from '@/components/pickers/FollowPicker'
import { onceShown } from '@/components/shell/onceShown'
import { Deferred } from '@/components/ui/Deferred'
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
      <Deferred>
        <FollowPicker withStatus />
      </Deferred>
    </TabScreen>
  )
}

export default onceShown(MetroScreen)
