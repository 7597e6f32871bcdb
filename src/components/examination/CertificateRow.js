import { useNavigation } from '@react-navigation/native';

import { CERTIFICATE_STATUSES } from '../../config/labels';
import { getCertificateStatus } from '../../domain/examinations';
import { useNow } from '../../hooks/useNow';
import { formatCalendarDate, formatRelativeDay } from '../../utils/formatDates';
import { formatPercent } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { IconTile, ListRow, StatusLabel } from '../ui';

/** As in "Until 10 Nov 2027". */
export function describeValidity(certificate, now) {
  if (!certificate.validUntil) {
    return `Passed ${formatRelativeDay(certificate.submittedAt, now)}`;
  }
  const hasEnded = getCertificateStatus(certificate, now) === 'expired';
  return `${hasEnded ? 'Ended' : 'Until'} ${formatCalendarDate(certificate.validUntil)}`;
}

export function CertificateRow({ task, title = task.templateName }) {
  const now = useNow();
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(describeValidity(task, now), formatPercent(task.scorePct))}
      leading={<IconTile icon="certificate-outline" />}
      trailing={
        task.validUntil && (
          <StatusLabel {...CERTIFICATE_STATUSES[getCertificateStatus(task, now)]} />
        )
      }
      onPress={() => navigation.navigate('Certificate', { task })}
    />
  );
}
