import { AppState } from 'react-native'
import { uptime } from '@/lib/clock'
import type { Steps } from '@/lib/steps'

const SLICE = 20

/** Lets the screen draw. Android stops timers in the background, so leaving the app ends the wait too. */
function pause(): Promise<void> {
  return new Promise((resolve) => {
    const resume = () => {
      clearTimeout(timer)
      leaving?.remove()
      resolve()
    }
    const timer = setTimeout(resume)
    const leaving = AppState.addEventListener('change', resume)
  })
}

/** Runs long work without holding up the screen. With nobody looking, it runs straight through. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    if (AppState.currentState === 'active') await pause()
    const start = uptime()
    do {
      const step = steps.next()
      if (step.done) return step.value
    } while (uptime() - start < SLICE)
  }
}
