/** Reported with each heartbeat. A test keeps it equal to the version in package.json. */
export const CONTROLLER_VERSION = '0.4.1';
