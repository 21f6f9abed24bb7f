// Invented wordings by the kind of misreading, model-labelled before the reader was run on them.
import { AIR, ALL_LOCAL, ATAC, BUSES, GENERAL, RAIL } from '@/tests/support/notices'
import { ANM, ATM, FERRY, GTT, SECTORS, over } from '@/tests/support/wordings'

export const BY_KIND = {
  negation: [
    [
      GENERAL,
      "per l'intera giornata, senza alcuna esclusione per il comparto dei trasporti",
      '+metro 12:00, +train 12:00',
    ],
    [GENERAL, '24 ore. non risultano esclusi né il tpl né le ferrovie', '+metro 12:00, +train 12:00'],
    [GENERAL, 'intera giornata; nessun comparto è esonerato, neppure quello aereo', '+flight 12:00'],
    [GENERAL, 'intera giornata, il trasporto marittimo non deve intendersi escluso', '+ferry 12:00'],
    [GENERAL, "intera giornata, non vale l'esclusione dei trasporti", '+bus 12:00'],
    [
      GENERAL,
      'tutte le categorie senza eccezione alcuna, ivi compresi i trasporti, intera giornata',
      '+metro 12:00',
    ],
    [GENERAL, 'intera giornata, esclusa la sola scuola e non il trasporto pubblico locale', '+metro 12:00'],
    [GENERAL, 'intera giornata, non è compreso il trasporto aereo', '-flight 12:00, +train 12:00'],
    [ATAC, 'intera giornata, le linee della metropolitana non vengono escluse', 'rome-a 12:00 strike'],
    [ATM, "24 ore, non c'è esclusione della metro", 'milan-m1 12:00 strike'],
    [ATM, '24 ore senza il rispetto delle fasce di garanzia', 'milan-m1 16:00 strike'],
    [GTT, 'dalle 9 alle 12 il servizio non è garantito', 'turin-1 10:00 strike, turin-1 16:00 runs'],
  ],
  'a word taken for a name': [
    [
      ALL_LOCAL,
      "dalle 10 alle 14 sull'intero territorio italiano",
      'milan-m1 12:00 strike, rome-a 12:00 strike, rome-a 15:00 runs',
    ],
    [ALL_LOCAL, 'fermo di massa dalle 10 alle 14', 'milan-m1 12:00 strike, turin-1 16:00 runs'],
    [ALL_LOCAL, 'dalle 10 alle 14 per la tua sicurezza', 'rome-a 12:00 strike, rome-a 15:00 runs'],
    [ALL_LOCAL, 'dalle 10 alle 14 contro i turni di potenza ridotta', 'milan-m1 12:00 strike'],
    [ATM, 'dalle 10 alle 14 per la gestione dei turni', 'milan-m1 12:00 strike, milan-m1 19:00 runs'],
    [ATAC, 'dalle 10 alle 14 con presidio in piazza Venezia', 'rome-b 12:00 strike, rome-b 16:00 runs'],
    [
      ALL_LOCAL,
      'dalle 10 alle 14 con corteo nazionale a Bologna',
      'milan-m1 12:00 strike, milan-m1 19:00 runs',
    ],
    [RAIL, 'dalle 10 alle 17 in tutta la rete italiana', '+train 12:00, -train 22:00'],
  ],
  'a partial exclusion': [
    [AIR, 'dalle 11 alle 17 ad eccezione dei voli diretti a Lampedusa e Pantelleria', '+flight 12:00'],
    [AIR, 'dalle 11 alle 17, esclusi i voli umanitari e di emergenza', '+flight 12:00, -flight 22:00'],
    [AIR, 'dalle 11 alle 17 con esclusione dei voli già decollati', '+flight 12:00, -flight 22:00'],
    [RAIL, "dalle 10 alle 17 salvo i treni in corso di viaggio all'inizio dello sciopero", '+train 12:00'],
    [RAIL, 'dalle 10 alle 17, esclusi i treni nazionali', '+train 12:00'],
    [GENERAL, 'intera giornata, esclusi i traghetti per le isole minori', '+ferry 12:00'],
    [
      GENERAL,
      'intera giornata, esclusi metro e autobus della città di Torino',
      'turin-1 10:00 runs, milan-m1 12:00 strike, +bus 12:00',
    ],
    [
      GENERAL,
      'intera giornata ad eccezione di ferrovie, tpl e trasporto marittimo in Campania',
      'naples-1 12:00 runs, rome-a 12:00 strike, +train 12:00, +ferry 12:00',
    ],
    [
      GENERAL,
      'intera giornata, esclusi il trasporto aereo e alcune imprese ferroviarie',
      '-flight 12:00, +train 12:00',
    ],
    [
      GENERAL,
      'intera giornata, escluse talune linee della metropolitana e i taxi',
      '+metro 12:00, -taxi 12:00',
    ],
    [GENERAL, 'intera giornata, escluso il tpl laddove già interessato da altre agitazioni', '+metro 12:00'],
    [GENERAL, 'intera giornata, escluso il personale amministrativo delle ferrovie', '+train 12:00'],
    [
      GENERAL,
      'intera giornata, esclusi il trasporto marittimo e la scuola della regione Sicilia',
      '-ferry 12:00, +bus 12:00',
    ],
    [ATAC, '24 ore, esclusi gli autobus che hanno già lasciato il capolinea', '+bus 12:00'],
    [ATM, '24 ore, esclusa la metropolitana nella tratta extraurbana', 'milan-m2 12:00 strike'],
  ],
  "a joining union's exclusion": [
    [
      GENERAL,
      'intera giornata; si associa la confederazione Esempio, con esclusione del trasporto ferroviario',
      '+train 12:00',
    ],
    [GENERAL, "intera giornata. l'adesione di Sigla Esempio esclude il tpl", '+metro 12:00'],
    [GENERAL, 'intera giornata - hanno aderito Alfa e Beta (escluso il settore aereo)', '+flight 12:00'],
    [
      GENERAL,
      'intera giornata, escluso il trasporto aereo. aderisce Alfa ad eccezione delle ferrovie',
      '-flight 12:00, +train 12:00',
    ],
    [GENERAL, 'intera giornata. per la sola o.s. Esempio sono esclusi i trasporti', '+metro 12:00'],
  ],
  'hours taken for windows': [
    [
      ATM,
      'astensione di 4 ore, garantendo le fasce previste dalla legge, dalle 18.00 alle 22.00',
      'milan-m1 19:00 strike, milan-m1 22:30 runs',
    ],
    [
      ATAC,
      'quattro ore con salvaguardia delle fasce protette: 8.30-12.30',
      'rome-a 10:00 strike, rome-a 14:00 runs',
    ],
    [
      GTT,
      '3 ore, fatte salve le fasce orarie garantite, dalle 9 alle 12',
      'turin-1 10:00 strike, turin-1 16:00 runs',
    ],
    [
      ATM,
      'nel rispetto delle fasce di garanzia, sciopero dalle 9 alle 13',
      'milan-m1 10:00 strike, milan-m1 14:00 runs',
    ],
    [
      ATAC,
      '8 ore, assicurati i servizi minimi, dalle 8.30 alle 16.30',
      'rome-a 10:00 strike, rome-a 21:00 runs',
    ],
    [
      GTT,
      '6 ore nel rispetto delle fasce di garanzia dalle 9 alle 12 e dalle 15 alle 18',
      'turin-1 10:00 strike, turin-1 16:00 strike, turin-1 19:00 runs',
    ],
    [BUSES, 'fuori dalle fasce di garanzia, 4 ore dalle 9 alle 13', '+bus 10:00, -bus 15:00'],
  ],
  'windows taken for hours': [
    [
      GTT,
      'intera giornata, con servizio nelle fasce 6.00-9.00 e 12.00-15.00',
      'turin-1 10:00 strike, turin-1 13:00 guaranteed, turin-1 17:00 strike',
    ],
    [
      ATAC,
      'sciopero di ventiquattro ore (fasce: 5.30/8.30 e 17.00/20.00)',
      'rome-a 12:00 strike, rome-a 18:00 guaranteed',
    ],
    [
      ATAC,
      '24 ore; dalle 5.30 alle 8.30 e dalle 17 alle 20 le corse sono assicurate',
      'rome-a 12:00 strike, rome-a 21:00 strike',
    ],
    [
      GTT,
      'fasce di granzia dalle 6 alle 9 e dalle 12 alle 15',
      'turin-1 10:00 strike, turin-1 13:00 guaranteed',
    ],
    [
      GTT,
      'servizio assicruato dalle 6 alle 9 e dalle 12 alle 15',
      'turin-1 10:00 strike, turin-1 17:00 strike',
    ],
    [BUSES, 'si viaggia solo dalle 6 alle 9 e dalle 13 alle 16', '+bus 10:00, +bus 18:00'],
    [BUSES, '24 ore al di fuori delle fasce 6.30-9.30 e 13.30-16.30', '+bus 11:00, +bus 18:00'],
    [
      BUSES,
      'tutto il giorno eccetto che tra le 6 e le 9 e tra le 13 e le 16',
      '+bus 11:00, +bus 18:00, -bus 14:00',
    ],
  ],
  'days lost': [
    [
      over(2, RAIL),
      'dalle 10.00 di venerdì alle 16.00 di sabato',
      '+train 23:00, +train 1/03:00, +train 1/12:00, -train 1/17:00',
    ],
    [over(2, RAIL), 'dalle ore 10 fino alle ore 16 del giorno seguente', '+train 23:00, +train 1/12:00'],
    [
      over(3, FERRY),
      'dalle 14.00 del 12/03 alle 13.59 edl 14/03',
      '+ferry 1/12:00, +ferry 2/10:00, -ferry 2/15:00',
    ],
    [over(3, FERRY), 'dalle 14 del 12 marzo alle 14 del 14 mazro', '+ferry 1/03:00, +ferry 2/10:00'],
    [over(3, FERRY), '48 ore con inizio alle ore 14.00', '+ferry 1/12:00, +ferry 2/10:00, -ferry 10:00'],
    [over(3, FERRY), 'dalle 6 di venerdì 12 alle 20 di domenica 14', '+ferry 1/23:00, +ferry 2/12:00'],
    [over(2, RAIL), 'dalle 3.00 di ven. 12/3 alle 21.00 di sab. 13/3', '+train 23:00, +train 1/02:00'],
    [over(2, FERRY), 'dalle 8 alle 20 del 12/3', '+ferry 12:00, +ferry 1/12:00'],
    [
      over(3, FERRY),
      'dalle 8 del primo giorno alle 20 del terzo',
      '+ferry 23:00, +ferry 1/12:00, +ferry 2/12:00',
    ],
  ],
  'modes lost': [
    [
      ATM,
      'metropolitana dalle 18 alle 22; per tutti gli altri lavoratori intera giornata',
      '+bus 12:00, +metro 19:00, -metro 12:00',
    ],
    [ATM, 'tram dalle 9 alle 13, resto della rete 24 ore', '+bus 14:00, +metro 14:00, +tram 10:00'],
    [
      GTT,
      'metropolitana e rete urbana e suburbana dalle 9 alle 12',
      '+bus 10:00, +tram 10:00, +metro 10:00, -bus 16:00',
    ],
    [
      ATAC,
      'metro e mezzi di superficie dalle 8.30 alle 12.30',
      '+bus 10:00, +tram 10:00, +metro 10:00, -tram 14:00',
    ],
    [
      ATM,
      'autobus dalle 9 alle 13, metropolitana dalle 18 alle 22',
      '+tram 10:00, +metro 19:00, -metro 10:00',
    ],
    [ATAC, 'metro e linee periferiche dalle 8.30 alle 12.30', '+bus 10:00, +metro 10:00'],
    [ANM, 'funicolari dalle 9 alle 13; altri servizi dalle 11 alle 15', '+metro 14:00, +bus 14:00'],
  ],
  "another trade's hours": [
    [
      GENERAL,
      'intera giornata. vigili del fuoco: dalle 8 alle 14 - trasporto pubblico locale: orari stabiliti localmente',
      '+metro 21:00, -metro -1/22:30',
    ],
    [
      GENERAL,
      'intera giornata; casellanti dalle 22 del giorno 11/3 alle 22 del 12/3; ferrovie intera giornata',
      '+train 22:30, -train -1/22:30',
    ],
    [
      GENERAL,
      'sanità dalle 7 alle 14, scuola intera giornata, trasporti 24 ore',
      '+bus 21:00, +flight 15:00',
    ],
    [
      GENERAL,
      "intera giornata (soccorso autostradale dalle 22.00 dell'11/3 alle 22.00 del 12/3), tpl nel rispetto delle fasce",
      '+metro 22:30, -metro -1/22:30',
    ],
    [
      GENERAL,
      'intera giornata, distributori di carburante dalle 7 alle 19, trasporto marittimo secondo gli accordi',
      '+ferry 21:00',
    ],
  ],
  'a day for each mode': [
    [
      over(3, SECTORS),
      'venerdì 12 marzo: trasporto aereo dalle 11 alle 15; sabato 13 marzo: ferrovie dalle 10 alle 17; domenica 14 marzo: tpl 24 ore',
      '+flight 12:00, -train 12:00, +train 1/12:00, -metro 1/12:00, +metro 2/12:00',
    ],
    [
      over(2, SECTORS),
      'tpl il 12/3 intera giornata, ferrovie e aereo il 13/3 dalle 11 alle 17',
      '+metro 12:00, -flight 12:00, +flight 1/12:00, -metro 1/12:00',
    ],
    [
      over(3, SECTORS),
      '12/3 - aereo: 24 ore / 13/3 - tpl: dalle 9 alle 13 / 14/3 - ferrovie: dalle 10 alle 17',
      '+flight 12:00, +metro 1/10:00, +train 2/12:00, -train 12:00',
    ],
    [
      over(2, SECTORS),
      'il giorno 12 marzo per le ferrovie dalle 10 alle 17 e il giorno 13 marzo per il tpl dalle 9 alle 13',
      '+train 12:00, -metro 12:00, +metro 1/12:00, +flight 12:00',
    ],
  ],
  'lengths, minutes and slips': [
    [ATAC, 'sciopero di 3 ore e 15 minuti, dalle 9.00 alle 12.15', '+metro 10:00, -metro 14:00'],
    [ATAC, "un'ora e mezza: dalle 9.30 alle 11", '+metro 10:00, -metro 14:00'],
    [ATAC, '150 min. dalle 9.00 alle 11.30', '+metro 10:00, -metro 14:00'],
    [ATAC, 'dalle ore 9 e 15 alle ore 13 e 15', '+metro 13:05, -metro 14:00, -metro 1/10:00'],
    [ATAC, 'dalle 8 e mezza a mezzogiorno e mezzo', '+metro 12:15, -metro 14:00'],
    [ATAC, 'dalel ore 9.00 alle oree 13.00', '+metro 10:00, -metro 15:00'],
    [ATAC, 'dalle pre 9.00 akle ore 13.00', '+metro 10:00, -metro 15:00'],
    [ATAC, 'dalle 20.00 a fine srevizio', '+metro 22:00, -metro 15:00'],
    [ATAC, 'inera giornata', '+metro 12:00, rome-a 18:00 guaranteed'],
    [
      over(2, ANM),
      'ventiquattro ore, dalle 3.01 del 12 marzo alle 3.00 del 13 marzo, con le consuete fasce di garanzia',
      'naples-1 08:00 guaranteed, naples-1 12:00 strike',
    ],
    [ATAC, 'Metro B dalle 8.30 alle 12.30', 'rome-b 10:00 strike, rome-b 14:00 runs'],
  ],
  'exclusions that hold': [
    [
      GENERAL,
      'intera giornata. non partecipano i seguenti settori: trasporto marittimo; tpl; ministeri',
      '-ferry 12:00, -metro 12:00, +train 12:00',
    ],
    [
      GENERAL,
      'intera giornata; sono esclusi: scuola; ferrovie; taxi.',
      '-train 12:00, -taxi 12:00, +metro 12:00',
    ],
    [
      GENERAL,
      'intera giornata, fatta eccezione per qualunque genere di trasporto',
      '-metro 12:00, -flight 12:00, -train 12:00',
    ],
    [GENERAL, 'intera giornata, escluso tutto il mondo dei trasporti', '-metro 12:00, -ferry 12:00'],
    [
      GENERAL,
      'intera giornata, esclusi i trasporti terrestri, marittimi ed aerei',
      '-metro 12:00, -train 12:00, -flight 12:00, -ferry 12:00',
    ],
    [
      GENERAL,
      'intera giornata, escluso il comparto ferroviario - seguiranno ulteriori comunicazioni',
      '-train 12:00, +metro 12:00',
    ],
    [
      GENERAL,
      'intera giornata, escluso il trasporto aereo (adesione del sindacato Esempio)',
      '-flight 12:00, +train 12:00',
    ],
    [GENERAL, 'intera giornata, esclsuo il trasporto marritimo', '-ferry 12:00, +train 12:00'],
    [
      GENERAL,
      'intera giornata. il trasporto pubblico locale resta escluso dalla mobilitazione',
      '-metro 12:00, +train 12:00',
    ],
    [
      ALL_LOCAL,
      '24 ore con esclusione della regione Lombardia e della città di Genova',
      'milan-m1 12:00 runs, genoa-m 12:00 runs, rome-a 12:00 strike',
    ],
  ],
  "offices' hours": [
    [
      over(2, RAIL),
      'personale addetto alla circolazione dalle 21 del 12/3 alle 21 del 13/3; personale degli uffici e degli impianti di manutenzione intera prestazione del 12/3',
      '-train 12:00, +train 1/12:00',
    ],
    [
      RAIL,
      'equipaggi dalle 10 alle 17; lavoratori non impegnati nella circolazione: intero turno',
      '+train 12:00, -train 22:00',
    ],
    [
      ATAC,
      'autisti e macchinisti dalle 8.30 alle 12.30, impiegati e operai intera giornata',
      '+metro 10:00, -metro 14:00',
    ],
    [
      BUSES,
      'personale di guida dalle 9 alle 13; personale non di guida ultime quattro ore del turno',
      '+bus 10:00, -bus 15:00',
    ],
    [
      AIR,
      'turnisti dalle 12 alle 16, personale non turnista intera giornata',
      '+flight 13:00, -flight 22:00',
    ],
  ],
  'an aside between hours': [
    [ATAC, 'dalle 9 alle 12 (metro compresa), dalle 21 alle 23', '+bus 10:00, +metro 22:00'],
    [BUSES, 'fasce garantite 6-9 e (esclusi gli amministrativi) 12-15', '+bus 10:00, -bus 13:00, +bus 16:00'],
    [BUSES, 'dalle 9 alle 12 e, scuolabus garantiti, dalle 15 alle 18', '+bus 10:00, +bus 16:00'],
    [BUSES, 'scuolabus garantiti dalle 7 alle 9', '+bus 08:00'],
    [BUSES, 'treni garantiti, personale viaggiante dalle 20 alle 24', '+bus 21:00, -bus 12:00'],
    [GENERAL, 'senza esclusioni: per i vvf dalle 9 alle 13, ferrovie dalle 9 alle 17', '+metro 22:00'],
  ],
  'times that are not understood': [
    [
      ATM,
      'dalle 9 alle 13 e, se necessario, per altre due ore',
      'milan-m1 14:00 strike, milan-m1 16:00 strike',
    ],
    [ATAC, 'dalle 8.30 alle 12.30 e nella fascia serale', 'rome-a 18:00 strike, rome-a 21:00 strike'],
    [GTT, '24 ore, con interruzioni possibili anche attorno alle 13', 'turin-1 13:00 strike'],
  ],
}
