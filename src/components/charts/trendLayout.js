// The geometry of TrendChart, in points.
export const CHART_HEIGHT = 150;
export const PLOT = { left: 32, right: 14, top: 8, bottom: CHART_HEIGHT - 26 };

const SCALE_STEP = 20;
const MAX_SCALE_FLOOR = 60;
const EDGE_INSET = 10;

/** @param {(number | null)[]} values one per interval, from 0 to 100 */
export function computeTrendLayout(values, width) {
  const lowestValue = Math.min(MAX_SCALE_FLOOR, ...values.filter(value => value !== null));
  const floor = Math.floor(lowestValue / SCALE_STEP) * SCALE_STEP;
  const getY = value => PLOT.bottom - ((value - floor) / (100 - floor)) * (PLOT.bottom - PLOT.top);
  const step = (width - PLOT.left - PLOT.right - 2 * EDGE_INSET) / (values.length - 1);
  const points = values.map((value, index) => ({
    x: PLOT.left + EDGE_INSET + index * step,
    y: value === null ? null : getY(value),
  }));
  return {
    points,
    gridLines: [floor, (floor + 100) / 2, 100].map(value => ({ value, y: getY(value) })),
  };
}
