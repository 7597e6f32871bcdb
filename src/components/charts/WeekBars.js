import { isSameDay } from 'date-fns';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { formatNarrowWeekday, formatWeekday } from '../../utils/formatDates';
import { formatMinutes } from '../../utils/formatDurations';
import { AppText, DetailText } from '../ui';

const MAX_BAR_HEIGHT = 60;
const MIN_SCALE_MINUTES = 8 * 60;

/** @param {{days: {date: Date, minuteCount: number}[]}} props */
export function WeekBars({ days, now }) {
  const styles = useStyles();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(day => day.minuteCount));
  const description = days
    .map(day => `${formatWeekday(day.date)} ${formatMinutes(day.minuteCount)}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={`Hours per day: ${description}`} style={styles.chart}>
      {days.map(({ date, minuteCount }) => (
        <View key={date.getDay()} style={styles.day}>
          {minuteCount > 0 && (
            <DetailText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
              {formatMinutes(minuteCount)}
            </DetailText>
          )}
          <View
            style={[
              styles.bar,
              minuteCount > 0 && styles.filledBar,
              { height: (minuteCount / scaleMinutes) * MAX_BAR_HEIGHT },
            ]}
          />
          <AppText
            {...(isSameDay(date, now)
              ? { variant: 'label', color: 'primary' }
              : { variant: 'detail', color: 'textSecondary' })}>
            {formatNarrowWeekday(date)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '74%',
    minHeight: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.fill,
  },
  filledBar: { backgroundColor: colors.primary },
}));
