import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';
import { AppText, DetailText, EqualColumns, LabelledControl, OptionButton } from '../ui';

export function CompletionModeField({ value, assigneeCount, error, onChange }) {
  const options = [
    { mode: 'any', title: 'The team, once', detail: 'Anyone can do it' },
    { mode: 'all', title: 'Each person', detail: formatCount(assigneeCount, 'separate task') },
  ];
  return (
    <LabelledControl label="Who must do it" error={error}>
      <EqualColumns role="radiogroup" aria-label="Who must do it">
        {options.map(({ mode, title, detail }) => (
          <OptionButton
            key={mode}
            label={title}
            isSelected={value === mode}
            onPress={() => onChange(mode)}
            style={styles.option}>
            <AppText variant="bodyMedium">{title}</AppText>
            <DetailText>{detail}</DetailText>
          </OptionButton>
        ))}
      </EqualColumns>
    </LabelledControl>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: 0,
    padding: spacing.md,
  },
});
