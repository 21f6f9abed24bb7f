import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'

export function tapFeedback(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
}
