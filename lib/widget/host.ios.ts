import { requireOptionalNativeModule } from 'expo'
import { serial } from '@/lib/serial'
import { logFault } from '@/lib/storage/faultLog'

/** Expo Go lacks the module, and a build for a free Apple ID lacks the App Group that holds this folder. */
const hasWidget = () => Boolean(requireOptionalNativeModule('ExpoWidgets')?.widgetsDirectory)

async function update(): Promise<void> {
  if (hasWidget()) await (await import('./drawIos')).drawTimeline()
}

export const updateWidget = serial(() => update().catch((error) => logFault('widget', error)))

/** iOS follows the timeline without asking the app. */
export const serveWidget = async (): Promise<void> => {}
