import { ServerList } from '../../components/sync/ServerList';
import { TeamTaskRow } from '../../components/taskList/TeamTaskRow';
import { EmptyView, InfoBadge, ScreenLayout, StackHeader } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';

/** The tasks behind an efficiency figure. */
export function CountedTasksScreen({ navigation, route }) {
  const now = useNow();
  const list = useServerList(endpoints.listTasks, route.params.filters);
  return (
    <ScreenLayout header={<StackHeader title="Counted tasks" subtitle={route.params.subtitle} />}>
      <ServerList
        list={list}
        renderRow={task => (
          <TeamTaskRow
            task={task}
            now={now}
            onPress={() => navigation.navigate('Result', { taskId: task.id })}>
            {task.scorePct !== null && !task.countsTowardsQuality && (
              <InfoBadge label="Score does not count" />
            )}
          </TeamTaskRow>
        )}
        emptyView={
          <EmptyView
            icon="format-list-checks"
            title="No tasks count yet"
            message="A task counts once it is submitted or its deadline has passed."
          />
        }
      />
    </ScreenLayout>
  );
}
