import { ServerList } from '../../components/sync/ServerList';
import { TeamTaskRow } from '../../components/taskList/TeamTaskRow';
import { AppButton, ConfirmSheet, EmptyView, ScreenLayout, StackHeader } from '../../components/ui';
import { hasProblems } from '../../domain/verdicts';
import { useOpenSheet } from '../../hooks/contexts';
import { useEndpoint } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatCount } from '../../utils/formatNumbers';
import { showMessage } from '../../utils/showMessage';

export function ReviewQueueScreen({ navigation }) {
  const now = useNow();
  const openSheet = useOpenSheet();
  const list = useServerList(endpoints.listReviewQueue);
  const acceptCleanSubmissions = useEndpoint(endpoints.acceptCleanSubmissions);
  const { totalCount, cleanCount, revision } = list.data ?? {};

  function confirmBulkAccept() {
    openSheet(ConfirmSheet, {
      title: `Accept ${formatCount(cleanCount, 'submission')}?`,
      message:
        'This accepts every submission under “No problems” whose photos have all arrived. Accepted work cannot be returned.',
      confirmLabel: 'Accept',
      onConfirm: async () => {
        const { acceptedCount } = await acceptCleanSubmissions({ queueRevision: revision });
        showMessage(`${formatCount(acceptedCount, 'submission')} accepted`);
      },
    });
  }

  return (
    <ScreenLayout
      header={
        <StackHeader title="Review queue" subtitle={totalCount > 0 && `${totalCount} waiting`} />
      }
      footer={
        cleanCount > 0 && (
          <AppButton
            label={`Accept ${cleanCount} with no problems`}
            icon="check-all"
            onPress={confirmBulkAccept}
          />
        )
      }>
      <ServerList
        list={list}
        groups={[
          { title: 'Needs a closer look', items: list.items.filter(hasProblems) },
          { title: 'No problems', items: list.items.filter(task => !hasProblems(task)) },
        ]}
        renderRow={task => (
          <TeamTaskRow
            task={task}
            now={now}
            showsStatus={false}
            onPress={() => navigation.navigate('Result', { taskId: task.id, isFromQueue: true })}
          />
        )}
        emptyView={
          <EmptyView
            icon="check-all"
            color="success"
            title="Nothing to review"
            message="When your staff submit a task, it appears here."
          />
        }
      />
    </ScreenLayout>
  );
}
