// These packages are published as ES modules or as untransformed React Native source.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-path',
  'd3-shape',
  'lucide-react-native',
  'standard-navigation',
  'tinybase',
  'uuid',
];

const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      transform: {
        '\\.ts$': ['ts-jest', {tsconfig: {isolatedModules: true, rootDir: '.', target: 'es2022'}}],
        '\\.js$': 'babel-jest',
      },
      transformIgnorePatterns,
      setupFilesAfterEnv: ['./test/setup.ts'],
      restoreMocks: true,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
      setupFilesAfterEnv: ['./test/setup.ts', './test/setupScreens.ts'],
    },
  ],
};
