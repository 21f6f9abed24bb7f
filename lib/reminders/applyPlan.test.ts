import { HOUR, MINUTE } from '@/lib/time/days'
import { matchPending } from './applyPlan'
import { createLocalScheduler } from './localScheduler'

let now, scheduler

const planned = (name, hour, title = name) => ({
  name,
  id: `${name}:${hour}:${title}`,
  title,
  body: '',
  fireAt: hour * HOUR,
  usefulUntil: (hour + 4) * HOUR,
})
const MORNING = planned('morning', 7)

async function runAt(hour, ...wanted) {
  now = hour * HOUR
  await matchPending(scheduler, wanted, now)
}

function switchOffBetween(from, to) {
  now = from * HOUR
  scheduler.switchOff()
  now = to * HOUR
  scheduler.switchOn()
}

function rung() {
  now = 100 * HOUR
  return scheduler.fired().map(({ title, fireAt }) => `${title} at ${fireAt / HOUR}`)
}

beforeEach(async () => {
  now = 0
  scheduler = createLocalScheduler(() => now)
  await runAt(0, MORNING)
})

test('one that has rung does not ring again, whatever its text', async () => {
  await runAt(8, MORNING)
  await runAt(9, planned('morning', 7, 'other words'))
  expect(rung()).toEqual(['morning at 7'])
})

test('one that was already past when it was first wanted never rings', async () => {
  await runAt(3, planned('night', 2))
  expect(rung()).toEqual([])
})

describe('a change of zone', () => {
  test('that puts a waiting one in the past shows it once', async () => {
    await runAt(3, planned('morning', 1))
    await runAt(4, planned('morning', 1))
    expect(rung()).toEqual(['morning at 3'])
  })

  test('that puts one that has rung in the future does not repeat it', async () => {
    await runAt(7.5, planned('morning', 8))
    await runAt(7.75, planned('morning', 8))
    expect(rung()).toEqual(['morning at 7'])
  })
})

describe('one that fell due with the phone off', () => {
  test('is shown once, even across another restart', async () => {
    switchOffBetween(1, 8)
    await runAt(9, MORNING)
    await runAt(9.25, MORNING)
    switchOffBetween(9.5, 10)
    await runAt(10, MORNING)
    expect(rung()).toEqual(['morning at 9'])
  })

  test('is dropped when it is no longer useful', async () => {
    switchOffBetween(1, 8)
    await runAt(11, MORNING)
    expect(rung()).toEqual([])
  })

  test('is not repeated at every run by a full disk', async () => {
    switchOffBetween(1, 8)
    const writeLog = jest.spyOn(scheduler, 'writeLog').mockResolvedValue(false)
    await runAt(8.5, MORNING)
    writeLog.mockRestore()
    await runAt(9, MORNING)
    expect(rung()).toEqual(['morning at 9'])
  })
})

test('a restart before its time, or after the app has seen it ring, repeats nothing', async () => {
  switchOffBetween(1, 6)
  await runAt(8, MORNING)
  switchOffBetween(8.5, 9)
  await runAt(9, MORNING)
  expect(rung()).toEqual(['morning at 7'])
})

test('one that the system is late with is shown at once, but not as it goes off', async () => {
  const clock = () => 0
  scheduler = createLocalScheduler(clock)
  await runAt(0, MORNING)
  await runAt(7 + 1000 / HOUR, MORNING)
  expect([scheduler.pending().length, scheduler.fired().length]).toEqual([1, 0])
  await runAt(7 + (5 * MINUTE) / HOUR, MORNING)
  await runAt(8, MORNING)
  expect([scheduler.pending().length, scheduler.fired().length]).toEqual([0, 1])
})

test('one that rang early under a wrong clock still rings at its time', async () => {
  await runAt(20)
  await runAt(1, MORNING)
  expect(scheduler.pending().map(({ id }) => id)).toEqual([MORNING.id])
})
