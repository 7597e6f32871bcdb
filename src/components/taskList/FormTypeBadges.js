import { useSelector } from 'react-redux';

import { FORM_TYPES } from '../../domain/formTypes';
import { isTaskOpen } from '../../domain/tasks';
import { selectResponseCount, selectTaskTemplate } from '../../store/tasks/taskSelectors';
import { formatCount } from '../../utils/formatNumbers';
import { InfoBadge } from '../ui';

function selectBadgeLabel(state, task) {
  const { isExamination, collectsResponses } = FORM_TYPES[task.type];
  if (collectsResponses && !isTaskOpen(task)) {
    return formatCount(selectResponseCount(state, task.id), 'response');
  }
  const timeLimitMin =
    isExamination && isTaskOpen(task) && selectTaskTemplate(state, task.id)?.timeLimitMin;
  return timeLimitMin ? `${timeLimitMin} min` : null;
}

/** A test's time limit, or the number of responses to a survey. */
export function FormTypeBadges({ task }) {
  const label = useSelector(state => selectBadgeLabel(state, task));
  return label ? <InfoBadge label={label} /> : null;
}
