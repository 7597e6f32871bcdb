import { formatDayAndTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { InlineAlert } from '../ui';

export function DisputeAlert({ shift, now }) {
  if (!shift.disputed) {
    return null;
  }
  const lines = shift.phoneReports
    .map(({ end, breakMinutes }) =>
      joinDetails(
        end && `clocked out ${formatDayAndTime(end, now)}`,
        breakMinutes && `${breakMinutes} min of breaks`,
      ),
    )
    .filter(Boolean)
    .map((text, index) => `Phone ${index + 1}: ${text}`);
  return (
    <InlineAlert
      color="warning"
      icon="cellphone-information"
      title="Different times were reported"
      message={lines.join('\n') || 'A break was reported after the shift had ended.'}
    />
  );
}
