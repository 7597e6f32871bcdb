import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, setAppState } from '../../dev/testing/renderApp';
import { Scenario } from '../../dev/testing/Scenario';

const { DateTimeFormat } = Intl;
let scenario;

beforeEach(async () => {
  scenario = new Scenario();
  // As on a phone, a new format takes the current zone, and keeps it.
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (_, options) =>
        new DateTimeFormat('en-GB', { timeZone: scenario.device.timeZone, ...options }),
    );
  await renderApp(await scenario.signIn());
});

async function changeSettings(settings) {
  Object.assign(scenario.device, settings);
  await setAppState('active');
  await advanceTime();
}

test('a deadline follows a change of the phone’s zone', async () => {
  await changeSettings({ timeZone: 'Asia/Tokyo' });

  expect(screen.getByRole('button', { name: /Opening/ })).toHaveTextContent(/02:00/);
});

test('a deadline follows the phone’s 12-hour setting, whatever the locale', async () => {
  await changeSettings({ uses24HourClock: false });

  expect(screen.getByRole('button', { name: /Opening/ })).toHaveTextContent(/5:00\spm/);
});

test('a change of zone does not reload the app while a form is open', async () => {
  await pressControl('button', /Opening/);

  await changeSettings({ timeZone: 'Asia/Tokyo' });

  expect(scenario.device.reloadTimeZone).not.toHaveBeenCalled();
});

test('a change of zone reloads the app on the tabs', async () => {
  await changeSettings({ timeZone: 'Asia/Tokyo' });

  expect(scenario.device.reloadTimeZone).toHaveBeenCalled();
});
