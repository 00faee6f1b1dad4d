const { createPlatformProjects } = require('./test/support/jest-projects');

module.exports = {
  projects: createPlatformProjects(`${__dirname}/test`),
  testTimeout: 120_000,
  maxWorkers: 2,
};
