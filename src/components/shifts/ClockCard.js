import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import limits from '../../domain/limits.json';
import { getWorkedMs, isShiftTooLong, sumWorkedMinutes } from '../../domain/shifts';
import { useOpenSheet } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { useSingleTap } from '../../hooks/useSingleTap';
import { selectOpenShift } from '../../store/shifts/shiftSelectors';
import { clockIn, clockOut, endBreak, startBreak } from '../../store/shifts/shiftThunks';
import { spacing } from '../../theme';
import { formatInstant } from '../../utils/formatDates';
import { formatTimer, formatWorkedTime } from '../../utils/formatDurations';
import {
  AppButton,
  AppText,
  ConfirmSheet,
  EqualColumns,
  InlineAlert,
  StatusLabel,
  SurfaceCard,
} from '../ui';
import { ClockButton } from './ClockButton';

function describeState(shift, now) {
  if (!shift) {
    return { label: 'Not clocked in', color: 'neutral' };
  }
  return shift.breakStartedAt
    ? { label: `On a break since ${formatInstant(shift.breakStartedAt, now)}`, color: 'warning' }
    : { label: `On shift since ${formatInstant(shift.start, now)}`, color: 'success' };
}

export function ClockCard() {
  const openSheet = useOpenSheet();
  const dispatch = useDispatch();
  const shift = useSelector(selectOpenShift);
  const now = useNow(shift ? 500 : undefined);
  const workedSeconds = shift ? Math.floor(getWorkedMs(shift, now) / 1000) : 0;
  const isOnBreak = Boolean(shift?.breakStartedAt);
  const toggleBreak = useSingleTap(() => dispatch(isOnBreak ? endBreak() : startBreak()));

  function confirmClockOut() {
    openSheet(ConfirmSheet, {
      title: 'End this shift?',
      message: `You have worked ${formatWorkedTime(sumWorkedMinutes([shift], now))}. Afterwards, only a manager can change it.`,
      confirmLabel: 'End shift',
      onConfirm: () => dispatch(clockOut()),
    });
  }

  return (
    <SurfaceCard>
      <View style={styles.display}>
        <StatusLabel {...describeState(shift, now)} />
        <AppText
          variant="timer"
          role="timer"
          color={shift && !isOnBreak ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={1.2}>
          {formatTimer(workedSeconds, true)}
        </AppText>
      </View>
      {shift && isShiftTooLong(shift, now) && (
        <InlineAlert
          color="warning"
          icon="clock-alert-outline"
          message={`This shift is over ${limits.MAX_SHIFT_HOURS} hours. If you forgot to clock out, do it now: your manager can correct the time.`}
        />
      )}
      <EqualColumns>
        <ClockButton
          label="Clock in"
          icon="play-circle-outline"
          disabled={Boolean(shift)}
          onPress={() => dispatch(clockIn())}
        />
        <ClockButton
          label="Clock out"
          icon="stop-circle-outline"
          disabled={!shift}
          onPress={confirmClockOut}
        />
      </EqualColumns>
      {shift && (
        <AppButton
          label={isOnBreak ? 'End break' : 'Start break'}
          variant="secondary"
          icon="coffee-outline"
          onPress={toggleBreak}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
});
