// Runs the examples that stand beside each rule.
import { feedOf, GENERAL } from '@/tests/support/notices'
import { rowWithId, stepText } from '../explain'
import { readRow } from '../strikes'
import { BOUNDARY_RULES } from './clauses/boundaries'
import { GRAMMAR } from './grammar'
import { ITEM_RULES } from './exclusions/items'
import { ROLE_RULES } from './hours/roles'
import { LEAD_SEAM_RULES, TAIL_SEAM_RULES } from './clauses/seams'
import { REMARK_RULES } from './subjects/statements'
import { CLASSES } from './tokens'
import { readWords } from './words'
import { grammarPhrases } from './words/lexicon'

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

const stepsOf = (text) => readRow(rowWithId(feedOf(noticeOf(text)), '1')).text.steps

const madeBy = (name, text) =>
  stepsOf(text)
    .map(stepText)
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

describe('the pattern of', () => {
  const meaningsUnder = ({ value, next = new Map() }) =>
    [value ?? [], ...[...next.values()].map(meaningsUnder)].flat()
  const kinds = [
    ...meaningsUnder(grammarPhrases()),
    ...readWords(', . ; : - / ( ) 9 9.30 9.300 M1 Roma Pincopallo', []),
    ...GRAMMAR.flatMap(({ examples }) => Object.keys(examples).flatMap(stepsOf)).map(({ made }) => made),
  ].map(({ kind }) => kind)

  test.each(GRAMMAR)('$name names only kinds that a word or a rule makes', ({ pattern }) => {
    // Outside brackets, a class would be read as all its kinds in a row.
    const withoutClasses = pattern.replace(/\[.*?\]/g, (set) =>
      set.replace(/\w+/g, (name) => (name in CLASSES ? '' : name)),
    )
    expect((withoutClasses.match(/[a-z]+/gi) ?? []).filter((name) => !kinds.includes(name))).toEqual([])
  })
})
