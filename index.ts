import '@/lib/refresh/backgroundSync'
import 'expo-router/entry'
import { loadForScreens } from '@/lib/refresh/refresh'
import { serveWidget } from '@/lib/widget/host'

// Storage is read while the router starts, and not after it.
void loadForScreens()

// Android asks for the widget's picture with no screen mounted.
void serveWidget(loadForScreens)
