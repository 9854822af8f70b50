const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const DEFAULT_TIME_ZONE = 'America/New_York';

/**
 * Adds the global `setTimeZone(name)` and restores the default zone before each test. A test cannot
 * assign `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone(DEFAULT_TIME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') setTimeZone(DEFAULT_TIME_ZONE);
  }
};

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}
