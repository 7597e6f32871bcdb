import { NOW } from '../../../dev/testing/records';
import { computeReadingLayout } from './readingLayout';

const buildReading = value => ({ at: NOW, min: value, max: value, failed: false });

test('the scale covers the range and every reading in round steps', () => {
  const { gridLines } = computeReadingLayout({ min: '1', max: '5' }, [buildReading('14')], 300);

  expect(gridLines.map(({ value }) => value)).toEqual([0, 5, 10, 15]);
});

test('a single reading without a range has a finite position', () => {
  const [{ x, y }] = computeReadingLayout(
    { min: null, max: null },
    [buildReading('0')],
    300,
  ).points;

  expect([x, y].every(Number.isFinite)).toBe(true);
});
