import { useSelector } from 'react-redux';

import { StaleDataAlert } from '../../components/sync/StaleDataAlert';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  AppButton,
  InfoBadge,
  InlineAlert,
  ListRow,
  ListSection,
  MetricRow,
  ScreenLayout,
  ScrollBody,
  TabHeader,
} from '../../components/ui';
import { hasAdminRole } from '../../domain/roles';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { isNetworkError } from '../../services/errors';
import { selectOrganisation } from '../../store/account/accountSlice';
import { selectPublishedTemplates } from '../../store/directory/directorySelectors';
import { formatPeopleCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

export function ManageScreen({ navigation }) {
  const user = useCurrentUser();
  const organisation = useSelector(selectOrganisation);
  const templateCount = useSelector(selectPublishedTemplates).length;
  const query = useServerQuery(endpoints.readTeamDay);
  const {
    doneCount,
    openCount,
    overdueCount,
    onShiftCount,
    reviewCount,
    flaggedShiftCount,
    peopleCount,
  } = query.data ?? {};
  const metrics = [
    { label: 'Done', value: doneCount },
    { label: 'Open', value: openCount },
    { label: 'Overdue', value: overdueCount, color: 'error' },
    { label: 'On shift', value: onShiftCount },
  ];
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
        <ListSection title="Team today">
          <MetricRow metrics={metrics} />
        </ListSection>
        <AppButton label="Assign a task" icon="plus" onPress={linkTo('Assign')} />
        <ListSection title="Waiting for you">
          <ListRow
            icon="inbox-outline"
            title="Review queue"
            trailing={reviewCount > 0 && <InfoBadge label={reviewCount} color="primary" />}
            onPress={linkTo('ReviewQueue')}
          />
          <ListRow
            icon="clock-alert-outline"
            title="Team shifts"
            trailing={
              flaggedShiftCount > 0 && (
                <InfoBadge label={`${flaggedShiftCount} flagged`} color="warning" />
              )
            }
            onPress={linkTo('TeamShifts')}
          />
        </ListSection>
        <ListSection title="Work">
          <ListRow icon="format-list-checks" title="Team tasks" onPress={linkTo('TeamTasks')} />
          <ListRow
            icon="file-document-edit-outline"
            title="Templates"
            value={templateCount || undefined}
            onPress={linkTo('Templates')}
          />
          <ListRow
            icon="calendar-sync-outline"
            title="Schedules"
            onPress={linkTo('RecurrenceRules')}
          />
        </ListSection>
        <ListSection title="Team">
          <ListRow icon="chart-bar" title="Efficiency" onPress={linkTo('Efficiency')} />
          <ListRow icon="account-multiple-outline" title="People" onPress={linkTo('People')} />
          <ListRow
            icon="office-building-outline"
            title="Departments"
            onPress={linkTo('Departments')}
          />
        </ListSection>
      </ScrollBody>
    </ScreenLayout>
  );
}
