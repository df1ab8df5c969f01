// Packages that ship as ES modules only, which jest has to compile like our own source.
const esModules = ['kysely', '@noble', 'd3-[a-z-]+', 'internmap', 'p-[a-z]+', 'yocto-queue'];
const nativeModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify',
  'lucide',
  'standard-navigation',
];

const compiling = (packages) => [`/node_modules/(?!(${packages.join('|')}))`];

const swc = ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: ['<rootDir>/packages/ui/**/*.test.tsx', '<rootDir>/apps/phone/**/*.test.{ts,tsx}'],
  transform: {
    '\\.(bin|db)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    // These need nothing of Expo's preset, and Babel takes many times as long over them.
    [`/node_modules/(${esModules.join('|')})/`]: swc,
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: compiling([...esModules, ...nativeModules]),
});

export default {
  // With a cold cache, the first test to load the screens compiles a thousand files.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{apps,packages,test,tools}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/apps/phone/'],
      transform: { '\\.m?[jt]s$': swc },
      transformIgnorePatterns: compiling(esModules),
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
