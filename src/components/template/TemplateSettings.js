import { FORM_TYPES } from '../../domain/formTypes';
import limits from '../../domain/limits.json';
import { getPassThreshold } from '../../domain/scoring';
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
import { ExaminationSettings } from './ExaminationSettings';
import { FORM_TYPE_OPTIONS } from './templateLabels';

const ON_DEMAND_OPTIONS = [
  { value: 'off', label: 'Nobody', subtitle: 'It is filled in only when it is assigned' },
  { value: 'managers', label: 'Managers', subtitle: 'They find it under “Start a form”' },
  { value: 'everyone', label: 'Everyone', subtitle: 'For accidents, deliveries and other events' },
];

export function TemplateSettings({ editor, nameError }) {
  const { template, draft, isEditable, updateSettings } = editor;
  const { name, type, countsTowardsQuality } = draft.settings;
  const passThreshold = getPassThreshold(draft.settings);
  const { isExamination, itemDefaults } = FORM_TYPES[type];
  const isScored =
    itemDefaults.points > 0 ||
    draft.sections.some(({ items }) => items.some(item => item.points > 0));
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
        {!isExamination && (
          <PickerRow
            title="Start at any time"
            options={ON_DEMAND_OPTIONS}
            value={draft.settings.onDemand}
            onChange={createHandler('onDemand')}
          />
        )}
        {isScored && (
          <PaddedRow>
            <NumberStepper
              label="Pass mark, %"
              value={passThreshold}
              max={100}
              step={5}
              onChange={createHandler('passThreshold')}
            />
          </PaddedRow>
        )}
        {isScored && (
          <PaddedRow>
            <SwitchRow
              label="Score counts towards efficiency"
              hint="Turn off if reporting a fault should not lower the reporter’s results."
              value={countsTowardsQuality}
              onChange={createHandler('countsTowardsQuality')}
            />
          </PaddedRow>
        )}
      </ListSection>
      {isExamination && <ExaminationSettings settings={draft.settings} onChange={updateSettings} />}
    </>
  );
}
