/** iOS skips its own cache, and so passes a 304 on, only for this exact spelling. */
export const conditionalHeaders = (etag: string | null): Record<string, string> =>
  etag ? { 'If-None-Match': etag } : {}
