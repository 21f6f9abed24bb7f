const { readFileSync, readdirSync } = require('node:fs')

// The phone is in Italy unless a test says otherwise.
process.env.TZ = 'Europe/Rome'

const alias = { '^@/(.*)$': '<rootDir>/$1' }

const testsIn = (folder) =>
  readdirSync(`${__dirname}/tests/${folder}`)
    .filter((name) => /\.test\.tsx?$/.test(name))
    .map((name) => `tests/${folder}/${name}`)

const ALL = ['phone', 'screens', 'services'].flatMap(testsIn)

/** Android repeats what differs there, and the acceptance checks. The rest is the same code on both. */
const runsOnAndroid = (file) =>
  /\/phone\/|\/acceptance\./.test(file) ||
  readFileSync(`${__dirname}/${file}`, 'utf8').includes('Platform.OS')

const phone = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: files.map((file) => `<rootDir>/${file}`),
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.tsx'],
  // Node's build of axios, so that sync can be tested against a real server.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs', ...alias },
  transformIgnorePatterns: ['node_modules/(?!(?:@?react-native|@?expo|standard-navigation))'],
})

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/{lib,constants}/**/*.test.ts'],
      moduleNameMapper: alias,
      transform: {
        '\\.ts$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }],
      },
    },
    phone('ios', ALL),
    phone('android', ALL.filter(runsOnAndroid)),
  ],
}
