// Prints how the app reads a feed: its strikes, what is stopped at given instants, or how one notice was read.
// It also prints the place that a typed text is taken for.
import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'

import { placeNamed } from '@/lib/travel/placeNamed'
import { provincesOf } from '@/lib/travel/places'
import { runCommand, userPath } from './lib/command'
import { explain } from './lib/explain'
import { readFiles } from './lib/files'
import { stateAt } from './lib/moments'
import { preferencesOf } from './lib/user'

const USAGE =
  'usage: npm run inspect -- FILE [--register FILE] [--at ISO … [--user FILE] | --explain ID | --find TEXT …]'

const contentOf = (path: string) => readFileSync(userPath(path), 'utf8')

function printPlace(find: string) {
  const place = placeNamed(find)
  console.log(JSON.stringify({ find, provinceCodes: place ? provincesOf(place) : [] }))
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      at: { type: 'string', multiple: true },
      user: { type: 'string' },
      find: { type: 'string', multiple: true },
      explain: { type: 'string' },
      register: { type: 'string' },
    },
  })
  if (positionals.length !== 1) throw new Error(USAGE)
  if (values.find) return values.find.forEach(printPlace)
  const file = contentOf(positionals[0]!)
  const register = values.register === undefined ? undefined : contentOf(values.register)
  if (values.explain !== undefined) return console.log(explain(values.explain, file, register))
  const user = values.user === undefined ? undefined : preferencesOf(JSON.parse(contentOf(values.user)))
  const { strikes, skipped } = readFiles(file, register)
  const results = values.at?.map((at) => stateAt(strikes, at, user)) ?? strikes
  if (skipped > 0) console.error(`Rows that could not be read: ${skipped}`)
  for (const result of results) console.log(JSON.stringify(result))
})
