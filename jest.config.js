// A zone with daylight saving and a negative offset exposes date code that assumes UTC.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  '@gorhom',
  '@shopify',
  '@tamagui',
  'victory-native',
  'd3-',
  'internmap',
  'react-freeze',
  'its-fine',
  'lucide-react-native',
];

const baseProject = {
  roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/dev'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/testing/emptyModule.js',
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
};

function createBabelTransform(platform) {
  const configFile = require.resolve('./dev/testing/babel.config.js');
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
  return ['babel-jest', { configFile, caller }];
}

function createNodeProject(displayName, testMatch) {
  return {
    ...baseProject,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.tsx?$': createBabelTransform() },
  };
}

function createNativeProject(platform) {
  const babelTransform = createBabelTransform(platform);
  return {
    ...baseProject,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/dev/testing/resolver.js',
    testEnvironment: '<rootDir>/dev/testing/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.js'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  maxWorkers: '100%',
  // Jest reports a leak if a worker takes over 500 ms to exit, and a large heap is slow to free.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit', ['**/*.test.ts', '!**/*.integration.test.ts']),
    createNodeProject('integration', ['**/*.integration.test.ts']),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
