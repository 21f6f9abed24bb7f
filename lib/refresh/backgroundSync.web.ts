import { createLocalBackgroundSync } from './localBackgroundSync'

export const backgroundSync = createLocalBackgroundSync()
