import { StyleSheet, View } from 'react-native';

import { formatIndexes, getItemKind, parseIndexes } from '../../domain/itemKinds';
import { spacing } from '../../theme';
import { toggleElement } from '../../utils/collections';
import { AppIcon, AppText, OptionButton } from '../ui';

const SELECTED_ICONS = {
  primary: 'radiobox-marked',
  success: 'check-circle',
  error: 'close-circle',
};

export function ChoiceControl({ item, value, color, onChange }) {
  const { allowsSeveralOptions } = getItemKind(item);
  const selectedIndexes = parseIndexes(value);
  const [selectedIcon, blankIcon] = allowsSeveralOptions
    ? ['checkbox-marked', 'checkbox-blank-outline']
    : [SELECTED_ICONS[color], 'radiobox-blank'];
  const selectOption = index =>
    onChange(
      formatIndexes(allowsSeveralOptions ? toggleElement(selectedIndexes, index) : [index]) || null,
    );

  return (
    <View
      role={allowsSeveralOptions ? 'group' : 'radiogroup'}
      aria-label={item.text}
      style={styles.options}>
      {item.options.map((option, index) => {
        const isSelected = selectedIndexes.includes(index);
        return (
          <OptionButton
            key={index}
            role={allowsSeveralOptions ? 'checkbox' : 'radio'}
            label={option}
            isSelected={isSelected}
            color={color}
            onPress={() => selectOption(index)}
            style={styles.option}>
            <AppIcon
              name={isSelected ? selectedIcon : blankIcon}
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
