import { parseISO } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { fontFamilies, useColors } from '../../theme';
import { formatDayAndMonth, formatShortWeekday } from '../../utils/formatDates';
import { formatDecimal } from '../../utils/formatNumbers';
import { DetailText } from '../ui';
import { CHART_HEIGHT, computeTrendLayout, PLOT } from './trendLayout';

const AXES = {
  week: { formatLabel: formatShortWeekday, labelInterval: 1, dotRadius: 3.5 },
  month: { formatLabel: formatDayAndMonth, labelInterval: 9, dotRadius: 2.5 },
  quarter: { formatLabel: formatDayAndMonth, labelInterval: 4, dotRadius: 3.5 },
};

const joinPoints = points => points.map(({ x, y }) => `${x},${y}`).join(' ');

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
  const labelProps = { fill: colors.textMuted, fontFamily: fontFamilies.regular, fontSize: 11 };

  if (line.length === 0) {
    return (
      <DetailText>{`The trend appears once a task in this ${unit} is submitted or due.`}</DetailText>
    );
  }
  const baseline = [line.at(-1), line[0]].map(({ x }) => ({ x, y: PLOT.bottom }));
  const lineProps = { fill: 'none', stroke: colors.primary, strokeLinejoin: 'round' };
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend, formatLabel)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        {gridLines.map(({ value, y }) => (
          <G key={value}>
            <Line x1={PLOT.left} x2={width} y1={y} y2={y} stroke={colors.border} />
            <SvgText x={PLOT.left - 8} y={y + 4} textAnchor="end" {...labelProps}>
              {value}
            </SvgText>
          </G>
        ))}
        <Polygon
          points={joinPoints([...line, ...baseline])}
          fill={colors.primary}
          fillOpacity={0.12}
        />
        <Polyline points={joinPoints(line)} {...lineProps} strokeWidth={2.5} />
        {points.map(({ x, y }, index) => (
          <G key={trend[index].date}>
            {y !== null && (
              <Circle
                cx={x}
                cy={y}
                r={dotRadius}
                fill={colors.surface}
                stroke={colors.primary}
                strokeWidth={2}
              />
            )}
            {index % labelInterval === 0 && (
              <SvgText x={x} y={CHART_HEIGHT - 4} textAnchor="middle" {...labelProps}>
                {formatLabel(parseISO(trend[index].date))}
              </SvgText>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
