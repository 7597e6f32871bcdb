import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppButton } from '../components/ui/AppButton';
import { BottomSheet } from '../components/ui/BottomSheet';

/** Picks a date or a time: in the system dialog on Android, and in a sheet on iOS. */
export function DatePicker({ mode, title, value, minimumDate, onSelect, onClose }) {
  const theme = useTheme();
  const [selection, setSelection] = useState(value);

  function confirmSelection(date) {
    onClose();
    onSelect(date);
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        onValueChange={(_, date) => confirmSelection(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<AppButton label="Done" onPress={() => confirmSelection(selection)} />}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={minimumDate}
        accentColor={theme.colors.primary}
        onValueChange={(_, date) => setSelection(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
