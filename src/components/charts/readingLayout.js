import { PLOT } from './trendLayout';

// The geometry of ReadingChart, in points.
const LEFT = 44;
const EDGE_INSET = 22;
const MAX_TICK_COUNT = 4;

function listTicks(lowest, highest) {
  const roughStep = (highest - lowest || 1) / (MAX_TICK_COUNT - 1);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].find(factor => factor * magnitude >= roughStep) * magnitude;
  const firstIndex = Math.floor(lowest / step);
  const length = Math.max(2, Math.ceil(highest / step) - firstIndex + 1);
  return Array.from({ length }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** `readings` is not empty, and in time order. `band` is the allowed range, if there is one. */
export function computeReadingLayout({ min, max }, readings, width) {
  const values = [min, max, ...readings.flatMap(reading => [reading.min, reading.max])]
    .filter(value => value !== null)
    .map(Number);
  const ticks = listTicks(Math.min(...values), Math.max(...values));
  const [lowest, highest] = [ticks[0], ticks.at(-1)];
  const getY = value =>
    PLOT.bottom - ((value - lowest) / (highest - lowest)) * (PLOT.bottom - PLOT.top);
  const [startTime, endTime] = [readings[0], readings.at(-1)].map(({ at }) => Date.parse(at));
  const getFraction = time =>
    endTime === startTime ? 0.5 : (time - startTime) / (endTime - startTime);
  const getX = time => LEFT + getFraction(time) * (width - LEFT - EDGE_INSET);
  return {
    gridLines: ticks.map(value => ({ value, y: getY(value) })),
    band: (min ?? max) !== null && { top: getY(max ?? highest), bottom: getY(min ?? lowest) },
    points: readings.flatMap(reading =>
      [...new Set([reading.min, reading.max])].map(value => ({
        x: getX(Date.parse(reading.at)),
        y: getY(value),
        failed: reading.failed,
      })),
    ),
    timeLabels: [...new Set([startTime, (startTime + endTime) / 2, endTime])].map(time => ({
      time,
      x: getX(time),
    })),
  };
}
