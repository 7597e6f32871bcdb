import { isSameDay } from 'date-fns';
import { useSelector } from 'react-redux';

import { WeekBars } from '../../components/charts/WeekBars';
import { ClockCard } from '../../components/shifts/ClockCard';
import { ShiftRow } from '../../components/shifts/ShiftRow';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  AppText,
  DetailText,
  GroupedList,
  InlineGroup,
  PaddedRow,
  ScreenLayout,
  TabHeader,
} from '../../components/ui';
import { CURRENT_WEEK } from '../../domain/periods';
import { groupWeekShifts, isShiftOpen, sumWorkedMinutes } from '../../domain/shifts';
import { useRuntime } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { selectOrganisation } from '../../store/account/accountSlice';
import { selectShifts } from '../../store/shifts/shiftSelectors';
import { selectHasSynced } from '../../store/sync/syncSlice';
import { formatFullDay, formatPeriodLabel } from '../../utils/formatDates';
import { formatMinutes } from '../../utils/formatDurations';
import { NULL_VALUE_TEXT } from '../../utils/formatNumbers';

const WEEK_ROW = { id: 'week' };

export function TimeClockScreen({ navigation }) {
  const now = useNow();
  const { requestSync } = useRuntime();
  const shifts = useSelector(selectShifts);
  const hasSynced = useSelector(selectHasSynced);
  const organisation = useSelector(selectOrganisation);
  const days = groupWeekShifts(shifts, now, organisation?.utcOffsetMinutes).map(day => ({
    ...day,
    minuteCount: sumWorkedMinutes(day.shifts, now),
  }));
  const weekTotal = hasSynced
    ? formatMinutes(
        sumWorkedMinutes(
          days.flatMap(day => day.shifts),
          now,
        ),
      )
    : NULL_VALUE_TEXT;
  const isCurrent = shift => isShiftOpen(shift) || isSameDay(shift.start, now);

  const weekSummary = (
    <PaddedRow>
      <InlineGroup isSpread>
        <AppText variant="headline" role="heading" aria-label={`Week total ${weekTotal}`}>
          {weekTotal}
        </AppText>
        <DetailText>{formatPeriodLabel(CURRENT_WEEK, days[0].date)}</DetailText>
      </InlineGroup>
      <WeekBars days={days} now={now} />
    </PaddedRow>
  );
  return (
    <ScreenLayout isTab header={<TabHeader title="Time clock" subtitle={formatFullDay(now)} />}>
      <GroupedList
        groups={[
          { title: 'Today’s shifts', items: shifts.filter(isCurrent) },
          { title: 'This week', items: [WEEK_ROW] },
          { title: 'Earlier shifts', items: shifts.filter(shift => !isCurrent(shift)).reverse() },
        ]}
        renderRow={row =>
          row === WEEK_ROW ? (
            weekSummary
          ) : (
            <ShiftRow
              shift={row}
              now={now}
              onPress={() => navigation.navigate('Shift', { shift: row })}
            />
          )
        }
        header={
          <>
            <SyncBanner />
            <ClockCard />
          </>
        }
        onRefresh={requestSync}
      />
    </ScreenLayout>
  );
}
