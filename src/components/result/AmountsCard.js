import { StyleSheet } from 'react-native';

import { formatAnswer } from '../../utils/formatAnswers';
import { AppText, InlineGroup, SurfaceCard } from '../ui';

/** The amounts with which a financial result leads. `entries` come from scoreItems. */
export function AmountsCard({ entries }) {
  return (
    entries.length > 0 && (
      <SurfaceCard>
        {entries.map(({ item, answer, failed }, index) => (
          <InlineGroup key={item.id} isSpread>
            <AppText color="textSecondary" style={styles.label}>
              {item.text}
            </AppText>
            <AppText
              variant={index === 0 ? 'figure' : 'button'}
              color={failed ? 'error' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {formatAnswer(item, answer)}
            </AppText>
          </InlineGroup>
        ))}
      </SurfaceCard>
    )
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
