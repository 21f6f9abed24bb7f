// Checks the native projects that `expo prebuild` writes.
import assert from 'node:assert/strict'
import { cpSync, readFileSync, rmSync } from 'node:fs'
import { posix, resolve } from 'node:path'
import { IOSConfig } from 'expo/config-plugins'
import { WIDGET_NAME } from '@/lib/widget/face'
import { embeddedConfig, expo } from './expo'

const SCRATCH = 'dist/prebuild'
const IOS_APP = 'ios/ItalyStrikeCalendar'
const ANDROID_APP = 'android/app/src/main'
const ANDROID_MANIFEST = `${ANDROID_APP}/AndroidManifest.xml`
const MAP_KEY = 'not-a-real-key'

const read = (path: string) => readFileSync(`${SCRATCH}/${path}`, 'utf8')

function checkMapKey(key: string): void {
  const inManifest = read(ANDROID_MANIFEST).match(/geo\.API_KEY" android:value="([^"]*)"/)?.[1]
  assert.equal(inManifest, key || undefined)
  const { extra } = embeddedConfig({ GOOGLE_MAPS_ANDROID_KEY: key ? '' : MAP_KEY }, SCRATCH)
  assert.equal(extra?.hasMapKey, Boolean(key), 'the map follows a key that changed after prebuild')
}

function checkAndroid(): void {
  const manifest = read(ANDROID_MANIFEST)
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*?permission\.(\w+)[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name)
  assert.deepEqual(permissions.sort(), ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'])
  assert.match(manifest, /android:allowBackup="false"/)
  assert.match(manifest, new RegExp(`<receiver android:name="\\.widget\\.${WIDGET_NAME}"`))
  const widget = read(`${ANDROID_APP}/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`)
  assert.match(widget, /resizeMode="horizontal\|vertical"[^]*updatePeriodMillis="1800000"/)
  assert.deepEqual(read('android/gradle.properties').match(/(?<=^org\.gradle\.jvmargs=).*/gm), [
    '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
  ])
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

type Link = { value: string }
type Group = { path?: string; children?: Link[] }

/** The privacy manifests that Xcode copies into a target, as paths under ios/. */
function privacyManifestsOf(targetName: string): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(resolve(SCRATCH))
  const { PBXResourcesBuildPhase, PBXBuildFile, PBXFileReference, PBXGroup } = project.hash.project.objects
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName)
  const phases: Link[] = target.buildPhases
  return phases
    .flatMap(({ value }): Link[] => PBXResourcesBuildPhase[value]?.files ?? [])
    .map(({ value }) => {
      const { fileRef } = PBXBuildFile[value]
      const group = Object.values<Group>(PBXGroup).find(({ children }) =>
        children?.some((child) => child.value === fileRef),
      )
      return posix.join(group?.path ?? '', PBXFileReference[fileRef].path).replaceAll('"', '')
    })
    .filter((path) => path.endsWith('.xcprivacy'))
}

/** The app writes the widget's entries to their shared defaults, and the widget reads them. */
function checkPrivacyManifests(): void {
  for (const target of ['ItalyStrikeCalendar', 'ExpoWidgetsTarget']) {
    const file = `${target}/PrivacyInfo.xcprivacy`
    assert.deepEqual(privacyManifestsOf(target), [file])
    assert.match(read(`ios/${file}`), /CategoryUserDefaults(?:(?!<\/dict>)[^])*<string>1C8F\.1</)
  }
}

/** Each setting changes only one platform's project, so two prebuilds show every case. */
export async function checkNativeProjects(): Promise<void> {
  // Prebuild edits package.json, so it runs on a copy.
  rmSync(SCRATCH, { recursive: true, force: true })
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(name, `${SCRATCH}/${name}`, { recursive: true })
  for (const { isPaid, key } of [
    { isPaid: false, key: '' },
    { isPaid: true, key: MAP_KEY },
  ]) {
    const settings = { APPLE_PAID_ACCOUNT: isPaid ? '1' : '', GOOGLE_MAPS_ANDROID_KEY: key }
    await expo(['prebuild', '--no-install', '--clean'], { ...settings, EXPO_NO_GIT_STATUS: '1' }, SCRATCH)
    checkAndroid()
    checkMapKey(key)
    checkIos(isPaid)
    if (isPaid) checkPrivacyManifests()
  }
  rmSync(SCRATCH, { recursive: true })
}
