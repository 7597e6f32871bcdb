import { isSameDay } from 'date-fns';
import { useState } from 'react';
import { Circle, Polyline, Rect } from 'react-native-svg';

import { useColors } from '../../theme';
import { formatQuantity } from '../../utils/formatAnswers';
import { formatClockTime, formatDayAndMonth } from '../../utils/formatDates';
import { formatDecimal } from '../../utils/formatNumbers';
import { ChartFrame, joinPoints } from './ChartFrame';
import { computeReadingLayout } from './readingLayout';
import { PLOT } from './trendLayout';

const MAX_DOTTED_POINT_COUNT = 40;
const EMPTY_LAYOUT = { gridLines: [], points: [], timeLabels: [] };

function describeReadings({ name, statistics, failedCount, unit }) {
  return statistics
    ? `${name}: ${formatDecimal(statistics.min)} to ${formatQuantity(statistics.max, unit)}, ${failedCount} out of range`
    : `${name}: no readings`;
}

export function ReadingChart({ item, readings }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const isDrawable = readings.length > 0 && width > 0;
  const { gridLines, band, points, timeLabels } = isDrawable
    ? computeReadingLayout(item, readings, width)
    : EMPTY_LAYOUT;
  const formatTime =
    isDrawable && isSameDay(readings[0].at, readings.at(-1).at)
      ? formatClockTime
      : formatDayAndMonth;
  const dots = points.filter(({ failed }) => failed || points.length <= MAX_DOTTED_POINT_COUNT);
  return (
    <ChartFrame
      description={describeReadings(item)}
      width={width}
      gridLines={gridLines}
      xLabels={timeLabels.map(({ time, x }) => ({ text: formatTime(time), x }))}
      onResize={setWidth}>
      {band && (
        <Rect
          x={PLOT.left}
          y={band.top}
          width={width - PLOT.left}
          height={band.bottom - band.top}
          fill={colors.success}
          fillOpacity={0.16}
        />
      )}
      {isDrawable && (
        <Polyline
          points={joinPoints(points)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      {dots.map(({ x, y, failed }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={failed ? 4.5 : 2.5}
          fill={failed ? colors.error : colors.primary}
        />
      ))}
    </ChartFrame>
  );
}
