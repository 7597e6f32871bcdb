import { useNavigation } from '@react-navigation/native';

import { formatInstant } from '../../utils/formatDates';
import { capitaliseText, joinDetails } from '../../utils/formatText';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { DetailText, IconTile, ListRow } from '../ui';
import { TechRequestBadges } from './TechRequestBadges';

/** With `isAmongTasks`, it looks like the rows of the Tasks tab. */
export function TechRequestRow({ request, now, isAmongTasks }) {
  const navigation = useNavigation();
  const [photoId] = request.photoIds;
  return (
    <ListRow
      title={request.title}
      subtitle={
        isAmongTasks
          ? joinDetails('Request', request.location)
          : joinDetails(
              request.location,
              capitaliseText(formatInstant(request.closedAt ?? request.createdAt, now)),
            )
      }
      leading={
        photoId && !isAmongTasks ? (
          <PhotoThumbnail photoId={photoId} />
        ) : (
          <IconTile icon="wrench-outline" color="neutral" size={isAmongTasks ? 40 : 56} />
        )
      }
      onPress={() => navigation.navigate('TechRequestDetail', { requestId: request.id })}>
      <TechRequestBadges request={request} now={now}>
        {!isAmongTasks && <DetailText>{request.assigneeName ?? 'Not assigned'}</DetailText>}
      </TechRequestBadges>
    </ListRow>
  );
}
