// Prints how the app reads a feed: its strikes, or what is stopped at given instants.
import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { readFeed } from '@/lib/notices'
import { runCommand, userPath } from './lib/command'
import { stateAt } from './lib/moments'

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { at: { type: 'string', multiple: true } },
  })
  if (positionals.length !== 1) throw new Error('usage: npm run inspect -- FILE [--at ISO …]')
  const { strikes, skipped } = readFeed(readFileSync(userPath(positionals[0]!), 'utf8'), Date.now())
  const results = values.at?.map((at) => stateAt(strikes, at)) ?? strikes
  if (skipped > 0) console.error(`Rows that could not be read: ${skipped}`)
  for (const result of results) console.log(JSON.stringify(result))
})
