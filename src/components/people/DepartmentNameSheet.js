import { useCreateEndpoint, useEndpoint } from '../../hooks/useEndpoint';
import { createRequiredRule } from '../../utils/formRules';
import { TextPromptSheet } from '../ui';

const NAME_INPUT = {
  name: 'name',
  label: 'Department name',
  rules: createRequiredRule('Enter a name.'),
};

/** Renames `department`, or creates one if there is none. */
export function DepartmentNameSheet({ department, onSaved, onClose }) {
  const createDepartment = useCreateEndpoint('createDepartment');
  const renameDepartment = useEndpoint('renameDepartment');

  async function saveName(name) {
    const savedDepartment = await (department
      ? renameDepartment({ id: department.id, name })
      : createDepartment({ name }));
    onSaved?.(savedDepartment);
  }

  return (
    <TextPromptSheet
      title={department ? 'Rename department' : 'New department'}
      input={NAME_INPUT}
      initialValue={department?.name}
      confirmLabel={department ? 'Save' : 'Create'}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
