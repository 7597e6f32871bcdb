import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetContext } from '../../hooks/contexts';

/**
 * Draws a screen's sheets above it. They are not native modals, because iOS cannot present a second
 * modal, or the camera, while one is closing.
 */
export function SheetHost({ children }) {
  const [sheets, setSheets] = useState([]);

  const openSheet = useCallback((Component, props) => {
    const key = nanoid();
    const closeSheet = () => setSheets(current => current.filter(sheet => sheet.key !== key));
    const newSheet = <Component key={key} {...props} onClose={closeSheet} />;
    Keyboard.dismiss();
    // A double tap opens one sheet.
    setSheets(current => (current.at(-1)?.type === Component ? current : [...current, newSheet]));
  }, []);

  return (
    <SheetContext value={openSheet}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet, index) => (
        <View
          key={sheet.key}
          aria-hidden={index < sheets.length - 1}
          style={StyleSheet.absoluteFill}>
          {sheet}
        </View>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
