import { parseISO } from 'date-fns';
import { useState } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';

import { useColors } from '../../theme';
import { formatDayAndMonth, formatShortWeekday } from '../../utils/formatDates';
import { formatDecimal } from '../../utils/formatNumbers';
import { DetailText } from '../ui';
import { ChartFrame, joinPoints } from './ChartFrame';
import { computeTrendLayout, PLOT } from './trendLayout';

const AXES = {
  week: { formatLabel: formatShortWeekday, labelInterval: 1, dotRadius: 3.5 },
  month: { formatLabel: formatDayAndMonth, labelInterval: 9, dotRadius: 2.5 },
  quarter: { formatLabel: formatDayAndMonth, labelInterval: 4, dotRadius: 3.5 },
};

function describeTrend(trend, formatLabel) {
  const descriptions = trend
    .filter(point => point.efficiency !== null)
    .map(point => `${formatLabel(parseISO(point.date))} ${formatDecimal(point.efficiency)}`);
  return `Efficiency trend: ${descriptions.join('; ')}`;
}

export function TrendChart({ trend, unit }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { formatLabel, labelInterval, dotRadius } = AXES[unit];
  const values = trend.map(({ efficiency }) => (efficiency === null ? null : Number(efficiency)));
  const { points, gridLines } = computeTrendLayout(values, width);
  const line = points.filter(({ y }) => y !== null);

  if (line.length === 0) {
    return (
      <DetailText>{`The trend appears once a task in this ${unit} is submitted or due.`}</DetailText>
    );
  }
  const baseline = [line.at(-1), line[0]].map(({ x }) => ({ x, y: PLOT.bottom }));
  const lineProps = { fill: 'none', stroke: colors.primary, strokeLinejoin: 'round' };
  return (
    <ChartFrame
      description={describeTrend(trend, formatLabel)}
      width={width}
      gridLines={gridLines}
      xLabels={points
        .map(({ x }, index) => ({ x, text: formatLabel(parseISO(trend[index].date)) }))
        .filter((_, index) => index % labelInterval === 0)}
      onResize={setWidth}>
      <Polygon
        points={joinPoints([...line, ...baseline])}
        fill={colors.primary}
        fillOpacity={0.12}
      />
      <Polyline points={joinPoints(line)} {...lineProps} strokeWidth={2.5} />
      {line.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={dotRadius}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={2}
        />
      ))}
    </ChartFrame>
  );
}
