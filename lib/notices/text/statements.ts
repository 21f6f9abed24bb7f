// Clauses become statements about passenger services: other trades' and offices' hours drop out,
// and guaranteed windows join the strike hours that they belong to.
import type { Codes } from '@/lib/strikes/area'
import { MODES } from '@/lib/strikes/model'
import { MINUTES_PER_DAY } from '@/lib/time/days'
import type { Clause } from './clauses'
import type { Hours } from './hours'
import { spellsOut } from './schedule'
import { EVERYONE, namesPlaceOrCompany, readSubject, type Subject } from './subjects'
import { couldBeWindows } from './windows'

export type Statement = {
  subject: Subject
  /** Null where the text gives this subject only windows. */
  hours: Hours[] | null
  windows: Hours[]
}

/** "trasporto" before a word that the reader does not know may be any kind of transport, or none. */
const namesTransport = ({ modeWords, operatorIds, kinds }: Subject) =>
  operatorIds.length > 0 ||
  modeWords.some((entry) => entry.modes.length < MODES.length || !kinds.includes('unknown'))

const isUnknown = ({ kinds }: Subject) => kinds.length > 0 && kinds.every((kind) => kind === 'unknown')

export const hasRange = (hours: Hours[] | null): boolean =>
  hours?.some((one) => one.kind === 'range') ?? false

function isOtherTrade(subject: Subject, isGeneral: boolean): boolean {
  if (subject.modeWords.some((entry) => !entry.vague)) return false
  if (subject.kinds.includes('otherTrade')) return true
  // A general strike's text lists trades without end, so there a subject must be recognisably transport.
  return (
    isGeneral &&
    !namesTransport(subject) &&
    subject.kinds.some((kind) => kind !== 'place' && kind !== 'remainingStaff' && kind !== 'everyoneElse')
  )
}

const isOffices = ({ kinds }: Subject) => kinds.includes('offices') && !kinds.includes('operating')

/** An unknown group that strikes by shifts works in an office: those who run services get clock times. */
const isShiftWork = ({ subject, hours }: Statement) =>
  isUnknown(subject) &&
  hours?.every((one) => one.kind === 'byShift' || (one.kind === 'length' && one.minutes < MINUTES_PER_DAY))

const isStaff = (kind: string) => kind === 'operating' || kind === 'offices' || kind === 'remainingStaff'

/** Staff words alone ("personale viaggiante") single out no service. */
export const isDefault = ({ subject }: Statement): boolean =>
  subject.kinds.every((kind) => isStaff(kind) || kind === 'everyoneElse') && subject.modeWords.length === 0

/** "ferrovie: impianti fissi …, restante personale …": a group of staff is read against the one before it. */
function afterPrevious(subject: Subject, previous: Subject | undefined): Subject {
  if (!previous || !subject.kinds.some(isStaff) || namesTransport(subject)) return subject
  const opposite = isOffices(previous) ? 'operating' : 'offices'
  const kinds = subject.kinds.map((kind) =>
    kind === 'remainingStaff' && previous.kinds.some(isStaff) ? opposite : kind,
  )
  const sharesHeading = isOffices(previous) && !subject.kinds.includes('otherTrade')
  return sharesHeading
    ? { ...subject, kinds, modes: previous.modes, modeWords: previous.modeWords }
    : { ...subject, kinds }
}

/** Whether a clause only spells out the strike that the one before it announced: "4 ore, per ordinanza: dalle 9…". */
function givesHoursOf(previous: Statement, subject: Subject, clause: Clause): boolean {
  if (subject === EVERYONE) return clause.guaranteed || isDefault(previous)
  return isUnknown(subject) && isDefault(previous) && spellsOut(previous.hours ?? [], clause.hours)
}

export function readStatements(clauses: Clause[], area: Codes, isGeneral: boolean): Statement[] {
  const all: Statement[] = []
  let listsWindows = false
  for (const clause of clauses) {
    const previous = all.at(-1)
    const subject = afterPrevious(readSubject(clause.subject, area), previous?.subject)
    // "fasce garantite: Perugia 6-9, Terni 6.30-9.30": the heading holds for every place after it.
    const continuesList = listsWindows && subject.kinds.length > 0 && !subject.kinds.includes('otherTrade')
    if (!((clause.guaranteed || continuesList) && couldBeWindows(clause.hours))) {
      listsWindows = false
      const { hours } = clause
      if (previous?.hours && givesHoursOf(previous, subject, clause))
        previous.hours = [...previous.hours, ...hours]
      else if (hours.some((one) => one.kind !== 'dates')) all.push({ subject, hours, windows: [] })
      continue
    }
    const statement: Statement = { subject, hours: null, windows: clause.hours }
    const isUnnamed = !namesTransport(subject) && !namesPlaceOrCompany(subject) && clause.guaranteed
    const owner = isUnnamed ? previous : all.find((other) => other.subject.label === subject.label)
    if (owner) owner.windows = [...owner.windows, ...clause.hours]
    else all.push(statement)
    listsWindows = !isGeneral && !(owner && hasRange(owner.hours) && !isDefault(owner))
  }

  const [first] = all
  const passenger = all.flatMap((statement) => {
    if (!isOtherTrade(statement.subject, isGeneral)) return statement
    // Words that the reader does not know after the main hours are a remark, not another trade.
    const isRemark =
      statement === first && !statement.subject.kinds.includes('otherTrade') && !clauses[0]!.leads
    return isRemark ? { ...statement, subject: EVERYONE } : []
  })
  const operating = passenger.filter((statement) => !isOffices(statement.subject) && !isShiftWork(statement))
  // A company's strike with no other hours keeps those that it has, whoever they are for.
  return [operating, passenger].find(({ length }) => length > 0) ?? (isGeneral ? [] : all)
}
