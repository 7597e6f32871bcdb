import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildItem } from '../../../dev/testing/records';
import {
  advanceTime,
  openTask,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let scenario;

beforeEach(async () => {
  scenario = await openTask({ type: 'survey', items: [buildItem({ required: true })] });
});

async function finishResponse() {
  await pressControl('button', 'Start survey');
  await pressControl('radio', 'Yes');
  await pressControl('button', 'Finish');
}

test('the hardware back button does not leave customer mode', async () => {
  await pressControl('button', 'Start survey');

  act(() => addBackListener.mock.lastCall[1]());
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Question' })).toBeOnTheScreen();
});

test('holding the close button leaves and discards the partial response', async () => {
  await pressControl('button', 'Start survey');
  await pressControl('radio', 'Yes');

  fireEvent(screen.getByRole('button', { name: 'Hold to leave the survey' }), 'longPress');
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  expect(scenario.api.appliedWrites).toEqual([]);
});

test('a required question must be answered', async () => {
  await pressControl('button', 'Start survey');

  await pressControl('button', 'Finish');

  expect(screen.getByText('Please answer this question to continue.')).toBeOnTheScreen();
});

test('the next customer does not see the previous answers', async () => {
  await finishResponse();

  await pressControl('button', 'Next customer');
  await pressControl('button', 'Start survey');

  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
});

test('a customer who is not anonymous can give a name', async () => {
  fireEvent(screen.getByRole('switch', { name: 'Anonymous' }), 'valueChange', false);
  typeText('Customer’s name', 'Kim');

  await finishResponse();

  expect(scenario.api.appliedWrites).toMatchObject([{ anonymous: false, respondentName: 'Kim' }]);
});

test('a customer can clear an optional rating', async () => {
  await openTask({ type: 'survey', items: [buildItem({ kind: 'score5' })] });
  await pressControl('button', 'Start survey');
  await pressControl('radio', '4, Good');

  await pressControl('button', 'Clear');

  expect(screen.getByRole('radio', { name: '4, Good' })).not.toBeChecked();
});

test('a restart stays in survey mode', async () => {
  await pressControl('button', 'Start survey');

  await renderApp(scenario);

  expect(screen.getByRole('heading', { name: 'Question' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Tasks' })).toBeNull();
});

test('an archived survey offers no next customer', async () => {
  scenario.api.updateRecord(scenario.task, { surveyEnded: true });

  await finishResponse();

  expect(screen.getByText('Thank you')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next customer' })).toBeNull();
});
