import { useSelector } from 'react-redux';

import { convertToOptions } from '../../config/labels';
import { useOpenSheet } from '../../hooks/contexts';
import { selectTemplates } from '../../store/directory/directorySelectors';
import { PeoplePickerSheet } from '../people/PeoplePickerSheet';
import { convertToTemplateOption } from '../template/templateLabels';
import { ChipRow, OptionChip, PickerChip, SegmentedTabs } from '../ui';

const STATUSES = convertToOptions({
  open: 'Open',
  overdue: 'Overdue',
  done: 'Done',
  cancelled: 'Cancelled',
});

/** `filters` is {status, person, templateId}; `onChange` receives the ones that changed. */
export function TeamTaskFilters({ filters: { status, person, templateId }, onChange }) {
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
