// The words that the reader knows. Entries are compared by stem, so one gender and number stands for all,
// and fillers inside a phrase are optional: "fine servizio" also reads "fine del servizio".
import { LOCAL_MODES, MODES, type Mode, type Network } from '@/lib/strikes/model'

/** Articles and prepositions that carry no meaning of their own. */
export const FILLERS = `il lo la l i gli le un una uno di d in nel nell nella nello nei nelle negli su sul sull sulla
  sui sulle con ai agli allo presso quello quella quelli quelle circa anche inoltre altresì comunque pertanto si è ( ) [ ] " ' ’ ‘ “ ” :`

/** "Of the": a filler too, but one that marks the number after it as a date. */
export const OF_THE = 'del dell della dello dei degli delle derl dek'

/** A full stop after one of these, or after a single letter, ends no sentence. */
export const ABBREVIATIONS =
  'vv ff serv lav escl trasp ferr coop art min pers soc dip div prov az dir reg sett op ex ca'

export const MONTHS =
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre'

export const NUMBER_WORDS: Record<string, number> = {
  due: 2,
  tre: 3,
  quattro: 4,
  sei: 6,
  otto: 8,
  dodici: 12,
  ventiquattro: 24,
  quarantotto: 48,
}

/** Words that shape a sentence. */
export const CUES = {
  from: 'dalle, dalla, dall, dale, dallle, dalel, dalleore, dal, da, dopo, a partire, a decorrere, tra, inizierà, decorrenza',
  to: 'alle, alla, all, ale, allle, alel, alleore, al, a, ad, fino, sino, terminerà',
  hour: 'ore, ora, h, or',
  minutes: 'minuti',
  and: 'e, ed, oltre, oltre a, oltre alle, oltre al, nonché, ovvero, o, oppure',
  for: 'per, relativamente a, relativamente al, limitatamente',
  whereas: 'mentre, invece',
  start: 'inizio',
  end: 'fine, termine, chiusura',
  serviceStart: 'inizio servizio, inizio serv, inizio turno, inizio giornata, inizio esercizio, prima corsa',
  serviceEnd: `fine servizio, fine serv, fine turno, fine esercizio, termine servizio, termine serv, termine turno,
    termine esercizio, ultima corsa, cessato servizio, f s`,
  midnight: 'mezzanotte, fine giornata, termine giornata',
  noon: 'mezzogiorno',
  day: 'giorno, data, lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica',
  nextDay: 'giorno successivo, giorno seguente, giorno dopo',
  previousDay: 'giorno precedente, giorno prima, sera precedente',
  wholeDay: 'intera giornata, giornata intera, tutta giornata, intero giorno, tutto giorno',
  shift: `intero turno, intera prestazione, turno lavoro, prestazione lavorativa, ogni turno, mezzo turno,
    metà turno, mezza giornata, straordinario, prestazioni straordinarie`,
  guarantee: `garanzia, garantito, garantendo, garantire, assicurato, fasce protette, fasce orarie protette,
    fasce tutelate, fasce rispetto, rispetto fasce, salvaguardia, servizi minimi, servizio regolare, regolarmente,
    effettuate corse, corse effettuate, corse saranno effettuate, servizio effettuato, servizio sarà effettuato,
    servizio attivo, servizio sarà attivo, circoleranno`,
  not: 'non, senza, nessuna',
  exclude: `escluso, escl, esclusione, escludono, escludendo, eccezione, ad eccezione, a eccezione, ad esclusione,
    a esclusione, eccetto, tranne, salvo, esonerato, esentato, esente, non riguarda, non interessa, non interesserà,
    non coinvolge, non aderisce, non aderiscono, non partecipa, non partecipano, non interessato, non coinvolto,
    revocato per, revocato per solo,
    revocato limitatamente`,
  include: 'compreso, incluso',
  because: `quanto, poiché, perché, a seguito, come, causa, a causa, concomitanza, rarefazione, precettazione,
    motivi, ottemperanza`,
  affected: 'già, interessato, coinvolto, colpito, oggetto',
  reduced: 'ridotto, riduzione, rimodulato',
  insteadOf: 'anziché, luogo, inizialmente, originariamente',
  which: 'che, cui, quale',
  strike: 'sciopero, scioperano, sciopererà, astensione, fermo',
}
export type Cue = keyof typeof CUES

/** Words that say nothing about who strikes. */
export const NEUTRAL = `personale, pers, lavoratori, lavoratrici, lav ri, lav, dipendenti, addetti, settore, comparto,
  aziende, società, imprese, servizio, serv, attività, intero, seguenti, gruppo, spa, srl, s r l, s p a, area, ambito,
  regione, provincia, città, città metropolitana, comune, bacino, utenza, territorio, sedi, territoriale, livello,
  articolazione, articolato, oraria, fascia, modalità, concordata, decise, diverse, previste, aziendale, accordi,
  rispetto, fatte, sono, sarà, saranno, verrà, verranno, viene, resta, restano, ogni, ciascun, lavoro,
  lavorativa, pubblico, privato, categorie, passeggeri, viaggiatori, operante, impiegato, durata, nazionale, stesso,
  limitato, prime, ultime, turno, regolamento, appartenenza, ccnl, riguarda, concerne, tutto, giornata,
  singolo, proprio, programmato, diurno, varie, locale, relativo, effettuato, svolgerà, proclamato, soc, az, sett, reg, prov, dip`

export type ModeWords = {
  words: string
  modes: Mode[]
  network?: Network
  /** Gives way to a more exact word of the same clause, and never adds a mode to a strike. */
  vague?: true
  /** Only some of its mode's services, so that excluding it leaves the mode on strike. */
  partial?: true
}

export const MODE_WORDS: ModeWords[] = [
  {
    modes: ['train'],
    words: `ferroviario, ferrovie, treni, trasporto ferroviario, circolazione ferroviaria, tpl ferroviario,
      ferroviarie tpl, ferroviarie trasporto pubblico locale, ferroviario merci e viaggiatori, trasp ferroviario`,
  },
  {
    modes: ['train'],
    partial: true,
    words: 'linee vesuviane, linee flegree, circumvesuviana, cumana, metromare, trenino',
  },
  { modes: ['metro'], words: 'metro, metropolitana, metroferro, metroferroviario' },
  {
    modes: ['bus'],
    words: 'bus, autobus, automobilistico, autolinee, gomma, filobus, trasporto automobilistico',
  },
  {
    modes: ['tram'],
    words: 'tram, tranvia, tramvia, tranviario, tramviario, metrotranviario, metro tranviario',
  },
  { modes: ['flight'], words: 'aereo, aero, trasporto aereo, trasporto aero, trasp aereo' },
  {
    modes: ['ferry'],
    words: 'marittimo, trasporto marittimo, trasp marittimo, traghetto, navigazione, vaporetti',
  },
  { modes: ['taxi'], words: 'taxi, tassisti' },
  {
    modes: LOCAL_MODES,
    words:
      'tpl, t p l, trasporto pubblico locale, trasporto locale, trasporto pubblico, pubblico locale, trasp pubblico locale, autoferrotranvieri',
  },
  { modes: ['flight'], vague: true, words: 'voli, da e per, aeroporto, aeroportuale' },
  { modes: ['bus', 'tram'], vague: true, words: 'superficie, rimessa, capolinea' },
  { modes: ['metro', 'train'], vague: true, words: 'ferro' },
  { modes: [...MODES], vague: true, words: 'trasporti' },
  { modes: LOCAL_MODES, vague: true, network: 'urban', words: 'urbano, suburbano' },
  {
    modes: ['bus'],
    vague: true,
    network: 'interurban',
    words: 'extraurbano, extra urbano, interurbano, provinciale',
  },
  { modes: ['bus'], vague: true, network: 'funicular', words: 'funicolare' },
]

/** Words for who strikes, other than modes, companies and places. */
export const GROUPS = {
  otherTrade: `vvf, vv f, vv ff, vvff, vigili fuoco, autostrade, autostradale, sanità, sanitario, ssn, medici, scuola,
    istruzione, università, igiene ambientale, ministeri, elicotteri, merci, trasporto merci, merci rotaia, merci gomma,
    trasporto merci rotaia, trasporto merci gomma, ferroviario merci, trasporto ferroviario merci, cargo, logistica,
    appalti, appalti ferroviari, autonomie locali, enti locali, polizia, credito, elettrico, telecomunicazioni,
    trasporto scolastico, portuali`,
  offices: `impianti fissi, officine, uffici, amministrativo, normalista, non turnista, non viaggiante, biglietterie,
    impiegatizio, call center, magazzini, manutenzione, operai, giornaliero`,
  operating: `viaggiante, turnista, personale linea e, personale mobile, esercizio, movimento, guida, conducenti,
    macchinisti, circolazione, agenti stazione, agenti linea, macchina, bordo, capitreno, equipaggi`,
  remainingStaff: 'restante personale, rimanente personale, altro personale, resto personale',
  everyoneElse:
    'altri settori, restanti settori, rimanenti settori, altre categorie, restanti categorie, altri comparti',
  crew: 'navigante, piloti, assistenti volo',
  part: 'solo, soltanto, esclusivamente, deposito, reparto, divisione, unità, terra, front line, autisti, appalto',
  line: 'linea',
}
export type Group = keyof typeof GROUPS

/** Words long and telling enough to be recognised with one letter wrong. */
export const TYPO_TARGETS = `servizio giornata garanzia garantite termine esclusione personale ferroviario extraurbano
  trasporto metropolitana marittimo sciopero viaggiante`
