import { useSelector } from 'react-redux';

import { selectCurrentUser } from '../store/accountSlice';

/** @returns {import('../services/api').components['schemas']['CurrentUserRead']} */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
