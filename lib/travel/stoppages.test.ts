import { strikesOf } from '@/tests/support/notices'
import { noticesToJudge, stoppagesOf } from './stoppages'

test('only a notice that repeats another goes unjudged', () => {
  const same = ['USB', 'CUB', 'ORSA'].map((unions) => ({ unions, text: 'dalle 9.00 alle 13.00' }))
  const others = [
    { unions: 'UGL', text: 'dalle 9.00 alle 14.00' },
    { unions: 'SGB', text: 'dalle 9.00 alle 13.00, esclusa la linea M1' },
  ]
  const [stoppage] = stoppagesOf(strikesOf(...same, ...others))
  const judged = noticesToJudge(stoppage).map(({ unions }) => unions)
  expect(judged.sort()).toEqual(['SGB', 'UGL', 'USB'])
})
