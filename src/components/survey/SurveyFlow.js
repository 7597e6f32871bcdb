import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { listVisibleItems } from '../../domain/visibility';
import { submitSurveyResponse } from '../../store/tasks/taskThunks';
import { FormIntroduction } from '../taskForm/FormIntroduction';
import { AppButton } from '../ui';
import { CustomerLayout } from './CustomerLayout';
import { SurveyHandOver } from './SurveyHandOver';
import { SurveyQuestions } from './SurveyQuestions';

const ANONYMOUS_RESPONDENT = { anonymous: true, respondentName: '' };
const LOCKED_STAGES = ['questions', 'thanks', 'nextHandOver'];

export function SurveyFlow({ task, template }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [stage, setStage] = useState('firstHandOver');
  const [respondent, setRespondent] = useState(ANONYMOUS_RESPONDENT);
  const isLocked = LOCKED_STAGES.includes(stage);
  const exitSurvey = () => setStage('exited');

  usePreventRemove(isLocked, () => {});
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isLocked });
    if (stage === 'exited') {
      navigation.goBack();
    }
  }, [isLocked, navigation, stage]);

  function finishResponse(fieldsByItemId) {
    dispatch(submitSurveyResponse(task.id, fieldsByItemId, respondent));
    setRespondent(ANONYMOUS_RESPONDENT);
    setStage('thanks');
  }

  if (stage === 'questions') {
    return (
      <SurveyQuestions
        items={template.items}
        isAnonymous={respondent.anonymous}
        onFinish={finishResponse}
        onExit={exitSurvey}
      />
    );
  }
  if (stage === 'thanks') {
    return (
      <CustomerLayout onExit={exitSurvey}>
        <FormIntroduction
          icon="heart-outline"
          color="success"
          title="Thank you"
          message="Please hand the phone back to our colleague."
        />
        <AppButton
          label="Next customer"
          variant="secondary"
          onPress={() => setStage('nextHandOver')}
        />
      </CustomerLayout>
    );
  }
  return (
    <SurveyHandOver
      task={task}
      itemCount={listVisibleItems(template.items, []).length}
      respondent={respondent}
      isLocked={isLocked}
      onChange={setRespondent}
      onStart={() => setStage('questions')}
      onExit={exitSurvey}
    />
  );
}
