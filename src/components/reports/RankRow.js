import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDecimal, formatPeopleCount, formatPercent } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import {
  AppProgressBar,
  AppText,
  DetailText,
  IconTile,
  InfoBadge,
  InlineGroup,
  ListRow,
  UserAvatar,
} from '../ui';

const LOW_EFFICIENCY = 70;

/** For a department of which the user sees only some people. */
export function describeCoverage({ peopleCount, visiblePeopleCount }) {
  return (
    visiblePeopleCount < peopleCount && `${visiblePeopleCount} of ${formatPeopleCount(peopleCount)}`
  );
}

export function RankRow({ entry, isPerson, onPress }) {
  const { rank, name, efficiency, taskCount, doneCount, onTimePct } = entry;
  const note = entry.active === false ? 'Inactive' : describeCoverage(entry);
  return (
    <ListRow
      title={name}
      subtitle={
        taskCount > 0
          ? joinDetails(
              `${doneCount} of ${taskCount} done`,
              `${formatPercent(onTimePct)}\u00A0on\u00A0time`,
            )
          : 'No tasks due'
      }
      leading={
        <View style={styles.leading}>
          <DetailText style={styles.rank}>{taskCount > 0 ? rank : ''}</DetailText>
          {isPerson ? (
            <UserAvatar name={name} />
          ) : (
            <IconTile icon="office-building-outline" size={36} />
          )}
        </View>
      }
      trailing={
        <View style={styles.figure}>
          <AppText variant="button" align="right">
            {formatDecimal(efficiency)}
          </AppText>
          <AppProgressBar
            fraction={Number(efficiency) / 100}
            color={Number(efficiency) < LOW_EFFICIENCY ? 'warning' : 'primary'}
          />
        </View>
      }
      hasChevron={false}
      onPress={onPress}>
      {note && (
        <InlineGroup>
          <InfoBadge label={note} />
        </InlineGroup>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rank: { minWidth: spacing.lg },
  figure: { minWidth: 48, gap: spacing.xs },
});
