import hash from '@emotion/hash'
import { OPERATORS } from '@/constants/operators'
import { strikesOf } from '@/tests/support/notices'
import { RECORD_WORDINGS, recordStrikeOf } from '@/tests/support/records'
import { WORDINGS } from '@/tests/wordings'
import * as companyVocabulary from './companyVocabulary'
import * as placeVocabulary from './placeVocabulary'
import { GRAMMAR } from './text/grammar'
import * as vocabulary from './text/words/vocabulary'
import { READER_VERSION } from './version'

test('READER_VERSION is the fingerprint of the readings and of the tables behind them', () => {
  const readings = WORDINGS.flatMap(([, wordings]) =>
    wordings.map(([who, text]) => strikesOf({ ...who, text })),
  )
  const records = RECORD_WORDINGS.map(([record]) => recordStrikeOf(record))
  const operators = OPERATORS.map((operator) => ({ ...operator, website: null }))
  const reader = JSON.stringify(
    [readings, records, operators, vocabulary, companyVocabulary, placeVocabulary, GRAMMAR],
    (_, value) => (value instanceof RegExp ? value.source : value),
  )
  expect(READER_VERSION).toBe(parseInt(hash(reader), 36))
})
