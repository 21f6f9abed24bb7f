import { stepwise } from './spans'

test('each stretch between two edges is read once, whatever the order of the edges', () => {
  const read = jest.fn(({ start, end }) => `${start}-${end}`)
  const at = stepwise({ start: 0, end: 24 }, [17, 30, 9, 0, 17, -3], read)
  expect([0, 8, 9, 16, 17, 23, 9].map(at)).toEqual(['0-9', '0-9', '9-17', '9-17', '17-24', '17-24', '9-17'])
  expect(read).toHaveBeenCalledTimes(3)
})
