// Prints the notices and records that the working tree reads differently from a commit.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { changedReadings } from '@/lib/notices/changedReadings'
import { strikeSchema, type Strike } from '@/lib/strikes/model'
import { runCommand, userPath } from './lib/command'

const USAGE = 'usage: npm run readings -- FILE [--register FILE] [--against COMMIT]'
const CAPTURED = { stdio: 'pipe', maxBuffer: Infinity } as const

function inspected(folder: string, args: string[]): Strike[] {
  return execFileSync(process.execPath, ['--import', 'tsx', 'scripts/inspect.ts', ...args], {
    ...CAPTURED,
    cwd: folder,
  })
    .toString()
    .split('\n')
    .filter(Boolean)
    .map((line) => strikeSchema.parse(JSON.parse(line)))
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { against: { type: 'string', default: 'HEAD' }, register: { type: 'string' } },
  })
  if (positionals.length !== 1) throw new Error(USAGE)
  const feed = userPath(positionals[0]!)
  const register = values.register === undefined ? null : ['--register', userPath(values.register)]
  // The commit's own `inspect` runs in a copy that borrows the installed packages.
  const copy = mkdtempSync(join(tmpdir(), 'readings-'))
  try {
    const input = execFileSync('git', ['archive', '--end-of-options', values.against], CAPTURED)
    execFileSync('tar', ['-xf', '-'], { ...CAPTURED, cwd: copy, input })
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction')
    // Beside an empty calendar every record stands alone, those that have a notice too.
    const empty = join(copy, 'empty.json')
    writeFileSync(empty, '[]')
    const strikesIn = (folder: string) =>
      register
        ? [...inspected(folder, [empty, ...register]), ...inspected(folder, [feed, ...register])]
        : inspected(folder, [feed])
    const strikes = strikesIn('.')
    const changes = changedReadings(strikesIn(copy), strikes)
    for (const change of changes) console.log(`${change}\n`)
    const count = new Set(strikes.map(({ id }) => id)).size
    console.log(`${changes.length} of ${count} readings differ from ${values.against}.`)
  } finally {
    rmSync(copy, { recursive: true })
  }
})
