const { expect, test } = require('../support/fixtures');

test('the demo organisation loads, with work for today', async ({ server, launchPhone }) => {
  const phone = await launchPhone({ login: 'ana', password: await server.post('/test/demo') });

  await expect(phone.getByRole('heading', 'Do now')).toBeVisible();
});
