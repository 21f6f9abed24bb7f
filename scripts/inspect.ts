// Prints how the app reads a feed: its strikes, or what is stopped at given instants.
import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { METRO_LINES } from '@/constants/metroLines'
import { common } from '@/lib/lists'
import { lineState } from '@/lib/metro/status'
import { readFeed } from '@/lib/notices'
import { lanesOf } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { stoppedModes } from '@/lib/strikes/timeline'
import { parseInstant, runCommand, userPath } from './lib/command'

function stateAt(strikes: Strike[], at: string) {
  const instant = parseInstant(at)
  const stopped = strikes
    .filter((strike) => strike.status === 'scheduled')
    .map((strike) => [strike.id, common(strike.modes, stoppedModes(lanesOf(strike), instant))] as const)
  return {
    at,
    lines: Object.fromEntries(
      METRO_LINES.map((line) => [line.id, lineState(strikes, line, instant).phase.status]),
    ),
    stopped: Object.fromEntries(stopped.filter(([, modes]) => modes.length > 0)),
  }
}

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
