import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { TECH_REQUEST_STATUSES } from '../../config/labels';
import { hasManagerRole } from '../../domain/roles';
import { canEditTechRequest, listNextStatuses } from '../../domain/techRequests';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useSingleTap } from '../../hooks/useSingleTap';
import { selectFailedWrite } from '../../store/queue/queueSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import { changeTechRequestStatus } from '../../store/techRequests/techRequestThunks';
import { SyncBanner } from '../sync/SyncBanner';
import {
  AppButton,
  AppText,
  DetailText,
  EqualColumns,
  LinkButton,
  ListSection,
  PaddedRow,
  ScreenLayout,
  ScrollBody,
  StackHeader,
  StatusLabel,
} from '../ui';
import { ActivitySection } from './ActivitySection';
import { AssigneeRow } from './AssigneeRow';
import { SourceSection } from './SourceSection';
import { TechRequestBadges } from './TechRequestBadges';

const SECONDARY_ACTION_LABELS = { in_progress: 'Start', rejected: 'Reject', new: 'Reopen' };

/** `isOnPhone` is false for a request that was read from the server, which cannot be changed. */
export function TechRequestView({ request, isOnPhone }) {
  const now = useNow();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { id: requestId, taskId } = request;
  // A new change would merge into a failed write, and fail with it.
  const canAct = useSelector(state => isOnPhone && !selectFailedWrite(state, requestId));
  const canOpenTask = useSelector(
    state => hasManagerRole(user) || Boolean(selectTask(state, taskId)),
  );
  const nextStatuses = canAct ? listNextStatuses(user, request) : [];

  const openNoteEditor = status => navigation.navigate('TechRequestNote', { requestId, status });
  const changeStatus = useSingleTap(status =>
    status === 'rejected'
      ? openNoteEditor(status)
      : dispatch(changeTechRequestStatus(request, status)),
  );

  const editButton = isOnPhone && canEditTechRequest(user, request) && (
    <LinkButton
      label="Edit"
      onPress={() => navigation.navigate('TechRequestEditor', { request })}
    />
  );
  const secondaryButtons = nextStatuses
    .filter(status => status in SECONDARY_ACTION_LABELS)
    .map(status => (
      <AppButton
        key={status}
        label={SECONDARY_ACTION_LABELS[status]}
        variant="secondary"
        onPress={() => changeStatus(status)}
      />
    ));
  const footer = canAct && (
    <EqualColumns>
      <AppButton label="Add a note" variant="secondary" onPress={() => openNoteEditor()} />
      {nextStatuses.includes('done') && (
        <AppButton label="Mark done" onPress={() => openNoteEditor('done')} />
      )}
    </EqualColumns>
  );

  return (
    <ScreenLayout header={<StackHeader title="Request" action={editButton} />} footer={footer}>
      <ScrollBody>
        <SyncBanner />
        <ListSection>
          <PaddedRow>
            <View>
              <AppText variant="title" role="heading">
                {request.title}
              </AppText>
              {request.location !== '' && <DetailText>{request.location}</DetailText>}
            </View>
            <TechRequestBadges request={request} now={now}>
              <StatusLabel {...TECH_REQUEST_STATUSES[request.status]} />
            </TechRequestBadges>
          </PaddedRow>
          <AssigneeRow request={request} isEditable={isOnPhone && hasManagerRole(user)} />
          {secondaryButtons.length > 0 && (
            <PaddedRow>
              <EqualColumns>{secondaryButtons}</EqualColumns>
            </PaddedRow>
          )}
        </ListSection>
        {request.source && (
          <SourceSection
            source={request.source}
            onPress={canOpenTask ? () => navigation.navigate('Result', { taskId }) : undefined}
          />
        )}
        <ActivitySection request={request} />
      </ScrollBody>
    </ScreenLayout>
  );
}
