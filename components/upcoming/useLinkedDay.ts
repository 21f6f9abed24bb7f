import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { parseDay, type Day } from '@/lib/time/days'

/** Reports the `day` of the address, NaN if it is no date. It is then taken out, so that the same link works twice. */
export function useLinkedDay(onDay: (day: Day) => void): void {
  const { day } = useLocalSearchParams<{ day?: string }>()
  const navigation = useNavigation()
  const report = useEffectEvent(onDay)
  useEffect(() => {
    if (!day) return
    report(parseDay(String(day).trim()))
    // When the link starts the app, the navigator mounts after this effect, and would put the day back.
    const timer = setTimeout(() => navigation.setParams({ day: undefined } as never))
    return () => clearTimeout(timer)
  }, [day, navigation])
}
