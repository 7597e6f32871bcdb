import { View } from 'react-native';

import { getItemKind } from '../../domain/itemKinds';
import { canFailOnAnswer, canHavePoints } from '../../domain/items';
import limits from '../../domain/limits.json';
import { FormField, NumberStepper, SegmentedInput, SwitchRow } from '../ui';
import { EVIDENCE_OPTIONS } from './templateLabels';

/** The settings that the item sheet shares with "Paste a list". `children` are further switches. */
export function ItemRuleFields({ control, formType, item, children }) {
  const { isCalculated } = getItemKind(item);
  return (
    <>
      {canHavePoints(item) && (
        <FormField
          component={NumberStepper}
          control={control}
          name="points"
          label="Points"
          max={limits.MAX_POINTS}
        />
      )}
      <View>
        {!formType.isExamination && !isCalculated && (
          <FormField component={SwitchRow} control={control} name="required" label="Required" />
        )}
        {formType.allowsNotApplicable && !isCalculated && (
          <FormField
            component={SwitchRow}
            control={control}
            name="allowNotApplicable"
            label="Allow N/A"
          />
        )}
        {children}
      </View>
      {formType.allowsEvidence && canFailOnAnswer(item) && (
        <FormField
          component={SegmentedInput}
          control={control}
          name="evidenceOnFail"
          label="If it fails, ask for"
          options={EVIDENCE_OPTIONS}
        />
      )}
    </>
  );
}
