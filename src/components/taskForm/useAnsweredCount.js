import { useSelector } from 'react-redux';

import { isAnswered } from '../../domain/answers';
import { selectAnswer } from '../../store/tasks/taskSelectors';

export function useAnsweredCount(taskId, items) {
  return useSelector(
    state => items.filter(item => isAnswered(item, selectAnswer(state, taskId, item.id))).length,
  );
}
