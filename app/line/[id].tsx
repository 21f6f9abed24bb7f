import { useLocalSearchParams } from 'expo-router'
import { FollowScreen } from '@/components/follows/FollowScreen'

export default function LineScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <FollowScreen kind="line" id={id} />
}
