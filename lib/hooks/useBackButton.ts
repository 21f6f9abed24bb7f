import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { BackHandler } from 'react-native'

/** Takes Android's Back while its screen is in front. `onBack` returns whether it has dealt with the press. */
export function useBackButton(onBack: () => boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (process.env.EXPO_OS !== 'android') return
      const subscription = BackHandler.addEventListener('hardwareBackPress', onBack)
      return () => subscription.remove()
    }, [onBack]),
  )
}
