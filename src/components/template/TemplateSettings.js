import { FORM_TYPES } from '../../domain/formTypes';
import limits from '../../domain/limits.json';
import { DEFAULT_PASS_THRESHOLD } from '../../domain/scoring';
import {
  InputBox,
  LabelledControl,
  ListRow,
  ListSection,
  NumberStepper,
  PaddedRow,
  PickerRow,
  SwitchRow,
} from '../ui';
import { FORM_TYPE_OPTIONS } from './templateLabels';

export function TemplateSettings({ editor, nameError }) {
  const { template, draft, isEditable, updateSettings } = editor;
  const { name, type, countsTowardsQuality } = draft.settings;
  const passThreshold = draft.settings.passThreshold ?? DEFAULT_PASS_THRESHOLD;
  const fixedTypeRow = <ListRow title="Type" value={FORM_TYPES[type].label} />;
  const createHandler = setting => value => updateSettings({ [setting]: value });

  if (!isEditable) {
    return (
      <ListSection>
        {fixedTypeRow}
        <ListRow title="Pass mark" value={`${passThreshold}%`} />
      </ListSection>
    );
  }
  return (
    <>
      <LabelledControl label="Name" error={nameError}>
        <InputBox
          label="Name"
          placeholder="For example, Kitchen opening"
          value={name}
          maxLength={limits.MAX_NAME_LENGTH}
          hasError={Boolean(nameError)}
          onChangeText={createHandler('name')}
        />
      </LabelledControl>
      <ListSection>
        {template?.version > 0 ? (
          fixedTypeRow
        ) : (
          <PickerRow
            title="Type"
            options={FORM_TYPE_OPTIONS}
            value={type}
            onChange={createHandler('type')}
          />
        )}
        <PaddedRow>
          <NumberStepper
            label="Pass mark, %"
            value={passThreshold}
            max={100}
            step={5}
            onChange={createHandler('passThreshold')}
          />
        </PaddedRow>
        <PaddedRow>
          <SwitchRow
            label="Score counts towards efficiency"
            hint="Turn off if reporting a fault should not lower the reporter’s results."
            value={countsTowardsQuality}
            onChange={createHandler('countsTowardsQuality')}
          />
        </PaddedRow>
      </ListSection>
    </>
  );
}
