import { DepartmentNameSheet } from '../../components/people/DepartmentNameSheet';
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
} from '../../components/ui';
import { hasAdminRole } from '../../domain/roles';
import { useOpenSheet } from '../../hooks/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useEndpoint } from '../../hooks/useEndpoint';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatPeopleCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

function describeMembers({ memberCount, activeCount }) {
  return joinDetails(
    formatPeopleCount(activeCount),
    memberCount > activeCount && `${memberCount - activeCount} inactive`,
  );
}

export function DepartmentsScreen() {
  const openSheet = useOpenSheet();
  const isAdmin = hasAdminRole(useCurrentUser());
  const list = useServerList(endpoints.listDepartments);
  const deleteDepartment = useEndpoint(endpoints.deleteDepartment);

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
      onConfirm: () => deleteDepartment({ departmentId: id }),
    });
  }

  function openMenu(department) {
    openSheet(MenuSheet, {
      title: department.name,
      actions: [
        {
          label: 'Rename',
          icon: 'pencil-outline',
          onPress: () => openSheet(DepartmentNameSheet, { department }),
        },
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
      footer={
        <AppButton
          label="New department"
          icon="plus"
          onPress={() => openSheet(DepartmentNameSheet)}
        />
      }>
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
