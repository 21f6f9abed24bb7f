// Whether a text confines its whole strike to what it names.
import { without } from '@/lib/lists'
import type { Strike } from '@/lib/strikes/model'
import { namedLimit } from './limitNames'
import { isGeneralNotice, type Notice } from '../notice'
import type { ClauseSubject } from '../subjects'
import { isPartOfMode, namesPlaceOrCompany } from '../subjects/targets'
import { has, saysWho, splitAt } from '../tokens'

const NO_LIMIT = { limitedTo: null, limit: null }

const isOneNetwork = ({ network, words }: ClauseSubject) =>
  network !== null && !(has(words, 'and') && network === 'urban')

const isPart = (subject: ClauseSubject) =>
  has(subject.words, 'part', 'unit', 'crew', 'lines') ||
  subject.aside !== null ||
  isOneNetwork(subject) ||
  isPartOfMode(subject)

/** "Il personale della metro", but not "personale viaggiante e metro". */
const isStaffOfMode = ({ words }: ClauseSubject) =>
  has(words, 'staff', 'operating') &&
  splitAt(words, ({ kind }) => kind === 'and').every((item) => has(item, 'mode') || !item.some(saysWho))

/** A mode over some hours ("metro dalle 9 alle 13") says when that mode strikes, and nothing of the others. */
export function isPlainlyLimited(subjects: ClauseSubject[], notice: Notice): boolean {
  const [first] = subjects
  if (!first) return false
  if (has(first.words, 'only'))
    return (
      subjects.length === 1 ||
      first.words.findIndex(saysWho) > first.words.findIndex(({ kind }) => kind === 'only')
    )
  if (subjects.length > 1 || isGeneralNotice(notice)) return false
  return notice.trade.sectorWide ? false : isPart(first) || isStaffOfMode(first) || namesPlaceOrCompany(first)
}

/** "Urban services" and "the airport" are how a notice usually says all that its company does. */
const isTellingPart = (subject: ClauseSubject) =>
  isPart(subject) &&
  (has(subject.words, 'part', 'unit', 'crew') ||
    (subject.network !== 'urban' && subject.modes.join() !== 'flight'))

const leavesOutServices = ({ modes, airportCodes, words }: ClauseSubject, { trade }: Notice) =>
  (modes.length > 0 && without(trade.modes, modes).length > 0) ||
  (airportCodes !== undefined && has(words, 'only'))

/** The words that confine a whole notice to one depot, line, mode, airport or group of staff, and their meaning. */
export function limitOf(subjects: ClauseSubject[], notice: Notice): Pick<Strike, 'limitedTo' | 'limit'> {
  const [only] = subjects
  if (!only || subjects.length > 1 || only.isUnread || !isPlainlyLimited(subjects, notice)) return NO_LIMIT
  // A ship's crew is all that it sails with.
  if (has(only.words, 'crew') && !notice.trade.modes.includes('flight')) return NO_LIMIT
  const isNarrower = leavesOutServices(only, notice)
  if (!isNarrower && !isTellingPart(only)) return NO_LIMIT
  const servicesSayIt = isNarrower || only.network !== null || only.lineIds.length > 0
  return { limitedTo: only.label, limit: namedLimit(only) ?? (servicesSayIt ? { kind: 'services' } : null) }
}
