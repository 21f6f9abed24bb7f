import hash from '@emotion/hash'
import { AxiosError, create, isAxiosError } from 'axios'
import { FeedError, MAX_FEED_BYTES } from '@/lib/notices/feedError'
import { conditionalHeaders } from './conditionalHeaders'
import type { SyncFault } from './feedFormat'

const CALENDAR_URL =
  'https://raw.githubusercontent.com/ondata/liberiamoli-tutti/main/scioperi/data/cgsse/cgsse_data.jsonl'

export const feedClient = create({
  baseURL: process.env.EXPO_PUBLIC_FEED_URL || CALENDAR_URL,
  timeout: 20_000,
  responseType: 'text',
  transformResponse: [],
})

export type Download = { text: string; etag: string | null; fingerprint: string }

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
    () => abort(new AxiosError('no answer in time', 'ETIMEDOUT')),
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
    return { text: response.data, etag, fingerprint: etag ?? hash(response.data) }
  } catch (error) {
    throw reason ?? error
  } finally {
    clearTimeout(timer)
  }
}

export function faultOf(error: unknown): SyncFault {
  if (error instanceof FeedError) return error.fault
  if (!isAxiosError(error)) return 'unexpected'
  if (error.code === 'ETIMEDOUT') return 'timeout'
  return error.response && error.response.status >= 300 ? 'server' : 'network'
}
