import { parseISO } from 'date-fns';

import { describeRecurrence } from '../../components/assignment/assignmentText';
import { ServerList } from '../../components/sync/ServerList';
import { FormTypeTile } from '../../components/taskList/FormTypeTile';
import {
  ConfirmSheet,
  EmptyView,
  ListRow,
  MenuSheet,
  ScreenLayout,
  StackHeader,
  StatusLabel,
} from '../../components/ui';
import { useOpenSheet } from '../../hooks/contexts';
import { useEndpoint } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatDayAndTime } from '../../utils/formatDates';
import { formatPeopleCount } from '../../utils/formatNumbers';
import { capitaliseText, formatTaskTitle, joinDetails } from '../../utils/formatText';
import { showError, showMessage } from '../../utils/showMessage';

const CANCELLATION_NOTE = 'Its upcoming tasks that nobody has started are cancelled.';

function describeRule(rule) {
  const { assignees } = rule;
  const people =
    assignees.length === 1 ? assignees[0].displayName : formatPeopleCount(assignees.length);
  return joinDetails(
    rule.departmentName ?? people,
    capitaliseText(describeRecurrence(rule, parseISO(rule.startDate))),
    rule.completionMode === 'any' && 'Shared',
    !rule.canEdit && `Set by ${rule.ownerName}`,
  );
}

function describeStatus(rule, now) {
  if (!rule.active) {
    return { label: 'Paused', color: 'warning' };
  }
  if (!rule.departmentId && rule.assignees.length === 0) {
    return { label: 'Its people have left the team', color: 'error' };
  }
  return { label: `Next due ${formatDayAndTime(rule.nextDueAt, now)}`, color: 'success' };
}

export function RecurrenceRulesScreen({ navigation }) {
  const now = useNow();
  const openSheet = useOpenSheet();
  const list = useServerList(endpoints.listRules);
  const pauseRule = useEndpoint(endpoints.pauseRule);
  const resumeRule = useEndpoint(endpoints.resumeRule);
  const endRule = useEndpoint(endpoints.endRule);

  function openRuleMenu(rule) {
    const confirmPause = () =>
      openSheet(ConfirmSheet, {
        title: 'Pause this schedule?',
        message: `${CANCELLATION_NOTE} You can resume it at any time.`,
        confirmLabel: 'Pause',
        onConfirm: () => pauseRule({ ruleId: rule.id }),
      });
    const confirmEnd = () =>
      openSheet(ConfirmSheet, {
        title: 'End this schedule?',
        message: `${CANCELLATION_NOTE} Past results are kept.`,
        confirmLabel: 'End schedule',
        isDestructive: true,
        onConfirm: () => endRule({ ruleId: rule.id }),
      });
    const handleResume = () =>
      resumeRule({ ruleId: rule.id }).then(() => showMessage('Schedule resumed'), showError);
    openSheet(MenuSheet, {
      title: formatTaskTitle(rule),
      actions: [
        {
          label: 'Edit',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('RecurrenceRuleEditor', { rule }),
        },
        rule.active
          ? { label: 'Pause', icon: 'pause-circle-outline', onPress: confirmPause }
          : { label: 'Resume', icon: 'play-circle-outline', onPress: handleResume },
        { label: 'End', icon: 'stop-circle-outline', isDestructive: true, onPress: confirmEnd },
      ],
    });
  }

  return (
    <ScreenLayout header={<StackHeader title="Schedules" />}>
      <ServerList
        list={list}
        renderRow={rule => (
          <ListRow
            title={formatTaskTitle(rule)}
            subtitle={describeRule(rule)}
            leading={<FormTypeTile type={rule.type} />}
            onPress={rule.canEdit ? () => openRuleMenu(rule) : undefined}>
            <StatusLabel {...describeStatus(rule, now)} />
          </ListRow>
        )}
        emptyView={
          <EmptyView
            icon="calendar-sync-outline"
            title="No schedules"
            message="Assign a task that repeats daily, weekly or monthly, and it appears here."
            action={{
              label: 'Assign a task',
              icon: 'plus',
              onPress: () => navigation.navigate('Assign'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
