import { fetchPack } from '@/lib/i18n/packs'
import { LANGUAGES } from '@/lib/wording/wording'
import { fetchScreens } from './screens'

/** Fetches what Today did without, so that it opens at once, and offline. What fails is asked for again on use. */
export async function fetchTheRest(): Promise<void> {
  await Promise.allSettled([fetchScreens(), import('@/lib/sync/onDemand'), ...LANGUAGES.map(fetchPack)])
}
