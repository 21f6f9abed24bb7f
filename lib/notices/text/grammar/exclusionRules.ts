// Where an exclusion starts and ends. What it frees is for `../exclusions`.
import { saysWho, type Kind, type Meaning, type Token } from '../tokens'
import { CLOCK, CUE } from './listRules'
import { as, type GrammarRule } from './rewrite'

const isCue = ({ kind }: Token) => kind === 'exclude' || kind === 'except'

const OPENERS: Kind[] = ['strike', 'from', 'fromDay', 'toDay', 'colon', 'comma', 'ofThe', 'include']

function exclusionOf(parts: Token[]): Meaning | null {
  if (!parts.some(saysWho)) return null
  const words = parts.filter((part) => !isCue(part))
  const tells = (word: Token) => !OPENERS.includes(word.kind)
  const list = words.slice(words.findIndex(tells), words.findLastIndex(tells) + 1)
  return { kind: 'exclusion', list, takesBack: parts[0]!.kind === 'except' }
}

/** What one item is made of. A bracket inside it closes inside it. */
const WORD = `(open [^close HOURS STOP]{0,20} close | (?![open close]) [IDLE WHO only condition which not reason affected] | which takesPart | date (?![IDLE WHO]* ${CLOCK}) | (?<=${CUE} [IDLE WHO condition which]*) [stray shift])`
/** A comma and "for" open the next clause, unless a place follows. */
const NEXT_CLAUSE = '[comma dash] and? for (?!only? [placeWord name firms])'
/** So may any comma of a list that runs into hours, and the first is the safest. */
const NEXT_SUBJECT = `comma ((?!${NEXT_CLAUSE}) [IDLE WHO COMMA])* [WHO] [IDLE]* ${CLOCK}`
/** Bare names after a semicolon can be no sentence of their own. */
const MORE_NAMES = '(?<=name neutral?) semicolon (?=[name neutral firms ofThe semicolon]+ ($ | stop))'
const ASIDE = '[comma dash] [IDLE unknown reason]+ [comma dash]'
const LIST = `(${WORD} | (?!${NEXT_CLAUSE} | ${NEXT_SUBJECT}) [COMMA] | ${MORE_NAMES})+`
const LIST_END = `(?=$ | [STOP comma dash close] | [COMMA] joiner | and? include [IDLE]* [WHO] | and? [with open]? ${CUE} | and for | and [IDLE]{1,4} affected)`

export const EXCLUSION_RULES: GrammarRule[] = [
  {
    name: 'an exception that may be from the windows',
    pattern:
      '(?<=[guarantee respect] [IDLE range and]* range) exclude | (?<=[guarantee respect] [IDLE range and]* (range comma?)?) except',
    read: as('denied'),
    examples: { '24 ore, fasce garantite 6-9 e 12-15 tranne che per la metro': 'denied' },
  },
  {
    name: 'an exception with hours of its own',
    pattern: `${CUE} (?=[IDLE WHO and]+ (${ASIDE} | comma)? for? which [IDLE whereas]* [strike takesPart] [IDLE reduced whereas]* ${CLOCK}) | except (?=[IDLE WHO and]* [WHO] [colon open] strike? ${CLOCK} | [IDLE]* mode route [IDLE name and]+ range $)`,
    read: as('whereas'),
    examples: {
      '24 ore ad eccezione della metro che sciopera dalle 9 alle 13': 'whereas',
      'intera giornata, tranne le ferrovie (dalle 9 alle 17)': 'whereas',
    },
  },
  {
    name: 'an exception that may have hours of its own',
    pattern: `(?<=[range dayLength wholeDay] .*) ${CUE} (?=[IDLE WHO and]+ (${ASIDE} | comma) range (?![range and]* [IDLE]* [WHO]))`,
    read: as('misfit'),
    examples: { '24 ore, eccetto la metro, dalle 9 alle 13': 'misfit' },
  },
  {
    name: 'an exclusion after its subject',
    pattern: `(?<=^ | [STOP comma dash open HOURS]) ((?<=^ | [STOP]) [IDLE WHO COMMA]+ (?<![COMMA]) | ((?![open close]) [IDLE WHO and])+) exclude [neutral chatter strike FROM TO]* (?=$ | [STOP close reason and] | [comma dash] (?![only condition] | [IDLE]* [comma]))`,
    read: exclusionOf,
    examples: {
      'intera giornata. il trasporto aereo è escluso': 'excludes "trasporto aereo"',
      '24 ore, metro esclusa': 'excludes "metro"',
    },
  },
  {
    name: 'an exclusion list after a colon',
    pattern: `${CUE} [IDLE comma]* colon (${WORD} | [COMMA semicolon])+ (?<![COMMA semicolon]) ${LIST_END}`,
    read: exclusionOf,
    examples: {
      'esclusi i settori: aereo; marittimo; scuola': 'excludes "settori: aereo; marittimo; scuola"',
    },
  },
  {
    name: 'an exclusion',
    pattern: `${CUE} include? ${LIST} (?<![COMMA with]) ${LIST_END}`,
    read: exclusionOf,
    examples: {
      '24 ore, esclusi metro e tram': 'excludes "metro e tram"',
      'escluso il tpl, ferrovie dalle 9 alle 17': 'excludes "tpl"',
      'esclusi i taxi - aderisce il sindacato Esempio': 'excludes "taxi"',
    },
  },
  {
    name: 'an exclusion before any hours',
    pattern: `(?<![HOURS] .*) ${CUE} ${WORD}+ (and ${WORD}+)* (?=${CLOCK} (?!.* ${CLOCK}))`,
    read: exclusionOf,
    examples: { 'esclusi i voli da e per Bari dalle 13 alle 17': 'excludes "voli da e per Bari"' },
  },
  {
    name: 'a word that changes the sense in a way that no rule knows',
    pattern: '[not exclude except condition affected some]',
    read: as('misfit'),
    examples: { '24 ore, non ridotto a 4 ore': 'misfit' },
  },
]
