import { useDispatch } from 'react-redux';

import { useRuntime } from '../../hooks/contexts';
import { setSurveyMode } from '../../store/device/deviceSlice';
import { SurveyHandOver } from './SurveyHandOver';

export function SurveyFlow({ task, template }) {
  const dispatch = useDispatch();
  const { saveState } = useRuntime();

  function enterSurveyMode(respondent) {
    dispatch(setSurveyMode({ taskId: task.id, respondent }));
    saveState();
  }

  return <SurveyHandOver task={task} template={template} onStart={enterSurveyMode} />;
}
