// Readies a list of exclusions: puts in the full stop that it lacks, and joins a sector to its members.
import type { Mode } from '@/constants/modes'
import { intersects, unique, without } from '@/lib/lists'
import { has, meaningsOf, quote, saysWho, type Meaning, type Token } from '../tokens'
import {
  ALL_TRANSPORT,
  ELEMENTS,
  FIREFIGHTERS,
  LAND_TRANSPORT,
  LOCAL_TRANSPORT,
  TRADE_HEADING,
  TRADES_WITH_OWN_HOURS,
} from '../words/vocabulary'
import type { GrammarRule } from './rewrite'

export const CUE = '[exclude except]'
export const CLOCK = '[range length dayLength wholeDay shift setLocally]'

const IN_LIST = `(?<=${CUE} [^HOURS STOP]*)`
const AFTER_HOURS = `(?<=[HOURS] .* ${CUE} [^HOURS STOP]+)`
/** After a comma, a mode may already be the next clause's subject. */
const BEFORE_ANY_COMMA = `(?<=${CUE} [^HOURS STOP comma dash]*)`
const ITS_HOURS = `[IDLE WHO and takesPart reduced]* ${CLOCK}`
const MEMBER = '[neutral chatter for ofThe]* [mode otherTrade part unknown] neutral*'

const FULL_STOP: Meaning = { kind: 'stop' }

/** The next words may pick only some of them: "i bus per i lavoratori della scuola", "i treni garantiti". */
const areVehicles = (item: Token) => meaningsOf([item], 'mode').some(({ entry }) => entry.countable)

function stopBeforeTrade([item, ...rest]: Token[]): Meaning | null {
  const opening = quote(rest.slice(0, rest.findIndex(saysWho) + 1))
  const isClause = TRADES_WITH_OWN_HOURS.test(opening) || (TRADE_HEADING.test(opening) && !areVehicles(item!))
  return isClause ? FULL_STOP : null
}

/** After another trade, "for" can only open a clause. */
const stopBeforeFor = (parts: Token[]) =>
  parts[0]!.kind === 'otherTrade' ? FULL_STOP : stopBeforeTrade(parts)

/** The second mode must open as a subject does, and not describe the first: "tpl del settore metro". */
function stopBeforeMode(parts: Token[]): Meaning | null {
  const [item, ...rest] = parts as [Token, ...Token[]]
  const opens = /^\W*(?:per|relativamente|il|trasporto)\b/i.test(item.source.slice(item.end))
  const own = meaningsOf([item], 'mode').flatMap(({ entry }) => entry.modes)
  const isPart = meaningsOf(rest, 'mode').some(({ entry }) => intersects(entry.modes, own))
  const isVague = meaningsOf(parts, 'mode').some(({ entry }) => entry.vague)
  return opens && !isPart && !isVague && !areVehicles(item) ? FULL_STOP : null
}

/** A formula of one word describes the item: "i collegamenti marittimi essenziali". */
function stopBeforeFormula(parts: Token[]): Meaning | null {
  const isAdjective = parts.some((part) => part.kind === 'respect' && !quote([part]).includes(' '))
  return isAdjective || areVehicles(parts[0]!) ? null : FULL_STOP
}

const MAIN_MODES: Mode[] = ['train', 'bus', 'flight', 'ferry']

/** After "all", or when no main mode is missing, the members are only examples. */
function transportByMembers(parts: Token[]): Meaning | null {
  const [sector, ...members] = meaningsOf(parts, 'mode').map(({ entry }) => entry)
  const isByLand = sector === LAND_TRANSPORT
  const isLocal = sector === LOCAL_TRANSPORT && has(parts, 'open') && !members.some(({ partial }) => partial)
  if (sector !== ALL_TRANSPORT && !isByLand && !isLocal) return null
  const named = [
    ...(isByLand ? [sector, ...members] : members).flatMap(({ modes }) => modes),
    ...parts.flatMap(({ key }) => ELEMENTS.get(key) ?? []),
  ]
  if (without(MAIN_MODES, named).length === 0) return { kind: 'mode', entry: ALL_TRANSPORT }
  const modes = unique(members.flatMap((entry) => (entry.partial || entry.network ? [] : entry.modes)))
  if (modes.length === 0) return null
  if (has(parts, 'every') && has(parts, 'open', 'colon')) return { kind: 'mode', entry: sector }
  return has(parts, 'open') ? { kind: 'mode', entry: { words: '', modes } } : null
}

export const LIST_RULES: GrammarRule[] = [
  {
    name: 'an exclusion that runs into "for" another trade',
    pattern: `[WHO close exclude] ${IN_LIST} neutral* for [IDLE]* [otherTrade everyoneElse] [IDLE WHO and only takesPart reduced]* comma? (${CLOCK} | [turn stray])`,
    read: stopBeforeFor,
    inserts: true,
    examples: { '24 ore escluso il tpl per le autostrade dalle 6 alle 22': 'stop' },
  },
  {
    name: "an exclusion that runs into another trade's hours",
    pattern: `[WHO close] ${AFTER_HOURS} ((?<=and [IDLE WHO]+) comma | (?!close)) [IDLE]* otherTrade ${ITS_HOURS}`,
    read: stopBeforeTrade,
    inserts: true,
    examples: { '24 ore esclusi tpl, taxi e ferrovie, vvf dalle 9 alle 13': 'stop' },
  },
  {
    name: "an exclusion that runs into the firefighters' hours",
    pattern: `[WHO close] ${AFTER_HOURS} (comma [IDLE]* otherTrade (?=[IDLE otherTrade takesPart]* ${CLOCK}) | and? ${CLOCK}+ for [IDLE]* otherTrade (?=$ | [STOP comma]))`,
    read: (parts) => (FIREFIGHTERS.test(parts.at(-1)!.key) ? FULL_STOP : null),
    inserts: true,
    examples: {
      '24 ore esclusi tpl, ferrovie, vvf dalle 9 alle 13': 'stop',
      '24 ore escluso il tpl dalle 9 alle 13 per i vvf': 'stop',
    },
  },
  {
    name: 'an exclusion that runs into the hours of shift workers',
    pattern: `[WHO close] ${AFTER_HOURS} for staff? operating (?=[IDLE]* shift | [IDLE]* turn)`,
    read: (parts) => (parts.at(-1)!.key.startsWith('turnist') && !areVehicles(parts[0]!) ? FULL_STOP : null),
    inserts: true,
    examples: { '24 ore escluso il tpl per i turnisti da inizio a fine turno': 'stop' },
  },
  {
    name: "an exclusion that runs into another mode's hours",
    pattern: `[mode otherTrade] (${BEFORE_ANY_COMMA} | (?<=${CUE} [^HOURS STOP for]* and [^HOURS STOP for COMMA]*)) [IDLE]* mode ${ITS_HOURS}`,
    read: stopBeforeMode,
    inserts: true,
    examples: { '24 ore escluso il tpl per le ferrovie dalle 9 alle 17': 'stop' },
  },
  {
    name: 'an exclusion that runs into a formula',
    pattern: `[mode name otherTrade] ${BEFORE_ANY_COMMA} (for operating include | [neutral with]* [respect setLocally] [IDLE]* ($ | [STOP comma]))`,
    read: stopBeforeFormula,
    inserts: true,
    examples: { '24 ore escluso il tpl nel rispetto delle fasce di garanzia': 'stop' },
  },
  {
    name: "a list of those on strike that runs into one mode's hours",
    pattern: `[WHO] for (?<=[takesPart affected] [^HOURS STOP for]* [comma and] [IDLE WHO]+) [IDLE]* mode [IDLE]* ${CLOCK}`,
    read: ([item]) => (areVehicles(item!) ? null : FULL_STOP),
    inserts: true,
    examples: { '24 ore. riguarda bus, metro e officine per la metro dalle 9 alle 13': 'stop' },
  },
  {
    name: 'a railway and the other railways',
    pattern: `everyoneElse (?<=${CUE} [^HOURS STOP]* name neutral* [COMMA] [ofThe every]* everyoneElse) [neutral which]* mode`,
    read: (parts) => meaningsOf(parts, 'mode').find(({ entry }) => entry.modes.join() === 'train') ?? null,
    examples: { 'escluse trenitalia e le altre aziende ferroviarie': 'mode' },
  },
  {
    name: 'transport with a list of its members',
    pattern: `(every [neutral ofThe]*)? mode ${IN_LIST} [neutral every arrangement]* (open ${MEMBER} ([COMMA semicolon]+ (${MEMBER} | neutral))+ (close | (?=$ | stop)) | ([colon comma] | (?![otherTrade unknown])) ${MEMBER} ([COMMA]+ ${MEMBER})+)`,
    read: transportByMembers,
    examples: {
      'esclusi i trasporti di terra, aria e mare': 'mode',
      'esclusi i trasporti (aereo e merci)': 'mode',
    },
  },
]
