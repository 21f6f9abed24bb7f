// What a list after "except" leaves out. An item that is not fully understood leaves out nothing.
import type { Codes } from '@/lib/strikes/area'
import type { Mode, Target } from '@/lib/strikes/model'
import { EVERYONE, namesPlaceOrCompany, readSubject, type Subject } from './subjects'
import type { Meaning, Word } from './words'

const PLAIN_KINDS: Meaning['kind'][] = ['mode', 'place', 'operator', 'line']

/** "il tpl, già interessato da…" gives a reason, but "le aziende già interessate da…" picks some of them. */
const picksSome = (item: Word[]) =>
  item.some((word) => /aziende|imprese|bacini|regioni|lavoratori/i.test(word.text)) &&
  !item.some(({ meaning }) => meaning.kind === 'operator' || meaning.kind === 'place')

function intoItems(words: Word[]): Word[][] {
  const items: Word[][] = [[]]
  let isAside = false
  for (const word of words) {
    const { kind } = word.meaning
    if (kind === 'comma' || kind === 'and' || kind === 'exclude') {
      items.push([])
      isAside = false
    } else if (kind === 'because' || (kind === 'affected' && !picksSome(items.at(-1)!))) isAside = true
    else if (!isAside)
      items.at(-1)!.push(kind === 'affected' ? { ...word, meaning: { kind: 'unknown' } } : word)
  }
  return items
}

const isOnlyPlaces = (subject: Subject) =>
  subject.kinds.length > 0 && subject.kinds.every((kind) => kind === 'place')

function targetOf(subject: Subject): Target | null {
  const { modes, operatorIds, lineIds, regionCodes, provinceCodes, kinds } = subject
  const isPlain = kinds.every((kind) => PLAIN_KINDS.includes(kind))
  if (!isPlain || (kinds.includes('operator') && operatorIds.length === 0)) return null
  // "le linee metropolitane" is a mode, but "la linea 14" is one route of it.
  const namesMode = subject.modeWords.length > 0 && subject.modeWords.every((entry) => !entry.vague)
  if (kinds.includes('line') && lineIds.length === 0 && !namesMode) return null
  // Part of a mode, such as its interurban routes, leaves the mode on strike.
  if (subject.modeWords.some((entry) => entry.network ?? entry.partial)) return null
  if (modes.length === 0 && !namesPlaceOrCompany(subject)) return null
  return { modes, operatorIds, lineIds, regionCodes, provinceCodes }
}

export function readExclusions(lists: Word[][], area: Codes): { modes: Mode[]; targets: Target[] } {
  const targets: Target[] = []
  if (lists.length === 0) return { modes: [], targets }
  for (const list of lists) {
    let previous = EVERYONE
    for (const item of intoItems(list)) {
      let subject = readSubject(item, area)
      // In "i voli per Palermo e Venezia", Venice is excluded on the same terms as Palermo.
      if (
        isOnlyPlaces(subject) &&
        (previous.regionCodes.length > 0 || (previous.modes.length > 0 && previous.kinds.includes('unknown')))
      ) {
        subject = { ...previous, regionCodes: subject.regionCodes, provinceCodes: subject.provinceCodes }
      }
      const target = targetOf(subject)
      if (target) targets.push(target)
      previous = subject
    }
  }
  return {
    modes: targets.filter((target) => !namesPlaceOrCompany(target)).flatMap((target) => target.modes),
    targets: targets.filter(namesPlaceOrCompany),
  }
}
