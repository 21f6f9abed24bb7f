// Drives the real routes as a user would.
import { act, fireEvent, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { AppState } from 'react-native'
import { scheduler } from '@/lib/reminders/scheduler'
import { romeIso } from '@/lib/time/rome'
import { restartApp } from './device'
import { at } from './notices'

/** Effects run only as an `act` ends, and each round of them can start more work. */
export async function settle(ms = 0) {
  for (const step of [ms, 10, 10, 10]) await act(() => jest.advanceTimersByTimeAsync(step))
}

export async function launch(now = at('10:00'), initialUrl = '/') {
  jest.useFakeTimers({ now })
  AppState.addEventListener.mockClear()
  renderRouter('./app', { initialUrl })
  await settle()
}

export async function relaunch(now, initialUrl) {
  screen.unmount()
  restartApp()
  await launch(now, initialUrl)
}

export async function press(element) {
  fireEvent.press(typeof element === 'string' ? screen.getByText(element) : element)
  await settle()
}

export async function flip(toggle) {
  fireEvent(toggle, 'valueChange', !(toggle.props.value ?? toggle.props.on))
  await settle()
}

export async function pullToRefresh() {
  await act(async () => screen.getByTestId('today').props.refreshControl.props.onRefresh())
  await settle()
}

/** Moves the clock, and lets the next minute's tick come. */
export async function waitUntil(instant) {
  jest.setSystemTime(instant - 60_000)
  await settle(61_000)
}

export async function returnToApp(now = Date.now()) {
  jest.setSystemTime(now)
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('active'),
    ),
  )
  await settle()
}

export const pendingTimes = () => scheduler.pending().map(({ fireAt }) => romeIso(fireAt).slice(0, 16))
