import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import type { BackgroundSync } from './localBackgroundSync'
import { refresh } from './refresh'

// Registering again keeps the old interval, so a new interval needs a new name.
const TASK = 'refresh-every-6-hours'
const INTERVAL_MINUTES = 6 * 60

// The system starts the task with no screen mounted, so it is defined as the app's entry loads.
defineTask(TASK, async () => ((await refresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed))

export const backgroundSync: BackgroundSync = {
  register: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
}
