// Checks what would ship: the bundles in dist/, and the native projects that `expo prebuild` writes.
import assert from 'node:assert/strict'
import { cpSync, readFileSync, rmSync } from 'node:fs'
import { runCommand } from './lib/command'
import { bundleFiles, expo } from './lib/expo'

const SCRATCH = 'dist/prebuild'
const NOT_FOR_RELEASE = ['ESEMPIO', 'Sample notices', '/feed.jsonl', '127.0.0.1', 'example.org/calendario']

const codeOf = (platform: string) =>
  bundleFiles(platform)
    .map((file) => readFileSync(file, 'latin1'))
    .join('')

function checkBundle(platform: string): void {
  const code = codeOf(platform)
  assert(
    code.includes('ondata/liberiamoli-tutti/main/scioperi'),
    `the ${platform} bundle lacks the calendar's address`,
  )
  for (const text of NOT_FOR_RELEASE) assert(!code.includes(text), `the ${platform} bundle holds "${text}"`)
}

/** A text that each part holds, and Today does not. */
const FETCHED_LATER = {
  'the municipalities': 'Cocquio',
  'the places that visitors name': 'Fondamente Nove',
  'the names of services': 'Trinacria Express',
  'the reader': 'autoferrotranvieri',
  German: 'Heute',
  'the map': 'FeatureCollection',
  axios: 'ERR_BAD_RESPONSE',
  Paper: 'onPrimaryContainer',
}

/** One plain import, or two `import()`s that share a module, would put it back into the page's first load. */
function checkFirstLoad(): void {
  const scripts = [...readFileSync('dist/web/index.html', 'utf8').matchAll(/<script src="([^"]+)"/g)]
  const first = scripts.map(([, path]) => readFileSync(`dist/web${path}`, 'latin1')).join('')
  const all = codeOf('web')
  for (const [part, text] of Object.entries(FETCHED_LATER)) {
    assert(all.includes(text), `"${text}" no longer marks ${part}`)
    assert(!first.includes(text), `Today's first load holds ${part}`)
  }
}

async function checkNativeProjects(): Promise<void> {
  // Prebuild edits package.json, so it runs on a copy.
  rmSync(SCRATCH, { recursive: true, force: true })
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(name, `${SCRATCH}/${name}`, { recursive: true })
  await expo(['prebuild', '--no-install'], { EXPO_NO_GIT_STATUS: '1' }, SCRATCH)
  const read = (path: string) => readFileSync(`${SCRATCH}/${path}`, 'utf8')

  const permissions = [
    ...read('android/app/src/main/AndroidManifest.xml').matchAll(
      /<uses-permission [^>]*?permission\.(\w+)[^>]*>/g,
    ),
  ]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name)
  // Neither platform may ask for the user's calendar.
  assert.deepEqual(permissions.sort(), ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'])
  assert.doesNotMatch(read('ios/ItalyStrikeCalendar/ItalyStrikeCalendar.entitlements'), /aps-environment/)
  const info = read('ios/ItalyStrikeCalendar/Info.plist')
  assert.doesNotMatch(info, /remote-notification/)
  assert.deepEqual(info.match(/(?<=NS)\w+(?=UsageDescription)/g)?.sort(), [
    'Calendars',
    'CalendarsFullAccess',
    'Reminders',
    'RemindersFullAccess',
  ])
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers/)
  assert.match(info, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/)
  // The scene shows the screens, and the launch itself starts JavaScript for background tasks.
  const delegate = read('ios/ItalyStrikeCalendar/AppDelegate.swift')
  assert.match(delegate, /ExpoReactNativeFactoryProvider[^]*initializeReactHost/)
  assert.doesNotMatch(delegate, /startReactNative/)
  assert.match(delegate, /devMenuConfiguration: .*\?\? RCTDevMenuConfiguration\(\)\)/)
  assert.doesNotMatch(delegate, /RCTDevMenuConfiguration\.default/, 'a Release build would stop at launch')
  rmSync(SCRATCH, { recursive: true })
}

runCommand(async () => {
  for (const platform of ['web', 'ios', 'android']) checkBundle(platform)
  checkFirstLoad()
  await checkNativeProjects()
  console.log(
    'The bundles hold no sample or local address, and the native projects ask only for what is used.',
  )
})
