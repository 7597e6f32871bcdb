import fc from 'fast-check';

import { buildAnswer, buildItem } from '../../dev/testing/records';
import validationCases from '../../server/tests/cases/answer_validation.json';
import scoringCases from '../../server/tests/cases/scoring.json';
import { findAnswerError } from './answerValidation';
import { computeProgress, scoreForm } from './scoring';

function buildForm(entries) {
  const expandedEntries = entries.flatMap(entry => Array(entry.count ?? 1).fill(entry));
  const items = expandedEntries.map(entry => buildItem(entry.item));
  return [items, items.map((item, index) => buildAnswer(item, expandedEntries[index].answer))];
}

test.each(scoringCases)('scoring: $name', ({ entries, passThreshold, isExamination, expected }) => {
  expect(scoreForm(...buildForm(entries), passThreshold, { isExamination })).toEqual(expected);
});

test.each(validationCases)('validation: $name', ({ expected, isPhotoAccessDenied, ...entry }) => {
  const [[item], [answer]] = buildForm([entry]);

  expect(findAnswerError(item, answer, { isPhotoAccessDenied })).toBe(expected);
});

test('a comment does not replace a photo while the camera is available', () => {
  const item = buildItem({ evidenceOnFail: 'photo' });
  const answer = buildAnswer(item, { value: 'no', comment: 'Torn' });

  expect(findAnswerError(item, answer, { isPhotoAccessDenied: false })).toBe('photo_required');
});

test('the running score covers the answered items only', () => {
  const form = buildForm([
    { item: { points: 5 }, answer: { value: 'yes' } },
    { item: { points: 5 } },
  ]);

  expect(computeProgress(...form).runningScorePct).toBe('100.0');
});

test('the score of any ratings equals their ratio, rounded half up in integer arithmetic', () => {
  const ratings = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 1000 }), fc.integer({ min: 1, max: 5 })),
    { minLength: 1 },
  );
  const property = fc.property(ratings, pairs => {
    const earnedFifths = pairs.reduce((sum, [points, rating]) => sum + points * rating, 0);
    const possibleFifths = pairs.reduce((sum, [points]) => sum + points * 5, 0);
    const expectedTenths = Math.floor(
      (earnedFifths * 2000 + possibleFifths) / (possibleFifths * 2),
    );
    const form = buildForm(
      pairs.map(([points, rating]) => ({
        item: { kind: 'score5', points },
        answer: { value: String(rating) },
      })),
    );

    expect(scoreForm(...form).scorePct).toBe((expectedTenths / 10).toFixed(1));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
