import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { TECH_REQUEST_STATUSES } from '../../config/labels';
import limits from '../../domain/limits.json';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { copyPhotos } from '../../store/photos/photoThunks';
import { selectTechRequests } from '../../store/techRequests/techRequestSelectors';
import { spacing } from '../../theme';
import { showError, showMessage } from '../../utils/showMessage';
import { InlineGroup, LinkButton, StatusLabel } from '../ui';

/** The request raised from a failed item, or a link that raises one. */
export function TechRequestLink({ taskId, item, answer, serverRequests = [] }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLinked = request => request.taskId === taskId && request.itemId === item.id;
  const request =
    useSelector(state => selectTechRequests(state).find(isLinked), shallowEqual) ??
    serverRequests.find(isLinked);

  const openEditorAction = useAsyncAction(async () => {
    const photoIds = await dispatch(copyPhotos(answer.photoIds));
    if (photoIds.length < answer.photoIds.length) {
      showMessage('Some photos are not on this phone and were left out.', 'error');
    }
    const title = item.text.slice(0, limits.MAX_NAME_LENGTH);
    navigation.navigate('TechRequestEditor', {
      initialValues: {
        taskId,
        itemId: item.id,
        title,
        description: answer.comment ?? '',
        photoIds,
      },
    });
  }, showError);

  if (!request) {
    return (
      <LinkButton icon="wrench-outline" label="Request repair" onPress={openEditorAction.run} />
    );
  }
  return (
    <InlineGroup isSpread style={styles.link}>
      <LinkButton
        icon="wrench-outline"
        label={request.title}
        onPress={() => navigation.navigate('TechRequestDetail', { request })}
      />
      <StatusLabel {...TECH_REQUEST_STATUSES[request.status]} />
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  link: { width: '100%', flexWrap: 'nowrap', paddingRight: spacing.sm },
});
