import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { CorrectionHistory } from '../../components/shifts/CorrectionHistory';
import { ShiftAlerts } from '../../components/shifts/ShiftAlerts';
import {
  buildShiftValues,
  moveEndWithStart,
  resolveNewEnd,
} from '../../components/shifts/shiftFormValues';
import { useShiftSave } from '../../components/shifts/useShiftSave';
import {
  DateTimeSection,
  FormField,
  FormInput,
  FormLayout,
  InlineAlert,
  NumberStepper,
  SegmentedInput,
  SurfaceCard,
} from '../../components/ui';
import { convertToOptions } from '../../config/labels';
import limits from '../../domain/limits.json';
import { getWorkedMinutes } from '../../domain/shifts';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatDecimalHours, formatWorkedTime } from '../../utils/formatDurations';
import { createRequiredRule } from '../../utils/formRules';

const MAX_BREAK_MINUTES = 999;
const NEW_SHIFT_STATES = convertToOptions({ closed: 'Finished', open: 'Still on shift' });
const STATES = [...NEW_SHIFT_STATES, { value: 'voided', label: 'Void' }];

/** Corrects `shift`, or adds one for its user if it has no id. Unedited fields follow the server. */
export function ShiftEditorScreen({ route }) {
  const { id: shiftId, revision: openedRevision } = route.params.shift;
  const now = useNow();
  const [openedAt] = useState(now);
  const { data: latestShift } = useServerQuery(
    endpoints.readShift,
    { shiftId },
    { skip: !shiftId },
  );
  const hasChanged = latestShift?.revision > openedRevision;
  const shift = hasChanged ? latestShift : route.params.shift;
  const initialValues = useMemo(() => buildShiftValues(shift, openedAt), [openedAt, shift]);
  const form = useForm({ values: initialValues, resetOptions: { keepDirtyValues: true } });
  const { control } = form;
  const values = useWatch({ control });
  const { state } = values;
  const saveShift = useShiftSave(shift, initialValues);
  const minuteCount = getWorkedMinutes({ ...values, end: state === 'open' ? now : values.end });
  const setField = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  function changeStart(start) {
    setField('end', moveEndWithStart(values, start));
    setField('start', start);
  }

  return (
    <FormLayout
      title={shiftId ? 'Correct a shift' : 'Add a shift'}
      subtitle={shift.userName}
      form={form}
      summary={
        state !== 'voided' && (
          <InlineAlert
            color="primary"
            icon="timer-outline"
            message={`${formatWorkedTime(minuteCount)} worked (${formatDecimalHours(minuteCount)})${state === 'open' ? ' so far' : ''}`}
          />
        )
      }
      submitLabel={state === 'voided' ? 'Void shift' : 'Save shift'}
      onSubmit={submittedValues => saveShift(submittedValues, now)}>
      <ShiftAlerts shift={shift} state={state} hasChanged={hasChanged} now={now} />
      <FormField
        component={SegmentedInput}
        control={control}
        name="state"
        label="State"
        options={shiftId ? STATES : NEW_SHIFT_STATES}
        hint={state === 'voided' && 'A void shift stays on record and counts no hours.'}
      />
      {state !== 'voided' && (
        <FormField
          component={DateTimeSection}
          control={control}
          name="start"
          title="Start"
          onChange={changeStart}
        />
      )}
      {state === 'closed' && (
        <FormField
          component={DateTimeSection}
          control={control}
          name="end"
          title="End"
          onChange={end => setField('end', resolveNewEnd(values, end))}
        />
      )}
      {state !== 'voided' && (
        <SurfaceCard>
          <FormField
            component={NumberStepper}
            control={control}
            name="breakMinutes"
            label="Breaks, minutes"
            max={MAX_BREAK_MINUTES}
            step={5}
          />
        </SurfaceCard>
      )}
      <FormInput
        control={control}
        name="reason"
        label="Reason"
        placeholder="For example, forgot to clock out"
        rules={createRequiredRule('Give a reason.')}
        maxLength={limits.MAX_NAME_LENGTH}
      />
      <CorrectionHistory shift={shift} now={now} />
    </FormLayout>
  );
}
