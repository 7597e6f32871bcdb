// "10.00 Check the toilets" and "E. Coli swab" only look numbered. A list's numbers run in sequence.

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv'.split(' ');
const DIGITS_PATTERN = /^\(?(\d{1,3}(?:\.[1-9]\d?)*)(\)|\.(?!\d)| ?[-–:](?=\s)|(?=\s|$))\s*/;
const LETTERS_PATTERN = /^\(?([a-z]{1,4})(\)|\.(?=\s))\s*/i;

/** Lists the ways in which the start of `text` could be a number. "2.1" has the path [2, 1]. */
function listCandidates(text) {
  const digits = DIGITS_PATTERN.exec(text);
  if (digits) {
    const [prefix, number, punctuation] = digits;
    return [
      {
        style: 'digits',
        path: number.split('.').map(Number),
        prefix,
        isPunctuated: /[.)]/.test(punctuation),
      },
    ];
  }
  const [prefix, letters = ''] = LETTERS_PATTERN.exec(text) ?? [];
  const letterCase = letters === letters.toLowerCase() ? 'lower' : 'upper';
  return Object.entries({ alphabet: LETTERS, roman: ROMAN_NUMERALS })
    .map(([name, symbols]) => ({
      style: `${letterCase} ${name}`,
      path: [symbols.indexOf(letters.toLowerCase()) + 1],
      prefix,
    }))
    .filter(({ path }) => path[0] > 0);
}

/** 2 follows 1 and 1.3, 1.1 follows 1, and 2.1 follows 1.3. */
function isSuccessor(path, previousPath) {
  const level = path.findIndex((number, index) => number !== previousPath[index]);
  return (
    level >= 0 &&
    path[level] === (previousPath[level] ?? 0) + 1 &&
    path.slice(level + 1).every(number => number === 1)
  );
}

function continuesSequence(candidate, previous) {
  const isPunctuated = candidate.isPunctuated && previous.isPunctuated;
  const skipsDeletedLines =
    isPunctuated && previous.isConfirmed && candidate.path[0] > previous.path[0];
  return skipsDeletedLines || isSuccessor(candidate.path, previous.path);
}

/** Returns {text, path} for each of `texts`. A text that keeps its start has no path. */
export function removeNumbering(texts) {
  const candidateLists = texts.map(listCandidates);
  // Nested lists interleave, so several sequences of one style can be open at once.
  let sequenceEnds = [];
  for (const candidate of candidateLists.flat()) {
    const previous = sequenceEnds.find(
      end => end.style === candidate.style && continuesSequence(candidate, end),
    );
    const isFirst = candidate.path.at(-1) === 1;
    candidate.isConfirmed = Boolean(previous) || (isFirst && candidate.isPunctuated);
    if (previous) {
      previous.isConfirmed = true;
    }
    if (previous || isFirst || candidate.isPunctuated) {
      sequenceEnds = [candidate, ...sequenceEnds.filter(end => end !== previous)];
    }
  }
  return texts.map((text, index) => {
    const { prefix = '', path } =
      candidateLists[index].find(({ isConfirmed }) => isConfirmed) ?? {};
    return { text: text.slice(prefix.length), path };
  });
}
