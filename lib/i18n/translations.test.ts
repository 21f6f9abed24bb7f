import { parseDay } from '@/lib/time/days'
import { dayText } from '@/lib/wording/dateText'
import { LANGUAGES } from '@/lib/wording/wording'
import { packFor } from './packs'
import { wordingFor } from './translator'

const PLURAL = /_(?:one|few|many|other)$/

const entries = (translation) =>
  Object.entries(translation).flatMap(([section, texts]) =>
    Object.entries(texts).map(([key, text]) => [`${section}.${key}`, text]),
  )

const placeholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort().join()

/** Each key with its placeholders, a plural's forms counted as one. */
const outline = (translation) =>
  new Set(entries(translation).map(([key, text]) => `${key.replace(PLURAL, '')} ${placeholders(text)}`))

describe.each(LANGUAGES)('%s', (language) => {
  const translation = packFor(language).texts

  test("has English's keys and placeholders, and no empty text", () => {
    expect(outline(translation)).toEqual(outline(packFor('en').texts))
    expect(entries(translation).filter(([, text]) => text.trim() === '')).toEqual([])
  })

  test('has every plural form that a count can need', () => {
    const keys = entries(translation).map(([key]) => key)
    const forms = [0, 1, 2, 5, 21].map((count) => new Intl.PluralRules(language).select(count))
    const needed = keys
      .filter((key) => PLURAL.test(key))
      .flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)))
    expect(keys).toEqual(expect.arrayContaining(needed))
  })
})

test('Ukrainian counts take their three forms', () => {
  expect([1, 3, 5].map((count) => wordingFor('uk').t('map.strikes', { count }))).toEqual([
    '1 страйк',
    '3 страйки',
    '5 страйків',
  ])
})

test('dates are written in each language', () => {
  expect(LANGUAGES.map((language) => dayText(wordingFor(language), parseDay('2027-03-12'), 'long'))).toEqual([
    'venerdì 12 marzo',
    'Friday 12 March',
    'vendredi 12 mars',
    'Freitag, 12. März',
    'п’ятниця, 12 березня',
  ])
})

test('feed text inside a sentence stays text', () => {
  const part = '<b>{{hours}} $t(app.name) $& </b>'
  expect(wordingFor('en').t('miss.limited', { part })).toBe(`Limited to “${part}”.`)
})

test('French writes "1er", and keeps its punctuation on the line', () => {
  expect(dayText(wordingFor('fr'), parseDay('2027-07-01'), 'long')).toBe('jeudi 1er juillet')
  expect(
    entries(packFor('fr').texts).filter(([, text]) => /[^\u00a0][:;?!»](?!\d)|«[^\u00a0]/.test(text)),
  ).toEqual([])
})

test('no language has one word for "and" and "or"', () => {
  expect(LANGUAGES.filter((one) => packFor(one).texts.list.and === packFor(one).texts.list.or)).toEqual([])
})
