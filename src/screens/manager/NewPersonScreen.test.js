import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  openManagerScreen,
  pressControl,
  typeText,
} from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

let scenario;

beforeEach(async () => {
  scenario = new Scenario();
  await openManagerScreen(scenario, /People/);
  await pressControl('button', 'Add a person');
  typeText('Name', 'Kim');
  typeText('Login', 'kim');
  await pressControl('button', 'Generate');
});

test('Back during a slow save waits for the credentials', async () => {
  scenario.api.delayMs = 5_000;
  await pressControl('button', 'Add person');

  await pressControl('button', 'Back');
  await advanceTime(5_000);

  expect(screen.queryByText('Discard your changes?', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('Give these to Kim')).toBeOnTheScreen();
});
