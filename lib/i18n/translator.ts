import './pluralRules'
import { createInstance } from 'i18next'
import { memoByObject } from '@/lib/memo'
import type { Language, Wording } from '@/lib/wording/wording'
import type { en } from './locales/en'
import { packFor, type Pack } from './packs'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en.texts }
  }
}

const HIDDEN_BRACE = '\uE000'

export const i18n = createInstance({
  resources: {},
  lng: 'en',
  fallbackLng: false,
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

const wordingOf = memoByObject(({ language, texts, dateLocale }: Pack): Wording => {
  i18n.addResourceBundle(language, 'translation', texts)
  return { language, dateLocale, t: i18n.getFixedT(language) }
})

export const wordingFor = (language: Language): Wording => wordingOf(packFor(language))
