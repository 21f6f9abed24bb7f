// The only module that reads the time or the device's zone.
import { createStore } from 'zustand/vanilla'
import { MINUTE, dayFrom, localNoon, type Day, type Instant } from './time/days'

export const now = (): Instant => Date.now()

/** The phone's own calendar and clock, which reminder times follow. */
export type DeviceZone = {
  instantAt(day: Day, minutes: number): Instant
  dayAt(instant: Instant): Day
  minutesAt(instant: Instant): number
}

export const deviceZone: DeviceZone = {
  instantAt: (day, minutes) => localNoon(day).setHours(0, minutes),
  dayAt(instant) {
    const date = new Date(instant)
    return dayFrom(date.getFullYear(), date.getMonth() + 1, date.getDate())
  },
  minutesAt(instant) {
    const date = new Date(instant)
    return date.getHours() * 60 + date.getMinutes()
  },
}

/** The time as screens show it. */
export const screenClock = createStore<Instant>(now)

export const tick = (): void => screenClock.setState(now(), true)

/** Ticks at the start of every minute, since that is when anything can change. Returns its stop. */
export function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout>
  const tickAndWait = () => {
    tick()
    timer = setTimeout(tickAndWait, MINUTE - (now() % MINUTE))
  }
  tickAndWait()
  return () => clearTimeout(timer)
}
