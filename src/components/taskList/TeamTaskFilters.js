import { parseISO } from 'date-fns';
import { useSelector } from 'react-redux';

import { convertToOptions } from '../../config/labels';
import { useOpenSheet } from '../../hooks/contexts';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useNow } from '../../hooks/useNow';
import { selectTemplates } from '../../store/directory/directorySelectors';
import { formatIsoDate, formatRelativeDay } from '../../utils/formatDates';
import { capitaliseText } from '../../utils/formatText';
import { DepartmentChip } from '../people/DepartmentChip';
import { PeoplePickerSheet } from '../people/PeoplePickerSheet';
import { convertToTemplateOption } from '../template/templateLabels';
import { ChipRow, OptionChip, PickerChip, SegmentedTabs } from '../ui';

const STATUSES = convertToOptions({
  open: 'Open',
  overdue: 'Overdue',
  missed: 'Missed',
  done: 'Done',
  cancelled: 'Cancelled',
});

/** `value` is an ISO date, or null for any. */
function DateChip({ value, onChange }) {
  const now = useNow();
  const openDatePicker = useDatePicker();
  const date = value ? parseISO(value) : now;
  return (
    <OptionChip
      role="button"
      label={value ? capitaliseText(formatRelativeDay(date, now)) : 'Any date'}
      isSelected={Boolean(value)}
      opensPicker={!value}
      onPress={() =>
        openDatePicker({ mode: 'date', value: date, onChange: day => onChange(formatIsoDate(day)) })
      }
      onRemove={value ? () => onChange(null) : undefined}
    />
  );
}

/** `onChange` receives those of `filters` that changed. */
export function TeamTaskFilters({
  filters: { status, person, departmentId, dueDate, templateId },
  onChange,
}) {
  const openSheet = useOpenSheet();
  const templates = useSelector(selectTemplates).filter(template => template.version > 0);

  function pickPerson() {
    openSheet(PeoplePickerSheet, {
      initialPeople: person ? [person] : [],
      isSingle: true,
      onChange: ([selection]) => onChange({ person: selection }),
    });
  }

  return (
    <>
      <SegmentedTabs
        label="Status"
        options={STATUSES}
        value={status}
        onChange={value => onChange({ status: value })}
      />
      <ChipRow>
        <DepartmentChip
          value={departmentId}
          onChange={value => onChange({ departmentId: value })}
        />
        <DateChip value={dueDate} onChange={value => onChange({ dueDate: value })} />
        <OptionChip
          label={person?.displayName ?? 'Everyone'}
          isSelected={Boolean(person)}
          opensPicker
          onPress={pickPerson}
        />
        <PickerChip
          title="Template"
          allLabel="All templates"
          options={templates.map(convertToTemplateOption)}
          value={templateId}
          onChange={value => onChange({ templateId: value })}
        />
      </ChipRow>
    </>
  );
}
