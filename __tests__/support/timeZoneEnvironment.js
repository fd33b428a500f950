const { TestEnvironment } = require('jest-environment-node');

/** Adds `globalThis.setTimeZone(name)`. A test's own `process.env` is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
