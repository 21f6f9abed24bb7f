import { NativeModules } from 'react-native'
import { serial } from '@/lib/serial'
import { logFault } from '@/lib/storage/faultLog'

/** Expo Go lacks the module. */
async function ifPresent(work: () => Promise<void>): Promise<void> {
  try {
    if (NativeModules.AndroidWidget) await work()
  } catch (error) {
    await logFault('widget', error)
  }
}

export const updateWidget = serial(() =>
  ifPresent(async () => (await import('./drawAndroid')).drawPictures()),
)

export const serveWidget = (load: () => Promise<void>): Promise<void> =>
  ifPresent(async () => {
    const { registerWidgetTaskHandler } = await import('react-native-android-widget')
    registerWidgetTaskHandler(() => load().then(updateWidget))
  })
