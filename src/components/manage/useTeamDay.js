import { useSelector } from 'react-redux';

import { hasManagerRole } from '../../domain/roles';
import { needsManager } from '../../domain/techRequests';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectTechRequests } from '../../store/techRequests/techRequestSelectors';

/** The manager's day from the server, with the waiting requests, which the phone holds. */
export function useTeamDay() {
  const now = useNow();
  const isManager = hasManagerRole(useCurrentUser());
  const query = useServerQuery(endpoints.readTeamDay, undefined, { skip: !isManager });
  const requests = useSelector(selectTechRequests).filter(request => needsManager(request, now));
  const { reviewCount = 0, flaggedShiftCount = 0 } = query.data ?? {};
  return { query, requests, waitingCount: reviewCount + flaggedShiftCount + requests.length };
}
