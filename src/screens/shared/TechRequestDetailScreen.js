import { useDispatch, useSelector } from 'react-redux';

import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { ConflictList } from '../../components/sync/ConflictList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  AppButton,
  AppText,
  ConfirmSheet,
  EqualColumns,
  InfoBadge,
  InlineGroup,
  LinkButton,
  ListRow,
  ListSection,
  PickerRow,
  ScreenLayout,
  ScrollBody,
  StackHeader,
  StatusLabel,
  SurfaceCard,
} from '../../components/ui';
import { PRIORITIES, TECH_REQUEST_STATUSES } from '../../config/labels';
import { hasManagerRole } from '../../domain/roles';
import { canEditTechRequest, listNextStatuses } from '../../domain/techRequests';
import { useOpenSheet } from '../../hooks/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useSingleTap } from '../../hooks/useSingleTap';
import { selectActiveUsers } from '../../store/directory/directorySelectors';
import { selectFailedWrite } from '../../store/queue/queueSelectors';
import { selectTechRequest } from '../../store/techRequests/techRequestSelectors';
import { updateTechRequest } from '../../store/techRequests/techRequestThunks';
import { formatDayAndTime } from '../../utils/formatDates';
import { capitaliseText } from '../../utils/formatText';

const STATUS_BUTTONS = {
  rejected: { label: 'Reject', variant: 'secondary' },
  new: { label: 'Reopen', variant: 'secondary' },
  in_progress: { label: 'Start', variant: 'secondary' },
  done: { label: 'Mark done' },
};

const REJECTION_PROMPT = {
  title: 'Reject this request?',
  message: 'It is closed without a repair. You can reopen it later.',
  confirmLabel: 'Reject',
  isDestructive: true,
};

/** A request that has left the phone's 30 days is shown read-only from the `request` param. */
export function TechRequestDetailScreen({ navigation, route }) {
  const now = useNow();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const users = useSelector(selectActiveUsers);
  const syncedRequest = useSelector(state => selectTechRequest(state, route.params.request.id));
  const request = syncedRequest ?? route.params.request;
  const openSheet = useOpenSheet();
  // A new status would merge into a failed write, and fail with it.
  const hasFailedWrite = useSelector(state => Boolean(selectFailedWrite(state, request.id)));
  const changeStatus = useSingleTap(status => {
    const applyStatus = () => dispatch(updateTechRequest(request, { status }));
    if (status === 'rejected') {
      openSheet(ConfirmSheet, { ...REJECTION_PROMPT, onConfirm: applyStatus });
    } else {
      applyStatus();
    }
  });
  const nextStatuses =
    syncedRequest && !hasFailedWrite
      ? Object.keys(STATUS_BUTTONS).filter(status =>
          listNextStatuses(user, request).includes(status),
        )
      : [];
  const priority = PRIORITIES[request.priority];
  const assigneeRowProps = { icon: 'account-wrench-outline', title: 'Assigned to' };
  const assigneeName = request.assigneeName ?? 'Nobody';

  const editButton = syncedRequest && canEditTechRequest(user, request) && (
    <LinkButton
      label="Edit"
      onPress={() => navigation.navigate('TechRequestEditor', { request })}
    />
  );
  const statusButtons = nextStatuses.map(status => (
    <AppButton key={status} {...STATUS_BUTTONS[status]} onPress={() => changeStatus(status)} />
  ));
  return (
    <ScreenLayout
      header={<StackHeader title="Request" action={editButton} />}
      footer={statusButtons.length > 0 && <EqualColumns>{statusButtons}</EqualColumns>}>
      <ScrollBody>
        <SyncBanner />
        <SurfaceCard>
          <AppText variant="figure" role="heading">
            {request.title}
          </AppText>
          <InlineGroup>
            <StatusLabel {...TECH_REQUEST_STATUSES[request.status]} />
            <InfoBadge label={`${priority.label} priority`} color={priority.color} />
          </InlineGroup>
          {request.description !== '' && (
            <AppText color="textSecondary" selectable>
              {request.description}
            </AppText>
          )}
          <ConflictList conflicts={request.conflicts} />
          <PhotoGrid photoIds={request.photoIds} />
        </SurfaceCard>
        <ListSection>
          {request.location !== '' && (
            <ListRow icon="map-marker-outline" title="Location" value={request.location} />
          )}
          {syncedRequest && hasManagerRole(user) ? (
            <PickerRow
              {...assigneeRowProps}
              options={[
                { value: null, label: 'Nobody' },
                ...users.map(({ id, displayName }) => ({ value: id, label: displayName })),
              ]}
              value={request.assigneeId}
              placeholder={assigneeName}
              onChange={assigneeId => dispatch(updateTechRequest(request, { assigneeId }))}
            />
          ) : (
            <ListRow {...assigneeRowProps} value={assigneeName} />
          )}
          <ListRow icon="account-outline" title="Raised by" value={request.authorName} />
          <ListRow
            icon="calendar-outline"
            title="Raised"
            value={capitaliseText(formatDayAndTime(request.createdAt, now))}
          />
          {request.closedAt && (
            <ListRow
              icon="calendar-check-outline"
              title="Closed"
              value={capitaliseText(formatDayAndTime(request.closedAt, now))}
            />
          )}
        </ListSection>
      </ScrollBody>
    </ScreenLayout>
  );
}
