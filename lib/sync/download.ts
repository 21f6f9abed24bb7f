import hash from '@emotion/hash'
import { create, isAxiosError } from 'axios'
import { range } from '@/lib/lists'
import { FeedError, MAX_FEED_BYTES } from '@/lib/notices/feedError'
import { mapInSteps } from '@/lib/steps'
import { conditionalHeaders } from './conditionalHeaders'
import { DownloadError } from './faultOf'
import { inSlices } from './inSlices'

const CALENDAR_URL =
  'https://raw.githubusercontent.com/ondata/liberiamoli-tutti/main/scioperi/data/cgsse/cgsse_data.jsonl'

export const feedClient = create({
  baseURL: process.env.EXPO_PUBLIC_FEED_URL || CALENDAR_URL,
  timeout: 20_000,
  responseType: 'text',
  transformResponse: [],
})

export type Download = { text: string; etag: string | null; fingerprint: string }

const HASHED_AT_ONCE = 2_000_000

async function hashOf(text: string): Promise<string> {
  const pieces = range(0, text.length / HASHED_AT_ONCE).map((index) =>
    text.slice(index * HASHED_AT_ONCE, (index + 1) * HASHED_AT_ONCE),
  )
  return (await inSlices(mapInSteps(pieces, hash))).join()
}

/** Null when the server says that the file with this ETag is still current. */
export async function downloadFeed(knownEtag: string | null): Promise<Download | null> {
  const stop = new AbortController()
  let reason: Error | undefined
  const abort = (error: Error) => {
    reason = error
    stop.abort()
  }
  // Android reports axios's own timeout as a network error.
  const timer = setTimeout(
    () => abort(new DownloadError('timeout', 'no answer in time')),
    feedClient.defaults.timeout,
  )
  try {
    const response = await feedClient.get<string>('', {
      headers: conditionalHeaders(knownEtag),
      signal: stop.signal,
      timeout: 0,
      validateStatus: (status) => (status >= 200 && status < 300) || (status === 304 && knownEtag !== null),
      onDownloadProgress: ({ loaded, total = 0 }) =>
        Math.max(loaded, total) > MAX_FEED_BYTES && abort(new FeedError('tooLarge')),
    })
    if (response.status === 304) return null
    const etag = typeof response.headers.etag === 'string' ? response.headers.etag : null
    return { text: response.data, etag, fingerprint: etag ?? (await hashOf(response.data)) }
  } catch (error) {
    const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0
    throw reason ?? new DownloadError(status >= 300 ? 'server' : 'network', String(error))
  } finally {
    clearTimeout(timer)
  }
}
