import { getItemKind } from '../../domain/itemKinds';
import limits from '../../domain/limits.json';
import { useOpenSheet } from '../../hooks/contexts';
import { toggleElement } from '../../utils/collections';
import {
  EqualColumns,
  FormField,
  IconAction,
  LinkButton,
  ListRow,
  ListSection,
  OptionListSheet,
} from '../ui';
import { RangeFields } from './RangeFields';

const TERM_RULES = { validate: terms => terms.length > 0 || 'Choose at least one item.' };

function TermList({ value: terms, earlierItems, error, onChange }) {
  const openSheet = useOpenSheet();
  const options = earlierItems
    .filter(item => getItemKind(item).isNumeric && !terms.some(({ itemId }) => itemId === item.id))
    .map(({ id, text }) => ({ value: id, label: text }));
  const pickTerm = (title, sign) =>
    openSheet(OptionListSheet, {
      title,
      options,
      onSelect: itemId => onChange([...terms, { itemId, sign }]),
    });

  function renderTerm(term) {
    const text = earlierItems.find(({ id }) => id === term.itemId)?.text ?? 'A later item';
    return (
      <ListRow
        key={term.itemId}
        title={`${term.sign > 0 ? '+' : '−'} ${text}`}
        action={
          <IconAction
            icon="close"
            size={18}
            label={`Remove ${text}`}
            onPress={() => onChange(toggleElement(terms, term))}
          />
        }
      />
    );
  }

  return (
    <ListSection title="Worked out from" error={error}>
      {terms.map(renderTerm)}
      {options.length > 0 && terms.length < limits.MAX_OPTION_COUNT && (
        <EqualColumns>
          <LinkButton icon="plus" label="Add" onPress={() => pickTerm('Add', 1)} />
          <LinkButton icon="minus" label="Subtract" onPress={() => pickTerm('Subtract', -1)} />
        </EqualColumns>
      )}
      {options.length + terms.length === 0 && (
        <ListRow
          title="No numbers yet"
          subtitle="Put number or money items above this one first."
        />
      )}
    </ListSection>
  );
}

export function SumFields({ control, earlierItems }) {
  return (
    <>
      <FormField
        component={TermList}
        control={control}
        name="terms"
        rules={TERM_RULES}
        earlierItems={earlierItems}
      />
      <RangeFields control={control} />
    </>
  );
}
