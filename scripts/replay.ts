// Replays a real feed day by day through the planner, and checks what some users would have been told.
// Usage: npm run replay -- FEED FIRST_SEEN [--user FILE] [--list],
// where line N of FIRST_SEEN is the day on which row N appeared.
import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { isoDate, parseDay } from '@/lib/time/days'
import { romeDay, romeIso } from '@/lib/time/rome'
import { runCommand, userPath } from './lib/command'
import { preferencesOf } from './lib/user'
import { history } from './replay/history'
import { faultsIn, isNews } from './replay/oracle'
import { play } from './replay/phone'
import { textFigures } from './replay/reading'
import { USERS, type User } from './replay/users'

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { list: { type: 'boolean' }, user: { type: 'string' } },
  })
  const [rows, firstSeen] = positionals.map((file) => readFileSync(userPath(file), 'utf8').trim().split('\n'))
  if (!rows || rows.length !== firstSeen?.length)
    throw new Error('usage: npm run replay -- FEED FIRST_SEEN [--user FILE] [--list]')
  const syncs = history(
    rows,
    firstSeen.map((date) => parseDay(date.trim())),
  )
  console.log(
    `${syncs.length} syncs from ${isoDate(romeDay(syncs[0]!.now))} to ${isoDate(romeDay(syncs.at(-1)!.now))}`,
  )
  const users: User[] = values.user
    ? [
        {
          name: values.user,
          preferences: preferencesOf(JSON.parse(readFileSync(userPath(values.user), 'utf8'))),
        },
      ]
    : USERS
  for (const user of users) {
    const steps = await play(syncs, user)
    const rung = steps.flatMap(({ atSync, afterwards }) => [...atSync, ...afterwards])
    const faults = faultsIn(steps, user)
    if (rung.length > (user.most ?? Infinity)) faults.push(`more than ${user.most} notifications`)
    const pending = Math.max(0, ...steps.map((step) => step.pending))
    console.log(
      `${user.name}: ${rung.length} notifications, ${rung.filter(isNews).length} of them news at once; ` +
        `at most ${pending} pending; ${faults.length} faults`,
    )
    if (rung.length > 0) console.log(`- ${textFigures(rung, user)}`)
    for (const fault of faults) console.log(`  ${fault}`)
    for (const { fireAt, title, body } of values.list ? rung : [])
      console.log(`  ${romeIso(fireAt).slice(0, 16)} ${title} | ${body.replaceAll('\n', ' ')}`)
    if (faults.length > 0) process.exitCode = 1
  }
})
