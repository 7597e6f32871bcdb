import { screen } from '@testing-library/react-native';

import { buildAnswer, buildItem, buildSnapshot, NOW } from '../../../dev/testing/records';
import { openManagerScreen, pressControl } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

async function openSubmission(buildSnapshots) {
  const scenario = new Scenario({}, { status: 'submitted', submittedAt: NOW });
  const [item] = scenario.template.items;
  scenario.task.answers = [buildAnswer(item, { value: 'yes' })];
  scenario.api.snapshots = buildSnapshots(item);
  await openManagerScreen(scenario, /Review queue/);
  await pressControl('button', /Opening/);
}

test('an overruled answer is shown with its comment', async () => {
  await openSubmission(item => [
    buildSnapshot([buildAnswer(item, { value: 'no', comment: 'Torn' })]),
  ]);

  expect(screen.getByText('“Torn”')).toBeOnTheScreen();
});

test('an item on which several submissions differ is compared once', async () => {
  await openSubmission(item =>
    ['Torn', 'Loose'].map(comment => buildSnapshot([buildAnswer(item, { value: 'no', comment })])),
  );

  expect(screen.getAllByText(/^(Now|“Torn”|“Loose”)$/)).toHaveLength(3);
});

test('a resubmission without a change says so', async () => {
  await openSubmission(() => [buildSnapshot([], { kind: 'return', submissionNumber: null })]);

  expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
});

test('an audit scores its unnamed section, and marks one with a critical failure', async () => {
  const items = [
    buildItem({ points: 5 }),
    buildItem({ section: 'Yard', critical: true }),
    buildItem({ section: 'Yard', points: 5 }),
  ];
  const answers = ['no', 'no', 'yes'].map((value, index) => buildAnswer(items[index], { value }));
  await openManagerScreen(
    new Scenario({ type: 'audit', items }, { status: 'submitted', submittedAt: NOW, answers }),
    /Review queue/,
  );

  await pressControl('button', /Opening/);

  expect(screen.getByText('0.0%')).toBeOnTheScreen();
  expect(screen.getByText('Critical item failed')).toBeOnTheScreen();
});
