import { convertToOptions } from '../../config/labels';
import { getDelayedReceipt } from '../../domain/shifts';
import { formatDayAndTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';

/** Returns an empty text if the clock-in and clock-out both arrived promptly. */
export function describeDelayedReceipts(shift, now) {
  const texts = Object.entries({ start: 'Clock-in', end: 'Clock-out' }).map(([field, label]) => {
    const receivedAt = getDelayedReceipt(shift, field);
    return receivedAt && `${label} received ${formatDayAndTime(receivedAt, now)}`;
  });
  return joinDetails(...texts);
}

export const SHIFT_PERIOD_OPTIONS = convertToOptions({ week: 'Week', month: 'Month' });
