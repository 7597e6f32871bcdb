import { computeTrendLayout, PLOT } from './trendLayout';

test('0 and 100 lie on the edges of the plot', () => {
  expect(computeTrendLayout([0, 100], 300).points.map(point => point.y)).toEqual([
    PLOT.bottom,
    PLOT.top,
  ]);
});
