// Prints the notices of a calendar that the working tree reads differently from a commit.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { readFeed } from '@/lib/notices'
import { changedReadings } from '@/lib/notices/changedReadings'
import { strikeSchema, type Strike } from '@/lib/strikes/model'
import { runCommand, userPath } from './lib/command'

const USAGE = 'usage: npm run readings -- FILE [--against COMMIT]'
const CAPTURED = { stdio: 'pipe', maxBuffer: Infinity } as const

/** Runs a commit's own `inspect`, in a copy that borrows the installed packages. */
function strikesAt(commit: string, feed: string): Strike[] {
  const copy = mkdtempSync(join(tmpdir(), 'readings-'))
  try {
    const input = execFileSync('git', ['archive', '--end-of-options', commit], CAPTURED)
    execFileSync('tar', ['-xf', '-'], { ...CAPTURED, cwd: copy, input })
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction')
    return execFileSync(process.execPath, ['--import', 'tsx', 'scripts/inspect.ts', feed], {
      ...CAPTURED,
      cwd: copy,
    })
      .toString()
      .split('\n')
      .filter(Boolean)
      .map((line) => strikeSchema.parse(JSON.parse(line)))
  } finally {
    rmSync(copy, { recursive: true })
  }
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { against: { type: 'string', default: 'HEAD' } },
  })
  if (positionals.length !== 1) throw new Error(USAGE)
  const feed = userPath(positionals[0]!)
  const { strikes } = readFeed(readFileSync(feed, 'utf8'), Date.now())
  const changes = changedReadings(strikesAt(values.against, feed), strikes)
  for (const change of changes) console.log(`${change}\n`)
  console.log(`${changes.length} of ${strikes.length} readings differ from ${values.against}.`)
})
