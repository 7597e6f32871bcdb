import { convertToOptions } from '../../config/labels';
import { useOpenSheet } from '../../hooks/contexts';
import { formatCount, formatPeopleCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { PeoplePickerSheet } from '../people/PeoplePickerSheet';
import {
  CheckboxListSheet,
  IconTile,
  ListRow,
  ListSection,
  OptionListSheet,
  PaddedRow,
  SegmentedTabs,
} from '../ui';
import { countAssignees } from './assignmentValues';

const MODES = convertToOptions({ people: 'People', departments: 'Departments' });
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

/** `list` is the result of useServerList for the departments. */
function DepartmentsRow({ list, departmentIds, isSingle, onChange }) {
  const openSheet = useOpenSheet();
  const leading = <IconTile icon="account-multiple-outline" />;
  const options = list.items
    .filter(({ assignableCount }) => assignableCount > 0)
    .map(({ id, name, assignableCount }) => ({
      value: id,
      label: name,
      subtitle: formatPeopleCount(assignableCount),
    }));
  const names = options
    .filter(({ value }) => departmentIds.includes(value))
    .map(({ label }) => label);
  const title = isSingle ? 'Choose a department' : 'Choose departments';

  function pickDepartments() {
    if (isSingle) {
      openSheet(OptionListSheet, {
        title,
        options,
        value: departmentIds[0],
        onSelect: id => onChange([id]),
      });
    } else {
      openSheet(CheckboxListSheet, { title, options, initialValues: departmentIds, onChange });
    }
  }

  if (!list.data) {
    return (
      <ListRow
        title={list.error ? 'Could not load the departments' : 'Loading…'}
        subtitle={list.error && 'Tap to try again'}
        leading={leading}
        onPress={list.refetch}
      />
    );
  }
  if (options.length === 0) {
    return <ListRow title="None of your people is in a department" leading={leading} />;
  }
  return (
    <ListRow
      title={names.join(', ') || title}
      subtitle={
        names.length > 0 &&
        joinDetails(
          formatCount(names.length, 'department'),
          formatPeopleCount(countAssignees({ departmentIds }, list.items)),
        )
      }
      leading={leading}
      onPress={pickDepartments}
    />
  );
}

/** `value` is {mode, people, departmentIds}. */
export function AudienceField({ value, error, departments, isSingleDepartment, onChange }) {
  const openSheet = useOpenSheet();

  function pickPeople() {
    openSheet(PeoplePickerSheet, {
      initialPeople: value.people,
      onChange: people => onChange({ ...value, people }),
    });
  }

  return (
    <ListSection error={error}>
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
          leading={<IconTile icon="account-outline" />}
          onPress={pickPeople}
        />
      ) : (
        <DepartmentsRow
          list={departments}
          departmentIds={value.departmentIds}
          isSingle={isSingleDepartment}
          onChange={departmentIds => onChange({ ...value, departmentIds })}
        />
      )}
    </ListSection>
  );
}
