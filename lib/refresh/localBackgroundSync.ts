import { refresh } from './refresh'

export type BackgroundSync = {
  /** Asks the platform to sync, and then reconcile reminders, about every six hours. */
  register(): Promise<void>
}

/** Runs only when it is triggered by hand. */
export function createLocalBackgroundSync(): BackgroundSync & { trigger(): Promise<boolean> } {
  let isRegistered = false
  return {
    async register() {
      isRegistered = true
    },
    trigger: async () => isRegistered && refresh(),
  }
}
