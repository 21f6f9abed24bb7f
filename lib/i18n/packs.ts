import type { Language, Wording } from '@/lib/wording/wording'
import { de } from './locales/de'
import { en } from './locales/en'
import { fr } from './locales/fr'
import { it } from './locales/it'
import { uk } from './locales/uk'

export type Pack = Omit<Wording, 't'> & { texts: object }

// Functions, so that a language's modules run only when it is used.
const PACKS = { it: () => it, en: () => en, fr: () => fr, de: () => de, uk: () => uk }

export const packFor = (language: Language): Pack => PACKS[language]()

/** A phone has every language with it. */
export const fetchPack = async (_language: Language): Promise<void> => {}
