import { createWidget } from 'expo-widgets'
import { now } from '@/lib/clock'
import { inSlices } from '@/lib/sync/inSlices'
import { entriesInSteps } from './entries'
import { WIDGET_NAME } from './face'
import { IosLayout } from './IosLayout'
import { loadedFacts } from './loadedFacts'

export async function drawTimeline(): Promise<void> {
  const entries = await inSlices(entriesInSteps(loadedFacts(), now()))
  createWidget(WIDGET_NAME, IosLayout).updateTimeline(
    entries.map(({ at, face }) => ({ date: new Date(at), props: face })),
  )
}
