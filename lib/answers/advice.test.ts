import { ADVICE_TOPICS, AIRPORT_LINKS } from '@/constants/adviceFacts'
import { MODES } from '@/constants/modes'
import { operatorsWithIds } from '@/constants/operators'
import { en } from '@/lib/i18n/locales/en'
import { wordingFor } from '@/lib/i18n/translator'
import { adviceDateText, adviceText } from '@/lib/wording/adviceText'
import { adviceFor } from './advice'

const ask = (question) =>
  adviceFor({ modes: [], operatorIds: [], airportCodes: [], longDistance: null, ...question })
const topics = (question) => ask(question).map(({ topic }) => topic)
const facts = (question) => ask(question).flatMap((section) => section.facts.map(({ id }) => id))

test.each([
  [{}, []],
  [
    { modes: MODES },
    ['regionalTrains', 'longDistanceTrains', 'localTransport', 'flights', 'ferries', 'taxis'],
  ],
  [{ modes: ['train'], longDistance: true }, ['longDistanceTrains']],
  [{ modes: ['train'], longDistance: false }, ['regionalTrains']],
  [{ modes: ['train'], operatorIds: ['italo'] }, ['longDistanceTrains']],
  [{ modes: ['train'], operatorIds: ['trenord'] }, ['regionalTrains', 'airportLinks']],
  [{ modes: ['train'], operatorIds: ['rfi'] }, ['regionalTrains', 'longDistanceTrains']],
  [{ modes: ['train'], operatorIds: ['eav'] }, ['localTransport']],
  [{ modes: ['metro', 'bus'], operatorIds: ['atac'] }, ['localTransport']],
  [{ modes: ['flight'], airportCodes: ['FCO'] }, ['flights', 'airportLinks']],
  [{ modes: ['flight'], airportCodes: ['OLB'] }, ['flights']],
])('%j gets %j', (question, expected) => {
  expect(topics(question)).toEqual(expected)
})

test("one company's promises are not made for another", () => {
  expect(facts({ modes: ['train'], operatorIds: ['italo'] })).toEqual([
    'italoList',
    'italoRefund',
    'railCancellation',
    'railDelay',
  ])
  expect(facts({ modes: ['ferry'], operatorIds: ['actv'] })).toEqual(['vaporetti'])
  expect(facts({ modes: ['ferry'], operatorIds: ['moby'] })).toEqual(['islandSailings', 'ferryRefund'])
  expect(facts({ modes: ['flight'], operatorIds: ['enav'] })).toContain('intercontinental')
  expect(facts({ modes: ['flight'], operatorIds: ['easyjet'] })).not.toContain('intercontinental')
})

test("a bus company does not narrow the trains' advice", () => {
  expect(facts({ modes: ['train', 'bus'], operatorIds: ['atac'] })).toContain('frecceList')
})

test('train windows are called regional, and come from the operator table', () => {
  const [windows] = ask({ modes: ['train'] })[0].facts
  expect(adviceText(wordingFor('en'), windows)).toMatch(
    /regional trains .* 06:00–09:00, 18:00–21:00 from Monday .* 07:00–10:00, 18:00–21:00\./,
  )
  expect(adviceDateText(wordingFor('en'), windows)).toBe('Source dated 27 November 2026')
})

test('every fact has words, a date, known operators and no plain-text link', () => {
  const all = [...ADVICE_TOPICS.flatMap((topic) => topic.facts), ...AIRPORT_LINKS]
  expect(all.map(({ id }) => id).sort()).toEqual(Object.keys(en.texts.advice).sort())
  for (const fact of all) {
    expect(adviceDateText(wordingFor('en'), fact)).toMatch(/\d \w+ 20\d\d$/)
    expect(operatorsWithIds(fact.operatorIds ?? [])).toHaveLength(fact.operatorIds?.length ?? 0)
    if (fact.link) expect(fact.link.url).toMatch(/^https:/)
  }
})
