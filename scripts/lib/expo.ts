import { execFileSync, spawn } from 'node:child_process'
import { existsSync, readdirSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import type { ExpoConfig } from 'expo/config'

const CLI = createRequire(__filename).resolve('expo/bin/cli')

/** Runs the Expo CLI. Builds have no need for Expo's servers. */
export function expo(args: string[], env: Record<string, string> = {}, cwd?: string): Promise<void> {
  // Expo Go on an iPhone needs the CLI's signed-in user, which is never loaded offline.
  const offline = args[0] === 'start' ? {} : { EXPO_OFFLINE: '1' }
  const child = spawn(process.execPath, [CLI, ...args], {
    cwd,
    // Only `start` talks to the user. The output of a build must not mix with a script's own.
    stdio: args[0] === 'start' ? 'inherit' : ['ignore', 2, 2],
    env: { ...offline, ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  })
  return new Promise((resolve, reject) =>
    child.on('exit', (code) => (code ? reject(new Error(`expo ${args[0]} failed`)) : resolve())),
  )
}

/** The config that a phone's build would embed, if it ran now in that folder. */
export function embeddedConfig(env: Record<string, string>, cwd: string): ExpoConfig {
  const args = [CLI, 'config', '--type', 'public', '--json']
  const options = { cwd, env: { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1', ...env } }
  return JSON.parse(String(execFileSync(process.execPath, args, options)))
}

const SOURCES =
  'app assets components constants generated lib public index.ts app.config.ts babel.config.js metro.config.js'.split(
    ' ',
  )

function lastChange(path: string): number {
  const stats = statSync(path)
  return Math.max(
    stats.mtimeMs,
    ...(stats.isDirectory() ? readdirSync(path).map((name) => lastChange(join(path, name))) : []),
  )
}

export function isStale(folder: string, sources = SOURCES): boolean {
  const marker = join(folder, 'metadata.json')
  return !existsSync(marker) || sources.some((source) => lastChange(source) > statSync(marker).mtimeMs)
}

let isCacheCleared = false

/** All the exports of one run must have the same `env`. */
export function exportBundle(
  platform: string,
  folder: string,
  env: Record<string, string> = {},
): Promise<void> {
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []
  const native = platform === 'web' ? [] : ['--source-maps', ...bytecode]
  // Metro caches EXPO_PUBLIC_ values, so without --clear the demo's addresses would reach the next run's build.
  const clear = isCacheCleared ? [] : ['--clear']
  isCacheCleared = true
  return expo(['export', '--platform', platform, '--output-dir', folder, ...clear, ...native], env)
}

/** Exports to dist/<platform> if the sources have changed, and returns that folder. */
export async function ensureBuild(platform: string): Promise<string> {
  const folder = `dist/${platform}`
  if (isStale(folder)) await exportBundle(platform, folder)
  return folder
}

/** The code that ships for a platform, without its source maps. */
export function bundleFiles(platform: string): string[] {
  const folder = `dist/${platform}/_expo/static/js/${platform}`
  return readdirSync(folder)
    .filter((name) => !name.endsWith('.map'))
    .map((name) => join(folder, name))
}

export const MAX_BUNDLE_MB = 6.5

export const bundleMegabytes = (platform: string): number =>
  bundleFiles(platform).reduce((sum, file) => sum + statSync(file).size, 0) / 1e6
