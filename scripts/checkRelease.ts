// Checks what would ship: the bundles in dist/, and the native projects that `expo prebuild` writes.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { WIDGET_NAME } from '@/lib/widget/face'
import { runCommand } from './lib/command'
import { MAX_BUNDLE_MB, bundleFiles, bundleMegabytes } from './lib/expo'
import { checkNativeProjects } from './lib/nativeProjects'

/** A build that is given another address for a file drops the provider's as dead code. */
const PROVIDER_ADDRESSES = [
  'ondata/liberiamoli-tutti/main/scioperi/data',
  '/cgsse/cgsse_data.jsonl',
  '/mit/mit_data.jsonl',
]
const NOT_FOR_RELEASE = [
  'ESEMPIO',
  'Sample notices',
  '/feed.jsonl',
  '/register.jsonl',
  '127.0.0.1',
  'example.org/calendario',
]

const codeOf = (platform: string) =>
  bundleFiles(platform)
    .map((file) => readFileSync(file, 'latin1'))
    .join('')

function checkBundle(platform: string): void {
  const code = codeOf(platform)
  for (const text of PROVIDER_ADDRESSES) assert(code.includes(text), `the ${platform} bundle lacks "${text}"`)
  assert.equal(code.includes(WIDGET_NAME), platform !== 'web', `the widget's code in the ${platform} bundle`)
  for (const text of NOT_FOR_RELEASE) assert(!code.includes(text), `the ${platform} bundle holds "${text}"`)
}

function checkSize(platform: string): void {
  const size = bundleMegabytes(platform)
  console.log(`The ${platform} bundle is ${size.toFixed(2)} MB.`)
  assert(size <= MAX_BUNDLE_MB, `the ${platform} bundle is over ${MAX_BUNDLE_MB} MB`)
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

runCommand(async () => {
  for (const platform of ['web', 'ios', 'android']) checkBundle(platform)
  for (const platform of ['ios', 'android']) checkSize(platform)
  checkFirstLoad()
  await checkNativeProjects()
  console.log(
    'The bundles hold no sample or local address, and the native projects ask only for what is used.',
  )
})
