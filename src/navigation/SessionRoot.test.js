import { screen } from '@testing-library/react-native';

import { openTask, pressControl } from '../../dev/testing/renderApp';
import { FormProgress } from '../components/task/FormProgress';

jest.mock('../components/task/FormProgress', () => ({ FormProgress: jest.fn() }));

test('after an exception, the recovery screen leads back to the intact draft', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openTask();
  FormProgress.mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await pressControl('radio', 'No');

  FormProgress.mockReset();
  await pressControl('button', 'Try again');
  await pressControl('button', /Opening/);

  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
});
