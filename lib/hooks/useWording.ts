import { useTranslation } from 'react-i18next'
import { i18n, wordingFor } from '@/lib/i18n/translator'
import { isLanguage, type Wording } from '@/lib/wording/wording'

export function useWording(): Wording {
  // Subscribes to changes of language.
  useTranslation(undefined, { i18n })
  return wordingFor(isLanguage(i18n.language) ? i18n.language : 'en')
}
