/** @import { User } from './types' */

/**
 * True for admins too: an admin is a manager of the whole organisation.
 *
 * @param {User} user
 */
export function hasManagerRole(user) {
  return user.role !== 'employee';
}

/** @param {User} user */
export function hasAdminRole(user) {
  return user.role === 'admin';
}
