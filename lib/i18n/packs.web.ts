import type { Language } from '@/lib/wording/wording'
import { en } from './locales/en'
import type { Pack } from './packs'

const DOWNLOADS = {
  it: () => import('./locales/it').then(({ it }) => it),
  en: async () => en,
  fr: () => import('./locales/fr').then(({ fr }) => fr),
  de: () => import('./locales/de').then(({ de }) => de),
  uk: () => import('./locales/uk').then(({ uk }) => uk),
}

const fetched: Partial<Record<Language, Pack>> = {}

/** English comes with the page, and stands in for a language that could not be fetched. */
export const packFor = (language: Language): Pack => fetched[language] ?? en

export async function fetchPack(language: Language): Promise<void> {
  fetched[language] ??= await DOWNLOADS[language]().catch(() => undefined)
}
