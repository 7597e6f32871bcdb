import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem, NOW } from '../../../dev/testing/records';
import {
  advanceTime,
  openTask,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from '../../../dev/testing/renderApp';

const TEXT_TEMPLATE = { items: [buildItem({ kind: 'text' })] };

/** The first key is saved at once; the second is still waiting for the debounce. */
async function typeWithinDebounce() {
  typeText('Question', 'T');
  await advanceTime(10);
  typeText('Question', 'Torn');
}

test('"No" and 0 count as answered', async () => {
  const items = [
    buildItem({ kind: 'number', text: 'Reading' }),
    ...Array.from({ length: 5 }, () => buildItem()),
  ];
  await openTask({ items });

  typeText('Reading', '0');
  await pressControl('radio', 'No');

  expect(screen.getByText('2 of 6 answered')).toBeOnTheScreen();
});

test('text is kept when the app goes to the background and is killed before the debounce', async () => {
  const scenario = await openTask(TEXT_TEMPLATE);
  await typeWithinDebounce();

  await setAppState('background');
  await scenario.restartApp();

  expect(scenario.getAnswer().value).toBe('Torn');
});

describe('after the app is killed while the camera is open', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await openTask(TEXT_TEMPLATE);
    scenario.device.pickImages = () => new Promise(() => scenario.startProcess());
    await typeWithinDebounce();
    fireEvent.press(screen.getByRole('button', { name: 'Photo' }));
    await pressControl('button', /Take a photo/);
    await renderApp(scenario);
  });

  test('the app explains what happened', () => {
    expect(screen.getByRole('heading', { name: 'Add the photo again' })).toBeOnTheScreen();
  });

  test('the form is open with its draft', async () => {
    await pressControl('button', 'OK');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Torn');
  });

  test('the launch after that opens on Tasks', async () => {
    await renderApp(scenario);

    expect(screen.getByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  });
});

test('a negative number is typed with the sign button and scored', async () => {
  await openTask({ items: [buildItem({ kind: 'number', max: '-18', points: 1 })] });

  typeText('Question', '18');
  await pressControl('button', 'Change sign');

  expect(screen.getByText('Score so far 100.0%')).toBeOnTheScreen();
});

test('a number with a thousands separator gets a field error and keeps its text', async () => {
  await openTask({ items: [buildItem({ kind: 'number' })] });

  typeText('Question', '12.212,12');
  await pressControl('button', 'Submit');

  expect(screen.getByText('Leave out thousands separators and spaces.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('12.212,12');
});

test('a failure without its evidence blocks Submit', async () => {
  const scenario = await openTask({ items: [buildItem({ evidenceOnFail: 'photo' })] });
  await pressControl('radio', 'No');

  await pressControl('button', 'Submit');

  expect(scenario.task.status).toBe('draft');
});

describe('once camera access is denied', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await openTask({ items: [buildItem({ evidenceOnFail: 'photo' })] });
    scenario.device.isCameraAllowed = false;
    await pressControl('radio', 'No');
    await pressControl('button', 'Photo');
    await pressControl('button', /Take a photo/);
    await pressControl('button', 'Not now');
    typeText('Comment', 'Torn');
    await advanceTime();
  });

  test('a comment replaces the evidence photo', async () => {
    await pressControl('button', 'Submit');

    expect(scenario.task.status).toBe('submitted');
  });

  test('a comment still replaces it after a restart', async () => {
    await renderApp(scenario);
    await pressControl('button', /Opening/);

    await pressControl('button', 'Submit');

    expect(scenario.task.status).toBe('submitted');
  });

  test('allowing access in Settings makes the photo necessary again', async () => {
    scenario.device.isCameraAllowed = true;
    await setAppState('active');

    await pressControl('button', 'Submit');

    expect(scenario.task.status).toBe('draft');
  });
});

test('denied camera access offers a button to Settings', async () => {
  const { device } = await openTask({ items: [buildItem({ kind: 'photo', required: true })] });
  device.isCameraAllowed = false;

  await pressControl('button', 'Add a photo');
  await pressControl('button', /Take a photo/);
  await pressControl('button', 'Open Settings');

  expect(device.openAppSettings).toHaveBeenCalled();
});

test('a failed save is shown, and Save draft stays on the form', async () => {
  const scenario = await openTask();
  scenario.device.isStorageFull = true;
  await pressControl('radio', 'Yes');

  await pressControl('button', 'Save draft');

  expect(screen.getByText(/^Due .* · Not saved$/)).toBeOnTheScreen();
});

test('an answer plays a haptic tap', async () => {
  const { device } = await openTask();

  await pressControl('radio', 'Yes');

  expect(device.haptics.playTap).toHaveBeenCalledTimes(1);
});

test('an overdue form says so', async () => {
  await openTask({}, { dueAt: '2027-03-10T11:00:00Z' });

  expect(screen.getByText(/^Overdue since/)).toBeOnTheScreen();
});

test('a task cannot be answered until it opens', async () => {
  await openTask({}, { opensAt: '2027-03-10T12:01:00Z' });
  expect(screen.queryByRole('radio', { name: 'Yes' })).not.toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByRole('radio', { name: 'Yes' })).toBeOnTheScreen();
});

test('a draft can still be submitted after its window', async () => {
  await openTask({}, { dueAt: NOW, closesAt: '2027-03-10T12:01:00Z' });
  await pressControl('radio', 'Yes');

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

test('a draft that a manager cancels can no longer be submitted', async () => {
  const { api, task } = await openTask();
  api.updateRecord(task, {
    cancelledAt: NOW,
    cancellationCause: 'manager',
    cancellationReason: 'Closed',
  });

  await pressControl('radio', 'Yes');

  expect(screen.queryByRole('button', { name: 'Submit' })).not.toBeOnTheScreen();
});
