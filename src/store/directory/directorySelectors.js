// The synced records that only managers hold.
import { createSelector } from '@reduxjs/toolkit';

import { hasAdminRole, hasManagerRole } from '../../domain/roles';
import { sortByText } from '../../utils/collections';
import { selectCurrentUser } from '../account/accountSlice';

/** @import { Department, Template, User } from '../../domain/types' */

/** @type {(state: object) => Template[]} */
export const selectTemplates = createSelector([state => state.records.templates], templates =>
  sortByText(Object.values(templates), template => template.name),
);

export const selectPublishedTemplates = createSelector([selectTemplates], templates =>
  templates.filter(template => template.status === 'published'),
);

export const selectStartableTemplates = createSelector(
  [selectPublishedTemplates, selectCurrentUser],
  (templates, user) =>
    templates.filter(
      ({ onDemand }) =>
        onDemand === 'everyone' || (onDemand === 'managers' && hasManagerRole(user)),
    ),
);

/** @returns {Template | undefined} */
export function selectTemplate(state, templateId) {
  return state.records.templates[templateId];
}

/** @type {(state: object) => Department[]} */
const selectDepartments = createSelector([state => state.records.departments], departments =>
  sortByText(Object.values(departments), department => department.name),
);

export const selectDepartmentOptions = createSelector([selectDepartments], departments =>
  departments.map(({ id, name }) => ({ value: id, label: name })),
);

/** @returns {Record<string, User>} */
export function selectUsersById(state) {
  return state.records.users;
}

/** @type {(state: object) => User[]} */
export const selectActiveUsers = createSelector([selectUsersById], users =>
  sortByText(
    Object.values(users).filter(user => user.active),
    user => user.displayName,
  ),
);

/** Null if the organisation has several active admins, or the phone holds no users. */
export const selectOnlyAdminId = createSelector([selectActiveUsers], users => {
  const admins = users.filter(hasAdminRole);
  return admins.length === 1 ? admins[0].id : null;
});
