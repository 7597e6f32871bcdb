import { useState } from 'react';

import { ServerList } from '../../components/sync/ServerList';
import {
  AppButton,
  EmptyView,
  ListRow,
  NoMatchView,
  ScreenLayout,
  SearchInput,
  SegmentedTabs,
  StackHeader,
  UserAvatar,
} from '../../components/ui';
import { ROLE_LABELS } from '../../config/labels';
import { hasManagerRole } from '../../domain/roles';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { joinDetails } from '../../utils/formatText';

const TABS = [
  { value: true, label: 'Active' },
  { value: false, label: 'Inactive' },
];
const NO_STAFF = {
  icon: 'account-multiple-outline',
  title: 'No staff yet',
  message: 'Add a person, and give them their login and temporary password.',
};
const NO_INACTIVE_PEOPLE = {
  icon: 'account-off-outline',
  title: 'Nobody is inactive',
  message: 'People that you deactivate appear here, and can be reactivated.',
};

export function PeopleScreen({ navigation }) {
  const [active, setActive] = useState(true);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const list = useServerList(endpoints.listUsers, { relation: 'staff', active, search });

  return (
    <ScreenLayout
      header={<StackHeader title="People" />}
      toolbar={
        <>
          <SegmentedTabs label="Status" options={TABS} value={active} onChange={setActive} />
          <SearchInput value={searchText} onChange={setSearchText} />
        </>
      }
      footer={
        <AppButton
          label="Add a person"
          icon="plus"
          onPress={() => navigation.navigate('NewPerson')}
        />
      }>
      <ServerList
        list={list}
        renderRow={user => (
          <ListRow
            title={user.displayName}
            subtitle={joinDetails(
              user.login,
              hasManagerRole(user) && ROLE_LABELS[user.role],
              user.departmentName,
            )}
            leading={<UserAvatar name={user.displayName} />}
            onPress={user.canEdit ? () => navigation.navigate('Person', { user }) : undefined}
          />
        )}
        emptyView={
          search ? <NoMatchView /> : <EmptyView {...(active ? NO_STAFF : NO_INACTIVE_PEOPLE)} />
        }
      />
    </ScreenLayout>
  );
}
