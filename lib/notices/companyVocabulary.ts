// The Italian of a row's sector tags and company field. Words are written without accents, and match whole.

export const SECTOR_TAGS = {
  rail: /ferroviario|ferrovie/,
  local: /trasporto (?:pubblico )?locale|\btpl\b|autoferro/,
  air: /\baere[oi]\b/,
  sea: /marittim/,
  taxi: /\btaxi\b/,
  general: /\bgenerale\b/,
  multi: /plurisettoriale/,
  transport: /plurisettoriale trasporti/,
  contractors: /appalti ferroviari/,
  guards: /vigilanza|pulizie/,
}

/** The calendar's other sectors. A tag that is in neither list may be a new name for transport. */
export const OTHER_SECTOR_TAGS =
  /merci(?! e (?:persone|passegger|viaggiator))|elicotteri|(?:sicurezza|soccorso) stradale|elettric|energia|\bgas\b|\bacqua\b|carburanti|regioni|ministeri|enti pubblici|fiscali|fuoco|sanit|farmac|igiene|funerario|scuola|istruzione|universita|ricerca|avvocati|magistrati|poste|credito|telecomunicazioni|radio|metalmeccanici|bonifica|non partecipanti/

/** What each word says about a company. `*` stands for any of the endings -o, -a, -i and -e. */
export const TRAIT_WORDS = {
  // Words that name no one firm, and so begin a phrase for many.
  many: `aziende, imprese, compagnie, istituti, gestori, operatori, esercenti, vettori, compart*, settor*,
    categori*, vari*, intero, intera, ditte, asstra, anav, agens, assaereo, confitarma, assarmatori`,
  all: 'tutt*, ogni',
  private: 'privat*',
  ownership: 'pubblic*, cooperativ*',

  // Whole sectors.
  rail: 'ferroviari*, trasport* ferroviari*, ferrovieri',
  local: `tpl, trasport* pubblic* local*, trasport* local*, trasporto pubblico, autoferrotranvieri,
    autoferrotramvieri, autoferrotranviari*, internavigatori`,
  air: 'aere*, trasport* aere*',
  sea: 'marittim*, trasport* marittim*, armatoriali',
  taxi: 'taxi, tassisti',
  transport: 'trasport*',

  // What a firm does.
  railway: 'ferrovi*, ferrotramviaria, ferrovienord, fnm, treni',
  boats: 'navigazione, traghett*, vaporetti, alilaguna, navigarda',
  airline: `air, airline, airlines, airways, aerolinee, linee aeree, navigant*, piloti, assistenti volo,
    alitalia, cityliner, meridiana, blue panorama`,
  passengers: 'viaggiatori, passeggeri, persone',
  support: `handling, handler, handlers, ground, gh, security, sicurezza, vigilanza, pulizi*, cleaning,
    multiservizi, facility, appalt*, indotto, catering, ristorazione, sala blu, sale blu, rimorchiatori,
    rimorchio, ormeggiatori, dussmann, gloser, miorelli, fidente, b&b, coopservice, rekeep, manutencoop,
    elior, romeo gestioni, ferservizi, securpol, sicuritalia, italpol, cosmopol, sers, dnata`,
  port: 'porto, porti, portual*, adsp, terminal, aeroport*, aeroportual*, airport, airports',
  freight: `cargo, merci, freight, logistic*, logistics, spedizioni, intermodal*, shunting, container,
    autotrasporto, elicotteri, helicopters, elisoccorso, autostrade, retail, duty free, scuolabus`,
  freightFirm: `mercitalia, mercitalia shunting terminal, fs logistix, terminali italia, db cargo,
    sbb cargo, rail cargo, rail traction, captrain, medway, gts rail, ermes rail, evm rail, logyca,
    serfer, inrail, hupac, tx logistik, dinazzano, fedex, federal express, dhl, ups, tnt, poste, amazon, alha, bcube, mle, mle bcube, avincis,
    babcock, airest, lagardere, autogrill, chef express, dufry, dufrital, mychef, my chef`,
  otherTrade: `pubblico impiego, pubblica amministrazione, pubbliche amministrazioni, enti locali,
    funzioni locali, funzioni centrali, scuol*, istruzione, universita, ricerca, sanita, sanitari*,
    industri*, industrial*, terziario, commercio, turismo, credito, metalmeccanic*, igiene ambientale,
    terzo settore, chimic*, tessil*, edil*, edilizia, agricol*, agricoltura, alimentar*, agroalimentar*,
    manifatturier*, artigianato, bancari*, assicurativ*, elettrico, energia, telecomunicazioni, ministeri,
    statali, scolastic*, vigili fuoco, sociali, petrolchimic*, farmaceutic*, siderurgic*, gomma plastica, afam`,

  // Words that add to the name before them.
  division: `divisione, direzione, deposito, depositi, reparto, impianto, impianti, officina, officine,
    sede, bacino, unita, manutenzione, bordo, macchina, cabina, metro, metropolitana, superficie, acc, druo`,
  neutral: `il, lo, la, l, i, gli, le, a, al, alla, ai, in, nel, nei, nella, nello, nelle, su, per, con,
    che, o, azienda, impresa, compagnia, istituto, gestore, operatore, esercente, vettore, societa, gruppo,
    personale, lavoratori, lavoratrici, dipendenti, addetti, lavoro, aree, produttiv*, livello, nazional*,
    regional*, provincial*, local*, territorio, regione, provincia, italia, operanti, svolgono, attivita,
    associate, indirizzo, scalo, servizi*, automobilistici, urban*, extraurban*, figli, c, co, affini,
    lago, laghi, maggiore, garda`,
  legalForm: 'spa, srl, scarl, scpa, snc, ltd, limited, dac',
}

/** From one of these words to the next joint, the field names those who do not strike. */
export const EXCLUSION =
  /\b(?:(?:ad? |con |fatta )?(?:esclusione|eccezione)|esclus[oaie]|eccetto|tranne|non)\b.*?(?=[,;|+/()\n]|\s(?:[-–&]|ed?)\s|$)/gi

/** Beside a firm, "aziende consorziate" are its own partners. */
export const PARTNERS =
  /consor|consoci|gruppo|\b[ar]ti\b|facenti capo|satellit|associat|controllat|collegat|partecipat|affiliat|affida|socie\b|appaltatric|subappalt|subconcess|partner/i

/** "Aziende del gruppo Esempio" holds its firm too. */
export const NAMED_GROUP = /\bgruppo\s+\w|consorzi(?:o|at)/i

/** "Compagnia Trasporti Pubblici" is a firm, though it has no word of its own. */
export const ONE_FIRM = /^\s*(?:azienda|compagnia|societ\S+) (?:\w+ale )?trasporti\b/i

/** What may stand between two companies. The first that fits is taken. */
export const JOINTS = {
  list: /[,;:|+•\n/]|\be\/o\b|\b(?:nonch[eéè]['’]?|compres[oaie]|inclus[oaie]|anche|tra cui)(?=\s)/,
  and: /\sed?\s(?=\S)/,
  aside: /[()[\]]|\s[-–—]|[-–—]\s/,
  /** As common inside one name as between two. */
  weak: /\s&\s|[-–—]/,
}

/** A name that holds a joint of its own, as "Caronte & Tourist" does. */
export const JOINED_NAME = /&|\se\s/i

/** Also the end of a longer word: "Lufthansacargo". */
export const FREIGHT_ENDING = 'cargo'
