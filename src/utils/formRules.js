// Validation rules for react-hook-form. The limits come from the server.
import { hasText } from '../domain/answers';
import limits from '../domain/limits.json';

export function createRequiredRule(message) {
  return { validate: value => hasText(value) || message };
}

function validateNewPassword(password) {
  if (Array.from(password).length < limits.MIN_PASSWORD_LENGTH) {
    return `Use at least ${limits.MIN_PASSWORD_LENGTH} characters.`;
  }
  const byteCount = new TextEncoder().encode(password).length;
  return (
    byteCount <= limits.MAX_PASSWORD_BYTES ||
    `Use at most ${limits.MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`
  );
}

export const NEW_PASSWORD_RULES = { validate: validateNewPassword };
