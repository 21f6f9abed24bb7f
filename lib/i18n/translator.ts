import './pluralRules'
import { createInstance, type ParseKeys, type TFunction } from 'i18next'
import { memoByKey, memoByObject } from '@/lib/memo'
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
  const translate = i18n.getFixedT(language)
  // A month of reminders or widget entries asks for the same few texts thousands of times.
  const slotOf = memoByKey((_call: string): { text?: string } => ({}))
  const t = (...call: [ParseKeys]) => (slotOf(JSON.stringify(call)).text ??= translate(...call))
  return { language, dateLocale, t: t as TFunction }
})

export const wordingFor = (language: Language): Wording => wordingOf(packFor(language))
