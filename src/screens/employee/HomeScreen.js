import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { ReminderOffer } from '../../components/account/ReminderOffer';
import { FirstSyncFallback } from '../../components/sync/FirstSyncFallback';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { FormTypeFilter } from '../../components/taskList/FormTypeFilter';
import { OwnTaskRow } from '../../components/taskList/OwnTaskRow';
import { StartFormButton } from '../../components/taskList/StartFormButton';
import { TodaySummary } from '../../components/taskList/TodaySummary';
import { TechRequestRow } from '../../components/techRequests/TechRequestRow';
import {
  EmptyView,
  FloatingButtonClearance,
  GroupedList,
  ScreenLayout,
  SegmentedTabs,
  TabHeader,
} from '../../components/ui';
import { FORM_TYPES } from '../../domain/formTypes';
import { getDoneTime, groupHomeTasks } from '../../domain/homeTabs';
import { useRuntime } from '../../hooks/contexts';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useNow } from '../../hooks/useNow';
import { selectStartableTemplates } from '../../store/directory/directorySelectors';
import { selectTasks } from '../../store/tasks/taskSelectors';
import { selectAssignedTechRequests } from '../../store/techRequests/techRequestSelectors';
import { formatFullDay } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { groupByDay } from '../../utils/groupByDay';

const EMPTY_TABS = {
  today: {
    icon: 'check-all',
    title: 'Nothing left for today',
    message: 'New tasks appear here as soon as they are assigned.',
  },
  overdue: {
    icon: 'clock-check-outline',
    title: 'Nothing overdue',
    message: 'Tasks that pass their deadline appear here.',
  },
  upcoming: {
    icon: 'calendar-blank-outline',
    title: 'Nothing coming up',
    message: 'Tasks that are due after today appear here.',
  },
  done: {
    icon: 'clipboard-check-outline',
    title: 'Nothing submitted yet',
    message: 'Tasks that you submitted in the last 30 days appear here.',
  },
};
const NO_TASKS = {
  icon: 'clipboard-text-outline',
  title: 'No tasks assigned',
  message: 'When a task is assigned to you, it appears here.',
};

function buildListGroups(tab, groups, now, requests = []) {
  if (tab === 'today') {
    return [
      { title: 'Due before midnight', items: groups.beforeMidnight },
      { title: 'Do now', items: [...requests, ...groups.doNow] },
      { title: 'Started by you', items: groups.started },
      { title: 'Later today', items: groups.laterToday },
      { title: 'After midnight', items: groups.afterMidnight },
    ];
  }
  return groupByDay(groups[tab], tab === 'done' ? getDoneTime : task => task.dueAt, now);
}

export function HomeScreen() {
  const now = useNow();
  const { requestSync } = useRuntime();
  const tasks = useFocusedSelector(selectTasks);
  const startableTemplates = useSelector(selectStartableTemplates);
  const [tab, setTab] = useState('today');
  const [type, setType] = useState(null);
  const assignedRequests = useSelector(selectAssignedTechRequests);
  const requests = type === null ? assignedRequests : [];

  const groups = useMemo(
    () =>
      groupHomeTasks(
        tasks.filter(task => type === null || task.type === type),
        now,
      ),
    [now, tasks, type],
  );
  const types = Object.keys(FORM_TYPES).filter(
    candidate =>
      candidate === type || tasks.some(task => task.type === candidate && !task.cancelledAt),
  );
  const todayTasks = buildListGroups('today', groups, now).flatMap(group => group.items);
  const tabs = [
    { value: 'today', label: 'Today', count: todayTasks.length + requests.length },
    { value: 'overdue', label: 'Overdue', count: groups.overdue.length, countColor: 'error' },
    { value: 'upcoming', label: 'Upcoming', count: groups.upcoming.length },
    { value: 'done', label: 'Done' },
  ];
  const noMatch = {
    icon: 'filter-variant',
    title: 'No tasks of this type here',
    message: 'Try another tab, or show every type.',
    action: { label: 'Show all types', variant: 'secondary', onPress: () => setType(null) },
  };
  const overdueReminder = {
    icon: 'clock-alert-outline',
    color: 'warning',
    title: `${formatCount(groups.overdue.length, 'task is', 'tasks are')} overdue`,
    message: 'Nothing else is due today.',
    action: { label: 'Show overdue', onPress: () => setTab('overdue') },
  };
  const emptyContent =
    tab === 'today' && groups.overdue.length > 0 ? overdueReminder : EMPTY_TABS[tab];
  const emptyTab = types.length === 0 ? NO_TASKS : emptyContent;

  return (
    <ScreenLayout
      isTab
      header={
        <TabHeader
          title="Tasks"
          subtitle={formatFullDay(now)}
          action={
            types.length > 0 && <FormTypeFilter types={types} value={type} onChange={setType} />
          }
        />
      }
      toolbar={<SegmentedTabs label="Tasks" options={tabs} value={tab} onChange={setTab} />}>
      <GroupedList
        key={tab}
        groups={buildListGroups(tab, groups, now, requests)}
        renderRow={record =>
          requests.includes(record) ? (
            <TechRequestRow request={record} now={now} isAmongTasks />
          ) : (
            <OwnTaskRow task={record} now={now} />
          )
        }
        header={
          <>
            <SyncBanner />
            {tab === 'today' && (
              <TodaySummary
                doneTasks={groups.doneToday}
                otherTasks={[
                  ...groups.doNow,
                  ...groups.laterToday,
                  ...groups.afterMidnight,
                  ...groups.missedToday,
                ]}
                now={now}
              />
            )}
          </>
        }
        emptyView={
          <FirstSyncFallback>
            <EmptyView {...(type ? noMatch : emptyTab)} />
          </FirstSyncFallback>
        }
        footer={
          <>
            {tasks.some(task => Date.parse(task.dueAt) > now) && <ReminderOffer />}
            {startableTemplates.length > 0 && <FloatingButtonClearance />}
          </>
        }
        onRefresh={requestSync}
      />
      {startableTemplates.length > 0 && <StartFormButton templates={startableTemplates} />}
    </ScreenLayout>
  );
}
