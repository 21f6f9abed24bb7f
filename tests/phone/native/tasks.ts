// The native sides of expo-task-manager and expo-background-task.
import { nativeModule } from './module'

const AVAILABLE = 2

export const registered = new Map()
const results = new Map()

export const taskManager = nativeModule({
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async (name) => registered.has(name),
  notifyTaskFinishedAsync: async (name, { result }) => results.set(name, result),
  unregisterTaskAsync: async (name) => registered.delete(name),
})

export const backgroundTask = nativeModule({
  getStatusAsync: async () => AVAILABLE,
  registerTaskAsync: jest.fn(async (name, options) => registered.set(name, options)),
})

/** Runs the registered task as the system does, and resolves to what it reported. */
export async function runTask() {
  const [taskName] = registered.keys()
  results.clear()
  await taskManager.emit(taskManager.EVENT_NAME, {
    data: {},
    error: null,
    executionInfo: { eventId: '1', taskName },
  })
  return results.get(taskName)
}
