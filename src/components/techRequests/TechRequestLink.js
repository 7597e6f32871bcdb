import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { TECH_REQUEST_STATUSES } from '../../config/labels';
import limits from '../../domain/limits.json';
import { findItemRequest, getReportingDepartmentId } from '../../domain/techRequests';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { copyPhotos } from '../../store/photos/photoThunks';
import { selectTechRequests } from '../../store/techRequests/techRequestSelectors';
import { spacing } from '../../theme';
import { formatTaskLabel } from '../../utils/formatText';
import { showError, showMessage } from '../../utils/showMessage';
import { InlineGroup, LinkButton, StatusLabel } from '../ui';

/** The server derives `source` and `departmentId` itself; these serve until the request is sent. */
function buildInitialValues(task, item, answer) {
  const { templateId, templateName, type, label } = task;
  return {
    taskId: task.id,
    itemId: item.id,
    location: formatTaskLabel(task).slice(0, limits.MAX_NAME_LENGTH),
    priority: item.critical ? 'high' : 'normal',
    description: answer.comment ?? '',
    departmentId: getReportingDepartmentId(task),
    source: { templateId, templateName, type, label, item, answer },
  };
}

/** Returns the request about an item, if the phone or `task.requests` has one. */
export function useItemRequest(task, itemId) {
  return useSelector(
    state =>
      findItemRequest([...selectTechRequests(state), ...(task.requests ?? [])], task, itemId),
    shallowEqual,
  );
}

/** Opens `request` or, without one, raises a request from the item. */
export function TechRequestLink({ request, task, item, answer }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openRequest = () => navigation.navigate('TechRequestDetail', { requestId: request.id });

  const openEditorAction = useAsyncAction(async () => {
    const photoIds = await dispatch(copyPhotos(answer.photoIds));
    if (photoIds.length < answer.photoIds.length) {
      showMessage('Some photos are not on this phone and were left out.', 'error');
    }
    navigation.navigate('TechRequestEditor', {
      initialValues: { ...buildInitialValues(task, item, answer), photoIds },
    });
  }, showError);

  if (!request) {
    return (
      <LinkButton icon="wrench-outline" label="Raise a request" onPress={openEditorAction.run} />
    );
  }
  const isFromOtherTask = request.taskId !== task.id;
  return (
    <InlineGroup isSpread style={styles.link}>
      <LinkButton
        icon={isFromOtherTask ? 'alert-outline' : 'wrench-outline'}
        label={isFromOtherTask ? `Already reported: ${request.title}` : request.title}
        color={isFromOtherTask ? 'warning' : 'primary'}
        onPress={openRequest}
      />
      <StatusLabel {...TECH_REQUEST_STATUSES[request.status]} />
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  link: { width: '100%', flexWrap: 'nowrap', paddingRight: spacing.sm },
});
