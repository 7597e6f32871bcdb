import { screen } from '@testing-library/react-native';
import { v4 as generateId } from 'uuid';

import { NOW } from '../../../dev/testing/records';
import { openTask, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';
import { createNewDraft } from '../../domain/templateDrafts';
import { storeTemplateDraft } from '../../store/templates/templateDraftsSlice';

test('a 502 from a proxy is not described as being offline', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.overrides['GET /sync'] = () => ({ status: 502, data: 'Bad Gateway' });
  await renderApp(scenario);

  await pressControl('button', 'View');

  expect(screen.getByText(/^The server has a problem\. Your work/)).toBeOnTheScreen();
});

test('a template draft is listed', async () => {
  const scenario = new Scenario();
  await scenario.signIn(scenario.manager);
  scenario.dispatch(storeTemplateDraft(createNewDraft(generateId(), { type: 'checklist' })));
  await scenario.advanceTime(1_000);
  scenario.api.isOffline = true;
  await renderApp(scenario);

  await pressControl('button', 'View');

  expect(screen.getByText('Untitled template')).toBeOnTheScreen();
});

test('a draft that arrives after a submission leaves a message', async () => {
  const scenario = await openTask();
  scenario.api.updateRecord(scenario.task, { status: 'submitted', submittedAt: NOW });

  await pressControl('radio', 'No');

  expect(screen.getByText(/Your changes are kept in its history/)).toBeOnTheScreen();
});
