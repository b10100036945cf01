// Packages that ship untranspiled code or only ES modules.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@bacons',
  'sonner-native',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'csv-parse',
];

module.exports = {
  preset: 'jest-expo',
  // domain/, portal/, api/ and sample/ are tested under plain Node, as the server runs them.
  testMatch: ['<rootDir>/{components,widgets,context,services,helpers,constants,locales}/**/*.test.{js,jsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeModules.js'],
  // jest-expo looks only for babel.config.js, and would pass over our .cjs one.
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }] },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  testTimeout: 30_000,
};
