// Stage 2: runs of words become hours, formulas and exclusions. A new construction is a new rule.
import { DATE_RULES } from './dates'
import { EXCLUSION_RULES } from './exclusions'
import { LINE_RULES } from './lines'
import { PHRASE_RULES } from './phrases'
import { rewriter } from './rewrite'
import { TIME_RULES } from './times'

export const GRAMMAR = [...LINE_RULES, ...DATE_RULES, ...TIME_RULES, ...PHRASE_RULES, ...EXCLUSION_RULES]

export const applyGrammar = rewriter(GRAMMAR)
