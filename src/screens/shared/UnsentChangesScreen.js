import { useSelector } from 'react-redux';

import { PendingRecordRow } from '../../components/sync/PendingRecordRow';
import { StorageAlert } from '../../components/sync/StorageAlert';
import {
  AppButton,
  EmptyView,
  GroupedList,
  InlineAlert,
  ScreenLayout,
  StackHeader,
} from '../../components/ui';
import { useRuntime } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { hasFailure, selectPendingRecords } from '../../store/queue/queueSelectors';
import {
  selectHasStorageError,
  selectSyncedAt,
  selectSyncErrorCode,
} from '../../store/sync/syncSlice';
import { formatInstant } from '../../utils/formatDates';
import { showMessage } from '../../utils/showMessage';

export function UnsentChangesScreen() {
  const now = useNow();
  const { requestSync } = useRuntime();
  const syncedAt = useSelector(selectSyncedAt);
  const isWaiting = useSelector(
    state => selectSyncErrorCode(state) !== null && !selectHasStorageError(state),
  );
  const rows = [...useSelector(selectPendingRecords)].map(([id, pendingRecord]) => ({
    id,
    pendingRecord,
  }));
  const sync = useAsyncAction(async () => {
    if (!(await requestSync())) {
      showMessage('The server still cannot be reached. Tickwell will keep trying.', 'error');
    }
  });

  return (
    <ScreenLayout
      header={
        <StackHeader
          title="Unsent changes"
          subtitle={syncedAt && `Last synced ${formatInstant(syncedAt, now)}`}
        />
      }
      footer={<AppButton label="Sync now" isLoading={sync.isRunning} onPress={sync.run} />}>
      <GroupedList
        groups={[
          {
            title: 'Needs your attention',
            items: rows.filter(row => hasFailure(row.pendingRecord)),
          },
          { title: 'Waiting to send', items: rows.filter(row => !hasFailure(row.pendingRecord)) },
        ]}
        renderRow={row => <PendingRecordRow pendingRecord={row.pendingRecord} now={now} />}
        header={
          <>
            <StorageAlert />
            {isWaiting && (
              <InlineAlert
                color="warning"
                icon="cloud-off-outline"
                message="Your work is saved on this phone and will be sent when you are back online."
              />
            )}
          </>
        }
        emptyView={
          <EmptyView
            icon="cloud-check-outline"
            color="success"
            title="Everything is sent"
            message="Work that you do without a connection waits here until it can be sent."
          />
        }
      />
    </ScreenLayout>
  );
}
