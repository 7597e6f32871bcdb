const { test: baseTest, expect } = require('@playwright/test');

const { ApiUser } = require('./ApiUser');
const { Phone } = require('./Phone');
const { TestServer } = require('./TestServer');

// A Wednesday. Phones and organisations use UTC.
const TODAY = '2027-03-10';

/** Moves the server's clock and every phone's together. Both keep running. */
class SharedClock {
  phones = [];

  constructor(server) {
    this.server = server;
  }

  getTime() {
    return new Date(Date.now() + this.offsetMs);
  }

  async setTime(timeOfDay, day = TODAY) {
    const now = new Date(`${day}T${timeOfDay}Z`);
    this.offsetMs = now - Date.now();
    await Promise.all([
      this.server.post('/test/clock', { now }),
      ...this.phones.map(phone => phone.page.clock.setSystemTime(now)),
    ]);
  }
}

const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern
    async ({}, use) => {
      const server = await new TestServer().start();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  clock: async ({ server }, use) => {
    const clock = new SharedClock(server);
    await clock.setTime('09:00');
    await use(clock);
  },
  admin: async ({ clock }, use) => use(await ApiUser.createOrganisation(clock.server)),
  manager: async ({ admin }, use) =>
    use(await admin.createUser('Mara Manager', { role: 'manager' })),
  employee: async ({ manager }, use) => use(await manager.createUser('Eli Employee')),

  /** `launchPhone(user)` opens the app on a new phone and, given a user, signs in. */
  launchPhone: async ({ browser, server, clock }, use, testInfo) => {
    await use(async (user, options) => {
      const phone = await new Phone().launch({
        browser,
        server,
        time: clock.getTime(),
        ...options,
      });
      clock.phones.push(phone);
      if (user) {
        await phone.signIn(user);
      }
      return phone;
    });
    for (const [index, { page }] of clock.phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
      await page.context().close();
    }
    expect(clock.phones.flatMap(phone => phone.pageErrors)).toEqual([]);
  },
});

module.exports = { expect, test, TODAY };
