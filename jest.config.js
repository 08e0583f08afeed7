const { availableParallelism } = require('node:os')

/** Packages that ship ES modules or worklets, and that the presets do not transform. */
const TRANSFORMED_PACKAGES =
  'lucide-react-native|@shopify/flash-list|react-error-boundary|@notifee|@gorhom/bottom-sheet'

function createAppProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/app/empty-module.js',
      // Metro's entry. The worklets of the CommonJS build capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES}|`),
    ),
  }
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/{core,server,src,dev,scripts,test}/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
}

module.exports = {
  projects: [nodeProject, createAppProject('ios'), createAppProject('android')],
  // Jest's default would leave one of two cores idle, and exhaust PostgreSQL's connections on many.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 60_000,
}
