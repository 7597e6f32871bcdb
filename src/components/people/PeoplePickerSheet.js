import { useState } from 'react';

import { ROLE_LABELS } from '../../config/labels';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { joinDetails } from '../../utils/formatText';
import { QueryFallback } from '../sync/QueryFallback';
import {
  AppButton,
  NoMatchView,
  PaddedRow,
  SearchListSheet,
  SelectableRow,
  UserAvatar,
} from '../ui';

/** Picks active people from the user's scope. With `isSingle`, it closes after the first. */
export function PeoplePickerSheet({ initialPeople, isSingle, onChange, onClose }) {
  const [search, setSearch] = useState('');
  const [people, setPeople] = useState(initialPeople);
  const list = useServerList(endpoints.listUsers, {
    active: true,
    search: useDebouncedValue(search),
  });
  const isSelected = user => people.some(({ id }) => id === user.id);

  function togglePerson(user) {
    const otherPeople = isSingle ? [] : people.filter(({ id }) => id !== user.id);
    const newPeople = isSelected(user) ? otherPeople : [...otherPeople, user];
    setPeople(newPeople);
    onChange(newPeople);
    if (isSingle) {
      onClose();
    }
  }

  function clearSelection() {
    onChange([]);
    onClose();
  }

  return (
    <SearchListSheet
      title={isSingle ? 'Choose a person' : 'Choose people'}
      search={search}
      data={list.items}
      renderItem={({ item: user }) => (
        <SelectableRow
          role={isSingle ? 'radio' : 'checkbox'}
          title={user.displayName}
          subtitle={joinDetails(ROLE_LABELS[user.role], user.departmentName)}
          leading={<UserAvatar name={user.displayName} />}
          isSelected={isSelected(user)}
          onPress={() => togglePerson(user)}
        />
      )}
      keyExtractor={user => user.id}
      ListEmptyComponent={
        <PaddedRow>
          <QueryFallback query={list}>
            <NoMatchView />
          </QueryFallback>
        </PaddedRow>
      }
      footer={
        isSingle ? (
          <AppButton label="Show everyone" variant="secondary" onPress={clearSelection} />
        ) : (
          <AppButton
            label={joinDetails('Done', people.length > 0 && `${people.length} selected`)}
            onPress={onClose}
          />
        )
      }
      onEndReached={list.loadNextPage}
      onSearchChange={setSearch}
      onClose={onClose}
    />
  );
}
