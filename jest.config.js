// The phone is in Italy unless a test says otherwise.
process.env.TZ = 'Europe/Rome'

const alias = { '^@/(.*)$': '<rootDir>/$1' }

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/{phone,screens,services}/*.test.ts?(x)'],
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
    phone('ios'),
    phone('android'),
  ],
}
