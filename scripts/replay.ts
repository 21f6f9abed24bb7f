// Replays a real feed day by day through the planner, and checks what some users would have been told.
// Line N of FIRST_SEEN is the day on which row N appeared. Each line of HISTORY is { from, until, record }.
import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { isoDate, parseDay } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { runCommand, userPath } from './lib/command'
import { preferencesOf } from './lib/user'
import { history } from './replay/history'
import { reportsOn } from './replay/players'
import { USERS } from './replay/users'

const USAGE = 'usage: npm run replay -- FEED FIRST_SEEN [--register HISTORY] [--user FILE] [--list]'

const textOf = (file: string) => readFileSync(userPath(file), 'utf8')
const linesOf = (file: string) => textOf(file).trim().split('\n')

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { list: { type: 'boolean' }, user: { type: 'string' }, register: { type: 'string' } },
  })
  const [rows, firstSeen] = positionals.map(linesOf)
  if (!rows || rows.length !== firstSeen?.length) throw new Error(USAGE)
  const users = values.user
    ? [{ name: values.user, preferences: preferencesOf(JSON.parse(textOf(values.user))) }]
    : USERS
  const syncs = history(
    rows,
    firstSeen.map((date) => parseDay(date.trim())),
    values.register === undefined ? undefined : linesOf(values.register),
  )
  console.log(
    `${syncs.length} syncs from ${isoDate(romeDay(syncs[0]!.now))} to ${isoDate(romeDay(syncs.at(-1)!.now))}`,
  )
  for (const { summary, faults, rung } of await reportsOn(users, syncs)) {
    console.log([...summary, ...faults, ...(values.list ? rung : [])].join('\n'))
    if (faults.length > 0) process.exitCode = 1
  }
})
