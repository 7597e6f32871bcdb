import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { dismissNotice, selectNotices } from '../../store/device/deviceSlice';
import { formatTaskTitle } from '../../utils/formatText';
import { InlineAlert } from '../ui';

/** What became of work that left the queue without taking effect. Each stays until it is read. */
export function SyncNotices() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function openHistory(taskId) {
    dispatch(dismissNotice(taskId));
    navigation.navigate('Result', { taskId });
  }

  return Object.values(useSelector(selectNotices)).map(notice =>
    notice.kind === 'lateWrite' ? (
      <InlineAlert
        key={notice.id}
        color="warning"
        icon="history"
        message={`“${formatTaskTitle(notice)}” had already been submitted. Your changes are kept in its history.`}
        action={{ label: 'View', onPress: () => openHistory(notice.id) }}
      />
    ) : (
      <InlineAlert
        key={notice.id}
        message="Some unsent work on this phone was damaged and could not be read. Check your latest changes."
        action={{ label: 'OK', onPress: () => dispatch(dismissNotice(notice.id)) }}
      />
    ),
  );
}
