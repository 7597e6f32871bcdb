import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetContext } from '../../hooks/contexts';
import { hideStaleMessage } from '../../utils/showMessage';
import { DoubleTapGuard } from './DoubleTapGuard';

/**
 * Draws a screen's sheets above it. They are not native modals, because iOS cannot present a second
 * modal, or the camera, while one is closing.
 */
export function SheetHost({ children }) {
  const navigation = useNavigation();
  const [sheets, setSheets] = useState([]);
  const [hasOpenedSheet, setHasOpenedSheet] = useState(false);
  const hasSheet = sheets.length > 0;

  // The iOS back swipe would close the screen, and with it a sheet that holds typed text.
  useEffect(() => {
    if (!hasSheet) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasSheet, navigation]);

  const openSheet = useCallback((Component, props) => {
    const key = nanoid();
    const closeSheet = () => {
      Keyboard.dismiss();
      setSheets(current => current.filter(sheet => sheet.key !== key));
    };
    const newSheet = <Component key={key} {...props} onClose={closeSheet} />;
    Keyboard.dismiss();
    hideStaleMessage();
    setHasOpenedSheet(true);
    // A double tap opens one sheet.
    setSheets(current => (current.at(-1)?.type === Component ? current : [...current, newSheet]));
  }, []);

  return (
    <SheetContext value={openSheet}>
      <View aria-hidden={hasSheet} collapsable={false} style={styles.content}>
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
      {hasOpenedSheet && <DoubleTapGuard key={sheets.at(-1)?.key} />}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
