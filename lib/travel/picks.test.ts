import { OPERATORS, isFollowable } from '@/constants/operators'
import { notFollowed } from './picks'

test('each operator runs itself, and no other', () => {
  const operators = OPERATORS.filter(isFollowable)
  const names = operators.map(({ name }) => name)
  for (const { id, name } of operators)
    expect(notFollowed(names, [id])).toEqual(names.filter((other) => other !== name))
})

test('a line stands for its company, however that is spelt', () => {
  expect(notFollowed(['Atac S.p.A.', 'COTRAL SPA'], ['rome-b'])).toEqual(['COTRAL SPA'])
})
