// Checks the native projects that `expo prebuild` writes.
import assert from 'node:assert/strict'
import { cpSync, readFileSync, rmSync } from 'node:fs'
import { WIDGET_NAME } from '@/lib/widget/face'
import { expo } from './expo'

const SCRATCH = 'dist/prebuild'
const IOS_APP = 'ios/ItalyStrikeCalendar'
const ANDROID_APP = 'android/app/src/main'

const read = (path: string) => readFileSync(`${SCRATCH}/${path}`, 'utf8')

/** Prebuild edits package.json, so it runs on a copy. */
async function prebuild(platform: 'all' | 'ios', isPaid: boolean): Promise<void> {
  rmSync(SCRATCH, { recursive: true, force: true })
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(name, `${SCRATCH}/${name}`, { recursive: true })
  const env = { EXPO_NO_GIT_STATUS: '1', APPLE_PAID_ACCOUNT: isPaid ? '1' : '' }
  await expo(['prebuild', '--no-install', '--platform', platform], env, SCRATCH)
}

function checkAndroid(): void {
  const manifest = read(`${ANDROID_APP}/AndroidManifest.xml`)
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*?permission\.(\w+)[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name)
  assert.deepEqual(permissions.sort(), ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'])
  assert.match(manifest, /android:allowBackup="false"/)
  assert.match(manifest, new RegExp(`<receiver android:name="\\.widget\\.${WIDGET_NAME}"`))
  const widget = read(`${ANDROID_APP}/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`)
  assert.match(widget, /resizeMode="horizontal\|vertical"[^]*updatePeriodMillis="1800000"/)
}

function checkIos(isPaid: boolean): void {
  const info = read(`${IOS_APP}/Info.plist`)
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
  const delegate = read(`${IOS_APP}/AppDelegate.swift`)
  assert.match(delegate, /ExpoReactNativeFactoryProvider[^]*initializeReactHost/)
  assert.doesNotMatch(delegate, /startReactNative/)
  assert.match(delegate, /devMenuConfiguration: .*\?\? RCTDevMenuConfiguration\(\)\)/)
  assert.doesNotMatch(delegate, /RCTDevMenuConfiguration\.default/, 'a Release build would stop at launch')

  const entitlements = read(`${IOS_APP}/ItalyStrikeCalendar.entitlements`).match(/(?<=<key>)[^<]+/g) ?? []
  assert.deepEqual(
    [...entitlements].sort(),
    isPaid
      ? ['com.apple.developer.usernotifications.time-sensitive', 'com.apple.security.application-groups']
      : [],
  )
  for (const file of [`${IOS_APP}.xcodeproj/project.pbxproj`, 'ios/Podfile'])
    assert.equal(read(file).includes('ExpoWidgetsTarget'), isPaid, `the widget's target in ${file}`)
  if (isPaid)
    assert.match(
      read(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`),
      /\[\.systemSmall, \.systemMedium, \.accessoryRectangular\]/,
    )
}

export async function checkNativeProjects(): Promise<void> {
  await prebuild('all', false)
  checkAndroid()
  checkIos(false)
  await prebuild('ios', true)
  checkIos(true)
  rmSync(SCRATCH, { recursive: true })
}
