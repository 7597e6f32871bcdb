import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { sumWorkedMinutes } from '../../domain/shifts';
import { selectOpenShift } from '../../store/shifts/shiftSelectors';
import { createStylesHook, radii, spacing } from '../../theme';
import { formatMinutes } from '../../utils/formatDurations';
import { AppText, SummaryCard } from '../ui';

function ShiftChip({ now }) {
  const styles = useStyles();
  const shift = useSelector(selectOpenShift);
  return (
    shift && (
      <View style={styles.chip}>
        <AppText variant="label" color="onSummary">
          {shift.breakStartedAt
            ? 'On a break'
            : `On shift ${formatMinutes(sumWorkedMinutes([shift], now))}`}
        </AppText>
      </View>
    )
  );
}

export function TodaySummary({ doneTasks, otherTasks, now }) {
  const countAssigned = tasks => tasks.filter(task => task.dueAt).length;
  const doneCount = countAssigned(doneTasks);
  const totalCount = doneCount + countAssigned(otherTasks);
  return (
    totalCount > 0 && (
      <SummaryCard
        caption="Today"
        headline={`${doneCount} of ${totalCount} done`}
        fraction={doneCount / totalCount}
        action={<ShiftChip now={now} />}
      />
    )
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.summaryFill,
  },
}));
