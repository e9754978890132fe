const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in `testEnvironmentOptions.timeZone`. Tests see only a copy of process.env. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  async setup() {
    await super.setup();
    process.env.TZ = this.timeZone;
    const actualTimeZone = this.global.Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (actualTimeZone !== this.timeZone) {
      throw new Error(`timeZone must be ${this.timeZone}, received ${actualTimeZone}`);
    }
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
