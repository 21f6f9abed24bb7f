// What the words of one company's name say about it.
import { AIRPORTS } from '@/constants/airports'
import { PROVINCES, REGION_NAMES } from '@/constants/regions'
import { intersects, unique } from '@/lib/lists'
import { lazily, memoByKey } from '@/lib/memo'
import { FREIGHT_ENDING, ONE_FIRM, TRAIT_WORDS } from './companyVocabulary'
import { isOneEditAway } from './edits'
import { nameWords } from './names'
import { namesIn, type FoundName } from './operatorNames'
import { longestPhrase, noPhrases, phraseNode } from './phrases'

/** `name` is any word that the vocabulary lacks. */
export type Trait = keyof typeof TRAIT_WORDS | 'place' | 'name'

export const SECTOR_TRAITS = ['rail', 'local', 'air', 'sea', 'taxi'] satisfies Trait[]

function inflected(phrase: string): string[] {
  if (!phrase.includes('*')) return [phrase]
  const endings = phrase[phrase.indexOf('*') - 1] === 'c' ? ['o', 'a', 'i', 'he'] : ['o', 'a', 'i', 'e']
  return endings.flatMap((ending) => inflected(phrase.replace('*', ending).replace('ii', 'i')))
}

const formsOf = memoByKey((list: string) => list.split(',').flatMap(inflected).map(nameWords))

const vocabulary = lazily(() => {
  const phrases = noPhrases<Trait>()
  const places = [
    ...Object.values(REGION_NAMES),
    ...Object.values(PROVINCES).map(({ name }) => name),
    ...AIRPORTS.flatMap(({ names }) => names),
  ]
  for (const place of places) phraseNode(phrases, nameWords(place)).value = 'place'
  for (const [trait, list] of Object.entries(TRAIT_WORDS)) {
    for (const words of formsOf(list)) phraseNode(phrases, words).value = trait as Trait
  }
  return phrases
})

/** A typo is mended only into a word that widens a strike, and is too long to be mistaken for a name. */
const typoTargets = lazily(() => {
  const widening = [...SECTOR_TRAITS, 'many', 'private', 'ownership', 'passengers'] as const
  const words = widening.flatMap((trait) => formsOf(TRAIT_WORDS[trait]).flat())
  return unique([...words.filter((word) => word.length >= 7), ...formsOf(TRAIT_WORDS.all).flat()])
})

const mended = memoByKey((word: string): string => {
  if (vocabulary().next?.has(word)) return word
  return typoTargets().find((target) => word[0] === target[0] && isOneEditAway(word, target)) ?? word
})

function traitsOf(words: string[]): Trait[] {
  const traits: Trait[] = []
  for (let at = 0; at < words.length;) {
    const phrase = longestPhrase(vocabulary(), words, at)
    traits.push(phrase?.value ?? (words[at]!.endsWith(FREIGHT_ENDING) ? 'freight' : 'name'))
    at = phrase?.end ?? at + 1
  }
  return traits
}

/** "Aziende del settore …" is a phrase whatever follows. "TPL Liguria" is one, and "TPL Linea" a name. */
function standsForMany(traits: Trait[]): boolean {
  const first = traits.find((trait) => trait !== 'neutral' && trait !== 'ownership')
  if (first === 'many' || first === 'all') return true
  if (intersects(traits, ['name', 'legalForm'])) return false
  if (first === 'transport') return !traits.includes('place')
  return !first || intersects([first], ['private', ...SECTOR_TRAITS]) || traits.includes('many')
}

export type CompanyWords = {
  words: string[]
  /** In the order of the words. */
  traits: Trait[]
  /** The names in it that the operator table has. */
  names: FoundName[]
  /** Not a name but a phrase, such as "the companies of the sector". */
  isPhrase: boolean
}

export const readCompanyWords = memoByKey((text: string): CompanyWords => {
  const words = nameWords(text.replace(/\b([a-z])\.(?=[a-z]\b)/gi, '$1'))
  const traits = traitsOf(words.map(mended))
  return { words, traits, names: namesIn(words), isPhrase: standsForMany(traits) && !ONE_FIRM.test(text) }
})
