const { AxeBuilder } = require('@axe-core/playwright');

const { test: baseTest } = require('../support/fixtures');

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const TABLET_VIEWPORT = { width: 820, height: 1180 };
const SETTLE_DELAY_MS = 450;
// These come from react-native-web, about code that is correct on phones.
const PREVIEW_ONLY_WARNINGS =
  /useNativeDriver|props\.pointerEvents is deprecated|"shadow\*" style props/;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

/** Saves the screen on a tablet, and on two phones in both colour schemes. It checks accessibility too. */
async function captureScreen({ page, pageErrors }, name) {
  await page.mouse.move(0, 0);
  await page.setViewportSize(TABLET_VIEWPORT);
  await page.waitForTimeout(2 * SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/tablet/${name}.png` });
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${colorScheme}-${viewport.width}/${name}.png` });
    }
    pageErrors.push(
      ...(await findSeriousViolations(page)).map(violation => `${name}: ${violation}`),
    );
  }
}

const test = baseTest.extend({
  /** Launches the development build, whose warnings fail the run. A string is a demo login. */
  launchPhone: async ({ server, launchPhone }, use) => {
    await use(async (user, options) => {
      const phone = await launchPhone(null, { ...options, isDevelopmentBuild: true });
      phone.page.on('console', message => {
        const isWarning =
          ['warning', 'error'].includes(message.type()) && message.args().length > 0;
        if (isWarning && !PREVIEW_ONLY_WARNINGS.test(message.text())) {
          phone.pageErrors.push(message.text());
        }
      });
      if (user) {
        await phone.signIn(
          typeof user === 'string'
            ? { login: user, password: await server.post('/test/demo') }
            : user,
        );
      }
      return phone;
    });
  },
});

module.exports = { captureScreen, test };
