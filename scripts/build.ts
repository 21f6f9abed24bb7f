// Writes release bundles to dist/<platform>.
import { parseArgs } from 'node:util'
import { runCommand } from './lib/command'
import { ensureBuild, exportBundle } from './lib/expo'

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'if-stale': { type: 'boolean' } },
  })
  for (const platform of positionals) {
    await (values['if-stale'] ? ensureBuild(platform) : exportBundle(platform, `dist/${platform}`))
  }
})
