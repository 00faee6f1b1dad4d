const mobileConfig = require('@foyer/mobile/jest.config');
const { createPlatformProjects } = require('@foyer/mobile/test/support/jest-projects');

module.exports = {
  ...mobileConfig,
  projects: createPlatformProjects(__dirname),
};
