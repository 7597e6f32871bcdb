import { useNavigation } from '@react-navigation/native';

import { PRIORITIES } from '../../config/labels';
import { formatInstant } from '../../utils/formatDates';
import { capitaliseText, joinDetails } from '../../utils/formatText';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { DetailText, IconTile, InfoBadge, InlineGroup, ListRow } from '../ui';

export function TechRequestRow({ request, now }) {
  const navigation = useNavigation();
  const [photoId] = request.photoIds;
  return (
    <ListRow
      title={request.title}
      subtitle={joinDetails(
        request.location,
        capitaliseText(formatInstant(request.closedAt ?? request.createdAt, now)),
      )}
      leading={
        photoId ? (
          <PhotoThumbnail photoId={photoId} />
        ) : (
          <IconTile icon="wrench-outline" color="neutral" size={56} />
        )
      }
      onPress={() => navigation.navigate('TechRequestDetail', { request })}>
      <InlineGroup>
        {request.priority !== 'normal' && <InfoBadge {...PRIORITIES[request.priority]} />}
        <DetailText numberOfLines={1}>{request.assigneeName ?? 'Not assigned'}</DetailText>
        {request.isPending && <InfoBadge label="Not sent yet" color="warning" />}
      </InlineGroup>
    </ListRow>
  );
}
