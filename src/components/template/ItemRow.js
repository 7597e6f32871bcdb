import { TEMPLATE_MESSAGES } from '../../config/errorMessages';
import { getItemKind } from '../../domain/itemKinds';
import { formatCondition, formatRange } from '../../utils/formatAnswers';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { AppIcon, DetailText, FieldError, IconAction, ListRow } from '../ui';

const EVIDENCE_LABELS = { comment: 'Comment if it fails', photo: 'Photo if it fails' };

// What a row says in place of the kind's name.
const KEY_DESCRIBERS = {
  yesNo: item => (item.correctOption === 1 ? 'Passes on No' : ''),
  decimal: formatRange,
  sum: formatRange,
};

function describeItem(item) {
  const { valueType, label } = getItemKind(item);
  return joinDetails(
    KEY_DESCRIBERS[valueType]?.(item) ?? label,
    item.points > 0 && formatCount(item.points, 'point'),
    item.required ? 'Required' : 'Optional',
    item.critical && 'Critical',
    EVIDENCE_LABELS[item.evidenceOnFail],
  );
}

export function ItemRow({ item, source, errorCode, isEditable, onEdit, onOpenMenu }) {
  return (
    <ListRow
      title={item.text}
      subtitle={describeItem(item)}
      leading={<AppIcon name={getItemKind(item).icon} color="primary" />}
      action={
        isEditable && (
          <IconAction
            icon="dots-vertical"
            label={`Actions for ${item.text}`}
            onPress={onOpenMenu}
          />
        )
      }
      onPress={isEditable ? onEdit : undefined}>
      {source && !errorCode && (
        <DetailText color="primary">{`Asked if “${source.text}” ${formatCondition(item.visibleIf, source)}`}</DetailText>
      )}
      <FieldError message={TEMPLATE_MESSAGES[errorCode]} />
    </ListRow>
  );
}
