// Invented and model-labelled wordings in the style of the ministry's register.
import { AIR, ALL_LOCAL, ATAC, BUSES, GENERAL, RAIL } from '@/tests/support/notices'
import { FERRY, over } from '@/tests/support/wordings'

export const AS_THE_MINISTRY_WRITES = {
  'a length that leads': [
    [BUSES, '4 ORE: DALLE 21.30 A FINE SERVIZIO', '-bus 20:00, +bus 22:00, hours known'],
    [BUSES, "3 ORE 45' DALLE 8.45 ALLE 12.30", '+bus 10:00, -bus 14:00'],
    [BUSES, '8 ORE: 8.30 - 12.30/16.00 - 20.00', '+bus 10:00, -bus 14:00, +bus 17:00, -bus 21:00'],
    [BUSES, '4 ORE: MOD. VARIE', 'hours unknown, +bus 11:00'],
    [ATAC, '24 ORE: 8.30-17.00 E 20.00-FINE SERV.', '+metro 10:00, -metro 18:00, +metro 21:00'],
    [
      BUSES,
      '4 ORE: PERS. VIAGG. DALLE 17.00 ALLE 21.00; IMP. FISSI ULTIME 4 ORE DEL TURNO',
      '-bus 10:00, +bus 18:00',
    ],
    [BUSES, '4 ORE (DALLE 11.00 ALLE 15.00)', '+bus 12:00, -bus 16:00'],
    [BUSES, '4 ORE: DALLE 15.00 ALLE 19.00 (PERS. AMM.VO ULTIME 4 ORE)', '-bus 10:00, +bus 16:00'],
    [
      over(2, RAIL),
      '24 ORE: 21.00 DEL 12/3 - 20.59 DEL 13/3',
      '-train 12:00, +train 22:00, +train 1/12:00, -train 1/22:00',
    ],
    [
      over(2, RAIL),
      '23 ORE: DALLE 03.00 DEL 12.3 ALLE 02.00 DEL 13.3',
      '+train 12:00, +train 1/01:00, -train 1/12:00',
    ],
    [
      over(2, FERRY),
      '24 ORE: DALLE 8.00 DEL 12/03/27 ALLE 7.59 DEL 13/03/27',
      '+ferry 12:00, +ferry 1/07:00, -ferry 1/12:00',
    ],
    [AIR, '4 ORE: 13.00/17.00', '+flight 14:00, -flight 11:00'],
    [ALL_LOCAL, "24 ORE CON VARIE MODALITA' A LIVELLO TERRITORIALE", '+bus 11:00, +metro 22:00'],
    [
      RAIL,
      '8 ORE: PERS. ADDETTO ALLA CIRCOLAZIONE DALLE 9.01 ALLE 17.00 - RESTANTE PERS. INTERA PRESTAZIONE',
      '+train 12:00, -train 22:00',
    ],
  ],
  'hours for each type': [
    [
      GENERAL,
      "24 ORE - FERROV.: 21.00 DELL'11/3 - 21.00 DEL 12/3",
      '+train -1/22:00, -train 22:00, +bus 22:00',
    ],
    [
      GENERAL,
      "INTERA GIORNATA; FERROV. DALLE 9.00 ALLE 17.00; APP. FERR. INTERO TURNO; AUTOSTR. DALLE 22.00 DELL'11/3",
      '+train 12:00, -train 22:00, +bus 22:00, -bus -1/23:00',
    ],
    [
      GENERAL,
      'AEREO 10.00-14.00 / FERR. 9.00-17.00 / TPL E MARITT. 24 ORE',
      '+flight 12:00, -flight 16:00, +train 16:00, -train 22:00, +ferry 22:00',
    ],
    [
      GENERAL,
      "8 ORE - TRASP. AEREO: 4 ORE DALLE 12.00 ALLE 16.00 - TRASP. FERR.: DALLE 9.01 ALLE 17.00 - T.P.L.: VARIE MODALITA'",
      '-flight 11:00, +flight 13:00, -train 22:00, +bus 22:00',
    ],
    [
      GENERAL,
      '24 ORE (SETTORE FERROVIARIO: DALLE 9.00 ALLE 17.00)',
      '+train 12:00, -train 22:00, +bus 22:00',
    ],
    [
      GENERAL,
      "4 ORE: DALLE 9.00 ALLE 13.00 - TPL: 4 ORE MODALITA' TERRITORIALI - FERROVIARIO: DALLE 9.01 ALLE 13.00",
      '+ferry 10:00, -ferry 15:00, +bus 19:00, -train 15:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA - TRASP. PUBBL. LOC. E MARITT.: DALLE 9.00 ALLE 13.00; CIRC. E SIC. STRAD.: 24 ORE',
      '+bus 10:00, -bus 16:00, -ferry 16:00, +train 16:00',
    ],
    [
      GENERAL,
      '24 ORE: AEREO 00.01-24.00; FERROVIARIO DALLE 21.00 DEL GIORNO PRECEDENTE ALLE 21.00; VV.F. 8.00-14.00',
      '+train -1/22:00, -train 22:00, +flight 22:00, +bus 22:00',
    ],
    [
      GENERAL,
      'FERROVIARIO: 21.00 11/3 - 21.00 12/3; AUTOSTRADE: 22.00 11/3 - 22.00 12/3; ALTRI SETTORI: 24 ORE',
      '+train -1/22:00, -train 22:00, +bus 12:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA - FERROVIARIO (PERS. ADDETTO ALLA CIRCOLAZIONE): DALLE 9.00 ALLE 17.00; IMPIANTI FISSI: INTERA PRESTAZIONE',
      '+train 12:00, -train 22:00',
    ],
    [
      GENERAL,
      "INTERA GIORNATA - FERROVIARIO: DALLE 9.00 ALLE 17.00; TPL, TAXI, FUNIVIE, MARITTIMO: VARIE MODALITA'",
      '-train 22:00, +bus 22:00, +taxi 22:00',
    ],
    [
      GENERAL,
      "24 ORE - AEREO: MODALITA' NON PERVENUTE; FERROVIARIO: DALLE 9.00 ALLE 17.00",
      '+flight 22:00, -train 22:00',
    ],
    [
      GENERAL,
      "24 ORE: SETT. FERROVIARIO 8 ORE 9.01-17.00, SETT. AEREO 4 ORE 13.00-17.00, SETT. TPL 4 ORE VARIE MODALITA'",
      '-train 22:00, -flight 11:00, +flight 14:00, +bus 22:00, +ferry 22:00',
    ],
    [
      GENERAL,
      "INTERA GIORNATA - TRASPORTO FERROVIARIO PASSEGGERI: DALLE 9.00 ALLE 13.00 - TRASPORTO FERROVIARIO MERCI: DALLE 21.00 DELL'11/3 ALLE 21.00 DEL 12/3",
      '+train 12:00, -train 16:00, -train -1/22:00',
    ],
    [
      GENERAL,
      "24 ORE - MARITTIMO: DA UN'ORA PRIMA DELLE PARTENZE; FERROVIARIO: DALLE 00.01 ALLE 21.00",
      '+ferry 22:00, -train 22:00, +bus 22:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA - FERROVIARIO E APP. FERROVIARI: DALLE 9.00 ALLE 17.00 / ELICOTT.: 24 ORE / PORT.: INTERO TURNO',
      '-train 22:00, +train 12:00, +flight 22:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA - TPL: 24 ORE NEL RISPETTO DELLE FASCE DI GARANZIA; FERROVIARIO: H 9.00 - 17.00',
      '+bus 11:00, -train 22:00, +train 12:00',
    ],
    [
      GENERAL,
      "24 ORE - PER IL SETTORE FERROVIARIO DALLE ORE 21.00 DELL'11/3 ALLE ORE 21.00 DEL 12/3 - PER LE AUTOSTRADE DALLE 22.00",
      '+train -1/22:00, -train 22:00, +bus 22:00',
    ],
  ],
  'lists of exclusions': [
    [
      GENERAL,
      'INTERA GIORNATA. ESCL. SETT. FERROV., AEREO E MARITT.',
      '-train 12:00, -flight 12:00, -ferry 12:00, +bus 11:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA. ESCLUSI: TRASP. AEREO/TRASP. FERR./APP. FERR.',
      '-train 12:00, -flight 12:00, +bus 11:00',
    ],
    [GENERAL, 'INTERA GIORNATA. ESCLUSI APP. FERR. E AUTOSTR.', '+train 12:00, +bus 11:00'],
    [
      GENERAL,
      "INTERA GIORNATA. ESCLUSO SETTORE AEREO (SCIOPERO GIA' PROCLAMATO PER IL 19/3)",
      '-flight 12:00, +train 12:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA. ESCLUSO TPL E COMUNI INTERESSATI DALLE ELEZIONI DEL 14 E 15/3',
      '-bus 11:00, +train 12:00, hours known',
    ],
    [
      GENERAL,
      'INTERA GIORNATA. ESCLUSI I SETTORI AEREO - FERROVIARIO - MARITTIMO',
      '-flight 12:00, -train 12:00, -ferry 12:00, +bus 11:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA. ESCLUSE SOCC. FERR. CALABRIA, FERR. UDINE CIVIDALE E TRASP. FERR. TOSCANO',
      '+train 12:00, +bus 11:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA. ESCLUSO IL COMPARTO AEREO, AEROPORTUALE E INDOTTO',
      '-flight 12:00, +train 12:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA. ESCLUSO SETTORE TRASPORTO FERROVIARIO A SEGUITO INDICAZIONE CGSSE',
      '-train 12:00, +bus 11:00',
    ],
    [
      GENERAL,
      'INTERA GIORNATA. ESCLUSO TRASPORTO AEREO E PERS. SOC. ATAC DI ROMA',
      '-flight 12:00, rome-a 11:00 runs, milan-m1 11:00 strike',
    ],
    [GENERAL, 'INTERA GIORNATA. ESCLUSO TRASPORTO FERROVIARIO MERCI', '+train 12:00'],
    [
      GENERAL,
      '24 ORE - ESCLUSO SETTORE AEREO - FERROVIARIO: DALLE 9.00 ALLE 17.00',
      '-flight 12:00, +train 12:00, -train 22:00, +bus 22:00',
    ],
    [
      GENERAL,
      '24 ORE (ESCLUSO SETTORE FERROVIARIO) - TPL: 4 ORE DALLE 9.00 ALLE 13.00',
      '-train 12:00, +bus 10:00, -bus 16:00, +flight 16:00',
    ],
  ],
}
