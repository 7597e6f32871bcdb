import { ServerList } from '../../components/sync/ServerList';
import {
  AppButton,
  ConfirmSheet,
  EmptyView,
  IconTile,
  ListRow,
  MenuSheet,
  ScreenLayout,
  StackHeader,
  TextPromptSheet,
} from '../../components/ui';
import { useOpenSheet } from '../../hooks/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useCreateEndpoint, useEndpoint } from '../../hooks/useEndpoint';
import { useServerList } from '../../hooks/useServerQuery';
import { formatPeopleCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { createRequiredRule } from '../../utils/formRules';

const NAME_INPUT = {
  name: 'name',
  label: 'Department name',
  rules: createRequiredRule('Enter a name.'),
};

function describeMembers({ memberCount, activeCount }) {
  return joinDetails(
    formatPeopleCount(activeCount),
    memberCount > activeCount && `${memberCount - activeCount} inactive`,
  );
}

export function DepartmentsScreen() {
  const openSheet = useOpenSheet();
  const isAdmin = useCurrentUser().role === 'admin';
  const list = useServerList('listDepartments');
  const createDepartment = useCreateEndpoint('createDepartment');
  const renameDepartment = useEndpoint('renameDepartment');
  const deleteDepartment = useEndpoint('deleteDepartment');

  function promptForNewDepartment() {
    openSheet(TextPromptSheet, {
      title: 'New department',
      input: NAME_INPUT,
      confirmLabel: 'Create',
      onSubmit: name => createDepartment({ name }),
    });
  }

  function promptForRename({ id, name }) {
    openSheet(TextPromptSheet, {
      title: 'Rename department',
      input: NAME_INPUT,
      initialValue: name,
      confirmLabel: 'Save',
      onSubmit: newName => renameDepartment({ id, name: newName }),
    });
  }

  function confirmDeletion({ id, name, memberCount }) {
    openSheet(ConfirmSheet, {
      title: `Delete “${name}”?`,
      message:
        memberCount > 0
          ? `It still has ${formatPeopleCount(memberCount)}. Move them to another department first.`
          : 'Any schedules for it end. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      disabled: memberCount > 0,
      onConfirm: () => deleteDepartment(id),
    });
  }

  function openMenu(department) {
    openSheet(MenuSheet, {
      title: department.name,
      actions: [
        { label: 'Rename', icon: 'pencil-outline', onPress: () => promptForRename(department) },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => confirmDeletion(department),
        },
      ],
    });
  }

  return (
    <ScreenLayout
      header={<StackHeader title="Departments" />}
      footer={<AppButton label="New department" icon="plus" onPress={promptForNewDepartment} />}>
      <ServerList
        list={list}
        renderRow={department => (
          <ListRow
            title={department.name}
            subtitle={describeMembers(department)}
            leading={<IconTile icon="office-building-outline" />}
            onPress={isAdmin ? () => openMenu(department) : undefined}
          />
        )}
        emptyView={
          <EmptyView
            icon="office-building-outline"
            title="No departments yet"
            message="Group people into departments, so that you can assign a task to all of them at once."
          />
        }
      />
    </ScreenLayout>
  );
}
