import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppIcon, AppText, OptionButton } from '../ui';

const SELECTED_ICONS = {
  primary: 'radiobox-marked',
  success: 'check-circle',
  error: 'close-circle',
};

export function ChoiceControl({ item, value, color, onChange }) {
  return (
    <View role="radiogroup" aria-label={item.text} style={styles.options}>
      {item.options.map((option, index) => {
        const isSelected = value === String(index);
        return (
          <OptionButton
            key={index}
            label={option}
            isSelected={isSelected}
            color={color}
            onPress={() => onChange(String(index))}
            style={styles.option}>
            <AppIcon
              name={isSelected ? SELECTED_ICONS[color] : 'radiobox-blank'}
              color={isSelected ? color : 'textMuted'}
            />
            <AppText style={styles.label}>{option}</AppText>
          </OptionButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { gap: 10, padding: spacing.md },
  label: { flex: 1 },
});
