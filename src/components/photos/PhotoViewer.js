import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { useOpenSheet } from '../../hooks/contexts';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { appThemes } from '../../theme';
import { AppText, ConfirmSheet, IconAction, InlineGroup, ScreenLayout } from '../ui';
import { FullSizePhoto } from './FullSizePhoto';

/** A full-screen sheet, which is dark in both colour schemes. */
export function PhotoViewer({ photoIds, initialIndex, onRemove, onClose }) {
  const openSheet = useOpenSheet();
  const [index, setIndex] = useState(initialIndex);
  const label = `Photo ${index + 1} of ${photoIds.length}`;
  useAndroidBackButton(onClose);

  function confirmRemoval() {
    openSheet(ConfirmSheet, {
      title: 'Remove this photo?',
      message: 'It will no longer be part of what you send.',
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () => {
        onRemove(photoIds[index]);
        onClose();
      },
    });
  }

  return (
    <ThemeProvider theme={appThemes.dark.paper}>
      <StatusBar barStyle={appThemes.dark.statusBarStyle} />
      <View role="dialog" aria-label="Photo viewer" aria-modal style={styles.viewer}>
        <ScreenLayout
          header={
            <InlineGroup isSpread style={styles.header}>
              <IconAction icon="close" label="Close" color="text" size={24} onPress={onClose} />
              {onRemove && (
                <IconAction
                  icon="trash-can-outline"
                  label="Remove photo"
                  color="text"
                  size={24}
                  onPress={confirmRemoval}
                />
              )}
            </InlineGroup>
          }
          footer={
            <InlineGroup isSpread>
              <IconAction
                icon="chevron-left"
                label="Previous photo"
                color="text"
                size={28}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <AppText variant="bodyMedium">{label}</AppText>
              <IconAction
                icon="chevron-right"
                label="Next photo"
                color="text"
                size={28}
                disabled={index === photoIds.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </InlineGroup>
          }>
          <FullSizePhoto key={photoIds[index]} photoId={photoIds[index]} label={label} />
        </ScreenLayout>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  header: { padding: 6 },
});
