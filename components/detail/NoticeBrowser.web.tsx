import { Button } from '@/components/ui/Button'
import { ModalScreen } from '@/components/ui/Screen'
import { useWording } from '@/lib/hooks/useWording'
import { leaveForPage } from '@/lib/platform/links'

/** Browsers open notices in a new tab, so this shows only to someone who came by its address. */
export function NoticeBrowser({ url }: { url: string }) {
  const { t } = useWording()
  return (
    <ModalScreen>
      <Button label={t('detail.openNotice')} icon="link" onPress={() => leaveForPage(url)} primary />
    </ModalScreen>
  )
}
