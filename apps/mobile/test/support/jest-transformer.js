const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const swc = require('@swc/core');
const babelJest = require('babel-jest');

/** Babel plugins compile worklets and native component specs, hoist mocks, and configure the router. */
const BABEL_SOURCE_PATTERN =
  /from ['"]react-native-(reanimated|gesture-handler)['"]|codegenNativeCom\w+<|jest\.mock|EXPO_ROUTER_/;

const TRANSFORMER_HASH = hashValues([swc.version, readFileSync(__filename)]);

function hashValues(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

function getParserOptions(sourceText, sourcePath) {
  if (/\.tsx?$/.test(sourcePath)) return { syntax: 'typescript', tsx: sourcePath.endsWith('.tsx') };
  if (sourceText.includes('@flow'))
    return { syntax: 'flow', jsx: true, components: true, enums: true };
  return { syntax: 'ecmascript', jsx: true };
}

function transformWithSwc(sourceText, sourcePath, platform) {
  const isDependency = sourcePath.includes('node_modules');
  return swc.transformSync(sourceText, {
    filename: sourcePath,
    swcrc: false,
    isModule: 'unknown',
    inputSourceMap: false,
    sourceMaps: !isDependency,
    // A dependency loads an import at its first use, as with Metro's inline requires.
    module: { type: 'commonjs', lazy: isDependency && { patterns: ['.'] } },
    jsc: {
      target: 'es2022',
      parser: getParserOptions(sourceText, sourcePath),
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
        optimizer: {
          simplify: false,
          globals: { vars: { 'process.env.EXPO_OS': `'${platform}'` } },
        },
      },
    },
  });
}

/** Transforms with SWC, which is many times faster on an empty cache, unless a file needs Babel. */
function createTransformer(babelOptions) {
  const babel = babelJest.createTransformer(babelOptions);
  const { platform } = babelOptions.caller;
  return {
    // No key covers the Jest configuration, so runs over different test directories share output.
    getCacheKey: (sourceText, sourcePath, options) =>
      BABEL_SOURCE_PATTERN.test(sourceText)
        ? babel.getCacheKey(sourceText, sourcePath, { ...options, configString: '' })
        : hashValues([TRANSFORMER_HASH, platform, sourcePath, sourceText]),
    process: (sourceText, sourcePath, options) =>
      BABEL_SOURCE_PATTERN.test(sourceText)
        ? babel.process(sourceText, sourcePath, options)
        : transformWithSwc(sourceText, sourcePath, platform),
  };
}

module.exports = { createTransformer };
