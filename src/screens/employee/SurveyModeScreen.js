import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { CustomerLayout } from '../../components/survey/CustomerLayout';
import { SurveyHandOver } from '../../components/survey/SurveyHandOver';
import { SurveyQuestions } from '../../components/survey/SurveyQuestions';
import { FormIntroduction } from '../../components/taskForm/FormIntroduction';
import { useTaskLock } from '../../components/taskForm/useTaskLock';
import { AppButton } from '../../components/ui';
import { acceptsResponse } from '../../domain/tasks';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { selectSurveyMode, setSurveyMode } from '../../store/device/deviceSlice';
import { selectTask, selectTaskTemplate } from '../../store/tasks/taskSelectors';
import { submitSurveyResponse } from '../../store/tasks/taskThunks';

/** While a customer holds the phone, this is the app's only screen, even after a restart. */
export function SurveyModeScreen() {
  const dispatch = useDispatch();
  const { taskId, respondent } = useSelector(selectSurveyMode) ?? {};
  const task = useSelector(state => selectTask(state, taskId));
  const template = useSelector(state => selectTaskTemplate(state, taskId));
  const lock = useTaskLock(taskId);
  const [isThanking, setIsThanking] = useState(false);
  const isAvailable = Boolean(task) && !lock && acceptsResponse(task);
  const setRespondent = newRespondent =>
    dispatch(setSurveyMode({ taskId, respondent: newRespondent }));
  const exitSurvey = () => dispatch(setSurveyMode(null));
  useAndroidBackButton(() => {});

  function finishResponse(fieldsByItemId) {
    dispatch(submitSurveyResponse(taskId, fieldsByItemId, respondent));
    setRespondent(null);
    setIsThanking(true);
  }

  if (task && respondent) {
    return (
      <SurveyQuestions
        items={template.items}
        isAnonymous={respondent.anonymous}
        onFinish={finishResponse}
        onExit={exitSurvey}
      />
    );
  }
  if (isAvailable && !isThanking) {
    return (
      <SurveyHandOver task={task} template={template} onStart={setRespondent} onExit={exitSurvey} />
    );
  }
  return (
    <CustomerLayout onExit={exitSurvey}>
      <FormIntroduction
        icon="heart-outline"
        color="success"
        title={isThanking ? 'Thank you' : 'This survey has ended'}
        message="Please hand the phone back to our colleague."
      />
      {isAvailable && (
        <AppButton label="Next customer" variant="secondary" onPress={() => setIsThanking(false)} />
      )}
    </CustomerLayout>
  );
}
