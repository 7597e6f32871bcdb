import { formatDecimalHours, formatWorkedTime } from '../../utils/formatDurations';
import { NULL_VALUE_TEXT } from '../../utils/formatNumbers';
import { RowFigure } from '../taskList/RowFigure';

export function HoursFigure({ minuteCount }) {
  return minuteCount === null ? (
    <RowFigure value={NULL_VALUE_TEXT} />
  ) : (
    <RowFigure value={formatWorkedTime(minuteCount)} status={formatDecimalHours(minuteCount)} />
  );
}
