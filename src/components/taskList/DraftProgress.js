import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getAnsweredItems } from '../../domain/answers';
import { selectTaskTemplate } from '../../store/tasks/taskSelectors';
import { AppProgressBar, DetailText, InlineGroup } from '../ui';

export function DraftProgress({ task }) {
  const items = useSelector(state => selectTaskTemplate(state, task.id)?.items);
  if (!items) {
    return null;
  }
  const answeredCount = getAnsweredItems(items, task.answers).length;
  return (
    <InlineGroup>
      <AppProgressBar fraction={answeredCount / items.length} style={styles.track} />
      <DetailText>{`${answeredCount} of ${items.length}`}</DetailText>
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
});
