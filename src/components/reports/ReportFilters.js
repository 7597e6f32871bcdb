import { sortByText } from '../../utils/collections';
import { DepartmentChip } from '../people/DepartmentChip';
import { ChipRow, OptionChip, PickerChip } from '../ui';
import { PERIOD_OPTIONS } from './PeriodTabs';

export function ReportFilters({
  filters: { period, departmentId, label, problemsOnly, failedItem },
  labels = [],
  onChange,
}) {
  const labelOptions = sortByText([...new Set([label, ...labels])].filter(Boolean), String).map(
    text => ({ value: text, label: text }),
  );
  return (
    <ChipRow>
      {failedItem && (
        <OptionChip
          role="button"
          label={`Failed: ${failedItem.text}`}
          isSelected
          onRemove={() => onChange({ failedItem: null })}
        />
      )}
      <PickerChip
        title="Period"
        options={PERIOD_OPTIONS}
        value={period.unit}
        onChange={unit => onChange({ period: { unit, offset: 0 } })}
      />
      <OptionChip
        role="checkbox"
        label="Problems only"
        isSelected={problemsOnly}
        onPress={() => onChange({ problemsOnly: !problemsOnly })}
      />
      <DepartmentChip value={departmentId} onChange={id => onChange({ departmentId: id })} />
      {labelOptions.length > 0 && (
        <PickerChip
          title="Label"
          allLabel="All labels"
          options={labelOptions}
          value={label}
          onChange={text => onChange({ label: text })}
        />
      )}
    </ChipRow>
  );
}
