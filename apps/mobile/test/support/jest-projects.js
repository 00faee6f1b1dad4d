const path = require('node:path');

const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Packages that are published as ES modules only, in addition to those that jest-expo lists. */
const ES_MODULE_PACKAGES = ['@noble', '@scure', 'p-limit', 'yocto-queue'];

function createPlatformProject(platform, testDirectory) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SOURCE_PATTERN];
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

  return {
    ...preset,
    // Names the transform cache's directory. The default differs for each configuration file.
    id: `foyer-${platform}`,
    displayName: platform,
    rootDir: MOBILE_DIRECTORY,
    roots: [testDirectory],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: require.resolve('./jest-environment.js'),
    setupFiles: [...preset.setupFiles, require.resolve('./native-mocks.js')],
    setupFilesAfterEnv: [require.resolve('./jest-setup.js')],
    clearMocks: true,
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set'],
    // Node reads HTTP bodies in microtasks. Its clearImmediate stalls every later act() when it is
    // given a fake immediate that an earlier test left behind.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [
        require.resolve('./jest-transformer.js'),
        {
          ...babelOptions,
          // As in Metro. Without an engine, the preset compiles down to ES5.
          caller: { ...babelOptions.caller, engine: 'hermes' },
          cwd: MOBILE_DIRECTORY,
          configFile: path.join(MOBILE_DIRECTORY, 'babel.config.js'),
          // Every test file reads and compiles each dependency again, with its inline source map.
          overrides: [
            {
              test: path.resolve(MOBILE_DIRECTORY, '../../node_modules'),
              inputSourceMap: false,
              sourceMaps: false,
              comments: false,
              retainLines: true,
            },
          ],
        },
      ],
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

/** Jest projects that run every test under `testDirectory` on the iOS and the Android tree. */
function createPlatformProjects(testDirectory) {
  return ['ios', 'android'].map((platform) => createPlatformProject(platform, testDirectory));
}

module.exports = { createPlatformProjects };
