import { useState } from 'react';

import { ServerList } from '../../components/sync/ServerList';
import { CancelTasksSheet } from '../../components/taskList/CancelTasksSheet';
import { TeamTaskFilters } from '../../components/taskList/TeamTaskFilters';
import { TeamTaskRow } from '../../components/taskList/TeamTaskRow';
import {
  AppButton,
  EmptyView,
  EqualColumns,
  LinkButton,
  ScreenLayout,
  StackHeader,
} from '../../components/ui';
import { isTaskOpen } from '../../domain/tasks';
import { useOpenSheet } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { toggleElement } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumbers';
import { groupByDay } from '../../utils/groupByDay';

export function TeamTasksScreen({ navigation, route }) {
  const now = useNow();
  const openSheet = useOpenSheet();
  const [filters, setFilters] = useState({
    status: 'open',
    departmentId: null,
    dueDate: null,
    templateId: null,
    ...route.params,
  });
  // Null unless the user is selecting tasks to cancel.
  const [selection, setSelection] = useState(null);
  const { status, person, ...queryFilters } = filters;
  const list = useServerList(endpoints.listTasks, {
    ...queryFilters,
    status,
    assigneeId: person?.id,
    nextOnly: status === 'open',
  });
  const selectableIds = list.items
    .filter(task => task.canManage && isTaskOpen(task) && !task.cancelledAt)
    .map(task => task.id);
  const selectedIds = selectableIds.filter(id => selection?.includes(id));

  function renderTask(task) {
    const rowProps =
      selection && selectableIds.includes(task.id)
        ? {
            isSelected: selection.includes(task.id),
            onPress: () => setSelection(toggleElement(selection, task.id)),
          }
        : { onPress: () => navigation.navigate('Result', { taskId: task.id, isManaging: true }) };
    return (
      <TeamTaskRow
        task={task}
        now={now}
        isTimeOnly={status !== 'done'}
        showsStatus={!['overdue', 'missed'].includes(status)}
        {...rowProps}
      />
    );
  }

  function changeFilters(changes) {
    setFilters({ ...filters, ...changes });
    setSelection(null);
  }

  const selectionToggle = (selection || selectableIds.length > 0) && (
    <LinkButton
      label={selection ? 'Done' : 'Select'}
      onPress={() => setSelection(selection ? null : [])}
    />
  );
  const selectionActions = selection && (
    <EqualColumns>
      <AppButton
        label="Select all shown"
        variant="secondary"
        onPress={() => setSelection(selectableIds)}
      />
      <AppButton
        label={
          selectedIds.length > 0
            ? `Cancel ${formatCount(selectedIds.length, 'task')}`
            : 'None selected'
        }
        variant="destructive"
        disabled={selectedIds.length === 0}
        onPress={() =>
          openSheet(CancelTasksSheet, {
            taskIds: selectedIds,
            onCancelled: () => setSelection(null),
          })
        }
      />
    </EqualColumns>
  );
  return (
    <ScreenLayout
      header={<StackHeader title="Team tasks" action={selectionToggle} />}
      toolbar={<TeamTaskFilters filters={filters} onChange={changeFilters} />}
      footer={selectionActions}>
      <ServerList
        key={status}
        list={list}
        groups={groupByDay(list.items, task => task.dueAt ?? task.createdAt, now)}
        renderRow={renderTask}
        emptyView={
          <EmptyView
            icon="format-list-checks"
            title={`No ${status} tasks`}
            message={
              person || Object.values(queryFilters).some(Boolean)
                ? 'Try other filters.'
                : 'Tasks that you assign to your team appear here, by status.'
            }
          />
        }
      />
    </ScreenLayout>
  );
}
