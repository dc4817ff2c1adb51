const PURE_DIRECTORIES = '{astronomy,utils,store,localization}'
const NATIVE_DIRECTORIES = '{components,hooks,navigation,screens,services,dev,tests}'

// Packages that publish ES modules or JSX, and so must pass through Babel.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'nativewind',
  'd3-',
  'internmap',
]
const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
]

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${NATIVE_DIRECTORIES}/**/*.test.js`],
    testEnvironment: 'node',
    setupFiles: ['<rootDir>/tests/setup/canvasKit.js', 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/setup/nativeModules.js',
      '<rootDir>/tests/setup/failOnConsoleOutput.js',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/setup/emptyModule.js' },
    transformIgnorePatterns,
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: [`<rootDir>/${PURE_DIRECTORIES}/**/*.test.js`],
      transform: { '\\.m?js$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
}
