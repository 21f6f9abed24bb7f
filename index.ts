import '@/lib/refresh/backgroundSync'
import 'expo-router/entry'
import { loadForScreens } from '@/lib/refresh/refresh'

// Storage is read while the router starts, and not after it.
void loadForScreens()
