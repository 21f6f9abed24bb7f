import { useDeferredValue, type ReactNode } from 'react'

/** Draws its children just after the rest of the screen, in slices, so that opening the screen never stalls. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null
}
