import { addHours, min, startOfHour, startOfMinute, subDays } from 'date-fns';
import { useForm, useWatch } from 'react-hook-form';

import { CorrectionHistory } from '../../components/shifts/CorrectionHistory';
import { describeDelayedReceipts } from '../../components/shifts/shiftText';
import { OfflineAlert } from '../../components/sync/OfflineAlert';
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
import { isShiftOpen, isShiftTooLong } from '../../domain/shifts';
import { useCreateEndpoint, useEndpoint } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';
import * as endpoints from '../../services/endpoints';
import { createRequiredRule } from '../../utils/formRules';
import { showMessage } from '../../utils/showMessage';

const SUGGESTED_SHIFT_HOURS = 8;
const MAX_BREAK_MINUTES = 999;
const STATES = convertToOptions({ closed: 'Finished', open: 'Still on shift', voided: 'Void' });

function buildInitialValues(shift, now) {
  const start = shift.id ? new Date(shift.start) : startOfHour(subDays(now, 1));
  return {
    state: shift.id && isShiftOpen(shift) && !isShiftTooLong(shift, now) ? 'open' : 'closed',
    start,
    end: shift.end
      ? new Date(shift.end)
      : startOfMinute(min([addHours(start, SUGGESTED_SHIFT_HOURS), now])),
    breakMinutes: shift.breakMinutes ?? 0,
    reason: shift.needsConfirmation ? 'Times confirmed' : '',
  };
}

/** Corrects `shift`, or adds one for its user if it has no id. */
export function ShiftEditorScreen({ route }) {
  const { shift } = route.params;
  const now = useNow();
  const addShift = useCreateEndpoint(endpoints.addShift);
  const correctShift = useEndpoint(endpoints.correctShift);
  const voidShift = useEndpoint(endpoints.voidShift);
  const form = useForm({ defaultValues: buildInitialValues(shift, now) });
  const { control } = form;
  const state = useWatch({ control, name: 'state' });

  async function saveShift({ start, end, breakMinutes, reason }) {
    const times = {
      start: start.toISOString(),
      end: state === 'open' ? null : end.toISOString(),
      breakMinutes,
    };
    if (!shift.id) {
      await addShift({ ...times, userId: shift.userId, reason });
    } else if (state === 'voided') {
      await voidShift({ shiftId: shift.id, reason });
    } else {
      await correctShift({ ...times, shiftId: shift.id, baseRevision: shift.revision, reason });
    }
    showMessage('Shift saved');
  }

  return (
    <FormLayout
      title={shift.id ? 'Correct a shift' : 'Add a shift'}
      subtitle={shift.userName}
      form={form}
      submitLabel={state === 'voided' ? 'Void shift' : 'Save shift'}
      onSubmit={saveShift}>
      <OfflineAlert message="You are offline. Changes need a connection." />
      {shift.end === null && state === 'closed' && (
        <InlineAlert
          color="warning"
          icon="clock-alert-outline"
          message="No clock-out was recorded. The end below is only a suggestion."
        />
      )}
      {shift.needsConfirmation && (
        <InlineAlert
          color="warning"
          icon="clock-alert-outline"
          title="Sent over a day late"
          message={`${describeDelayedReceipts(shift, now)}. Save the shift to confirm its times.`}
        />
      )}
      {shift.overlapping && (
        <InlineAlert
          color="warning"
          message="This shift overlaps another, so it does not count. Change its times, or void it."
        />
      )}
      {shift.voidedAt && (
        <InlineAlert
          color="neutral"
          icon="cancel"
          message="This shift is void. Saving it with times makes it count again."
        />
      )}
      {shift.id && (
        <FormField
          component={SegmentedInput}
          control={control}
          name="state"
          label="State"
          options={STATES}
          hint={state === 'voided' && 'A void shift stays on record and counts no hours.'}
        />
      )}
      {state !== 'voided' && (
        <FormField component={DateTimeSection} control={control} name="start" title="Start" />
      )}
      {state === 'closed' && (
        <FormField component={DateTimeSection} control={control} name="end" title="End" />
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
      {shift.corrections?.length > 0 && (
        <CorrectionHistory corrections={shift.corrections} now={now} />
      )}
    </FormLayout>
  );
}
