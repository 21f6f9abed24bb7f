// Runs the examples that stand beside each rule.
import { feedOf, GENERAL } from '@/tests/support/notices'
import { rowWithId, stepText } from '../explain'
import { readRow } from '../strikes'
import { BOUNDARY_RULES } from './boundaries'
import { GRAMMAR } from './grammar'
import { ITEM_RULES } from './items'
import { ROLE_RULES } from './roles'
import { LEAD_SEAM_RULES, TAIL_SEAM_RULES } from './seams'
import { REMARK_RULES } from './statements'

const RULES = [
  ...GRAMMAR,
  ...BOUNDARY_RULES,
  ...TAIL_SEAM_RULES,
  ...LEAD_SEAM_RULES,
  ...REMARK_RULES,
  ...ROLE_RULES,
  ...ITEM_RULES,
]

/** An example is a notice of ATM Milano's, unless it starts with "general |". */
const noticeOf = (text) => (text.startsWith('general | ') ? { ...GENERAL, text: text.slice(10) } : { text })

const madeBy = (name, text) =>
  readRow(rowWithId(feedOf(noticeOf(text)), '1'))
    .text.steps.map(stepText)
    .filter(({ rule }) => rule === name)
    .map(({ made }) => made)

describe.each(RULES)('$name', ({ name, examples }) => {
  test.each(Object.entries(examples))('%j gives %s', (text, made) =>
    expect(madeBy(name, text)).toContain(made),
  )
})

test('every rule has a name of its own', () => {
  expect(new Set(RULES.map(({ name }) => name)).size).toBe(RULES.length)
})
