import { buildItem } from '../../dev/testing/records';
import { openTask, setAppState, typeText } from '../../dev/testing/renderApp';

test('entering the background sends a draft without waiting for a timer', async () => {
  const scenario = await openTask({ items: [buildItem({ kind: 'text' })] });
  typeText('Question', 'Torn');

  await setAppState('background');

  expect(scenario.task.answers).toMatchObject([{ value: 'Torn' }]);
});

test('returning to the foreground replaces the socket', async () => {
  const { device } = await openTask();
  const socket = device.sockets.at(-1);

  await setAppState('active');

  expect(device.sockets.at(-1)).not.toBe(socket);
});
