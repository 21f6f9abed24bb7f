import { NotFound } from '@/components/detail/NotFound'
import { useWording } from '@/lib/hooks/useWording'

export default function NotFoundScreen() {
  return <NotFound text={useWording().t('error.notFound')} />
}
