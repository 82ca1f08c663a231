const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

// Inside the Jest sandbox `process.env` is a copy, so only the environment can change TZ.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Starts each test file in Europe/Berlin and exposes the global `setTimeZone(timeZone)`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone('Europe/Berlin');
    this.global.setTimeZone = setTimeZone;
  }
};
