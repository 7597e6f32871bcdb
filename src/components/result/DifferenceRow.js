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

function formatSnapshotLabel({ kind, authorName, submittedAt }) {
  return kind === 'return' ? 'When returned' : `${authorName}, ${formatClockTime(submittedAt)}`;
}

/** One of buildDifferenceRows: an item's answer in each snapshot, beside its current one. */
export function DifferenceRow({ row: { entry, snapshots } }) {
  const { item, answer } = entry;
  return (
    <View style={styles.row}>
      <ItemHeading title={formatItemTitle(item)}>
        {item.critical && <InfoBadge label="Critical" color="error" />}
      </ItemHeading>
      <View style={styles.versions}>
        {snapshots.map((snapshot, index) => (
          <AnswerVersion
            key={index}
            label={formatSnapshotLabel(snapshot)}
            item={item}
            answer={pairAnswers([item], snapshot.answers)[0].answer}
          />
        ))}
        <AnswerVersion label="Now" item={item} answer={answer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  version: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs },
});
