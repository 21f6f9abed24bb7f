// No library can read Android's "Alarms & reminders" grant. Its settings page can report "cancelled" after one.
import { isRunningInExpoGo } from 'expo'
import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'

const ANDROID_14 = 34

/** Earlier versions grant it at installation. In Expo Go the grant would be that app's. */
export const exactAlarmsStartDenied = (): boolean =>
  Number(Platform.Version) >= ANDROID_14 && !isRunningInExpoGo()

export async function requestExactAlarms(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`
  // A second tap is refused while the page is open.
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }).catch(() => {})
}
