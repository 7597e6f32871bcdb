import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import {
  selectFailedCount,
  selectPendingCount,
  selectStalledPhotoCount,
} from '../../store/queue/queueSelectors';
import { selectSyncErrorCode } from '../../store/sync/syncSlice';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { InlineAlert } from '../ui';
import { StorageAlert } from './StorageAlert';
import { SyncNotices } from './SyncNotices';

const PROBLEM_LABELS = {
  network_error: 'You are offline',
  unexpected_error: 'Tickwell could not sync',
};

/** Shows nothing while sync works. */
export function SyncBanner() {
  const navigation = useNavigation();
  const errorCode = useSelector(selectSyncErrorCode);
  const hasSyncError = errorCode !== null;
  const pendingCount = useSelector(selectPendingCount);
  const failedCount = useSelector(selectFailedCount);
  const stalledPhotoCount = useSelector(selectStalledPhotoCount);
  const action = { label: 'View', onPress: () => navigation.navigate('UnsentChanges') };
  return (
    <>
      <StorageAlert />
      <SyncNotices />
      {hasSyncError && (
        <InlineAlert
          color="warning"
          icon="cloud-off-outline"
          message={joinDetails(
            PROBLEM_LABELS[errorCode] ?? 'The server has a problem',
            pendingCount > 0 && `${pendingCount} pending`,
          )}
          action={action}
        />
      )}
      {!hasSyncError && stalledPhotoCount > 0 && (
        <InlineAlert
          color="warning"
          icon="cloud-upload-outline"
          message={`${formatCount(stalledPhotoCount, 'photo')} still uploading`}
          action={action}
        />
      )}
      {failedCount > 0 && (
        <InlineAlert
          message={`${formatCount(failedCount, 'change')} could not be sent`}
          action={action}
        />
      )}
    </>
  );
}
