import { useSelector } from 'react-redux';

import { selectDepartmentOptions } from '../../store/directory/directorySelectors';
import { PickerRow } from '../ui';

/** Picks the department that an audit or inspection is about. */
export function SubjectRow({ formType, ...pickerProps }) {
  const options = [
    { value: null, label: 'Own department' },
    ...useSelector(selectDepartmentOptions),
  ];
  return (
    <PickerRow
      icon="office-building-outline"
      title={`${formType.label} of`}
      options={options}
      {...pickerProps}
    />
  );
}
