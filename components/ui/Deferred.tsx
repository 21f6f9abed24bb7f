import { useDeferredValue, type ReactNode } from 'react'

/** False for a screen's first drawing. What waits for it is drawn just after, in slices. */
export const useHasOpened = (): boolean => useDeferredValue(true, false)

/** Draws its children after the rest of the screen, so that opening the screen never stalls. */
export function Deferred({ children }: { children: ReactNode }) {
  return useHasOpened() ? children : null
}
