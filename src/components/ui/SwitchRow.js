import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { MIN_TOUCH_SIZE, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';

/** The label toggles the switch too, which makes a larger target than the platform's control. */
export function SwitchRow({ label, hint, value, onChange }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.text}>
        <AppText>{label}</AppText>
        {Boolean(hint) && <DetailText>{hint}</DetailText>}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        thumbColor={value ? colors.onPrimary : colors.textMuted}
        trackColor={{ true: colors.primary, false: colors.outline }}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
});
