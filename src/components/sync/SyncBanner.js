import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import {
  selectFailedCount,
  selectPendingCount,
  selectStalledPhotoCount,
} from '../../store/queueSelectors';
import { selectIsOffline, selectSyncErrorCode } from '../../store/syncSlice';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { InlineAlert } from '../ui';
import { StorageAlert } from './StorageAlert';

/** Shows nothing while sync works. */
export function SyncBanner() {
  const navigation = useNavigation();
  const hasSyncError = useSelector(selectSyncErrorCode) !== null;
  const isOffline = useSelector(selectIsOffline);
  const pendingCount = useSelector(selectPendingCount);
  const failedCount = useSelector(selectFailedCount);
  const stalledPhotoCount = useSelector(selectStalledPhotoCount);
  const action = { label: 'View', onPress: () => navigation.navigate('UnsentChanges') };
  return (
    <>
      <StorageAlert />
      {hasSyncError && (
        <InlineAlert
          color="warning"
          icon="cloud-off-outline"
          message={joinDetails(
            isOffline ? 'You are offline' : 'The server has a problem',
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
