import { CORRECTION_VERBS } from '../../config/labels';
import limits from '../../domain/limits.json';
import { isShiftCounted, isShiftOpen, isShiftTooLong, sumWorkedMinutes } from '../../domain/shifts';
import { formatClockTime, formatRelativeDay } from '../../utils/formatDates';
import { formatWorkedTime } from '../../utils/formatDurations';
import { NULL_VALUE_TEXT } from '../../utils/formatNumbers';
import { capitaliseText, joinDetails } from '../../utils/formatText';
import { DetailText, InfoBadge, InlineGroup, ListRow, UserAvatar } from '../ui';
import { describeDelayedReceipts } from './shiftText';

function listBadges(shift, now) {
  const correction = shift.corrections.at(-1);
  return [
    shift.overlapping && { label: 'Overlap: not counted', color: 'error' },
    !shift.overlapping &&
      isShiftTooLong(shift, now) && { label: `Over ${limits.MAX_SHIFT_HOURS} h`, color: 'warning' },
    shift.needsConfirmation && { label: 'Sent late: not confirmed', color: 'warning' },
    isShiftOpen(shift) && shift.breakStartedAt && { label: 'On a break', color: 'info' },
    correction && {
      label: `${CORRECTION_VERBS[correction.action]} by ${correction.correctorName}: ${correction.reason}`,
    },
  ].filter(Boolean);
}

export function ShiftRow({ shift, now, showsName, onPress }) {
  const missingEnd = isShiftOpen(shift) ? 'now' : 'an unknown time';
  const times = `${formatClockTime(shift.start)}\u00A0to\u00A0${shift.end ? formatClockTime(shift.end) : missingEnd}`;
  const badges = listBadges(shift, now);
  const receiptText = describeDelayedReceipts(shift, now);
  return (
    <ListRow
      title={showsName ? shift.userName : times}
      subtitle={joinDetails(
        capitaliseText(formatRelativeDay(shift.start, now)),
        showsName && times,
        shift.breakMinutes > 0 && `${shift.breakMinutes} min break`,
      )}
      value={
        isShiftCounted(shift) ? formatWorkedTime(sumWorkedMinutes([shift], now)) : NULL_VALUE_TEXT
      }
      leading={showsName && <UserAvatar name={shift.userName} />}
      onPress={onPress}>
      {receiptText !== '' && <DetailText>{receiptText}</DetailText>}
      {badges.length > 0 && (
        <InlineGroup>
          {badges.map(badge => (
            <InfoBadge key={badge.label} {...badge} />
          ))}
        </InlineGroup>
      )}
    </ListRow>
  );
}
