import { View } from 'react-native';

import { EMPTY_ANSWER } from '../../domain/answers';
import { createStylesHook, spacing } from '../../theme';
import { formatAnswer } from '../../utils/formatAnswers';
import { formatTimestamp } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { AppText, DetailText } from '../ui';

/** The values and comments that lost to another phone's. A request's conflicts have no `item`. */
export function ConflictList({ conflicts, item }) {
  const styles = useStyles();
  return conflicts.map((conflict, index) => (
    <View key={index} style={styles.conflict}>
      <AppText variant="detailMedium" selectable>
        {conflict.comment
          ? `Also written: “${conflict.comment.trim()}”`
          : `Also answered: ${formatAnswer(item, { ...EMPTY_ANSWER, ...conflict })}`}
      </AppText>
      <DetailText>
        {joinDetails(
          conflict.authorName ?? 'On another phone',
          conflict.changedAt && formatTimestamp(conflict.changedAt),
        )}
      </DetailText>
    </View>
  ));
}

const useStyles = createStylesHook(colors => ({
  conflict: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.warning },
}));
