import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectRunningExaminations } from '../../store/device/deviceSlice';
import { radii, spacing, useColors } from '../../theme';
import { formatTimer } from '../../utils/formatDurations';
import { showMessage } from '../../utils/showMessage';
import { AppIcon, AppText } from '../ui';

const MAX_WARNING_SECONDS = 60;
const WARNING_FRACTION = 0.25;

export function ExaminationTimer({ taskId, timeLimitMin }) {
  const colors = useColors();
  const limitSeconds = timeLimitMin * 60;
  const elapsedSeconds = useSelector(state =>
    Math.floor((selectRunningExaminations(state)[taskId]?.elapsedMs ?? 0) / 1_000),
  );
  const remainingSeconds = Math.max(0, limitSeconds - elapsedSeconds);
  const isEnding =
    remainingSeconds <= Math.min(MAX_WARNING_SECONDS, limitSeconds * WARNING_FRACTION);
  const color = isEnding ? 'error' : 'neutral';

  useEffect(() => {
    if (isEnding) {
      showMessage('Time is nearly up. The test will submit itself.', 'error');
    }
  }, [isEnding]);

  return (
    <View
      accessible
      role="timer"
      style={[styles.timer, { backgroundColor: colors[`${color}Container`] }]}>
      <AppIcon name={isEnding ? 'timer-alert-outline' : 'timer-outline'} size={18} color={color} />
      <AppText variant="label" color={color} style={styles.digits}>
        {formatTimer(remainingSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: 10,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
