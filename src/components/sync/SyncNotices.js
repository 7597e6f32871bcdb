import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { dismissNotice, selectNotices } from '../../store/device/deviceSlice';
import { formatTaskTitle } from '../../utils/formatText';
import { InlineAlert } from '../ui';

const DESCRIBERS = {
  lateWrite: notice => ({
    color: 'warning',
    icon: 'history',
    message: `“${formatTaskTitle(notice)}” had already been submitted. Your changes are kept in its history.`,
    route: ['Result', { taskId: notice.id }],
  }),
  staleStatus: ({ title }) => ({
    color: 'warning',
    icon: 'history',
    message: `Someone changed “${title}” in the meantime, so your status was not set. What you did is kept in its activity.`,
  }),
  corruptWork: () => ({
    message:
      'Some unsent work on this phone was damaged and could not be read. Check your latest changes.',
  }),
};

/** What became of work that left the queue without taking effect. Each stays until it is read. */
export function SyncNotices() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function readNotice(id, route) {
    dispatch(dismissNotice(id));
    if (route) {
      navigation.navigate(...route);
    }
  }

  return Object.values(useSelector(selectNotices)).map(notice => {
    const { route, ...alertProps } = DESCRIBERS[notice.kind](notice);
    const action = { label: route ? 'View' : 'OK', onPress: () => readNotice(notice.id, route) };
    return <InlineAlert key={notice.id} action={action} {...alertProps} />;
  });
}
