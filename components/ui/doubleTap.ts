// The second tap of a double tap must do nothing, whatever has moved under the finger since the first.
import type { GestureResponderEvent } from 'react-native'

export const DOUBLE_TAP_MS = 400

/** Under half a target, so that a tap on the next row is never taken for a repeat. */
const SAME_SPOT = 20

type Tap = { x: number; y: number; time: number }

let lastTap: Tap | undefined

/** A press by keyboard or screen reader has no position. */
export function tapOf(event?: GestureResponderEvent): Tap | undefined {
  if (!event?.nativeEvent?.pageX) return undefined
  const { pageX, pageY, timestamp } = event.nativeEvent
  return { x: pageX, y: pageY, time: timestamp ?? event.timeStamp }
}

/** Whether to act on a press. It goes by when the finger touched, so a busy app judges alike. */
export function acceptPress(event?: GestureResponderEvent): boolean {
  const tap = tapOf(event)
  const isRepeat =
    tap &&
    lastTap &&
    Math.abs(tap.time - lastTap.time) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < SAME_SPOT
  if (!isRepeat) lastTap = tap
  return !isRepeat
}
