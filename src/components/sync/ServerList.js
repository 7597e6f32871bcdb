import { ActivityIndicator } from 'react-native-paper';

import { GroupedList } from '../ui';
import { QueryFallback } from './QueryFallback';
import { StaleDataAlert } from './StaleDataAlert';

/** A GroupedList for the result of useServerList, with its loading, error and offline states. */
export function ServerList({
  list,
  groups = [{ items: list.items }],
  header,
  emptyView,
  renderRow,
}) {
  return (
    <GroupedList
      groups={groups}
      renderRow={renderRow}
      header={
        <>
          <StaleDataAlert query={list} />
          {header}
        </>
      }
      footer={list.isFetchingNextPage && <ActivityIndicator aria-label="Loading more" />}
      emptyView={<QueryFallback query={list}>{emptyView}</QueryFallback>}
      onRefresh={list.refetch}
      onEndReached={list.loadNextPage}
    />
  );
}
