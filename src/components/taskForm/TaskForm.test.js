import { fireEvent, screen } from '@testing-library/react-native';

import { buildAnswer, buildItem, NOW } from '../../../dev/testing/records';
import { advanceTime, openTask, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';
import { AppText } from '../ui/AppText';

// Every visible component renders an AppText, so its calls show what re-rendered.
jest.mock('../ui/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../ui/AppText').AppText),
}));

let scenario;

beforeEach(async () => {
  const items = Array.from({ length: 500 }, (_, index) =>
    buildItem({ text: `Check ${index + 1}`, required: true }),
  );
  scenario = new Scenario({ items });
  Array.from({ length: 2_999 }, () => scenario.addTask());
  await renderApp(await scenario.signIn());
  await pressControl('button', /Opening/);
  await pressControl('radio', 'Yes');
  AppText.mockClear();
  scenario.device.writtenKeys = [];
  fireEvent.press(screen.getAllByRole('radio', { name: 'No' })[1]);
});

test('an answer and its sync re-render only its own item and the progress header', async () => {
  await advanceTime();

  const renderedTexts = AppText.mock.calls.map(([props]) => props.children);
  expect([...new Set(renderedTexts)]).toEqual([
    '2 of 500 answered',
    '2. Check 2',
    'Yes',
    'No',
    'Raise a request',
  ]);
});

test('an answer writes one storage key', async () => {
  await advanceTime(300);

  expect(scenario.device.writtenKeys).toEqual([expect.stringMatching(/^queue\/writes\//)]);
});

test('a value that lost to another phone’s is shown under its item', async () => {
  const item = buildItem();
  const conflict = {
    value: 'no',
    notApplicable: false,
    comment: null,
    authorName: 'Cal',
    changedAt: NOW,
  };

  await openTask(
    { items: [item] },
    { answers: [buildAnswer(item, { value: 'yes', conflicts: [conflict] })] },
  );

  expect(screen.getByText('Also answered: No')).toBeOnTheScreen();
});
