import { useSelector } from 'react-redux';

import { selectCurrentUser } from '../store/account/accountSlice';

/** @import { CurrentUser } from '../domain/types' */

/** @returns {CurrentUser} */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
