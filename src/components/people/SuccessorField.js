import { useSelector } from 'react-redux';

import { selectActiveUsers } from '../../store/directory/directorySelectors';
import { formatCount } from '../../utils/formatNumbers';
import { FormField, ListSection, PickerRow } from '../ui';
import { useManagerOptions } from './useManagerOptions';

/** Asks who takes over a manager's staff. It shows nothing if there are none. */
export function SuccessorField({ control, user }) {
  const options = useManagerOptions(user.id);
  const reportCount = useSelector(selectActiveUsers).filter(
    ({ managerId }) => managerId === user.id,
  ).length;
  if (reportCount === 0) {
    return null;
  }
  return (
    <ListSection
      title={`${formatCount(reportCount, 'person reports', 'people report')} to ${user.displayName}`}>
      <FormField
        component={PickerRow}
        control={control}
        name="successorId"
        rules={{ required: 'Choose who takes over their staff.' }}
        title="New manager"
        options={options}
      />
    </ListSection>
  );
}
