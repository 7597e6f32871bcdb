const { expect } = require('@playwright/test');

const { PREVIEW_URL } = require('./preview');

const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
};
// Granting one permission denies all others, the camera among them.
const CAMERA_DENIED = { contextOptions: { permissions: ['geolocation'] } };

/** The app on one phone: a browser context with its own storage and connection. */
class Phone {
  isOffline = false;
  sockets = [];
  pageErrors = [];

  async launch({ browser, server, time, isDevelopmentBuild, contextOptions }) {
    const context = await browser.newContext({ ...CONTEXT_OPTIONS, ...contextOptions });
    if (time) {
      await context.clock.setSystemTime(time);
    }
    // Only the API is blocked, so that the page can still reload.
    await context.route(`${server.url}/**`, route =>
      this.isOffline ? route.abort() : route.fallback(),
    );
    await context.routeWebSocket(/\/events$/, socket => {
      this.sockets.push(socket);
      return this.isOffline ? socket.close() : socket.connectToServer();
    });
    this.page = await context.newPage();
    this.page.on('pageerror', error => this.pageErrors.push(error.stack));
    await this.page.goto(
      `${PREVIEW_URL}/?apiUrl=${server.url}${isDevelopmentBuild ? '' : '&release'}`,
      { timeout: 180_000 },
    );
    return this;
  }

  async setOffline(isOffline) {
    this.isOffline = isOffline;
    await Promise.all(this.sockets.splice(0).map(socket => socket.close()));
    await this.page.evaluate(
      name => window.dispatchEvent(new Event(name)),
      isOffline ? 'offline' : 'online',
    );
  }

  /** Lets the next request to `path` reach the server, and drops its response. */
  async dropNextResponse(path) {
    const dropResponse = async route => {
      await route.fetch();
      await route.abort();
    };
    await this.page.route(`**${path}`, dropResponse, { times: 1 });
  }

  /** Gives the autosave its time, as leaving the app does, and starts the app again. */
  async restartApp() {
    await this.page.waitForTimeout(1_000);
    await this.page.reload();
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getInput(name) {
    return this.getByRole('textbox', name);
  }

  /** The first match that is not on a covered screen or behind a sheet. */
  getText(text) {
    const isUncovered = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(isUncovered)
      .filter({ visible: true })
      .first();
  }

  async pressButtons(...names) {
    for (const name of names) {
      await this.getButton(name).first().click();
    }
  }

  selectTab(label) {
    return this.getByRole('tab', new RegExp(`^${label}( \\d+)?$`)).click();
  }

  selectOption(name) {
    return this.getByRole('radio', name).click();
  }

  async fillInputs(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getInput(label).fill(value);
    }
  }

  async pickDateOrTime(buttonName, value) {
    await this.pressButtons(buttonName);
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.pressButtons('Done');
  }

  async choosePhotos(photoCount) {
    const buffer = await this.page.screenshot();
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButtons('Choose from gallery');
    const files = Array.from({ length: photoCount }, (_, index) => ({
      name: `${index}.png`,
      mimeType: 'image/png',
      buffer,
    }));
    await (await chooserPromise).setFiles(files);
  }

  /** Scrolls a virtualised list until `locator` is rendered. */
  async scrollTo(locator) {
    await this.page.mouse.move(8, 300);
    await expect(async () => {
      if ((await locator.count()) === 0) {
        await this.page.mouse.wheel(0, 400);
      }
      await expect(locator.first()).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [50], timeout: 30_000 });
    await locator.first().scrollIntoViewIfNeeded();
  }

  async submitSignIn({ login, password }) {
    await this.fillInputs({ Login: login, Password: password });
    await this.pressButtons('Sign in');
  }

  async signIn(user) {
    await this.submitSignIn(user);
    await this.selectTab('Tasks');
    await expect(
      this.getButton('Filter by form type').or(this.getText('No tasks assigned')),
    ).toBeVisible();
  }

  async openManageScreen(name) {
    await this.selectTab('Manage');
    await this.pressButtons(new RegExp(`^${name}`));
  }
}

module.exports = { CAMERA_DENIED, Phone };
