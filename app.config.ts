import { copyFileSync, existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { ExpoConfig } from 'expo/config'
import {
  AndroidConfig,
  IOSConfig,
  withAppDelegate,
  withEntitlementsPlist,
  withGradleProperties,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins'
import { version } from './package.json'

const NAME = 'Italy Strike Calendar'
const APP_ID = 'app.italystrikecalendar'
const BACKGROUND = '#120905'
const CALENDAR_PURPOSE =
  'Used only to add a strike that you choose to your calendar. The app reads none of your events or reminders.'
const mapKey = process.env.GOOGLE_MAPS_ANDROID_KEY
/** Adds what a free Apple ID cannot sign, or not simply. */
const hasPaidAccount = process.env.APPLE_PAID_ACCOUNT === '1'

// Gradle reads this file again at each build, but only prebuild writes the key into the manifest.
// With no manifest the app can run only in Expo Go.
const ANDROID_MANIFEST = join(__dirname, 'android/app/src/main/AndroidManifest.xml')
const hasMapKey = existsSync(ANDROID_MANIFEST)
  ? readFileSync(ANDROID_MANIFEST, 'utf8').includes('com.google.android.geo.API_KEY')
  : Boolean(mapKey)

// The app and the widget share their entries through the App Group's defaults (1C8F.1).
// The other reasons are React Native's, which both link. `pod install` adds those to the app alone.
const PRIVACY_REASONS = {
  UserDefaults: ['1C8F.1', 'CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
}
const PRIVACY_MANIFEST = {
  NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
}

const WIDGET_NAME = 'StrikeToday'
const IOS_WIDGET = {
  bundleIdentifier: `${APP_ID}.widget`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: NAME,
      description: 'Sciopero oggi? Strike today?',
      ios: {
        supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
        contentMarginsDisabled: true,
      },
    },
  ],
}
const ANDROID_WIDGET = {
  name: WIDGET_NAME,
  label: NAME,
  minWidth: '130dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest that Android allows.
  updatePeriodMillis: 30 * 60_000,
}

const config: ExpoConfig = {
  name: NAME,
  slug: 'italy-strike-calendar',
  scheme: 'italystrikes',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: hasPaidAccount ? { 'com.apple.developer.usernotifications.time-sensitive': true } : {},
    privacyManifests: hasPaidAccount ? PRIVACY_MANIFEST : undefined,
  },
  android: {
    package: APP_ID,
    // A backup would copy the user's places and trips to their cloud account. On iOS, AsyncStorage opts out itself.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BACKGROUND },
    // Without this, Android 12 and later deliver reminders late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_WIFI_STATE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-background-task',
    // With the iOS 27 SDK, an app that has no scene manifest stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Nothing asks for these, but the App Store refuses a build that links EventKit without them.
    ['expo-calendar', { calendarPermission: CALENDAR_PURPOSE, remindersPermission: CALENDAR_PURPOSE }],
    ['expo-localization', { supportedLocales: ['en', 'it', 'fr', 'de', 'uk'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#e69c3a' }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BACKGROUND }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
    ['react-native-android-widget', { widgets: [ANDROID_WIDGET] }],
  ],
  experiments: { typedRoutes: true },
  extra: { hasMapKey },
}

if (hasPaidAccount) config.plugins?.push(['expo-widgets', IOS_WIDGET])

// Nothing is pushed, but two plugins add the entitlement. The first mod added runs last.
const withoutPush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

const FACTORY_IS_READY = '    reactNativeFactory = factory\n'
// `RCTDevMenuConfiguration.default()` would be nil in a Release build, and Swift would trap on it.
const START_JAVASCRIPT = `
    #if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration())
    #endif
`

// Expo starts JavaScript when a scene connects, and a launch for a background task has none.
// A scene that connects later uses the JavaScript that is already running. Debug builds keep Expo's own
// start, since the empty configuration would switch their developer menu off.
const withJavaScriptAtLaunch: ConfigPlugin = (base) =>
  withAppDelegate(base, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(START_JAVASCRIPT))
      mod.modResults.contents = contents.replace(FACTORY_IS_READY, FACTORY_IS_READY + START_JAVASCRIPT)
    return mod
  })

const WIDGET_TARGET = 'ExpoWidgetsTarget'
const PRIVACY_FILE = 'PrivacyInfo.xcprivacy'

// The App Store wants a privacy manifest in each target, and expo-widgets gives its own none. It gets the app's.
const withWidgetPrivacyManifest: ConfigPlugin = (base) =>
  withXcodeProject(base, (mod) => {
    const { modResults: project, modRequest } = mod
    copyFileSync(
      join(IOSConfig.Paths.getSourceRoot(modRequest.projectRoot), PRIVACY_FILE),
      join(modRequest.platformProjectRoot, WIDGET_TARGET, PRIVACY_FILE),
    )
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET)
    if (project.buildPhase('Resources', targetUuid)) return mod
    // Without a phase of the widget's own, the file would land in the app's.
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid)
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: WIDGET_TARGET,
      filepath: PRIVACY_FILE,
      isBuildFile: true,
    })
    return mod
  })

// A release build's lint can run out of the template's 512 MB of metaspace.
const withGradleMemory: ConfigPlugin = (base) =>
  withGradleProperties(base, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
    )
    return mod
  })

const mods = [withoutPush, withJavaScriptAtLaunch, withGradleMemory]
if (hasPaidAccount) mods.push(withWidgetPrivacyManifest)

export default mods.reduce((base, withMod) => withMod(base), config)
