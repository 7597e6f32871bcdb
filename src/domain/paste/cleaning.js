// U+E000 to U+F8FF covers the Symbol and Wingdings bullets that Word puts on the clipboard.
const BULLET =
  /[•◦▪▫■□●○·‣⁃➢➤►☐☑☒✓✔✅❑\uE000-\uF8FF]\uFE0F?|\[[ xX]?\]|[-–—](?![\d.,])|[o+*](?=\s|$)/;
const BULLETS_PATTERN = new RegExp(`^(?:(?:${BULLET.source})\\s*)+`);
const LINK_PATTERN = /\[([^\]]+)\]\([^)]*\)/g;
const EMPHASIS_PATTERN =
  /(^|[\s(])(\*{1,3}|_{1,3}|`)([^\s*_`](?:.*?[^\s*_`])?)\2(?=$|[\s.,:;!?)])/g;
// Anything but ASCII punctuation, dashes, dots and box drawing.
const CONTENT_PATTERN = /[^\s!-/:-@[-`{-~–—…─═]/;

/** Unifies line ends and spaces, and drops the characters that nobody can see. */
export function normaliseText(text) {
  return text
    .replace(/\r+\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/[^\t\n -\uFFFF]|[\u200B\uFEFF]/g, '')
    .replace(/[^\S\t\n]/g, ' ');
}

export function removeBullets(text) {
  return text.replace(BULLETS_PATTERN, '');
}

/** Reduces Markdown's links and emphasis to their text, on one line. */
export function convertToPlainText(text) {
  return text
    .replace(LINK_PATTERN, '$1')
    .replace(EMPHASIS_PATTERN, '$1$3')
    .replace(/\s+/g, ' ')
    .trim();
}

export function hasContent(text) {
  return CONTENT_PATTERN.test(text);
}
