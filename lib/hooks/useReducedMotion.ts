import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

/** True until the system has answered, so that nothing moves against the user's wish. */
export function useReducedMotion(): boolean {
  const [isReduced, setReduced] = useState(true)
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced)
    return () => subscription?.remove()
  }, [])
  return isReduced
}
