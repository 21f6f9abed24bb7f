import type { Locale } from 'date-fns/locale'
import type { TFunction } from 'i18next'

/** Each language under its own name, which is how a picker must show it. */
export const LANGUAGE_NAMES = {
  it: 'Italiano',
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  uk: 'Українська',
}
export type Language = keyof typeof LANGUAGE_NAMES

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[]

export const isLanguage = (code: string | null): code is Language =>
  LANGUAGES.some((language) => language === code)

/** What turns facts into words, for screens and notifications alike. */
export type Wording = { t: TFunction; language: Language; dateLocale: Locale }

/** A name such as "easyJet" keeps its spelling. */
export const capitalised = (text: string): string =>
  /^[a-z]+[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1)

/** "metro, buses and trams" */
export const listText = ({ t }: Wording, items: string[], word: 'and' | 'or' = 'and'): string =>
  items.length > 1
    ? t(`list.${word}`, { most: items.slice(0, -1).join(', '), last: items.at(-1) })
    : items.join()

/** Some sentences on one line, with no full stop at its end. */
export const sentencesText = (sentences: (string | null)[]): string =>
  sentences.flatMap((sentence) => sentence?.replace(/\.$/, '') || []).join('. ')

/** The first few items, and how many are left out. */
export const shortList = (items: string[], most: number): string =>
  items.length > most + 1 ? `${items.slice(0, most).join(', ')} +${items.length - most}` : items.join(', ')

/** "Metro: 08:45–15:00", with the language's own spacing. */
export const labelled = ({ t }: Wording, name: string, text: string): string =>
  t('answer.labelled', { name, text })
