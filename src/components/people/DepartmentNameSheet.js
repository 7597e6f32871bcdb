import { useCreateEndpoint, useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { createRequiredRule } from '../../utils/formRules';
import { TextPromptSheet } from '../ui';

const NAME_INPUT = {
  name: 'name',
  label: 'Department name',
  rules: createRequiredRule('Enter a name.'),
};

/** Renames `department`, or creates one if there is none. */
export function DepartmentNameSheet({ department, onCreated, onClose }) {
  const createDepartment = useCreateEndpoint(endpoints.createDepartment);
  const renameDepartment = useEndpoint(endpoints.renameDepartment);

  async function saveName(name) {
    if (department) {
      await renameDepartment({ departmentId: department.id, name });
    } else {
      const [newDepartment] = await createDepartment({ name });
      onCreated?.(newDepartment);
    }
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
