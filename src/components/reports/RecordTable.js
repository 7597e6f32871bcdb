import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { View } from 'react-native';

import { hasText } from '../../domain/answers';
import { FORM_TYPES } from '../../domain/formTypes';
import { isTaskOpen } from '../../domain/tasks';
import { createStylesHook, spacing } from '../../theme';
import { formatDayAndTime, formatRelativeDay } from '../../utils/formatDates';
import { formatDecimal } from '../../utils/formatNumbers';
import {
  capitaliseText,
  formatAssignee,
  formatTaskLabel,
  joinDetails,
} from '../../utils/formatText';
import { TaskBadges } from '../taskList/TaskBadges';
import { TaskScore } from '../taskList/TaskScore';
import { AppIcon, AppText, DetailText, InfoBadge, LinkButton, PressableSurface } from '../ui';

function TableLine({ columns, renderCell, children }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.firstCell}>{children}</View>
      {columns.map((column, index) => (
        <View key={index} style={[styles.cell, { width: column.width }]}>
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

export function ColumnHeaderRow({ columns, onShowNext }) {
  const styles = useStyles();
  const renderCell = ({ name, unit }) => (
    <>
      <AppText variant="caption" color="textSecondary" align="right" numberOfLines={3}>
        {name}
      </AppText>
      {unit !== '' && (
        <AppText variant="caption" color="textSecondary">
          {unit}
        </AppText>
      )}
    </>
  );
  return (
    <View style={[styles.row, styles.headerRow]}>
      <TableLine columns={columns} renderCell={renderCell}>
        {onShowNext ? (
          <View style={styles.nextButton}>
            <LinkButton label="Next columns" onPress={onShowNext} />
          </View>
        ) : (
          <AppText variant="caption" color="textSecondary">
            When and who
          </AppText>
        )}
      </TableLine>
    </View>
  );
}

function NumberCell({ column, value, failed, ...textProps }) {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      accessibilityLabel={`${column.name} ${formatDecimal(value)}${failed ? ', out of range' : ''}`}
      {...textProps}
      {...(failed && { color: 'error', variant: 'button' })}>
      {`${failed ? '! ' : ''}${formatDecimal(value)}`}
    </AppText>
  );
}

export function ColumnTotalRow({ columns }) {
  const styles = useStyles();
  const renderCell = column => (
    <NumberCell column={column} value={column.statistics?.total ?? null} variant="button" />
  );
  return (
    <View accessible style={styles.row}>
      <TableLine columns={columns} renderCell={renderCell}>
        <AppText variant="button">Total</AppText>
      </TableLine>
    </View>
  );
}

function describeAuthor(record) {
  const isResponse = FORM_TYPES[record.type].collectsResponses && !record.missed;
  return joinDetails(
    isResponse ? (record.respondentName ?? 'Anonymous') : formatAssignee(record),
    formatTaskLabel(record),
  );
}

/** Without `columns`, it shows the record's score and findings. */
export function RecordRow({ record, columns, now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasColumns = Boolean(columns) && !record.missed;
  const comment = record.keyAnswers.find(
    answer => answer.failed && hasText(answer.comment),
  )?.comment;
  const findAnswer = column =>
    record.keyAnswers.find(({ itemId, unit }) => itemId === column.id && unit === column.unit);
  const shownFailureCount = columns?.filter(column => findAnswer(column)?.failed).length ?? 0;

  function renderCell(column) {
    const { value = null, failed } = findAnswer(column) ?? {};
    return <NumberCell column={column} value={value} failed={failed} />;
  }

  return (
    <PressableSurface
      onPress={() => navigation.navigate('Result', { taskId: record.id, isManaging: true })}
      style={[styles.row, styles.line]}>
      <View style={styles.content}>
        <TableLine columns={hasColumns ? columns : []} renderCell={renderCell}>
          <AppText variant={columns ? 'label' : 'bodyMedium'}>
            {capitaliseText(formatDayAndTime(record.submittedAt ?? record.dueAt, now))}
          </AppText>
          <DetailText>{describeAuthor(record)}</DetailText>
          {record.late && !isSameDay(record.submittedAt, record.dueAt) && (
            <DetailText>{`Due ${formatRelativeDay(record.dueAt, now)}`}</DetailText>
          )}
        </TableLine>
        <TaskBadges task={record} showsFindings={record.failedCount > shownFailureCount}>
          {isTaskOpen(record) && !record.missed && <InfoBadge label="Returned" color="error" />}
        </TaskBadges>
        {comment && <DetailText numberOfLines={2}>{`“${comment.trim()}”`}</DetailText>}
      </View>
      {record.missed ? (
        <InfoBadge label="Missed" color="warning" />
      ) : (
        !columns && <TaskScore task={record} />
      )}
      {!columns && <AppIcon name="chevron-right" color="textMuted" size={20} />}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  headerRow: { paddingVertical: 6, backgroundColor: colors.fill },
  line: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: spacing.xs },
  firstCell: { flex: 1, gap: 2 },
  cell: { alignItems: 'flex-end', paddingLeft: spacing.xs },
  nextButton: { alignItems: 'flex-start', marginHorizontal: -spacing.sm },
}));
