import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { ListSection } from './ListSection';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%'];

export function SkeletonList() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListSection>
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </ListSection>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  tile: { width: 40, height: 40, borderRadius: radii.control, backgroundColor: colors.fill },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '34%', height: 12, borderRadius: radii.badge, backgroundColor: colors.fill },
}));
