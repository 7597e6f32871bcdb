import { StyleSheet } from 'react-native';

import { isAnswered } from '../../domain/answers';
import { spacing } from '../../theme';
import { formatSectionName } from '../../utils/formatAnswers';
import { formatPercent } from '../../utils/formatNumbers';
import { AppIcon, AppProgressBar, AppText, ListRow } from '../ui';

/** Opens and closes a section's answers. With `passThreshold`, it draws the score as a bar. */
export function SectionScoreRow({
  section: { name, entries, scorePct },
  isScored,
  passThreshold,
  isExpanded,
  onToggle,
}) {
  const answeredCount = entries.filter(({ item, answer }) => isAnswered(item, answer)).length;
  const hasScore = isScored && scorePct !== null;
  const hasCriticalFailure = entries.some(({ item, failed }) => failed && item.critical);
  const hasPassed = Number(scorePct) >= passThreshold && !hasCriticalFailure;
  const passColor = entries.some(({ failed }) => failed) ? 'amber' : 'success';
  return (
    <ListRow
      title={formatSectionName(name)}
      subtitle={
        hasScore
          ? hasCriticalFailure && 'Critical item failed'
          : `${answeredCount} of ${entries.length} answered`
      }
      trailing={
        <>
          {hasScore && (
            <AppText color="textSecondary" align="right" style={styles.score}>
              {formatPercent(scorePct)}
            </AppText>
          )}
          <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={20} />
        </>
      }
      hasChevron={false}
      aria-expanded={isExpanded}
      onPress={onToggle}>
      {hasScore && passThreshold !== undefined && (
        <AppProgressBar
          fraction={Number(scorePct) / 100}
          color={hasPassed ? passColor : 'error'}
          style={styles.bar}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  score: { minWidth: 56 },
  bar: { marginVertical: spacing.xs },
});
