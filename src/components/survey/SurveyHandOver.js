import { useState } from 'react';

import { FORM_TYPES } from '../../domain/formTypes';
import limits from '../../domain/limits.json';
import { listVisibleItems } from '../../domain/visibility';
import { formatCount } from '../../utils/formatNumbers';
import { CancellationAlert } from '../taskForm/CancellationAlert';
import { FormIntroduction } from '../taskForm/FormIntroduction';
import {
  AppButton,
  InlineAlert,
  InputBox,
  LabelledControl,
  ScreenLayout,
  ScrollBody,
  StackHeader,
  SurfaceCard,
  SwitchRow,
} from '../ui';
import { CustomerLayout } from './CustomerLayout';

/** With `onExit` it is a page of survey mode, from which a customer cannot go back. */
export function SurveyHandOver({ task, template, onStart, onExit }) {
  const [respondent, setRespondent] = useState({ anonymous: true, respondentName: '' });
  const itemCount = listVisibleItems(template.items, []).length;
  const footer = <AppButton label="Start survey" onPress={() => onStart(respondent)} />;
  const content = (
    <>
      <FormIntroduction
        icon={FORM_TYPES.survey.icon}
        color={FORM_TYPES.survey.color}
        title={task.templateName}
        message={`${formatCount(itemCount, 'question')}. Start the survey, then hand the phone to the customer.`}
      />
      <SurfaceCard>
        <SwitchRow
          label="Anonymous"
          hint="No name is stored with the answers."
          value={respondent.anonymous}
          onChange={anonymous => setRespondent({ anonymous, respondentName: '' })}
        />
        {!respondent.anonymous && (
          <LabelledControl label="Customer’s name">
            <InputBox
              label="Customer’s name"
              placeholder="Optional"
              value={respondent.respondentName}
              maxLength={limits.MAX_NAME_LENGTH}
              autoCapitalize="words"
              autoComplete="off"
              onChangeText={respondentName => setRespondent({ ...respondent, respondentName })}
            />
          </LabelledControl>
        )}
      </SurfaceCard>
    </>
  );
  if (onExit) {
    return (
      <CustomerLayout footer={footer} onExit={onExit}>
        {content}
      </CustomerLayout>
    );
  }
  return (
    <ScreenLayout header={<StackHeader title="Survey" />} footer={footer}>
      <ScrollBody>
        <CancellationAlert task={task} />
        {content}
        <InlineAlert
          color="info"
          icon="gesture-tap-hold"
          message="The customer sees only the survey. To leave it, press and hold the close button; an unfinished response is discarded."
        />
      </ScrollBody>
    </ScreenLayout>
  );
}
