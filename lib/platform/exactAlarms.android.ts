// No library can read Android's "Alarms & reminders" grant. Only its settings page reports it, as it closes.
import { isRunningInExpoGo } from 'expo'
import Constants from 'expo-constants'
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'

const ANDROID_14 = 34

/** Earlier versions grant it at installation. In Expo Go the grant would be that app's. */
export const exactAlarmsStartDenied = (): boolean =>
  Number(Platform.Version) >= ANDROID_14 && !isRunningInExpoGo()

/** Opens the system's page, and resolves to whether exact alarms were allowed when the user left it. */
export const requestExactAlarms = (): Promise<boolean> =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  }).then(
    ({ resultCode }) => resultCode === ResultCode.Success,
    // A second tap is refused while the page is open.
    () => false,
  )
