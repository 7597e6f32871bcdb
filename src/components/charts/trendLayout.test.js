import { computeTrendLayout, PLOT } from './trendLayout';

test.each([
  ['no point', [null, null], []],
  ['one point', [null, 80], [1]],
  ['a gap', [80, 90, null, 70], [2, 1]],
])('%s gives one run per unbroken stretch', (_, values, expectedLengths) => {
  expect(computeTrendLayout(values, 300).runs.map(run => run.length)).toEqual(expectedLengths);
});

test('0 and 100 lie on the edges of the plot', () => {
  expect(computeTrendLayout([0, 100], 300).points.map(point => point.y)).toEqual([
    PLOT.bottom,
    PLOT.top,
  ]);
});
