import { useSelector } from 'react-redux';

import { ROLE_LABELS } from '../../config/labels';
import { hasAdminRole, hasManagerRole } from '../../domain/roles';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectActiveUsers, selectUsersById } from '../../store/directory/directorySelectors';
import { UserAvatar } from '../ui';

function listChainIds(user, usersById) {
  const chainIds = new Set();
  for (
    let member = user;
    member && !chainIds.has(member.id);
    member = usersById[member.managerId]
  ) {
    chainIds.add(member.id);
  }
  return chainIds;
}

/** The managers to whom the current user may assign staff, as picker options. */
export function useManagerOptions(excludedUserId) {
  const currentUser = useCurrentUser();
  const usersById = useSelector(selectUsersById);
  return useSelector(selectActiveUsers)
    .filter(user => hasManagerRole(user) && user.id !== excludedUserId)
    .filter(user => hasAdminRole(currentUser) || listChainIds(user, usersById).has(currentUser.id))
    .map(user => ({
      value: user.id,
      label: user.displayName,
      subtitle: ROLE_LABELS[user.role],
      leading: <UserAvatar name={user.displayName} />,
    }));
}
