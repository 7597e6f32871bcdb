import { parseISO } from 'date-fns';
import { useForm } from 'react-hook-form';

import { useOpenSheet } from '../../hooks/contexts';
import { useCreateEndpoint, useEndpoint } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatDay, formatIsoDate } from '../../utils/formatDates';
import {
  AppText,
  ConfirmSheet,
  DateRow,
  FormField,
  FormSheet,
  IconAction,
  ListRow,
  ListSection,
} from '../ui';

function AbsenceSheet({ user, onClose }) {
  const now = useNow();
  const createAbsence = useCreateEndpoint(endpoints.createAbsence);
  const form = useForm({ defaultValues: { startDate: now, endDate: now } });
  const saveAbsence = ({ startDate, endDate }) =>
    createAbsence({
      userId: user.id,
      startDate: formatIsoDate(startDate),
      endDate: formatIsoDate(endDate),
    });

  return (
    <FormSheet
      title={`Mark ${user.displayName} as away`}
      form={form}
      confirmLabel="Save"
      onSubmit={saveAbsence}
      onClose={onClose}>
      <AppText color="textSecondary">
        Their own unsubmitted tasks on these days are cancelled, and do not count against them.
      </AppText>
      <ListSection>
        <FormField component={DateRow} control={form.control} name="startDate" title="First day" />
        <FormField component={DateRow} control={form.control} name="endDate" title="Last day" />
      </ListSection>
    </FormSheet>
  );
}

export function AbsenceSection({ user }) {
  const now = useNow();
  const openSheet = useOpenSheet();
  const list = useServerList(endpoints.listAbsences, { userId: user.id, limit: 5 });
  const deleteAbsence = useEndpoint(endpoints.deleteAbsence);

  function renderAbsence({ id, startDate, endDate }) {
    const days = [...new Set([startDate, endDate])]
      .map(date => formatDay(parseISO(date), now))
      .join(' to ');
    const confirmDeletion = () =>
      openSheet(ConfirmSheet, {
        title: 'Delete this absence?',
        message: 'The tasks that it cancelled come back, past ones too.',
        confirmLabel: 'Delete',
        isDestructive: true,
        onConfirm: () => deleteAbsence({ userId: user.id, absenceId: id }),
      });
    return (
      <ListRow
        key={id}
        icon="calendar-remove-outline"
        title={days}
        action={
          <IconAction icon="trash-can-outline" label={`Delete ${days}`} onPress={confirmDeletion} />
        }
      />
    );
  }

  return (
    <ListSection title="Away">
      <ListRow
        icon="plus"
        title="Add days away"
        titleColor="primary"
        onPress={() => openSheet(AbsenceSheet, { user })}
      />
      {list.items.map(renderAbsence)}
      {list.hasNextPage && (
        <ListRow icon="history" title="Show earlier" onPress={list.loadNextPage} />
      )}
      {list.error && !list.data && (
        <ListRow
          icon="refresh"
          title="Could not load their absences"
          subtitle="Tap to try again"
          onPress={list.refetch}
        />
      )}
    </ListSection>
  );
}
