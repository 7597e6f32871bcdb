import { formatInstant } from '../../utils/formatDates';
import { OfflineAlert } from '../sync/OfflineAlert';
import { InlineAlert } from '../ui';
import { DisputeAlert } from './DisputeAlert';
import { describeDelayedReceipts } from './shiftText';

/** What a manager should know before saving `shift` in `state`. */
export function ShiftAlerts({ shift, state, hasChanged, now }) {
  const warnings = [
    hasChanged && 'This shift has changed since you opened it. Check it before you save.',
    shift.end === null &&
      state === 'closed' &&
      'No clock-out was recorded. The end below is only a suggestion.',
    shift.breakStartedAt &&
      state !== 'voided' &&
      `A break has been running since ${formatInstant(shift.breakStartedAt, now)}. It is included under Breaks, and changing that ends it.`,
    shift.needsConfirmation &&
      `${describeDelayedReceipts(shift, now)}, over a day late. Save the shift to confirm its times.`,
    shift.overlapping &&
      'This shift overlaps another, so it does not count. Change its times, or void it.',
    shift.voidedAt && 'This shift is void. Saving it with times makes it count again.',
  ].filter(Boolean);
  return (
    <>
      <OfflineAlert message="You are offline. Changes need a connection." />
      {warnings.map(message => (
        <InlineAlert key={message} color="warning" icon="clock-alert-outline" message={message} />
      ))}
      <DisputeAlert shift={shift} now={now} />
    </>
  );
}
