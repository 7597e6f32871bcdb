import { StyleSheet, View } from 'react-native';

import { hasText, pairAnswers } from '../../domain/answers';
import { scoreItem } from '../../domain/itemScoring';
import { spacing } from '../../theme';
import { formatAnswer, formatItemTitle } from '../../utils/formatAnswers';
import { formatClockTime } from '../../utils/formatDates';
import { PhotoGrid } from '../photos/PhotoGrid';
import { ItemHeading } from '../taskForm/ItemHeading';
import { AppText, DetailText, InfoBadge } from '../ui';

function AnswerVersion({ label, item, answer }) {
  return (
    <View style={styles.version}>
      <DetailText>{label}</DetailText>
      <AppText
        variant="bodyMedium"
        color={scoreItem(item, answer).failed ? 'error' : 'text'}
        selectable>
        {formatAnswer(item, answer)}
      </AppText>
      {hasText(answer.comment) && (
        <DetailText selectable>{`“${answer.comment.trim()}”`}</DetailText>
      )}
      <PhotoGrid photoIds={answer.photoIds} />
    </View>
  );
}

/** An item's answer in `snapshot`, beside its current one. */
export function DifferenceRow({ entry: { item, answer }, snapshot }) {
  const [{ answer: snapshotAnswer }] = pairAnswers([item], snapshot.answers);
  const label =
    snapshot.kind === 'return'
      ? 'When returned'
      : `${snapshot.authorName}, ${formatClockTime(snapshot.submittedAt)}`;
  return (
    <View style={styles.row}>
      <ItemHeading title={formatItemTitle(item)}>
        {item.critical && <InfoBadge label="Critical" color="error" />}
      </ItemHeading>
      <View style={styles.versions}>
        <AnswerVersion label={label} item={item} answer={snapshotAnswer} />
        <AnswerVersion label="Now" item={item} answer={answer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  versions: { flexDirection: 'row', gap: spacing.md },
  version: { flex: 1, gap: spacing.xs },
});
