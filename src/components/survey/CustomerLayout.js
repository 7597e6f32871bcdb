import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { showMessage } from '../../utils/showMessage';
import { DrawingContext } from '../answers/SignatureControl';
import { StorageAlert } from '../sync/StorageAlert';
import {
  AppProgressBar,
  DetailText,
  DoubleTapGuard,
  IconAction,
  ScreenLayout,
  ScrollBody,
} from '../ui';

const EXIT_HOLD_MS = 1_500;

/** A page of customer mode. Holding its close button is the only way out. */
export function CustomerLayout({ pageNumber, pageCount, footer, onExit, children }) {
  const [isDrawing, setIsDrawing] = useState(false);
  const header = (
    <View style={styles.header}>
      {pageCount > 0 && (
        <>
          <AppProgressBar fraction={pageNumber / pageCount} style={styles.track} />
          <DetailText>{`${pageNumber} of ${pageCount}`}</DetailText>
        </>
      )}
      <IconAction
        icon="close"
        label="Hold to leave the survey"
        delayLongPress={EXIT_HOLD_MS}
        onLongPress={onExit}
        onPress={() => showMessage('Staff: press and hold to leave the survey.', 'error')}
      />
    </View>
  );
  return (
    <>
      <ScreenLayout isPlain header={header} footer={footer}>
        <ScrollBody key={pageNumber} scrollEnabled={!isDrawing} contentStyle={styles.content}>
          <StorageAlert />
          <DrawingContext value={setIsDrawing}>{children}</DrawingContext>
        </ScrollBody>
      </ScreenLayout>
      <DoubleTapGuard key={pageNumber} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.xl,
  },
  track: { flex: 1 },
  content: { justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
});
