// Local servers for the demo, the tests and the benchmark.
import { createHash } from 'node:crypto'
import { createServer, type IncomingMessage, type RequestListener, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'

type LocalServer = { url: string; close(): Promise<void> }

export async function listen(handler: RequestListener, port = 0): Promise<LocalServer> {
  const server = createServer(handler)
  await new Promise<void>((resolve, reject) =>
    server.once('error', reject).listen(port, '127.0.0.1', resolve),
  )
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections()
      return new Promise((resolve) => server.close(() => resolve()))
    },
  }
}

/** Answers as the calendar's host does: with an ETag that pages cannot read, and with no preflight. Null is no file. */
export function sendFeed(request: IncomingMessage, response: ServerResponse, text: string | null): void {
  if (request.method !== 'GET') return void response.writeHead(403).end()
  if (text === null) return void response.writeHead(404, { 'access-control-allow-origin': '*' }).end()
  const etag = `"${createHash('sha1').update(text).digest('hex')}"`
  const headers = {
    etag,
    'access-control-allow-origin': '*',
    'cache-control': 'no-cache',
    'content-type': 'text/plain; charset=utf-8',
  }
  if (request.headers['if-none-match'] === etag) response.writeHead(304, headers).end()
  else response.writeHead(200, headers).end(text)
}

/** A plain static server that falls back to index.html. */
export const staticFiles = (folder: string): RequestListener =>
  sirv(folder, { single: true, ignores: false, etag: true })
