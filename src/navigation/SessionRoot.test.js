import { screen } from '@testing-library/react-native';

import { openTask, pressControl } from '../../dev/testing/renderApp';
import { FormProgress } from '../components/taskForm/FormProgress';

jest.mock('../components/taskForm/FormProgress', () => ({ FormProgress: jest.fn() }));

async function crashForm() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await openTask();
  FormProgress.mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await pressControl('radio', 'No');

  FormProgress.mockReset();
  return device.takeLoggedMessages();
}

test('an exception in a screen is logged', async () => {
  expect(await crashForm()).toEqual(['Rendering failed']);
});

test('after an exception, the recovery screen leads back to the intact draft', async () => {
  await crashForm();

  await pressControl('button', 'Try again');
  await pressControl('button', /Opening/);

  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
});
