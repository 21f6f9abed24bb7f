// Invented and model-labelled wordings whose subject, or a slip in it, decides what stops.
import { ATAC, BUSES, GENERAL, RAIL } from '@/tests/support/notices'
import { GTT, over } from '@/tests/support/wordings'

const SOME_SECTORS = {
  sector: 'Plurisettoriale nazionale',
  company: 'AZIENDE DEI COMPARTI',
  area: 'NAZIONALE',
}
const GEST = { company: 'GEST', area: 'FIRENZE' }
const ARST = { company: 'ARST', area: 'CAGLIARI' }
const AMT = { company: 'AMT', area: 'GENOVA' }

export const BY_SUBJECT = {
  'transport that only the text names': [
    [
      SOME_SECTORS,
      'intera giornata per scuola, sanità e trasporto aereo',
      '+flight 12:00, -train 12:00, -bus 11:00',
    ],
    [
      SOME_SECTORS,
      'settori coinvolti: commercio, autoferrotranvieri, poste. 24 ore',
      '+bus 11:00, -flight 12:00',
    ],
    [
      SOME_SECTORS,
      'scuola intera giornata; trasporto marittimo dalle 8 alle 16',
      '+ferry 12:00, -ferry 18:00, -train 12:00',
    ],
    [
      SOME_SECTORS,
      'intera giornata. interessa ferrovie, sanità e tpl per il tpl dalle 9 alle 13',
      '+train 16:00, +bus 10:00, -bus 19:00',
    ],
    [
      SOME_SECTORS,
      'intera giornata, comparti scuola e trasporti, escluso il trasporto aereo',
      '+train 12:00, +bus 11:00, -flight 12:00',
    ],
    [SOME_SECTORS, 'intera giornata, comparti scuola e trasporto scolastico, garantito il tpl', '-bus 11:00'],
    [
      { ...SOME_SECTORS, company: 'SCUOLA, SANITÀ' },
      'intera giornata; personale ferroviario dalle 9 alle 17',
      '+train 12:00, -train 22:00, -bus 11:00',
    ],
  ],
  "bare ranges and an operator's usual windows": [
    [
      GTT,
      'dalle 6.00 alle 8.59 e dalle 12.00 alle 14.59',
      '-metro 07:00, +metro 10:00, -metro 13:00, +metro 20:00',
    ],
    [GEST, 'dalle ore 6,30 alle ore 9,30; dalle ore 17,00 alle ore 20,00', '-tram 08:00, +tram 12:00'],
    [GEST, 'personale viaggiante 6.30/9.30 - 17.00/20.00, uffici intero turno', '-tram 08:00, +tram 12:00'],
    [GEST, '6 ore: 6.30-9.30 e 17.00-20.00', '+tram 08:00, -tram 12:00'],
    [GEST, '6.45-9.30 e 17.00-20.00', '+tram 08:00, -tram 12:00'],
    [RAIL, 'dalle 6 alle 9 e dalle 18 alle 21', '-train 07:00, +train 12:00'],
  ],
  'hours beside a subject or a remark that is not known': [
    [AMT, 'urbano: I.S.-5.30, 9.30-17.00, 21.00-F.S.', '+bus 05:00, -bus 07:00, +bus 12:00, -bus 18:00'],
    [BUSES, "dall'i.s. alle 6 e dalle 9 al f.s.", '+bus 05:00, -bus 07:00, +bus 12:00'],
    [
      ARST,
      'autolinee 15.00/19.00, assuntori 17.00/21.00, tranvia 18.00/22.00',
      '-bus 10:00, +bus 16:00, -tram 10:00, +train 18:00',
    ],
    [
      ARST,
      'gomma dalle 9 alle 13; ferrovia (tratta pincopallo) dalle 14 alle 18; tram dalle 19 alle 23',
      '-bus 16:00, +train 16:00, -tram 10:00',
    ],
    [
      BUSES,
      'dalle 8.30 alle 12.30. saranno garantiti i servizi scolastici in entrata e in uscita',
      '+bus 10:00, -bus 16:00',
    ],
    [
      BUSES,
      'dalle 9 alle 13, garantito il servizio scuolabus del mattino e del pomeriggio',
      '+bus 10:00, -bus 16:00',
    ],
    [
      BUSES,
      'dalle 9 alle 13. il trasporto degli alunni sarà assicurato dalle 7.30 alle 8.30',
      '+bus 10:00, -bus 16:00',
    ],
    [
      BUSES,
      'dalle 17 alle 21 (gli scuolabus effettueranno regolarmente la corsa delle 13)',
      '+bus 18:00, -bus 10:00',
    ],
    [RAIL, 'dalle 9 alle 17 e blocco degli straordinari dal 13/3 al 10/4', '+train 12:00, -train 22:00'],
    [
      RAIL,
      'astensione dalle prestazioni straordinarie dal 1° al 30 marzo; sciopero dalle 9 alle 17',
      '+train 12:00, -train 22:00',
    ],
    [
      ATAC,
      'dalle 8.30 alle 12.30, con sciopero del lavoro straordinario per 30 giorni',
      '+bus 10:00, -bus 16:00',
    ],
    [
      ATAC,
      'dalle 8.30 alle 12.30. astensione dallo straordinario per l’intera giornata',
      '+bus 10:00, -bus 16:00',
    ],
  ],
  'stray commas and lost spaces': [
    [over(2, RAIL), 'dalle 21.00 del 12/3, alle 21.00, del 13/3', '+train 22:00, +train 1/12:00'],
    [over(2, RAIL), 'dalle 21 del 12, marzo alle 21 del 13 marzo', '+train 22:00, +train 1/12:00'],
    [over(3, RAIL), 'dalle 21 del 12/3 alle 21, 14/3', '+train 1/12:00, +train 2/12:00'],
    [over(2, RAIL), 'dalle21del12/3alle21del13/3', '+train 22:00, +train 1/12:00, -train 12:00'],
    [GENERAL, 'intera giornata escluso il trasporto, aereo', '+train 12:00, +bus 11:00'],
    [GENERAL, 'intera giornata esclusa la polizia locale, di Roma', 'rome-a 11:00 strike'],
  ],
}
