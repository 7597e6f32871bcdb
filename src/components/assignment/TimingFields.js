import { startOfDay } from 'date-fns';
import { useSelector } from 'react-redux';

import { convertToOptions, FREQUENCY_LABELS } from '../../config/labels';
import { useAdapters } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { selectOrganisation } from '../../store/account/accountSlice';
import { formatInterval } from '../../utils/formatDurations';
import { DateRow, FormField, ListSection, PickerRow, SegmentedInput } from '../ui';
import { DeadlineField } from './DeadlineField';
import { DueTimesField } from './DueTimesField';
import { WeekdayPicker } from './WeekdayPicker';

const FREQUENCIES = convertToOptions(FREQUENCY_LABELS);
const WEEKDAY_RULES = { validate: weekdays => weekdays.length > 0 || 'Choose at least one day.' };
const WINDOW_MINUTE_COUNTS = [30, 60, 120, 240, 720, 1_440, 10_080];

function buildWindowOptions(value, defaultLabel, preposition) {
  const minuteCounts = [...new Set([...WINDOW_MINUTE_COUNTS, value ?? WINDOW_MINUTE_COUNTS[0]])];
  return [
    { value: null, label: defaultLabel, subtitle: 'Default' },
    ...minuteCounts.map(count => ({
      value: count,
      label: count ? `${formatInterval(count)} ${preposition}` : 'At the deadline',
    })),
  ];
}

function describeDefaultOpening({ freq, dueTimes }) {
  if (freq === 'daily') {
    return dueTimes.length > 1 ? 'Up to 2 hours before' : 'At the start of its day';
  }
  return freq === 'none' ? 'At once' : 'After the previous one';
}

/** An assignment's repeat, deadlines and window. */
export function TimingFields({ control, values, isRule }) {
  const now = useNow();
  const organisationZone = useSelector(selectOrganisation)?.timeZone;
  const phoneZone = useAdapters().locale.getTimeZone();
  const isRecurring = values.freq !== 'none';
  const isDaily = values.freq === 'daily';
  const zoneNote =
    isRecurring && organisationZone && organisationZone !== phoneZone
      ? `${organisationZone.split('/').at(-1).replaceAll('_', ' ')} time`
      : undefined;
  const newDeadlineLabel = isRecurring ? 'First deadline' : 'Deadline';

  return (
    <>
      <FormField
        component={SegmentedInput}
        control={control}
        name="freq"
        label="Repeat"
        options={isRule ? FREQUENCIES.slice(1) : FREQUENCIES}
      />
      {isDaily ? (
        <>
          <FormField
            component={WeekdayPicker}
            control={control}
            name="weekdays"
            rules={WEEKDAY_RULES}
          />
          <FormField component={DueTimesField} control={control} name="dueTimes" hint={zoneNote} />
        </>
      ) : (
        <DeadlineField
          control={control}
          title="When"
          zoneNote={zoneNote}
          dateLabel={isRule ? 'Next deadline' : newDeadlineLabel}
        />
      )}
      <ListSection>
        {isDaily && (
          <FormField
            component={DateRow}
            minimumDate={startOfDay(now)}
            control={control}
            name="dueAt"
            rules={{ validate: null }}
            title={isRule ? 'Continues' : 'Starts'}
          />
        )}
        <FormField
          component={PickerRow}
          control={control}
          name="opensBeforeMin"
          icon="lock-open-variant-outline"
          title="Opens"
          options={buildWindowOptions(
            values.opensBeforeMin,
            describeDefaultOpening(values),
            'before',
          )}
        />
        <FormField
          component={PickerRow}
          control={control}
          name="closesAfterMin"
          icon="lock-outline"
          title="Missed"
          options={buildWindowOptions(
            values.closesAfterMin,
            isRecurring ? 'When the next is due' : 'Never',
            'after',
          )}
        />
      </ListSection>
    </>
  );
}
