import { useSelector } from 'react-redux';

import { SetupSteps } from '../../components/manage/SetupSteps';
import { StaleDataAlert } from '../../components/sync/StaleDataAlert';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  AppButton,
  IconTile,
  InfoBadge,
  InlineAlert,
  ListRow,
  ListSection,
  ScreenLayout,
  ScrollBody,
  ShortcutGrid,
  SummaryCard,
  TabHeader,
} from '../../components/ui';
import { hasAdminRole } from '../../domain/roles';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { isNetworkError } from '../../services/errors';
import { selectOrganisation } from '../../store/account/accountSlice';
import { formatCount, formatPeopleCount, NULL_VALUE_TEXT } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

const SHORTCUTS = [
  { label: 'Team tasks', icon: 'format-list-checks', screenName: 'TeamTasks' },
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
  const query = useServerQuery(endpoints.readTeamDay);
  const {
    doneCount,
    todayCount,
    missedCount,
    overdueCount,
    onShiftCount,
    reviewCount,
    flaggedShiftCount,
    peopleCount,
  } = query.data ?? {};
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
        {(!user.setup || user.setup.hasAssignment) && (
          <SummaryCard
            caption={joinDetails('Today', onShiftCount > 0 && `${onShiftCount} on shift`)}
            headline={query.data ? progressText : NULL_VALUE_TEXT}
            fraction={doneCount / todayCount || 0}
            action={
              <AppButton label="Assign" variant="inverse" icon="plus" onPress={linkTo('Assign')} />
            }
          />
        )}
        <ListSection title="Needs you">
          <ListRow
            title="Review queue"
            subtitle={reviewCount === 0 && 'Nothing to review'}
            leading={<IconTile icon="inbox-outline" />}
            trailing={reviewCount > 0 && <InfoBadge label={reviewCount} color="primary" />}
            onPress={linkTo('ReviewQueue')}
          />
          {overdueCount > 0 && (
            <ListRow
              title={formatCount(overdueCount, 'overdue task')}
              leading={<IconTile icon="clock-alert-outline" color="error" />}
              onPress={() => navigation.navigate('TeamTasks', { status: 'overdue' })}
            />
          )}
          {missedCount > 0 && (
            <ListRow
              title={formatCount(missedCount, 'missed task')}
              subtitle="In the last 24 hours"
              leading={<IconTile icon="clock-remove-outline" color="warning" />}
              onPress={() => navigation.navigate('TeamTasks', { status: 'missed' })}
            />
          )}
          {flaggedShiftCount > 0 && (
            <ListRow
              title={`${formatCount(flaggedShiftCount, 'shift')} to check`}
              leading={<IconTile icon="timer-alert-outline" color="warning" />}
              onPress={linkTo('TeamShifts')}
            />
          )}
        </ListSection>
        <ShortcutGrid
          shortcuts={SHORTCUTS.map(shortcut => ({
            ...shortcut,
            onPress: linkTo(shortcut.screenName),
          }))}
        />
      </ScrollBody>
    </ScreenLayout>
  );
}
