import { convertToOptions } from '../../config/labels';
import { useOpenSheet } from '../../hooks/contexts';
import { formatPeopleCount } from '../../utils/formatNumbers';
import { PeoplePickerSheet } from '../people/PeoplePickerSheet';
import { IconTile, ListRow, ListSection, OptionListSheet, PaddedRow, SegmentedTabs } from '../ui';

const MODES = convertToOptions({ people: 'People', department: 'Department' });
const MAX_LISTED_NAME_COUNT = 4;

function describePeople(people) {
  const names = people.slice(0, MAX_LISTED_NAME_COUNT).map(person => person.displayName);
  if (people.length <= 1) {
    return { title: names[0] ?? 'Choose people' };
  }
  return {
    title: formatPeopleCount(people.length),
    subtitle: names.join(', ') + (people.length > names.length ? ' and others' : ''),
  };
}

/** `value` is {mode, people, departmentId}. `departments` is undefined until they have loaded. */
export function AudienceField({ value, error, departments, isRecurring, onChange }) {
  const openSheet = useOpenSheet();
  const options = (departments ?? []).map(({ id, name, assignableCount }) => ({
    value: id,
    label: name,
    subtitle: formatPeopleCount(assignableCount),
  }));
  const selectedOption = options.find(option => option.value === value.departmentId);
  const unavailableTitle = departments
    ? 'There are no departments yet'
    : 'Departments have not loaded';

  function pickPeople() {
    openSheet(PeoplePickerSheet, {
      initialPeople: value.people,
      onChange: people => onChange({ ...value, people }),
    });
  }

  function pickDepartment() {
    openSheet(OptionListSheet, {
      title: 'Choose a department',
      options,
      value: value.departmentId,
      onSelect: departmentId => onChange({ ...value, departmentId }),
    });
  }

  return (
    <ListSection title="Who" error={error}>
      <PaddedRow>
        <SegmentedTabs
          label="Assign to"
          isInput
          options={MODES}
          value={value.mode}
          onChange={mode => onChange({ ...value, mode })}
        />
      </PaddedRow>
      {value.mode === 'people' ? (
        <ListRow
          {...describePeople(value.people)}
          leading={<IconTile icon="account-outline" isRound />}
          onPress={pickPeople}
        />
      ) : (
        <ListRow
          title={
            selectedOption?.label ?? (options.length > 0 ? 'Choose a department' : unavailableTitle)
          }
          subtitle={
            selectedOption &&
            selectedOption.subtitle + (isRecurring ? ', and anyone who joins' : '')
          }
          leading={<IconTile icon="account-multiple-outline" isRound />}
          onPress={options.length > 0 ? pickDepartment : undefined}
        />
      )}
    </ListSection>
  );
}
