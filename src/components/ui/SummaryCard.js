import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { AppProgressBar } from './AppProgressBar';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { InlineGroup } from './InlineGroup';
import { PressableSurface } from './PressableSurface';

/** The coloured card that leads a tab: a headline figure above its progress bar. */
export function SummaryCard({ caption, headline, fraction, action, onPress }) {
  const styles = useStyles();
  const Titles = onPress ? PressableSurface : View;
  return (
    <View style={styles.card}>
      <InlineGroup isSpread>
        <Titles accessible onPress={onPress} style={styles.titles}>
          <DetailText color="onSummarySecondary">{caption}</DetailText>
          <AppText variant="headline" color="onSummary" maxFontSizeMultiplier={1.5}>
            {headline}
          </AppText>
        </Titles>
        {action}
      </InlineGroup>
      <AppProgressBar fraction={fraction} color="onSummary" trackColor="summaryFill" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.summary,
  },
  titles: { flexShrink: 1 },
}));
