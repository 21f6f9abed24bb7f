import './pluralRules'
import { createInstance } from 'i18next'
import { memoByKey } from '@/lib/memo'
import type { Language, Wording } from '@/lib/wording/wording'
import { de } from './locales/de'
import { en } from './locales/en'
import { fr } from './locales/fr'
import { it } from './locales/it'
import { uk } from './locales/uk'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const TRANSLATIONS = { it, en, fr, de, uk }

const HIDDEN_BRACE = '\uE000'

export const i18n = createInstance({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // The library would fill in a "{{day}}" inside a company's name, so braces are hidden until it has done.
  interpolation: { escapeValue: true, escape: (value) => value.replace(/{/g, HIDDEN_BRACE) },
  postProcess: 'braces',
})
i18n.use({
  type: 'postProcessor',
  name: 'braces',
  process: (text: string) => text.split(HIDDEN_BRACE).join('{'),
})
void i18n.init()

export const wordingFor = memoByKey((language: Language): Wording => ({
  language,
  t: i18n.getFixedT(language),
}))
