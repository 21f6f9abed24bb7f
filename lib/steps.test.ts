import { finish, mapInSteps } from './steps'

test('work is done an item a step, and gives what a plain map would', () => {
  const done = []
  const steps = mapInSteps([1, 2, 3], (number) => done.push(number) * 10)
  steps.next()
  expect(done).toEqual([1])
  expect(finish(steps)).toEqual([10, 20, 30])
})
