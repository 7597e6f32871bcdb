import { buildAnswer, buildTechRequest } from '../../../dev/testing/records';
import { Scenario } from '../../../dev/testing/Scenario';
import { selectNotices } from '../device/deviceSlice';
import { selectTechRequest } from './techRequestSelectors';
import { changeTechRequestStatus, createTechRequest, updateTechRequest } from './techRequestThunks';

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

test('a request carries the answer from which it was raised', async () => {
  const scenario = await new Scenario().signIn();
  const { templateId, templateName, type, label } = scenario.task;
  const [item] = scenario.template.items;
  const answer = buildAnswer(item, { value: 'no' });
  const source = { templateId, templateName, type, label, item, answer };

  scenario.dispatch(createTechRequest({ title: 'Leak', source }));
  await scenario.runSync();

  expect(scenario.api.appliedWrites).toMatchObject([{ sourceValue: 'no' }]);
});

test.each([
  ['new', [{ kind: 'staleStatus', title: 'Leak' }]],
  ['done', []],
])('marking done a request that then is %s leaves the notices %j', async (status, expected) => {
  const scenario = new Scenario();
  const request = buildTechRequest(scenario.user, { title: 'Leak' });
  scenario.api.techRequests.push(request);
  await scenario.signIn();
  scenario.api.overrides['POST /sync'] = (_, respond) => {
    const response = respond();
    response.data.results[0].record.status = status;
    return response;
  };

  scenario.dispatch(changeTechRequestStatus(request, 'done'));
  await scenario.runSync();

  expect(Object.values(scenario.select(selectNotices))).toMatchObject(expected);
});
