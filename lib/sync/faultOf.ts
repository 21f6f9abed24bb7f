import { FeedError } from '@/lib/notices/feedError'
import type { SyncFault } from './feedFormat'

export class DownloadError extends Error {
  readonly fault: SyncFault

  constructor(fault: SyncFault, cause: string) {
    super(cause)
    this.fault = fault
  }
}

export function faultOf(error: unknown): SyncFault {
  if (error instanceof FeedError || error instanceof DownloadError) return error.fault
  // The web page could not fetch the code that downloads or reads the file.
  return error instanceof Error && error.name === 'AsyncRequireError' ? 'network' : 'unexpected'
}
