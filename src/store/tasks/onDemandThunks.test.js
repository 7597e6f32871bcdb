import { v4 as generateId } from 'uuid';

import { buildTemplate } from '../../../dev/testing/records';
import { Scenario } from '../../../dev/testing/Scenario';
import { groupHomeTasks } from '../../domain/homeTabs';
import { deleteFormDraft, describeForm, startForm } from './onDemandThunks';
import { selectTasks } from './taskSelectors';

let scenario;
let task;

beforeEach(async () => {
  scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  const template = buildTemplate({ ...scenario.template, templateId: generateId() });
  task = { id: scenario.dispatch(startForm(template)) };
});

const listStartedTasks = () => groupHomeTasks(scenario.select(selectTasks), new Date()).started;

test('a form that is labelled but left empty leaves nothing behind', () => {
  scenario.dispatch(describeForm(task.id, { label: 'Van 2' }));

  expect(scenario.getPendingCount()).toBe(0);
  expect(listStartedTasks()).toEqual([]);
});

test('a draft survives signing out and in, with its label and its template', async () => {
  scenario.dispatch(describeForm(task.id, { label: 'Van 2' }));
  scenario.editAnswer({ value: 'no' }, task);
  await scenario.sessionManager.signOut();
  scenario.api.isOffline = false;
  scenario.api.failRoute('POST /sync', 503, 'service_unavailable');

  await scenario.signIn();

  expect(listStartedTasks()).toMatchObject([{ label: 'Van 2', answers: [{ value: 'no' }] }]);
});

test('a deleted draft leaves the list', () => {
  scenario.editAnswer({ value: 'no' }, task);

  scenario.dispatch(deleteFormDraft(task.id));

  expect(listStartedTasks()).toEqual([]);
});
