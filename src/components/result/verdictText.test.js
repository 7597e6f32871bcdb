import {
  buildAnswer,
  buildItem,
  buildTask,
  buildTemplateVersion,
  buildUser,
  NOW,
} from '../../../dev/testing/records';
import { scoreForm, scoreItems } from '../../domain/scoring';
import { getVerdictColor } from '../../domain/verdicts';
import { describeVerdict } from './verdictText';

function describeAnswers(values, taskFields) {
  const template = buildTemplateVersion({ items: values.map(() => buildItem({ points: 1 })) });
  const answers = template.items.map((item, index) => buildAnswer(item, { value: values[index] }));
  const task = buildTask(buildUser(), template, {
    ...scoreForm(template.items, answers, null),
    status: 'submitted',
    submittedAt: NOW,
    ...taskFields,
  });
  return {
    ...describeVerdict(task, template, scoreItems(template.items, answers)),
    color: getVerdictColor(task),
  };
}

test.each([
  [['yes'], 'Passed', 'success'],
  [['no', 'yes', 'yes', 'yes', 'yes'], 'Passed, with 1 finding', 'warning'],
  [['no', 'yes'], 'Below pass mark', 'error'],
])('%j reads "%s" in the %s colour', (values, title, color) => {
  expect(describeAnswers(values)).toMatchObject({ title, color });
});

test('skipped items are named when they alone cause a failure', () => {
  expect(describeAnswers(['yes', null]).explanation).toContain('1 skipped item earned no points');
});

test('skipped items are not blamed for a failure that wrong answers cause', () => {
  expect(describeAnswers(['no', null]).explanation).toBe('The pass mark is 80%.');
});

test('a task that is being corrected has no verdict', () => {
  expect(describeAnswers(['no'], { status: 'draft' }).title).toBe('Being corrected');
});
