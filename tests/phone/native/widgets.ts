// The native sides of both widget libraries, and the runtime in which iOS draws a layout.
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { createContext, runInContext } from 'node:vm'
import { lazily } from '@/lib/memo'

export const homeScreen = {
  name: null,
  layout: null,
  timeline: [],
  widths: [],
  pictures: [],
  isBroken: false,
}

function accept(change) {
  if (homeScreen.isBroken) throw new Error('the widget host is gone')
  Object.assign(homeScreen, change)
}

export const expoWidgets = {
  widgetsDirectory: null,
  Widget: class {
    constructor(name, layout) {
      accept({ name, layout })
    }
    updateTimeline(timeline) {
      // UserDefaults takes property lists only.
      JSON.stringify(timeline, (key, value) => {
        if (value === null || value === undefined) throw new Error(`${key} is no property list value`)
        return value
      })
      accept({ timeline })
    }
  },
}

export const androidWidget = {
  getWidgetInfo: async (widgetName) =>
    homeScreen.widths.map((width, widgetId) => ({ widgetName, widgetId, width, height: 160 })),
  drawWidgetById({ light }, name, widgetId) {
    accept({ name })
    homeScreen.pictures[widgetId] = light
  },
}

const LIBRARY = resolve('node_modules/expo-widgets')
const BUNDLE = 'dist/widget/ExpoWidgets.bundle'

/** Built as in the library's scripts/build-bundle.mjs, which Xcode runs. */
const runtime = lazily(() => {
  const options = `--platform ios --dev false --skip-server --bundle-output ${BUNDLE} --entry-file`.split(' ')
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export:embed', ...options, `${LIBRARY}/bundle/index.ts`],
    {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: `${LIBRARY}/metro.config.js`,
      },
    },
  )
  const context = createContext({})
  runInContext(readFileSync(BUNDLE, 'utf8'), context)
  return context
})

/** WidgetsJSRuntime.swift's `render`. */
export function renderOnIos(props, environment) {
  runInContext(`globalThis.__expoWidgetLayout = (${homeScreen.layout})`, runtime())
  return runtime().__expoWidgetRender(props, environment)
}
