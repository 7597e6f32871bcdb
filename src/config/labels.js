// The words and icons for the API's enums. A `color` names a colour of the theme.

export const ROLE_LABELS = { employee: 'Employee', manager: 'Manager', admin: 'Admin' };

export const TASK_STATUSES = {
  assigned: { label: 'To do', color: 'neutral' },
  draft: { label: 'Draft', color: 'neutral' },
  submitted: { label: 'Submitted', color: 'info' },
  accepted: { label: 'Accepted', color: 'success' },
  returned: { label: 'Returned', color: 'error' },
};

export const REVIEW_DECISIONS = {
  accept: { verb: 'Accepted', icon: 'check-circle-outline', color: 'success' },
  return: { verb: 'Returned', icon: 'undo-variant', color: 'error' },
};

export const FREQUENCY_LABELS = {
  none: 'None',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const TECH_REQUEST_STATUSES = {
  new: { label: 'New', color: 'info' },
  in_progress: { label: 'In progress', color: 'warning' },
  done: { label: 'Done', color: 'success' },
  rejected: { label: 'Rejected', color: 'neutral' },
};

export const PRIORITIES = {
  low: { label: 'Low', color: 'neutral' },
  normal: { label: 'Normal', color: 'neutral' },
  high: { label: 'High', color: 'error' },
};

// The most urgent comes first.
export const CERTIFICATE_STATUSES = {
  expired: { label: 'Expired', color: 'error' },
  none: { label: 'Not certified', color: 'neutral' },
  expiring: { label: 'Expiring', color: 'warning' },
  valid: { label: 'Valid', color: 'success' },
};

export const CORRECTION_VERBS = { add: 'Added', correct: 'Corrected', void: 'Voided' };

export const RATING_LABELS = ['Very poor', 'Poor', 'Fair', 'Good', 'Excellent'];

export function convertToOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
