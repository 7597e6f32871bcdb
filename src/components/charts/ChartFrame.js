import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { fontFamilies, useColors } from '../../theme';
import { formatDecimal } from '../../utils/formatNumbers';
import { CHART_HEIGHT, PLOT } from './trendLayout';

export function joinPoints(points) {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** The grid and the axis labels of a chart, around `children`. It reports its width to `onResize`. */
export function ChartFrame({ description, width, gridLines, xLabels, onResize, children }) {
  const colors = useColors();
  const labelProps = { fill: colors.textMuted, fontFamily: fontFamilies.regular, fontSize: 11 };
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => onResize(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        {gridLines.map(({ value, y }) => (
          <G key={value}>
            <Line x1={PLOT.left} x2={width} y1={y} y2={y} stroke={colors.border} />
            <SvgText x={0} y={y + 4} {...labelProps}>
              {formatDecimal(String(value))}
            </SvgText>
          </G>
        ))}
        {xLabels.map(({ text, x }, index) => (
          <SvgText key={index} x={x} y={CHART_HEIGHT - 4} textAnchor="middle" {...labelProps}>
            {text}
          </SvgText>
        ))}
        {children}
      </Svg>
    </View>
  );
}
