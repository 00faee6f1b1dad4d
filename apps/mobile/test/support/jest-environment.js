const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Saves Node's networking globals before jest-expo replaces them with stubs. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = { fetch, Request, Response, Headers, FormData, Blob, File };
  }
};
