import { useDispatch, useSelector } from 'react-redux';

import { useOpenSheet } from '../../hooks/contexts';
import { selectActiveUsers } from '../../store/directory/directorySelectors';
import { updateTechRequest } from '../../store/techRequests/techRequestThunks';
import { IconTile, ListRow, OptionListSheet, UserAvatar } from '../ui';

export function AssigneeRow({ request, isEditable }) {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const users = useSelector(selectActiveUsers);

  function chooseAssignee() {
    openSheet(OptionListSheet, {
      title: 'Assign to',
      options: [
        { value: null, label: 'Nobody' },
        ...users.map(({ id, displayName }) => ({ value: id, label: displayName })),
      ],
      value: request.assigneeId,
      onSelect: assigneeId => dispatch(updateTechRequest(request, { assigneeId })),
    });
  }

  return (
    <ListRow
      title={request.assigneeName ?? (isEditable ? 'Assign to someone' : 'Not assigned')}
      subtitle={request.assigneeName && 'Assignee'}
      leading={
        request.assigneeName ? (
          <UserAvatar name={request.assigneeName} />
        ) : (
          <IconTile icon="account-plus-outline" color="neutral" isRound />
        )
      }
      onPress={isEditable ? chooseAssignee : undefined}
    />
  );
}
