import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { toggleElement } from '../../utils/collections';
import { formatIsoWeekday } from '../../utils/formatDates';
import { AppText, LabelledControl, OptionButton } from '../ui';
import { ALL_WEEKDAYS } from './assignmentValues';

export function WeekdayPicker({ value, error, onChange }) {
  return (
    <LabelledControl error={error}>
      <View role="group" aria-label="Days" style={styles.days}>
        {ALL_WEEKDAYS.map(weekday => {
          const label = formatIsoWeekday(weekday);
          const isSelected = value.includes(weekday);
          return (
            <OptionButton
              key={weekday}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange(toggleElement(value, weekday).sort())}
              style={styles.day}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'textMuted'}
                style={!isSelected && styles.skippedDay}>
                {label}
              </AppText>
            </OptionButton>
          );
        })}
      </View>
    </LabelledControl>
  );
}

const styles = StyleSheet.create({
  // The gap lets seven days fit on a phone that is 360 points wide.
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  day: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, maxWidth: 64 },
  skippedDay: { textDecorationLine: 'line-through' },
});
