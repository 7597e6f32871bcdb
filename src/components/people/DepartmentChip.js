import { useSelector } from 'react-redux';

import { selectDepartmentOptions } from '../../store/directory/directorySelectors';
import { PickerChip } from '../ui';

export function DepartmentChip({ value, onChange }) {
  const options = useSelector(selectDepartmentOptions);
  return (
    options.length > 0 && (
      <PickerChip
        title="Department"
        allLabel="All departments"
        options={options}
        value={value}
        onChange={onChange}
      />
    )
  );
}
