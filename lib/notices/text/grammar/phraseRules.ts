// Negation, guarantees, and the asides that say nothing about who strikes.
import { intersects } from '@/lib/lists'
import { inTitleCase } from '../../names'
import { isComma, meaningsOf, quote, saysWho, splitAt, type Meaning, type Token } from '../tokens'
import {
  ALL_TRANSPORT,
  FIRMS_NAMED_AS_SECTORS,
  LOCAL_TRANSPORT,
  SURFACE_ROUTES,
  type NamedLimit,
} from '../words/vocabulary'
import { CLOCK, CUE } from './listRules'
import { as, type GrammarRule } from './rewrite'

const FEW = '[IDLE]{0,5}'
const PROMISE = '((?![open close]) [IDLE and unknown otherTrade mode stray only])'
const NAME = '[ofThe chatter part]{0,2} (unknown ofThe?){1,4}'

/** A depot or other unit, called by the words after it. */
function namedUnit(parts: Token[]): NamedLimit | undefined {
  const { limit } = meaningsOf(parts, 'unit', 'garage')[0]!
  const names = splitAt(parts.slice(1), isComma).map((words) =>
    inTitleCase(quote(words.filter((word) => word.kind !== 'ofThe' && !isComma(word)))),
  )
  return limit && limit.kind !== 'staff' && names.length > 0 ? { kind: limit.kind, names } : limit
}

/** "Tpl su gomma" is buses alone, "trasporto pubblico marittimo" every ferry, and "tpl marittimo" some ferries. */
function kindOfLocalTransport(parts: Token[]): Meaning | null {
  const [sector, kind] = meaningsOf(parts, 'mode').map(({ entry }) => entry)
  if (sector !== LOCAL_TRANSPORT || kind!.vague) return null
  if (intersects(kind!.modes, sector.modes) || /pubblic. (?:ferroviar|aere|marittim)/i.test(quote(parts)))
    return parts[1]!.meaning
  return /(?:tpl|local.) marittim/i.test(quote(parts))
    ? { kind: 'mode', entry: { ...kind!, partial: true } }
    : null
}

export const PHRASE_RULES: GrammarRule[] = [
  {
    name: 'a denied exclusion',
    pattern: 'not ([IDLE WHO takesPart]{0,6} | [IDLE]{0,3} comma [IDLE unknown]{1,6} comma) [exclude except]',
    read: as('include'),
    examples: {
      'nessun settore escluso': 'include',
      'non sono esclusi i trasporti': 'include',
      'senza eccezioni': 'include',
    },
  },
  {
    name: 'a denied guarantee',
    pattern: `[guarantee respect band] [IDLE guarantee respect]{0,8} not (${FEW} [guarantee respect])? | not ${FEW} [guarantee respect band]+`,
    read: as('denied'),
    examples: {
      '24 ore senza fasce di garanzia': 'denied',
      'servizio non garantito dalle 9 alle 13': 'denied',
      'fasce di garanzia non previste': 'denied',
    },
  },
  {
    name: 'local transport, after another mode',
    pattern: '(?<=mode [COMMA]) locally',
    read: () => ({ kind: 'mode', entry: LOCAL_TRANSPORT }),
    examples: { 'trasporto ferroviario e locale': 'mode' },
  },
  {
    name: "a firm whose name would read as a place's whole transport",
    pattern: '(?<![at for placeWord]) name mode | mode name',
    read: (parts) => (FIRMS_NAMED_AS_SECTORS.test(quote(parts)) ? { kind: 'otherCompany' } : null),
    examples: { 'esclusa Roma Tpl': 'otherCompany' },
  },
  {
    name: 'local transport of one kind',
    pattern: '(?<!mode) mode mode',
    read: kindOfLocalTransport,
    examples: { 'escluso il tpl su gomma': 'mode', 'escluso il trasporto pubblico aereo': 'mode' },
  },
  {
    name: 'a mode with both its networks',
    pattern: 'mode mode and mode (?![IDLE]* [name unknown])',
    read: (parts) => {
      const networks = meaningsOf(parts, 'mode').map(({ entry }) => entry.network)
      return networks.join() === ',urban,interurban' ? parts[0]!.meaning : null
    },
    examples: { 'escluso il tpl urbano ed extraurbano': 'mode' },
  },
  {
    name: 'those who run a mode',
    pattern: '(?<=[firms staff]) (which neutral | from (?=firms)) (?=[IDLE which]* mode)',
    read: as('neutral'),
    examples: { 'escluse le imprese che gestiscono servizi marittimi': 'neutral' },
  },
  {
    name: 'staff of the lines',
    pattern: '[staff neutral] line (?![IDLE]* [name unknown])',
    read: as('operating'),
    examples: { 'personale di linea dalle 9 alle 13': 'operating' },
  },
  {
    name: 'staff who run no service',
    pattern: `not [linked neutral takesPart affected unknown TO ofThe with]{0,4} operating ([ofThe neutral]? mode)?`,
    read: as('offices'),
    examples: {
      'personale non viaggiante': 'offices',
      'addetti non legati alla circolazione dei treni': 'offices',
    },
  },
  {
    name: 'clerks, where "impiegati" is not "employed"',
    pattern: '(?<=^ | [STOP COMMA HOURS for]) neutral (?=[HOURS chatter colon] | $)',
    read: (parts) => (parts[0]!.key === 'impiegati' ? { kind: 'offices' } : null),
    examples: { 'autisti dalle 9 alle 13, impiegati intera giornata': 'offices' },
  },
  {
    name: 'not taking part',
    pattern: `condition? not [neutral]{0,2} [takesPart affected include joins]`,
    read: (parts) => ({ kind: parts[0]!.kind === 'condition' ? 'except' : 'exclude' }),
    examples: { 'il tpl non aderisce': 'exclude', 'lo sciopero non riguarda la metro': 'exclude' },
  },
  {
    name: "another trade's guarantee",
    pattern:
      '(guarantee [neutral]* otherTrade unknown? | (?<=^ | [STOP comma dash open] | range and) [otherTrade offices] guarantee) (?=$ | [STOP comma dash close] | colon? [WHO])',
    read: as('remark'),
    examples: { 'dalle 9 alle 12 e (garantiti gli scuolabus) dalle 15 alle 18': 'remark' },
  },
  {
    name: 'a stop between a subject and its hours',
    pattern: 'stop (?=[colon range]) (?<=[wholeDay dayLength] [COMMA STOP colon]+ [IDLE WHO]* [WHO] stop)',
    read: as('colon'),
    examples: { '24 ore - metro. dalle 9 alle 13': 'colon' },
  },
  {
    name: 'an aside on which staff are included',
    pattern: 'open (?=[^close]* include) [neutral staff offices operating include and]+ close',
    read: as('remark'),
    examples: { 'metro (uffici compresi) dalle 9 alle 13': 'remark' },
  },
  {
    name: 'a promise about another trade',
    pattern: `(?<=^ | [STOP comma dash open]) (?=${PROMISE}* otherTrade) ${PROMISE}* guarantee ${PROMISE}* (?=$ | [STOP close])`,
    read: (parts) =>
      meaningsOf(parts, 'mode').every(({ entry }) => entry === ALL_TRANSPORT) ? { kind: 'remark' } : null,
    examples: { 'dalle 9 alle 13. per gli scuolabus sarà garantita la corsa del mattino': 'remark' },
  },
  {
    name: 'a ban on overtime',
    pattern: `overtime ([IDLE overtime turn]* (and? overtime | for [dayLength wholeDay] | and? [date period] | (?<=[date period stray]) [COMMA] [date period stray] | range))*`,
    // Undated hours may be the strike's own.
    read: (parts) =>
      meaningsOf(parts, 'range').every(({ from, to }) => from?.date && to?.date)
        ? { kind: 'remark' }
        : { kind: 'stray' },
    examples: { 'dalle 9 alle 13; blocco dello straordinario dal 2/3 al 31/3': 'remark' },
  },
  {
    name: 'the usual formula',
    pattern: `(respect | [with exclude except] [IDLE]{0,3} guarantee | guarantee (?=${FEW} respect)) ([IDLE]{0,4} [respect guarantee band]){0,4}`,
    read: as('respect'),
    examples: {
      'nel rispetto delle fasce di garanzia': 'respect',
      'escluse le fasce garantite': 'respect',
      'garantiti i servizi minimi': 'respect',
    },
  },
  {
    name: 'excepted hours',
    pattern: '[exclude except] (?=[band neutral chatter colon for arrangement open]* range)',
    read: as('guarantee'),
    examples: { '24 ore tranne dalle 6 alle 9': 'guarantee' },
  },
  {
    name: 'excluded for striking on another day',
    pattern:
      '(?<=[exclude except] ([^HOURS STOP] | date)+) ([which open] [strike neutral takesPart TO]* otherDay [for TO date otherDay]* close? | open strike [IDLE]{0,4} date close) (?=$ | [STOP COMMA])',
    // "Dove già proclamato" picks some places.
    read: (parts) => (parts[0]!.key === 'dove' ? null : { kind: 'affected' }),
    examples: { 'escluso il tpl che sciopererà in altra data': 'affected' },
  },
  {
    name: 'another day, of nobody who is excluded',
    pattern: 'otherDay',
    read: as('condition'),
    examples: { 'esclusi i voli già previsti': 'condition' },
  },
  {
    name: 'the day of the vote or strike for which some are excluded',
    pattern: `[date period stray] (?<=${CUE} [^STOP]* affected [^STOP range length dayLength wholeDay]*) (?![^STOP]* ${CLOCK})`,
    read: as('unknown'),
    examples: { '24 ore, esclusi i comuni interessati dalle elezioni del 14/3': 'unknown' },
  },
  {
    name: 'a reason',
    pattern: `for? because [IDLE WHO because affected condition union and date period takesPart]* (?<![and for]) | which [takesPart] [IDLE]* date (?![IDLE]* [HOURS])`,
    read: (parts) => ({
      kind: 'reason',
      namesSomeone: parts.some((part) => saysWho(part) && part.kind !== 'unknown'),
    }),
    examples: { 'per il rinnovo del contratto': 'reason', 'in quanto precettato': 'reason' },
  },
  {
    name: 'another union joins',
    pattern:
      '(joins [IDLE unknown include]*)? union (mode? [IDLE unknown COMMA]{0,4} union)* mode? ([neutral unknown]* joins)? unknown* | joins ([IDLE include]* unknown+)?',
    read: as('joiner'),
    examples: { 'aderisce il sindacato Esempio': 'joiner', 'adesione della Cub Trasporti': 'joiner' },
  },
  {
    name: 'someone else strikes too',
    pattern: 'takesPart include unknown+ | include unknown+ [IDLE]{0,3} [takesPart remark]',
    read: as('joiner'),
    examples: { '24 ore; sciopera anche Esempio': 'joiner' },
  },
  {
    name: 'a unit with its name',
    pattern: `unit ${NAME}`,
    read: (parts) => ({ kind: 'unit', limit: namedUnit(parts) }),
    examples: { 'deposito di Tor Sapienza': 'unit' },
  },
  {
    name: 'a garage with its name',
    pattern: `garage (${NAME} (([comma and] ${NAME}){2,} (?=$ | [STOP colon HOURS]))?)?`,
    read: (parts) => ({ kind: 'mode', entry: { ...SURFACE_ROUTES, limit: namedUnit(parts) } }),
    examples: { 'capolinea di via Esempio': 'mode', 'rimesse di Acilia, Tor Vergata e Magliana': 'mode' },
  },
]
