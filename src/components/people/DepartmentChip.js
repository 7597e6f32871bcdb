import { useSelector } from 'react-redux';

import { selectDepartmentOptions } from '../../store/directory/directorySelectors';
import { PickerChip } from '../ui';

// Only a link from Manage selects it.
const NO_DEPARTMENT_OPTION = { value: 'none', label: 'No department' };

export function DepartmentChip({ value, onChange }) {
  const options = useSelector(selectDepartmentOptions);
  return (
    options.length > 0 && (
      <PickerChip
        title="Department"
        allLabel="All departments"
        options={value === 'none' ? [...options, NO_DEPARTMENT_OPTION] : options}
        value={value}
        onChange={onChange}
      />
    )
  );
}
