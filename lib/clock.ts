// The only module that reads the time or the device's zone.
import { getCalendars } from 'expo-localization'
import { createStore } from 'zustand/vanilla'
import { MINUTE, type Instant } from './time/days'
import { zoneNamed, type DeviceZone } from './time/zone'

export const now = (): Instant => Date.now()

/** On a phone, React Native counts this from the system's start. Android leaves deep sleep out. */
export const uptime = (): number => performance.now()

/** Asked of the system each time, since Hermes' Date keeps the zone that the app started in. */
export function currentZone(): DeviceZone {
  try {
    return zoneNamed(getCalendars()[0].timeZone ?? undefined)
  } catch {
    // A system can report a name that its Intl refuses, such as "Etc/Unknown".
    return zoneNamed(undefined)
  }
}

export const deviceZone: DeviceZone = {
  instantAt: (day, minutes) => currentZone().instantAt(day, minutes),
  dayAt: (instant) => currentZone().dayAt(instant),
  minutesAt: (instant) => currentZone().minutesAt(instant),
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
