import { StyleSheet, View } from 'react-native';

import { hasText, isAnswered, isNotApplicable } from '../../domain/answers';
import { getItemKind } from '../../domain/itemKinds';
import { isGradable } from '../../domain/scoring';
import { spacing } from '../../theme';
import { formatAnswer, formatItemTitle, formatRange } from '../../utils/formatAnswers';
import { formatCount, formatDecimal } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { PhotoGrid } from '../photos/PhotoGrid';
import { ConflictList } from '../sync/ConflictList';
import { ItemHeading } from '../taskForm/ItemHeading';
import { AppText, DetailText, InfoBadge } from '../ui';

function formatPoints({ item, answer, earned }) {
  if (earned === null) {
    return isGradable(item, answer) && 'Not graded';
  }
  return (
    item.points > 0 && `${formatDecimal(earned.toFixed())} of ${formatCount(item.points, 'point')}`
  );
}

function getVerdictColor({ item, answer, earned, failed }) {
  if (failed) {
    return 'error';
  }
  return earned !== null && item.points > 0 && isAnswered(item, answer) ? 'success' : 'neutral';
}

/** A read-only answer with its evidence. `entry` comes from scoreItems. */
export function AnswerRow({ entry, showsSection, showsAuthor, children }) {
  const { item, answer, failed } = entry;
  const text = formatAnswer(item, answer);
  const isParagraph =
    getItemKind(item).hasLongValue && isAnswered(item, answer) && !isNotApplicable(item, answer);
  const range = failed && formatRange(item);
  return (
    <View style={styles.row}>
      <ItemHeading
        title={formatItemTitle(item)}
        details={[
          joinDetails(
            showsSection && item.section,
            formatPoints(entry),
            item.critical && 'Critical',
            showsAuthor && answer.givenBy?.name,
          ),
          range && `Out of range. Allowed: ${range}`,
        ]}
        badge={!isParagraph && <InfoBadge label={text} color={getVerdictColor(entry)} />}
      />
      {isParagraph && (
        <AppText color={failed ? 'error' : 'text'} selectable>
          {text}
        </AppText>
      )}
      <PhotoGrid photoIds={answer.photoIds} />
      {hasText(answer.comment) && (
        <DetailText selectable>{`“${answer.comment.trim()}”`}</DetailText>
      )}
      <ConflictList conflicts={answer.conflicts} item={item} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
