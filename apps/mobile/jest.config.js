const { createPlatformProjects } = require('./test/support/jest-projects');

module.exports = {
  projects: createPlatformProjects(`${__dirname}/test`),
  // With an empty cache, a worker's first test waits while Babel transforms the whole app.
  testTimeout: 300_000,
  maxWorkers: 2,
};
