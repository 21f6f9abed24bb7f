import { useNavigationContainerRef } from 'expo-router'
import { useEffect } from 'react'
import { openStrike } from '@/lib/navigation'
import { scheduler } from '@/lib/reminders/scheduler'

/** Opens the strike of a tapped notification. A tap that started the app waits until the navigator is ready. */
export function useNotificationTaps(): void {
  const navigation = useNavigationContainerRef()
  useEffect(() => {
    let waiting: string | null = null
    const openWhenReady = () => {
      if (waiting === null || !navigation.isReady()) return
      const strikeId = waiting
      waiting = null
      openStrike(strikeId)
    }
    const stopWaiting = navigation.addListener('state', openWhenReady)
    const stopListening = scheduler.onTap((strikeId) => {
      waiting = strikeId
      openWhenReady()
    })
    return () => {
      stopWaiting()
      stopListening()
    }
  }, [navigation])
}
