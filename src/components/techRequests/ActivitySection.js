import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { createStylesHook, spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatDates';
import { capitaliseText } from '../../utils/formatText';
import { PhotoGrid } from '../photos/PhotoGrid';
import { ConflictList } from '../sync/ConflictList';
import { AppText, DetailText, IconTile, ListSection, PaddedRow } from '../ui';

const STATUS_STEPS = {
  new: { icon: 'restore', color: 'info', action: 'reopened it' },
  in_progress: { icon: 'progress-wrench', color: 'warning', action: 'started it' },
  done: { icon: 'check', color: 'success', action: 'marked it done' },
  rejected: { icon: 'close', color: 'neutral', action: 'rejected it' },
};
const STALE_STEP = {
  color: 'neutral',
  text: 'This had no effect, because the request had changed in the meantime.',
};

const DESCRIBERS = {
  raised: (entry, { description, photoIds }) => ({
    icon: 'flag-outline',
    color: 'error',
    action: 'raised it',
    text: description,
    photoIds,
  }),
  assigned: ({ assigneeName }) => ({
    icon: 'account-arrow-right-outline',
    color: 'primary',
    action: `assigned it to ${assigneeName ?? 'nobody'}`,
  }),
  status: ({ status, isApplied }) => ({ ...STATUS_STEPS[status], ...(!isApplied && STALE_STEP) }),
  note: ({ text, photoIds }) => ({
    icon: 'comment-text-outline',
    color: 'neutral',
    text,
    photoIds,
  }),
};

function ActivityRow({ entry, request }) {
  const styles = useStyles();
  const now = useNow();
  const { icon, color, action, text, photoIds = [] } = DESCRIBERS[entry.kind](entry, request);
  const authorName = entry.author?.name ?? 'Someone';
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <IconTile icon={icon} color={color} size={36} isRound />
        {entry !== request.activity.at(-1) && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View>
          <AppText variant="bodyMedium">{action ? `${authorName} ${action}` : authorName}</AppText>
          <DetailText>{capitaliseText(formatDayAndTime(entry.createdAt, now))}</DetailText>
        </View>
        {Boolean(text) && <AppText selectable>{text}</AppText>}
        {entry.kind === 'raised' && <ConflictList conflicts={request.conflicts} />}
        <PhotoGrid photoIds={photoIds} />
      </View>
    </View>
  );
}

export function ActivitySection({ request }) {
  return (
    <ListSection title="Activity">
      <PaddedRow>
        {request.activity.map(entry => (
          <ActivityRow key={entry.id} entry={entry} request={request} />
        ))}
      </PaddedRow>
    </ListSection>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  rail: { alignItems: 'center', gap: spacing.xs },
  line: { flex: 1, width: 2, marginBottom: -spacing.sm, backgroundColor: colors.border },
  content: { flex: 1, gap: spacing.xs, paddingBottom: spacing.xs },
}));
