import { Scenario } from '../../dev/testing/Scenario';
import { HEARTBEAT_INTERVAL_MS } from './liveUpdates';

let scenario;
let sockets;

function receiveMessage(type) {
  sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  return scenario.advanceTime(0);
}

beforeEach(async () => {
  scenario = await new Scenario().signIn();
  ({ sockets } = scenario.device);
  await receiveMessage('ready');
  scenario.api.requests = [];
});

test('a change on the server leads to a pull', async () => {
  await receiveMessage('changed');

  expect(scenario.api.listRequests('GET /sync')).toHaveLength(1);
});

test('a socket that answers its heartbeat is kept, and causes no request', async () => {
  await scenario.advanceTime(3 * HEARTBEAT_INTERVAL_MS);

  expect(sockets).toHaveLength(1);
  expect(scenario.api.requests).toEqual([]);
});

test('a socket that does not answer its heartbeat is replaced', async () => {
  scenario.device.isSocketSilent = true;

  await scenario.advanceTime(2 * HEARTBEAT_INTERVAL_MS + 1_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a network change replaces the socket', async () => {
  scenario.device.networkListeners.forEach(listener => listener());
  await scenario.advanceTime(0);

  expect(sockets).toHaveLength(2);
});
