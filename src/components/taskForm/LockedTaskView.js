import { useSelector } from 'react-redux';

import { scoreItems } from '../../domain/scoring';
import { groupBySection } from '../../domain/sections';
import { selectTask } from '../../store/tasks/taskSelectors';
import { formatItemTitle, formatRange } from '../../utils/formatAnswers';
import { joinDetails } from '../../utils/formatText';
import { AnswerRow } from '../result/AnswerRow';
import { GroupedList, ListRow, ScreenLayout } from '../ui';
import { TaskFormHeader } from './TaskFormHeader';
import { TaskLockAlert } from './TaskLockAlert';

/** A task's questions, with any answers so far, while it cannot be answered. */
export function LockedTaskView({ task, template, lock }) {
  const answers = useSelector(state => selectTask(state, task.id)?.answers);
  const entries = scoreItems(template.items, answers ?? []).map(entry => ({
    ...entry,
    id: entry.item.id,
    section: entry.item.section,
  }));
  const groups = groupBySection(entries).map(({ name, items }) => ({ title: name, items }));

  function renderEntry(entry) {
    const { item, answer } = entry;
    return Object.keys(answer.changedAt).length > 0 ? (
      <AnswerRow entry={entry} submitterId={task.assigneeId} />
    ) : (
      <ListRow
        title={formatItemTitle(item, entry.number)}
        subtitle={joinDetails(item.instructions, formatRange(item))}
      />
    );
  }

  return (
    <ScreenLayout header={<TaskFormHeader task={task} />}>
      <GroupedList
        groups={groups}
        renderRow={renderEntry}
        header={<TaskLockAlert task={task} lock={lock} />}
      />
    </ScreenLayout>
  );
}
