// Whether a text confines its whole strike to what it names.
import { without } from '@/lib/lists'
import { isGeneral, type Notice } from './notice'
import type { Subject } from './subjects'
import { isPartOfMode, namesPlaceOrCompany } from './targets'
import { has, saysWho, splitAt } from './tokens'

const isOneNetwork = ({ network, words }: Subject) =>
  network !== null && !(has(words, 'and') && network === 'urban')

const isPart = (subject: Subject) =>
  has(subject.words, 'part', 'unit', 'crew', 'lines') ||
  subject.aside !== null ||
  isOneNetwork(subject) ||
  isPartOfMode(subject)

/** "Il personale della metro", but not "personale viaggiante e metro". */
const isStaffOfMode = ({ words }: Subject) =>
  has(words, 'staff', 'operating') &&
  splitAt(words, ({ kind }) => kind === 'and').every((item) => has(item, 'mode') || !item.some(saysWho))

/** A mode over some hours ("metro dalle 9 alle 13") says when that mode strikes, and nothing of the others. */
export function isPlainlyLimited(subjects: Subject[], notice: Notice): boolean {
  const [first] = subjects
  if (!first) return false
  if (has(first.words, 'only'))
    return (
      subjects.length === 1 ||
      first.words.findIndex(saysWho) > first.words.findIndex(({ kind }) => kind === 'only')
    )
  if (subjects.length > 1 || isGeneral(notice)) return false
  return notice.trade.sectorWide ? false : isPart(first) || isStaffOfMode(first) || namesPlaceOrCompany(first)
}

/** The words that confine a whole notice to one depot, line, mode or group of staff. */
export function limitOf(subjects: Subject[], notice: Notice): string | null {
  const [only] = subjects
  if (!only || subjects.length > 1 || only.isUnread || !isPlainlyLimited(subjects, notice)) return null
  const narrowsModes = only.modes.length > 0 && without(notice.trade.modes, only.modes).length > 0
  const isOnlyUrbanOrAirport =
    (only.network === 'urban' || only.modes.join() === 'flight') && !has(only.words, 'part', 'unit', 'crew')
  return (isPart(only) && !isOnlyUrbanOrAirport) || narrowsModes ? only.label : null
}
