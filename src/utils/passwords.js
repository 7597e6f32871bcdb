// Omits the characters that are easily confused when read aloud or copied: 0, o, 1, i and l.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const CHARACTER_COUNT = 12;
const GROUP_PATTERN = /.{4}/g;

export function generateTemporaryPassword() {
  // On phones, index.js installs getRandomValues.
  const randomValues = globalThis.crypto.getRandomValues(new Uint32Array(CHARACTER_COUNT));
  const characters = Array.from(randomValues, value => ALPHABET[value % ALPHABET.length]);
  return characters.join('').match(GROUP_PATTERN).join('-');
}
