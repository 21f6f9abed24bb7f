// Writes release bundles to dist/<platform>.
import { parseArgs } from 'node:util'
import { runCommand } from './lib/command'
import { exportBundle, isStale } from './lib/expo'

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'if-stale': { type: 'boolean' } },
  })
  for (const platform of positionals) {
    if (!values['if-stale'] || isStale(`dist/${platform}`)) await exportBundle(platform, `dist/${platform}`)
  }
})
