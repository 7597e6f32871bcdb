import { useSelector } from 'react-redux';

import { QueryFallback } from '../../components/sync/QueryFallback';
import { TechRequestView } from '../../components/techRequests/TechRequestView';
import { EmptyView, ScreenLayout, ScrollBody, StackHeader } from '../../components/ui';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectTechRequest } from '../../store/techRequests/techRequestSelectors';

export function TechRequestDetailScreen({ route }) {
  const { requestId } = route.params;
  const syncedRequest = useSelector(state => selectTechRequest(state, requestId));
  const isOnPhone = Boolean(syncedRequest);
  const query = useServerQuery(endpoints.readTechRequest, { requestId }, { skip: isOnPhone });
  const request = syncedRequest ?? query.data;

  if (request) {
    return <TechRequestView request={request} isOnPhone={isOnPhone} />;
  }
  return (
    <ScreenLayout header={<StackHeader title="Request" />}>
      <ScrollBody>
        {query.error?.status === 404 ? (
          <EmptyView
            icon="account-arrow-right-outline"
            title="This request is no longer yours"
            message="It has been given to someone else, or closed."
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </ScreenLayout>
  );
}
