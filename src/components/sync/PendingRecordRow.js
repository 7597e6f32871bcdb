import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { useOpenSheet } from '../../hooks/contexts';
import { hasFailure } from '../../store/queue/queueSelectors';
import { formatInstant } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { IconTile, ListRow, StatusLabel } from '../ui';
import { FailureActions } from './FailureActions';
import { describePendingRecord } from './pendingDescriptions';
import { UnsentContentSheet } from './UnsentContentSheet';

export function PendingRecordRow({ pendingRecord, now }) {
  const store = useStore();
  const openSheet = useOpenSheet();
  const description = useMemo(
    () => describePendingRecord(store.getState(), pendingRecord),
    [pendingRecord, store],
  );
  const { title, icon, activity } = description;
  const { writes, photos } = pendingRecord;
  const photoEntry = {
    title: 'Not uploaded',
    text: formatCount(photos.length, 'photo'),
    photoIds: photos.map(({ id }) => id),
  };
  const entries = photos.length > 0 ? [...description.entries, photoEntry] : description.entries;
  const isFailed = hasFailure(pendingRecord);
  return (
    <>
      <ListRow
        title={title}
        subtitle={joinDetails(
          writes.length > 0 && `${activity} ${formatInstant(writes.at(-1).queuedAt, now)}`,
          photos.length > 0 && formatCount(photos.length, 'photo'),
        )}
        leading={<IconTile icon={icon} />}
        trailing={
          isFailed ? (
            <StatusLabel label="Failed" color="error" />
          ) : (
            <StatusLabel label="Pending" color="warning" />
          )
        }
        onPress={
          entries.length > 0 ? () => openSheet(UnsentContentSheet, { title, entries }) : undefined
        }
      />
      {isFailed && <FailureActions pendingRecord={pendingRecord} description={description} />}
    </>
  );
}
