import { currentWording } from '@/lib/storage/language'
import { preferencesStore } from '@/lib/storage/preferences'
import { currentFeed } from '@/lib/sync/feedCache'
import type { WidgetFacts } from './entries'

export function loadedFacts(): WidgetFacts {
  const { value } = preferencesStore.getState()
  return { feed: currentFeed(), travel: value.onboarded ? value : null, wording: currentWording() }
}
