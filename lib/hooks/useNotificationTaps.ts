import { useNavigationContainerRef } from 'expo-router'
import { useEffect } from 'react'
import { openStrike, openTrip } from '@/lib/navigation'
import { refresh } from '@/lib/refresh/refresh'
import type { Subject } from '@/lib/reminders/localScheduler'
import { scheduler } from '@/lib/reminders/scheduler'

function open({ strikeId, tripId }: Subject): void {
  if (tripId) openTrip(tripId)
  else if (strikeId) openStrike(strikeId)
}

/** Opens the subject of a tapped notification. A tap that started the app waits until the navigator is ready. */
export function useNotificationTaps(): void {
  const navigation = useNavigationContainerRef()
  useEffect(() => {
    let waiting: Subject | null = null
    const openWhenReady = () => {
      if (waiting === null || !navigation.isReady()) return
      const subject = waiting
      waiting = null
      open(subject)
    }
    const stopWaiting = navigation.addListener('state', openWhenReady)
    const stopListening = scheduler.onTap((subject) => {
      // However fresh the data is: strikes are often called off at the last moment.
      void refresh()
      waiting = subject
      openWhenReady()
    })
    return () => {
      stopWaiting()
      stopListening()
    }
  }, [navigation])
}
