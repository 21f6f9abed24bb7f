import { NotFound } from '@/components/detail/NotFound'
import { NoticeBrowser } from '@/components/detail/NoticeBrowser'
import { WithStrike } from '@/components/detail/WithStrike'
import { useWording } from '@/lib/hooks/useWording'

export default function NoticeScreen() {
  const { t } = useWording()
  return (
    <WithStrike>
      {({ noticeUrl }) =>
        noticeUrl ? <NoticeBrowser url={noticeUrl} /> : <NotFound text={t('error.notFound')} />
      }
    </WithStrike>
  )
}
