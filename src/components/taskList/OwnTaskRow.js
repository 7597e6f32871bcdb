import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { FORM_TYPES } from '../../domain/formTypes';
import { findReturnReview, isTaskOpen } from '../../domain/tasks';
import { formatTaskTime, formatTaskTitle, joinDetails } from '../../utils/formatText';
import { DetailText, IconTile, InlineGroup, ListRow } from '../ui';
import { DraftProgress } from './DraftProgress';
import { FormTypeBadges } from './FormTypeBadges';
import { TaskBadges } from './TaskBadges';
import { TaskScore } from './TaskScore';

export function OwnTaskRow({ task, now, isTimeOnly }) {
  const navigation = useNavigation();
  const formType = FORM_TYPES[task.type];
  const review = findReturnReview(task);
  return (
    <ListRow
      title={formatTaskTitle(task)}
      subtitle={joinDetails(formType.label, formatTaskTime(task, now, isTimeOnly))}
      leading={<IconTile icon={formType.icon} />}
      trailing={<TaskScore task={task} />}
      hasChevron={false}
      onPress={() =>
        navigation.navigate(isTaskOpen(task) ? 'TaskFill' : 'Result', { taskId: task.id })
      }>
      <InlineGroup style={styles.status}>
        <TaskBadges task={task} />
        <FormTypeBadges task={task} />
        {review && (
          <DetailText numberOfLines={1} style={styles.comment}>{`“${review.comment}”`}</DetailText>
        )}
        {!review && task.status === 'draft' && <DraftProgress task={task} />}
      </InlineGroup>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: 2 },
  comment: { flex: 1 },
});
