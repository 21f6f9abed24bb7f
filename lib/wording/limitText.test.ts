import { wordingFor } from '@/lib/i18n/translator'
import { strikeOf } from '@/tests/support/notices'
import { limitText } from './limitText'
import { LANGUAGES } from './wording'

const ATAC = { company: 'ATAC', area: 'ROMA' }
const EAV = { company: 'EAV', area: 'NAPOLI' }
const AIRLINE = { sector: 'Trasporto aereo', company: 'EASYJET', area: 'NAZIONALE' }

const limitIn = (who, words, language = 'en') =>
  limitText(wordingFor(language), strikeOf({ ...who, text: `dalle 13 alle 17${words}` }))

test.each([
  [ATAC, ' per i lavoratori della rimessa di tor vergata', 'the Tor Vergata depot'],
  [ATAC, ' per il deposito di acilia e il deposito di grottarossa', 'the Acilia and Grottarossa depots'],
  [ATAC, ' per le sole linee del capolinea di via esempio', 'routes from the Via Esempio terminus'],
  [ATAC, ' per il personale della linea 90/b', 'line 90/B'],
  [ATAC, ' per il personale delle linee 3, 8 e 19', 'lines 3, 8 and 19'],
  [ATAC, ' per il personale della metro b', 'metro B'],
  [ATAC, ' solo bus e tram', 'buses and trams'],
  [ATAC, ' per il personale della manutenzione', 'maintenance staff'],
  [{ company: 'ANM', area: 'NAPOLI' }, ' per gli addetti alle funicolari', 'funiculars'],
  [EAV, ' per il personale viaggiante, linee vesuviane', 'the Circumvesuviana railway'],
  [AIRLINE, ' per il personale navigante', 'pilots and cabin crew'],
  [AIRLINE, ', limitatamente ai voli in partenza da Linate', 'flights at Milan Linate'],
])('%j, %j is limited to %s', (who, words, text) => {
  expect(limitIn(who, words)).toBe(text)
})

test.each([
  ['no limit', ''],
  ['unknown words', ' per il personale pincopallino'],
  ['a list with an item that has no name', ' per i magazzini e le officine'],
  ['a list of a depot and a line', ' per la rimessa di acilia e la metro b'],
])('%s gives no text', (_, words) => {
  expect(limitIn(ATAC, words)).toBeNull()
})

test('a limit is said in each language', () => {
  expect(LANGUAGES.map((language) => limitIn(ATAC, ' per la rimessa di acilia', language))).toEqual([
    'il deposito di Acilia',
    'the Acilia depot',
    'le dépôt Acilia',
    'der Betriebshof Acilia',
    'депо Acilia',
  ])
})
