import { useLocalSearchParams } from 'expo-router'
import { FollowScreen } from '@/components/follows/FollowScreen'

export default function OperatorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <FollowScreen kind="operator" id={id} />
}
