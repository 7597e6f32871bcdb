import { useSelector } from 'react-redux';

import { useOpenSheet } from '../../hooks/contexts';
import { selectDepartmentOptions } from '../../store/directory/directorySelectors';
import { AppIcon, PickerRow } from '../ui';
import { DepartmentNameSheet } from './DepartmentNameSheet';

const CREATE_OPTION = {
  value: 'create',
  label: 'New department',
  leading: <AppIcon name="plus" color="primary" />,
};

export function DepartmentRow({ onChange, ...rowProps }) {
  const openSheet = useOpenSheet();
  const options = useSelector(selectDepartmentOptions);

  function selectOption(value) {
    if (value === CREATE_OPTION.value) {
      openSheet(DepartmentNameSheet, { onCreated: ({ id }) => onChange(id) });
    } else {
      onChange(value);
    }
  }

  return (
    <PickerRow
      title="Department"
      options={[{ value: null, label: 'None' }, ...options, CREATE_OPTION]}
      onChange={selectOption}
      {...rowProps}
    />
  );
}
