// Each wording is [who strikes, the notice's text, labels], and its row starts on Friday 12 March.
// A label is "+mode time" for stopped, "-mode time" for running, "line time status", "hours known" or
// "hours unknown". "1/" before a time is a day later.
import { AS_THE_MINISTRY_WRITES } from './asTheMinistryWrites'
import { AS_UNIONS_WRITE } from './asUnionsWrite'
import { BY_CLAUSE } from './byClause'
import { BY_KIND } from './byKind'
import { BY_STRIKER } from './byStriker'
import { BY_SUBJECT } from './bySubject'
import { TRAPS } from './traps'

export const WORDINGS = [
  BY_KIND,
  BY_CLAUSE,
  BY_STRIKER,
  BY_SUBJECT,
  AS_UNIONS_WRITE,
  AS_THE_MINISTRY_WRITES,
  TRAPS,
].flatMap(Object.entries)
