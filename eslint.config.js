const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'tests/**']

const PURE = [
  'lib/{notices,strikes,metro,time,wording}/**',
  'lib/reminders/{plan,news,times,model}.ts',
  'lib/sync/{savedFeed,freshness}.ts',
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
  {
    files: PURE,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react|@react|expo|zustand|@tanstack|@/components|@/lib/(clock|hooks|i18n|platform|storage))',
              allowTypeImports: true,
              message: 'Rules are pure: the time and the settings come in as arguments.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    // jest's mock factories cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
])
