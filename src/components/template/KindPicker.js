import { StyleSheet, View } from 'react-native';

import { ITEM_KINDS } from '../../domain/itemKinds';
import { spacing } from '../../theme';
import { splitIntoBatches } from '../../utils/collections';
import { AppIcon, AppText, EqualColumns, OptionButton } from '../ui';

const COLUMN_COUNT = 4;

export function KindPicker({ value, excludedKinds, onChange }) {
  const kindRows = splitIntoBatches(
    Object.keys(ITEM_KINDS).filter(kind => !excludedKinds.includes(kind)),
    COLUMN_COUNT,
  );

  function renderKind(kind) {
    const { label, icon } = ITEM_KINDS[kind];
    const color = kind === value ? 'primary' : 'textSecondary';
    return (
      <OptionButton
        key={kind}
        label={label}
        isSelected={kind === value}
        onPress={() => onChange(kind)}
        style={styles.kind}>
        <AppIcon name={icon} color={color} />
        <AppText variant="caption" color={color} align="center" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </OptionButton>
    );
  }

  return (
    <View role="radiogroup" aria-label="Kind of answer" style={styles.grid}>
      {kindRows.map(kinds => (
        <EqualColumns key={kinds[0]}>
          {Array.from({ length: COLUMN_COUNT }, (_, index) =>
            kinds[index] ? renderKind(kinds[index]) : <View key={index} />,
          )}
        </EqualColumns>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  kind: { flexGrow: 1, flexDirection: 'column', paddingVertical: spacing.sm },
});
