import { getLocales } from 'expo-localization'
import { preferencesStore } from './preferences'
import { isLanguage, type Language, type Wording } from '@/lib/wording/wording'
import { fetchPack } from '@/lib/i18n/packs'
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

/** Screens keep their language until the new one has arrived. */
export async function applyLanguage(): Promise<void> {
  await fetchPack(currentLanguage())
  const { language } = currentWording()
  if (language !== i18n.language) await i18n.changeLanguage(language)
}
