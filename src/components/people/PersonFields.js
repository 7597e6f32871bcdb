import { useWatch } from 'react-hook-form';

import { convertToOptions, ROLE_LABELS } from '../../config/labels';
import limits from '../../domain/limits.json';
import { hasAdminRole } from '../../domain/roles';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createRequiredRule } from '../../utils/formRules';
import { FormField, FormInput, ListSection, PickerRow, SegmentedInput } from '../ui';
import { DepartmentRow } from './DepartmentRow';
import { useManagerOptions } from './useManagerOptions';

const NONE_OPTION = { value: null, label: 'None' };
const ROLE_OPTIONS = convertToOptions(ROLE_LABELS);
const ROLE_HINTS = {
  employee: 'Fills in the tasks that are assigned to them.',
  manager: 'Also builds templates, and assigns and reviews their staff’s work.',
  admin: 'Manages everything and everyone in the organisation.',
};

/** The fields that adding and editing a person share. `children` follow the login. */
export function PersonFields({ control, userId, children }) {
  const isAdmin = hasAdminRole(useCurrentUser());
  const role = useWatch({ control, name: 'role' });
  const managerOptions = useManagerOptions(userId);
  return (
    <>
      <FormInput
        control={control}
        name="displayName"
        label="Name"
        rules={createRequiredRule('Enter their name.')}
        maxLength={limits.MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormInput
        control={control}
        name="login"
        label="Login"
        rules={createRequiredRule('Enter a login.')}
        maxLength={limits.MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      {children}
      {isAdmin && (
        <FormField
          component={SegmentedInput}
          control={control}
          name="role"
          label="Role"
          hint={ROLE_HINTS[role]}
          options={ROLE_OPTIONS}
        />
      )}
      <ListSection>
        <FormField component={DepartmentRow} control={control} name="departmentId" />
        <FormField
          component={PickerRow}
          control={control}
          name="managerId"
          title="Reports to"
          options={isAdmin ? [NONE_OPTION, ...managerOptions] : managerOptions}
        />
      </ListSection>
    </>
  );
}
