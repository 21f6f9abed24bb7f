import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget'
import { now } from '@/lib/clock'
import { inSlices } from '@/lib/sync/inSlices'
import { AndroidLayout } from './AndroidLayout'
import { wholeDayFaceInSteps } from './entries'
import { WIDGET_NAME } from './face'
import { loadedFacts } from './loadedFacts'

export async function drawPictures(): Promise<void> {
  const widgets = await getWidgetInfo(WIDGET_NAME)
  if (widgets.length === 0) return
  const face = await inSlices(wholeDayFaceInSteps(loadedFacts(), now()))
  // `requestWidgetUpdate` neither waits for its drawing nor reports a failure.
  for (const { widgetId } of widgets)
    await requestWidgetUpdateById({
      widgetName: WIDGET_NAME,
      widgetId,
      renderWidget: ({ width, height }) => <AndroidLayout face={face} width={width} height={height} />,
    })
}
