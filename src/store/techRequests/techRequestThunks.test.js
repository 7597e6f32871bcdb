import { buildTechRequest } from '../../../dev/testing/records';
import { Scenario } from '../../../dev/testing/Scenario';
import { selectTechRequest } from './techRequestSelectors';
import { updateTechRequest } from './techRequestThunks';

test('reopening and starting a request offline sends both transitions', async () => {
  const scenario = new Scenario();
  const { id } = buildTechRequest(scenario.user);
  scenario.api.techRequests.push(buildTechRequest(scenario.user, { id, status: 'done' }));
  await scenario.signIn(scenario.manager);

  for (const status of ['new', 'in_progress']) {
    scenario.dispatch(updateTechRequest(scenario.select(selectTechRequest, id), { status }));
  }
  await scenario.runSync();

  expect(scenario.api.appliedWrites.flatMap(write => write.changes)).toMatchObject([
    { status: 'new' },
    { status: 'in_progress' },
  ]);
});
