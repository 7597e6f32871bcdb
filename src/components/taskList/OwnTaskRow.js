import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { useSelector } from 'react-redux';

import { FORM_TYPES } from '../../domain/formTypes';
import {
  findFirstAuthor,
  findReturnReview,
  getLatestSubmissionTime,
  isTaskOpen,
} from '../../domain/tasks';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectResponseCount, selectTaskTemplate } from '../../store/tasks/taskSelectors';
import { formatClockTime, formatDayAndTime, formatRelativeDay } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { capitaliseText, formatTaskLabel, joinDetails } from '../../utils/formatText';
import { DetailText, ListRow } from '../ui';
import { DraftProgress } from './DraftProgress';
import { FormTypeTile } from './FormTypeTile';
import { RowFigure } from './RowFigure';
import { TaskBadges } from './TaskBadges';
import { TaskScore } from './TaskScore';
import { useTaskStatus } from './taskStatus';

/** The reviewer's comment, a test's time limit or the number of responses to a survey. */
function selectNote(state, task) {
  const review = findReturnReview(task);
  if (review) {
    return `“${review.comment}”`;
  }
  if (isTaskOpen(task)) {
    const timeLimitMin = selectTaskTemplate(state, task.id)?.timeLimitMin;
    return timeLimitMin && `${timeLimitMin} min`;
  }
  return (
    FORM_TYPES[task.type].collectsResponses &&
    formatCount(selectResponseCount(state, task.id), 'response')
  );
}

function describeSharing(task, user) {
  const nameUser = ({ id, name }) => (id === user.id ? 'you' : name);
  if (task.completionMode !== 'any' || findReturnReview(task)) {
    return null;
  }
  if (task.assigneeId) {
    return `Done by ${nameUser({ id: task.assigneeId, name: task.assigneeName })}`;
  }
  const author = findFirstAuthor(task);
  return author && isTaskOpen(task) ? `Started by ${nameUser(author)}` : 'Shared';
}

/** The list's heading names the day, except for a returned task or one without a deadline. */
function TaskDeadline({ task, status, now }) {
  const time = task.dueAt ?? task.createdAt;
  const showsDay = (task.submittedAt || !task.dueAt) && !isSameDay(time, now);
  return (
    <RowFigure
      value={showsDay ? capitaliseText(formatRelativeDay(time, now)) : formatClockTime(time)}
      valueColor={status.color === 'neutral' ? 'text' : status.color}
      status={status.label}
      statusColor={status.color}
    />
  );
}

function formatPastDeadline(task, now) {
  const isOnSameDay = isSameDay(task.dueAt, getLatestSubmissionTime(task));
  return `Due ${isOnSameDay ? formatClockTime(task.dueAt) : formatDayAndTime(task.dueAt, now)}`;
}

export function OwnTaskRow({ task, now }) {
  const navigation = useNavigation();
  const note = useSelector(state => selectNote(state, task));
  const user = useCurrentUser();
  const status = useTaskStatus(task, now);
  const isOpen = isTaskOpen(task);
  const Figure = isOpen ? TaskDeadline : TaskScore;
  return (
    <ListRow
      title={task.templateName}
      leading={<FormTypeTile type={task.type} />}
      trailing={<Figure task={task} status={status} now={now} />}
      hasChevron={false}
      onPress={() => navigation.navigate(isOpen ? 'TaskFill' : 'Result', { taskId: task.id })}>
      <DetailText numberOfLines={2}>
        {joinDetails(
          FORM_TYPES[task.type].label,
          formatTaskLabel(task),
          describeSharing(task, user),
          !isOpen && task.dueAt && formatPastDeadline(task, now),
          note,
        )}
      </DetailText>
      {task.status === 'draft' && !task.submittedAt && <DraftProgress task={task} />}
      <TaskBadges task={task} />
    </ListRow>
  );
}
