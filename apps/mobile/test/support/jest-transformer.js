const babelJest = require('babel-jest');

/**
 * babel-jest, with the Jest configuration left out of its cache key, so that runs over different
 * test directories share their output. The key still covers the source and Babel's options.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey: (sourceText, sourcePath, options) =>
      transformer.getCacheKey(sourceText, sourcePath, { ...options, configString: '' }),
  };
}

module.exports = { createTransformer };
