import { useState } from 'react';
import { useSelector } from 'react-redux';

import { FirstSyncFallback } from '../../components/sync/FirstSyncFallback';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { TechRequestRow } from '../../components/techRequests/TechRequestRow';
import {
  EmptyView,
  FloatingButton,
  FloatingButtonClearance,
  GroupedList,
  ScreenLayout,
  SegmentedTabs,
  TabHeader,
} from '../../components/ui';
import { TECH_REQUEST_STATUSES } from '../../config/labels';
import { sortTechRequests } from '../../domain/techRequests';
import { useRuntime } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { selectTechRequests } from '../../store/techRequests/techRequestSelectors';

const EMPTY_TABS = {
  new: {
    title: 'No new requests',
    message: 'If something is broken, raise a request and a manager will see it.',
  },
  in_progress: {
    title: 'Nothing in progress',
    message: 'A request moves here when someone starts on it.',
  },
  done: {
    title: 'Nothing done yet',
    message: 'Requests finished in the last 30 days appear here.',
  },
  rejected: {
    title: 'Nothing rejected',
    message: 'Requests rejected in the last 30 days appear here.',
  },
};

export function TechRequestsScreen({ navigation }) {
  const now = useNow();
  const { requestSync } = useRuntime();
  const requests = useSelector(selectTechRequests);
  const [status, setStatus] = useState('new');
  const filterByStatus = value => requests.filter(request => request.status === value);
  const tabs = Object.entries(TECH_REQUEST_STATUSES).map(([value, { label }]) => ({
    value,
    label,
    count: filterByStatus(value).length,
  }));

  return (
    <ScreenLayout
      isTab
      header={<TabHeader title="Requests" subtitle="Repairs and findings" />}
      toolbar={<SegmentedTabs label="Status" options={tabs} value={status} onChange={setStatus} />}>
      <GroupedList
        key={status}
        groups={[{ items: sortTechRequests(filterByStatus(status)) }]}
        renderRow={request => <TechRequestRow request={request} now={now} />}
        header={<SyncBanner />}
        footer={<FloatingButtonClearance />}
        emptyView={
          <FirstSyncFallback>
            <EmptyView icon="wrench-outline" {...EMPTY_TABS[status]} />
          </FirstSyncFallback>
        }
        onRefresh={requestSync}
      />
      <FloatingButton
        label="New request"
        onPress={() => navigation.navigate('TechRequestEditor')}
      />
    </ScreenLayout>
  );
}
