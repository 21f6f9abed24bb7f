import { without } from '@/lib/lists'
import type { Strike } from '@/lib/strikes/model'
import { readClauses, type Sentences } from './clauses'
import { readExclusions } from './exclusions'
import { readHours } from './hours'
import { modesWithText, readServices, type Notice } from './services'
import { readStatements, type Statement } from './statements'
import { quote, readWords } from './words'

export const MAX_TEXT_LENGTH = 2000

export type TextReading = Pick<
  Strike,
  'modes' | 'services' | 'limitedTo' | 'exclusions' | 'exclusionText'
> & {
  /** Pilots or cabin crew strike, whatever the company is called. */
  namesCrew: boolean
}

/** The words that confine a whole notice to one depot, line, mode or group of staff. */
function limitOf(statements: Statement[], { trade }: Notice): string | null {
  const [only] = statements
  if (!only || statements.length > 1 || trade.sector === 'general') return null
  const { kinds, modes, network, label, lineIds } = only.subject
  const narrowsModes = modes.length > 0 && without(trade.modes, modes).length > 0
  // After a whole sector's hours, words about one company are a remark.
  if (trade.sectorWide && !narrowsModes) return null
  const isPart =
    kinds.some((kind) => kind === 'part' || kind === 'crew' || kind === 'line' || kind === 'otherTrade') ||
    (kinds.includes('offices') && !kinds.includes('operating')) ||
    lineIds.length > 0 ||
    (network !== null && network !== 'urban') ||
    narrowsModes
  return isPart ? label : null
}

/** The stages that depend on nothing but `modalita`, the free text of hours, guarantees and exclusions. */
export const parseText = (text: string): Sentences =>
  readClauses(readHours(text.length > MAX_TEXT_LENGTH ? [] : readWords(text)))

/** What a parsed text means for one notice. */
export function readText({ clauses, exclusions, deniesWindows }: Sentences, notice: Notice): TextReading {
  const { trade, area } = notice
  const isGeneral = trade.sector === 'general'
  const statements = readStatements(clauses, area, isGeneral)
  const excluded = readExclusions(exclusions, area)
  const modes = without(modesWithText(trade, statements), excluded.modes)
  const hasExceptions = exclusions.length > 0 || (isGeneral && clauses.length > 0)
  const services = readServices(statements, modes, notice, hasExceptions)
  if (deniesWindows) for (const service of services) service.takesUsualWindows = false
  return {
    modes,
    services,
    limitedTo: limitOf(statements, notice),
    exclusions: excluded.targets,
    exclusionText: exclusions.length > 0 ? exclusions.map(quote).join('; ') : null,
    namesCrew: statements.some(({ subject }) => subject.kinds.includes('crew')),
  }
}
