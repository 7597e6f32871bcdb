import { useSelector } from 'react-redux';

import { EMPTY_ANSWER, isAnswered } from '../../domain/answers';
import { selectVisiblePairs } from '../../store/tasks/taskSelectors';

export function useAnsweredCount(taskId, items) {
  return useSelector(state => {
    const pairs = selectVisiblePairs(state, taskId);
    return items.filter(item => isAnswered(item, pairs.get(item.id)?.answer ?? EMPTY_ANSWER))
      .length;
  });
}
