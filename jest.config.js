const aliases = require('./aliases');

const esmOnly = ['flatbush', 'flatqueue', 'iconv-lite', 'polylabel', 'tinyqueue', 'uuid'];

const underNode = name => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.[jt]s$': '<rootDir>/test/support/nodeTransform.js' },
  transformIgnorePatterns: [`node_modules/(?!(${esmOnly.join('|')})/)`],
  moduleNameMapper: Object.fromEntries(
    Object.entries(aliases).map(([alias, folder]) => [`^${alias}/(.*)$`, `${folder}/$1`]),
  ),
});

module.exports = {
  testTimeout: 60_000,
  // Jest's default is a single worker on two cores.
  maxWorkers: 3,
  projects: [
    underNode('unit'),
    { ...underNode('server'), setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts'] },
    '<rootDir>/test/app/jest.config.js',
  ],
};
