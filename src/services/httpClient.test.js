import { Scenario } from '../../dev/testing/Scenario';
import * as endpoints from './endpoints';

let scenario;
let sendRequest;

beforeEach(async () => {
  scenario = new Scenario();
  await scenario.signIn(scenario.manager);
  ({ sendRequest } = scenario.getSession().runtime.client);
});

test('a path parameter fills the path and stays out of the body', async () => {
  await sendRequest(endpoints.updateUser, { userId: scenario.user.id, active: false });

  expect(scenario.api.requests.at(-1)).toEqual(
    expect.objectContaining({ id: scenario.user.id, body: { active: false } }),
  );
});

test('the stand-in API reports an unknown body field', async () => {
  await sendRequest(endpoints.updateUser, { userId: scenario.user.id, isActive: false });

  expect(scenario.api.contractErrors.splice(0)).toEqual([expect.stringContaining('isActive')]);
});

test.each([{ isActive: false }, { limit: 0 }])(
  'the stand-in API reports the query %j',
  async query => {
    await sendRequest(endpoints.listUsers, query);

    expect(scenario.api.contractErrors.splice(0)).toHaveLength(1);
  },
);
