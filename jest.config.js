// A zone with daylight saving and a negative offset exposes date code that assumes UTC.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

const nodeProject = {
  testEnvironment: 'node',
  roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/dev'],
  moduleNameMapper,
  transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/*.integration.test.ts'],
    },
    { ...nodeProject, displayName: 'integration', testMatch: ['**/*.integration.test.ts'] },
  ],
};
