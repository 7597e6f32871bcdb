import { useSelector } from 'react-redux';

import { SyncBanner } from '../../components/sync/SyncBanner';
import { TechRequestRow } from '../../components/techRequests/TechRequestRow';
import { EmptyView, GroupedList, ScreenLayout, StackHeader } from '../../components/ui';
import { needsAssignee, needsManager, sortTechRequests } from '../../domain/techRequests';
import { useNow } from '../../hooks/useNow';
import { selectTechRequests } from '../../store/techRequests/techRequestSelectors';

export function WaitingTechRequestsScreen() {
  const now = useNow();
  const requests = sortTechRequests(useSelector(selectTechRequests)).filter(request =>
    needsManager(request, now),
  );
  return (
    <ScreenLayout header={<StackHeader title="Requests that need you" />}>
      <GroupedList
        groups={[
          { title: 'To assign', items: requests.filter(needsAssignee) },
          { title: 'Overdue', items: requests.filter(request => !needsAssignee(request)) },
        ]}
        renderRow={request => <TechRequestRow request={request} now={now} />}
        header={<SyncBanner />}
        emptyView={
          <EmptyView
            icon="check-all"
            title="All in hand"
            message="Every open request has someone, and none is overdue."
          />
        }
      />
    </ScreenLayout>
  );
}
