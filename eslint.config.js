const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'tests/**']

const ZOD = ['zod']
const STORE = ['zod', 'zustand/vanilla']

/** Each layer may import itself, the layers above it, and the packages beside it. Anything else is refused. */
const LAYERS = [
  {
    paths: ['constants', 'lib/lists', 'lib/memo', 'lib/serial', 'lib/steps', 'lib/time'],
    packages: ['date-fns-tz'],
  },
  { paths: ['lib/strikes'], packages: ZOD },
  { paths: ['lib/notices'], packages: [...ZOD, 'fastest-levenshtein'] },
  { paths: ['lib/travel'], packages: [...ZOD, 'fastest-levenshtein'] },
  { paths: ['lib/register'], packages: [...ZOD, '@emotion/hash'] },
  { paths: ['lib/answers'], packages: [] },
  { paths: ['lib/wording'], packages: ['date-fns', 'i18next'] },
  { paths: ['lib/i18n'], packages: ['date-fns', 'i18next', 'intl-pluralrules'] },
  { paths: ['lib/clock'], packages: [...STORE, 'expo-localization'] },
  {
    paths: ['lib/storage', 'lib/sync'],
    packages: [
      ...STORE,
      '@emotion/hash',
      '@react-native-async-storage',
      '@tanstack',
      'axios',
      'expo-localization',
      'expo-network',
      'react-native',
    ],
  },
  { paths: ['lib/reminders'], packages: [...STORE, '@emotion/hash', '@tanstack', 'expo-notifications'] },
  {
    paths: ['lib/widget'],
    packages: ['@expo/ui', 'expo', 'expo-widgets', 'react-native', 'react-native-android-widget'],
  },
  { paths: ['lib/refresh'], packages: [...STORE, '@tanstack', 'expo-background-task', 'expo-task-manager'] },
]

/** The reminder planner is pure too: all of its folder but the files that reach the phone. */
const NOT_PLANNER = '{actions,applyPlan,deliveryLog,localScheduler,reconcile,scheduler,scheduler.web,store}'

function allowOnly(files, paths, packages, ignores = []) {
  const allowed = ['\\.', '@/', ...packages.map((name) => `${name}(?:/|$)`)].join('|')
  const message = 'Imports run one way: see LAYERS in eslint.config.js.'
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: `^(?!${allowed})`, message }] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: '.',
              from: '.',
              except: [...paths.flatMap((path) => [`./${path}`, `./${path}.ts`]), './node_modules'],
              message,
            },
          ],
        },
      ],
    },
  }
}

const pathsUpTo = (index) => LAYERS.slice(0, index + 1).flatMap(({ paths }) => paths)

const PURE_PATHS = pathsUpTo(LAYERS.findIndex(({ paths }) => paths.includes('lib/wording')))

const ONE_WAY_IMPORTS = [
  ...LAYERS.map(({ paths, packages }, index) =>
    allowOnly(
      paths.flatMap((path) => [`${path}/**`, `${path}.ts`]),
      pathsUpTo(index),
      packages,
    ),
  ),
  allowOnly(
    ['lib/reminders/**'],
    [...PURE_PATHS, 'lib/reminders', 'lib/storage/preferencesSchema'],
    [...ZOD, '@emotion/hash'],
    [`lib/reminders/${NOT_PLANNER}.ts`],
  ),
]

const READS_THE_CLOCK = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({ selector, message: 'Only lib/clock reads the time.' }))

const COLOUR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
  message: 'Colours are tokens in constants/theme.',
}

module.exports = defineConfig([
  { ignores: ['dist', 'generated', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts'] },
  expo,
  { files: ['*.js', 'scripts/**'], languageOptions: { globals: globals.node } },
  {
    files: ['{app,components,lib}/**'],
    ignores: ['lib/clock.ts', ...TESTS],
    rules: { 'no-restricted-syntax': ['error', ...READS_THE_CLOCK, COLOUR_LITERAL] },
  },
  ...ONE_WAY_IMPORTS,
  { files: ['lib/notices/**'], ignores: TESTS, rules: { complexity: ['error', 15] } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    // jest's mock factories cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
])
