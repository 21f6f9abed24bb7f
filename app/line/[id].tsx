import { useLocalSearchParams } from 'expo-router'
import { LineDetail } from '@/components/detail/LineDetail'
import { NotFound } from '@/components/detail/NotFound'
import { linesWithIds } from '@/constants/metroLines'
import { useWording } from '@/lib/hooks/useWording'

export default function LineScreen() {
  const { t } = useWording()
  const { id } = useLocalSearchParams<{ id: string }>()
  const [line] = linesWithIds([id])
  return line ? <LineDetail line={line} /> : <NotFound text={t('line.notFound')} />
}
