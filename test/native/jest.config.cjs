const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  'p-timeout',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    rootDir: `${__dirname}/../..`,
    testMatch: ['<rootDir>/test/native/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/test/.run'],
    setupFilesAfterEnv: ['<rootDir>/test/native/nativeModules.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
