import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { sortByText } from '../../utils/collections';
import { formatCount, formatPeopleCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { StackedBar } from '../charts/StackedBar';
import {
  AppIcon,
  AppText,
  DetailText,
  IconTile,
  InlineGroup,
  ListRow,
  ListSection,
  PressableSurface,
  StatusLabel,
} from '../ui';

/** `status` is the filter of Team tasks that shows what the label counts. */
function describeProgress({ overdueCount, missedCount }, laterCount) {
  if (overdueCount > 0) {
    return { label: `${overdueCount} overdue`, color: 'error', status: 'overdue' };
  }
  if (missedCount > 0) {
    return { label: `${missedCount} missed`, color: 'warning', status: 'missed' };
  }
  return laterCount > 0
    ? { label: 'On track', color: 'success', status: 'open' }
    : { label: 'All done', color: 'success', status: 'done' };
}

function ProgressRow({ group, onOpen }) {
  const { name, taskCount, doneCount, overdueCount, missedCount } = group;
  const laterCount = taskCount - doneCount - overdueCount - missedCount;
  const { status, ...statusProps } = describeProgress(group, laterCount);
  return (
    <PressableSurface onPress={() => onOpen(status)} style={styles.row}>
      <View style={styles.progress}>
        <InlineGroup isSpread>
          <AppText variant="bodyMedium">{name ?? 'No department'}</AppText>
          <StatusLabel {...statusProps} />
        </InlineGroup>
        <StackedBar
          countsByColor={{
            success: doneCount,
            error: overdueCount,
            amber: missedCount,
            border: laterCount,
          }}
        />
        <DetailText>
          {joinDetails(
            `${doneCount} of ${taskCount} done`,
            overdueCount > 0 && missedCount > 0 && `${missedCount} missed`,
            laterCount > 0 && `${laterCount} later`,
          )}
        </DetailText>
      </View>
      <AppIcon name="chevron-right" color="textMuted" size={20} />
    </PressableSurface>
  );
}

export function TodaySection({ teamDay }) {
  const { date, grouping, groups, overdueCount, missedCount, onShiftCount } = teamDay;
  const navigation = useNavigation();
  const openTasks = filters => navigation.navigate('TeamTasks', filters);
  return (
    <>
      {groups.length > 0 && (
        <ListSection title={grouping === 'department' ? 'Today by department' : 'Today by task'}>
          {sortByText(groups, group => group.name ?? 'No department').map(group => (
            <ProgressRow
              key={group.id}
              group={group}
              onOpen={status =>
                openTasks({ status, dueDate: date, [`${grouping}Id`]: group.id ?? 'none' })
              }
            />
          ))}
        </ListSection>
      )}
      {overdueCount + missedCount > 0 && (
        <ListSection title="Behind">
          {overdueCount > 0 && (
            <ListRow
              title={formatCount(overdueCount, 'overdue task')}
              subtitle="From today and earlier"
              leading={<IconTile icon="clock-alert-outline" color="error" />}
              onPress={() => openTasks({ status: 'overdue' })}
            />
          )}
          {missedCount > 0 && (
            <ListRow
              title={formatCount(missedCount, 'missed task')}
              subtitle="In the last 24 hours"
              leading={<IconTile icon="clock-remove-outline" color="warning" />}
              onPress={() => openTasks({ status: 'missed' })}
            />
          )}
        </ListSection>
      )}
      {onShiftCount > 0 && (
        <ListSection>
          <ListRow
            title={`${formatPeopleCount(onShiftCount)} on shift`}
            leading={<IconTile icon="account-clock-outline" />}
            onPress={() => navigation.navigate('TeamShifts')}
          />
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  progress: { flex: 1, gap: 6 },
});
