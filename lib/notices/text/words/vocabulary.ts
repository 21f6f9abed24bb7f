// The words that the reader knows. Entries are compared by stem, so one gender and number stands for all,
// and fillers inside a phrase are optional: "fine servizio" also reads "fine del servizio".
import { MODES, type Mode, type Network } from '@/constants/modes'
import { LOCAL_MODES, type Limit } from '@/lib/strikes/model'

/** Articles and prepositions that carry no meaning of their own. */
export const FILLERS = `il lo la l i gli le un una uno di d in nel nell nella nello nei nelle negli su sul sull sulla
  sui sulle ai agli allo della dello delle degli dai dagli dallo presso quello quella quelli quelle circa inoltre
  altresì comunque pertanto si è e' ° º ^ & * • " ' ’ ‘ “ ” « » \``

/** Fillers that open an item of its own in a list, and those that say where. */
export const ARTICLES = 'il lo la l i gli le'
export const IN_PLACE = 'in nel nell nella nello nei nelle negli'

/** Nothing ends on one of these, so a comma after it is a slip. */
export const LEADING = `il lo la gli le di nel nella presso della dello delle degli del dell dei dal dall dalle da al all
  alle per con reparto`

/** A comma after one of these is a slip if the word after it makes a phrase: "trasporto, aereo". */
export const PHRASE_OPENERS = 'trasporto trasp appalti inizio fine termine intera fasce giorno alto'

/** A full stop after one of these ends no sentence. */
export const ABBREVIATIONS = `vv ff serv lav fer coop art artt min pers soc socc dip div prov az dir reg sett op
  ex ecc etc ca co gg oo ss nr prot ord amm extraurb urb org sind lun mar mer gio ven sab dom sist adr f g l m n p r s t v`

/** Words that get cut short, anywhere from the bar on: "ferr.", "ferrov.", "ferroviar.". */
export const CLIPPED = `ferr|oviario marit|timo aer|eo aerop|ortuale autostr|adale autofer|rotranvieri autom|obilistico tras|porto
  pub|blico loc|ale app|alti circ|olazione sic|urezza strad|ale port|uale elic|otteri logis|tica rot|aia mod|alita
  terr|itoriale viag|giante navig|ante man|utenzione infr|astruttura ammin|istrativo imp|ianti escl|uso giorn|ata
  prest|azione cons|ultazioni prec|edentemente naz|ionale magg|iori metrop|olitana`

/** Words that differ from another only in their ending, and mean something else. */
export const UNSTEMMED = 'sciopera sciopererà salve salvi prima dalle giorni mezzi metre'

/** No typo is read as one of these. */
export const ACRONYMS = 'dta dtf pdm pdb pv apt ncc dr'

export const MONTHS =
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre'

/** "Mar" could be March too, so Tuesday has no short form. */
export const WEEKDAYS = [
  'domenica, dom',
  'lunedì, lun',
  'martedì',
  'mercoledì, mer',
  'giovedì, gio',
  'venerdì, ven',
  'sabato, sab',
]

export const NUMBER_WORDS: Record<string, number> = {
  due: 2,
  tre: 3,
  quattro: 4,
  cinque: 5,
  sei: 6,
  sette: 7,
  otto: 8,
  nove: 9,
  dieci: 10,
  undici: 11,
  dodici: 12,
  tredici: 13,
  quattordici: 14,
  quindici: 15,
  sedici: 16,
  diciassette: 17,
  diciotto: 18,
  diciannove: 19,
  venti: 20,
  ventuno: 21,
  ventidue: 22,
  ventitré: 23,
  ventiquattro: 24,
  trenta: 30,
  quarantacinque: 45,
  quarantotto: 48,
}

/** What follows an hour: "8 e mezza". */
export const PARTS_OF_AN_HOUR: Record<string, number> = { quarto: 15, mezza: 30, mezz: 30, 'tre quarti': 45 }

/** Words that times and dates are made of. A typo is read as the first entry that it is near. */
export const TIME_WORDS = {
  hour: 'ore, ora, h, hh',
  from: 'dalle, dalla, da, a partire, a decorrere, decorrenza',
  to: 'alle, alla, fino, sino',
  ofThe: 'del, dell, dei',
  after: 'dopo',
  onwards: 'poi, avanti',
  fromDay: 'dal, dall',
  toDay: 'al, all',
  at: 'a, ad',
  between: 'tra, fra, compresa tra, compresa fra',
  minutes: 'minuti, min',
  start: 'inizio, inizierà, avrà inizio, apertura',
  end: 'fine, termine, terminerà, chiusura, conclusione',
  serviceStart: `inizio servizio, inizio serv, inizio giornata, inizio esercizio, inizio corse, prima corsa,
    apertura servizio, avvio servizio, i.s`,
  serviceEnd: `fine servizio, fine serv, fine esercizio, fine corse, termine servizio, termine serv, termine esercizio,
    termine corse, ultima corsa, cessato servizio, chiusura servizio, conclusione servizio, f.s`,
  shiftStart: 'inizio turno, inizio prestazione',
  shiftEnd: 'fine turno, termine turno, fine prestazione',
  midnight: 'mezzanotte, fine giornata, termine giornata',
  noon: 'mezzogiorno',
  morning: 'mattina, mattinata, mattutino, antimeridiano',
  afternoon: 'pomeriggio, pomeridiano',
  evening: 'sera, serata, serale',
  night: 'notte',
  day: 'giorno, giorni, giornata, data, gg',
  nextDay: `giorno successivo, giorno seguente, giorno dopo, giornata successiva, giornata seguente, giornata dopo, indomani, secondo giorno,
    mattina successiva, mattino seguente, mattino dopo, sera successiva, notte successiva`,
  previousDay: 'giorno precedente, giorno prima, giorno antecedente, sera precedente, sera prima, vigilia',
  sameDay: 'stesso giorno, giorno stesso, medesimo giorno, giorno sciopero, primo giorno',
  wholeDay: `intera giornata, giornata intera, tutta giornata, intero giorno, tutto giorno, giornata completa,
    intera durata giornata, intero arco giornata, intero servizio giornaliero`,
  /** Says when only with other words, as in `shift`. */
  turn: 'turno, prestazione, nastro',
  shift: `intero turno, intera prestazione, mezzo turno, metà turno, mezza giornata,
    turno mattutino, turno pomeridiano, turno notturno, turno mattina, giornata lavorativa, orario lavoro,
    intero orario`,
  overtime: 'straordinario, supplementare, reperibilità',
  /** Of a shift or a service, or else of staff who work office hours. */
  daily: 'giornaliero',
  /** Says something about time that the reader cannot put on a clock. */
  stray: `notturno, oltranza, tempo indeterminato, domani, settimana, weekend, festivi, feriali, proroga, prorogato,
    prorogabile, prolungamento, prolungato, protrarsi, anticipato, posticipato, ore punta`,
  arrangement: `modalità, articolazione, articolato, orario, orari, articolarsi, da articolarsi, da articolare, suddiviso,
    ripartito, da intendersi, da intendersi come`,
  /** After another mode, it is local transport. */
  locally: 'locale',
  local: `territoriale, territorialmente, localmente, aziendale, diverse, differenti, differenziate, variabili,
    definire, stabilire, comunicare, concordare, definirsi, stabilirsi, non comunicate, non specificate,
    non indicate, non definite, non precisate, non pervenute`,
}

/** Words that shape a sentence. */
export const CUES = {
  and: 'e, ed, oltre, oltre a, oltre alle, oltre al, nonché, ovvero, o, oppure, sia, né, più, +',
  for: `per, relativamente a, relativamente al, relativamente alle, per quanto riguarda, per quanto concerne,
    per quanto attiene`,
  with: 'con',
  colon: 'ossia, cioè, ovverosia, vale a dire, precisamente, e precisamente',
  whereas: 'mentre, invece',
  which: 'che, cui, quale, dove',
  /** Picks some of what was just named. */
  condition: 'se, qualora, ove, laddove, purché, quando, già, ma, però, parzialmente, parte, eventuale',
  only: 'solo, sola, soli, sole, soltanto, solamente, esclusivamente, unicamente, limitatamente',
  every: 'tutto, ogni, ciascun, intero, qualsiasi, qualunque',
  not: 'non, senza, nessuna, nessun, alcuna esclusione, neppure, nemmeno, neanche, niente, mai, assenza, no',
  guarantee: `garanzia, garantito, garantendo, garantire, garantisce, garantiranno, assicurato, assicurando, protette,
    tutelate, fasce tutela, fasce servizio, fasce garantite, fasce garanzia, fasce rispetto, regolare, regolarmente, effettuate corse, corse effettuate, corse saranno effettuate,
    servizio effettuato, servizio sarà effettuato, servizio attivo, servizio sarà attivo, circolano, circoleranno,
    circolerà, funzionerà, funzionante`,
  /** The usual formula, which says that some guarantee holds and not which. */
  respect: `rispetto, rispettando, rispettate, osservanza, salvaguardia, salvaguardando, salvaguardate, salve, salvi,
    fuori fasce, fuori dalle fasce, al fuori fasce, fatto salvo, fatte salve, fatti salvi, ferme restando,
    servizi minimi, servizi essenziali, servizi pubblici essenziali,
    servizi indispensabili, prestazioni indispensabili, prestazioni minime, minimi, essenziali, indispensabili`,
  band: 'fascia, fasce orarie, finestre',
  exclude: `escluso, esclusione, esclude, escluderà, escludono, escludendo, escludere, esonerato, esonero, esentato, esente, esenzione,
    stato escluso, stato revocato per, a esclusione, ad esclusione, fatta esclusione, sola esclusione, unica esclusione, esclusione totale,
    totale esclusione, revocato per, revocato limitatamente, revoca per, sospeso per`,
  /** Like `exclude`, but after another exclusion it takes some of that back. */
  except: `eccezione, ad eccezione, a eccezione, fatta eccezione, eccezion fatta, sola eccezione, unica eccezione, eccetto,
    eccetto che, eccettuato, tranne, tranne che, salvo, fuorché`,
  include: 'compreso, ivi compreso, incluso, inclusione, anche',
  takesPart: `sciopera, sciopererà, scioperano, sciopereranno, riguarda, riguarderà, riguardante, interessa, interesserà,
    coinvolge, coinvolgerà, coinvolto, partecipa, partecipano, parteciperà, si applica, esteso`,
  /** "Affected by", which opens a reason, or with "not" an exclusion. */
  affected: `interessato, colpito, oggetto, già interessato, già coinvolto, già oggetto, già sciopero, già colpito,
    per quale già, per cui già, per elezioni, per consultazioni, per ballottaggio, per referendum, per franchigia`,
  /** Why some are excluded: they strike on another day. */
  otherDay: `differito, stato differito, rinviato, stato rinviato, altra data, già proclamato, già stato proclamato,
    già previsto, già effettuato`,
  joins: 'aderisce, aderiscono, aderirà, adesione, aderente, aderito, associa, si unisce',
  union: `sindacato, sindacale, sigla, organizzazione, oo ss, os, ooss, confederazione`,
  because: `quanto, poiché, perché, a seguito, seguito, come, causa, a causa, concomitanza, concomitante, rarefazione,
    precettazione, precettato, motivi, motivazione, ottemperanza, contro, protesta, protestare, sostegno, solidarietà,
    rinnovo, vertenza, indetto, proclamato da, proclamato dal, proclamato dalla, proclamato dalle, richiesta, invito,
    indicazione, adeguamento, accoglimento, recepimento, considerazione, stante, rispetto regola, rispetto intervallo,
    rispetto rarefazione, rispetto franchigia`,
  law: `legge, art, artt, articolo, comma, co, n, nr, delibera, decreto, ordinanza, ord, nota, prot, protocollo, accordo,
    regolamentazione, normativa, proclamato, proclamazione, comunicato, comunicazione, provvedimento,
    a seguito ordinanza, seguito all ordinanza, come da ordinanza, ottemperanza all ordinanza, per effetto ordinanza,
    differito dal, rinviato dal`,
  reduced: 'ridotto, stato ridotto, riduzione, rimodulato',
  insteadOf: 'anziché, luogo, inizialmente, originariamente',
  strike: `sciopero, astensione, fermo, agitazione, azione, stop, blocco, astensione dal lavoro, sciopero regionale,
    sciopero provinciale, avrà luogo, asterrà, asterranno, astiene, astengono, fermerà, fermeranno`,
}

export const UNION_NAMES = `cgil, cisl, uil, ugl, usb, cub, cobas, orsa, sgb, faisa, cisal, confsal, fast, filt, fit, uilt,
  uiltrasporti, adl, usi, confail, slai, unicobas, rsu`

/** Trenitalia's regional divisions, which notices name without the company. */
export const TRENITALIA_DIVISIONS =
  'dor, dtr, dbr, direzione operativa regionale, direzione business regionale'

/** Words for who strikes, other than modes and names. */
export const GROUPS = {
  otherTrade: `vvf, vv f, vv ff, vvff, vigili fuoco, corpo nazionale, autostrade, autostradale, sanità, sanitario, ssn,
    medici, infermieri, ospedali, farmacie, scuola, istruzione, università, ricerca, igiene ambientale, igiene urbana,
    rifiuti, ministeri, funzioni centrali, funzioni locali, pubblico impiego, pubblica amministrazione, elicotteri, merci,
    trasporto merci, merci rotaia, merci gomma, trasporto merci rotaia, trasporto merci gomma, autotrasporto, cargo,
    logistica, appalti ferroviari, autonomie locali, regioni autonomie locali, regioni e autonomie locali, enti locali,
    camere commercio, polizia, polizia locale, polizia municipale, credito, banche, poste, postale, elettrico, energia,
    petrolio, gas, acqua, carburanti, benzinai, telecomunicazioni, giustizia, commercio, turismo, industria,
    metalmeccanici, trasporto scolastico, scolastico, scuolabus, trasporto funebre, meteo, soccorso stradale, anas, sicurezza stradale,
    circolazione e sicurezza stradale, ncc, noleggio con conducente, disabili, diversamente abili, studenti, alunni,
    agricoltura, forze ordine`,
  offices: `impianti fissi, impianti, normalista, call center, centralino, magazzini, infrastruttura, operai, meccanici, lavaggisti,
    indiretto, tecnico, staff, parcheggi, sosta, ausiliario, ausiliari traffico, verificatori, servizi interni, interno,
    personale fisso, sedentario, turni fissi, vendita, vendita e assistenza, assistenza clienti, assistenti alla clientela,
    centri servizi al cliente`,
  operating: `viaggiante, turnista, turnificato, mobile, pdm, pdb, pv, esercizio, movimento, guida,
    conducenti, autisti, macchinisti, circolazione, operatori esercizio, macchina, bordo,
    capitreno, equipaggi, operativo, condotta, turni rotativi, personale h 24, operativo h 24, turnista h 24`,
  /** Joins staff to the running of services, or with "not" parts them from it. */
  linked:
    'legato, collegato, connesso, addetto, adibito, assegnato, strumentale, nesso, strumentalità, direttamente, afferente',
  remainingStaff: `restante personale, rimanente personale, altro personale, resto personale, personale restante,
    restanti lavoratori, altri lavoratori, altri dipendenti, restanti dipendenti`,
  everyoneElse: `altri settori, restanti settori, rimanenti settori, altre categorie, restanti categorie, altri comparti,
    altri servizi, restanti servizi, rimanenti servizi, altre linee, restanti linee, resto rete, resto servizio,
    altri mezzi, altri, tutto resto, altrove, altre città, altre regioni, altri bacini, altre aziende`,
  /** Some of a mode's staff or services. */
  part: `indotto, estero, controllo, portuali, porti, regionale, lunga percorrenza, alta velocità, intercity, frecce, intercontinentali, internazionali,
    charter, business, scarico, carico, dirigenti`,
  /** A unit of a company, whose name may follow. */
  unit: 'appalto, lotto',
  line: 'linea',
  letter: 'b, c, b1',
  some: 'varie, alcune, talune, certe, numerose, molte, servizio ridotto, corse ridotte',
  staff:
    'personale, maestranze, pers, lavoratori, lavoratrici, lav ri, lav, dipendenti, agenti, operatori, dip',
  firms: 'aziende, società, imprese, compagnie, vettori, gestori, soc, socc, az, ditta',
  placeWord: `regione, provincia, città, città metropolitana, area metropolitana, comune, bacino, territorio, isola, zona, zone,
    reg, prov`,
}

/** Those to whom a general strike gives hours of their own. */
export const TRADES_WITH_OWN_HOURS =
  /\b(?:vv|vigili|corpo|autostrade\b|sanit[aà](?!r)|ssn|igiene|(?:altr|restant). (?:settori|categorie|comparti))/i

/** They never share their hours with a mode. */
export const FIREFIGHTERS = /^(?:vv|vigili|corpo)/

/** Any other trade opens a clause with one of these. Right after a mode, it may be its load: "aereo sanitario". */
export const TRADE_HEADING = /(?:personale|lavoratori|settore|comparto)(?!.*(?:merci|cargo))/i

export const NAMED_FIRM =
  /a societ[aà]|\b(?:azienda|s\.?p\.?a|s\.?r\.?l|scarl)\b|autolinee (?!d[ie]\w*\b|in |nel)/i

/** In "ferroviario e marittimo delle merci", both may be freight. */
export const AND_FREIGHT = /^ed? (?:marittimo|aereo|ferroviario|stradale) (?:delle |di )?merci/i

/** Words that stand for modes only in a list of them: "trasporti di terra, aria e mare". */
export const ELEMENTS = new Map<string, Mode[]>([
  ['terra', ['train', ...LOCAL_MODES, 'taxi']],
  ['aria', ['flight']],
  ['acqua', ['ferry']],
])

export type NamedLimit = Exclude<Limit, { kind: 'services' }>

const staff = (...names: (Limit & { kind: 'staff' })['names']): NamedLimit => ({ kind: 'staff', names })

/** More words for who strikes, with what a strike that is limited to them is called. A unit's name follows it. */
export const LIMIT_WORDS = [
  { kind: 'crew', words: 'navigante', limit: staff('pilots', 'cabinCrew') },
  { kind: 'crew', words: 'piloti', limit: staff('pilots') },
  { kind: 'crew', words: 'assistenti volo, personale cabina', limit: staff('cabinCrew') },
  { kind: 'part', words: 'terra, handling', limit: staff('ground') },
  { kind: 'part', words: 'control room, sala operativa', limit: staff('controlRoom') },
  { kind: 'part', words: 'front line', limit: staff('frontLine') },
  { kind: 'part', words: 'vigilanza, varchi, accesso varchi', limit: staff('security') },
  { kind: 'part', words: 'pulizie', limit: staff('cleaning') },
  { kind: 'operating', words: 'agenti stazione', limit: staff('station') },
  { kind: 'unit', words: 'stazione', limit: staff('station') },
  { kind: 'offices', words: 'biglietterie', limit: staff('ticketOffice') },
  { kind: 'offices', words: 'officine, manutenzione, manutentivo', limit: staff('maintenance') },
  {
    kind: 'offices',
    words: 'uffici, amministrativo, amm vo, amm vi, amministrazione, impiegatizio',
    limit: staff('offices'),
  },
  { kind: 'unit', words: 'deposito, residenza', limit: { kind: 'depot', names: [] } },
  { kind: 'unit', words: 'reparto, divisione, direzione, unità, sede', limit: { kind: 'unit', names: [] } },
  // A garage is a unit of the buses or trams.
  { kind: 'garage', words: 'rimessa', limit: { kind: 'depot', names: [] } },
  { kind: 'garage', words: 'capolinea', limit: { kind: 'terminus', names: [] } },
] as const satisfies { kind: string; words: string; limit: NamedLimit }[]

export const IDLE_WORDS = {
  /** Changes nothing wherever it stands. */
  neutral: `settore, comparto, sett, categorie, servizio, serv, attività, seguenti, gruppo, spa, srl, scarl, area, ambito,
    utenza, passeggeri, viaggiatori, persone, mondo, tipo, tipi, tipologia, genere, forma, natura, sue, loro, civile, collegamenti, pubblico e privato, mezzi, rete, sistema, operante, impiegato, ccnl,
    sono, sarà, saranno, verrà, verranno, viene, vengono, resta, restano, rimane, rimangono, intende, intendono, essere,
    dr, presente, dall astensione, dalla protesta, dall agitazione, dalla mobilitazione,
    dalla proclamazione, ora locale, ora italiana, tutta italia, territorio nazionale, sedi territoriali, appartenente,
    svolgono, competenza, tratti, entrambe giornate, entrambi giorni, esercitano, esercenti, effettuano, gestiscono,
    operano, applicano, cui applica ccnl, suo complesso, sua interezza, sua totalità, merci e passeggeri,
    passeggeri e merci, merci e viaggiatori, viaggiatori e merci, filiera, capitale, sua, ecc, etc, svolge, espletano,
    svolgenti, erogano, eroganti, occupano, rientrante, chi opera, sua globalità, espressamente, interamente, totalmente,
    area contrattuale, relativi al, relativi alle, sia persone che merci, sia merci che persone,
    sia passeggeri che merci, sia merci che passeggeri`,
  national: 'nazionale, italia, italiano, livello nazionale',
  /** Harmless beside hours, but in an exclusion it may pick only some of a mode. */
  chatter: `livello, concordata, decise, definite, stabilite, previste, indicate, fatte, lavoro, lavorativa,
    pubblico, pubbliche, privato, durata, generale, stesso, limitato, prima, prime, ultime, seconda, terza,
    regolamento, appartenenza, proprio, programmato, diurno, relativo, effettuato, effettuarsi, svolgerà, svolgersi,
    collettiva, complessive, consecutive, continuative, totali, pari, corse, partenza, arrivo, montante, smontante,
    vigenti, sensi, base alla, base al, base a, base, secondo, così, nuovo, nuovamente, ancora, ripresa, quindi, successivamente, prefetto, ministro,
    ministeriale, prefettizia, commissione, commissione garanzia, consuete, rispettive, durante, interruzioni,
    predetta, ricadente, via, singolo, ambito provinciale, livello provinciale, ambito regionale, livello regionale,
    mit, ministro trasporti, ministero trasporti, ministro infrastrutture e trasporti,
    ministero infrastrutture e trasporti, partenza capolinea, pendolari, avrà, durerà, decorrerà, effettuerà, attuato,
    fissato, portate a termine, senza decurtazione, ex, smi, pieno, rigoroso, completo, integrale, solare, individuate, vanno,
    maggiore utenza, massima utenza, limitazione, pianificato, sostitutivo, entrata, uscita`,
}

export type PlainKind =
  | keyof typeof TIME_WORDS
  | keyof typeof CUES
  | keyof typeof GROUPS
  | keyof typeof IDLE_WORDS
  | (typeof LIMIT_WORDS)[number]['kind']

export type ModeWords = {
  words: string
  modes: Mode[]
  network?: Network
  /** Gives way to a more exact word beside it, and never adds a mode to a strike. */
  vague?: true
  /** Only some of its mode's services, so that excluding it leaves the mode on strike. */
  partial?: true
  /** Vehicles, of which the next words may pick some, as opposed to a sector. */
  countable?: true
  limit?: NamedLimit
}

const railway = (name: string, words: string): ModeWords => ({
  words,
  modes: ['train'],
  partial: true,
  limit: { kind: 'railway', names: [name] },
})

/** A route or a garage. */
export const SURFACE_ROUTES: ModeWords = { words: '', modes: ['bus', 'tram'], vague: true, partial: true }

export const LOCAL_TRANSPORT: ModeWords = {
  modes: LOCAL_MODES,
  words: `tpl, trasporto pubblico locale, trasporto locale, trasporto pubblico, pubblico locale,
    autoferrotranvieri, autoferrotranviario, autoferrotranvieri e internavigatori, autoferrotranvieri internavigatori,
    mezzi pubblici`,
}

export const LAND_TRANSPORT: ModeWords = {
  modes: ['train', ...LOCAL_MODES, 'taxi'],
  vague: true,
  words: 'terrestre, via terra, trasporti terra, trasporto pubblico terrestre',
}

export const ALL_TRANSPORT: ModeWords = {
  modes: [...MODES],
  vague: true,
  words:
    'trasporti, trasporti in generale, trasporti pubblici e privati, trasporto merci e passeggeri, mobilità',
}

export const MODE_WORDS: ModeWords[] = [
  {
    modes: ['train'],
    words: `ferroviario, ferrovie, trasporto ferroviario, circolazione ferroviaria, tpl ferroviario,
      ferroviarie tpl, ferroviarie trasporto pubblico locale, ferrovieri, ff ss, dtf`,
  },
  { modes: ['train'], countable: true, words: 'treni, convogli' },
  railway('Circumvesuviana', 'linee vesuviane, circumvesuviana'),
  railway('Cumana/Circumflegrea', 'linee flegree, cumana, circumflegrea'),
  railway('Metromare', 'metromare'),
  { modes: ['train'], partial: true, words: 'trenino, trenino verde, fs' },
  { modes: ['metro'], words: 'metro, metropolitana, metroferro, metroferroviario, sotterranea' },
  { modes: ['metro'], partial: true, words: 'people mover, poma' },
  { modes: ['bus'], words: 'automobilistico, autolinee, gomma, trasporto automobilistico, dta' },
  { modes: ['bus'], countable: true, words: 'bus, autobus, pullman, corriere' },
  { modes: ['bus'], partial: true, words: 'filobus, filoviario, navette' },
  { modes: ['tram'], words: 'tranvia, tramvia, tranviario, tramviario, metrotranviario, metro tranviario' },
  { modes: ['tram'], countable: true, words: 'tram' },
  {
    modes: ['flight'],
    words: 'aereo, aero, trasporto aereo, trasporto aero, aviazione, cielo',
  },
  { modes: ['flight'], vague: true, countable: true, words: 'voli, volo' },
  { modes: ['flight'], vague: true, partial: true, words: 'aeroporto, aeroportuale, scalo, apt' },
  {
    modes: ['ferry'],
    words: 'marittimo, trasporto marittimo, navigazione, navale, mare, via mare',
  },
  { modes: ['ferry'], countable: true, words: 'traghetto, vaporetti, navi, aliscafi, battelli' },
  { modes: ['ferry'], vague: true, partial: true, words: 'isole minori, isole maggiori' },
  { modes: ['taxi'], words: 'taxi, tassisti, trasporto pubblico non linea' },
  LOCAL_TRANSPORT,
  { modes: ['bus', 'tram'], vague: true, words: 'superficie' },
  { modes: ['metro', 'train'], vague: true, partial: true, words: 'ferro, rotaia' },
  { modes: ['train', ...LOCAL_MODES], vague: true, words: 'gomma e ferro, ferro e gomma' },
  LAND_TRANSPORT,
  ALL_TRANSPORT,
  { modes: LOCAL_MODES, vague: true, network: 'urban', words: 'urbano, urb, suburbano, cittadino' },
  {
    modes: ['bus'],
    vague: true,
    network: 'interurban',
    words: 'extraurbano, extraurb, extra urbano, interurbano, provinciale',
  },
  { modes: ['bus'], vague: true, network: 'funicular', words: 'funicolare, ascensori, impianti verticali' },
]

/** "To and from" a place. */
export const ROUTE_WORDS = `da e per, da e verso, da o per, da o verso, da / per, da / verso, verso, partenza e arrivo,
  arrivo e partenza, partenza o arrivo, arrivo o partenza, diretti`

/** Names that are everyday words too. They count only in their own notice, or after a word such as "province". */
export const EVERYDAY_NAMES = `fermo massa lodi prato cuneo potenza marche latina lecco trapani asti como tessera ronchi
  caselle palese dolomiti miramare tua net seta sea save cin consulta dat buzz`

/** Firms outside the operator table whose names would read as all of a place's transport. */
export const FIRMS_NAMED_AS_SECTORS =
  /^(?:roma tpl|\S+ (?:trasp(?:orti)?|mobilit[aà])|ferr(?:ovie|ov\.?|\.) ?(?:(?:della )?calabria|emilia.romagna))$/i
