import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';

import { CORRECTION_VERBS } from '../../config/labels';
import limits from '../../domain/limits.json';
import { getWorkedMinutes, isShiftCounted, isShiftOpen, isShiftTooLong } from '../../domain/shifts';
import { formatClockTime, formatRelativeDay } from '../../utils/formatDates';
import { capitaliseText, joinDetails } from '../../utils/formatText';
import { DetailText, InfoBadge, InlineGroup, ListRow, UserAvatar } from '../ui';
import { HoursFigure } from './HoursFigure';
import { describeDelayedReceipts } from './shiftText';

function listBadges(shift, now) {
  const correction = shift.corrections.at(-1);
  return [
    shift.overlapping && { label: 'Overlap: not counted', color: 'error' },
    !shift.overlapping &&
      isShiftTooLong(shift, now) && { label: `Over ${limits.MAX_SHIFT_HOURS} h`, color: 'warning' },
    shift.disputed && { label: 'Reports differ', color: 'warning' },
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
        shift.end &&
          !isSameDay(shift.start, shift.end) &&
          `Ended ${formatRelativeDay(shift.end, now)}`,
        shift.breakMinutes > 0 && `${shift.breakMinutes} min break`,
      )}
      trailing={
        <HoursFigure minuteCount={isShiftCounted(shift) ? getWorkedMinutes(shift, now) : null} />
      }
      leading={showsName && <UserAvatar name={shift.userName} />}
      hasChevron={false}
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

/** A shift from a manager's list, which opens in the editor if they may correct it. */
export function TeamShiftRow({ shift, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ShiftRow
      shift={shift}
      {...rowProps}
      onPress={() => navigation.navigate(shift.canCorrect ? 'ShiftEditor' : 'Shift', { shift })}
    />
  );
}
