import { getItemKind } from '../../domain/itemKinds';
import { offersNotApplicable } from '../../domain/items';
import { LinkButton, LinkRow } from '../ui';

/** The links below an item's control. Each shows only where it can do something. */
export function ItemActions({ item, answer, notApplicableLabel = 'N/A', onChange, children }) {
  const hasNotApplicableLink =
    offersNotApplicable(item) && !getItemKind(item).hasNotApplicableOption;
  const hasAnswer = answer.value !== null || answer.unparsedText !== null || answer.notApplicable;
  const isClearable =
    hasAnswer &&
    !getItemKind(item).isCalculated &&
    (!item.required ||
      getItemKind(item).valueType === 'signature' ||
      (hasNotApplicableLink && answer.notApplicable));
  return (
    <LinkRow>
      {hasNotApplicableLink && !answer.notApplicable && (
        <LinkButton
          icon="minus-circle-outline"
          label={notApplicableLabel}
          onPress={() => onChange({ notApplicable: true })}
        />
      )}
      {isClearable && (
        <LinkButton
          icon="backspace-outline"
          label="Clear"
          onPress={() => onChange({ value: null, unparsedText: null, notApplicable: false })}
        />
      )}
      {children}
    </LinkRow>
  );
}
