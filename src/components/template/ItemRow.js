import { TEMPLATE_MESSAGES } from '../../config/errorMessages';
import { ITEM_KINDS } from '../../config/labels';
import { findItemError } from '../../domain/templateValidation';
import { formatRange } from '../../utils/formatAnswers';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { AppIcon, FieldError, IconAction, ListRow } from '../ui';

const EVIDENCE_LABELS = { comment: 'Comment if it fails', photo: 'Photo if it fails' };

function describeItem(item) {
  return joinDetails(
    formatRange(item) ?? (item.kind !== 'yesno' && ITEM_KINDS[item.kind].label),
    item.kind === 'yesno' && item.correctOption === 1 && 'Passes on No',
    item.points > 0 && formatCount(item.points, 'point'),
    item.required ? 'Required' : 'Optional',
    item.critical && 'Critical',
    EVIDENCE_LABELS[item.evidenceOnFail],
  );
}

export function ItemRow({ item, formType, isEditable, onEdit, onOpenMenu }) {
  return (
    <ListRow
      title={item.text}
      subtitle={describeItem(item)}
      leading={<AppIcon name={ITEM_KINDS[item.kind].icon} color="primary" />}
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
      <FieldError message={TEMPLATE_MESSAGES[findItemError(item, formType)]} />
    </ListRow>
  );
}
