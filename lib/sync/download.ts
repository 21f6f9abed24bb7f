import hash from '@emotion/hash'
import { create, isAxiosError, type AxiosResponse } from 'axios'
import { now } from '@/lib/clock'
import { range } from '@/lib/lists'
import { FeedError, MAX_FEED_BYTES } from '@/lib/notices/feedError'
import { mapInSteps } from '@/lib/steps'
import type { Instant } from '@/lib/time/days'
import { CALENDAR_URL, REGISTER_URL } from './addresses'
import { conditionalHeaders } from './conditionalHeaders'
import { DownloadError } from './faultOf'
import type { FileKey } from './feedFormat'
import { inSlices } from './inSlices'

const clientFor = (baseURL: string | undefined) =>
  create({ baseURL, timeout: 20_000, responseType: 'text', transformResponse: [] })

export const feedClient = clientFor(CALENDAR_URL)
export const registerClient = clientFor(REGISTER_URL)

type Download = {
  /** Null when the server says that the file with the known ETag is still current. */
  file: { text: string; fingerprint: string } | null
  etag: string | null
  serverTime: Instant | null
}

const HASHED_AT_ONCE = 2_000_000

async function hashOf(text: string): Promise<string> {
  const pieces = range(0, text.length / HASHED_AT_ONCE).map((index) =>
    text.slice(index * HASHED_AT_ONCE, (index + 1) * HASHED_AT_ONCE),
  )
  return (await inSlices(mapInSteps(pieces, hash))).join()
}

const serverTimeOf = ({ headers }: AxiosResponse) => Date.parse(String(headers.date)) || null

/** `Retry-After` is a number of seconds, or a date. */
function retryAfterOf(response: AxiosResponse): number | null {
  const header = String(response.headers['retry-after'])
  const wait = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - (serverTimeOf(response) ?? now())
  return wait > 0 ? wait : response.status === 429 ? 0 : null
}

export async function download(key: FileKey, knownEtag: string | null): Promise<Download> {
  const client = key === 'feed' ? feedClient : registerClient
  const stop = new AbortController()
  let reason: Error | undefined
  const abort = (error: Error) => {
    reason = error
    stop.abort()
  }
  // Android reports axios's own timeout as a network error.
  const timer = setTimeout(
    () => abort(new DownloadError('timeout', 'no answer in time')),
    client.defaults.timeout,
  )
  try {
    const response = await client.get<string>('', {
      headers: conditionalHeaders(knownEtag),
      signal: stop.signal,
      timeout: 0,
      validateStatus: (status) => (status >= 200 && status < 300) || (status === 304 && knownEtag !== null),
      onDownloadProgress: ({ loaded, total = 0 }) =>
        Math.max(loaded, total) > MAX_FEED_BYTES && abort(new FeedError('tooLarge')),
    })
    const serverTime = serverTimeOf(response)
    if (response.status === 304) return { file: null, etag: knownEtag, serverTime }
    const etag = typeof response.headers.etag === 'string' ? response.headers.etag : null
    return {
      file: { text: response.data, fingerprint: etag ?? (await hashOf(response.data)) },
      etag,
      serverTime,
    }
  } catch (error) {
    const response = isAxiosError(error) ? error.response : undefined
    if (response && response.status >= 300)
      throw new DownloadError(
        response.status === 429 ? 'busy' : 'server',
        String(error),
        retryAfterOf(response),
      )
    throw reason ?? new DownloadError('network', String(error))
  } finally {
    clearTimeout(timer)
  }
}
