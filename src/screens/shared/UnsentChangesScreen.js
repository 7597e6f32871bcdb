import { useSelector } from 'react-redux';

import { PendingRecordRow } from '../../components/sync/PendingRecordRow';
import { StorageAlert } from '../../components/sync/StorageAlert';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { FormTypeTile } from '../../components/taskList/FormTypeTile';
import {
  AppButton,
  EmptyView,
  GroupedList,
  InlineAlert,
  ListRow,
  ScreenLayout,
  StackHeader,
} from '../../components/ui';
import { useRuntime } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { hasFailure, selectPendingRecords } from '../../store/queue/queueSelectors';
import {
  selectHasStorageError,
  selectIsOffline,
  selectSyncedAt,
  selectSyncErrorCode,
} from '../../store/sync/syncSlice';
import { selectTemplateDrafts } from '../../store/templates/templateDraftsSlice';
import { formatInstant } from '../../utils/formatDates';
import { showMessage } from '../../utils/showMessage';

export function UnsentChangesScreen({ navigation }) {
  const now = useNow();
  const { requestSync } = useRuntime();
  const syncedAt = useSelector(selectSyncedAt);
  const isWaiting = useSelector(
    state => selectSyncErrorCode(state) !== null && !selectHasStorageError(state),
  );
  const isOffline = useSelector(selectIsOffline);
  const templateDrafts = Object.values(useSelector(selectTemplateDrafts));
  const rows = [...useSelector(selectPendingRecords)].map(([id, pendingRecord]) => ({
    id,
    pendingRecord,
  }));
  const sync = useAsyncAction(async () => {
    if (!(await requestSync())) {
      showMessage('Still could not sync. Tickwell will keep trying.', 'error');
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
          { title: 'Only on this phone', items: templateDrafts },
        ]}
        renderRow={row =>
          row.pendingRecord ? (
            <PendingRecordRow pendingRecord={row.pendingRecord} now={now} />
          ) : (
            <ListRow
              title={row.settings.name || 'Untitled template'}
              subtitle="Open this template to save or publish it"
              leading={<FormTypeTile type={row.settings.type} />}
              onPress={() => navigation.navigate('TemplateEditor', { templateId: row.id })}
            />
          )
        }
        header={
          <>
            <StorageAlert />
            <SyncNotices />
            {isWaiting && (
              <InlineAlert
                color="warning"
                icon="cloud-off-outline"
                message={
                  isOffline
                    ? 'Your work is saved on this phone and will be sent when you are back online.'
                    : 'The server has a problem. Your work is saved on this phone, and Tickwell keeps trying to send it.'
                }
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
