// What users read for each of the API's error codes. The server's own messages are never shown.
import limits from '../domain/limits.json';

const ERROR_MESSAGES = {
  network_error: 'No connection to the server. Try again when you are back online.',
  invalid_credentials: 'Wrong login or password',
  account_inactive: 'Account inactive — contact your manager',
  unauthenticated: 'You were signed out. Sign in again to continue.',
  update_required: 'Update Tickwell. This version is too old for your organisation’s server.',
  too_many_attempts: 'Too many attempts. Wait 15 minutes, or ask your manager for a new password.',
  forbidden: 'You are not allowed to do this.',
  own_test_open:
    'This test is assigned to you too. Take it first, then you can see other people’s answers.',
  not_found: 'This no longer exists, or you no longer have access to it.',
  stale_revision: 'Someone changed this in the meantime. Check the latest version and try again.',
  already_saved:
    'Your first attempt was saved after all, without these changes. Go back to find and change it.',
  last_admin: 'This is the only admin. Make someone else an admin first.',
  department_not_empty: 'Move its people to another department first, inactive ones too.',
  template_status_conflict: 'This template is archived. Restore it first.',
  task_accepted: 'This task has been accepted, so its answers can no longer change.',
  task_submitted: 'This task has already been submitted.',
  task_not_submitted: 'This task has already been reviewed.',
  request_withdrawn:
    'This request is no longer yours. It has been given to someone else, or closed.',
  shift_closed:
    'This shift has already ended. If its end is wrong, ask your manager to correct it.',
  shift_corrected: 'A manager has corrected this shift. If its times are wrong, tell them.',
  payload_too_large: 'This is too large to send.',
  service_unavailable: 'The server has a problem. Try again in a moment.',
  storage_unavailable:
    'Tickwell could not use this phone’s storage. Free some space, or update the app.',
  photo_replaced:
    'The server no longer lists this photo. Retry adds it back, if the form is still open.',
  photo_file_missing: 'A photo is no longer on this phone.',
};

const FIELD_MESSAGES = {
  required: 'Fill in this field.',
  string_too_short: 'This is too short.',
  string_too_long: 'This is too long.',
  login_taken: 'This login is already in use.',
  unknown_department: 'This department has been deleted. Choose another.',
  name_taken: 'A department with this name already exists.',
  wrong_password: 'This is not your current password.',
  password_unchanged: 'Choose a password that differs from the current one.',
  password_too_long: 'This password is too long.',
  manager_cycle: 'This manager reports to the person you are editing.',
  not_a_manager: 'Choose an active manager or admin.',
  successor_required: 'Choose who takes over their staff.',
  no_assignees: 'Choose at least one active person.',
  too_many_assignees: `Choose at most ${limits.MAX_ASSIGNEE_COUNT} people.`,
  own_test: 'You cannot assign this test to yourself. Ask its author or an admin.',
  retake_open: 'A retake is already assigned. Move its deadline under Team tasks instead.',
  grades_required: 'Grade every answer under “To grade” first.',
  no_items: 'Add at least one item.',
  type_fixed: 'The type cannot change once the template is published.',
  end_before_start: 'The end must be after the start.',
  in_future: 'This time has not come yet.',
  break_too_long: 'The breaks are longer than the shift.',
  shift_overlap: 'This overlaps another of their shifts. Correct that one first.',
  not_an_image: 'A photo could not be read as an image.',
  too_many_photos: `With other people’s, this has over ${limits.MAX_MERGED_PHOTO_COUNT} photos. Remove some.`,
  too_many_pixels: 'A photo is too large.',
};

export const TEMPLATE_MESSAGES = {
  no_name: 'Give the template a name.',
  no_items: 'Add at least one item before you publish.',
  no_points: 'A test needs at least one question with points.',
  no_answer_key: 'Needs a correct answer',
  duplicate_options: 'Two of its options are the same',
  invalid_condition: 'Choose when to ask this',
  invalid_terms: 'Choose earlier numbers to add up',
  kind_not_allowed: 'Needs another kind of answer',
};

export const NUMBER_MESSAGES = {
  not_a_number: 'Enter only the number, without letters or symbols.',
  group_separator: 'Leave out thousands separators and spaces.',
  ambiguous_separator: `This can be read in two ways. Write thousands like 1200, and decimals like ${(1.2).toLocaleString()}.`,
  too_many_decimals: `Use at most ${limits.MAX_NUMBER_DECIMALS} decimal places.`,
  too_many_money_decimals: `Money has at most ${limits.MONEY_DECIMALS} decimal places.`,
  too_many_digits: `Use at most ${limits.MAX_INTEGER_DIGITS} digits before the decimals.`,
};

export function getFieldMessage(fieldError) {
  if (fieldError.path === 'email') {
    return 'Enter an address such as name@example.com.';
  }
  return FIELD_MESSAGES[fieldError.code] ?? 'This value was not accepted. Check it and try again.';
}

export function getErrorMessage(error) {
  if (error.fields?.length > 0) {
    return getFieldMessage(error.fields[0]);
  }
  return ERROR_MESSAGES[error.code] ?? 'Something went wrong. Try again.';
}
