// Invented and model-labelled wordings in which it is hard to tell where a clause or a name ends.
import { AIR, ALL_LOCAL, ATAC, BUSES, GENERAL } from '@/tests/support/notices'
import { ATM } from '@/tests/support/wordings'

const evening = (middle) => [
  ATM,
  `dalle 8.45 alle 15${middle} dalle 18 a fine servizio`,
  '+metro 10:00, -metro 16:00, +metro 19:00',
]
const excluding = (list, labels) => [GENERAL, `intera giornata escluso ${list}`, labels]
const withoutRome = (list) => [
  ALL_LOCAL,
  `24 ore escluse ${list}`,
  'rome-a 10:00 runs, milan-m1 10:00 strike',
]
const numbered = (words) => [ATAC, `dalle 19 alle 23 ${words}`, '-bus 01:30, -bus 15:00, +bus 21:00']
const withWindows = (words) => [BUSES, `${words} 6-9 e 13-16`, '-bus 07:00, +bus 10:00, -bus 14:00']
const inMilan = (company, status) => [{ company }, 'dalle 9 alle 13', `+bus 10:00, milan-m1 10:00 ${status}`]
const oneTrade = (company) => [{ ...GENERAL, company }, 'intera giornata', 'milan-m1 10:00 runs']

export const BY_CLAUSE = {
  'a clause inside a list of ranges': [
    evening(' (impianti fissi intera giornata) e'),
    evening(' (uffici dalle 9 alle 13) e'),
    evening(' e (uffici 4 ore)'),
    evening(' e, uffici intera giornata,'),
    evening(', uffici dalle 9 alle 13,'),
    evening(' - officine dalle 9 alle 13 - e'),
    evening(' [uffici chiusi]'),
    [ATM, 'dalle 8 alle 15 (metro dalle 9 alle 15) e dalle 18 alle 22', '+bus 19:00, +metro 19:00'],
    [ATM, '5-6 (uffici 8-9) e 10-12 (officine 10-11) e 18-22', '+bus 05:30, +bus 11:30, +bus 19:00'],
    [ATM, 'fasce garantite: metro 6-9, bus (5-8) e (13-16)', '+metro 14:00, -bus 14:00'],
  ],
  'staff who run no service': [
    [ATM, 'dalle 9 alle 15 e dalle 18 alle 22, restante personale intero turno', 'hours known, -bus 23:00'],
    [ATM, 'dalle 9 alle 13 per gli uffici, restante personale intero turno', 'hours unknown'],
    [BUSES, 'autisti dalle 9 alle 13, impiegati intera giornata', '+bus 10:00, -bus 15:00'],
  ],
  'an excluded sector that says which part of it is meant': [
    excluding('il trasporto pubblico ferroviario', '-train 12:00, +bus 12:00'),
    excluding('il trasporto pubblico aereo e marittimo', '-flight 12:00, -ferry 12:00, +bus 12:00'),
    excluding('il tpl marittimo', '+ferry 12:00, +bus 12:00'),
    excluding('il tpl su gomma', '-bus 12:00, +metro 12:00'),
    excluding('il tpl (bus e tram)', '-tram 12:00, +metro 12:00'),
    excluding('il settore trasporti - aereo e marittimo', '-flight 12:00, +train 12:00'),
    excluding('il settore trasporti ovvero aereo e marittimo', '-flight 12:00, +train 12:00'),
    excluding('il settore trasporti, ossia tpl e ferrovie', '-train 12:00, +flight 12:00'),
    excluding('il tpl, ossia atac', 'rome-a 10:00 runs, milan-m1 10:00 strike'),
    excluding('il ccnl mobilità/attività ferroviarie', '-train 12:00, +bus 12:00'),
    excluding('il trasporto pubblico (terra, aria, mare)', '-train 12:00, -flight 12:00'),
    [GENERAL, 'intera giornata, tpl su gomma dalle 9 alle 13', '-bus 14:00, +metro 14:00'],
  ],
  "an excluded firm or line that is named like a place's transport": [
    excluding('roma tpl', 'rome-a 12:00 strike'),
    excluding('roma\u00a0 tpl', 'rome-a 12:00 strike'),
    excluding('a roma il tpl', 'rome-a 12:00 runs'),
    excluding('torino trasporti', 'turin-1 10:00 strike'),
    excluding('il servizio sulla ferrovia napoli-benevento', 'naples-2 12:00 strike'),
  ],
  'an exclusion that runs into the next clause': [
    excluding(
      'il trasporto aereo trasporto ferroviario dalle 9 alle 17',
      '-flight 12:00, +train 12:00, -train 22:00',
    ),
    excluding('aereo, tpl e marittimo per le ferrovie dalle 9 alle 17', '-bus 12:00, +train 12:00'),
    excluding('il tpl del settore ferroviario dalle 9 alle 17', '+bus 20:00, +train 22:00'),
    excluding("il tpl per i turnisti dall'inizio del primo turno", '-bus 12:00, +train 12:00'),
    excluding('il tpl per i vvf lo sciopero è limitato alla mattinata', '-bus 12:00, +train 12:00'),
    excluding('il tpl dalle 9 alle 13 per i vigili del fuoco', '-bus 15:00, +train 15:00'),
    excluding('aereo, ferroviario, tpl, vigili del fuoco dalle 9 alle 13', '-bus 12:00, +ferry 15:00'),
    excluding('aereo, tpl e scuola per i ministeri intero turno', '-bus 12:00, +train 12:00'),
    excluding('il tpl per tutti gli altri settori 24 ore', '-bus 12:00, +train 12:00'),
    excluding('i voli per altre regioni dalle 9 alle 13', '+flight 15:00'),
    excluding('il bus per i turnisti del primo turno', '+bus 12:00'),
    excluding('il tpl con nota del 5/3', '-bus 12:00, +train 12:00'),
  ],
  'an excluded mode in other words': [
    excluding(
      'il gruppo fsi e le altre aziende che svolgono attività ferroviaria',
      '-train 12:00, +bus 12:00',
    ),
    excluding('chi opera nel trasporto ferroviario', '-train 12:00, +bus 12:00'),
    excluding('il personale rientrante nel ccnl autoferrotranvieri', '+train 12:00, -bus 12:00'),
    excluding('il settore dei trasporti in generale', '-train 12:00, -bus 12:00'),
  ],
  'a list of excluded firms': [
    withoutRome('gtt torino; atac roma; anm napoli'),
    withoutRome('esempio (lo) - gtt (to) - atac (rm)'),
    withoutRome('torino gtt - roma atac'),
    withoutRome('gtt torino (sciopero il 5/3) - atac roma (sciopero 8/3)'),
    [ALL_LOCAL, '24 ore esclusa atm s.p.a. (milano)', 'milan-m1 10:00 runs'],
    [ALL_LOCAL, '24 ore esclusa atm s.p.a. (messina)', 'milan-m1 10:00 strike'],
  ],
  'an exclusion that is narrower than its first words': [
    excluding('la Società Trasporti Torino', 'turin-1 10:00 strike'),
    excluding('Trasporti Genova SpA', 'genoa-m 10:00 strike'),
    excluding('le società di trasporto di Milano', 'milan-m1 10:00 runs'),
    excluding('il tpl, cioè i bus', '+metro 12:00'),
    excluding('il settore trasporti: aereo e tpl', '-flight 12:00, +train 12:00'),
    excluding('il tpl (bus)', '+metro 12:00, -bus 12:00'),
    excluding('il tpl: bus, tram e metro', '-metro 12:00, -bus 12:00'),
    excluding('il tpl (bus, tram e metro)', '-metro 12:00'),
    excluding('il tpl, ovvero autobus e tram', '+metro 12:00, -bus 12:00'),
    excluding('il trasporto ferroviario e marittimo delle merci', '+train 12:00'),
    excluding('il trasporto ferroviario e il trasporto merci', '-train 12:00'),
  ],
  'figures that are no time': [
    numbered('per i settori 10,11,12'),
    numbered('personale dei lotti 1-2'),
    numbered('settori da 1 a 4'),
    numbered('linee 5-14-19'),
    numbered('per il personale del 1°, 2° e 3° settore'),
    numbered('(1° sciopero di 4 ore)'),
    [AIR, 'dalle 12 alle 16 piloti b737 e a320', '-flight 02:00, +flight 13:00'],
  ],
  'windows after a longer formula': [
    withWindows('intera giornata solare ad eccezione delle fasce'),
    withWindows('intero nastro lavorativo nel pieno rispetto delle fasce'),
    withWindows('24 ore con garanzia del servizio completo nelle fasce di maggiore utenza'),
    withWindows('24 ore (uffici intero turno) fasce garantite'),
  ],
  'a company field that reads like a whole sector': [
    inMilan("ESEMPIO E IMPRESE DELL'ATI", 'runs'),
    inMilan('ESEMPIO BUS E AZIENDE CONSORTILI', 'runs'),
    inMilan('COMPAGNIA TRASPORTI PUBBLICI', 'runs'),
    inMilan('AZIENDE TRASPORTI PUBBLICI', 'strike'),
    oneTrade('AZIENDE METALMECCANICHE'),
    oneTrade('SETTORE EDILE E AFFINI'),
    [{ sector: 'Trasporto stradale di persone' }, 'dalle 9 alle 13', 'milan-m1 10:00 strike'],
  ],
}
