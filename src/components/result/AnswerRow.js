import { StyleSheet, View } from 'react-native';

import { hasText, hasValidValue } from '../../domain/answers';
import { getItemKind } from '../../domain/itemKinds';
import { isGradable } from '../../domain/itemScoring';
import { getEntryOutcome } from '../../domain/verdicts';
import { spacing } from '../../theme';
import { formatAnswer, formatItemTitle, formatRange } from '../../utils/formatAnswers';
import { formatCount, formatDecimal } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { SignatureImage } from '../answers/SignatureImage';
import { PhotoGrid } from '../photos/PhotoGrid';
import { ConflictList } from '../sync/ConflictList';
import { ItemHeading } from '../taskForm/ItemHeading';
import { AppIcon, AppText, InfoBadge } from '../ui';

const OUTCOME_ICONS = {
  passed: { name: 'check-circle', color: 'success' },
  failed: { name: 'close-circle', color: 'error' },
  recorded: { name: 'circle-small', color: 'textMuted' },
  skipped: { name: 'circle-outline', color: 'textMuted' },
  notApplicable: { name: 'minus-circle-outline', color: 'textMuted' },
};

/** Points are worth stating only if the answer earned some of them, or awaits its grade. */
function formatPoints({ item, answer, earned }) {
  if (earned === null) {
    return isGradable(item, answer) && 'Not graded';
  }
  return (
    earned.gt(0) &&
    earned.lt(item.points) &&
    `${formatDecimal(earned.toFixed())} of ${formatCount(item.points, 'point')}`
  );
}

/** It names its author if someone else gave the answer. */
function formatComment({ comment, commentedBy, givenBy }) {
  const isFromOtherUser = commentedBy && givenBy && commentedBy.id !== givenBy.id;
  return joinDetails(`“${comment.trim()}”`, isFromOtherUser && commentedBy.name);
}

/**
 * A read-only answer with its evidence. `entry` comes from scoreItems. It names its author unless
 * that is `submitterId`, whom the summary names.
 */
export function AnswerRow({ entry, showsSection, submitterId, children }) {
  const { item, answer, failed } = entry;
  const outcome = getEntryOutcome(entry);
  const text = formatAnswer(item, answer);
  const isParagraph =
    getItemKind(item).hasLongValue && hasValidValue(item, answer) && outcome !== 'notApplicable';
  const range = failed && formatRange(item);
  const value = failed ? (
    <InfoBadge label={text} color="error" />
  ) : (
    <AppText color="textSecondary" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
  const details = joinDetails(
    showsSection && item.section,
    range && `Allowed: ${range}`,
    formatPoints(entry),
    failed && item.critical && 'Critical',
    answer.givenBy?.id !== submitterId && answer.givenBy?.name,
  );
  return (
    <View style={styles.row}>
      {!showsSection && <AppIcon {...OUTCOME_ICONS[outcome]} size={20} />}
      <View style={styles.content}>
        <ItemHeading title={formatItemTitle(item, entry.number)} details={[details]}>
          {!isParagraph && value}
        </ItemHeading>
        {isParagraph && (
          <AppText color={failed ? 'error' : 'textSecondary'} selectable>
            {text}
          </AppText>
        )}
        {getItemKind(item).valueType === 'signature' && outcome === 'recorded' && (
          <SignatureImage answer={answer} />
        )}
        {hasText(answer.comment) && <AppText selectable>{formatComment(answer)}</AppText>}
        <PhotoGrid photoIds={answer.photoIds} />
        <ConflictList conflicts={answer.conflicts} item={item} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  content: { flex: 1, gap: 6 },
});
