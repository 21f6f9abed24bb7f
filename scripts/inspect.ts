// Prints how the app reads a feed: its strikes, or what is stopped at given instants.
import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { readFeed } from '@/lib/notices'
import { runCommand, userPath } from './lib/command'
import { stateAt } from './lib/moments'

const contentOf = (path: string) => readFileSync(userPath(path), 'utf8')

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { at: { type: 'string', multiple: true }, user: { type: 'string' } },
  })
  if (positionals.length !== 1) throw new Error('usage: npm run inspect -- FILE [--at ISO … [--user FILE]]')
  const user: unknown = values.user === undefined ? undefined : JSON.parse(contentOf(values.user))
  const { strikes, skipped } = readFeed(contentOf(positionals[0]!), Date.now())
  const results = values.at?.map((at) => stateAt(strikes, at, user)) ?? strikes
  if (skipped > 0) console.error(`Rows that could not be read: ${skipped}`)
  for (const result of results) console.log(JSON.stringify(result))
})
