import { FeedError } from '@/lib/notices/feedError'
import type { SyncFault } from './feedFormat'

export class DownloadError extends Error {
  readonly fault: SyncFault
  /** The wait that a busy server asked for, which may be none. Null when it is not busy. */
  readonly retryAfter: number | null

  constructor(fault: SyncFault, cause: string, retryAfter: number | null = null) {
    super(cause)
    this.fault = fault
    this.retryAfter = retryAfter
  }
}

export function faultOf(error: unknown): SyncFault {
  if (error instanceof FeedError || error instanceof DownloadError) return error.fault
  // The web page could not fetch the code that downloads or reads the file.
  return error instanceof Error && error.name === 'AsyncRequireError' ? 'network' : 'unexpected'
}
