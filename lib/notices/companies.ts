import type { Operator } from '@/constants/operators'
import { memoByKey } from '@/lib/memo'
import type { Codes } from '@/lib/strikes/area'
import { nameWords } from './names'
import { operatorsNamed } from './operatorNames'
import { longestPhrase, noPhrases, phraseNode } from './phrases'

/** What the words of a company's name say about it. Words are compared by their first letters only. */
const TRAIT_WORDS = {
  freight: `cargo, merci, freight, logistica, intermodale, shunting, rail traction, captrain, medway, gts rail,
    mercitalia, dinazzano, fedex, federal express, dhl, ups, tnt, poste, amazon, alha, bcube, container, elicotteri,
    helicopters, avincis, babcock, elisoccorso, autostrade, retail, airest, lagardere, autogrill, chef express,
    duty free, dufry, dufrital, mychef, my chef, scuolabus`,
  passengers: 'viaggiatori, passeggeri',
  support: `handling, ground, gh, security, securpol, sicurezza, sicuritalia, vigilanza, italpol, cosmopol, icts,
    pulizie, cleaning, multiservizi, facility, appalti, appalto, catering, ristorazione, dussmann, gloser, miorelli,
    fidente, b&b, coopservice, rekeep, manutencoop, elior, romeo gestioni, sala blu, sale blu, ferservizi, portuali,
    porti, porto, terminal, rimorchiatori, ormeggiatori, sers, assohandlers`,
  airline: `air, airlines, airways, aerolinee, linee aeree, aeroitalia, alitalia, cityliner, ita, easyjet, ryanair,
    crewlink, wizz, wizzair, vueling, volotea, neos, klm, lufthansa, iberia, british, norwegian, meridiana,
    blue panorama, eurowings, emirates, tap, dat, skyalps, ernest, enav, naviganti, piloti, vettori, compagnie aeree`,
  aviation: 'aereo',
  airport: 'aeroportuale',
  maritime: 'marittimo',
  railway: 'ferrovie, ferrotramviaria, treni',
  boats: 'navigazione laghi, navigazione lago, traghetti, alilaguna',
  transport: 'trasporti',
  otherTrade:
    'pubblico impiego, pubblica amministrazione, scuola, sanità, industria, terziario, metalmeccanici',
}
export type Trait = keyof typeof TRAIT_WORDS

const TELLING_LETTERS = 7
const heads = (words: string[]) => words.map((word) => word.slice(0, TELLING_LETTERS))

const traitPhrases = noPhrases<Trait>()
for (const [trait, phrases] of Object.entries(TRAIT_WORDS)) {
  for (const phrase of phrases.split(','))
    phraseNode(traitPhrases, heads(nameWords(phrase))).value = trait as Trait
}

const STANDS_FOR_MANY =
  /^(?:$|(?:le |tutt. |inter. )|aziende\b|azienda (?:settore|comparto)|societa (?:settore|comparto)|imprese\b|compart|settor|categori|varie\b|autoferrotranvieri$|(?:personale|lavoratori) (?:settore|comparto|aziende|trasporto|tpl$)|(?:servizio )?taxi$|tpl$|trasporto (?:pubblico locale|aereo|ferroviario|marittimo)$)/
const WORD_FOR_EVERYONE =
  /^(?:tutt.|l.|il?|gli|categori.|settor.|compart.|aziende|aree|lavor\w+|pubblic\w+|privat.|cooperativ.|produttiv.|personale|dipendenti)$/

const readName = memoByKey((name: string) => {
  const words = nameWords(name.includes('.') ? name.replace(/\b([a-z])\.(?=[a-z]\b)/gi, '$1') : name)
  const starts = heads(words)
  const traits: Trait[] = []
  for (let at = 0; at < starts.length; at++) {
    const phrase = longestPhrase(traitPhrases, starts, at)
    if (phrase) traits.push(phrase.value)
    else if (words[at]!.includes('cargo')) traits.push('freight')
  }
  const isPhrase = STANDS_FOR_MANY.test(words.join(' '))
  const says = (start: string) => words.some((word) => word.startsWith(start))
  const isPlainlyEveryone =
    words.every((word) => WORD_FOR_EVERYONE.test(word)) && (says('tutt') || says('privat'))
  const isEveryone =
    isPhrase && (isPlainlyEveryone || (says('tutt') && says('privat') && traits.length === 0))
  return { words, traits, isPhrase, isEveryone }
})

export type Company = {
  name: string
  traits: Trait[]
  /** Not a name but a phrase, such as "the companies of the sector". */
  isPhrase: boolean
  /** A phrase for every company of every sector. */
  isEveryone: boolean
  operators: Operator[]
}

export function readCompany(name: string, area: Codes): Company {
  const { words, traits, isPhrase, isEveryone } = readName(name)
  return { name: name.trim(), traits, isPhrase, isEveryone, operators: operatorsNamed(words, area) }
}
