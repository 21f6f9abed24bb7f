// Runs of words become hours, formulas and exclusions. A new construction is a new rule.
import { DATE_RULES } from './dateRules'
import { EXCLUSION_RULES } from './exclusionRules'
import { LINE_RULES } from './lineRules'
import { LIST_RULES } from './listRules'
import { PHRASE_RULES } from './phraseRules'
import { rewriter } from './rewrite'
import { TIME_RULES } from './timeRules'

export const GRAMMAR = [
  ...LINE_RULES,
  ...DATE_RULES,
  ...TIME_RULES,
  ...PHRASE_RULES,
  ...LIST_RULES,
  ...EXCLUSION_RULES,
]

export const applyGrammar = rewriter(GRAMMAR)
