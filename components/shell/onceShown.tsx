import { useIsFocused } from 'expo-router'
import { useState, type ComponentType } from 'react'

/** iOS's native tabs mount every tab at launch. This holds a tab back until it is opened, so that Today starts alone. */
export function onceShown(Screen: ComponentType): ComponentType {
  return function Tab() {
    const isFocused = useIsFocused()
    const [wasShown, setShown] = useState(isFocused)
    if (isFocused && !wasShown) setShown(true)
    return wasShown ? <Screen /> : null
  }
}
