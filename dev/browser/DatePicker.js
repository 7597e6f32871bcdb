import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';

import { AppButton, BottomSheet } from '../../src/components/ui';
import { fontFamilies, radii, spacing, useColors } from '../../src/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePicker({ mode, title, value, minimumDate, onSelect, onClose }) {
  const colors = useColors();
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const selection = parse(text, PATTERNS[mode], value);

  function confirmSelection() {
    onClose();
    onSelect(selection);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<AppButton label="Done" disabled={!isValid(selection)} onPress={confirmSelection} />}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimumDate && format(minimumDate, PATTERNS[mode])}
        onChange={event => setText(event.target.value)}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.control,
          font: `17px ${fontFamilies.regular}`,
          color: colors.text,
          background: 'none',
        }}
      />
    </BottomSheet>
  );
}
