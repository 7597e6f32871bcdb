import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { computeProgress } from '../../domain/scoring';
import { selectTaskTemplate } from '../../store/tasks/taskSelectors';
import { AppProgressBar, DetailText, InlineGroup } from '../ui';

export function DraftProgress({ task }) {
  const items = useSelector(state => selectTaskTemplate(state, task.id)?.items);
  if (!items) {
    return null;
  }
  const { answeredCount, itemCount } = computeProgress(items, task.answers);
  return (
    <InlineGroup>
      <AppProgressBar fraction={answeredCount / itemCount} style={styles.track} />
      <DetailText>{`${answeredCount} of ${itemCount}`}</DetailText>
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
});
