import { useSelector } from 'react-redux';

import { NeedsYouSection } from '../../components/manage/NeedsYouSection';
import { SetupSteps } from '../../components/manage/SetupSteps';
import { TodaySection } from '../../components/manage/TodaySection';
import { useTeamDay } from '../../components/manage/useTeamDay';
import { StaleDataAlert } from '../../components/sync/StaleDataAlert';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  AppButton,
  InlineAlert,
  ScreenLayout,
  ScrollBody,
  ShortcutGrid,
  SummaryCard,
  TabHeader,
} from '../../components/ui';
import { hasAdminRole } from '../../domain/roles';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { isNetworkError } from '../../services/errors';
import { selectOrganisation } from '../../store/account/accountSlice';
import { formatPeopleCount, NULL_VALUE_TEXT } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

const SHORTCUTS = [
  { label: 'Team tasks', icon: 'format-list-checks', screenName: 'TeamTasks' },
  { label: 'Records', icon: 'table-large', screenName: 'Records' },
  { label: 'Templates', icon: 'file-document-edit-outline', screenName: 'Templates' },
  { label: 'Schedules', icon: 'calendar-sync-outline', screenName: 'RecurrenceRules' },
  { label: 'Efficiency', icon: 'chart-bar', screenName: 'Efficiency' },
  { label: 'Team shifts', icon: 'clock-outline', screenName: 'TeamShifts' },
  { label: 'People', icon: 'account-multiple-outline', screenName: 'People' },
  { label: 'Departments', icon: 'office-building-outline', screenName: 'Departments' },
];

export function ManageScreen({ navigation }) {
  const user = useCurrentUser();
  const organisation = useSelector(selectOrganisation);
  const { query, requests, waitingCount } = useTeamDay();
  const { date, doneCount, todayCount, onShiftCount, peopleCount } = query.data ?? {};
  const hasWork = !user.setup || user.setup.hasAssignment;
  const progressText = todayCount > 0 ? `${doneCount} of ${todayCount} done` : 'Nothing due';
  const scopeName = (!hasAdminRole(user) && user.departmentName) || organisation?.name;
  const linkTo = screenName => () => navigation.navigate(screenName);

  return (
    <ScreenLayout
      isTab
      header={
        <TabHeader
          title="Manage"
          subtitle={joinDetails(scopeName, peopleCount && formatPeopleCount(peopleCount))}
        />
      }>
      <ScrollBody>
        <SyncBanner />
        <StaleDataAlert query={query} isCompact />
        {query.error && !isNetworkError(query.error) && (
          <InlineAlert
            message="Could not load today’s figures."
            action={{ label: 'Retry', onPress: query.refetch }}
          />
        )}
        {user.setup && <SetupSteps setup={user.setup} />}
        {hasWork && (
          <SummaryCard
            caption={joinDetails('Today', onShiftCount > 0 && `${onShiftCount} on shift`)}
            headline={query.data ? progressText : NULL_VALUE_TEXT}
            fraction={doneCount / todayCount || 0}
            onPress={() =>
              navigation.navigate('TeamTasks', {
                status: doneCount > 0 ? 'done' : 'open',
                dueDate: date,
              })
            }
            action={
              <AppButton label="Assign" variant="inverse" icon="plus" onPress={linkTo('Assign')} />
            }
          />
        )}
        {(hasWork || waitingCount > 0) && (
          <NeedsYouSection teamDay={query.data} requests={requests} waitingCount={waitingCount} />
        )}
        <ShortcutGrid
          shortcuts={SHORTCUTS.map(shortcut => ({
            ...shortcut,
            onPress: linkTo(shortcut.screenName),
          }))}
        />
        {query.data && <TodaySection teamDay={query.data} />}
      </ScrollBody>
    </ScreenLayout>
  );
}
