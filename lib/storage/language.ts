import { getLocales } from 'expo-localization'
import { preferencesStore } from './preferences'
import { isLanguage, type Language, type Wording } from '@/lib/wording/wording'
import { i18n, wordingFor } from '@/lib/i18n/translator'

/** The user's choice, else the first of the device's languages that the app has, else English. */
function currentLanguage(): Language {
  const { language } = preferencesStore.getState().value
  if (isLanguage(language)) return language
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  )
}

export const currentWording = (): Wording => wordingFor(currentLanguage())

export function applyLanguage(): void {
  const language = currentLanguage()
  if (language !== i18n.language) void i18n.changeLanguage(language)
}
