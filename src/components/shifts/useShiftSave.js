import limits from '../../domain/limits.json';
import { getWorkedMinutes, isShiftTooLong } from '../../domain/shifts';
import { useOpenSheet } from '../../hooks/contexts';
import { useCreateEndpoint, useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { formatWorkedTime } from '../../utils/formatDurations';
import { showMessage } from '../../utils/showMessage';
import { ConfirmSheet } from '../ui';

/** Returns the function that saves the editor's values. It resolves with false if the user backs out. */
export function useShiftSave(shift, initialValues) {
  const openSheet = useOpenSheet();
  const addShift = useCreateEndpoint(endpoints.addShift);
  const correctShift = useEndpoint(endpoints.correctShift);
  const voidShift = useEndpoint(endpoints.voidShift);

  function confirmLength(minuteCount) {
    return new Promise(resolve =>
      openSheet(ConfirmSheet, {
        title: `Save a shift of ${formatWorkedTime(minuteCount)}?`,
        message: `It lasts over ${limits.MAX_SHIFT_HOURS} hours. Check the dates of its start and end.`,
        cancelLabel: 'Check',
        confirmLabel: 'Save anyway',
        onConfirm: () => resolve(true),
        onCancel: () => resolve(false),
      }),
    );
  }

  function buildTimes({ state, start, end, breakMinutes, reason }) {
    const keepsBreakRunning =
      shift.breakStartedAt && state === 'open' && breakMinutes === initialValues.breakMinutes;
    return {
      start: start.toISOString(),
      end: state === 'open' ? null : end.toISOString(),
      breakMinutes: keepsBreakRunning ? shift.breakMinutes : breakMinutes,
      includesRunningBreak: Boolean(shift.breakStartedAt) && !keepsBreakRunning,
      reason,
    };
  }

  return async (values, now) => {
    const times = buildTimes(values);
    if (values.state === 'voided') {
      await voidShift({ shiftId: shift.id, reason: values.reason });
      showMessage('Shift voided');
      return true;
    }
    if (isShiftTooLong(times, now) && !(await confirmLength(getWorkedMinutes(times, now)))) {
      return false;
    }
    await (shift.id
      ? correctShift({ ...times, shiftId: shift.id, baseRevision: shift.revision })
      : addShift({ ...times, userId: shift.userId }));
    showMessage('Shift saved');
    return true;
  };
}
