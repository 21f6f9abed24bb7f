// Splits a company field into its companies. When in doubt it splits: a company too many only widens a strike.
import { intersects } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'
import { EXCLUSION, JOINTS } from './companyVocabulary'
import { readCompanyWords, SECTOR_TRAITS, type CompanyWords, type Trait } from './companyWords'
import { withBracketClosed } from './names'

type Joint = keyof typeof JOINTS
const JOINT_KINDS = Object.keys(JOINTS) as Joint[]
const ANY_JOINT = new RegExp(JOINT_KINDS.map((kind) => `(${JOINTS[kind].source})`).join('|'), 'gi')

type Fragment = { start: number; end: number; joint: Joint }

function fragmentsOf(field: string): Fragment[] {
  const fragments: Fragment[] = []
  let start = 0
  let joint: Joint = 'list'
  const closeAt = (end: number) => {
    const hasWords = /[a-z\d]/i.test(field.slice(start, end))
    if (hasWords) fragments.push({ start, end, joint })
    return hasWords
  }
  for (const match of field.matchAll(ANY_JOINT)) {
    const kind = JOINT_KINDS[match.slice(1).findIndex(Boolean)]!
    // Of several joints in a row, as in "), ", a list's counts.
    if (closeAt(match.index) || kind === 'list') joint = kind
    start = match.index + match[0].length
  }
  closeAt(field.length)
  return fragments
}

const SAYS_NOTHING: Trait[] = ['neutral', 'legalForm', 'place', 'division']
const QUALIFIES: Trait[] = [...SAYS_NOTHING, 'ownership', 'private', 'passengers']

const hasOnly = ({ traits }: CompanyWords, allowed: Trait[]) =>
  traits.every((trait) => allowed.includes(trait))

const isRecognised = ({ names, traits }: CompanyWords) =>
  names.length > 0 || intersects(traits, ['freightFirm', 'freight', 'support', 'many', ...SECTOR_TRAITS])

const operatorsIn = ({ names }: CompanyWords) =>
  names.flatMap(({ candidates }) => candidates.map(({ operator }) => operator))

type Meeting = { before: CompanyWords; joint: Joint; after: CompanyWords; together: CompanyWords }

/** The reasons for which the words after a joint belong to the company before it. */
const CONTINUATIONS: ((meeting: Meeting) => boolean)[] = [
  // "Caronte e Tourist", "Trenitalia-Tper"
  ({ before: { words }, joint, together }) =>
    joint !== 'list' &&
    together.names.some(
      ({ start, end, joined }) => start < words.length && end > words.length && (joined || joint !== 'and'),
    ),
  // "MLE-BCUBE", "Mercitalia Shunting & Terminal", "Trenitalia Emilia-Romagna": one entry of the vocabulary
  ({ before, joint, after, together }) =>
    joint !== 'list' && together.traits.length < before.traits.length + after.traits.length,
  // "Italo - NTV"
  ({ before, joint, after }) =>
    (joint === 'aside' || joint === 'weak') && intersects(operatorsIn(before), operatorsIn(after)),
  // "Rossi e Figli", "ENAV (Roma)", "merci e viaggiatori"
  ({ after }) => after.names.length === 0 && hasOnly(after, QUALIFIES),
  // "Rossi & Bianchi"
  ({ before, joint, after }) => joint === 'weak' && !isRecognised(before) && !isRecognised(after),
  // "ATAC - deposito Magliana"
  ({ before, joint, after }) =>
    joint === 'aside' && !before.isPhrase && after.names.length === 0 && after.traits.includes('division'),
  // "aziende pubbliche e private della sanità"
  ({ before, joint, after }) =>
    joint === 'and' &&
    before.isPhrase &&
    hasOnly(before, [...QUALIFIES, 'many', 'all']) &&
    (after.traits[0] === 'private' || after.traits[0] === 'ownership'),
]

/** In characters. It keeps the work on a field in proportion to its length. */
const LONGEST_COMPANY = 200

/** Each company or phrase of a field, as published. An empty field is one empty phrase. */
export const splitCompanies = memoByKey((published: string): string[] => {
  const field = published.replace(EXCLUSION, ',')
  const read = (start: number, end: number) => readCompanyWords(field.slice(start, end))
  const companies: Fragment[] = []
  for (const fragment of fragmentsOf(field)) {
    const last = companies.at(-1)
    const isOpen = last && fragment.end - last.start <= LONGEST_COMPANY
    const meeting = isOpen && {
      before: read(last.start, last.end),
      joint: fragment.joint,
      after: read(fragment.start, fragment.end),
      together: read(last.start, fragment.end),
    }
    if (meeting && CONTINUATIONS.some((continues) => continues(meeting))) last.end = fragment.end
    else companies.push(fragment)
  }
  const texts = companies.map(({ start, end }) => withBracketClosed(field.slice(start, end).trim()))
  const [first = '', ...rest] = texts
  const opening = readCompanyWords(first)
  // "Direzione regionale - Trenitalia"
  const isPreamble = rest.length > 0 && opening.names.length === 0 && hasOnly(opening, SAYS_NOTHING)
  return isPreamble ? rest : [first, ...rest]
})
